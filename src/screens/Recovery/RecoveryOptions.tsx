import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { formatEntryCount } from '../../growth/labels';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRecordStore } from '../../hooks/useRecords';
import type { Backup } from '../../records/backupFile';
import { countMeasurements, EMPTY_RECORDS, type Records } from '../../records/records';
import { pickBackup } from '../../services/pickBackup';
import type { PartialRecords } from '../../services/readStoredRecords';
import { readSafetyCopy } from '../../services/safetyCopy';
import { useRestoreConfirmation } from '../Backup/useRestoreConfirmation';

interface RecoveryOptionsProps {
  partial: PartialRecords | undefined;
  onRecovered(): void;
}

export function RecoveryOptions({ partial, onRecovered }: RecoveryOptionsProps) {
  const store = useRecordStore();
  const { documents, files } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const confirmRestore = useRestoreConfirmation();
  const { runTask, errorMessage } = useAsyncTask();
  const [safetyCopy, setSafetyCopy] = useState<Backup>();

  useEffect(() => {
    void readSafetyCopy(documents).then(setSafetyCopy);
  }, [documents]);

  async function replaceRecords(records: Records) {
    await store.replaceUnreadableRecords(records);
    onRecovered();
  }

  async function restoreBackup(backup: Backup | undefined) {
    if (backup && (await confirmRestore(backup, partial?.records)))
      await replaceRecords(backup.records);
  }

  async function acceptLoss(remainingRecords: Records, lostDataText: string) {
    const message = `This erases ${lostDataText} from this phone for good.`;
    if (
      await requestConfirmation({
        title: 'Erase and go on?',
        message,
        confirmLabel: 'Erase',
        isDestructive: true,
      })
    )
      await replaceRecords(remainingRecords);
  }

  return (
    <>
      <Banner tone="error" message={errorMessage} />
      <ListCard>
        {safetyCopy && (
          <ListRow
            icon="shield-checkmark-outline"
            title="Restore the safety copy"
            subtitle={`${formatter.formatInstant(safetyCopy.exportedAt)} · ${formatEntryCount(countMeasurements(safetyCopy.records))}`}
            onPress={() => runTask(() => restoreBackup(safetyCopy))}
          />
        )}
        {partial && (
          <ListRow
            icon="bandage-outline"
            title="Keep what can be read"
            subtitle={`${formatEntryCount(countMeasurements(partial.records))} readable, ${partial.unreadableCount} not`}
            onPress={() =>
              runTask(() =>
                acceptLoss(
                  partial.records,
                  `${formatEntryCount(partial.unreadableCount)}, also in any safety copy,`,
                ),
              )
            }
          />
        )}
        <ListRow
          icon="folder-open-outline"
          title="Restore from a file"
          subtitle="A backup file that you saved, or one from your Dropbox"
          onPress={() => runTask(() => pickBackup(files).then(restoreBackup))}
        />
      </ListCard>
      <Button
        label="Start with an empty app"
        variant="plain"
        isCompact
        onPress={() => runTask(() => acceptLoss(EMPTY_RECORDS, 'all records and any safety copy'))}
      />
    </>
  );
}
