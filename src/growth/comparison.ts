import { getCorrectionDays } from './age';
import { countDaysBetween } from './calendarDate';
import { scoreValue, type Score } from './score';
import type { SeriesPoint } from './series';
import { getOtherStandard, type Standard } from './types';

/** The largest change in z that counts as following the same curve. */
export const SAME_CURVE_Z_LIMIT = 0.67;

export type CoveredScore = Extract<Score, { status: 'scored' }>;

export interface PointComparison {
  earlier: SeriesPoint;
  later: SeriesPoint;
  standard: Standard;
  isCorrected: boolean;
  earlierScore: CoveredScore;
  laterScore: CoveredScore;
  zChange: number;
}

/**
 * Scores two points on one standard and one kind of age, so that neither the switch to CDC nor the
 * end of age correction reads as growth. Uses `preferredStandard` if it covers both points, else
 * the other standard; returns undefined if neither does.
 */
export function comparePoints(
  earlier: SeriesPoint,
  later: SeriesPoint,
  preferredStandard: Standard,
): PointComparison | undefined {
  const { baby } = later.context;
  const { isCorrected } = earlier.age;
  const correctionDays = isCorrected ? getCorrectionDays(baby) : 0;
  const scorePoint = ({ indicator, date, value }: SeriesPoint, standard: Standard) => {
    const ageDays = countDaysBetween(baby.birthDate, date) - correctionDays;
    return scoreValue({ standardChoice: standard, indicator, sex: baby.sex, ageDays, value });
  };

  for (const standard of [preferredStandard, getOtherStandard(preferredStandard)]) {
    const earlierScore = scorePoint(earlier, standard);
    const laterScore = scorePoint(later, standard);
    if (earlierScore.status === 'scored' && laterScore.status === 'scored') {
      const zChange = laterScore.z - earlierScore.z;
      return { earlier, later, standard, isCorrected, earlierScore, laterScore, zChange };
    }
  }
  return undefined;
}
