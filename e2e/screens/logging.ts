import type { Page } from '@playwright/test';
import {
  getButton,
  getField,
  getRadio,
  openBaby,
  openBabyEditor,
  typeMeasurement,
} from '../support/app';
import { LONGEST_NAME, type ScreenOpeners } from './family';

async function openEditor(page: Page, textsByLabel: Record<string, string> = {}) {
  await openBaby(page, LONGEST_NAME);
  await typeMeasurement(page, textsByLabel);
  await getField(page, /Weight|Pounds/).fill('25.5');
}

export const LOGGING_SCREENS: ScreenOpeners = {
  'baby list': async () => undefined,
  'empty log': (page) => openBaby(page, 'Isla'),
  'newborn log': (page) => openBaby(page, 'Nora'),
  'log by date': (page) => openBaby(page, LONGEST_NAME),
  'log by type': async (page) => {
    await openBaby(page, LONGEST_NAME);
    await getRadio(page, 'By type').click();
  },
  'recently deleted': async (page) => {
    await openBaby(page, 'Theo');
    await getButton(page, /^Entry: /)
      .first()
      .click();
    await getButton(page, 'Delete entry').click();
    await getButton(page, /^Recently deleted/).click();
  },
  'baby switcher': async (page) => {
    await openBaby(page, 'Isla');
    await getButton(page, /Switch or edit baby/).click();
  },
  'baby editor': async (page) => {
    await openBaby(page, 'Isla');
    await openBabyEditor(page, LONGEST_NAME);
  },
  'measurement editor': (page) => openEditor(page, { Head: '250' }),
  'date picker': async (page) => {
    await openEditor(page);
    await getRadio(page, 'Earlier').click();
  },
  'plausibility question': async (page) => {
    await openEditor(page);
    await getButton(page, 'Save').click();
  },
};
