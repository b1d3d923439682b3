import { useCallback } from 'react';
import { useShowToast } from '../contexts/ToastContext';
import { useRecordStore } from '../hooks/useRecords';
import { getSaveErrorMessage } from '../records/errors';
import type { RecordsChange } from '../records/records';

/** Returns a function that commits a change, reports a failure in a toast and resolves to success. */
export function useTryCommit() {
  const store = useRecordStore();
  const showToast = useShowToast();
  return useCallback(
    async function tryCommit(change: RecordsChange): Promise<boolean> {
      try {
        await store.commitChange(change);
        return true;
      } catch (error) {
        const action = { label: 'Retry', onPress: () => tryCommit(change) };
        showToast({ message: getSaveErrorMessage(error), isError: true, action });
        return false;
      }
    },
    [store, showToast],
  );
}
