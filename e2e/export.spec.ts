import type { Page } from '@playwright/test';
import { createBaby, createRecords } from '../test/support/builders';
import { downloadFile, getButton, openDashboard, setCondition } from './support/app';
import { expect, test } from './support/fixtures';

const records = createRecords([
  [
    createBaby({ name: 'Zoë', sex: 'male' }),
    [{ day: 274, weightKg: 8.1, heightCm: 71.5, note: '=<b>café' }],
  ],
]);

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
    const png = await downloadFile(getButton(page, 'Zoë-Weight-WHO-2027-01-08.png'));
    expect(await countBabyLinePixels(page, png)).toBeGreaterThan(30);
  });

  test('without a mail account the share sheet opens with the CSV', async ({ page }) => {
    await setCondition(page, 'mail', 'none');
    expect((await downloadFile(getButton(page, 'Email the log'))).toString()).toContain(
      'Weight (kg)',
    );
  });

  test('the report renders with its charts and table', async ({ page }) => {
    await page.setContent(
      (await downloadFile(getButton(page, /^Report for the doctor/))).toString(),
    );
    await expect(page.locator('svg')).toHaveCount(4);
    await expect(page.getByRole('table').last()).toContainText(/z\s-0\.86.*=<b>café/s);
  });
});
