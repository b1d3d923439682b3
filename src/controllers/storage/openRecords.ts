import { createInitialRecords } from '../../records/records';
import type { Controllers } from '../controllers';

export type LoadStatus = 'ready' | 'damaged' | 'newerVersion';

/** Loads the records. Never rejects. */
export async function openRecords(
  { store, snapshots, automaticBackup, errorLog }: Controllers,
  regionCode?: string | null,
): Promise<LoadStatus> {
  try {
    const state = await store.loadRecords(createInitialRecords(regionCode));
    if (state.status === 'damaged') throw state.cause;
    if (state.status === 'newerVersion') return state.status;
    // AsyncStorage can reset itself, and then reads exactly like a new installation.
    if (state.status === 'empty' && (await snapshots.hasFiles()))
      throw new Error('Storage is empty, but snapshots exist');
    void snapshots.resumeErasures();
    automaticBackup.startWatching();
    return 'ready';
  } catch (error) {
    errorLog.logError('load', error);
    return 'damaged';
  }
}
