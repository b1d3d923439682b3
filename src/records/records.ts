import type { Baby, Measurement, Reminder, Settings } from './schemas';

/** All persisted user data. Immutable: a change reuses every object that it does not alter. */
export interface Records {
  readonly babies: readonly Baby[];
  /** Keyed by baby id, in insertion order. Every baby has a key. */
  readonly measurementsByBaby: Readonly<Record<string, readonly Measurement[]>>;
  readonly reminders: readonly Reminder[];
  readonly settings: Settings;
}

/** Computes the next state. Throws `UserFacingError` to refuse the change. */
export type RecordsChange = (records: Records) => Records;

export const EMPTY_RECORDS: Records = {
  babies: [],
  measurementsByBaby: {},
  reminders: [],
  settings: {
    units: 'SI',
    preciseWeights: false,
    theme: 'blue',
    defaultSource: 'auto',
    logGrouping: 'date',
  },
};

const NO_MEASUREMENTS: readonly Measurement[] = [];

export function findBaby(records: Records, babyId: string | undefined): Baby | undefined {
  return records.babies.find((baby) => baby.id === babyId);
}

export function getMeasurements(records: Records, babyId: string): readonly Measurement[] {
  return records.measurementsByBaby[babyId] ?? NO_MEASUREMENTS;
}

export function findMeasurement(
  records: Records,
  babyId: string,
  measurementId: string | undefined,
) {
  return getMeasurements(records, babyId).find(({ id }) => id === measurementId);
}

export function countMeasurements(records: Records): number {
  return Object.values(records.measurementsByBaby).reduce((sum, list) => sum + list.length, 0);
}

export function updateSettings(records: Records, changes: Partial<Settings>): Records {
  return { ...records, settings: { ...records.settings, ...changes } };
}

/** Replaces the element with the id of `item`, or appends `item` if there is none. */
export function upsertById<Item extends { id: string }>(items: readonly Item[], item: Item) {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function differOnlyInSettings(first: Records, second: Records): boolean {
  const keys = Object.keys(first) as (keyof Records)[];
  return keys.every((key) => key === 'settings' || first[key] === second[key]);
}
