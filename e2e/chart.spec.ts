import type { Page } from '@playwright/test';
import { createBaby, createRecords, getMedian } from '../test/support/builders';
import { getButton, getRadio, NOW, openDashboard } from './support/app';
import { expect, test } from './support/fixtures';
import { getCenter, pinchAt, swipeHorizontally } from './support/touch';

const specs = [0, 60, 120, 180, 240, 300].map((day) => ({
  day,
  weightKg: getMedian('WHO', 'weight', 'female', day),
}));
const INITIAL_TICKS = ['Birth', '2', '4', '6', '8', '10'];

const getAgeTicks = (page: Page) => page.getByTestId('chart-ageTick');
const getTickX = async (page: Page, text: string) =>
  (await getCenter(getAgeTicks(page).getByText(text, { exact: true }))).x;

/** Zooms in about the six-month tick, and returns that tick's former position. */
async function zoomIn(page: Page) {
  const x = await getTickX(page, '6');
  await pinchAt(page, { ...(await getCenter(page.getByRole('slider'))), x }, 50, 200, 30);
  await expect(getButton(page, 'Reset zoom')).toBeVisible();
  return x;
}

test.beforeEach(({ page }) =>
  openDashboard(
    page,
    createRecords([
      [createBaby(), specs],
      [createBaby({ name: 'Leo', sex: 'male' }), specs],
    ]),
    'Chart',
  ),
);

test('a pinch zooms about the fingers', async ({ page }) => {
  const focalX = await zoomIn(page);
  await expect(getAgeTicks(page)).toContainText(['5', '6', '7']);
  expect(Math.abs((await getTickX(page, '6')) - focalX)).toBeLessThan(8);
});

test('a pan stops at birth', async ({ page }) => {
  await swipeHorizontally(page.getByRole('slider'), -120);
  await expect(getAgeTicks(page).first()).not.toHaveText('Birth');
  await swipeHorizontally(page.getByRole('slider'), 280);
  await expect(getAgeTicks(page)).toHaveText(INITIAL_TICKS);
});

test('the value axis follows a pan', async ({ page }) => {
  await expect(page.getByTestId('chart-valueTick')).toContainText([/^4$/]);
  await swipeHorizontally(page.getByRole('slider'), -280);
  await expect(page.getByTestId('chart-valueTick')).not.toContainText([/^4$/]);
});

test('the button resets the zoom', async ({ page }) => {
  await zoomIn(page);
  await getButton(page, 'Reset zoom').click();
  await expect(getAgeTicks(page)).toHaveText(INITIAL_TICKS);
});

test('a double tap resets the zoom', async ({ page }) => {
  await zoomIn(page);
  const { x, y } = await getCenter(page.getByRole('slider'));
  // A paused clock keeps the two taps within the double-tap interval on any machine.
  await page.clock.pauseAt(new Date(NOW.getTime() + 600_000));
  await page.touchscreen.tap(x, y + 80);
  await page.touchscreen.tap(x, y + 80);
  await page.clock.resume();
  await expect(getAgeTicks(page)).toHaveText(INITIAL_TICKS);
});

test('a tap near a point shows it and leads to its entry', async ({ page }) => {
  const { x, y } = await getCenter(page.getByTestId('chart-latest-marker'));
  await page.touchscreen.tap(x + 10, y + 15);
  await getButton(page, 'Edit entry: 8.4 kg · P50.0, 9 mo 3 wk · Nov 11, 2026').click();
  await expect(getRadio(page, 'Earlier, Nov 11')).toBeChecked();
});

test('points outside the coverage are drawn, with one tap to the other standard', async ({
  page,
}) => {
  await getRadio(page, 'CDC').click();
  await expect(page.getByTestId('chart-baby-line')).toBeVisible();
  await expect(page.getByText('CDC covers weight from 2 to 20 years.')).toBeVisible();
  await getButton(page, 'Show WHO').click();
  await expect(getRadio(page, 'WHO')).toBeChecked();
});

test('a sibling’s line is named, and the curves stay the same', async ({ page }) => {
  await getButton(page, 'Compare with a sibling').click();
  await expect(page.getByTestId('chart-sibling-line')).toBeVisible();
  await expect(page.getByText('Leo, by age')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAccessibleName(/P50\.0/);
});

test('a measure without entries shows the curves and a hint', async ({ page }) => {
  await getRadio(page, 'Head').click();
  await expect(page.getByTestId('chart-median-curve')).toBeVisible();
  await expect(page.getByText('Add a head size to see Maya on these curves.')).toBeVisible();
});
