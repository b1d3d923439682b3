import type { Measurement, Timestamp, Tombstone } from './schemas';

export interface Stamped<Field extends string> {
  createdAt: Timestamp;
  /** The latest of all its stamps, or the time at which it was restored after a deletion. */
  updatedAt: Timestamp;
  stamps?: Partial<Record<Field, Timestamp>>;
}

export function getFieldStamp<Field extends string>(
  record: Stamped<Field>,
  field: Field,
): Timestamp {
  return record.stamps?.[field] ?? record.createdAt;
}

/** Returns `now`, or the millisecond after `previous` if the clock has not passed it. */
export function getStampAfter(previous: Timestamp | undefined, now: Timestamp): Timestamp {
  return previous === undefined || now > previous
    ? now
    : new Date(Date.parse(previous) + 1).toISOString();
}

/** Applies `changes` and stamps each field that differs. Returns `record` itself if none does. */
export function stampChanges<
  Field extends string,
  Item extends Stamped<Field> & Partial<Record<Field, unknown>>,
>(
  record: Item,
  fields: readonly Field[],
  changes: Partial<Pick<Item, Field>>,
  now: Timestamp,
): Item {
  const changedFields = fields.filter(
    (field) => field in changes && changes[field] !== record[field],
  );
  if (changedFields.length === 0) return record;

  const updatedAt = getStampAfter(record.updatedAt, now);
  return {
    ...record,
    ...Object.fromEntries(changedFields.map((field) => [field, changes[field]])),
    updatedAt,
    stamps: {
      ...record.stamps,
      ...Object.fromEntries(changedFields.map((field) => [field, updatedAt])),
    },
  };
}

/** A deletion holds only against the changes that precede it. */
export function isDeletedBy(
  { updatedAt }: Pick<Measurement, 'updatedAt'>,
  tombstone: Tombstone | undefined,
): boolean {
  return tombstone !== undefined && tombstone.deletedAt > updatedAt;
}
