import { getCorrectionDays, getScoringAge } from './age';
import type { CalendarDate } from './calendarDate';
import { computeZScore, convertZScoreToPercentile } from './lms';
import { getLms } from './reference';
import type { ReferenceTable } from './referenceTables';
import { selectNearestTable } from './tableSelection';
import type { GrowthBaby, Indicator, Sex, Standard, StandardChoice } from './types';

export interface CoveredScore {
  status: 'scored';
  standard: Standard;
  z: number;
  percentile: number;
}

/** `standard` is the one whose coverage lies nearest. */
interface MissingScore {
  status: 'outsideRange' | 'beforeDueDate' | 'pretermBirth';
  standard: Standard;
}

export type Score = CoveredScore | MissingScore;

/** A value to score against age. A `SeriesPoint` is one. */
export interface ScoreInput {
  context: { baby: GrowthBaby };
  indicator: Indicator;
  date: CalendarDate;
  /** In SI units. */
  value: number;
}

export function createScore(standard: Standard, z: number): CoveredScore {
  return { status: 'scored', standard, z, percentile: convertZScoreToPercentile(z) };
}

/** Returns undefined if `table` does not cover `x`. */
export function computeTableZScore(
  table: ReferenceTable,
  sex: Sex,
  x: number,
  value: number,
): number | undefined {
  const lms = getLms(table, sex, x);
  return lms && computeZScore(value, lms);
}

export function scoreOnTable(table: ReferenceTable, sex: Sex, x: number, value: number): Score {
  const { standard } = table;
  const z = computeTableZScore(table, sex, x, value);
  if (z !== undefined) return createScore(standard, z);
  const startsOnDueDate = x < 0 && table.xCoverage.start === 0;
  return { status: startsOnDueDate ? 'beforeDueDate' : 'outsideRange', standard };
}

/** The preterm standard describes growth after birth, so it must not score size at birth. */
export function isPretermBirth({ context: { baby }, date }: ScoreInput): boolean {
  return date === baby.birthDate && getCorrectionDays(baby) > 0;
}

export function scorePoint(input: ScoreInput, choice: StandardChoice): Score {
  const { context, indicator, date, value } = input;
  const ageDays = getScoringAge(context.baby, date).days;
  const table = selectNearestTable(choice, indicator, ageDays);
  if (isPretermBirth(input)) return { status: 'pretermBirth', standard: table.standard };
  return scoreOnTable(table, context.baby.sex, ageDays, value);
}
