import type { DocumentStorage } from './documentStorage';
import type { StoredState } from './readStoredRecords';
import type { RecordStore } from './recordStore';
import { hasSafetyCopy } from './safetyCopy';

export type LoadProblem = Extract<StoredState, { status: 'damaged' | 'newerVersion' }>;

/** Loads the records and resolves to the reason for recovery, if there is one. Never rejects. */
export async function openRecords(
  store: RecordStore,
  documents: DocumentStorage,
): Promise<LoadProblem | undefined> {
  try {
    const state = await store.loadRecords();
    if (state.status === 'loaded') return undefined;
    if (state.status !== 'empty') return state;
    // AsyncStorage can reset itself, and then reads exactly like a new installation.
    return (await hasSafetyCopy(documents)) ? { status: 'damaged' } : undefined;
  } catch {
    return { status: 'damaged' };
  }
}
