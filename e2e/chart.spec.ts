import type { Page } from '@playwright/test';
import { createBaby, createRecords, getMedian } from '../test/support/builders';
import { chooseSetting, getButton, getRadio, getSheet, NOW, openDashboard } from './support/app';
import { expect, test } from './support/fixtures';
import { getCenter, pinchAt, swipeHorizontally } from './support/touch';

const specs = [0, 60, 120, 180, 240, 300].map((day) => ({
  day,
  weightKg: getMedian('WHO', 'weight', 'female', day),
}));
const INITIAL_TICKS = ['Birth', '2 mo', '4 mo', '6 mo', '8 mo', '10 mo'];

const getAgeTicks = (page: Page) => page.getByTestId('chart-xTick');
const getTickX = async (page: Page, text: string) =>
  (await getCenter(getAgeTicks(page).getByText(text, { exact: true }))).x;

/** Zooms in about the six-month tick, and returns that tick's former position. */
async function zoomIn(page: Page) {
  const x = await getTickX(page, '6 mo');
  await pinchAt(page, { ...(await getCenter(page.getByRole('slider'))), x }, 50, 200, 30);
  await expect(getButton(page, 'Reset zoom')).toBeVisible();
  return x;
}

test.beforeEach(({ page }) =>
  openDashboard(
    page,
    createRecords([
      [createBaby(), specs],
      [
        createBaby({ name: 'Leo', sex: 'male' }),
        [{ day: 90, weightKg: getMedian('WHO', 'weight', 'male', 90) }],
      ],
    ]),
    'Chart',
  ),
);

test('a pinch zooms about the fingers', async ({ page }) => {
  const focalX = await zoomIn(page);
  await expect(getAgeTicks(page)).toContainText(['5 mo', '6 mo', '7 mo']);
  expect(Math.abs((await getTickX(page, '6 mo')) - focalX)).toBeLessThan(8);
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

test.describe('a tap near a point', () => {
  test.beforeEach(async ({ page }) => {
    const { x, y } = await getCenter(page.getByTestId('chart-latest-marker'));
    await page.touchscreen.tap(x + 10, y + 15);
  });

  test('shows it, with a pencil that leads to its entry', async ({ page }) => {
    await getButton(page, 'Edit entry: 8.4 kg · P50.0, 9 mo 3 wk · Nov 11, 2026').click();
    await expect(getRadio(page, 'Earlier, Nov 11')).toBeChecked();
  });

  test('shows a tooltip whose text does not edit', async ({ page }) => {
    const { x, y } = (await page.getByTestId('chart-tooltip').boundingBox())!;
    await page.touchscreen.tap(x + 15, y + 10);
    await expect(page.getByTestId('chart-tooltip')).toBeHidden();
    await expect(getSheet(page)).toBeHidden();
  });
});

test('points outside the coverage are drawn, with one tap to curves that cover them', async ({
  page,
}) => {
  await getRadio(page, 'CDC').click();
  await expect(page.getByTestId('chart-baby-line')).toBeVisible();
  await expect(page.getByText('CDC starts at 2 years')).toBeVisible();
  await getButton(page, 'Show Auto').click();
  await expect(getRadio(page, 'Auto')).toBeChecked();
});

test('the standard follows a change in Settings', async ({ page }) => {
  await getRadio(page, 'CDC').click();
  await chooseSetting(page, 'WHO');
  await expect(getRadio(page, 'WHO')).toBeChecked();
});

test('the range menu frames the last 3 months', async ({ page }) => {
  await page.getByRole('combobox', { name: 'Range' }).selectOption('Last 3 months');
  await expect(getAgeTicks(page)).toHaveText(['9 mo', '10 mo', '11 mo', '1 yr']);
});

test('the full-screen view gives the chart most of the screen', async ({ page }) => {
  await getButton(page, 'Full screen').click();
  expect((await getSheet(page).getByRole('slider').boundingBox())!.height).toBeGreaterThan(600);
});

test('the trend’s headline shows on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await expect(page.getByText('Following her curve')).toBeInViewport({ ratio: 1 });
});

test.describe('a brother', () => {
  test.beforeEach(({ page }) => getButton(page, 'Compare with a sibling').click());

  test('is drawn on curves whose sex is named', async ({ page }) => {
    await expect(page.getByText('Leo, by age')).toBeVisible();
    await expect(page.getByText('Girls’ curves: WHO')).toBeVisible();
  });

  test('gives his own percentile on a tap', async ({ page }) => {
    const { x, y } = await getCenter(page.getByTestId('chart-sibling-markers'));
    await page.touchscreen.tap(x, y);
    await expect(page.getByTestId('chart-tooltip')).toContainText(/Leo, among boys.*P50\.0/);
  });

  test('is said to have nothing to draw', async ({ page }) => {
    await getRadio(page, 'Head').click();
    await expect(page.getByText('Leo has no entries for this chart')).toBeVisible();
  });
});

test('a measure without entries shows the curves and a hint', async ({ page }) => {
  await getRadio(page, 'Head').click();
  await expect(page.getByTestId('chart-median-curve')).toBeVisible();
  await expect(page.getByText('Add a head size to see Maya on these curves.')).toBeVisible();
});
