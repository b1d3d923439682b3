import type { Measure } from '../growth/types';

export const MAX_BABIES = 50;
export const MAX_MEASUREMENTS = 20_000;
/** Each reminder needs at least one of the 64 pending notifications that iOS allows. */
export const MAX_REMINDERS = 60;
export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_CSV_COLUMNS = 200;
/** Past this count the oldest are dropped, so that backups do not grow without end. */
export const MAX_TOMBSTONES = 2 * MAX_MEASUREMENTS;
/** Baby tombstones and links are stored in the index, which Android can read only up to 2 MB. */
export const MAX_BABY_REFERENCES = 4000;
export const RECENTLY_DELETED_DAYS = 30;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

export interface InclusiveRange {
  min: number;
  max: number;
}

/** In kilograms and centimeters. */
export const MEASURE_RANGES: Record<Measure, InclusiveRange> = {
  weight: { min: 0.3, max: 150 },
  height: { min: 30, max: 200 },
  head: { min: 20, max: 65 },
};

export const GESTATION_WEEKS_RANGE: InclusiveRange = { min: 22, max: 44 };
export const GESTATION_DAYS_RANGE: InclusiveRange = { min: 0, max: 6 };
export const REMINDER_INTERVAL_RANGE: InclusiveRange = { min: 1, max: 365 };

export function isInRange(value: number, { min, max }: InclusiveRange): boolean {
  return value >= min && value <= max;
}
