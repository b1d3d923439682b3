import { MILLISECONDS_PER_DAY } from '../growth/calendarDate';
import { MEASURE_KEYS } from '../growth/types';
import { MAX_MEASUREMENTS, MAX_TOMBSTONES, RECENTLY_DELETED_DAYS } from './limits';
import type { ChangeContext, Records } from './records';
import type { DeletedItem, MeasurementInput, Timestamp } from './schemas';

export type Removal = Pick<DeletedItem, 'measurement' | 'fields'>;

export function addDeletedItems(
  records: Records,
  removals: readonly Removal[],
  { now, createId }: ChangeContext,
): Records {
  if (removals.length === 0) return records;
  const items = removals.map((removal) => ({ id: createId(), deletedAt: now, ...removal }));
  return { ...records, recentlyDeleted: [...records.recentlyDeleted, ...items] };
}

/** Rounds up, so an item expires when this reaches 0. */
export function countDaysLeft({ deletedAt }: DeletedItem, now: Timestamp): number {
  const elapsedDays = (Date.parse(now) - Date.parse(deletedAt)) / MILLISECONDS_PER_DAY;
  return Math.ceil(RECENTLY_DELETED_DAYS - Math.max(0, elapsedDays));
}

/** Drops expired items, and the oldest ones past the limits. Returns `records` itself if there are none. */
export function purgeDeletions(records: Records, now: Timestamp): Records {
  const recentlyDeleted = records.recentlyDeleted
    .filter((item) => countDaysLeft(item, now) > 0)
    .slice(-MAX_MEASUREMENTS);
  const isUnchanged =
    recentlyDeleted.length === records.recentlyDeleted.length &&
    records.measurementTombstones.length <= MAX_TOMBSTONES;
  if (isUnchanged) return records;
  return {
    ...records,
    recentlyDeleted,
    measurementTombstones: records.measurementTombstones.slice(-MAX_TOMBSTONES),
  };
}

export function eraseDeletedItems(records: Records, itemIds: readonly string[]): Records {
  const erasedIds = new Set(itemIds);
  return {
    ...records,
    recentlyDeleted: records.recentlyDeleted.filter(({ id }) => !erasedIds.has(id)),
  };
}

/** The values and note that `item` holds, and the date or baby if that is what was replaced. */
export function getDeletedValues({ measurement, fields }: Removal): Partial<MeasurementInput> {
  const heldFields = fields ?? [...Object.values(MEASURE_KEYS), 'note' as const];
  return Object.fromEntries(
    heldFields
      .filter((field) => measurement[field] !== undefined)
      .map((field) => [field, measurement[field]]),
  );
}
