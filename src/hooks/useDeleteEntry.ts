import { useCallback } from 'react';
import { useShowToast } from '../contexts/ToastContext';
import { useRecordStore } from '../hooks/useRecords';
import { deleteMeasurements, saveMeasurement } from '../records/measurementChanges';
import { findMeasurement } from '../records/records';
import { useTryCommit } from './useTryCommit';

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteEntry() {
  const store = useRecordStore();
  const tryCommit = useTryCommit();
  const showToast = useShowToast();
  return useCallback(
    async (babyId: string, measurementId: string) => {
      const entry = findMeasurement(store.getRecords(), babyId, measurementId);
      if (
        !entry ||
        !(await tryCommit((records) => deleteMeasurements(records, babyId, [entry.id])))
      )
        return;
      const undoDelete = () => tryCommit((records) => saveMeasurement(records, entry));
      showToast({ message: 'Entry deleted', action: { label: 'Undo', onPress: undoDelete } });
    },
    [store, tryCommit, showToast],
  );
}
