import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useRecordStore } from '../../hooks/useRecords';
import { findBaby, findMeasurement } from '../../records/records';
import { MeasurementEditorSheet } from './MeasurementEditorSheet';

export const getEditorKey = (babyId: string) => `editor/${babyId}`;

/** Returns a function that opens the editor on `measurementId`, or on a new measurement without it. */
export function useMeasurementEditor() {
  const store = useRecordStore();
  const openOverlay = useOpenOverlay();
  return (babyId: string, measurementId?: string) => {
    const records = store.getRecords();
    const baby = findBaby(records, babyId);
    if (!baby) return;
    const storedMeasurement = findMeasurement(records, measurementId);
    openOverlay(
      <MeasurementEditorSheet
        key={getEditorKey(babyId)}
        initialBaby={baby}
        storedMeasurement={storedMeasurement}
      />,
      baby.theme,
    );
  };
}
