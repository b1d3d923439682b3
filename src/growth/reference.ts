import { DAYS_PER_MONTH, TERM_GESTATION_DAYS } from './age';
import { isInInterval } from './interval';
import { computeValueAtZScore, convertPercentileToZScore, type Lms } from './lms';
import type { ReferenceTable } from './referenceTables';
import type { Sex } from './types';

interface ReferenceRow extends Lms {
  /** In days of scoring age, or in centimeters. */
  x: number;
}

const X_CONVERTERS: Record<ReferenceTable['rowUnit'], (storedX: number) => number> = {
  day: (days) => days,
  month: (months) => months * DAYS_PER_MONTH,
  gestationalDay: (days) => days - TERM_GESTATION_DAYS,
  centimeter: (centimeters) => centimeters,
};

const rowCache = new Map<string[], ReferenceRow[]>();

/** Returns the rows of `table` in ascending x, parsing them on first use. */
export function getRows(table: ReferenceTable, sex: Sex): ReferenceRow[] {
  const lines = table.loadRows()[sex];
  let rows = rowCache.get(lines);
  if (!rows) {
    rows = lines.map((line) => {
      const [x, L, M, S] = line.split(',');
      return {
        x: X_CONVERTERS[table.rowUnit](Number(x)),
        L: Number(L),
        M: Number(M),
        S: Number(S),
      };
    });
    rowCache.set(lines, rows);
  }
  return rows;
}

function readRow(rows: ReferenceRow[], rowIndex: number): ReferenceRow {
  const row = rows[rowIndex];
  if (!row) throw new RangeError(`rowIndex ${rowIndex} is outside the table`);
  return row;
}

/** Binary search for the two consecutive rows around `x`. */
function findEnclosingRows(rows: ReferenceRow[], x: number): [ReferenceRow, ReferenceRow] {
  let low = 0;
  let high = rows.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (readRow(rows, middle).x <= x) low = middle;
    else high = middle;
  }
  return [readRow(rows, low), readRow(rows, high)];
}

/**
 * Interpolates L, M and S linearly at `x`. A fractional `x` just before a break is extrapolated
 * from the rows after the break. Returns undefined outside the table's coverage.
 */
export function getLms(table: ReferenceTable, sex: Sex, x: number): Lms | undefined {
  if (!isInInterval(x, table.xCoverage)) return undefined;
  const lookupX = table.breaks.find((breakX) => breakX === Math.ceil(x)) ?? x;
  const [lower, upper] = findEnclosingRows(getRows(table, sex), lookupX);
  const fraction = (x - lower.x) / (upper.x - lower.x);
  const interpolateColumn = (column: keyof Lms) =>
    lower[column] * (1 - fraction) + upper[column] * fraction;
  return { L: interpolateColumn('L'), M: interpolateColumn('M'), S: interpolateColumn('S') };
}

/** Returns the SI value of each of the table's percentiles, or an empty array outside its coverage. */
export function computeReferenceValues(table: ReferenceTable, sex: Sex, x: number): number[] {
  const lms = getLms(table, sex, x);
  if (!lms) return [];
  return table.percentiles.map((percentile) =>
    computeValueAtZScore(convertPercentileToZScore(percentile), lms),
  );
}
