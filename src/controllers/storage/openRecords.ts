import type { RecordStore } from './recordStore';
import { Snapshots } from './snapshots';

export type LoadStatus = 'ready' | 'damaged' | 'newerVersion';

/** Loads the records. Never rejects. */
export async function openRecords(store: RecordStore, snapshots: Snapshots): Promise<LoadStatus> {
  try {
    const { status } = await store.loadRecords();
    // AsyncStorage can reset itself, and then reads exactly like a new installation.
    if (status === 'empty') return (await snapshots.hasFiles()) ? 'damaged' : 'ready';
    if (status !== 'loaded') return status;
    void snapshots.resumeErasures();
    return 'ready';
  } catch {
    return 'damaged';
  }
}
