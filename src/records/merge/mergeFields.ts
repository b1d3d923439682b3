import { compareStrings } from '../../growth/measurementOrder';
import type { Timestamp } from '../schemas';
import type { Stamped } from '../stamps';

type Mergeable<Field extends string> = Stamped<Field> & Partial<Record<Field, unknown>>;

/** Returns '' if there is no timestamp, which sorts before every time. */
export function findLatest(timestamps: readonly (Timestamp | undefined)[]): Timestamp {
  return timestamps.reduce<Timestamp>((latest, time = '') => (time > latest ? time : latest), '');
}

export function isSameVersion<Field extends string>(
  first: Mergeable<Field>,
  second: Mergeable<Field>,
  fields: readonly Field[],
): boolean {
  return (
    first.createdAt === second.createdAt &&
    first.updatedAt === second.updatedAt &&
    fields.every(
      (field) => first[field] === second[field] && first.stamps?.[field] === second.stamps?.[field],
    )
  );
}

/**
 * Returns the copy that changed `fields` last. Any edit outranks a value that was never edited,
 * whenever that was created. A tie goes to the longer text, so a value outranks its absence and a
 * combined note outranks its parts.
 */
export function selectLaterCopy<Field extends string, Item extends Mergeable<Field>>(
  first: Item,
  second: Item,
  fields: readonly Field[],
): Item {
  const getStamp = (copy: Item) => findLatest(fields.map((field) => copy.stamps?.[field]));
  const getText = (copy: Item) => fields.map((field) => copy[field]).join();
  const order =
    compareStrings(getStamp(first), getStamp(second)) ||
    getText(first).length - getText(second).length ||
    compareStrings(getText(first), getText(second));
  return order >= 0 ? first : second;
}

/** Takes each of `fields` from the copy that changed it last. Commutative and idempotent. */
export function mergeFields<Field extends string, Item extends Mergeable<Field>>(
  first: Item,
  second: Item,
  fields: readonly Field[],
): Item {
  if (isSameVersion(first, second, fields)) return first;
  const values = fields
    .filter((field) => first[field] !== second[field])
    .map((field) => [field, selectLaterCopy(first, second, [field])[field]]);
  const stamps = fields
    .map((field) => [field, findLatest([first.stamps?.[field], second.stamps?.[field]])])
    .filter(([, stamp]) => stamp);
  return {
    ...first,
    ...Object.fromEntries(values),
    createdAt: first.createdAt < second.createdAt ? first.createdAt : second.createdAt,
    updatedAt: findLatest([first.updatedAt, second.updatedAt]),
    stamps: stamps.length > 0 ? Object.fromEntries(stamps) : undefined,
  };
}
