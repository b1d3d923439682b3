import { useOpenOverlay } from '../../contexts/OverlayContext';
import { readBackupFile } from '../../controllers/incomingFile';
import type { IncomingFile } from '../../services/files';
import { BackupDialog } from './BackupDialog';
import { useStoreTarget } from './useStoreTarget';

/** Returns a function that opens the Merge and Restore dialog for a file, from any screen. */
export function useOpenBackupFile(): (file: IncomingFile) => void {
  const openOverlay = useOpenOverlay();
  const target = useStoreTarget();
  return (file) =>
    openOverlay(
      <BackupDialog
        source={{ loadBackup: () => readBackupFile(file), initialMode: 'merge' }}
        target={target}
      />,
    );
}
