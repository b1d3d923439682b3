import type { PropsWithChildren, ReactNode } from 'react';
import { useOverlay } from '../contexts/OverlayContext';
import { useToday } from '../contexts/TodayContext';
import type { Baby } from '../records/schemas';
import { formatCurrentAges } from '../text/ageText';
import { Avatar } from './Avatar';
import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface BabyChooserSheetProps extends PropsWithChildren {
  title: string;
  babies: readonly Baby[];
  onSelect(baby: Baby): void;
  renderTrailing?(baby: Baby): ReactNode;
}

export function BabyChooserSheet({
  title,
  babies,
  onSelect,
  renderTrailing,
  children,
}: BabyChooserSheetProps) {
  const { closeOverlay } = useOverlay();
  const today = useToday();

  function selectBaby(baby: Baby) {
    closeOverlay();
    onSelect(baby);
  }

  return (
    <Sheet title={title}>
      <ListCard>
        {babies.map((baby) => (
          <ListRow
            key={baby.id}
            title={baby.name}
            subtitle={formatCurrentAges(baby, today)}
            leading={<Avatar baby={baby} />}
            trailing={renderTrailing?.(baby)}
            onPress={() => selectBaby(baby)}
          />
        ))}
      </ListCard>
      {children}
    </Sheet>
  );
}
