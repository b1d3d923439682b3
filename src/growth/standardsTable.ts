import { DAYS_PER_MONTH, DAYS_PER_WEEK } from './age';
import { computeValueAtZScore, convertPercentileToZScore } from './lms';
import {
  getCoverage,
  getLms,
  getPublishedAges,
  REFERENCE_PERCENTILES,
  type TableKey,
} from './reference';

const WHO_LAST_WEEK = 13;
const WHO_FIRST_MONTH = 3;
const WHO_LAST_MONTH = 60;

const REFERENCE_Z_SCORES = {
  WHO: REFERENCE_PERCENTILES.WHO.map(convertPercentileToZScore),
  CDC: REFERENCE_PERCENTILES.CDC.map(convertPercentileToZScore),
};

interface TableAge {
  label: string;
  ageDays: number;
}

export interface StandardsRow extends TableAge {
  /** In SI units, one for each of the standard's `REFERENCE_PERCENTILES`. */
  values: number[];
}

/** Returns the SI value of each reference percentile, or an empty array outside the coverage. */
export function computeReferenceValues(key: TableKey, ageDays: number): number[] {
  const lms = getLms(key, ageDays);
  return lms ? REFERENCE_Z_SCORES[key.standard].map((z) => computeValueAtZScore(z, lms)) : [];
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function formatMonths(months: number): string {
  if (months === 0) return 'Birth';
  if (months < 24) return `${String(months).replace(/^0?\.5$|\.5$/, '½')}\u00a0mo`;
  const years = `${Math.floor(months / 12)}\u00a0yr`;
  return months % 12 === 0 ? years : `${years} ${formatMonths(months % 12)}`;
}

function listTableAges(key: TableKey): TableAge[] {
  const { lastDay } = getCoverage(key.standard, key.indicator);
  // WHO's month 60 is day 1826, a quarter of a day short of 60 × 30.4375.
  const createMonthAge = (months: number) => ({
    label: formatMonths(months),
    ageDays: Math.min(months * DAYS_PER_MONTH, lastDay),
  });
  if (key.standard === 'CDC') return getPublishedAges(key).map(createMonthAge);
  return [
    createMonthAge(0),
    ...listIntegers(1, WHO_LAST_WEEK).map((weeks) => ({
      label: `${weeks}\u00a0wk`,
      ageDays: weeks * DAYS_PER_WEEK,
    })),
    ...listIntegers(WHO_FIRST_MONTH, WHO_LAST_MONTH).map(createMonthAge),
  ];
}

/** Lists the percentile values at the ages that the standard's own printed tables use. */
export function buildStandardsTable(key: TableKey): StandardsRow[] {
  return listTableAges(key).map((age) => ({
    ...age,
    values: computeReferenceValues(key, age.ageDays),
  }));
}

/** Returns the index of the row nearest to `ageDays`, or -1 if the table does not cover that age. */
export function findNearestRowIndex(rows: readonly TableAge[], ageDays: number): number {
  const nextIndex = rows.findIndex((row) => row.ageDays >= ageDays);
  const nextRow = rows[nextIndex];
  const previousRow = rows[nextIndex - 1];
  if (nextRow?.ageDays === ageDays) return nextIndex;
  if (!nextRow || !previousRow) return -1;
  return nextRow.ageDays - ageDays < ageDays - previousRow.ageDays ? nextIndex : nextIndex - 1;
}
