import { DAYS_PER_WEEK, DAYS_PER_YEAR, TERM_GESTATION_DAYS } from './age';
import type { Interval } from './interval';
import cdcBmi from './tables/cdc-bmi.json';
import cdcHead from './tables/cdc-head.json';
import cdcHeight from './tables/cdc-height.json';
import cdcWeight from './tables/cdc-weight.json';
import intergrowthHead from './tables/intergrowth-head.json';
import intergrowthHeight from './tables/intergrowth-height.json';
import intergrowthWeight from './tables/intergrowth-weight.json';
import whoBmi from './tables/who-bmi.json';
import whoHead from './tables/who-head.json';
import whoHeight from './tables/who-height.json';
import whoWeightForHeight from './tables/who-weight-for-height.json';
import whoWeightForLength from './tables/who-weight-for-length.json';
import whoWeight from './tables/who-weight.json';
import who2007Bmi from './tables/who2007-bmi.json';
import who2007Height from './tables/who2007-height.json';
import who2007Weight from './tables/who2007-weight.json';
import type { ChartType, Indicator, Sex, Standard } from './types';

export interface ReferenceTable {
  standard: Standard;
  chartType: ChartType;
  /** What the table's values measure. */
  quantity: Indicator;
  /** What the table is looked up by: the scoring age in days, or the height in centimeters. */
  xAxis: 'age' | 'height';
  xCoverage: Interval;
  /** In days of scoring age, which are negative before the due date. */
  ageCoverage: Interval;
  /** The chart's curves and the Standards tab's columns. */
  percentiles: readonly number[];
  /** Each x at which the figures step. Rows are never interpolated across one. */
  breaks: readonly number[];
  /** The unit of x in the stored rows. */
  rowUnit: 'day' | 'month' | 'gestationalDay' | 'centimeter';
  /** Returns rows of "x,L,M,S". As a function, it lets Metro evaluate the file on first use. */
  loadRows(): Record<Sex, string[]>;
}

const WHO_PERCENTILES = [3, 15, 50, 85, 97];
const WHO = { standard: 'WHO', percentiles: WHO_PERCENTILES, rowUnit: 'day' } as const;
const WHO_2007 = { standard: 'WHO2007', percentiles: WHO_PERCENTILES, rowUnit: 'month' } as const;
const CDC = {
  standard: 'CDC',
  percentiles: [5, 10, 25, 50, 75, 90, 95],
  rowUnit: 'month',
} as const;
const INTERGROWTH = {
  standard: 'INTERGROWTH',
  percentiles: [3, 10, 50, 90, 97],
  rowUnit: 'gestationalDay',
} as const;
const WHO_BY_HEIGHT = {
  ...WHO,
  quantity: 'weight',
  xAxis: 'height',
  rowUnit: 'centimeter',
  breaks: [],
} as const;

/** On this day WHO switches from recumbent length to standing height. */
const FIRST_STANDING_DAY = 731;
const WHO_AGES = { start: 0, end: 1826 };
const INTERGROWTH_AGES = {
  start: 27 * DAYS_PER_WEEK - TERM_GESTATION_DAYS,
  end: 64 * DAYS_PER_WEEK - TERM_GESTATION_DAYS,
};

function convertYears(start: number, end: number): Interval {
  return { start: start * DAYS_PER_YEAR, end: end * DAYS_PER_YEAR };
}

function defineAgeTable(
  source: Pick<ReferenceTable, 'standard' | 'percentiles' | 'rowUnit'>,
  quantity: Indicator,
  ageCoverage: Interval,
  loadRows: ReferenceTable['loadRows'],
  breaks: number[] = [],
): ReferenceTable {
  const axes = { chartType: quantity, quantity, xAxis: 'age', xCoverage: ageCoverage } as const;
  return { ...source, ...axes, ageCoverage, breaks, loadRows };
}

export const REFERENCE_TABLES: readonly ReferenceTable[] = [
  defineAgeTable(WHO, 'weight', WHO_AGES, () => whoWeight),
  defineAgeTable(WHO, 'height', WHO_AGES, () => whoHeight, [FIRST_STANDING_DAY]),
  defineAgeTable(WHO, 'head', WHO_AGES, () => whoHead),
  defineAgeTable(WHO, 'bmi', WHO_AGES, () => whoBmi, [FIRST_STANDING_DAY]),
  {
    ...WHO_BY_HEIGHT,
    chartType: 'weightForLength',
    xCoverage: { start: 45, end: 110 },
    ageCoverage: { ...WHO_AGES, end: FIRST_STANDING_DAY - 1 },
    loadRows: () => whoWeightForLength,
  },
  {
    ...WHO_BY_HEIGHT,
    chartType: 'weightForHeight',
    xCoverage: { start: 65, end: 120 },
    ageCoverage: { ...WHO_AGES, start: FIRST_STANDING_DAY },
    loadRows: () => whoWeightForHeight,
  },
  defineAgeTable(CDC, 'weight', convertYears(2, 20), () => cdcWeight),
  defineAgeTable(CDC, 'height', convertYears(2, 20), () => cdcHeight),
  defineAgeTable(CDC, 'head', convertYears(0, 3), () => cdcHead),
  defineAgeTable(CDC, 'bmi', convertYears(2, 20), () => cdcBmi),
  defineAgeTable(WHO_2007, 'weight', convertYears(5, 10), () => who2007Weight),
  defineAgeTable(WHO_2007, 'height', convertYears(5, 19), () => who2007Height),
  defineAgeTable(WHO_2007, 'bmi', convertYears(5, 19), () => who2007Bmi),
  defineAgeTable(INTERGROWTH, 'weight', INTERGROWTH_AGES, () => intergrowthWeight),
  defineAgeTable(INTERGROWTH, 'height', INTERGROWTH_AGES, () => intergrowthHeight),
  defineAgeTable(INTERGROWTH, 'head', INTERGROWTH_AGES, () => intergrowthHead),
];

export function listTables(chartType: ChartType): ReferenceTable[] {
  return REFERENCE_TABLES.filter((table) => table.chartType === chartType);
}

export function findTable(standard: Standard, chartType: ChartType): ReferenceTable | undefined {
  return REFERENCE_TABLES.find(
    (table) => table.standard === standard && table.chartType === chartType,
  );
}
