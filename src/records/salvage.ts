import * as v from 'valibot';
import { parseChecked } from './json';
import { indexById, listAllMeasurements, upsertById, type Records } from './records';
import type { Baby, Measurement, Reminder, Settings, Tombstone } from './schemas';
import { isDeletedBy } from './stamps';

/** The valid records in damaged storage. They need not be consistent with each other. */
export interface ReadableRecords {
  babies: Baby[];
  measurements: Measurement[];
  reminders: Reminder[];
  tombstones: Tombstone[];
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

/** Keeps the latest version of each measurement, unless a tombstone outranks it. */
function selectLiveMeasurements(versions: Measurement[], tombstones: readonly Tombstone[]) {
  const tombstonesById = indexById(tombstones);
  const latestById = new Map<string, Measurement>();
  for (const version of versions) {
    const isLatest = version.updatedAt >= (latestById.get(version.id)?.updatedAt ?? '');
    if (isLatest && !isDeletedBy(version, tombstonesById.get(version.id)))
      latestById.set(version.id, version);
  }
  return [...latestById.values()];
}

/** Adds `readable` to `snapshot`, leaving out only what belongs to no baby or precedes a birth. */
export function combineWithSnapshot(readable: ReadableRecords, snapshot: Records): Records {
  const babies = upsertById(snapshot.babies, readable.babies);
  const tombstones = upsertById(snapshot.measurementTombstones, readable.tombstones);
  const measurements = selectLiveMeasurements(
    [...listAllMeasurements(snapshot), ...readable.measurements],
    tombstones,
  );
  const liveIds = new Set(measurements.map(({ id }) => id));
  const listMeasurements = ({ id, birthDate }: Baby) =>
    measurements.filter(({ babyId, date }) => babyId === id && date >= birthDate);
  return {
    ...snapshot,
    measurementTombstones: tombstones.filter(({ id }) => !liveIds.has(id)),
    babies,
    measurementsByBaby: Object.fromEntries(babies.map((baby) => [baby.id, listMeasurements(baby)])),
    reminders: upsertById(snapshot.reminders, readable.reminders).filter(({ babyId }) =>
      babies.some(({ id }) => id === babyId),
    ),
    settings: readable.settings ?? snapshot.settings,
  };
}
