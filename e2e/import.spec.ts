import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { listAllMeasurements } from '../src/records/records';
import { createBaby, createRecords } from '../test/support/builders';
import {
  chooseFile,
  getButton,
  getLogRows,
  getSheet,
  openDashboard,
  readMeasurements,
  readRecords,
} from './support/app';
import { expect, test } from './support/fixtures';

const records = createRecords([
  [
    createBaby({ name: 'Zoë', sex: 'male' }),
    [{ day: 274, weightKg: 8.1, heightCm: 71.5, note: '=<b>café' }],
  ],
]);

const importSample = (page: Page, name: string) =>
  chooseFile(getButton(page, 'Import'), name, readFileSync(`test/fixtures/imports/${name}`));

test.beforeEach(({ page }) => openDashboard(page, records));

test.describe('import', () => {
  test('the preview shows each reading and skipped row before any change', async ({ page }) => {
    await importSample(page, 'huckleberry.csv');
    await expect(getSheet(page)).toContainText('Height 55.8 cm from “1.83ft.in”');
    await expect(getSheet(page)).toContainText('Line 3: “Sleep” isn’t a weight');
    expect(await readRecords(page)).toEqual(records);
  });

  test('can be undone', async ({ page }) => {
    await importSample(page, 'glow.csv');
    await getButton(page, 'Import 3 entries').click();
    await expect(getLogRows(page)).toHaveCount(4);
    await getButton(page, 'Undo').click();
    await expect.poll(() => readMeasurements(page)).toEqual(listAllMeasurements(records));
  });

  test('adds nothing the second time', async ({ page }) => {
    await importSample(page, 'sprout-track.csv');
    await getButton(page, 'Import 3 entries').click();
    await importSample(page, 'sprout-track.csv');
    await expect(getButton(page, 'Nothing to import')).toBeDisabled();
  });

  test('reads a file with no header once its columns are assigned', async ({ page }) => {
    await chooseFile(
      getButton(page, 'Import'),
      'log.csv',
      '2026-01-15;50,0;3,35;34,5\n2026-03-16;57,5;5,40;',
    );
    for (const [name, role] of [
      ['Column 2', 'Height'],
      ['Column 3', 'Weight'],
      ['Column 4', 'Head'],
    ]) {
      await page.getByRole('combobox', { name }).selectOption(role);
    }
    await getButton(page, 'Import 2 entries').click();
    await expect
      .poll(() => readMeasurements(page))
      .toMatchObject([
        {},
        { weightKg: 3.35, heightCm: 50, headCm: 34.5 },
        { weightKg: 5.4, heightCm: 57.5 },
      ]);
  });

  test('says how to fix a file that is not UTF-8', async ({ page }) => {
    await chooseFile(getButton(page, 'Import'), 'log.csv', Buffer.from('Datum;Größe', 'latin1'));
    await expect(page.getByRole('alert')).toContainText('save as CSV UTF-8');
  });
});
