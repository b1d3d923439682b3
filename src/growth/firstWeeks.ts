import { NEWBORN_PERIOD_DAYS } from './age';
import { addDays, countDaysBetween, type CalendarDate } from './calendarDate';
import { computeRate, type Rate } from './rate';
import type { GrowthSeries, SeriesPoint } from './series';
import { roundToDecimals } from './units';

const EXTENDED_PERIOD_DAYS = 42;
/** A weight above birth weight before this day may precede the usual loss. */
export const FIRST_REGAIN_DAY = 5;
/** NICE guideline NG75 (1.1) asks for an assessment past this loss, or without a regain by this day. */
const REVIEW_LOSS_PERCENT = 10;
const REVIEW_REGAIN_DAY = 21;

export interface NewbornWeight {
  point: SeriesPoint;
  /** The actual age in days. */
  day: number;
  /** The difference from birth weight, rounded to 0.1 as it is shown. */
  percent: number;
}

export interface FirstWeeks {
  birth: NewbornWeight;
  /** The weights after birth weight, up to day 42. */
  weights: NewbornWeight[];
  latest: NewbornWeight;
  /** Undefined if no weight is below birth weight. */
  lowest: NewbornWeight | undefined;
  /** The weight, from day 5 on, since which all are at or above birth weight. */
  regain: NewbornWeight | undefined;
  /** Whether any weight from day 5 on reached birth weight, even if a later one is below it. */
  wasEverRegained: boolean;
  /** The change a day up to `latest`, and the day that it starts from. */
  dailyRate: (Rate & { startDay: number }) | undefined;
  concern: 'largeLoss' | 'lateRegain' | undefined;
}

/** Sets the weight `point` against birth weight, if there is one. */
export function compareWithBirthWeight(point: SeriesPoint): NewbornWeight | undefined {
  const { baby, birthWeightMeasurement } = point.context;
  const birthWeightKg = birthWeightMeasurement?.weightKg;
  if (point.indicator !== 'weight' || birthWeightKg === undefined) return undefined;
  const percent = roundToDecimals((point.value / birthWeightKg - 1) * 100, 1);
  return { point, day: countDaysBetween(baby.birthDate, point.date), percent };
}

function isBelowBirthWeight({ point }: NewbornWeight): boolean {
  return point.value < (point.context.birthWeightMeasurement?.weightKg ?? 0);
}

export function isRegainOverdue(weight: NewbornWeight): boolean {
  return weight.day >= REVIEW_REGAIN_DAY && isBelowBirthWeight(weight);
}

function findConcern(latest: NewbornWeight): FirstWeeks['concern'] {
  if (latest.percent < -REVIEW_LOSS_PERCENT) return 'largeLoss';
  return isRegainOverdue(latest) ? 'lateRegain' : undefined;
}

/** Undefined without a birth weight and a later weight in the first 42 days. */
export function summarizeFirstWeeks({ points, context }: GrowthSeries): FirstWeeks | undefined {
  const lastDate = addDays(context.baby.birthDate, EXTENDED_PERIOD_DAYS);
  const [birth, ...weights] = points.weight
    .filter(({ date }) => date <= lastDate)
    .flatMap((point) => compareWithBirthWeight(point) ?? []);
  const latest = weights.at(-1);
  if (!birth || !latest) return undefined;

  const [lowest] = weights
    .filter(isBelowBirthWeight)
    .sort((first, second) => first.point.value - second.point.value);
  const regain = weights
    .slice(weights.findLastIndex(isBelowBirthWeight) + 1)
    .find(({ day }) => day >= FIRST_REGAIN_DAY);
  const rate = computeRate(latest.point, 'day');
  return {
    birth,
    weights,
    latest,
    lowest,
    regain,
    wasEverRegained: weights.some(
      (weight) => weight.day >= FIRST_REGAIN_DAY && !isBelowBirthWeight(weight),
    ),
    dailyRate: rate && {
      ...rate,
      startDay: countDaysBetween(birth.point.date, rate.baseline.date),
    },
    concern: findConcern(latest),
  };
}

/** The summary while it is current: until day 28, or day 42 if birth weight is not regained. */
export function getCurrentFirstWeeks(
  series: GrowthSeries,
  today: CalendarDate,
): FirstWeeks | undefined {
  const ageDays = countDaysBetween(series.context.baby.birthDate, today);
  if (ageDays > EXTENDED_PERIOD_DAYS) return undefined;
  const firstWeeks = summarizeFirstWeeks(series);
  return ageDays > NEWBORN_PERIOD_DAYS && firstWeeks?.regain ? undefined : firstWeeks;
}

/** Whether a newborn has weights, but no birth weight to set them against. */
export function needsBirthWeight({ points, context }: GrowthSeries, today: CalendarDate): boolean {
  const isNewborn = countDaysBetween(context.baby.birthDate, today) <= NEWBORN_PERIOD_DAYS;
  return isNewborn && points.weight.length > 0 && !context.birthWeightMeasurement;
}
