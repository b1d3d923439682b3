import type { CalendarDate } from '../growth/calendarDate';
import { UserFacingError } from './errors';
import { MAX_BABIES } from './limits';
import { findBaby, getMeasurements, upsertById, type Records } from './records';
import type { Baby, Measurement } from './schemas';

/**
 * Returns the earliest entry date that would precede `newBirthDate`. Entries on `oldBirthDate`
 * never conflict, because they move with it.
 */
export function findBirthDateConflict(
  measurements: readonly Measurement[],
  oldBirthDate: CalendarDate,
  newBirthDate: CalendarDate,
): CalendarDate | undefined {
  return measurements
    .map(({ date }) => date)
    .filter((date) => date !== oldBirthDate && date < newBirthDate)
    .sort()[0];
}

function moveBirthEntries(
  measurements: readonly Measurement[],
  oldBirthDate: CalendarDate,
  { birthDate, updatedAt }: Baby,
): readonly Measurement[] {
  if (birthDate === oldBirthDate) return measurements;
  const conflictDate = findBirthDateConflict(measurements, oldBirthDate, birthDate);
  if (conflictDate) {
    throw new RangeError(`birthDate ${birthDate} is after a measurement dated ${conflictDate}`);
  }
  return measurements.map((entry) =>
    entry.date === oldBirthDate ? { ...entry, date: birthDate, updatedAt } : entry,
  );
}

/** Inserts or replaces `baby`. Entries on the previous birth date move to the new one. */
export function saveBaby(records: Records, baby: Baby): Records {
  const storedBaby = findBaby(records, baby.id);
  if (!storedBaby && records.babies.length >= MAX_BABIES) {
    throw new UserFacingError(
      `Inchling holds up to ${MAX_BABIES} babies. Delete one to add another.`,
    );
  }
  const measurements = storedBaby
    ? moveBirthEntries(getMeasurements(records, baby.id), storedBaby.birthDate, baby)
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
