import { useEffect, useState } from 'react';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useControllers } from '../../contexts/ControllersContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRecords } from '../../hooks/useRecords';
import type { Backup } from '../../records/backupFile';

export function UndoRestoreSection({
  restoreBackup,
}: {
  restoreBackup(backup: Backup): Promise<void>;
}) {
  const { localCopies } = useControllers();
  const records = useRecords((current) => current);
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const { runTask, errorMessage } = useAsyncTask();
  const [undoCopy, setUndoCopy] = useState<Backup>();

  useEffect(() => {
    localCopies.readUndoCopy().then(setUndoCopy, () => setUndoCopy(undefined));
  }, [localCopies, records]);

  async function discardCopy() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete the earlier records?',
      message: 'The last restore can then no longer be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await localCopies.discardUndoCopy();
    setUndoCopy(undefined);
  }

  if (!undoCopy) return null;
  return (
    <Section label="Last restore" error={errorMessage}>
      <Card>
        <ListRow
          icon="arrow-undo-outline"
          title="Undo restore"
          subtitle={`Back to ${formatter.formatInstant(undoCopy.exportedAt)}`}
          trailing={
            <IconButton
              icon="trash-outline"
              label="Delete the earlier records"
              variant="plain"
              onPress={() => runTask(discardCopy)}
            />
          }
          onPress={() => runTask(() => restoreBackup(undoCopy))}
        />
      </Card>
    </Section>
  );
}
