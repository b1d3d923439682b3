import type { Page } from '@playwright/test';
import { matchMessage } from '../../test/support/messagePatterns';
import {
  getButton,
  getTab,
  openBaby,
  pressButton,
  setCondition,
  setPasscode,
} from '../support/app';
import type { ScreenOpeners } from './family';

async function openReminders(page: Page) {
  await openBaby(page, 'Isla');
  await getTab(page, matchMessage('Reminders')).click();
}

export const SETTINGS_SCREENS: ScreenOpeners = {
  'empty reminders': openReminders,
  'reminder editor': async (page) => {
    await openReminders(page);
    await pressButton(page, 'Add a reminder');
  },
  'reminder list': async (page) => {
    await openReminders(page);
    await pressButton(page, 'Add a reminder');
    await pressButton(page, 'Save');
    await setCondition(page, 'notifications', 'denied');
  },
  settings: (page) => pressButton(page, 'Settings'),
  about: async (page) => {
    await pressButton(page, 'Settings');
    await pressButton(page, 'About');
  },
  'passcode sheet': async (page) => {
    await pressButton(page, 'Settings');
    await pressButton(page, 'Set passcode');
  },
  lock: async (page) => {
    await setPasscode(page, '1234');
    await page.reload();
    await getButton(page, matchMessage('Forgot?')).waitFor();
  },
};
