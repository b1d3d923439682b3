import { useEffect } from 'react';
import { useControllers } from '../contexts/ControllersContext';
import { useServices } from '../contexts/ServicesContext';
import { useObservable } from '../hooks/useObservable';
import { useOpenBackupFile } from '../screens/Backup/useOpenBackupFile';
import { useMeasurementEditor } from '../screens/MeasurementEditor/useMeasurementEditor';

/** Opens the baby's editor when a reminder is tapped, waiting until the app is unlocked. */
function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const { lock } = useControllers();
  const openEditor = useMeasurementEditor();

  useEffect(() => {
    let pendingBabyId: string | undefined;
    function openPendingEditor() {
      if (pendingBabyId === undefined || lock.state.getValue().status !== 'unlocked') return;
      openEditor(pendingBabyId);
      pendingBabyId = undefined;
    }
    const unsubscribeFromLock = lock.state.subscribe(openPendingEditor);
    const unsubscribeFromTaps = reminderScheduler.subscribeToTaps((babyId) => {
      pendingBabyId = babyId;
      openPendingEditor();
    });
    return () => {
      unsubscribeFromLock();
      unsubscribeFromTaps();
    };
  }, [reminderScheduler, lock, openEditor]);
}

/** Previews a file that another app opened in this one, waiting until the app is unlocked. */
function useOpenedFiles(): void {
  const { lock, openedFile } = useControllers();
  const file = useObservable(openedFile);
  const { status } = useObservable(lock.state);
  const openBackupFile = useOpenBackupFile();

  useEffect(() => {
    if (!file || status !== 'unlocked') return;
    openedFile.setValue(undefined);
    openBackupFile(file);
  }, [file, status, openedFile, openBackupFile]);
}

/** Hosts the work that belongs to no screen. Mount it once the records have loaded. */
export function BackgroundTasks() {
  const { files } = useServices();
  useReminderTaps();
  useOpenedFiles();
  useEffect(() => {
    // Files that cannot be removed now are removed on the next launch.
    files.clearTemporaryFiles().catch(() => undefined);
  }, [files]);
  return null;
}
