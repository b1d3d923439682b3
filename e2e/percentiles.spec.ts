import { createBaby, createRecords } from '../test/support/builders';
import {
  chooseSetting,
  getButton,
  getLatestValues,
  getLogRows,
  getSheet,
  getTab,
  openDashboard,
} from './support/app';
import { expect, test } from './support/fixtures';

test.describe('percentiles', () => {
  const boyRecords = createRecords([
    [createBaby({ sex: 'male' }), [{ day: 274, weightKg: 8.1, heightCm: 71.5 }]],
  ]);

  test.beforeEach(({ page }) => openDashboard(page, boyRecords));

  test('agree in the header, the log and the chart', async ({ page }) => {
    await expect(getLatestValues(page)).toContainText(/P19\.4.*P41\.7/s);
    await expect(getLogRows(page)).toContainText(/P19\.4.*P41\.7/s);
    await getTab(page, 'Chart').click();
    await expect(page.getByRole('slider')).toHaveAccessibleName(/P19\.4/);
  });

  test('are explained on a tap', async ({ page }) => {
    await getButton(getLogRows(page), /^Weight percentile/).click();
    await expect(getSheet(page)).toContainText(
      /about 19 of 100 boys.*Oct 16, 2026.*274 days.*WHO.*-0\.86/s,
    );
  });

  test('follow the default standard', async ({ page }) => {
    await chooseSetting(page, 'CDC');
    await expect(getLatestValues(page)).toContainText(
      /outside reference range.*CDC starts at 2 years/,
    );
  });

  test('the Standards table opens at the child’s age', async ({ page }) => {
    await getTab(page, 'Standards').click();
    await expect(page.getByRole('group', { name: /^1 yr, marked: P3 7.8/ })).toBeInViewport();
  });

  test('the marked row stays in view when the units change', async ({ page }) => {
    await getTab(page, 'Standards').click();
    await chooseSetting(page, /^US/);
    await expect(page.getByRole('group', { name: /^1 yr, marked/ })).toBeInViewport({ ratio: 0.9 });
  });

  test('the marked row shows where the latest value falls', async ({ page }) => {
    await getTab(page, 'Standards').click();
    await expect(page.getByRole('group', { name: /^1 yr, marked/ })).toContainText('P19.4');
  });

  test('the Standards table follows its pickers', async ({ page }) => {
    await getTab(page, 'Standards').click();
    await page.getByRole('combobox', { name: 'Sex' }).selectOption('Girl');
    await page.getByRole('combobox', { name: 'Measure' }).selectOption('BMI');
    await page.getByRole('combobox', { name: 'Standard' }).selectOption('CDC');
    await expect(page.getByRole('group', { name: /^2\syr: P5 14.4.*P95 19.1/ })).toBeInViewport();
  });
});
