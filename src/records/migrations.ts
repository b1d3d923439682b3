import * as v from 'valibot';
import { assertIntegrity } from './integrity';
import { groupRecords, type FlatRecords, type Records } from './records';
import { BABY_FIELDS, MEASUREMENT_FIELDS, type Measurement, type Timestamp } from './schemas';
import { getStampAfter, type Stamped } from './stamps';

/** The version of both the storage format and the backup format. */
export const FORMAT_VERSION = 2;
export const FormatVersionSchema = v.picklist([1, FORMAT_VERSION]);
export type FormatVersion = v.InferOutput<typeof FormatVersionSchema>;

const normalizeTimestamp = (timestamp: Timestamp) => new Date(timestamp).toISOString();

/**
 * Version 1 knows when a record was edited, but not which field. Each field that it has takes that
 * time. An absent one outranks only the original, so that it erases no value added on another phone.
 */
function addFieldStamps<
  Field extends string,
  Item extends Stamped<Field> & Partial<Record<Field, unknown>>,
>(record: Item, fields: readonly Field[], createdAt: Timestamp): Item {
  if (record.updatedAt === record.createdAt)
    return createdAt === record.createdAt ? record : { ...record, createdAt, updatedAt: createdAt };

  const updatedAt = getStampAfter(createdAt, normalizeTimestamp(record.updatedAt));
  const absentStamp = getStampAfter(createdAt, createdAt);
  const stamps = fields.map((field) => [
    field,
    record[field] === undefined ? absentStamp : updatedAt,
  ]);
  return { ...record, createdAt, updatedAt, stamps: Object.fromEntries(stamps) };
}

/** Version 1 ordered measurements with equal `createdAt` by position; distinct times keep that order. */
function migrateMeasurements(measurements: readonly Measurement[]): Measurement[] {
  const latestCreations = new Map<string, Timestamp>();
  const migratedByOriginal = new Map<Measurement, Measurement>();
  const ordered = [...measurements].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  for (const measurement of ordered) {
    const dayKey = `${measurement.babyId}/${measurement.date}`;
    const createdAt = getStampAfter(
      latestCreations.get(dayKey),
      normalizeTimestamp(measurement.createdAt),
    );
    latestCreations.set(dayKey, createdAt);
    migratedByOriginal.set(measurement, addFieldStamps(measurement, MEASUREMENT_FIELDS, createdAt));
  }
  return measurements.map((measurement) => migratedByOriginal.get(measurement) ?? measurement);
}

function migrateFromVersion1(flatRecords: FlatRecords): FlatRecords {
  return {
    ...flatRecords,
    babies: flatRecords.babies.map((baby) =>
      addFieldStamps(baby, BABY_FIELDS, normalizeTimestamp(baby.createdAt)),
    ),
    measurements: migrateMeasurements(flatRecords.measurements),
  };
}

/** Turns what storage or a backup of `version` holds into current records. Throws if they are inconsistent. */
export function migrateRecords(flatRecords: FlatRecords, version: FormatVersion): Records {
  const records = groupRecords(version === 1 ? migrateFromVersion1(flatRecords) : flatRecords);
  assertIntegrity(records);
  return records;
}
