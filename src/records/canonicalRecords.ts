import { compareStrings } from '../growth/measurementOrder';
import { listAllMeasurements, type Records } from './records';

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => compareStrings(first, second)),
  );
}

/**
 * Returns equal text for records that need no new backup. It ignores the order of keys and lists,
 * the log grouping, which is view state, and Recently deleted, which expires by itself.
 */
export function serializeCanonically(records: Records): string {
  return [
    { ...records.settings, logGrouping: undefined },
    ...records.babies,
    ...listAllMeasurements(records),
    ...records.reminders,
    ...records.measurementTombstones,
    ...records.babyLinks,
  ]
    .map((item) => JSON.stringify(item, sortKeys))
    .sort()
    .join('\n');
}
