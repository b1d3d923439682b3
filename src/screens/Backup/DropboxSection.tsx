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
            subtitle={`Restore · ${formatter.formatNumber(Math.ceil(backup.size / 1000))} kB`}

            onPress={() => dropbox.restoreRemoteBackup(backup)}
          />
        )}
      />
    );
  }
  return (
    <Card>
      {listError ? (
        <ListRow icon="refresh" title="Load the list again" onPress={dropbox.refreshConnection} />
      ) : (
        <ListRow
          icon="cloud-outline"
          title={backups ? 'No backups yet' : 'Looking for backups…'}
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
      <Section label="Dropbox">
        <Card>
          <ListRow
            icon="logo-dropbox"
            title="Not connected"
            subtitle="Inchling can see only its own folder in your Dropbox."
          />
        </Card>
        {errorBanner}
        <Button
          label="Connect Dropbox"
          isBusy={runningTaskName === 'connect'}
          onPress={dropbox.connectAccount}
        />
      </Section>
    );
  }

  const isUploading = runningTaskName === 'upload';
  const changeText = hasChanges ? 'There are changes since then.' : 'Nothing has changed since.';
  return (
    <>
      <Section label="Dropbox">
        <Card>
          <ListRow
            icon="logo-dropbox"
            title={
              lastBackupAt ? `Last backup ${formatter.formatInstant(lastBackupAt)}` : 'Connected'
            }
            subtitle={lastBackupAt ? changeText : 'No backup from this phone yet.'}
          />
        </Card>
        {errorBanner}
        <Button
          label={isUploading ? 'Backing up…' : 'Back up now'}
          icon="cloud-upload-outline"
          isBusy={isUploading}
          onPress={dropbox.backUpRecords}
        />
        <Button
          label="Disconnect Dropbox"
          variant="plain"
          isCompact
          isBusy={runningTaskName === 'disconnect'}
          onPress={dropbox.disconnectAccount}
        />
      </Section>
      <Section label="In your Dropbox">
        <RemoteBackupList dropbox={dropbox} />
      </Section>
    </>
  );
}
