import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { listAllMeasurements } from '../src/records/records';
import { createBaby, createRecords } from '../test/support/builders';
import {
  chooseFile,
  downloadFile,
  getButton,
  getLogRows,
  getRadio,
  getSheet,
  openDashboard,
  readMeasurements,
  readRecords,
  setCondition,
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

/** Counts the pixels in the color of the baby's line. */
function countBabyLinePixels(page: Page, png: Buffer) {
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new Uint32Array(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      return pixels.filter((abgr) => abgr === 0xff9e4b5b).length;
    },
    [...png],
  );
}

test.beforeEach(({ page }) => openDashboard(page, records));

test.describe('export', () => {
  test.beforeEach(({ page }) => getButton(page, 'Export').click());

  test('the mail has the table in its body', async ({ page }) => {
    await getButton(page, 'Email the log').click();
    await expect(page.getByTitle('Mail body').contentFrame().getByRole('table')).toContainText(
      /8\.1 kg.*P19\.4 WHO.*P41\.7 WHO.*=<b>café/s,
    );
  });

  test('the mail is plain text on Android', async ({ page }) => {
    await setCondition(page, 'mail', 'Android');
    await getButton(page, 'Email the log').click();
    await expect(page.getByTitle('Mail body').contentFrame().locator('body')).toContainText(
      'Weight: 8.1 kg (P19.4 WHO)',
    );
  });

  test('the attached CSV has the entry', async ({ page }) => {
    await getButton(page, 'Email the log').click();
    const csv = await downloadFile(getButton(page, 'Zoë-growth-2027-01-08.csv'));
    expect(csv.toString()).toMatch(/\r\n2026-10-16,274,8\.1,71\.5,.*"'=<b>café"/);
  });

  test('the attached image shows the child’s point', async ({ page }) => {
    await getButton(page, 'Email the log').click();
    const png = await downloadFile(getButton(page, /\.png$/));
    expect(await countBabyLinePixels(page, png)).toBeGreaterThan(30);
  });

  test('without a mail account the user chooses a file to share', async ({ page }) => {
    await setCondition(page, 'mail', 'none');
    await getButton(page, 'Email the log').click();
    await expect(page.getByText('No mail account on this phone')).toBeVisible();
    expect((await downloadFile(getButton(page, /^Spreadsheet/))).toString()).toContain(
      'Weight (kg)',
    );
  });

  test('the report renders with its charts and table', async ({ page }) => {
    await page.setContent(
      (await downloadFile(getButton(page, /^Report for the doctor/))).toString(),
    );
    await expect(page.locator('svg')).toHaveCount(4);
    await expect(page.getByRole('table')).toContainText(/z -0\.86.*=<b>café/s);
  });
});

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
