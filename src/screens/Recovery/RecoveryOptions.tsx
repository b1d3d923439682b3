import { plural, t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useControllers } from '../../contexts/ControllersContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  findRecoverableRecords,
  type RecoverableRecords,
} from '../../controllers/storage/recovery';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { EMPTY_RECORDS, type Records } from '../../records/records';
import { summarizeRecords } from '../../records/summary';
import { Formatter } from '../../text/formatter';
import { describeRecords } from '../../text/recordsText';
import { RemoteBackupLists } from '../Backup/RemoteBackupLists';
import { useBackupDialog } from '../Backup/useBackupDialog';

function describeRecoverable(
  { records, snapshotTakenAt, lostCount }: RecoverableRecords,
  formatter: Formatter,
) {
  const lines = [describeRecords(summarizeRecords(records), formatter)];
  if (snapshotTakenAt) {
    const time = formatter.formatInstant(snapshotTakenAt);
    lines.push(t`The snapshot of ${time}, plus every entry that can still be read.`);
  }
  if (lostCount > 0)
    lines.push(
      plural(lostCount, {
        one: '# entry can’t be recovered.',
        other: '# entries can’t be recovered.',
      }),
    );
  return lines.join('\n');
}

export function RecoveryOptions({ onRecovered }: { onRecovered(): void }) {
  const { snapshots } = useControllers();
  const { storage } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('restore');
  const [recoverable, setRecoverable] = useState<RecoverableRecords>();
  const recoverableRecords = recoverable?.records ?? EMPTY_RECORDS;

  useEffect(() => {
    void findRecoverableRecords(storage, snapshots).then(setRecoverable);
  }, [storage, snapshots]);

  async function replaceRecords(records: Records) {
    await snapshots.recoverRecords(records, recoverableRecords);
    onRecovered();
  }
  const dialog = useBackupDialog({
    getRecords: () => recoverableRecords,
    restoreBackup: ({ records }) => replaceRecords(records),
  });

  async function eraseEverything() {
    const isConfirmed = await requestConfirmation({
      title: t`Erase everything?`,
      message: t`This erases all records and every snapshot from this phone for good.`,
      confirmLabel: t`Erase`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await snapshots.eraseEverything();
    onRecovered();
  }

  if (!recoverable) {
    return (
      <Card>
        <ListRow title={t`Looking for your records…`} isBusy />
      </Card>
    );
  }
  return (
    <>
      <Banner tone="error" message={errorMessage ?? dialog.errorMessage} />
      <ListCard>
        {recoverableRecords.babies.length > 0 && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t`Recover my records`}
            subtitle={describeRecoverable(recoverable, formatter)}
            isBusy={runningTaskName === 'recover'}
            onPress={() => runTask(() => replaceRecords(recoverableRecords), 'recover')}
          />
        )}
        <ListRow
          icon="folder-open-outline"
          title={t`Restore from a file`}
          subtitle={t`A backup file that you saved`}
          onPress={() => dialog.pickBackupFile('restore')}
        />
      </ListCard>
      <RemoteBackupLists prefersMerge={false} onOpen={dialog.openBackup} />
      <Button
        label={t`Start with an empty app`}
        variant="plain"
        isCompact
        onPress={() => runTask(eraseEverything)}
      />
    </>
  );
}
