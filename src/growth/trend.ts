import { addDays, countDaysBetween, type CalendarDate } from './calendarDate';
import { comparePoints, SAME_CURVE_Z_LIMIT, type PointComparison } from './comparison';
import type { SeriesPoint } from './series';
import type { StandardChoice } from './types';

export const MIN_INTERVAL_DAYS = 28;

export type Trend =
  | { kind: 'normal' | 'slow' | 'fast'; comparison: PointComparison }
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
export function computeTrend(points: readonly SeriesPoint[], choice: StandardChoice): Trend {
  const latest = points.at(-1);
  if (!latest) return { kind: 'unknown', reason: 'noPoints' };
  const baseline = points.findLast(
    ({ date }) => countDaysBetween(date, latest.date) >= MIN_INTERVAL_DAYS,
  );
  if (!baseline || baseline.age.days < 0) return explainMissingBaseline(points, latest);

  const comparison = comparePoints(baseline, latest, choice);
  if (!comparison) return { kind: 'unknown', reason: 'notCovered' };
  if (Math.abs(comparison.zChange) <= SAME_CURVE_Z_LIMIT) return { kind: 'normal', comparison };
  return { kind: comparison.zChange < 0 ? 'slow' : 'fast', comparison };
}
