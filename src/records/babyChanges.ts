import { toCalendarDate, type CalendarDate } from '../growth/calendarDate';
import { compareMeasurements } from '../growth/series';
import { UserFacingError } from './errors';
import { MAX_BABIES } from './limits';
import { findBaby, getMeasurements, upsertById, type Records } from './records';
import type { Baby, Measurement } from './schemas';

/**
 * Splits the measurements of the birth date. The first one is the birth measurement if it was saved with the
 * baby or backdated. One that was logged for "today" on that date may be a later visit.
 */
export function splitBirthDateMeasurements(baby: Baby, measurements: readonly Measurement[]) {
  const entries = measurements
    .filter(({ date }) => date === baby.birthDate)
    .sort(compareMeasurements);
  const [first] = entries;
  const hasBirthMeasurement =
    first !== undefined &&
    (first.createdAt === baby.createdAt ||
      toCalendarDate(new Date(first.createdAt)) !== first.date);
  return hasBirthMeasurement
    ? { birthMeasurement: first, otherMeasurements: entries.slice(1) }
    : { birthMeasurement: undefined, otherMeasurements: entries };
}

/** Returns the ids of the birth measurement and of the birth date's other measurements in `chosenIds`. */
function listMovedIds(
  baby: Baby,
  measurements: readonly Measurement[],
  chosenIds: readonly string[],
) {
  const { birthMeasurement } = splitBirthDateMeasurements(baby, measurements);
  return new Set(birthMeasurement ? [birthMeasurement.id, ...chosenIds] : chosenIds);
}

/** Returns the earliest date of a measurement that would stay behind, before `newBirthDate`. */
export function findBirthDateConflict(
  storedBaby: Baby,
  measurements: readonly Measurement[],
  newBirthDate: CalendarDate,
  chosenIds: readonly string[],
): CalendarDate | undefined {
  const movedIds = listMovedIds(storedBaby, measurements, chosenIds);
  return measurements
    .filter(({ id, date }) => !movedIds.has(id) && date < newBirthDate)
    .map(({ date }) => date)
    .sort()[0];
}

function moveBirthMeasurements(
  storedBaby: Baby,
  measurements: readonly Measurement[],
  { birthDate, updatedAt }: Baby,
  chosenIds: readonly string[],
): readonly Measurement[] {
  if (birthDate === storedBaby.birthDate) return measurements;
  const conflictDate = findBirthDateConflict(storedBaby, measurements, birthDate, chosenIds);
  if (conflictDate) {
    throw new RangeError(`birthDate ${birthDate} is after a measurement dated ${conflictDate}`);
  }
  const movedIds = listMovedIds(storedBaby, measurements, chosenIds);
  return measurements.map((measurement) =>
    movedIds.has(measurement.id) ? { ...measurement, date: birthDate, updatedAt } : measurement,
  );
}

/** Inserts or replaces `baby`. A new birth date takes the birth measurement and `chosenIds` along. */
export function saveBaby(records: Records, baby: Baby, chosenIds: readonly string[] = []): Records {
  const storedBaby = findBaby(records, baby.id);
  if (!storedBaby && records.babies.length >= MAX_BABIES) {
    throw new UserFacingError(
      `Inchling holds up to ${MAX_BABIES} babies. Delete one to add another.`,
    );
  }
  const measurements = storedBaby
    ? moveBirthMeasurements(storedBaby, getMeasurements(records, baby.id), baby, chosenIds)
    : [];
  return {
    ...records,
    babies: upsertById(records.babies, baby),
    measurementsByBaby: { ...records.measurementsByBaby, [baby.id]: measurements },
  };
}

/** Deletes the baby together with its measurements and reminders. */
export function deleteBaby(records: Records, babyId: string): Records {
  const measurementsByBaby = { ...records.measurementsByBaby };
  delete measurementsByBaby[babyId];
  return {
    ...records,
    babies: records.babies.filter(({ id }) => id !== babyId),
    measurementsByBaby,
    reminders: records.reminders.filter((reminder) => reminder.babyId !== babyId),
  };
}
