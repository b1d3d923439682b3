import { createBaby, createRecords, createReminder } from '../test/support/builders';
import {
  fillFields,
  getButton,
  getSheet,
  openDashboard,
  readRecords,
  setCondition,
} from './support/app';
import { expect, test } from './support/fixtures';

const baby = createBaby();

test.beforeEach(({ page }) =>
  openDashboard(
    page,
    createRecords([[baby, []]], { reminders: [createReminder(baby)] }),
    'Reminders',
  ),
);

test('a reminder shows its next date until it is paused', async ({ page }) => {
  await expect(page.getByText('Next: Mon, Jan 11')).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByText('Paused')).toBeVisible();
});

test('a tap on the notification opens that baby’s editor', async ({ page }) => {
  await page.clock.fastForward(3 * 86_400_000);
  await getButton(page, /^Time to measure Maya/).click();
  await expect(getSheet(page)).toContainText('New measurementMaya');
});

test('a scheduling failure is shown and loses no reminder', async ({ page }) => {
  await setCondition(page, 'notifications', 'failing');
  await expect(page.getByText('Reminders couldn’t be scheduled')).toBeVisible();
  expect((await readRecords(page)).reminders).toHaveLength(1);
});

test.describe('editing a reminder', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, /^Every week/).click();
    await page.getByRole('combobox', { name: 'Repeat' }).selectOption('Custom');
  });

  test('takes a custom interval', async ({ page }) => {
    await fillFields(page, { 'Days between reminders': '3' });
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Every 3 days/)).toBeVisible();
  });

  test('refuses 366 days', async ({ page }) => {
    await fillFields(page, { 'Days between reminders': '366' });
    await getButton(page, 'Save').click();
    await expect(getSheet(page).getByRole('alert')).toContainText('1 to 365');
  });

  test('deletes it', async ({ page }) => {
    await getButton(page, 'Delete reminder').click();
    await expect(page.getByText('No reminders yet')).toBeVisible();
  });
});
