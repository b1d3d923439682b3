import * as v from 'valibot';
import { AppError } from './errors';
import { assertWithinLimits } from './integrity';
import { isWithinJsonLimits, parseChecked } from './json';
import { MAX_BABY_REFERENCES, MAX_FILE_BYTES } from './limits';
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

/** Above what full lists of measurements, deleted items and tombstones need. */
const JSON_LIMITS = { maxDepth: 16, maxContainerCount: 250_000, maxCommaCount: 1_200_000 };

/** What every version of the format has, and other JSON is unlikely to. */
const EnvelopeSchema = v.object({
  ...VersionSchema.entries,
  exportedAt: v.string(),
  babies: v.unknown(),
  measurements: v.optional(v.unknown()),
  reminders: v.optional(v.unknown()),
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
  babyTombstones: v.optional(
    v.pipe(v.array(TombstoneSchema), v.maxLength(MAX_BABY_REFERENCES)),
    [],
  ),
  babyLinks: v.optional(v.pipe(v.array(BabyLinkSchema), v.maxLength(MAX_BABY_REFERENCES)), []),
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

/**
 * Serializes a backup that leaves the phone, and so must be within `MAX_FILE_BYTES` to be read
 * again. Omits Recently deleted if necessary, and throws `AppError` if that is not enough.
 */
export function serializePortableBackup(backup: Backup): string {
  for (const records of [backup.records, { ...backup.records, recentlyDeleted: [] }]) {
    const json = serializeBackup({ ...backup, records });
    if (new TextEncoder().encode(json).length <= MAX_FILE_BYTES) return json;
  }
  throw new AppError('backupTooLarge');
}

const countItems = (list: unknown) => (Array.isArray(list) ? list.length : 0);

/** Throws `AppError` unless `json` is a complete and consistent backup of a known version. */
export function parseBackup(json: string): Backup {
  const data = isWithinJsonLimits(json, JSON_LIMITS) ? parseChecked(v.unknown(), json) : undefined;
  if (!v.is(EnvelopeSchema, data)) throw new AppError('notBackup');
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
