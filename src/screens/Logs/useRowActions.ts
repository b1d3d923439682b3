import { t } from '@lingui/core/macro';
import type { Indicator } from '../../growth/types';
import { useMeasurementActions } from './MeasurementActionsContext';

export interface RowAction {
  name: 'edit' | 'delete';
  label: string;
  onPress(): void;
}

/**
 * The actions of a row that shows a whole measurement, or only its value of `indicator`. A BMI is
 * derived, so it cannot be deleted.
 */
export function useRowActions(
  measurementId: string,
  indicator: Indicator | undefined,
): RowAction[] {
  const { editMeasurement, deleteMeasurement } = useMeasurementActions();
  const editAction: RowAction = {
    name: 'edit',
    label: t`Edit`,
    onPress: () => editMeasurement(measurementId),
  };
  if (indicator === 'bmi') return [editAction];
  return [
    editAction,
    {
      name: 'delete',
      label: t`Delete`,
      onPress: () => deleteMeasurement(measurementId, indicator),
    },
  ];
}
