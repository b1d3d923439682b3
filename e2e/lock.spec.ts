import type { Page } from '@playwright/test';
import { createBaby, createRecords, createWeighings } from '../test/support/builders';
import {
  enterPasscode,
  getButton,
  getLogRows,
  getSheet,
  openDashboard,
  setPasscode,
  setVisibility,
  typeMeasurement,
} from './support/app';
import { expect, test } from './support/fixtures';

async function leaveForOneMinute(page: Page) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward('01:00');
  await setVisibility(page, 'visible');
  await expect(page.getByText('Enter your passcode')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openDashboard(page, createRecords([[createBaby(), createWeighings(300)]]));
  await setPasscode(page, '1234');
});

test('nothing private is visible or spoken beneath the lock', async ({ page }) => {
  await typeMeasurement(page, { Weight: '8.' });
  await leaveForOneMinute(page);
  expect(await page.locator('body').innerText()).not.toContain('Maya');
  expect(await page.locator('body').ariaSnapshot()).not.toContain('Maya');
});

test('unlocking returns to the same part of the log', async ({ page }) => {
  const row = getButton(page, /^Entry: Fri, Oct 23/);
  await getLogRows(page).first().hover();
  await page.mouse.wheel(0, 1200);
  await expect(row).toBeInViewport();
  await leaveForOneMinute(page);
  await enterPasscode(page, '1234');
  await expect(row).toBeInViewport();
});

test('a changed passcode unlocks after a relaunch', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Change passcode').click();
  for (const passcode of ['1234', '5678', '5678']) await enterPasscode(page, passcode);
  await expect(page.getByText('Passcode changed')).toBeVisible();
  await page.reload();
  await enterPasscode(page, '5678');
  await expect(getButton(page, /^Maya/)).toBeVisible();
});

test('a new passcode must be typed the same twice', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Change passcode').click();
  for (const passcode of ['1234', '5678', '5679']) await enterPasscode(page, passcode);
  await expect(getSheet(page)).toContainText('The two didn’t match');
});

test('a removed passcode is not asked for again', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Remove passcode').click();
  await enterPasscode(page, '1234');
  await expect(page.getByText('Passcode removed')).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Maya/)).toBeVisible();
});

test('wrong codes in Settings count toward the lockout', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Remove passcode').click();
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPasscode(page, '0000');
  await expect(page.getByText('Too many tries')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Too many tries')).toBeVisible();
});

test('"Forgot?" explains the reinstall and restore', async ({ page }) => {
  await page.reload();
  await getButton(page, 'Forgot?').click();
  await expect(page.getByText(/delete Inchling and install it again/)).toBeVisible();
});
