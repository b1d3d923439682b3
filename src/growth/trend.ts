import { addDays, countDaysBetween, type CalendarDate } from './calendarDate';
import { comparePoints, SAME_CURVE_Z_LIMIT, type PointComparison } from './comparison';
import type { Formatter } from './formatter';
import { POSSESSIVE_PRONOUNS } from './labels';
import type { SeriesPoint } from './series';
import type { Standard } from './types';

const MIN_INTERVAL_DAYS = 28;

export type Trend =
  | { kind: 'normal' | 'slow' | 'fast'; baseline: SeriesPoint; comparison: PointComparison }
  | { kind: 'unknown'; reason: 'noPoints' | 'notCovered' }
  | { kind: 'unknown'; reason: 'tooRecent' | 'beforeDueDate'; startDate: CalendarDate };

/** Explains why `latest` has no baseline on or after the due date. */
function explainMissingBaseline(points: readonly SeriesPoint[], latest: SeriesPoint): Trend {
  const firstUsablePoint = points.find((point) => point.age.days >= 0);
  return firstUsablePoint
    ? {
        kind: 'unknown',
        reason: 'tooRecent',
        startDate: addDays(firstUsablePoint.date, MIN_INTERVAL_DAYS),
      }
    : {
        kind: 'unknown',
        reason: 'beforeDueDate',
        startDate: addDays(latest.date, -latest.age.days),
      };
}

/** Compares the latest of `points` with the nearest one at least 28 days before it. */
export function computeTrend(points: readonly SeriesPoint[], shownStandard: Standard): Trend {
  const latest = points.at(-1);
  if (!latest) return { kind: 'unknown', reason: 'noPoints' };
  const baseline = points.findLast(
    ({ date }) => countDaysBetween(date, latest.date) >= MIN_INTERVAL_DAYS,
  );
  if (!baseline || baseline.age.days < 0) return explainMissingBaseline(points, latest);

  const comparison = comparePoints(baseline, latest, shownStandard);
  if (!comparison) return { kind: 'unknown', reason: 'notCovered' };
  if (Math.abs(comparison.zChange) <= SAME_CURVE_Z_LIMIT)
    return { kind: 'normal', baseline, comparison };
  return { kind: comparison.zChange < 0 ? 'slow' : 'fast', baseline, comparison };
}

/** One sentence on what was compared, or on what a trend still needs. */
export function describeTrend(trend: Trend, formatter: Formatter, today: CalendarDate): string {
  const formatDate = (date: CalendarDate) => formatter.formatShortDate(date, today);
  if (trend.kind !== 'unknown') {
    const { earlierScore, laterScore, standard, isCorrected } = trend.comparison;
    const movement = {
      normal: `following ${POSSESSIVE_PRONOUNS[trend.baseline.context.child.sex]} curve`,
      slow: 'moving to a lower curve',
      fast: 'moving to a higher curve',
    }[trend.kind];
    const scores = `${formatter.formatScore(earlierScore)} to ${formatter.formatScore(laterScore)}`;
    const basis = isCorrected ? `${standard}, corrected age` : standard;
    return `${scores} since ${formatDate(trend.baseline.date)} (${basis}): ${movement}.`;
  }
  switch (trend.reason) {
    case 'noPoints':
      return `A trend needs two measurements at least ${MIN_INTERVAL_DAYS} days apart.`;
    case 'tooRecent':
      return `A trend needs ${MIN_INTERVAL_DAYS} days between measurements: add one from ${formatDate(trend.startDate)} on.`;
    case 'beforeDueDate':
      return `A trend needs two measurements ${MIN_INTERVAL_DAYS} days apart, from the due date (${formatDate(trend.startDate)}) on.`;
    case 'notCovered':
      return 'A trend needs two measurements that one standard covers, and neither covers the latest two.';
  }
}
