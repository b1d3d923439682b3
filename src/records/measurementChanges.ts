import { MEASURE_KEYS, type Measure } from '../growth/types';
import { UserFacingError } from './errors';
import { MAX_MEASUREMENTS } from './limits';
import { countMeasurements, findBaby, getMeasurements, upsertById, type Records } from './records';
import { hasAnyValue, type Measurement } from './schemas';

function setMeasurements(records: Records, babyId: string, measurements: Measurement[]): Records {
  const baby = findBaby(records, babyId);
  if (!baby) throw new UserFacingError('This baby has been deleted.');
  if (measurements.some(({ date }) => date < baby.birthDate)) {
    throw new UserFacingError(`An entry can’t be dated before ${baby.name} was born.`);
  }
  const measurementsByBaby = { ...records.measurementsByBaby, [babyId]: measurements };
  const nextRecords = { ...records, measurementsByBaby };
  if (countMeasurements(nextRecords) > MAX_MEASUREMENTS) {
    const limit = MAX_MEASUREMENTS.toLocaleString('en-US');
    throw new UserFacingError(`Inchling holds up to ${limit} entries. Delete some to add more.`);
  }
  return nextRecords;
}

/** Appends new `measurements`, all of which belong to `babyId`. */
export function addMeasurements(
  records: Records,
  babyId: string,
  measurements: readonly Measurement[],
): Records {
  return setMeasurements(records, babyId, [...getMeasurements(records, babyId), ...measurements]);
}

export function deleteMeasurements(
  records: Records,
  babyId: string,
  measurementIds: readonly string[],
): Records {
  const deletedIds = new Set(measurementIds);
  const remaining = getMeasurements(records, babyId).filter(({ id }) => !deletedIds.has(id));
  return setMeasurements(records, babyId, remaining);
}

/** Inserts or replaces `measurement`, and removes it from `previousBabyId` if it has moved. */
export function saveMeasurement(
  records: Records,
  measurement: Measurement,
  previousBabyId = measurement.babyId,
): Records {
  const { id, babyId } = measurement;
  const base =
    previousBabyId === babyId ? records : deleteMeasurements(records, previousBabyId, [id]);
  return setMeasurements(base, babyId, upsertById(getMeasurements(base, babyId), measurement));
}

/** Deletes one value of a measurement, and the measurement itself with its last value. */
export function deleteValue(records: Records, measurement: Measurement, measure: Measure): Records {
  const remainder = { ...measurement, [MEASURE_KEYS[measure]]: undefined };
  return hasAnyValue(remainder)
    ? saveMeasurement(records, remainder)
    : deleteMeasurements(records, measurement.babyId, [measurement.id]);
}
