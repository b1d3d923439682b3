import { toCalendarDate, type CalendarDate } from '../growth/calendarDate';
import { compareEntries } from '../growth/series';
import { UserFacingError } from './errors';
import { MAX_BABIES } from './limits';
import { findBaby, getMeasurements, upsertById, type Records } from './records';
import type { Baby, Measurement } from './schemas';

/**
 * Splits the entries of the birth date. The first one is the birth entry if it was saved with the
 * baby or backdated. One that was logged for "today" on that date may be a later visit.
 */
export function splitBirthDateEntries(baby: Baby, measurements: readonly Measurement[]) {
  const entries = measurements.filter(({ date }) => date === baby.birthDate).sort(compareEntries);
  const [first] = entries;
  const hasBirthEntry =
    first !== undefined &&
    (first.createdAt === baby.createdAt ||
      toCalendarDate(new Date(first.createdAt)) !== first.date);
  return hasBirthEntry
    ? { birthEntry: first, otherEntries: entries.slice(1) }
    : { birthEntry: undefined, otherEntries: entries };
}

/** Returns the ids of the birth entry and of the birth date's other entries in `chosenIds`. */
function listMovedIds(
  baby: Baby,
  measurements: readonly Measurement[],
  chosenIds: readonly string[],
) {
  const { birthEntry } = splitBirthDateEntries(baby, measurements);
  return new Set(birthEntry ? [birthEntry.id, ...chosenIds] : chosenIds);
}

/** Returns the earliest date of an entry that would stay behind, before `newBirthDate`. */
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

function moveBirthEntries(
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
  return measurements.map((entry) =>
    movedIds.has(entry.id) ? { ...entry, date: birthDate, updatedAt } : entry,
  );
}

/** Inserts or replaces `baby`. A new birth date takes the birth entry and `chosenIds` along. */
export function saveBaby(records: Records, baby: Baby, chosenIds: readonly string[] = []): Records {
  const storedBaby = findBaby(records, baby.id);
  if (!storedBaby && records.babies.length >= MAX_BABIES) {
    throw new UserFacingError(
      `Inchling holds up to ${MAX_BABIES} babies. Delete one to add another.`,
    );
  }
  const measurements = storedBaby
    ? moveBirthEntries(storedBaby, getMeasurements(records, baby.id), baby, chosenIds)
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
