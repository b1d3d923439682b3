import type { Baby } from '../records/schemas';
import { createRequiredContext } from './createRequiredContext';

/** The baby whose Dashboard is open. */
export const [CurrentBabyContext, useCurrentBaby] =
  createRequiredContext<Baby>('CurrentBabyContext');
