import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { RecentlyDeletedSheet } from './RecentlyDeletedSheet';
import { useDeletedItems } from './useDeletedItems';

export function RecentlyDeletedButton() {
  const openOverlay = useOpenOverlay();
  const count = useDeletedItems().length;
  if (count === 0) return null;

  return (
    <Button
      label={t`Recently deleted (${count})`}
      icon="trash-outline"
      variant="secondary"
      isCompact
      onPress={() => openOverlay(<RecentlyDeletedSheet />)}
    />
  );
}
