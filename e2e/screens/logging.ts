import type { Page } from '@playwright/test';
import { matchMessage } from '../../test/support/messagePatterns';
import {
  getButton,
  getField,
  getRadio,
  openBaby,
  openBabyEditor,
  pressButton,
} from '../support/app';
import { LONGEST_NAME, type ScreenOpeners } from './family';

async function openEditor(page: Page) {
  await openBaby(page, LONGEST_NAME);
  await pressButton(page, 'Add measurement');
  await page.getByRole('textbox').first().fill('25.5');
}

export const LOGGING_SCREENS: ScreenOpeners = {
  'baby list': async () => undefined,
  'empty log': (page) => openBaby(page, 'Isla'),
  'newborn log': (page) => openBaby(page, 'Nora'),
  'log by date': (page) => openBaby(page, LONGEST_NAME),
  'log by type': async (page) => {
    await openBaby(page, LONGEST_NAME);
    await getRadio(page, matchMessage('By type')).click();
  },
  'recently deleted': async (page) => {
    await openBaby(page, 'Theo');
    await getButton(page, matchMessage('Entry: {dateAndAge}')).first().click();
    await pressButton(page, 'Delete entry');
    await pressButton(page, 'Recently deleted ({count})');
  },
  'baby switcher': async (page) => {
    await openBaby(page, 'Isla');
    await pressButton(page, '{name}, {age}. Switch or edit baby');
  },
  'baby editor': async (page) => {
    await openBaby(page, 'Isla');
    await openBabyEditor(page, LONGEST_NAME);
  },
  'measurement editor': async (page) => {
    await openEditor(page);
    await getField(page, matchMessage('Head')).fill('250');
  },
  'date picker': async (page) => {
    await openEditor(page);
    await getRadio(page, matchMessage('Earlier')).click();
  },
  'plausibility question': async (page) => {
    await openEditor(page);
    await pressButton(page, 'Save');
  },
};
