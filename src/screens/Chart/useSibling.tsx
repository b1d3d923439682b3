import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { BabyChooserSheet } from '../../components/BabyChooserSheet';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useRecords } from '../../hooks/useRecords';
import { selectSeries } from '../../hooks/useSeries';
import type { Baby } from '../../records/schemas';

/** The sibling whose line the chart of `baby` also shows. */
export function useSibling(baby: Baby) {
  const openOverlay = useOpenOverlay();
  const [siblingId, setSiblingId] = useState<string>();
  const siblings = useRecords((records) => records.babies).filter(({ id }) => id !== baby.id);
  const sibling = siblings.find(({ id }) => id === siblingId);
  const siblingSeries = useRecords((records) => sibling && selectSeries(records, sibling));

  function toggleSibling() {
    if (sibling) setSiblingId(undefined);
    else if (siblings.length === 1) setSiblingId(siblings[0]?.id);
    else
      openOverlay(
        <BabyChooserSheet
          title={t`Compare with`}
          babies={siblings}
          onSelect={({ id }) => setSiblingId(id)}
        />,
      );
  }

  return { sibling, siblingSeries, hasSiblings: siblings.length > 0, toggleSibling };
}
