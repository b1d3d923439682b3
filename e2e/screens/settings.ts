import type { Page } from '@playwright/test';
import { getButton, getTab, openBaby, setCondition, setPasscode } from '../support/app';
import type { ScreenOpeners } from './family';

async function openReminders(page: Page) {
  await openBaby(page, 'Isla');
  await getTab(page, 'Reminders').click();
}

export const SETTINGS_SCREENS: ScreenOpeners = {
  'empty reminders': openReminders,
  'reminder editor': async (page) => {
    await openReminders(page);
    await getButton(page, 'Add a reminder').click();
  },
  'reminder list': async (page) => {
    await openReminders(page);
    await getButton(page, 'Add a reminder').click();
    await getButton(page, 'Save').click();
    await setCondition(page, 'notifications', 'denied');
  },
  settings: (page) => getButton(page, 'Settings').click(),
  about: async (page) => {
    await getButton(page, 'Settings').click();
    await getButton(page, 'About').click();
  },
  'passcode sheet': async (page) => {
    await getButton(page, 'Settings').click();
    await getButton(page, 'Set passcode').click();
  },
  lock: async (page) => {
    await setPasscode(page, '1234');
    await page.reload();
    await getButton(page, 'Forgot?').waitFor();
  },
};
