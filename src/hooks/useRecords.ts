import { useSyncExternalStore } from 'react';
import { useControllers } from '../contexts/ControllersContext';
import type { RecordStore } from '../controllers/storage/recordStore';
import type { Records } from '../records/records';
import type { Settings } from '../records/schemas';

export function useRecordStore(): RecordStore {
  return useControllers().store;
}

/** `selector` must return the identical value whenever it is given the same `records`. */
export function useRecords<Selection>(selector: (records: Records) => Selection): Selection {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => selector(store.getRecords()));
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useRecords((records) => records.settings[key]);
}
