import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRecordStore } from '../../hooks/useRecords';
import { importMeasurements, type ImportItem } from '../../records/importChanges';
import { useUndoImport } from './useUndoImport';

/** `saveImport` commits the items, closes the enclosing sheet and shows the log that took them. */
export function useSaveImport(openBabyId: string) {
  const store = useRecordStore();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { closeOverlay } = useOverlay();
  const showToast = useShowToast();
  const undoImport = useUndoImport();
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('save');

  async function commitItems(babyId: string, items: readonly ImportItem[]) {
    await store.commitChange((records, context) =>
      importMeasurements(records, babyId, items, context),
    );
    haptics.playFeedback('success');
    closeOverlay();
    if (babyId !== openBabyId)
      navigation.navigate('Dashboard', { babyId, screen: 'Logs' }, { pop: true });
    const count = items.length;
    showToast({
      message: plural(count, { one: 'Imported # entry', other: 'Imported # entries' }),
      action: { label: t`Undo`, onPress: () => undoImport(babyId) },
    });
  }

  return {
    saveImport: (babyId: string, items: readonly ImportItem[]) =>
      runTask(() => commitItems(babyId, items), 'import'),
    isSaving: runningTaskName === 'import',
    saveErrorMessage: errorMessage,
  };
}
