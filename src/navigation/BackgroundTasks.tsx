import { useEffect } from 'react';
import { useControllers } from '../contexts/ControllersContext';
import { useServices } from '../contexts/ServicesContext';
import { useObservable } from '../hooks/useObservable';
import { useOpenBackupFile } from '../screens/Backup/useOpenBackupFile';
import { useReminderTaps } from './useReminderTaps';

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
  const { errorLog } = useControllers();
  useReminderTaps();
  useOpenedFiles();
  useEffect(() => {
    // Files that cannot be removed now are removed on the next launch.
    files.clearTemporaryFiles().catch((error) => errorLog.logError('export', error));
  }, [files, errorLog]);
  return null;
}
