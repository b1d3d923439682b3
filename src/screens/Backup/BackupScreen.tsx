import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServices } from '../../contexts/ServicesContext';
import { useRecords } from '../../hooks/useRecords';
import { DropboxSection } from './DropboxSection';
import { RemoteBackupLists } from './RemoteBackupLists';
import { SnapshotSection } from './SnapshotSection';
import { useBackupDialog } from './useBackupDialog';
import { useShareBackup } from './useShareBackup';
import { useStoreTarget } from './useStoreTarget';

export function BackupScreen() {
  const navigation = useNavigation();
  const { backupStore } = useServices();
  const hasBabies = useRecords((records) => records.babies.length > 0);
  const { shareAllRecords, isSharing, errorMessage: shareError } = useShareBackup();
  const { openBackup, pickBackupFile, errorMessage: pickError } = useBackupDialog(useStoreTarget());

  return (
    <Screen title={t`Backup`} onBack={navigation.goBack}>
      {backupStore && !hasBabies && (
        <Banner
          tone="info"
          title={t`Bring your records to this phone`}
          message={t`Choose a backup from your Dropbox, or a file that you saved or were sent.`}
        />
      )}
      {backupStore ? (
        <>
          <DropboxSection hasBabies={hasBabies} />
          <RemoteBackupLists prefersMerge={hasBabies} onOpen={openBackup} />
        </>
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
        <Banner tone="error" message={shareError ?? pickError} />
        <ListCard>
          {hasBabies && (
            <ListRow
              icon="document-outline"
              title={t`Save a backup file`}
              isBusy={isSharing}
              onPress={shareAllRecords}
            />
          )}
          <ListRow
            icon="folder-open-outline"
            title={t`Restore from a file`}
            onPress={() => pickBackupFile('restore')}
          />
          <ListRow
            icon="git-merge-outline"
            title={t`Merge another phone’s file`}
            onPress={() => pickBackupFile('merge')}
          />
        </ListCard>
      </Section>
      <SnapshotSection onOpen={openBackup} />
    </Screen>
  );
}
