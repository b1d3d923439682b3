import * as v from 'valibot';
import type { Records } from './records';
import type { Baby, Measurement, Reminder, Settings } from './schemas';
import { parseChecked } from './storageFormat';

/** The valid records in damaged storage. They need not be consistent with each other. */
export interface ReadableRecords {
  babies: Baby[];
  measurements: Measurement[];
  reminders: Reminder[];
  settings: Settings | undefined;
  /** The number of measurements that the index lists, if it is readable. */
  expectedCount: number | undefined;
}

/** Every stored record starts with this text. Inside a JSON string its quotes would be escaped. */
const RECORD_START_PATTERN = /(?=\{"id":")/;
/** An object that may hold strings and one level of nested objects. */
const OBJECT_PATTERN = /^\{(?:"(?:[^"\\]|\\.)*"|\{[^{}]*\}|[^"{}])*\}/;

/** Lists the records in `json` that satisfy `schema`, even if `json` as a whole is malformed. */
export function extractRecords<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string,
): v.InferOutput<Schema>[] {
  return json
    .split(RECORD_START_PATTERN)
    .map((text) => parseChecked(schema, OBJECT_PATTERN.exec(text)?.[0]))
    .filter((record) => record !== undefined);
}

/** For an id in both lists, the item of `newerItems` wins. */
function unionById<Item extends { id: string }>(
  olderItems: readonly Item[],
  newerItems: readonly Item[],
) {
  return [...new Map([...olderItems, ...newerItems].map((item) => [item.id, item])).values()];
}

/** Adds `readable` to `snapshot`, leaving out only what belongs to no baby or precedes a birth. */
export function combineWithSnapshot(readable: ReadableRecords, snapshot: Records): Records {
  const babies = unionById(snapshot.babies, readable.babies);
  const measurements = unionById(
    Object.values(snapshot.measurementsByBaby).flat(),
    readable.measurements,
  );
  const listMeasurements = ({ id, birthDate }: Baby) =>
    measurements.filter(({ babyId, date }) => babyId === id && date >= birthDate);
  return {
    babies,
    measurementsByBaby: Object.fromEntries(babies.map((baby) => [baby.id, listMeasurements(baby)])),
    reminders: unionById(snapshot.reminders, readable.reminders).filter(({ babyId }) =>
      babies.some(({ id }) => id === babyId),
    ),
    settings: readable.settings ?? snapshot.settings,
  };
}
