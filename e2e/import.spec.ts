import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { listAllMeasurements } from '../src/records/records';
import { createBaby, createRecords } from '../test/support/builders';
import {
  chooseFile,
  getButton,
  getLogRows,
  getRadio,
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
    await expect(getSheet(page)).toContainText('Line 3: No weight, height or head size.');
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

  test('reads a foreign file once its columns and units are given', async ({ page }) => {
    await importSample(page, 'homemade-de.csv');
    for (const [name, role] of [
      ['laenge', 'Height'],
      ['gewicht', 'Weight'],
      ['kopfumfang', 'Head'],
    ]) {
      await page.getByRole('combobox', { name }).selectOption(role);
    }
    await getRadio(page, 'kg').click();
    await getRadio(page, 'cm').click();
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
