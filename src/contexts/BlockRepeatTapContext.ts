import { createRequiredContext } from './createRequiredContext';

/** Call its function when a tap removes its own target, so that a second tap hits nothing beneath. */
export const [BlockRepeatTapContext, useBlockRepeatTap] =
  createRequiredContext<() => void>('BlockRepeatTapContext');
