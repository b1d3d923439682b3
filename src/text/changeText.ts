import { t } from '@lingui/core/macro';
import { DAYS_PER_WEEK } from '../growth/age';
import { countDaysBetween } from '../growth/calendarDate';
import type { SeriesPoint } from '../growth/series';
import { roundToDecimals, UNIT_SYMBOLS } from '../growth/units';
import { formatInterval } from './ageText';
import type { Formatter } from './formatter';

const NEWBORN_PERIOD_DAYS = 28;

/** The change from the previous value: "+190 g". */
export function describeChange(point: SeriesPoint, formatter: Formatter): string | undefined {
  const { indicator, value, previous } = point;
  return previous && formatter.formatChange(indicator, value - previous.value);
}

/** The change with its interval: "-60 g in 1 day". */
export function describeChangeWithInterval(point: SeriesPoint, formatter: Formatter) {
  if (!point.previous) return undefined;
  const change = formatter.formatChange(point.indicator, point.value - point.previous.value);
  const days = countDaysBetween(point.previous.date, point.date);
  if (days === 0) return t`${change} same day`;
  const interval = formatInterval(point.previous.date, point.date);
  const isInInches =
    UNIT_SYMBOLS[formatter.options.units][point.indicator] === UNIT_SYMBOLS.US.height;
  return isInInches ? t`${change} over ${interval}` : t`${change} in ${interval}`;
}

/** "+95 g a week" over 7 days or more; a shorter interval is stated and not extrapolated. */
export function describeWeeklyGain(point: SeriesPoint, formatter: Formatter): string | undefined {
  if (!point.previous) return undefined;
  const days = countDaysBetween(point.previous.date, point.date);
  if (days < DAYS_PER_WEEK) return describeChangeWithInterval(point, formatter);
  const weeklyGain = ((point.value - point.previous.value) / days) * DAYS_PER_WEEK;
  return t`${{ change: formatter.formatChange(point.indicator, weeklyGain) }} a week`;
}

/** For a weight after the birth weight, up to day 28: "7.4% below birth weight". */
export function describeBirthWeightChange(point: SeriesPoint, formatter: Formatter) {
  const { baby, birthWeightMeasurement } = point.context;
  const birthWeightKg = birthWeightMeasurement?.weightKg;
  if (point.indicator !== 'weight' || birthWeightKg === undefined) return undefined;
  const ageDays = countDaysBetween(baby.birthDate, point.date);
  if (point.measurement === birthWeightMeasurement || ageDays > NEWBORN_PERIOD_DAYS)
    return undefined;

  const percent = roundToDecimals((point.value / birthWeightKg - 1) * 100, 1);
  if (percent === 0) return t`At birth weight`;
  const percentage = formatter.formatNumber(Math.abs(percent), 1);
  return percent < 0 ? t`${percentage}% below birth weight` : t`${percentage}% above birth weight`;
}

/** The change over all of `points`: "+4.3 kg since birth". Undefined if they share one date. */
export function describeTotalChange(
  points: readonly SeriesPoint[],
  formatter: Formatter,
): string | undefined {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first.date === last.date) return undefined;
  const total = last.value - first.value;
  const change =
    last.indicator === 'weight' && total >= 1
      ? `+${formatter.formatValue('weight', total)}`
      : formatter.formatChange(last.indicator, total);
  const isSinceBirth = first.date === first.context.baby.birthDate;
  const date = formatter.formatDate(first.date);
  return isSinceBirth ? t`${change} since birth` : t`${change} since ${date}`;
}
