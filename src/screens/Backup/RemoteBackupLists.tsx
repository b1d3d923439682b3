import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Section } from '../../components/Section';
import { useControllers } from '../../contexts/ControllersContext';
import { useFormatter } from '../../contexts/FormatterContext';
import type { ListedBackup } from '../../controllers/backup/dropboxBackups';
import { useObservable } from '../../hooks/useObservable';
import { describeError } from '../../text/errorText';
import type { OpenBackup } from './useBackupDialog';

interface RemoteBackupListsProps {
  /** True if there are records here that another phone's backup should be merged into. */
  prefersMerge: boolean;
  onOpen: OpenBackup;
}

/** The backups in a connected Dropbox, with the manual ones apart from the automatic ones. */
export function RemoteBackupLists({ prefersMerge, onOpen }: RemoteBackupListsProps) {
  const { dropbox, store } = useControllers();
  const { isConnected, backups, listError } = useObservable(dropbox.status);
  const formatter = useFormatter();

  useEffect(() => void dropbox.refreshBackups(), [dropbox]);

  function renderBackup(backup: ListedBackup) {
    const size = formatter.formatNumber(Math.ceil(backup.size / 1000));
    const isMerge =
      prefersMerge && backup.phoneId !== undefined && backup.phoneId !== store.getPhoneId();
    return (
      <ListRow
        key={backup.name}
        icon={isMerge ? 'git-merge-outline' : 'cloud-download-outline'}
        title={formatter.formatInstant(backup.modifiedAt)}
        subtitle={isMerge ? t`Merge from another phone · ${size} kB` : t`Restore · ${size} kB`}
        onPress={() =>
          onOpen({
            loadBackup: () => dropbox.downloadBackup(backup),
            initialMode: isMerge ? 'merge' : 'restore',
          })
        }
      />
    );
  }

  function renderList(label: string, isAutomatic: boolean) {
    const items = backups?.filter((backup) => backup.isAutomatic === isAutomatic) ?? [];
    if (items.length === 0) return null;
    return (
      <Section label={label}>
        <PagedList items={items} renderItem={renderBackup} />
      </Section>
    );
  }

  if (!isConnected) return null;
  if (backups?.length && !listError) {
    return (
      <>
        {renderList(t`Manual backups`, false)}
        {renderList(t`Automatic backups`, true)}
      </>
    );
  }
  return (
    <Section label={t`In your Dropbox`}>
      <Card>
        {listError ? (
          <ListRow
            icon="refresh"
            title={t`Load the list again`}
            subtitle={describeError(listError, 'dropbox', formatter)}
            onPress={() => dropbox.refreshBackups()}
          />
        ) : (
          <ListRow
            icon="cloud-outline"
            title={backups ? t`No backups yet` : t`Looking for backups…`}
            isBusy={!backups}
          />
        )}
      </Card>
    </Section>
  );
}
