import { select, t } from '@lingui/core/macro';
import { NEWBORN_PERIOD_DAYS } from '../growth/age';
import { countDaysBetween } from '../growth/calendarDate';
import { compareWithBirthWeight } from '../growth/firstWeeks';
import { computeRate, type Rate } from '../growth/rate';
import type { SeriesPoint } from '../growth/series';
import { UNIT_SYMBOLS } from '../growth/units';
import { formatInterval } from './ageText';
import type { Formatter } from './formatter';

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

/** "+38 g a day", "+95 g a week", "+6.0 cm a year". */
export function describeRate(
  { period, change: siChange, baseline }: Rate,
  formatter: Formatter,
): string {
  const change = formatter.formatChange(baseline.indicator, siChange);
  return select(period, {
    day: `${change} a day`,
    week: `${change} a week`,
    other: `${change} a year`,
  });
}

/** The rate at `point`, or its plain change where no rate is used or the interval is too short. */
export function describeGain(point: SeriesPoint, formatter: Formatter): string | undefined {
  const rate = computeRate(point);
  if (rate) return describeRate(rate, formatter);
  return point.indicator === 'weight'
    ? describeChangeWithInterval(point, formatter)
    : describeChange(point, formatter);
}

export function describePercentFromBirth(percent: number, formatter: Formatter): string {
  if (percent === 0) return t`At birth weight`;
  const percentage = formatter.formatNumber(Math.abs(percent), 1);
  return percent < 0 ? t`${percentage}% below birth weight` : t`${percentage}% above birth weight`;
}

/** For a weight after the birth weight, up to day 28: "7.4% below birth weight". */
export function describeBirthWeightChange(point: SeriesPoint, formatter: Formatter) {
  const weight = compareWithBirthWeight(point);
  const isBirthWeight = point.measurement === point.context.birthWeightMeasurement;
  if (!weight || isBirthWeight || weight.day > NEWBORN_PERIOD_DAYS) return undefined;
  return describePercentFromBirth(weight.percent, formatter);
}

/** The change over all of `points`: "+4.3 kg since birth". Undefined if they share one date. */
export function describeTotalChange(
  points: readonly SeriesPoint[],
  formatter: Formatter,
): string | undefined {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first.date === last.date) return undefined;
  const change = formatter.formatChange(last.indicator, last.value - first.value);
  const isSinceBirth = first.date === first.context.baby.birthDate;
  const date = formatter.formatDate(first.date);
  return isSinceBirth ? t`${change} since birth` : t`${change} since ${date}`;
}
