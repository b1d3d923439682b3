import { t } from '@lingui/core/macro';
import { useShowToast } from '../contexts/ToastContext';
import { MEASURE_KEYS, type Measure } from '../growth/types';
import { deleteMeasurements, editMeasurements } from '../records/measurementChanges';
import { restoreDeletedItem } from '../records/restoreDeletedItem';
import type { DeletedItem } from '../records/schemas';
import { useTryCommit } from './useTryCommit';

function describeDeletion({ fields }: DeletedItem): string {
  if (fields?.includes('weightKg')) return t`Weight deleted`;
  if (fields?.includes('heightCm')) return t`Height deleted`;
  return fields ? t`Head size deleted` : t`Entry deleted`;
}

/** Returns a function that deletes a measurement, or only its value of `measure`, and offers Undo. */
export function useDeleteMeasurement() {
  const tryCommit = useTryCommit();
  const showToast = useShowToast();

  return async (id: string, measure?: Measure) => {
    const changedRecords = await tryCommit((records, context) =>
      measure
        ? editMeasurements(records, [{ id, [MEASURE_KEYS[measure]]: undefined }], context)
        : deleteMeasurements(records, [id], context),
    );
    const item = changedRecords?.recentlyDeleted.findLast(
      ({ measurement }) => measurement.id === id,
    );
    if (!item) return;
    const undoDelete = () =>
      tryCommit((records, context) => restoreDeletedItem(records, item.id, context));
    showToast({
      message: describeDeletion(item),
      action: { label: t`Undo`, onPress: undoDelete },
    });
  };
}
