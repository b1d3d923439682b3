import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { useFormatter } from '../../contexts/FormatterContext';
import type { Backup } from '../../records/backupFile';
import type { Records } from '../../records/records';
import { SPACING } from '../../styles/tokens';
import { summarizeRecords } from './backupText';

function RecordsSummary({ title, records }: { title: string; records: Records }) {
  return (
    <View accessible style={styles.summary}>
      <AppText weight="semibold">{title}</AppText>
      <AppText size="caption" color="softInk">
        {summarizeRecords(records, useFormatter())}
      </AppText>
    </View>
  );
}

/** Returns a function that shows `backup` against `currentRecords` and asks whether to restore. */
export function useRestoreConfirmation() {
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();
  return (backup: Backup, currentRecords: Records | undefined) =>
    requestConfirmation({
      title: 'Replace everything?',
      message: `All babies, entries, reminders and settings on this phone are replaced by the copy of ${formatter.formatInstant(backup.exportedAt)}.`,
      details: (
        <ListCard>
          <RecordsSummary title="In the copy" records={backup.records} />
          {currentRecords && <RecordsSummary title="On this phone now" records={currentRecords} />}
        </ListCard>
      ),
      confirmLabel: 'Restore',
    });
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: SPACING.md },
});
