import type { Page } from '@playwright/test';
import { serializeBackup } from '../src/records/backupFile';
import { createBaby, createRecords, createReminder } from '../test/support/builders';
import {
  addMeasurement,
  chooseFile,
  downloadFile,
  getButton,
  getDialog,
  getLogRows,
  NOW,
  openApp,
  openBackupScreen,
  openDashboard,
  readRecords,
  setCondition,
  setPasscode,
} from './support/app';
import { expect, test } from './support/fixtures';

const records = createRecords([[createBaby(), [{ weightKg: 3.3 }]]]);
const leo = createBaby({ name: 'Leo', sex: 'male' });
const otherBackupJson = serializeBackup({
  exportedAt: NOW,
  records: createRecords([[leo, []]], { reminders: [createReminder(leo)] }),
});

const chooseBackupFile = (page: Page, json: string) =>
  chooseFile(getButton(page, 'Restore from a file'), 'backup.json', json);

async function restoreOtherBackup(page: Page) {
  await chooseBackupFile(page, otherBackupJson);
  await getButton(getDialog(page), 'Restore').click();
  await expect(page.getByText('Restored')).toBeVisible();
}

test.describe('the Backup screen', () => {
  test.beforeEach(async ({ page }) => {
    await openDashboard(page, records);
    await openBackupScreen(page);
  });

  test('compares the file with the phone before restoring', async ({ page }) => {
    await chooseBackupFile(page, otherBackupJson);
    await expect(getDialog(page)).toContainText(
      /In the copyLeo: 0 entries.*On this phone nowMaya: 1 entry, to Jan 15, 2026/s,
    );
  });

  test('undoes a restore, also after a relaunch', async ({ page }) => {
    await restoreOtherBackup(page);
    await page.reload();
    await openBackupScreen(page);
    await getButton(page, /^Undo restore/).click();
    await getButton(getDialog(page), 'Restore').click();
    await expect.poll(() => readRecords(page)).toEqual(records);
  });

  test('schedules the restored reminders', async ({ page }) => {
    await restoreOtherBackup(page);
    await page.clock.fastForward(3 * 86_400_000);
    await expect(page.getByText('Time to measure Leo')).toBeVisible();
  });

  test('leads back to the Baby List if the restore removed the open baby', async ({ page }) => {
    await restoreOtherBackup(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Add measurement for Leo')).toBeVisible();
  });

  test('refuses a file that was cut short', async ({ page }) => {
    await chooseBackupFile(page, otherBackupJson.slice(0, -9));
    await expect(page.getByRole('alert')).toContainText('cut short');
    expect(await readRecords(page)).toEqual(records);
  });

  test('says when something has changed since the last backup', async ({ page }) => {
    await getButton(page, 'Connect Dropbox').click();
    await getButton(page, 'Back up now').click();
    await expect(page.getByText('Nothing has changed since.')).toBeVisible();
    await restoreOtherBackup(page);
    await expect(page.getByText('There are changes since then.')).toBeVisible();
  });

  for (const [condition, expectedMessage, expectedButton] of [
    ['401', 'Please reconnect', 'Connect Dropbox'],
    ['slow', 'within 30 seconds', 'Back up now'],
  ]) {
    test(`reports the Dropbox condition "${condition}"`, async ({ page }) => {
      await getButton(page, 'Connect Dropbox').click();
      await expect(page.getByText('No backups yet')).toBeVisible();
      await setCondition(page, 'dropbox', condition);
      await getButton(page, 'Back up now').click();
      await page.clock.fastForward(30_000);
      await expect(page.getByRole('alert')).toContainText(expectedMessage);
      await expect(getButton(page, expectedButton)).toBeVisible();
    });
  }
});

test('a backup file holds neither the passcode nor the token', async ({ page }) => {
  await openApp(page, records);
  await setPasscode(page, '1234');
  await openBackupScreen(page);
  await getButton(page, 'Connect Dropbox').click();
  await expect(page.getByText('No backups yet')).toBeVisible();
  const json = (await downloadFile(getButton(page, 'Save a backup file'))).toString();
  expect({ ...JSON.parse(json), exportedAt: NOW.toISOString(), phoneId: undefined }).toEqual(
    JSON.parse(serializeBackup({ exportedAt: NOW, records })),
  );
});

test('a snapshot brings the records back after the store resets itself', async ({ page }) => {
  await openDashboard(page, records);
  await addMeasurement(page, { Height: '74' });
  await expect(getLogRows(page)).toHaveCount(2);
  await page.clock.runFor(3000);
  const readBrowserStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readBrowserStorage).toContain('.manifest');
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await getButton(page, /^Recover my records/).click();
  await expect(getButton(page, /^Maya/)).toContainText(/3\.3\skg.*74\.0\scm/);
});

test('a file dropped on the page opens at the merge preview', async ({ page }) => {
  await openDashboard(page, records);
  await page.evaluate((json) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([json], 'Leo.inchling'));
    dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, otherBackupJson);
  await expect(getDialog(page)).toContainText('LeoNew on this phone');
});
