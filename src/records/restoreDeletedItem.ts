import { replaceMeasurements } from './measurementChanges';
import { addDeletedItems, eraseDeletedItems, getDeletedValues } from './recentlyDeleted';
import { findMeasurement, type ChangeContext, type Records } from './records';
import { hasAnyValue, MEASUREMENT_FIELDS, type DeletedItem, type Measurement } from './schemas';
import { getStampAfter, stampChanges } from './stamps';

/** Whatever the restored values replace goes to Recently deleted in turn. */
function restoreValues(
  records: Records,
  item: DeletedItem,
  measurement: Measurement,
  context: ChangeContext,
) {
  const restored = stampChanges(
    measurement,
    MEASUREMENT_FIELDS,
    getDeletedValues(item),
    context.now,
  );
  const fields = MEASUREMENT_FIELDS.filter(
    (field) => measurement[field] !== undefined && measurement[field] !== restored[field],
  );
  const removals = fields.length > 0 ? [{ measurement, fields }] : [];
  return addDeletedItems(replaceMeasurements(records, [restored]), removals, context);
}

/** The measurement keeps its position in the log, and its `updatedAt` outranks its tombstone. */
function restoreMeasurement(records: Records, item: DeletedItem, { now }: ChangeContext): Records {
  const { id, updatedAt } = item.measurement;
  const tombstone = records.measurementTombstones.find((candidate) => candidate.id === id);
  const measurement = {
    ...item.measurement,
    updatedAt: getStampAfter(tombstone?.deletedAt ?? updatedAt, now),
  };

  // A single value comes back alone if the rest of its measurement was deleted later.
  const values = {
    weightKg: undefined,
    heightCm: undefined,
    headCm: undefined,
    ...getDeletedValues(item),
  };
  const restored = hasAnyValue(values)
    ? stampChanges(measurement, MEASUREMENT_FIELDS, values, now)
    : measurement;
  return {
    ...replaceMeasurements(records, [restored]),
    measurementTombstones: records.measurementTombstones.filter((candidate) => candidate.id !== id),
  };
}

export function restoreDeletedItem(
  records: Records,
  itemId: string,
  context: ChangeContext,
): Records {
  const item = records.recentlyDeleted.find(({ id }) => id === itemId);
  if (!item) return records;
  const remainingRecords = eraseDeletedItems(records, [itemId]);
  const liveMeasurement = findMeasurement(records, item.measurement.id);
  return liveMeasurement
    ? restoreValues(remainingRecords, item, liveMeasurement, context)
    : restoreMeasurement(remainingRecords, item, context);
}
