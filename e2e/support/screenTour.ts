import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { generateFamily } from '../../dev/samples/generateFamily';
import { FIVE_YEAR_OLD, NEWBORN, PRETERM_GIRL } from '../../dev/samples/profiles';
import { updateSettings } from '../../src/records/records';
import type { Settings } from '../../src/records/schemas';
import { ROOT_KEY } from '../../src/records/storageFormat';
import {
  chooseFile,
  enterPasscode,
  getButton,
  getDialog,
  getField,
  getLatestValues,
  getRadio,
  getSheet,
  getTab,
  openApp,
  openBaby,
  openBabyEditor,
  openBackupScreen,
  setCondition,
  TODAY,
  typeMeasurement,
} from './app';

const LONGEST_NAME = 'Maximiliana Wilhelmina Featherstonehaugh';

type InspectScreen = (screenName: string) => Promise<void>;

async function visitLogging(page: Page, inspectScreen: InspectScreen) {
  await openBaby(page, 'Nora');
  await inspectScreen('empty log');
  await getButton(page, /Switch or edit baby/).click();
  await inspectScreen('baby switcher');
  await getButton(page, new RegExp(`^${LONGEST_NAME}`)).click();
  await inspectScreen('log by date');
  await getButton(getLatestValues(page), /^Height percentile/).click();
  await inspectScreen('percentile sheet');
  await getButton(page, 'Close').click();
  await getRadio(page, 'By type').click();
  await inspectScreen('log by type');
  await typeMeasurement(page, { Head: '250' });
  await getField(page, /Weight|Pounds/).fill('25.5');
  await inspectScreen('editor');
  await getRadio(page, 'Earlier').click();
  await inspectScreen('date picker');
  await getButton(page, 'Done').click();
  await getField(page, 'Head').clear();
  await getButton(page, 'Save').click();
  await inspectScreen('question');
  await getButton(page, /^Save \d/).click();
  await openBabyEditor(page, LONGEST_NAME);
  await inspectScreen('baby editor');
  await getButton(page, 'Back').click();
}

async function visitReading(page: Page, inspectScreen: InspectScreen) {
  await getButton(page, 'Export').click();
  await inspectScreen('export');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openBaby(page, 'Theo');
  await chooseFile(
    getButton(page, 'Import'),
    'log.csv',
    readFileSync('test/fixtures/imports/huckleberry.csv'),
  );
  await getSheet(page).waitFor();
  await inspectScreen('import');
  await getButton(page, 'Close').click();
  for (const tabName of ['Chart', 'Standards', 'Reminders']) {
    await getTab(page, tabName).click();
    await inspectScreen(tabName);
  }
  await getButton(page, 'Add a reminder').click();
  await inspectScreen('reminder editor');
  await getButton(page, 'Save').click();
  await setCondition(page, 'notifications', 'denied');
  await inspectScreen('reminder list');
}

async function visitSettings(page: Page, inspectScreen: InspectScreen) {
  await openBackupScreen(page);
  await getButton(page, 'Connect Dropbox').click();
  await getButton(page, 'Back up now').click();
  await getButton(page, /Restore ·/).click();
  await getDialog(page).waitFor();
  await inspectScreen('restore question');
  await getButton(page, 'Cancel').click();
  await inspectScreen('backup');
  await getButton(page, 'Back').click();
  await inspectScreen('settings');
  await getButton(page, 'About').click();
  await inspectScreen('about');
  await getButton(page, 'Back').click();
  await getButton(page, 'Set passcode').click();
  await inspectScreen('passcode sheet');
  await enterPasscode(page, '1234');
  await enterPasscode(page, '1234');
  await page.getByText('Passcode set').waitFor();
  await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
  await page.reload();
  await getButton(page, 'Forgot?').waitFor();
  await inspectScreen('lock');
  await enterPasscode(page, '1234');
  await getButton(page, 'Try again').waitFor();
  await inspectScreen('recovery');
}

/** Opens every screen, sheet and dialog in turn, and calls `inspectScreen` on each once it is still. */
export async function tourScreens(
  page: Page,
  settings: Pick<Settings, 'theme' | 'units'>,
  inspectScreen: InspectScreen,
) {
  const family = generateFamily(
    [{ ...PRETERM_GIRL, name: LONGEST_NAME }, FIVE_YEAR_OLD, { ...NEWBORN, visits: [] }],
    TODAY,
    1,
  );
  const babies = family.babies.map((baby) => ({ ...baby, theme: settings.theme }));
  const inspectWhenStill: InspectScreen = (screenName) =>
    page.clock.runFor(600).then(() => inspectScreen(screenName));

  await openApp(page, updateSettings({ ...family, babies }, { ...settings, preciseWeights: true }));
  await getButton(page, 'Settings').waitFor();
  await inspectWhenStill('baby list');
  await visitLogging(page, inspectWhenStill);
  await visitReading(page, inspectWhenStill);
  await visitSettings(page, inspectWhenStill);
}
