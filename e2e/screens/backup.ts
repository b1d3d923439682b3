import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { serializeBackup } from '../../src/records/backupFile';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { createRecords } from '../../test/support/builders';
import {
  chooseFile,
  getButton,
  getDialog,
  NOW,
  openBackupScreen,
  readRecords,
} from '../support/app';
import type { ScreenOpeners } from './family';

async function backUpToDropbox(page: Page) {
  await openBackupScreen(page);
  await getButton(page, 'Connect Dropbox').click();
  await getButton(page, 'Back up now').click();
  await getButton(page, /Restore ·/).waitFor();
}

export const BACKUP_SCREENS: ScreenOpeners = {
  backup: backUpToDropbox,
  'restore question': async (page) => {
    await backUpToDropbox(page);
    await getButton(page, /Restore ·/).click();
    await getButton(getDialog(page), 'Restore').waitFor();
  },
  'merge question': async (page) => {
    const [baby] = (await readRecords(page)).babies;
    const records = createRecords([[{ ...baby!, id: randomUUID() }, []]]);
    await openBackupScreen(page);
    await chooseFile(
      getButton(page, /^Merge another/),
      'backup.json',
      serializeBackup({ exportedAt: NOW, records }),
    );
    await getButton(page, 'Same child').waitFor();
  },
  recovery: async (page) => {
    await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
    await page.reload();
    await getButton(page, /^Recover my records/).waitFor();
  },
};
