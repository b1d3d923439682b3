import { readFileSync } from 'node:fs';
import { chooseFile, getButton, getSheet, openBaby } from '../support/app';
import type { ScreenOpeners } from './family';

export const IMPORT_SCREENS: ScreenOpeners = {
  import: async (page) => {
    await openBaby(page, 'Theo');
    await chooseFile(
      getButton(page, 'Import'),
      'log.csv',
      readFileSync('test/fixtures/imports/huckleberry.csv'),
    );
    await getSheet(page).waitFor();
  },
};
