import { useControllers } from '../../contexts/ControllersContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { serializePortableBackup, type Backup } from '../../records/backupFile';
import { createBackupName, createPartialBackupName } from '../../records/backupNames';
import { extractBabies } from '../../records/merge/extractBabies';
import type { Baby } from '../../records/schemas';

/** Hands a backup to the share sheet, and notes that its babies now have a copy off the phone. */
export function useShareBackup() {
  const { files } = useServices();
  const { store, backupState } = useControllers();
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('export');

  async function shareBackup(backup: Backup, name: string, mimeType: string) {
    const content = serializePortableBackup({ ...backup, phoneId: store.getPhoneId() });
    await files.shareFile({ name, mimeType, content, encoding: 'utf8' });
    await backupState.recordFileCopy(backup.records.babies, backup.exportedAt);
  }

  function shareAllRecords() {
    const exportedAt = new Date();
    const name = createBackupName(exportedAt, { isAutomatic: false });
    return shareBackup({ exportedAt, records: store.getRecords() }, name, 'application/json');
  }

  function shareBabyRecords(baby: Baby) {
    const exportedAt = new Date();
    const records = extractBabies(store.getRecords(), [baby.id]);
    const name = createPartialBackupName(exportedAt, baby.name);
    return shareBackup({ exportedAt, isPartial: true, records }, name, 'application/octet-stream');
  }

  return {
    shareAllRecords: () => runTask(shareAllRecords, 'share'),
    shareBabyRecords: (baby: Baby) => runTask(() => shareBabyRecords(baby), 'share'),
    isSharing: runningTaskName !== undefined,
    errorMessage,
  };
}
