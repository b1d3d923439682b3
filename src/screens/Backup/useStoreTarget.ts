import { t } from '@lingui/core/macro';
import { useControllers } from '../../contexts/ControllersContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useReportError } from '../../hooks/useReportError';
import type { Backup } from '../../records/backupFile';
import { findBaby } from '../../records/records';
import type { Baby } from '../../records/schemas';
import type { BackupSource, BackupTarget } from './BackupDialog';

/** Returns a function that undoes the last merge and reports the outcome in a toast. */
export function useUndoMerge() {
  const { snapshots, mergeOffers } = useControllers();
  const showToast = useShowToast();
  const reportError = useReportError();
  return () =>
    snapshots.undoMerge().then(
      () => {
        mergeOffers.forgetHandledFiles();
        showToast({ message: t`Merge undone` });
      },
      (error) => showToast({ message: reportError('save', error), isError: true }),
    );
}

/** Applies a backup to the loaded records. */
export function useStoreTarget(): BackupTarget {
  const { haptics } = useServices();
  const { store, snapshots, backupState, mergeOffers } = useControllers();
  const showToast = useShowToast();
  const undoMerge = useUndoMerge();

  /** `copiedBabies` are those whose records all came from `backup`. */
  function finishChange(backup: Backup, source: BackupSource, copiedBabies: readonly Baby[]) {
    haptics.playFeedback('success');
    mergeOffers.reevaluateOffers();
    if (source.isOnThisPhone) return;
    void backupState.recordFileCopy(copiedBabies, backup.exportedAt);
    void backupState.updateState({ isReviewPending: false });
  }

  return {
    getRecords: store.getRecords,

    async restoreBackup(backup, source) {
      await snapshots.restoreRecords(backup.records);
      mergeOffers.forgetHandledFiles();
      finishChange(backup, source, backup.records.babies);
      showToast({ message: t`Restored` });
    },

    async mergeBackup(backup, source, answers) {
      const previousRecords = store.getRecords();
      await snapshots.commitMerge(backup.records, answers);
      const newBabies = store
        .getRecords()
        .babies.filter(({ id }) => !findBaby(previousRecords, id));
      finishChange(backup, source, newBabies);
      showToast({ message: t`Merged`, action: { label: t`Undo`, onPress: undoMerge } });
    },
  };
}
