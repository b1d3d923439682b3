import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { useControllers } from '../../contexts/ControllersContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { BackupState } from '../../controllers/backup/backupState';
import { useObservable } from '../../hooks/useObservable';
import { useRecords } from '../../hooks/useRecords';
import { AppError } from '../../records/errors';
import { describeError } from '../../text/errorText';

function LastBackupRow({ state: { lastBackupAt, recordsHash } }: { state: BackupState }) {
  const { dropbox } = useControllers();
  const formatter = useFormatter();
  const records = useRecords((current) => current);
  const [currentHash, setCurrentHash] = useState<string>();

  useEffect(() => {
    dropbox.computeRecordsHash(records).then(setCurrentHash, (error) => dropbox.logFailure(error));
  }, [dropbox, records]);

  if (!lastBackupAt)
    return (
      <ListRow
        icon="logo-dropbox"
        title={t`Connected`}
        subtitle={t`No backup from this phone yet.`}
      />
    );
  const changeText =
    currentHash === recordsHash ? t`Nothing has changed since.` : t`There are changes since then.`;
  return (
    <ListRow
      icon="logo-dropbox"
      title={t`Last backup ${{ time: formatter.formatInstant(new Date(lastBackupAt)) }}`}
      subtitle={currentHash && recordsHash && changeText}
    />
  );
}

export function DropboxSection({ hasBabies }: { hasBabies: boolean }) {
  const navigation = useNavigation();
  const { dropbox, backupState } = useControllers();
  const { isConnected, backups, runningAction, actionError } = useObservable(dropbox.status);
  const state = useObservable(backupState.state);
  const formatter = useFormatter();
  const showToast = useShowToast();
  if (isConnected === undefined || !state) return null;

  async function backUpRecords() {
    if (await dropbox.backUpNow()) showToast({ message: t`Backed up to Dropbox` });
    const failure = dropbox.status.getValue().actionError;
    if (failure && !navigation.isFocused())
      showToast({ message: describeError(failure, 'dropbox', formatter), isError: true });
  }

  const error = actionError ?? (state.isTokenRefused ? new AppError('unauthorized') : undefined);
  const errorBanner = (
    <Banner tone="error" message={error ? describeError(error, 'dropbox', formatter) : undefined} />
  );
  if (!isConnected) {
    return (
      <Section label={t`Dropbox`}>
        <Card>
          <ListRow
            icon="logo-dropbox"
            title={t`Not connected`}
            subtitle={t`Once connected, Inchling backs up automatically; you can turn that off. It sees only its own folder in your Dropbox.`}
          />
        </Card>
        {errorBanner}
        <Button
          label={t`Connect Dropbox`}
          isBusy={runningAction === 'connect'}
          onPress={() => dropbox.connectAccount()}
        />
      </Section>
    );
  }

  const isUploading = runningAction === 'upload';
  return (
    <Section label={t`Dropbox`}>
      <ListCard>
        <LastBackupRow state={state} />
        <ListRow
          icon="sync-outline"
          title={t`Back up automatically`}
          subtitle={t`When you open or leave the app, at most once an hour`}
          trailing={
            <Toggle
              label={t`Back up automatically`}
              isOn={state.isAutomatic === true}
              onChange={(isAutomatic) => backupState.updateState({ isAutomatic })}
            />
          }
        />
      </ListCard>
      {hasBabies && backups && state.isReviewPending && (
        <Banner
          tone="info"
          title={t`Your Dropbox already has backups`}
          message={t`Choose one below to merge or restore. Automatic backup waits until you do, or skip this.`}
          action={{
            label: t`Skip`,
            onPress: () => backupState.updateState({ isReviewPending: false }),
          }}
        />
      )}
      {errorBanner}
      {hasBabies && (
        <Button
          label={isUploading ? t`Backing up…` : t`Back up now`}
          icon="cloud-upload-outline"
          isBusy={isUploading}
          onPress={backUpRecords}
        />
      )}
      <Button
        label={t`Disconnect Dropbox`}
        variant="plain"
        isCompact
        isBusy={runningAction === 'disconnect'}
        onPress={() => dropbox.disconnectAccount()}
      />
    </Section>
  );
}
