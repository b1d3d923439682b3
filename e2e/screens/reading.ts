import { matchMessage } from '../../test/support/messagePatterns';
import { getButton, getLatestValues, getTab, openBaby, pressButton } from '../support/app';
import { LONGEST_NAME, type ScreenOpeners } from './family';

export const READING_SCREENS: ScreenOpeners = {
  'percentile sheet': async (page) => {
    await openBaby(page, LONGEST_NAME);
    await getButton(getLatestValues(page), /: P\d/).nth(1).click();
  },
  chart: async (page) => {
    await openBaby(page, 'Theo');
    await getTab(page, matchMessage('Chart')).click();
  },
  'full-screen chart': async (page) => {
    await openBaby(page, LONGEST_NAME);
    await getTab(page, matchMessage('Chart')).click();
    await pressButton(page, 'Full screen');
  },
  standards: async (page) => {
    await openBaby(page, 'Theo');
    await getTab(page, matchMessage('Standards')).click();
  },
  export: async (page) => {
    await openBaby(page, LONGEST_NAME);
    await pressButton(page, 'Export');
  },
};
