import { t } from '@lingui/core/macro';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Section } from '../../components/Section';
import { useFormatter } from '../../contexts/FormatterContext';
import type { BackupStore } from '../../services/backupStore';
import { useDropbox } from './useDropbox';
import type { RequestRestore } from './useRestore';

export function RemoteBackupList({ dropbox }: { dropbox: ReturnType<typeof useDropbox> }) {
  const formatter = useFormatter();
  const { backups, listError } = dropbox.connection ?? {};
  if (backups?.length) {
    return (
      <PagedList
        items={backups}
        renderItem={(backup) => (
          <ListRow
            key={backup.name}
            icon="cloud-download-outline"
            title={formatter.formatInstant(backup.modifiedAt)}
            subtitle={t`Restore · ${{ size: formatter.formatNumber(Math.ceil(backup.size / 1000)) }} kB`}

            onPress={() => dropbox.restoreRemoteBackup(backup)}
          />
        )}
      />
    );
  }
  return (
    <Card>
      {listError ? (
        <ListRow
          icon="refresh"
          title={t`Load the list again`}
          onPress={dropbox.refreshConnection}
        />
      ) : (
        <ListRow
          icon="cloud-outline"
          title={backups ? t`No backups yet` : t`Looking for backups…`}
          isBusy={!backups}
        />
      )}
    </Card>
  );
}

interface DropboxSectionProps {
  backupStore: BackupStore;
  onRestore: RequestRestore;
}

export function DropboxSection({ backupStore, onRestore }: DropboxSectionProps) {
  const formatter = useFormatter();
  const dropbox = useDropbox(backupStore, onRestore);
  const { connection, lastBackupAt, hasChanges, runningTaskName } = dropbox;
  if (!connection) return null;

  const errorBanner = (
    <Banner tone="error" message={dropbox.errorMessage ?? connection.listError} />
  );
  if (!connection.isConnected) {
    return (
      <Section label={t`Dropbox`}>
        <Card>
          <ListRow
            icon="logo-dropbox"
            title={t`Not connected`}
            subtitle={t`Inchling can see only its own folder in your Dropbox.`}
          />
        </Card>
        {errorBanner}
        <Button
          label={t`Connect Dropbox`}
          isBusy={runningTaskName === 'connect'}
          onPress={dropbox.connectAccount}
        />
      </Section>
    );
  }

  const isUploading = runningTaskName === 'upload';
  const changeText = hasChanges ? t`There are changes since then.` : t`Nothing has changed since.`;
  return (
    <>
      <Section label={t`Dropbox`}>
        <Card>
          <ListRow
            icon="logo-dropbox"
            title={
              lastBackupAt
                ? t`Last backup ${{ time: formatter.formatInstant(lastBackupAt) }}`
                : t`Connected`
            }
            subtitle={lastBackupAt ? changeText : t`No backup from this phone yet.`}
          />
        </Card>
        {errorBanner}
        <Button
          label={isUploading ? t`Backing up…` : t`Back up now`}
          icon="cloud-upload-outline"
          isBusy={isUploading}
          onPress={dropbox.backUpRecords}
        />
        <Button
          label={t`Disconnect Dropbox`}
          variant="plain"
          isCompact
          isBusy={runningTaskName === 'disconnect'}
          onPress={dropbox.disconnectAccount}
        />
      </Section>
      <Section label={t`In your Dropbox`}>
        <RemoteBackupList dropbox={dropbox} />
      </Section>
    </>
  );
}
