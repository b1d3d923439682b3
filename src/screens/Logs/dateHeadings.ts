import { countDaysBetween, type CalendarDate } from '../../growth/calendarDate';
import type { SeriesRow } from '../../growth/series';

/** A measurement with no other this near would have a month heading to itself. */
const ISOLATION_DAYS = 21;

/** A shorter log has few headings either way. */
const MIN_SPARSE_LOG_DAYS = 90;

export const getYear = (date: CalendarDate) => date.slice(0, 4);

/** The years in which most measurements are isolated. They get one heading, not one a month. */
export function findSparseYears(rows: readonly SeriesRow[]): Set<string> {
  const dates = [...new Set(rows.map(({ measurement }) => measurement.date))];
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate || countDaysBetween(firstDate, lastDate) < MIN_SPARSE_LOG_DAYS)
    return new Set();

  const isolatedSurplusByYear = new Map<string, number>();
  dates.forEach((date, index) => {
    const isIsolated = [dates[index - 1], dates[index + 1]].every(
      (neighbor) =>
        neighbor === undefined || Math.abs(countDaysBetween(date, neighbor)) > ISOLATION_DAYS,
    );
    const year = getYear(date);
    isolatedSurplusByYear.set(year, (isolatedSurplusByYear.get(year) ?? 0) + (isIsolated ? 1 : -1));
  });
  return new Set(
    [...isolatedSurplusByYear].filter(([, surplus]) => surplus > 0).map(([year]) => year),
  );
}
