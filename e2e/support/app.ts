import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { serializeRecords } from '../../dev/samples/serializeRecords';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { readStoredRecords } from '../../src/controllers/storage/readStoredRecords';
import type { Records } from '../../src/records/records';
import { matchMessage, matchRowTitle } from '../../test/support/messagePatterns';

/** A Friday. */
export const TODAY = '2027-01-08';
export const NOW = new Date(`${TODAY}T10:00:00-05:00`);

type Scope = Page | Locator;
type Name = string | RegExp;

export const getButton = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const getRadio = (scope: Scope, name: Name) =>
  scope.getByRole('radio', { name, exact: true });
export const getField = (scope: Scope, name: Name) =>
  scope.getByRole('textbox', { name, exact: true });
export const getTab = (page: Page, name: Name) => page.getByRole('tab', { name });
export const getSheet = (page: Page) => page.getByRole('dialog');
export const getDialog = (page: Page) => page.getByRole('alertdialog');
export const getLatestValues = (page: Page) =>
  page.getByRole('group', { name: matchMessage('Latest values') });
export const getLogRows = (page: Page) =>
  page.getByTestId('log-row').filter({ has: getButton(page, /^Entry: /) });

/** Writes `records` to the page's storage before its first load only, so reloads keep changes. */
export async function seedRecords(page: Page, records: Records) {
  await page.addInitScript(
    (entries) => {
      if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...(await serializeRecords(records))],
  );
}

/** Opens the app on a controlled clock that starts at `NOW`. */
export async function openApp(page: Page, records?: Records) {
  await page.clock.install({ time: NOW });
  if (records) await seedRecords(page, records);
  await page.goto('/');
}

/** Presses the button whose name is the msgid `message`, in English or German. */
export async function pressButton(page: Page, message: string) {
  await getButton(page, matchMessage(message)).click();
}

export async function openBaby(page: Page, name: string) {
  await getButton(page, new RegExp(`^${name}`))
    .filter({ hasText: name })
    .click();
}

/** Opens the Dashboard of the first baby in `records`. */
export async function openDashboard(page: Page, records: Records, tabName?: string) {
  await openApp(page, records);
  await openBaby(page, records.babies[0]!.name);
  if (tabName) await getTab(page, tabName).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
}

export async function submitDate(page: Page, date: string) {
  await getField(page, 'Type a date').fill(date);
  await getButton(page, 'Done').click();
}

async function chooseEarlierDate(page: Page, date: string) {
  await getRadio(page, /^Earlier/).click();
  await submitDate(page, date);
}

/** Opens the editor from the Dashboard and fills it in, without saving. */
export async function typeMeasurement(
  page: Page,
  textsByLabel: Record<string, string>,
  date?: string,
) {
  await getButton(page, 'Add measurement').click();
  if (date) await chooseEarlierDate(page, date);
  await fillFields(page, textsByLabel);
}

export async function addMeasurement(
  page: Page,
  textsByLabel: Record<string, string>,
  date?: string,
) {
  await typeMeasurement(page, textsByLabel, date);
  await getButton(page, 'Save').click();
}

export async function chooseSetting(page: Page, optionName: Name) {
  await getButton(page, 'Settings').click();
  await getRadio(page, optionName).click();
  await getButton(page, 'Back').click();
}

export async function openBabyEditor(page: Page, name: string) {
  await pressButton(page, '{name}, {age}. Switch or edit baby');
  await getButton(page, matchMessage('Edit {name}', { name })).click();
}

export async function deleteCurrentBaby(page: Page, name: string) {
  await openBabyEditor(page, name);
  await getButton(page, 'Delete baby').click();
  await getButton(getDialog(page), 'Delete').click();
}

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFile(button: Locator, name: string, content: string | Buffer) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function enterPasscode(page: Page, passcode: string) {
  const name = matchMessage('{count} of {PASSCODE_LENGTH} digits entered', { count: '0' });
  await page.getByRole('img', { name }).waitFor();
  for (const digit of passcode) await getButton(page, digit).click();
}

/** Starts and ends on the screen that has the Settings button. */
export async function setPasscode(page: Page, passcode: string) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Set passcode');
  await enterPasscode(page, passcode);
  await enterPasscode(page, passcode);
  await pressButton(page, 'Back');
}

export async function openBackupScreen(page: Page) {
  await pressButton(page, 'Settings');
  await getButton(page, matchRowTitle('Backup')).click();
}

/** The dev panel is offered on a wide window. */
export async function setCondition(page: Page, name: string, value: string) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, width: 1200 });
  await getButton(page, 'Dev panel').click();
  await getRadio(page.getByRole('radiogroup', { name }), value).click();
  await getButton(page, 'Dev panel').click();
  await page.setViewportSize(viewport);
  await getButton(page, 'Dev panel').waitFor({ state: 'detached' });
}

export async function setVisibility(page: Page, visibility: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

/** Presses `button` and returns the content of the download that it starts. */
export async function downloadFile(button: Locator): Promise<Buffer> {
  const download = button.page().waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}

export async function readRecords(page: Page): Promise<Records> {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  const state = await readStoredRecords(createMemoryStorage(new Map(entries)));
  if (state.status !== 'loaded') throw new Error(`Expected loaded storage, got "${state.status}"`);
  return state.records;
}

export async function readMeasurements(page: Page) {
  return Object.values((await readRecords(page)).measurementsByBaby).flat();
}
