import { DAYS_PER_MONTH } from './age';
import type { Lms } from './lms';
import { decodeTable, type EncodedTable, type ReferenceColumns } from './tableEncoding';
import cdcTables from './tables/cdc.json';
import whoTables from './tables/who.json';
import type { Indicator, Sex, Standard } from './types';

export interface TableKey {
  standard: Standard;
  indicator: Indicator;
  sex: Sex;
}

/** An inclusive age range in days, with its user-facing description. */
export interface Coverage {
  firstDay: number;
  lastDay: number;
  label: string;
}

/** The percentile curves and table columns of each standard. */
export const REFERENCE_PERCENTILES: Record<Standard, readonly number[]> = {
  WHO: [3, 15, 50, 85, 97],
  CDC: [5, 10, 25, 50, 75, 90, 95],
};

/** WHO's height and BMI tables switch from recumbent length to standing height on this day. */
export const WHO_FIRST_STANDING_DAY = 731;

const WHO_COVERAGE = { firstDay: 0, lastDay: 1826, label: 'birth to 5 years' };
const CDC_HEAD_COVERAGE = { firstDay: 0, lastDay: 36 * DAYS_PER_MONTH, label: 'birth to 3 years' };
const CDC_COVERAGE = {
  firstDay: 24 * DAYS_PER_MONTH,
  lastDay: 240 * DAYS_PER_MONTH,
  label: '2 to 20 years',
};

export function getCoverage(standard: Standard, indicator: Indicator): Coverage {
  if (standard === 'WHO') return WHO_COVERAGE;
  return indicator === 'head' ? CDC_HEAD_COVERAGE : CDC_COVERAGE;
}

export function isAgeCovered(standard: Standard, indicator: Indicator, ageDays: number): boolean {
  const { firstDay, lastDay } = getCoverage(standard, indicator);
  return ageDays >= firstDay && ageDays <= lastDay;
}

/** Whether the table is discontinuous at `WHO_FIRST_STANDING_DAY`. */
export function hasStandingStep(standard: Standard, indicator: Indicator): boolean {
  return standard === 'WHO' && (indicator === 'height' || indicator === 'bmi');
}

const decodedTables = new Map<EncodedTable, ReferenceColumns>();

function loadTable({ standard, indicator, sex }: TableKey): ReferenceColumns {
  const encodedTable = (standard === 'WHO' ? whoTables : cdcTables)[indicator][sex];
  let table = decodedTables.get(encodedTable);
  if (!table) {
    table = decodeTable(encodedTable);
    decodedTables.set(encodedTable, table);
  }
  return table;
}

function readCell(column: number[], rowIndex: number): number {
  const value = column[rowIndex];
  if (value === undefined) throw new RangeError(`rowIndex ${rowIndex} is outside the table`);
  return value;
}

/** Binary search for the row that starts the interval containing `age`. */
function findIntervalIndex(ages: number[], age: number): number {
  let low = 0;
  let high = ages.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (readCell(ages, middle) <= age) low = middle;
    else high = middle;
  }
  return low;
}

/**
 * Interpolates L, M and S linearly at `ageDays`, which may be fractional. An age between the last
 * recumbent row and the first standing row is extrapolated from the standing rows alone.
 * Returns undefined outside the table's coverage.
 */
export function getLms(key: TableKey, ageDays: number): Lms | undefined {
  if (!isAgeCovered(key.standard, key.indicator, ageDays)) return undefined;
  const table = loadTable(key);
  const age = key.standard === 'CDC' ? ageDays / DAYS_PER_MONTH : ageDays;
  const isWithinStep =
    hasStandingStep(key.standard, key.indicator) && Math.ceil(age) === WHO_FIRST_STANDING_DAY;
  const rowIndex = findIntervalIndex(table.age, isWithinStep ? WHO_FIRST_STANDING_DAY : age);
  const startAge = readCell(table.age, rowIndex);
  const fraction = (age - startAge) / (readCell(table.age, rowIndex + 1) - startAge);
  const interpolateColumn = (column: number[]) =>
    readCell(column, rowIndex) * (1 - fraction) + readCell(column, rowIndex + 1) * fraction;
  return {
    L: interpolateColumn(table.L),
    M: interpolateColumn(table.M),
    S: interpolateColumn(table.S),
  };
}

/** Returns the ages of the table's rows: days for WHO, months for CDC. */
export function getPublishedAges(key: TableKey): readonly number[] {
  return loadTable(key).age;
}
