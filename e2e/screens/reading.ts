import { getButton, getLatestValues, getTab, openBaby } from '../support/app';
import { LONGEST_NAME, type ScreenOpeners } from './family';

export const READING_SCREENS: ScreenOpeners = {
  'percentile sheet': async (page) => {
    await openBaby(page, LONGEST_NAME);
    await getButton(getLatestValues(page), /^Height percentile/).click();
  },
  chart: async (page) => {
    await openBaby(page, 'Theo');
    await getTab(page, 'Chart').click();
  },
  'full-screen chart': async (page) => {
    await openBaby(page, LONGEST_NAME);
    await getTab(page, 'Chart').click();
    await getButton(page, 'Full screen').click();
  },
  standards: async (page) => {
    await openBaby(page, 'Theo');
    await getTab(page, 'Standards').click();
  },
  export: async (page) => {
    await openBaby(page, LONGEST_NAME);
    await getButton(page, 'Export').click();
  },
};
