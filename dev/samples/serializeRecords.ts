import { RecordStore } from '../../src/controllers/storage/recordStore';
import type { Records } from '../../src/records/records';
import { createMemoryStorage } from '../standIns/memoryStorage';

/** Returns the storage keys and values that the app would write for `records`. */
export async function serializeRecords(records: Records): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  const store = new RecordStore(
    createMemoryStorage(values),
    () => crypto.randomUUID(),
    console.error,
  );
  await store.loadRecords();
  await store.commitChange(() => records);
  return values;
}
