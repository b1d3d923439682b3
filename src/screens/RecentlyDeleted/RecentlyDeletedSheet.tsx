import { plural, t } from '@lingui/core/macro';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { PagedList } from '../../components/PagedList';
import { Sheet } from '../../components/Sheet';
import { useBlockRepeatTap } from '../../contexts/BlockRepeatTapContext';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useSetHighlightedId } from '../../contexts/HighlightContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRecordStore } from '../../hooks/useRecords';
import { eraseDeletedItems } from '../../records/recentlyDeleted';
import type { RecordsChange } from '../../records/records';
import { restoreDeletedItem } from '../../records/restoreDeletedItem';
import type { DeletedItem } from '../../records/schemas';
import { DeletedItemRow } from './DeletedItemRow';
import { useDeletedItems } from './useDeletedItems';

export function RecentlyDeletedSheet() {
  const store = useRecordStore();
  const baby = useCurrentBaby();
  const items = useDeletedItems();
  const { closeOverlay } = useOverlay();
  const requestConfirmation = useConfirm();
  const blockRepeatTap = useBlockRepeatTap();
  const setHighlightedId = useSetHighlightedId();
  const showToast = useShowToast();
  const { runTask, errorMessage } = useAsyncTask('save');

  async function removeItems(change: RecordsChange, removedCount: number) {
    await store.commitChange(change);
    // The Undo of a recent deletion may refer to one of these items.
    showToast(undefined);
    blockRepeatTap();
    if (removedCount === items.length) closeOverlay();
  }

  async function restoreItem({ id, measurement }: DeletedItem) {
    await removeItems((records, context) => restoreDeletedItem(records, id, context), 1);
    AccessibilityInfo.announceForAccessibility(t`Restored`);
    setHighlightedId(measurement.id);
  }

  async function eraseItems(erasedItems: DeletedItem[]) {
    const count = erasedItems.length;
    const isConfirmed = await requestConfirmation({
      title: plural(count, { one: 'Erase this for good?', other: 'Erase all # for good?' }),
      message: t`Backups and snapshots that were already made stay as they are.`,
      confirmLabel: t`Erase`,
      isDestructive: true,
    });
    const ids = erasedItems.map(({ id }) => id);
    if (isConfirmed) await removeItems((records) => eraseDeletedItems(records, ids), count);
  }

  return (
    <Sheet
      title={t`Recently deleted`}
      subtitle={baby.name}
      footer={<Banner tone="error" message={errorMessage} />}
    >
      <PagedList
        items={items}
        renderItem={(item) => (
          <DeletedItemRow
            key={item.id}
            item={item}
            onRestore={() => runTask(() => restoreItem(item))}
            onErase={() => runTask(() => eraseItems([item]))}
          />
        )}
      />
      {items.length > 1 && (
        <Button
          label={t`Erase all`}
          variant="plain"
          isCompact
          onPress={() => runTask(() => eraseItems(items))}
        />
      )}
    </Sheet>
  );
}
