import { addDays } from '../src/growth/calendarDate';
import { createBaby, createRecords, createReminder, getMedian } from '../test/support/builders';
import {
  addMeasurement,
  chooseSetting,
  deleteCurrentBaby,
  enterPasscode,
  getButton,
  getDialog,
  getField,
  getLogRows,
  getRadio,
  getSheet,
  NOW,
  openApp,
  openBaby,
  openBackupScreen,
  openDashboard,
  readMeasurements,
  readRecords,
  setPasscode,
  submitDate,
  TODAY,
  typeMeasurement,
} from './support/app';
import { expect, test } from './support/fixtures';

const baby = createBaby({ birthDate: addDays(TODAY, -180) });
const emptyLog = createRecords([[baby, []]]);
const oneMeasurement = createRecords([[baby, [{ date: TODAY, heightCm: 70, weightKg: 8 }]]]);

test('check 1: a fresh install shows the empty Baby List and no passcode prompt', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText('Add your first baby')).toBeVisible();
  await expect(page.getByText(/passcode/i)).toHaveCount(0);
});

test('check 2: 70 cm and 8 kg give BMI 16.3, live and under both groupings', async ({ page }) => {
  await openDashboard(page, emptyLog);
  await typeMeasurement(page, { Height: '70', Weight: '8' });
  await expect(getSheet(page)).toContainText('BMI16.3');
  await getButton(page, 'Save').click();
  await expect(getLogRows(page)).toContainText([/8\.0\skg.*70\.0\scm.*BMI\s16\.3/s]);
  await getRadio(page, 'By type').click();
  await expect(getLogRows(page)).toContainText(['8.0 kg', '70.0 cm', '16.3']);
});

test('check 3: US units change the display and not the stored values', async ({ page }) => {
  await openDashboard(page, oneMeasurement);
  await chooseSetting(page, /^US/);
  await expect(getLogRows(page)).toContainText('27.6 in');
  await expect(getLogRows(page)).toContainText('17 lb 10 oz');
  expect(await readMeasurements(page)).toMatchObject([{ heightCm: 70, weightKg: 8 }]);
});

test('check 4: WHO’s median weight at 180 days reads 50.0', async ({ page }) => {
  await openDashboard(page, emptyLog);
  await addMeasurement(page, { Weight: String(getMedian('WHO', 'weight', 'female', 180)) });
  await expect(getLogRows(page)).toContainText('P50.0');
});

test('check 5: a future date blocks saving', async ({ page }) => {
  await openDashboard(page, emptyLog);
  await addMeasurement(page, { Weight: '8' }, addDays(TODAY, 1));
  await expect(getSheet(page).getByRole('alert')).toHaveText('The date can’t be in the future.');
  expect(await readMeasurements(page)).toEqual([]);
});

test('check 6: a height of 250 cm blocks saving', async ({ page }) => {
  await openDashboard(page, emptyLog);
  await addMeasurement(page, { Height: '250' });
  await expect(getSheet(page).getByRole('alert')).toHaveText(
    'Height must be between 30 cm and 200 cm.',
  );
  expect(await readMeasurements(page)).toEqual([]);
});

test('check 7: three weights over two months give a line, curves and a trend', async ({ page }) => {
  const specs = [6.4, 6.9, 7.3].map((weightKg, index) => ({ day: 120 + index * 30, weightKg }));
  await openDashboard(page, createRecords([[baby, specs]]), 'Chart');
  await expect(page.getByTestId('chart-baby-line')).toHaveAttribute('d', /^M[^C]+C[^C]+C[^C]+$/);
  await expect(page.getByTestId('chart-median-curve')).toBeVisible();
  await expect(page.getByTestId('chart-curve')).toHaveText(['P3', 'P15', 'P50', 'P85', 'P97']);
  await expect(page.getByTestId('trend')).toContainText(/Last 30 days: normal.*Not medical advice/);
});

test('check 8: deleting a baby deletes its entries and silences its reminder', async ({ page }) => {
  const sibling = createBaby({ name: 'Leo' });
  // The sibling's reminder is due first, so the deleted one would replace it in the banner.
  const reminders = [
    createReminder(sibling, { startDate: TODAY, time: '10:30' }),
    createReminder(baby, { startDate: TODAY, time: '11:00' }),
  ];
  await openDashboard(
    page,
    createRecords(
      [
        [baby, [{ weightKg: 3.3 }]],
        [sibling, []],
      ],
      { reminders },
    ),
  );
  await deleteCurrentBaby(page, 'Maya');
  await expect(getButton(page, /^Leo/)).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(page.getByText(/^Time to measure/)).toHaveText('Time to measure Leo');
  expect(await readMeasurements(page)).toEqual([]);
});

test('check 9: five wrong codes lock input for 30 s, and then 1234 unlocks', async ({ page }) => {
  await openApp(page, emptyLog);
  await setPasscode(page, '1234');
  await page.reload();
  await expect(getButton(page, '1')).toBeEnabled();
  await page.clock.pauseAt(new Date(NOW.getTime() + 600_000));
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPasscode(page, '0000');
  await expect(page.getByText('Wait 30 seconds')).toBeVisible();
  await page.clock.runFor(29_000);
  await expect(getButton(page, '1')).toBeDisabled();
  await page.clock.runFor(1300);
  await enterPasscode(page, '1234');
  await expect(getButton(page, /^Maya/)).toBeVisible();
});

test('check 10: a reminder set one minute ahead names the baby', async ({ page }) => {
  await openDashboard(page, emptyLog, 'Reminders');
  await getButton(page, 'Add a reminder').click();
  await getButton(page, /^Start date/).click();
  await submitDate(page, TODAY);
  await getButton(page, /^Time/).click();
  await getField(page, 'Type a time').fill('10:01');
  await getButton(page, 'Done').click();
  await page.clock.setSystemTime(NOW);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Next: Today')).toBeVisible();
  await page.clock.fastForward('01:01');
  await expect(page.getByRole('alert')).toContainText('Time to measure Maya');
});

test('check 11: a deleted baby returns with a restore from Dropbox', async ({ page }) => {
  await openDashboard(page, oneMeasurement);
  await openBackupScreen(page);
  await getButton(page, 'Connect Dropbox').click();
  await getButton(page, 'Back up now').click();
  await expect(page.getByText('Nothing has changed since.')).toBeVisible();
  await page.reload();
  await openBaby(page, 'Maya');
  await deleteCurrentBaby(page, 'Maya');
  await expect(page.getByText('Add your first baby')).toBeVisible();
  await openBackupScreen(page);
  await getButton(page, /Restore ·/).click();
  await getButton(getDialog(page), 'Restore').click();
  await expect(page.getByText('Restored')).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Maya/)).toContainText('8.0 kg');
});

test('check 12: backing up offline says so and changes nothing', async ({ page, context }) => {
  await openApp(page, oneMeasurement);
  await openBackupScreen(page);
  await getButton(page, 'Connect Dropbox').click();
  await expect(page.getByText('No backups yet')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Back up now').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  expect(await readRecords(page)).toEqual(oneMeasurement);
});
