import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { useDisplay } from '../../contexts/DisplayContext';
import { useRecords } from '../../hooks/useRecords';
import { listUndoEdits } from '../../records/importChanges';
import { getMeasurements } from '../../records/records';
import type { Baby } from '../../records/schemas';
import { SPACING } from '../../styles/tokens';
import { useUndoImport } from './useUndoImport';

/** Offers to undo the last import of `baby`. Renders nothing if there is nothing to undo. */
export function LastImportRow({ baby }: { baby: Baby }) {
  const measurements = useRecords((records) => getMeasurements(records, baby.id));
  const lastImport = useRecords((records) => records.lastImport);
  const { hasLargeText } = useDisplay();
  const requestConfirmation = useConfirm();
  const undoImport = useUndoImport();
  const count = listUndoEdits(measurements, lastImport).length;
  if (count === 0) return null;

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: t`Undo the last import?`,
      message: t`What it added moves to Recently deleted. Anything you have edited since stays in the log.`,
      confirmLabel: t`Undo import`,
      isDestructive: true,
    });
    if (isConfirmed) await undoImport(baby.id);
  }

  return (
    <Card style={!hasLargeText && styles.row}>
      <AppText size="caption" color="softInk" style={styles.text}>
        {plural(count, { one: 'Last import: # entry', other: 'Last import: # entries' })}
      </AppText>
      <Button label={t`Undo import`} variant="plain" isCompact onPress={confirmUndo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
});
