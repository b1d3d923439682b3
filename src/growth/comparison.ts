import { getCorrectionDays } from './age';
import { countDaysBetween } from './calendarDate';
import { findTable } from './referenceTables';
import { computeTableZScore, isPretermBirth } from './score';
import type { SeriesPoint } from './series';
import { listChoiceStandards, selectNearestTable } from './tableSelection';
import type { Standard, StandardChoice } from './types';

/** The largest change in z that counts as following the same curve. */
export const SAME_CURVE_Z_LIMIT = 0.67;

export interface PointComparison {
  earlier: SeriesPoint;
  later: SeriesPoint;
  standard: Standard;
  isCorrected: boolean;
  earlierZ: number;
  laterZ: number;
  zChange: number;
}

/**
 * Returns a function that compares earlier points with `later`, which is scored only once. Both
 * points get one standard and one kind of age, so that neither a change of standard nor the end of
 * age correction reads as growth. The standard is the one that `choice` shows for `later` if it
 * covers both, else one of Auto's; the result is undefined if none does.
 */
export function createComparator(later: SeriesPoint, choice: StandardChoice) {
  const { indicator, context } = later;
  const { baby } = context;
  const shownStandard = selectNearestTable(choice, indicator, later.age.days).standard;
  const tables = [...new Set([shownStandard, ...listChoiceStandards('auto')])].flatMap(
    (standard) => findTable(standard, indicator) ?? [],
  );
  const scoreLater = (ageDays: number) =>
    tables.map((table) => ({
      table,
      laterZ: computeTableZScore(table, baby.sex, ageDays, later.value),
    }));
  const actualDays = countDaysBetween(baby.birthDate, later.date);
  const actualScores = scoreLater(actualDays);
  const correctedScores = scoreLater(actualDays - getCorrectionDays(baby));

  return function compareWithEarlier(earlier: SeriesPoint): PointComparison | undefined {
    if (isPretermBirth(earlier)) return undefined;
    const { days, isCorrected } = earlier.age;
    for (const { table, laterZ } of isCorrected ? correctedScores : actualScores) {
      if (laterZ === undefined) continue;
      const earlierZ = computeTableZScore(table, baby.sex, days, earlier.value);
      if (earlierZ === undefined) continue;
      const zChange = laterZ - earlierZ;
      return { earlier, later, standard: table.standard, isCorrected, earlierZ, laterZ, zChange };
    }
    return undefined;
  };
}

export function comparePoints(
  earlier: SeriesPoint,
  later: SeriesPoint,
  choice: StandardChoice,
): PointComparison | undefined {
  return createComparator(later, choice)(earlier);
}
