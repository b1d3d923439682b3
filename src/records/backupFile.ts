import { formatISO } from 'date-fns/formatISO';
import * as v from 'valibot';
import { UserFacingError } from './errors';
import { MAX_BABIES, MAX_MEASUREMENTS, MAX_REMINDERS } from './limits';
import { getMeasurements, type Records } from './records';
import {
  BabySchema,
  MeasurementSchema,
  ReminderSchema,
  SettingsSchema,
  TimestampSchema,
  type Measurement,
} from './schemas';
import { parseChecked, VersionSchema } from './storageFormat';

const BACKUP_VERSION = 1;

export const NOT_A_BACKUP_MESSAGE =
  'This file isn’t an Inchling backup, or it was cut short. Nothing was changed.';

const BackupFileSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: v.pipe(
    TimestampSchema,
    v.check((text) => !Number.isNaN(Date.parse(text))),
  ),
  babies: v.array(BabySchema),
  measurements: v.array(MeasurementSchema),
  reminders: v.array(ReminderSchema),
  settings: SettingsSchema,
});
type BackupFile = v.InferOutput<typeof BackupFileSchema>;

const LIST_LIMITS = [
  ['babies', MAX_BABIES],
  ['measurements', MAX_MEASUREMENTS],
  ['reminders', MAX_REMINDERS],
] as const;

export interface Backup {
  exportedAt: Date;
  records: Records;
}

export function serializeBackup({ exportedAt, records }: Backup): string {
  const { babies, reminders, settings } = records;
  const measurements = babies.flatMap(({ id }) => getMeasurements(records, id));
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt,
    babies,
    measurements,
    reminders,
    settings,
  });
}

/** The local date and time of `instant`: "2027-01-08-093000". */
export function formatFileTimestamp(instant: Date): string {
  return formatISO(instant).slice(0, 19).replace('T', '-').replaceAll(':', '');
}

export function createBackupName(exportedAt: Date): string {
  return `inchling-backup-${formatFileTimestamp(exportedAt)}.json`;
}

function createRefusal(cause: string): UserFacingError {
  return new UserFacingError(`This backup can’t be restored: ${cause}. Nothing was changed.`);
}

function validateFile(json: string): BackupFile {
  const data = parseChecked(v.looseObject(VersionSchema.entries), json);
  if (!data) throw new UserFacingError(NOT_A_BACKUP_MESSAGE);
  if (data.version > BACKUP_VERSION)
    throw createRefusal('it was made by a newer Inchling, so update the app first');
  for (const [name, limit] of LIST_LIMITS) {
    const list = data[name];
    if (Array.isArray(list) && list.length > limit)
      throw createRefusal(`it has more than ${limit} ${name}`);
  }
  const result = v.safeParse(BackupFileSchema, data, { abortEarly: true });
  if (!result.success)
    throw createRefusal(`“${v.getDotPath(result.issues[0])}” is missing, invalid or out of range`);

  for (const [name] of LIST_LIMITS) {
    const ids = result.output[name].map(({ id }) => id);
    if (new Set(ids).size !== ids.length) throw createRefusal(`two ${name} have the same id`);
  }
  return result.output;
}

/**
 * Throws `UserFacingError`, naming the cause, unless `json` is a complete and consistent backup.
 * Dates are not compared with today, which depends on the time zone.
 */
export function parseBackup(json: string): Backup {
  const { exportedAt, babies, measurements, reminders, settings } = validateFile(json);
  const birthDates = new Map(babies.map(({ id, birthDate }) => [id, birthDate]));
  if (reminders.some(({ babyId }) => !birthDates.has(babyId)))
    throw createRefusal('a reminder belongs to no baby');

  const measurementsByBaby: Record<string, Measurement[]> = Object.fromEntries(
    babies.map(({ id }) => [id, []]),
  );
  for (const measurement of measurements) {
    const birthDate = birthDates.get(measurement.babyId);
    if (!birthDate) throw createRefusal('a measurement belongs to no baby');
    if (measurement.date < birthDate)
      throw createRefusal(`the measurement of ${measurement.date} is dated before birth`);
    measurementsByBaby[measurement.babyId]?.push(measurement);
  }
  return {
    exportedAt: new Date(exportedAt),
    records: { babies, measurementsByBaby, reminders, settings },
  };
}
