import { scaleLinear } from 'd3-scale';
import { DAYS_PER_MONTH, DAYS_PER_WEEK, type ScoringAge } from './age';
import { isInInterval } from './interval';
import { getRows } from './reference';
import type { ReferenceTable } from './referenceTables';
import { isPretermBirth, scoreOnTable, type CoveredScore } from './score';
import type { SeriesPoint } from './series';
import type { Sex } from './types';
import { getTableCoordinates } from './weightForHeight';

const LAST_WEEKLY_ROW = 13;
const FIRST_MONTHLY_ROW = 3;
const HEIGHT_STEP_CM = 0.5;

export interface StandardsRow {
  /** In days of scoring age, or in centimeters. */
  x: number;
  /** The unit in which the printed table states `x`. */
  unit: 'week' | 'month' | 'gestationalWeek' | 'centimeter';
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** WHO prints its daily tables by the week and then by the month. */
function listWeeklyThenMonthlyRows(lastDay: number): StandardsRow[] {
  // Month 60 is day 1826, a quarter of a day short of 60 × 30.4375.
  const createMonthRow = (months: number): StandardsRow => ({
    x: Math.min(months * DAYS_PER_MONTH, lastDay),
    unit: 'month',
  });
  const createWeekRow = (weeks: number): StandardsRow => ({
    x: weeks * DAYS_PER_WEEK,
    unit: 'week',
  });
  return [
    createMonthRow(0),
    ...listIntegers(1, LAST_WEEKLY_ROW).map(createWeekRow),
    ...listIntegers(FIRST_MONTHLY_ROW, Math.round(lastDay / DAYS_PER_MONTH)).map(createMonthRow),
  ];
}

/** Lists the rows that the standard's own printed table has. */
export function listStandardsRows(table: ReferenceTable, sex: Sex): StandardsRow[] {
  const storedXs = getRows(table, sex).map(({ x }) => x);
  switch (table.rowUnit) {
    case 'day':
      return listWeeklyThenMonthlyRows(table.xCoverage.end);
    case 'month':
      return storedXs.map((x) => ({ x, unit: 'month' }));
    case 'gestationalDay':
      return storedXs
        .filter((x) => x % DAYS_PER_WEEK === 0)
        .map((x) => ({ x, unit: 'gestationalWeek' }));
    case 'centimeter':
      return storedXs
        .filter((x) => x % HEIGHT_STEP_CM === 0)
        .map((x) => ({ x, unit: 'centimeter' }));
  }
}

/** Returns the index of the row nearest to `x`, or -1 if `rows` do not cover it. */
export function findNearestRowIndex(rows: readonly StandardsRow[], x: number): number {
  const nextIndex = rows.findIndex((row) => row.x >= x);
  const nextRow = rows[nextIndex];
  const previousRow = rows[nextIndex - 1];
  if (nextRow?.x === x) return nextIndex;
  if (!nextRow || !previousRow) return -1;
  return nextRow.x - x < x - previousRow.x ? nextIndex : nextIndex - 1;
}

/** A table by gestational age is only for a baby on corrected age. */
export function isTableForAge(table: ReferenceTable, { days, isCorrected }: ScoringAge): boolean {
  return (
    isInInterval(days, table.ageCoverage) && (isCorrected || table.rowUnit !== 'gestationalDay')
  );
}

/** Scores `point` on `table`, whichever standard is chosen. Undefined if the table does not cover it. */
export function scorePointOnTable(
  point: SeriesPoint,
  table: ReferenceTable,
): CoveredScore | undefined {
  if (isPretermBirth(point) || !isTableForAge(table, point.age)) return undefined;
  const { x, value } = getTableCoordinates(point, table.xAxis);
  const score = scoreOnTable(table, point.context.baby.sex, x, value);
  return score.status === 'scored' ? score : undefined;
}

/** Locates `percentile` among equally wide columns, as a fraction of their total width. */
export function locatePercentile(percentile: number, columns: readonly number[]): number {
  const columnCenters = columns.map((_, index) => (index + 0.5) / columns.length);
  return scaleLinear([0, ...columns, 100], [0, ...columnCenters, 1])(percentile);
}
