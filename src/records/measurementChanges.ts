import { compareMeasurements } from '../growth/measurementOrder';
import { MEASURE_KEYS } from '../growth/types';
import { addDeletedItems, type Removal } from './recentlyDeleted';
import {
  indexById,
  listAllMeasurements,
  upsertById,
  type ChangeContext,
  type Records,
} from './records';
import {
  hasAnyValue,
  MEASUREMENT_FIELDS,
  type Measurement,
  type MeasurementInput,
} from './schemas';
import { getStampAfter, stampChanges } from './stamps';

/** The fields to change in the measurement `id`. An undefined value removes that field. */
export type MeasurementEdit = Partial<MeasurementInput> & { id: string };

/** Stores `savedMeasurements` as they are and drops `removedIds`. Unaffected babies keep their lists. */
export function replaceMeasurements(
  records: Records,
  savedMeasurements: readonly Measurement[],
  removedIds: ReadonlySet<string> = new Set(),
): Records {
  const savedById = indexById(savedMeasurements);
  const measurementsByBaby = { ...records.measurementsByBaby };
  for (const { babyId } of savedMeasurements) measurementsByBaby[babyId] ??= [];

  for (const [babyId, storedList] of Object.entries(measurementsByBaby)) {
    const savedList = savedMeasurements.filter((measurement) => measurement.babyId === babyId);
    const remainingList = storedList.filter(
      ({ id }) => !removedIds.has(id) && (savedById.get(id)?.babyId ?? babyId) === babyId,
    );
    if (savedList.length > 0 || remainingList.length < storedList.length)
      measurementsByBaby[babyId] = upsertById(remainingList, savedList);
  }
  return { ...records, measurementsByBaby };
}

/** Appends `inputs`. Each is created after every other of its baby and date, whatever the clock says. */
export function addMeasurements(
  records: Records,
  inputs: readonly MeasurementInput[],
  { now, createId }: ChangeContext,
): Records {
  const getDayKey = ({ babyId, date }: MeasurementInput) => `${babyId}/${date}`;
  const dates = new Set(inputs.map(({ date }) => date));
  const latestCreations = new Map(
    listAllMeasurements(records)
      .filter(({ date }) => dates.has(date))
      .sort(compareMeasurements)
      .map((measurement) => [getDayKey(measurement), measurement.createdAt]),
  );

  const measurements = inputs.map((input) => {
    const { babyId, date, weightKg, heightCm, headCm, note } = input;
    const createdAt = getStampAfter(latestCreations.get(getDayKey(input)), now);
    latestCreations.set(getDayKey(input), createdAt);
    return {
      id: createId(),
      babyId,
      date,
      weightKg,
      heightCm,
      headCm,
      note,
      createdAt,
      updatedAt: createdAt,
    };
  });
  return replaceMeasurements(records, measurements);
}

/** Keeps each measurement in Recently deleted, and leaves a tombstone that outranks all its changes. */
export function deleteMeasurements(
  records: Records,
  measurementIds: readonly string[],
  context: ChangeContext,
): Records {
  const removedIds = new Set(measurementIds);
  const measurements = listAllMeasurements(records).filter(({ id }) => removedIds.has(id));
  if (measurements.length === 0) return records;

  const tombstones = measurements.map(({ id, updatedAt }) => ({
    id,
    deletedAt: getStampAfter(updatedAt, context.now),
  }));
  const remainingRecords = {
    ...replaceMeasurements(records, [], removedIds),
    measurementTombstones: [...records.measurementTombstones, ...tombstones],
  };
  return addDeletedItems(
    remainingRecords,
    measurements.map((measurement) => ({ measurement })),
    context,
  );
}

/**
 * Applies `edits`. A value that one removes is kept in Recently deleted, and removing the last value
 * deletes the measurement.
 */
export function editMeasurements(
  records: Records,
  edits: readonly MeasurementEdit[],
  context: ChangeContext,
): Records {
  const editsById = indexById(edits);
  const editedMeasurements: Measurement[] = [];
  const emptiedIds: string[] = [];
  const removals: Removal[] = [];

  for (const measurement of listAllMeasurements(records)) {
    const edit = editsById.get(measurement.id);
    if (!edit) continue;
    const edited = stampChanges(measurement, MEASUREMENT_FIELDS, edit, context.now);
    if (!hasAnyValue(edited)) {
      emptiedIds.push(measurement.id);
      continue;
    }
    editedMeasurements.push(edited);
    const fields = Object.values(MEASURE_KEYS).filter(
      (field) => measurement[field] !== undefined && edited[field] === undefined,
    );
    if (fields.length > 0) removals.push({ measurement, fields });
  }

  const editedRecords = addDeletedItems(
    replaceMeasurements(records, editedMeasurements),
    removals,
    context,
  );
  return deleteMeasurements(editedRecords, emptiedIds, context);
}
