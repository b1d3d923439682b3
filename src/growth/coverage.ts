import type { ReferenceTable } from './referenceTables';
import { isPretermBirth } from './score';
import type { GrowthSeries, SeriesPoint } from './series';
import {
  listChoiceStandards,
  listTableSpans,
  selectNearestTable,
  selectTable,
} from './tableSelection';
import { INDICATORS, STANDARDS, type Standard, type StandardChoice } from './types';

/** The end of a table's ages that a point lies beyond. */
export interface CoverageLimit {
  table: ReferenceTable;
  side: 'start' | 'end';
  /** The standards in use, whose other tables may go on past this limit. */
  standards: readonly Standard[];
}

export function createCoverageLimit(
  table: ReferenceTable,
  ageDays: number,
  standards: readonly Standard[],
): CoverageLimit {
  return { table, side: ageDays < table.ageCoverage.start ? 'start' : 'end', standards };
}

function isUnscoredByAge(point: SeriesPoint, choice: StandardChoice): boolean {
  return !isPretermBirth(point) && !selectTable(choice, point.indicator, point.age.days);
}

/** Returns undefined unless the age of `point` is what leaves it unscored under `choice`. */
export function findCoverageLimit(
  point: SeriesPoint,
  choice: StandardChoice,
): CoverageLimit | undefined {
  if (!isUnscoredByAge(point, choice)) return undefined;
  const { indicator, age } = point;
  const table = selectNearestTable(choice, indicator, age.days);
  return createCoverageLimit(table, age.days, listChoiceStandards(choice));
}

/** Whether `choice` leaves `point` unscored and `otherChoice` would score it. */
export function isScoredOnlyBy(
  point: SeriesPoint,
  choice: StandardChoice,
  otherChoice: StandardChoice,
): boolean {
  return isUnscoredByAge(point, choice) && !isUnscoredByAge(point, otherChoice);
}

/** Whether turning on WHO 2007 would score any of `points` that `choice` leaves unscored. */
export function needsWho2007(points: readonly SeriesPoint[], choice: StandardChoice): boolean {
  const latest = points.at(-1);
  if (choice !== 'WHO' || !latest || !findCoverageLimit(latest, choice)) return false;
  return points.some((point) => isScoredOnlyBy(point, choice, 'WHO+2007'));
}

/** The youngest and the oldest of `points` that a standard could score. They bound all others. */
export function listOuterPoints(points: readonly SeriesPoint[]): SeriesPoint[] {
  const first = points.find((point) => !isPretermBirth(point));
  const last = points.at(-1);
  return first && last ? [first, last] : [];
}

/** Lists the standards that apply over the ages of `series`, without scoring its points. */
export function listSeriesStandards({ points, context }: GrowthSeries): Standard[] {
  const standards = INDICATORS.flatMap((indicator) => {
    const [first, last] = listOuterPoints(points[indicator]);
    if (!first || !last) return [];
    const firstTable = selectTable(context.standardChoice, indicator, first.age.days);
    const laterTables = listTableSpans(context.standardChoice, indicator)
      .filter(({ start }) => start > first.age.days && start <= last.age.days)
      .map(({ table }) => table);
    return [firstTable, ...laterTables].map((table) => table?.standard);
  });
  return STANDARDS.filter((standard) => standards.includes(standard));
}
