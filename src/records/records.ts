import * as v from 'valibot';
import {
  SettingsSchema,
  type Baby,
  type BabyLink,
  type DeletedItem,
  type ImportedFields,
  type Measurement,
  type Reminder,
  type Settings,
  type Timestamp,
  type Tombstone,
} from './schemas';

/** All persisted user data. Immutable: a change reuses every object that it does not alter. */
export interface Records {
  readonly babies: readonly Baby[];
  /** Keyed by baby id. Every baby has a key; the order within a list has no meaning. */
  readonly measurementsByBaby: Readonly<Record<string, readonly Measurement[]>>;
  readonly reminders: readonly Reminder[];
  readonly settings: Settings;
  /** Oldest first. */
  readonly recentlyDeleted: readonly DeletedItem[];
  readonly measurementTombstones: readonly Tombstone[];
  readonly babyTombstones: readonly Tombstone[];
  readonly babyLinks: readonly BabyLink[];
  readonly lastImport: readonly ImportedFields[];
}

/** The shape that storage and backups have in common: one list of all measurements. */
export interface FlatRecords extends Omit<Records, 'measurementsByBaby'> {
  readonly measurements: readonly Measurement[];
}

/** What the store hands to a change, so that the change itself stays pure. */
export interface ChangeContext {
  now: Timestamp;
  createId(): string;
}

/** Computes the next state. Throws `AppError` to reject the change. */
export type RecordsChange = (records: Records, context: ChangeContext) => Records;

export const EMPTY_RECORDS: Records = {
  babies: [],
  measurementsByBaby: {},
  reminders: [],
  settings: v.parse(SettingsSchema, { units: 'SI', theme: 'blue', defaultSource: 'auto' }),
  recentlyDeleted: [],
  measurementTombstones: [],
  babyTombstones: [],
  babyLinks: [],
  lastImport: [],
};

/** A new installation starts in US units in the United States, and in SI elsewhere. */
export function createInitialRecords(regionCode: string | null | undefined): Records {
  return updateSettings(EMPTY_RECORDS, { units: regionCode === 'US' ? 'US' : 'SI' });
}

const NO_MEASUREMENTS: readonly Measurement[] = [];

export function findBaby(records: Records, babyId: string | undefined): Baby | undefined {
  return records.babies.find((baby) => baby.id === babyId);
}

export function getMeasurements(records: Records, babyId: string): readonly Measurement[] {
  return records.measurementsByBaby[babyId] ?? NO_MEASUREMENTS;
}

export function listAllMeasurements(records: Records): Measurement[] {
  return Object.values(records.measurementsByBaby).flat();
}

export function findMeasurement(records: Records, measurementId: string | undefined) {
  return listAllMeasurements(records).find(({ id }) => id === measurementId);
}

export function countMeasurements(records: Records): number {
  return Object.values(records.measurementsByBaby).reduce((sum, list) => sum + list.length, 0);
}

export function flattenRecords({ measurementsByBaby, ...rest }: Records): FlatRecords {
  return { ...rest, measurements: Object.values(measurementsByBaby).flat() };
}

/** The inverse of `flattenRecords`. A measurement without a baby is kept for `assertIntegrity` to find. */
export function groupRecords({ measurements, ...rest }: FlatRecords): Records {
  const measurementsByBaby: Record<string, Measurement[]> = {};
  for (const { id } of rest.babies) measurementsByBaby[id] = [];
  for (const measurement of measurements)
    (measurementsByBaby[measurement.babyId] ??= []).push(measurement);
  return { ...rest, measurementsByBaby };
}

export function updateSettings(records: Records, changes: Partial<Settings>): Records {
  return { ...records, settings: { ...records.settings, ...changes } };
}

export function differOnlyInSettings(first: Records, second: Records): boolean {
  const keys = Object.keys(first) as (keyof Records)[];
  return keys.every((key) => key === 'settings' || first[key] === second[key]);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Each of `newItems` replaces the element with its id, or is appended if there is none. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  newItems: readonly Item[],
) {
  return [...indexById([...items, ...newItems]).values()];
}
