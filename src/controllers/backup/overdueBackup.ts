import { endOfDay } from 'date-fns/endOfDay';
import { addDays, toLocalNoon, type CalendarDate } from '../../growth/calendarDate';
import { findLatest } from '../../records/merge/mergeFields';
import { getMeasurements, type Records } from '../../records/records';
import type { Timestamp } from '../../records/schemas';
import type { BackupState } from './backupState';
export const OVERDUE_DAYS = 30;

/**
 * True if a measurement was added or changed over `OVERDUE_DAYS` ago, and no copy has left the
 * phone since. A dismissal lasts as long again.
 */
export function isBackupOverdue(
  records: Records,
  state: BackupState,
  today: CalendarDate,
): boolean {
  const cutoff = endOfDay(toLocalNoon(addDays(today, -OVERDUE_DAYS))).toISOString();
  if (state.overdueDismissedAt && state.overdueDismissedAt > cutoff) return false;
  return records.babies.some(({ id }) => {
    const copiedAt = findLatest([state.lastBackupAt, state.fileCopyTimes?.[id]]);
    const isOverdue = (changedAt: Timestamp) => changedAt > copiedAt && changedAt <= cutoff;
    return getMeasurements(records, id).some(
      ({ createdAt, updatedAt }) => isOverdue(createdAt) || isOverdue(updatedAt),
    );
  });
}
