import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../contexts/FormatterContext';
import { Button } from './Button';
import { ListCard } from './Card';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
}

/** A card that renders the first few of `items`, and more on request. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>) {
  const formatter = useFormatter();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = items.length - shownCount;
  return (
    <ListCard>
      {items.slice(0, shownCount).map((item) => renderItem(item))}
      {hiddenCount > 0 && (
        <Button
          label={t`Show more (${{ count: formatter.formatNumber(hiddenCount) }})`}
          variant="plain"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
