import { listAllMeasurements } from '../src/records/records';
import { createBaby, createRecords, getMedian } from '../test/support/builders';
import {
  addMeasurement,
  chooseSetting,
  getButton,
  getLogRows,
  getRadio,
  getSheet,
  getTab,
  openBaby,
  openDashboard,
  readMeasurements,
} from './support/app';
import { expect, test } from './support/fixtures';
import { swipeHorizontally } from './support/touch';

const specs = Array.from({ length: 50 }, (_, week) => ({
  day: week * 7,
  weightKg: getMedian('WHO', 'weight', 'female', week * 7),
}));
const records = createRecords([[createBaby(), specs]]);

test.describe('the log', () => {
  test.beforeEach(({ page }) => openDashboard(page, records));

  test('deletes by swipe, and Undo brings the same entry back', async ({ page }) => {
    await swipeHorizontally(getLogRows(page).first(), -160);
    await getButton(page, 'Delete').click();
    await expect.poll(() => readMeasurements(page)).toHaveLength(49);
    await getButton(page, 'Undo').click();
    const { updatedAt, ...expected } = listAllMeasurements(records).at(-1);
    await expect.poll(async () => (await readMeasurements(page)).at(-1)).toMatchObject(expected);
  });

  test('edits by swipe', async ({ page }) => {
    await swipeHorizontally(getLogRows(page).first(), -160);
    await getButton(page, 'Edit').click();
    await expect(getSheet(page)).toContainText('Edit measurement');
  });

  test('remembers the grouping', async ({ page }) => {
    await getRadio(page, 'By type').click();
    await page.reload();
    await openBaby(page, 'Maya');
    await expect(getRadio(page, 'By type')).toBeChecked();
  });

  test('renders only the rows near the screen after other screens have covered it', async ({
    page,
  }) => {
    await getTab(page, 'Chart').click();
    await getTab(page, 'Logs').click();
    await chooseSetting(page, /^US/);
    await expect(getLogRows(page).first()).toContainText('lb');
    expect(await getLogRows(page).count()).toBeLessThan(25);
  });

  test('folds a section', async ({ page }) => {
    await getRadio(page, 'By type').click();
    await expect(getLogRows(page)).toHaveCount(4);
    await getButton(page, /^Weight 50 entries/).click();
    await expect(getLogRows(page)).toHaveCount(0);
  });

  for (const grouping of ['By date', 'By type']) {
    test(`brings a backdated entry into view and marks it briefly: ${grouping}`, async ({
      page,
    }) => {
      await getRadio(page, grouping).click();
      await addMeasurement(page, { Weight: '5' }, '2026-03-10');
      const marker = getLogRows(page).filter({ hasText: 'Mar 10' }).getByTestId('saved-marker');
      await expect(marker).toBeInViewport({ ratio: 0.9 });
      await expect(marker).toHaveCount(0);
    });
  }

  test('brings today’s entry into view from far down', async ({ page }) => {
    await getLogRows(page).first().hover();
    await page.mouse.wheel(0, 3000);
    await addMeasurement(page, { Weight: '9' });
    await expect(getButton(page, /^Entry: Today/)).toBeInViewport();
  });
});
