import { EMPTY_RECORDS } from '../src/records/records';
import { createBaby, createRecords } from '../test/support/builders';
import {
  deleteCurrentBaby,
  fillFields,
  getButton,
  getDialog,
  getLatestValues,
  getLogRows,
  getRadio,
  getSheet,
  NOW,
  openApp,
  openBaby,
  openBabyEditor,
  openDashboard,
  readRecords,
  submitDate,
} from './support/app';
import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import { getCenter } from './support/touch';

const records = createRecords([
  [
    createBaby({ gestationWeeks: 31, gestationDays: 2 }),
    [{ weightKg: 1.6 }, { day: 5, weightKg: 1.55 }],
  ],
]);

test('a first baby with birth values survives a reload', async ({ page }) => {
  await openApp(page, EMPTY_RECORDS);
  await getButton(page, 'Add a baby').click();
  await fillFields(page, { Name: 'Nora', Weight: '3,4', Height: '50' });
  await getRadio(page, 'Girl').click();
  await getButton(page, 'Birth date').click();
  await getButton(page, 'January 3, 2027').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getLogRows(page)).toContainText('At birth');
  await page.reload();
  await expect(getButton(page, /^Nora/)).toContainText(/5 days.*3\.4\skg.*50\.0\scm/);
});

test('an empty form names each missing field', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add a baby').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['name', 'girl or boy', 'birth date']);
});

test('a twin reuses the birth date and gestation', async ({ page }) => {
  await openDashboard(page, records);
  await getButton(page, /Switch or edit baby/).click();
  await getButton(page, 'Add a baby').click();
  await fillFields(page, { Name: 'Leo' });
  await getRadio(page, 'Boy').click();
  await getButton(page, 'Twin of…').click();
  await getButton(page, /^Maya/).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Switch or edit baby/)).toContainText('Leo');
  expect((await readRecords(page)).babies[1]).toMatchObject({
    birthDate: '2026-01-15',
    gestationWeeks: 31,
    gestationDays: 2,
    theme: 'blue',
  });
});

test.describe('editing a baby', () => {
  test.beforeEach(async ({ page }) => {
    await openDashboard(page, records);
    await openBabyEditor(page, 'Maya');
  });

  test('says that the birth entry moves with the birth date', async ({ page }) => {
    await getButton(page, /^Birth date/).click();
    await submitDate(page, '2026-01-16');
    await expect(page.getByText('will move to Jan 16, 2026')).toBeVisible();
  });

  test('turns corrected age off', async ({ page }) => {
    await page.getByRole('switch', { name: 'Use corrected age' }).click();
    await getButton(page, 'Save').click();
    await expect(getLatestValues(page)).toContainText('P<0.1');
  });

  test('asks before discarding changes', async ({ page }) => {
    await fillFields(page, { Name: 'Mia' });
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(getButton(page, /Switch or edit baby/)).toContainText('Maya');
  });

  test('says how many entries a deletion takes along', async ({ page }) => {
    await getButton(page, 'Delete baby').click();
    await expect(getDialog(page)).toContainText('2 entries');
  });
});

test('the sample family leaves stored data alone', async ({ page }) => {
  await openApp(page, records);
  await page.goto('/?sample');
  await openBaby(page, 'Theo');
  await deleteCurrentBaby(page, 'Theo');
  await expect(getButton(page, /^Add measurement for/)).toHaveCount(3);
  expect(await readRecords(page)).toEqual(records);
});

test('an error below the fold scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 600 });
  await emulateFontScale(page, 1.3);
  await openApp(page, records);
  await getButton(page, 'Edit Maya').click();
  await fillFields(page, { 'Gestation weeks': '38.5', Name: 'Mia' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the second tap of a double tap on Save does not reach the Dashboard’s "+"', async ({
  page,
}) => {
  await openDashboard(page, records);
  await openBabyEditor(page, 'Maya');
  await getButton(page, 'Save').hover();
  const { x, y } = await getCenter(getButton(page, 'Save'));
  await page.clock.pauseAt(new Date(NOW.getTime() + 600_000));
  await page.touchscreen.tap(x, y);
  await getButton(page, 'Add measurement').waitFor();
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
  expect(await getSheet(page).count()).toBe(0);
});
