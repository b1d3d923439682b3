import { matchMessage } from '../../test/support/messagePatterns';
import { chooseFile, getButton, openBaby } from '../support/app';
import type { ScreenOpeners } from './family';

const CSV = 'Date,Weight,Height (cm),Note\n2026-11-02,14.6,wriggled,At the clinic\nsoon,15,,';

export const IMPORT_SCREENS: ScreenOpeners = {
  import: async (page) => {
    await openBaby(page, 'Theo');
    await chooseFile(getButton(page, matchMessage('Import')), 'log.csv', CSV);
    await page.getByRole('checkbox').waitFor();
  },
};
