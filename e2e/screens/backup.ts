import type { Page } from '@playwright/test';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { getButton, getDialog, openBackupScreen } from '../support/app';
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
  recovery: async (page) => {
    await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
    await page.reload();
    await getButton(page, /^Recover my records/).waitFor();
  },
};
