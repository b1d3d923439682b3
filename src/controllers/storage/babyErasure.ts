import { removeBaby } from '../../records/babyChanges';
import { findBaby, type Records } from '../../records/records';
import type { DocumentStorage } from '../../services/documentStorage';
import { SnapshotFiles } from './snapshotFiles';

/** An empty file with this prefix and a baby's id says that the snapshots may still hold that baby. */
const MARKER_PREFIX = 'erase-baby-';

/** Call before the deletion is committed, so that an interrupted erasure is resumed. */
export function requestErasure(documents: DocumentStorage, babyId: string): Promise<void> {
  return documents.writeDocument(MARKER_PREFIX + babyId, '');
}

/** Writes each replacement before deleting its original. Resolves to false if a file was skipped. */
async function eraseFromSnapshots(files: SnapshotFiles, babyId: string): Promise<boolean> {
  const { snapshots, obsoleteNames, hasReadFailure } = await files.scanFiles();
  for (const name of obsoleteNames) await files.deleteSnapshot(name);

  for (const snapshot of snapshots) {
    if (!snapshot.summary.babies.some(({ id }) => id === babyId)) continue;
    const backup = await files.readSnapshot(snapshot.name);
    if (backup && backup.records.babies.length > 1) {
      await files.writeSnapshot(
        { ...snapshot, generation: snapshot.generation + 1 },
        { ...backup, records: removeBaby(backup.records, babyId) },
      );
    }
    await files.deleteSnapshot(snapshot.name);
  }
  return !hasReadFailure;
}

/** Carries out the requested erasures. A baby that `liveRecords` still has was never deleted. */
export async function completeErasures(
  documents: DocumentStorage,
  files: SnapshotFiles,
  liveRecords: Records,
): Promise<void> {
  const markerNames = (await documents.listDocuments()).filter((name) =>
    name.startsWith(MARKER_PREFIX),
  );
  for (const markerName of markerNames) {
    const babyId = markerName.slice(MARKER_PREFIX.length);
    const isComplete =
      findBaby(liveRecords, babyId) !== undefined || (await eraseFromSnapshots(files, babyId));
    if (isComplete) await documents.deleteDocument(markerName);
  }
}
