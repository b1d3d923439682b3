import type { Page } from '@playwright/test';
import { matchMessage } from '../../test/support/messagePatterns';
import { getButton, openApp } from '../support/app';
import { BACKUP_SCREENS } from './backup';
import { createScreenFamily } from './family';
import { IMPORT_SCREENS } from './importing';
import { LOGGING_SCREENS } from './logging';
import { READING_SCREENS } from './reading';
import { SETTINGS_SCREENS } from './settings';

export const SCREENS = {
  ...LOGGING_SCREENS,
  ...READING_SCREENS,
  ...IMPORT_SCREENS,
  ...BACKUP_SCREENS,
  ...SETTINGS_SCREENS,
};

/** Launches the app, goes to the screen and waits until it is still. */
export async function openScreen(
  page: Page,
  screenName: string,
  settings: Parameters<typeof createScreenFamily>[0],
) {
  await openApp(page, createScreenFamily(settings));
  await getButton(page, matchMessage('Settings')).waitFor();
  await SCREENS[screenName](page);
  await page.clock.runFor(600);
}
