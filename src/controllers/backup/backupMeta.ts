import * as v from 'valibot';
import { serializeBackup } from '../../records/backupFile';
import { parseChecked } from '../../records/json';
import { updateSettings, type Records } from '../../records/records';
import { TimestampSchema } from '../../records/schemas';
import type { Services } from '../../services/services';

const BACKUP_META_KEY = 'inchling/last-backup';

const BackupMetaSchema = v.object({
  lastBackupAt: TimestampSchema,
  fileName: v.string(),
  contentHash: v.string(),
});

/** Describes this device's last upload to Dropbox. */
export type BackupMeta = v.InferOutput<typeof BackupMetaSchema>;

export async function readBackupMeta({ storage }: Services): Promise<BackupMeta | undefined> {
  return parseChecked(BackupMetaSchema, await storage.getItem(BACKUP_META_KEY));
}

export function writeBackupMeta({ storage }: Services, meta: BackupMeta): Promise<void> {
  return storage.setItem(BACKUP_META_KEY, JSON.stringify(meta));
}

/** Equal for equal records. The log grouping is view state and does not count as a change. */
export function computeContentHash({ computeSha256 }: Services, records: Records): Promise<string> {
  return computeSha256(
    serializeBackup({
      exportedAt: new Date(0),
      records: updateSettings(records, { logGrouping: 'date' }),
    }),
  );
}
