import { NEWBORN_PERIOD_DAYS } from './age';
import { addDays, addMonths } from './calendarDate';
import { createComparator, type PointComparison } from './comparison';
import type { SeriesPoint } from './series';
import { MIN_INTERVAL_DAYS } from './trend';
import type { StandardChoice } from './types';

const WINDOW_MONTHS = 24;

export type Direction = 'fall' | 'rise';

export interface LongTermChange {
  direction: Direction;
  /** The change in z that every required pair of points shows. Negative against `direction`. */
  magnitude: number;
  /** The latest point against a baseline. */
  comparison: PointComparison;
}

/** How many points must show a change: the latest `latestCount` against consecutive baselines. */
export interface RequiredPoints {
  latestCount: number;
  baselineCount: number;
}

/** Lists the points of the last 24 months that lie at least 28 days before the latest one. */
export function listBaselines(dailyPoints: readonly SeriesPoint[]): SeriesPoint[] {
  const latestDate = dailyPoints.at(-1)?.date;
  if (latestDate === undefined) return [];
  const firstDate = addMonths(latestDate, -WINDOW_MONTHS);
  const lastDate = addDays(latestDate, -MIN_INTERVAL_DAYS);
  return dailyPoints
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .filter(({ age }) => age.days >= NEWBORN_PERIOD_DAYS);
}

/** Yearly visits can leave one baseline in the window. The point before it then serves to confirm it. */
function addConfirmingBaseline(
  baselines: SeriesPoint[],
  dailyPoints: readonly SeriesPoint[],
): SeriesPoint[] {
  const [first, second] = baselines;
  if (!first || second) return baselines;
  const earlier = dailyPoints[dailyPoints.indexOf(first) - 1];
  return earlier && earlier.age.days >= NEWBORN_PERIOD_DAYS ? [first, earlier] : baselines;
}

/** Returns the largest fall and the largest rise in z to the last of `dailyPoints`. */
export function findLargestChanges(
  dailyPoints: readonly SeriesPoint[],
  choice: StandardChoice,
  { latestCount, baselineCount }: RequiredPoints,
): Partial<Record<Direction, LongTermChange>> {
  const latestPoints = dailyPoints.slice(-latestCount).reverse();
  const comparators = latestPoints.map((latest) => createComparator(latest, choice));
  const windowBaselines = listBaselines(dailyPoints).filter(
    (baseline) => !latestPoints.includes(baseline),
  );
  const baselines =
    baselineCount > 1 ? addConfirmingBaseline(windowBaselines, dailyPoints) : windowBaselines;
  const comparisonsByBaseline = baselines.map((baseline) =>
    comparators.flatMap((compareWithEarlier) => compareWithEarlier(baseline) ?? []),
  );

  const largest: Partial<Record<Direction, LongTermChange>> = {};
  comparisonsByBaseline.forEach(([comparison], index) => {
    const zChanges = comparisonsByBaseline
      .slice(index, index + baselineCount)
      .flat()
      .map(({ zChange }) => zChange);
    if (!comparison || zChanges.length < latestCount * baselineCount) return;

    const changes: LongTermChange[] = [
      { direction: 'fall', magnitude: -Math.max(...zChanges), comparison },
      { direction: 'rise', magnitude: Math.min(...zChanges), comparison },
    ];
    for (const change of changes) {
      if (change.magnitude > (largest[change.direction]?.magnitude ?? 0))
        largest[change.direction] = change;
    }
  });
  return largest;
}
