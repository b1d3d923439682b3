import type { CalendarDate } from '../growth/calendarDate';
import { compareMeasurements, isLoggedOnItsDate } from '../growth/measurementOrder';
import type { Baby, Measurement } from './schemas';

/**
 * Splits the measurements of the birth date. The first one was taken at birth if it was saved with
 * the baby or backdated. One that was logged for "today" on that date may be a later visit.
 */
export function splitBirthDateMeasurements(baby: Baby, measurements: readonly Measurement[]) {
  const sameDay = measurements
    .filter(({ date }) => date === baby.birthDate)
    .sort(compareMeasurements);
  const [first] = sameDay;
  const isFirstAtBirth =
    first !== undefined && (first.createdAt === baby.createdAt || !isLoggedOnItsDate(first));
  return isFirstAtBirth
    ? { birthMeasurement: first, otherMeasurements: sameDay.slice(1) }
    : { birthMeasurement: undefined, otherMeasurements: sameDay };
}

/** The ids that move with a corrected birth date: that of the birth measurement, and `chosenIds`. */
export function listMovedIds(
  baby: Baby,
  measurements: readonly Measurement[],
  chosenIds: readonly string[],
) {
  const { birthMeasurement } = splitBirthDateMeasurements(baby, measurements);
  return birthMeasurement ? [birthMeasurement.id, ...chosenIds] : chosenIds;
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
    .filter(({ id, date }) => date < newBirthDate && !movedIds.includes(id))
    .map(({ date }) => date)
    .sort()[0];
}
