import type { Backup } from '../../records/backupFile';
import { countMeasurements, EMPTY_RECORDS, type Records } from '../../records/records';
import { combineWithSnapshot } from '../../records/salvage';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { readDamagedRecords } from './readDamagedRecords';
import { Snapshots } from './snapshots';

export interface RecoverableRecords {
  records: Records;
  /** When the snapshot that `records` build on was taken. */
  snapshotTakenAt: Date | undefined;
  /** How many stored measurements are in neither source, at least. */
  lostCount: number;
}

async function readNewestSnapshot(snapshots: Snapshots): Promise<Backup | undefined> {
  for (const snapshot of await snapshots.listSnapshots().catch(() => [])) {
    const backup = await snapshots.readSnapshot(snapshot).catch(() => undefined);
    if (backup) return backup;
  }
  return undefined;
}

/** Adds every readable record of damaged `storage` to the newest intact snapshot. Writes nothing. */
export async function findRecoverableRecords(
  storage: KeyValueStorage,
  snapshots: Snapshots,
): Promise<RecoverableRecords> {
  const readable = await readDamagedRecords(storage);
  const snapshot = await readNewestSnapshot(snapshots);
  const records = combineWithSnapshot(readable, snapshot?.records ?? EMPTY_RECORDS);
  return {
    records,
    snapshotTakenAt: snapshot?.exportedAt,
    lostCount: Math.max(0, (readable.expectedCount ?? 0) - countMeasurements(records)),
  };
}
