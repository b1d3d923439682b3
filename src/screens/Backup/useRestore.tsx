import { useEffect, useRef } from 'react';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { readFileText } from '../../controllers/incomingFile';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { parseBackup, type Backup } from '../../records/backupFile';
import type { Records } from '../../records/records';
import { RestoreDialog } from './RestoreDialog';

export type RequestRestore = (loadBackup: () => Promise<Backup>) => void;

/** Runs one restore at a time, from picking its source until its dialog closes. */
export function useRestore(
  getCurrentRecords: () => Records,
  replaceRecords: (records: Records) => Promise<void>,
) {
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

  function showDialog(loadBackup: () => Promise<Backup>) {
    return new Promise<void>((resolve) =>
      openOverlay(
        <RestoreDialog
          loadBackup={loadBackup}
          currentRecords={getCurrentRecords()}
          onRestore={replaceRecords}
          onClose={resolve}
        />,
      ),
    );
  }

  async function pickAndRestore() {
    const file = await files.pickFile();
    // Android copies a cloud file after its picker has closed, and the user may have moved on.
    if (!file || !isMountedRef.current) return;
    await showDialog(async () => parseBackup(await readFileText(file, 'notBackup')));
  }

  const requestRestore: RequestRestore = (loadBackup) => runTask(() => showDialog(loadBackup));
  return { requestRestore, requestFileRestore: () => runTask(pickAndRestore), errorMessage };
}
