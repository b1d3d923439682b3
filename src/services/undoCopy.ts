import * as v from 'valibot';
import { deleteBaby } from '../records/babyChanges';
import { parseBackup, serializeBackup, type Backup } from '../records/backupFile';
import { findBaby, type Records } from '../records/records';
import { parseChecked } from '../records/storageFormat';
import type { DocumentStorage } from './documentStorage';

const UNDO_COPY_NAME = 'before-restore.json';

const UndoCopySchema = v.object({
  backupJson: v.string(),
  /** The babies on the phone when the copy was written. One that is missing later was deleted. */
  liveBabyIds: v.array(v.string()),
});

const listBabyIds = (records: Records) => records.babies.map(({ id }) => id);

/** Stores `backup` as the state to return to from `liveRecords`, or removes the copy without one. */
export function writeUndoCopy(
  documents: DocumentStorage,
  backup: Backup | undefined,
  liveRecords: Records,
): Promise<void> {
  if (!backup?.records.babies.length) return documents.deleteDocument(UNDO_COPY_NAME);
  const copy = { backupJson: serializeBackup(backup), liveBabyIds: listBabyIds(liveRecords) };
  return documents.writeDocument(UNDO_COPY_NAME, JSON.stringify(copy));
}

/** Returns the records from before the last restore, after erasing any baby deleted since. */
export async function reconcileUndoCopy(
  documents: DocumentStorage,
  liveRecords: Records,
): Promise<Backup | undefined> {
  const copy = parseChecked(UndoCopySchema, await documents.readDocument(UNDO_COPY_NAME));
  if (!copy) {
    // A half-written copy is unusable but could still hold a deleted baby.
    await documents.deleteDocument(UNDO_COPY_NAME);
    return undefined;
  }
  const { exportedAt, records } = parseBackup(copy.backupJson);
  const deletedIds = copy.liveBabyIds.filter((id) => !findBaby(liveRecords, id));
  const backup = { exportedAt, records: deletedIds.reduce(deleteBaby, records) };
  if (copy.liveBabyIds.join() !== listBabyIds(liveRecords).join())
    await writeUndoCopy(documents, backup, liveRecords);
  return backup.records.babies.length > 0 ? backup : undefined;
}
