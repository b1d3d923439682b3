import type { Locator, Page } from '@playwright/test';
import { serializeRecords } from '../../dev/samples/serializeRecords';
import type { Records } from '../../src/records/records';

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
export const getLatestValues = (page: Page) => page.getByRole('group', { name: 'Latest values' });
export const getLogRows = (page: Page) =>
  page.getByTestId('log-row').filter({ has: getButton(page, /^Entry: /) });

/** Writes `records` to the page's storage before its first load only, so reloads keep changes. */
export async function seedRecords(page: Page, records: Records) {
  await page.addInitScript(
    (entries) => {
      if (window !== window.top || localStorage.length > 0) return;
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

export async function openBaby(page: Page, name: string) {
  await getButton(page, new RegExp(`^${name}`)).click();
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

export async function chooseEarlierDate(page: Page, date: string) {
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
  await getButton(page, /Switch or edit baby/).click();
  await getButton(page, `Edit ${name}`).click();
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
