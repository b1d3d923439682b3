import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Section } from '../../components/Section';
import { useControllers } from '../../contexts/ControllersContext';
import { useFormatter } from '../../contexts/FormatterContext';
import type { Snapshot } from '../../controllers/storage/snapshotFiles';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useObservable } from '../../hooks/useObservable';
import { AppError } from '../../records/errors';
import { describeRecords } from '../../text/recordsText';
import type { OpenBackup } from './useBackupDialog';
import { useUndoMerge } from './useStoreTarget';

export function SnapshotSection({ onOpen }: { onOpen: OpenBackup }) {
  const { snapshots, errorLog } = useControllers();
  const canUndoMerge = useObservable(snapshots.recordsBeforeMerge) !== undefined;
  const undoMerge = useUndoMerge();
  const changeCount = useObservable(snapshots.changeCount);
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const { runTask, errorMessage } = useAsyncTask('snapshot');
  const [list, setList] = useState<Snapshot[]>([]);

  useEffect(() => {
    snapshots.listSnapshots().then(setList, (error) => errorLog.logError('snapshot', error));
  }, [snapshots, errorLog, changeCount]);

  async function loadSnapshot(snapshot: Snapshot) {
    const backup = await snapshots.readSnapshot(snapshot);
    if (!backup) throw new AppError('unreadableSnapshot');
    return backup;
  }

  async function deleteSnapshot(snapshot: Snapshot) {
    const isConfirmed = await requestConfirmation({
      title: t`Delete this snapshot?`,
      message: t`Your current records stay as they are.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (isConfirmed) await snapshots.deleteSnapshot(snapshot);
  }

  const undoSnapshot = list.find(({ kind }) => kind === 'beforeRestore');

  function renderSnapshot(snapshot: Snapshot) {
    const time = formatter.formatInstant(new Date(snapshot.takenAt));
    const isUndo = snapshot === undoSnapshot;
    const titles = {
      automatic: time,
      beforeRestore: t`Before a restore, ${time}`,
      beforeMerge: t`Before a merge, ${time}`,
    };
    return (
      <ListRow
        key={snapshot.name}
        icon={isUndo ? 'arrow-undo-outline' : 'time-outline'}
        title={isUndo ? t`Undo restore of ${time}` : titles[snapshot.kind]}
        subtitle={describeRecords(snapshot.summary, formatter)}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t`Delete the snapshot of ${time}`}
            variant="plain"
            onPress={() => runTask(() => deleteSnapshot(snapshot))}
          />
        }
        onPress={() =>
          onOpen({
            loadBackup: () => loadSnapshot(snapshot),
            initialMode: 'restore',
            isOnThisPhone: true,
          })
        }
      />
    );
  }

  if (list.length === 0 && !canUndoMerge) return null;
  return (
    <Section
      label={t`On this phone`}
      hint={t`Inchling keeps a snapshot of your last three changes and from before your last ten restores and merges. Snapshots are lost with the phone.`}
      error={errorMessage}
    >
      {canUndoMerge && (
        <Button
          label={t`Undo the merge`}
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={() => runTask(undoMerge)}
        />
      )}
      {list.length > 0 && <PagedList items={list} renderItem={renderSnapshot} />}
    </Section>
  );
}
