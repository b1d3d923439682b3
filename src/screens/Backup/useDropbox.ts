import { t } from '@lingui/core/macro';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import {
  computeContentHash,
  readBackupMeta,
  writeBackupMeta,
  type BackupMeta,
} from '../../controllers/backup/backupMeta';
import { assertFileSize } from '../../controllers/incomingFile';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRecords } from '../../hooks/useRecords';
import { useReportError } from '../../hooks/useReportError';
import { createBackupName, parseBackup, serializeBackup } from '../../records/backupFile';
import type { BackupStore, RemoteBackup } from '../../services/backupStore';
import type { RequestRestore } from './useRestore';

interface Connection {
  isConnected: boolean;
  /** Newest first. Undefined until listed. */
  backups?: RemoteBackup[];
  listError?: string;
}

/** An unreadable token counts as no connection; connecting again overwrites it. */
const checkConnection = (backupStore: BackupStore) => backupStore.isConnected().catch(() => false);

async function listBackups(
  backupStore: BackupStore,
  reportError: ReturnType<typeof useReportError>,
): Promise<Connection> {
  try {
    const backups = await backupStore.list();
    return {
      isConnected: true,
      backups: backups.sort(
        (first, second) => second.modifiedAt.getTime() - first.modifiedAt.getTime(),
      ),
    };
  } catch (error) {
    return {
      isConnected: await checkConnection(backupStore),
      listError: reportError('dropbox', error),
    };
  }
}

/** The Dropbox connection, its backups and the actions on them. */
export function useDropbox(backupStore: BackupStore, requestRestore: RequestRestore) {
  const services = useServices();
  const records = useRecords((current) => current);
  const showToast = useShowToast();
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('dropbox');
  const reportError = useReportError();
  const [connection, setConnection] = useState<Connection>();
  const [meta, setMeta] = useState<BackupMeta>();
  const [contentHash, setContentHash] = useState<string>();
  const [refreshCount, setRefreshCount] = useState(0);
  const refreshConnection = useCallback(() => setRefreshCount((count) => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    async function loadConnection() {
      const isConnected = await checkConnection(backupStore);
      if (isCurrent)
        setConnection((previous) => ({
          isConnected,
          backups: isConnected ? previous?.backups : undefined,
        }));
      if (!isConnected) return;
      const listedConnection = await listBackups(backupStore, reportError);
      if (isCurrent) setConnection(listedConnection);
    }
    void loadConnection();
    return () => {
      isCurrent = false;
    };
  }, [backupStore, reportError, refreshCount]);

  useEffect(() => {
    readBackupMeta(services).then(setMeta, () => setMeta(undefined));
  }, [services]);

  useEffect(() => {
    void computeContentHash(services, records).then(setContentHash);
  }, [services, records]);

  async function uploadBackup() {
    const exportedAt = new Date();
    const fileName = createBackupName(exportedAt);
    await backupStore.upload(fileName, serializeBackup({ exportedAt, records }));
    const newMeta = {
      lastBackupAt: exportedAt.toISOString(),
      fileName,
      contentHash: await computeContentHash(services, records),
    };
    setMeta(newMeta);
    showToast({ message: t`Backed up to Dropbox` });
    // The backup exists even if its date cannot be stored.
    await writeBackupMeta(services, newMeta).catch(() => undefined);
  }

  async function downloadBackup({ name, size }: RemoteBackup) {
    assertFileSize(size);
    return parseBackup(await backupStore.download(name).finally(refreshConnection));
  }

  /** Any call can end the session or change the list, so both are read again afterward. */
  const runAction = (action: () => Promise<void>, name: string) =>
    runTask(() => action().finally(refreshConnection), name);

  return {
    connection,
    lastBackupAt: meta && new Date(meta.lastBackupAt),
    hasChanges: contentHash !== meta?.contentHash,
    runningTaskName,
    errorMessage,
    refreshConnection,
    connectAccount: () => runAction(() => backupStore.connect(), 'connect'),
    disconnectAccount: () => runAction(() => backupStore.disconnect(), 'disconnect'),
    backUpRecords: () => runAction(uploadBackup, 'upload'),
    restoreRemoteBackup: (backup: RemoteBackup) => requestRestore(() => downloadBackup(backup)),
  };
}
