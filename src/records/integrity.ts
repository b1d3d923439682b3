import { AppError } from './errors';
import { MAX_BABIES, MAX_MEASUREMENTS, MAX_REMINDERS } from './limits';
import { indexById, listAllMeasurements, type Records } from './records';

export function assertWithinLimits(
  babyCount: number,
  measurementCount: number,
  reminderCount: number,
): void {
  if (babyCount > MAX_BABIES) throw new AppError('tooManyBabies');
  if (measurementCount > MAX_MEASUREMENTS) throw new AppError('tooManyMeasurements');
  if (reminderCount > MAX_REMINDERS) throw new AppError('tooManyReminders');
}

/**
 * Throws `AppError` unless `records` are consistent. Every load, backup and change passes through it.
 * Dates are not compared with today, which depends on the time zone.
 */
export function assertIntegrity(records: Records): void {
  const { babies, reminders } = records;
  const measurements = listAllMeasurements(records);
  assertWithinLimits(babies.length, measurements.length, reminders.length);

  for (const list of [babies, measurements, reminders]) {
    if (new Set(list.map(({ id }) => id)).size !== list.length) throw new AppError('duplicateId');
  }

  const babiesById = indexById(babies);
  if (reminders.some(({ babyId }) => !babiesById.has(babyId))) throw new AppError('missingBaby');
  for (const { babyId, date } of measurements) {
    const baby = babiesById.get(babyId);
    if (!baby) throw new AppError('missingBaby');
    if (date < baby.birthDate) throw new AppError('dateBeforeBirth', { babyName: baby.name, date });
  }
}
