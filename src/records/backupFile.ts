import { formatISO } from 'date-fns/formatISO';
import * as v from 'valibot';
import { AppError } from './errors';
import { assertWithinLimits } from './integrity';
import { parseChecked } from './json';
import { FORMAT_VERSION, FormatVersionSchema, migrateRecords } from './migrations';
import { flattenRecords, type Records } from './records';
import {
  BabyLinkSchema,
  BabySchema,
  DeletedItemSchema,
  IdSchema,
  MeasurementSchema,
  ReminderSchema,
  SettingsSchema,
  TimestampSchema,
  TombstoneSchema,
} from './schemas';
import { VersionSchema } from './storageFormat';

/** What every version of the format has, and other JSON is unlikely to. */
const EnvelopeSchema = v.looseObject({
  ...VersionSchema.entries,
  exportedAt: v.string(),
  babies: v.unknown(),
});

/** The optional fields are absent from version 1. */
const BackupFileSchema = v.object({
  version: FormatVersionSchema,
  exportedAt: TimestampSchema,
  phoneId: v.optional(IdSchema),
  isPartial: v.optional(v.boolean()),
  babies: v.array(BabySchema),
  measurements: v.array(MeasurementSchema),
  reminders: v.array(ReminderSchema),
  settings: SettingsSchema,
  recentlyDeleted: v.optional(v.array(DeletedItemSchema), []),
  measurementTombstones: v.optional(v.array(TombstoneSchema), []),
  babyTombstones: v.optional(v.array(TombstoneSchema), []),
  babyLinks: v.optional(v.array(BabyLinkSchema), []),
});

export interface Backup {
  exportedAt: Date;
  /** The phone that wrote the file. */
  phoneId?: string;
  /** True if the file holds only some of that phone's babies, and so can only be merged. */
  isPartial?: boolean;
  records: Records;
}

/** The last import can be undone only on the phone that made it, so it is left out. */
export function serializeBackup({ records, ...header }: Backup): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    ...header,
    ...flattenRecords(records),
    lastImport: undefined,
  });
}

/** The local date and time of `instant`: "2027-01-08-093000". */
export function formatFileTimestamp(instant: Date): string {
  return formatISO(instant).slice(0, 19).replace('T', '-').replaceAll(':', '');
}

export function createBackupName(exportedAt: Date): string {
  return `inchling-backup-${formatFileTimestamp(exportedAt)}.json`;
}

const countItems = (list: unknown) => (Array.isArray(list) ? list.length : 0);

/** Throws `AppError` unless `json` is a complete and consistent backup of a known version. */
export function parseBackup(json: string): Backup {
  const data = parseChecked(EnvelopeSchema, json);
  if (!data) throw new AppError('notBackup');
  if (data.version > FORMAT_VERSION) throw new AppError('newerBackup');
  assertWithinLimits(
    countItems(data.babies),
    countItems(data.measurements),
    countItems(data.reminders),
  );

  const result = v.safeParse(BackupFileSchema, data, { abortEarly: true });
  if (!result.success)
    throw new AppError('invalidBackup', { cause: new v.ValiError(result.issues) });
  const { version, exportedAt, phoneId, isPartial, ...lists } = result.output;
  const records = migrateRecords({ ...lists, lastImport: [] }, version);
  return { exportedAt: new Date(exportedAt), phoneId, isPartial, records };
}
