import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { serializeBackup } from '../../src/records/backupFile';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { createRecords } from '../../test/support/builders';
import { matchMessage, matchRowTitle } from '../../test/support/messagePatterns';
import {
  chooseFile,
  getButton,
  getDialog,
  NOW,
  openBackupScreen,
  pressButton,
  readRecords,
} from '../support/app';
import type { ScreenOpeners } from './family';

async function backUpToDropbox(page: Page) {
  await openBackupScreen(page);
  await pressButton(page, 'Connect Dropbox');
  await pressButton(page, 'Back up now');
  await getButton(page, / kB$/).waitFor();
}

export const BACKUP_SCREENS: ScreenOpeners = {
  backup: backUpToDropbox,
  'restore question': async (page) => {
    await backUpToDropbox(page);
    await getButton(page, / kB$/).click();
    await getButton(getDialog(page), matchMessage('Restore')).waitFor();
  },
  'merge question': async (page) => {
    const [baby] = (await readRecords(page)).babies;
    const records = createRecords([[{ ...baby!, id: randomUUID() }, []]]);
    await openBackupScreen(page);
    await chooseFile(
      getButton(page, matchMessage('Merge another phone’s file')),
      'backup.json',
      serializeBackup({ exportedAt: NOW, records }),
    );
    await getButton(page, matchMessage('Same child')).waitFor();
  },
  recovery: async (page) => {
    await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
    await page.reload();
    await getButton(page, matchRowTitle('Recover my records')).waitFor();
  },
};
