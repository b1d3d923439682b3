import { useCallback } from 'react';
import { useShowToast } from '../contexts/ToastContext';
import type { Measure } from '../growth/types';
import { deleteMeasurements, deleteValue, saveMeasurement } from '../records/measurementChanges';
import { findMeasurement } from '../records/records';
import { useRecordStore } from './useRecords';
import { useTryCommit } from './useTryCommit';

/** Returns a function that deletes a measurement, or only its value of `measure`, and offers Undo. */
export function useDeleteMeasurement() {
  const store = useRecordStore();
  const tryCommit = useTryCommit();
  const showToast = useShowToast();
  return useCallback(
    async (babyId: string, measurementId: string, measure?: Measure) => {
      const measurement = findMeasurement(store.getRecords(), babyId, measurementId);
      if (!measurement) return;
      const isDeleted = await tryCommit((records) =>
        measure
          ? deleteValue(records, measurement, measure)
          : deleteMeasurements(records, babyId, [measurement.id]),
      );
      if (!isDeleted) return;
      const isMeasurementKept =
        findMeasurement(store.getRecords(), babyId, measurementId) !== undefined;
      const valueMessages = {
        weight: 'Weight deleted',
        height: 'Height deleted',
        head: 'Head size deleted',
      };
      const message = measure && isMeasurementKept ? valueMessages[measure] : 'Entry deleted';
      const undoDelete = () => tryCommit((records) => saveMeasurement(records, measurement));
      showToast({ message, action: { label: 'Undo', onPress: undoDelete } });
    },
    [store, tryCommit, showToast],
  );
}
