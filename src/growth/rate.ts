import { DAYS_PER_WEEK, DAYS_PER_YEAR, NEWBORN_PERIOD_DAYS } from './age';
import { countDaysBetween } from './calendarDate';
import type { SeriesPoint } from './series';

/** `minDays` is the shortest interval that a rate is extrapolated from. */
const PERIODS = {
  day: { days: 1, minDays: 2 },
  week: { days: DAYS_PER_WEEK, minDays: 7 },
  year: { days: DAYS_PER_YEAR, minDays: 120 },
};
export type RatePeriod = keyof typeof PERIODS;

export interface Rate {
  period: RatePeriod;
  /** In SI units per `period`. */
  change: number;
  baseline: SeriesPoint;
}

function getCustomaryPeriod({ indicator, age }: SeriesPoint): RatePeriod | undefined {
  if (indicator !== 'weight' && indicator !== 'height') return undefined;
  if (age.days >= 2 * DAYS_PER_YEAR) return 'year';
  if (indicator === 'height') return undefined;
  return age.days < NEWBORN_PERIOD_DAYS ? 'day' : 'week';
}

/** The rate against the nearest earlier value far enough back, by default per the period used at that age. */
export function computeRate(
  point: SeriesPoint,
  period = getCustomaryPeriod(point),
): Rate | undefined {
  if (!period) return undefined;
  const { days, minDays } = PERIODS[period];
  for (let baseline = point.previous; baseline; baseline = baseline.previous) {
    const intervalDays = countDaysBetween(baseline.date, point.date);
    if (intervalDays >= minDays)
      return { period, baseline, change: ((point.value - baseline.value) / intervalDays) * days };
  }
  return undefined;
}
