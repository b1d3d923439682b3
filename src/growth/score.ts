import { DAYS_PER_MONTH } from './age';
import { computeZScore, convertZScoreToPercentile } from './lms';
import { getLms, isAgeCovered } from './reference';
import type { Indicator, Sex, Standard, StandardChoice } from './types';

const AUTO_CDC_START_DAYS = 24 * DAYS_PER_MONTH;

export type Score =
  | { status: 'scored'; standard: Standard; z: number; percentile: number }
  | { status: 'outsideRange' | 'beforeDueDate'; standard: Standard };

export interface ScoreInput {
  standardChoice: StandardChoice;
  indicator: Indicator;
  sex: Sex;
  ageDays: number;
  /** In SI units. */
  value: number;
}

/** "auto" is WHO under 24 months and CDC from then on; head size returns to WHO where CDC ends. */
export function resolveStandard(
  standardChoice: StandardChoice,
  indicator: Indicator,
  ageDays: number,
): Standard {
  if (standardChoice !== 'auto') return standardChoice;
  if (ageDays < AUTO_CDC_START_DAYS) return 'WHO';
  return indicator === 'head' && !isAgeCovered('CDC', indicator, ageDays) ? 'WHO' : 'CDC';
}

export function scoreValue({ standardChoice, indicator, sex, ageDays, value }: ScoreInput): Score {
  const standard = resolveStandard(standardChoice, indicator, ageDays);
  if (ageDays < 0) return { status: 'beforeDueDate', standard };
  const lms = getLms({ standard, indicator, sex }, ageDays);
  if (!lms) return { status: 'outsideRange', standard };
  const z = computeZScore(value, lms);
  return { status: 'scored', standard, z, percentile: convertZScoreToPercentile(z) };
}
