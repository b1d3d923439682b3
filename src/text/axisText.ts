import { t } from '@lingui/core/macro';
import { DAYS_PER_WEEK, TERM_GESTATION_DAYS } from '../growth/age';

export function formatWeeksLabel(weeks: number): string {
  return t`${weeks} wk`;
}

export function formatGestationWeeksLabel(weeksFromDueDate: number): string {
  const weeks = TERM_GESTATION_DAYS / DAYS_PER_WEEK + weeksFromDueDate;
  return t({ message: `${weeks} wk`, context: 'Weeks of gestation' });
}

/** CDC's rows lie at half months. */
function formatHalves(count: number): string {
  if (Number.isInteger(count)) return String(count);
  return count < 1 ? '½' : `${Math.floor(count)}½`;
}

/** Labels a tick or a table row: "Birth", "6 mo", "1 yr", "18 mo", "2 yr 3 mo". */
export function formatMonthsLabel(totalMonths: number): string {
  if (totalMonths === 0) return t`Birth`;
  const years = Math.floor(totalMonths / 12);
  if (totalMonths % 12 === 0) return t`${years} yr`;
  if (years < 2) return t`${{ months: formatHalves(totalMonths) }} mo`;
  return t`${years} yr ${{ months: formatHalves(totalMonths % 12) }} mo`;
}
