import { useOpenOverlay } from '../../contexts/OverlayContext';
import type { CalendarDate } from '../../growth/calendarDate';
import { useRecordStore } from '../../hooks/useRecords';
import { findBaby, findMeasurement } from '../../records/records';
import { MeasurementEditorSheet } from './MeasurementEditorSheet';

export const getEditorKey = (babyId: string) => `editor/${babyId}`;

interface EditorOptions {
  /** Without it, the editor opens on a new measurement. */
  measurementId?: string;
  /** The date of a new measurement, if it is not today. */
  initialDate?: CalendarDate;
}

/** Returns a function that opens the editor. */
export function useMeasurementEditor() {
  const store = useRecordStore();
  const openOverlay = useOpenOverlay();
  return (babyId: string, { measurementId, initialDate }: EditorOptions = {}) => {
    const records = store.getRecords();
    const baby = findBaby(records, babyId);
    if (!baby) return;
    const storedMeasurement = findMeasurement(records, measurementId);
    openOverlay(
      <MeasurementEditorSheet
        key={getEditorKey(babyId)}
        initialBaby={baby}
        initialDate={initialDate}
        storedMeasurement={storedMeasurement}
      />,
      baby.theme,
    );
  };
}
