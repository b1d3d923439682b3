import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import type { Backup } from '../../records/backupFile';
import type { Records } from '../../records/records';
import { summarizeRecords } from '../../records/summary';
import { SPACING } from '../../styles/tokens';
import { describeRecords } from '../../text/recordsText';

function RecordsSummaryRow({ title, records }: { title: string; records: Records }) {
  return (
    <View accessible style={styles.summary}>
      <AppText weight="semibold">{title}</AppText>
      <AppText size="caption" color="softInk">
        {describeRecords(summarizeRecords(records), useFormatter())}
      </AppText>
    </View>
  );
}

interface RestoreDialogProps {
  loadBackup(): Promise<Backup>;
  currentRecords: Records;
  onRestore(records: Records): Promise<void>;
  onClose(): void;
}

/** Opens before the backup has loaded, so a slow download cannot surface over another screen. */
export function RestoreDialog({
  loadBackup,
  currentRecords,
  onRestore,
  onClose,
}: RestoreDialogProps) {
  const { closeOverlay } = useOverlay();
  const formatter = useFormatter();
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('restore');
  const [backup, setBackup] = useState<Backup>();
  const isRestoring = runningTaskName === 'restore';

  const startLoading = useEffectEvent(() => runTask(async () => setBackup(await loadBackup())));
  useEffect(() => void startLoading(), []);

  function closeDialog() {
    closeOverlay();
    onClose();
  }

  function cancelRestore() {
    if (!isRestoring) closeDialog();
  }

  const time = backup && formatter.formatInstant(backup.exportedAt);
  const buttons = (
    <>
      {backup && (
        <Button
          label={t`Restore`}
          isBusy={isRestoring}
          onPress={() => runTask(() => onRestore(backup.records).then(closeDialog), 'restore')}
        />
      )}
      <Button label={t`Cancel`} variant="plain" onPress={cancelRestore} />
    </>
  );
  return (
    <Dialog
      title={backup ? t`Replace everything?` : t`Restore a backup`}
      message={
        time &&
        t`All babies, entries, reminders and settings on this phone are replaced by the copy of ${time}. You can undo this under Settings, Backup.`
      }
      buttons={buttons}
      onDismiss={cancelRestore}
    >
      {backup && (
        <ListCard>
          <RecordsSummaryRow title={t`In the copy`} records={backup.records} />
          <RecordsSummaryRow title={t`On this phone now`} records={currentRecords} />
        </ListCard>
      )}
      {!backup && errorMessage === undefined && <ListRow title={t`Opening the backup…`} isBusy />}
      <Banner tone="error" message={errorMessage} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: SPACING.md },
});
