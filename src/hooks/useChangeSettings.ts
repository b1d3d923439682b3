import { updateSettings } from '../records/records';
import type { Settings } from '../records/schemas';
import { useTryCommit } from './useTryCommit';

/** Returns a function that stores `changes` to the settings and reports a failure in a toast. */
export function useChangeSettings() {
  const tryCommit = useTryCommit();
  return (changes: Partial<Settings>) => tryCommit((records) => updateSettings(records, changes));
}
