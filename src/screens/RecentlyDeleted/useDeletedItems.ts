import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useNow } from '../../contexts/TodayContext';
import { useRecords } from '../../hooks/useRecords';
import { countDaysLeft } from '../../records/recentlyDeleted';
import type { DeletedItem } from '../../records/schemas';

/** The unexpired deleted items of the current baby, newest first. */
export function useDeletedItems(): DeletedItem[] {
  const baby = useCurrentBaby();
  const now = useNow().toISOString();
  return useRecords((records) => records.recentlyDeleted)
    .filter((item) => item.measurement.babyId === baby.id && countDaysLeft(item, now) > 0)
    .reverse();
}
