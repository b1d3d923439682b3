import { useEffect, useRef } from 'react';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { readBackupFile } from '../../controllers/incomingFile';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import {
  BackupDialog,
  type BackupMode,
  type BackupSource,
  type BackupTarget,
} from './BackupDialog';

export type OpenBackup = (source: BackupSource) => void;

/** Runs one restore or merge at a time, from picking its source until its dialog closes. */
export function useBackupDialog(target: BackupTarget) {
  const { files } = useServices();
  const openOverlay = useOpenOverlay();
  const { runTask, errorMessage } = useAsyncTask('openFile');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showDialog(source: BackupSource) {
    return new Promise<void>((resolve) =>
      openOverlay(<BackupDialog source={source} target={target} onClose={resolve} />),
    );
  }

  async function pickAndShow(initialMode: BackupMode) {
    const file = await files.pickFile();
    // Android copies a cloud file after its picker has closed, and the user may have moved on.
    if (!file || !isMountedRef.current) return;
    await showDialog({ loadBackup: () => readBackupFile(file), initialMode });
  }

  return {
    openBackup: (source: BackupSource) => runTask(() => showDialog(source)),
    pickBackupFile: (initialMode: BackupMode) => runTask(() => pickAndShow(initialMode)),
    errorMessage,
  };
}
