import { createRequiredContext } from '../../contexts/createRequiredContext';
import type { Measure } from '../../growth/types';

interface MeasurementActions {
  editMeasurement(measurementId: string): void;
  deleteMeasurement(measurementId: string, measure?: Measure): void;
}

export const [MeasurementActionsContext, useMeasurementActions] =
  createRequiredContext<MeasurementActions>('MeasurementActionsContext');
