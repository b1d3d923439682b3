import type { Page } from '@playwright/test';
import { generateFamily } from '../../dev/samples/generateFamily';
import { FIVE_YEAR_OLD, NEWBORN, PRETERM_GIRL } from '../../dev/samples/profiles';
import { updateSettings } from '../../src/records/records';
import type { Settings } from '../../src/records/schemas';
import { TODAY } from '../support/app';

export const LONGEST_NAME = 'Maximiliana Wilhelmina Featherstonehaugh';

/** Each function starts on the Baby List of `createScreenFamily` and ends on the screen that it names. */
export type ScreenOpeners = Record<string, (page: Page) => Promise<unknown>>;

export function createScreenFamily(settings: Partial<Settings> & Pick<Settings, 'theme'>) {
  const family = generateFamily(
    [
      { ...PRETERM_GIRL, name: LONGEST_NAME },
      FIVE_YEAR_OLD,
      NEWBORN,
      { ...NEWBORN, name: 'Isla', visits: [] },
    ],
    TODAY,
    1,
  );
  const babies = family.babies.map((baby) => ({ ...baby, theme: settings.theme }));
  return updateSettings({ ...family, babies }, { ...settings, preciseWeights: true });
}
