import { t } from '@lingui/core/macro';
import { countDaysBetween, type CalendarDate } from '../growth/calendarDate';
import { SeriesPoint, type GrowthSeries } from '../growth/series';
import { Formatter } from './formatter';

const MAX_CURRENT_AGE_DAYS = 28;

/** Whether a measurement on `date` is too old to pass for the baby's size `today`. */
export function isOutdated(date: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(date, today) > MAX_CURRENT_AGE_DAYS;
}

/** The date of `point` if it is older than the newest measurement of `series`: "Nov 7" or "at birth". */
export function describeOlderDate(
  { date }: SeriesPoint,
  { rows, context }: GrowthSeries,
  formatter: Formatter,
  today: CalendarDate,
): string | undefined {
  if (date === rows.at(-1)?.measurement.date) return undefined;
  return date === context.baby.birthDate ? t`at birth` : formatter.formatShortDate(date, today);
}

/** The date of the newest measurement: "Measured Jan 2", or "Weighed today" if it has only weights. */
export function describeNewestDate(
  { rows, points }: GrowthSeries,
  formatter: Formatter,
  today: CalendarDate,
): string {
  const newestDate = rows.at(-1)?.measurement.date;
  if (newestDate === undefined) return t`Not measured yet`;
  const isWeightOnly = [points.height, points.head].every(
    (list) => list.at(-1)?.date !== newestDate,
  );
  const date = formatter.formatShortDate(newestDate, today);
  switch (countDaysBetween(newestDate, today)) {
    case 0:
      return isWeightOnly ? t`Weighed today` : t`Measured today`;
    case 1:
      return isWeightOnly ? t`Weighed yesterday` : t`Measured yesterday`;
    default:
      return isWeightOnly ? t`Weighed ${date}` : t`Measured ${date}`;
  }
}
