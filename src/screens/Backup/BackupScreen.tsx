import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useControllers } from '../../contexts/ControllersContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { createBackupName, serializeBackup } from '../../records/backupFile';
import { DropboxSection } from './DropboxSection';
import { SnapshotSection } from './SnapshotSection';
import { useRestore } from './useRestore';

export function BackupScreen() {
  const navigation = useNavigation();
  const { backupStore, files, haptics } = useServices();
  const { store, snapshots } = useControllers();
  const showToast = useShowToast();
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('export');

  const restore = useRestore(store.getRecords, async (records) => {
    await snapshots.restoreRecords(records);
    haptics.playFeedback('success');
    showToast({ message: t`Restored` });
  });

  function saveBackupFile() {
    const exportedAt = new Date();
    const content = serializeBackup({ exportedAt, records: store.getRecords() });
    return files.shareFile({
      name: createBackupName(exportedAt),
      mimeType: 'application/json',
      content,
      encoding: 'utf8',
    });
  }

  return (
    <Screen title={t`Backup`} onBack={navigation.goBack}>
      {backupStore ? (
        <DropboxSection backupStore={backupStore} onRestore={restore.requestRestore} />
      ) : (
        <Banner
          tone="info"
          title={t`Dropbox isn’t set up in this build`}
          message={t`You can still save and restore backup files.`}
        />
      )}
      <Section
        label={t`Backup file`}
        hint={t`A backup holds every baby, entry, reminder and setting, but not your passcode. Anyone who has it can read it.`}
      >
        <Banner tone="error" message={errorMessage ?? restore.errorMessage} />
        <ListCard>
          <ListRow
            icon="document-outline"
            title={t`Save a backup file`}
            isBusy={runningTaskName === 'save'}
            onPress={() => runTask(saveBackupFile, 'save')}
          />
          <ListRow
            icon="folder-open-outline"
            title={t`Restore from a file`}
            onPress={restore.requestFileRestore}
          />
        </ListCard>
      </Section>
      <SnapshotSection onRestore={restore.requestRestore} />
    </Screen>
  );
}
