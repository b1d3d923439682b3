import { useCallback } from 'react';
import { useShowToast } from '../contexts/ToastContext';
import type { Measure } from '../growth/types';
import { useRecordStore } from '../hooks/useRecords';
import { deleteMeasurements, deleteValue, saveMeasurement } from '../records/measurementChanges';
import { findMeasurement } from '../records/records';
import { useTryCommit } from './useTryCommit';

/** Returns a function that deletes an entry, or only its value of `measure`, and offers Undo. */
export function useDeleteEntry() {
  const store = useRecordStore();
  const tryCommit = useTryCommit();
  const showToast = useShowToast();
  return useCallback(
    async (babyId: string, measurementId: string, measure?: Measure) => {
      const entry = findMeasurement(store.getRecords(), babyId, measurementId);
      if (!entry) return;
      const isDeleted = await tryCommit((records) =>
        measure
          ? deleteValue(records, entry, measure)
          : deleteMeasurements(records, babyId, [entry.id]),
      );
      if (!isDeleted) return;
      const isEntryKept = findMeasurement(store.getRecords(), babyId, measurementId) !== undefined;
      const valueMessages = {
        weight: 'Weight deleted',
        height: 'Height deleted',
        head: 'Head size deleted',
      };
      const message = measure && isEntryKept ? valueMessages[measure] : 'Entry deleted';
      const undoDelete = () => tryCommit((records) => saveMeasurement(records, entry));
      showToast({ message, action: { label: 'Undo', onPress: undoDelete } });
    },
    [store, tryCommit, showToast],
  );
}
