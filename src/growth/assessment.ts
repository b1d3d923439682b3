import { isBornPreterm } from './age';
import { SAME_CURVE_Z_LIMIT, type PointComparison } from './comparison';
import { findCoverageLimit } from './coverage';
import { compareWithBirthWeight, isRegainOverdue, type NewbornWeight } from './firstWeeks';
import {
  findLargestChanges,
  listBaselines,
  type Direction,
  type RequiredPoints,
} from './longTermChange';
import { scorePoint, type CoveredScore } from './score';
import { selectDailyPoints, type SeriesPoint } from './series';
import { selectNearestTable } from './tableSelection';
import { computeTrend, type Trend } from './trend';
import type { StandardChoice } from './types';

/** In z. NICE guideline NG75 states its weight thresholds in centile spaces. */
const CENTILE_SPACES = { one: 0.67, two: 1.33, three: 2 };
const SMALL_AT_BIRTH_PERCENTILE = 9;
const LARGE_AT_BIRTH_PERCENTILE = 91;
export const LOW_WEIGHT_PERCENTILE = 2;

/** A move to another curve, or a tape reading that suggests one and needs repeating. */
export interface CurveChange {
  kind: Direction | 'unconfirmed';
  comparison: PointComparison;
  needsReview: boolean;
}

/** Everything that the trend card and the report say about one indicator. */
export interface Assessment {
  trend: Trend;
  change?: CurveChange;
  /** The latest score, if it lies beyond the outermost curves. */
  outlyingScore?: CoveredScore;
  isLowWeight: boolean;
  /** The latest weight, if it is below birth weight when that should have been regained. */
  overdueRegain?: NewbornWeight;
  /** `review` advises seeing a doctor or nurse; only `onCurve` may reassure. */
  status: 'onCurve' | 'neutral' | 'review';
}

function getWeightFallThreshold(context: SeriesPoint['context']): number {
  const { baby, birthWeightMeasurement } = context;
  const value = birthWeightMeasurement?.weightKg;
  if (value === undefined || isBornPreterm(baby)) return CENTILE_SPACES.two;

  const score = scorePoint({ context, indicator: 'weight', date: baby.birthDate, value }, 'auto');
  if (score.status !== 'scored') return CENTILE_SPACES.two;
  if (score.percentile < SMALL_AT_BIRTH_PERCENTILE) return CENTILE_SPACES.one;
  return score.percentile > LARGE_AT_BIRTH_PERCENTILE ? CENTILE_SPACES.three : CENTILE_SPACES.two;
}

/** Returns the change in z from which a review is advised; Infinity where none is. */
function getReviewThreshold({ indicator, context }: SeriesPoint, direction: Direction): number {
  if (indicator === 'head') return CENTILE_SPACES.two;
  if (direction === 'rise' || indicator === 'bmi') return Infinity;
  return indicator === 'weight' ? getWeightFallThreshold(context) : CENTILE_SPACES.two;
}

/** Returns the change that needs a review, or else the fall, or else the rise. */
function findLeadingChange(
  dailyPoints: readonly SeriesPoint[],
  choice: StandardChoice,
  requiredPoints: RequiredPoints,
): CurveChange | undefined {
  const { fall, rise } = findLargestChanges(dailyPoints, choice, requiredPoints);
  const changes = [fall, rise]
    .filter((change) => change !== undefined)
    .filter(({ magnitude }) => magnitude > SAME_CURVE_Z_LIMIT)
    .map(({ direction, magnitude, comparison }) => ({
      kind: direction,
      comparison,
      needsReview: magnitude >= getReviewThreshold(comparison.later, direction),
    }));
  return changes.find(({ needsReview }) => needsReview) ?? changes[0];
}

function getRecentChange(trend: Trend): CurveChange | undefined {
  if (trend.kind !== 'slow' && trend.kind !== 'fast') return undefined;
  const kind = trend.kind === 'slow' ? 'fall' : 'rise';
  return { kind, comparison: trend.comparison, needsReview: false };
}

function findCurveChange(
  dailyPoints: readonly SeriesPoint[],
  choice: StandardChoice,
  trend: Trend,
): CurveChange | undefined {
  const indicator = dailyPoints[0]?.indicator;
  const findChange = (requiredPoints: RequiredPoints) =>
    findLeadingChange(dailyPoints, choice, requiredPoints);
  if (indicator !== 'height' && indicator !== 'head')
    return findChange({ latestCount: 1, baselineCount: 1 }) ?? getRecentChange(trend);

  // A tape is noisy, so two readings must show a change against two others.
  const confirmedChange = findChange({ latestCount: 2, baselineCount: 2 });
  if (confirmedChange) return confirmedChange;

  // A short log cannot tell an outlying baseline from a real change.
  const baselineCount = listBaselines(dailyPoints).length > 2 ? 2 : 1;
  const change = findChange({ latestCount: 1, baselineCount }) ?? getRecentChange(trend);
  return change && { kind: 'unconfirmed', comparison: change.comparison, needsReview: false };
}

function getOutlyingScore(point: SeriesPoint, choice: StandardChoice): CoveredScore | undefined {
  const coveringChoice = findCoverageLimit(point, choice) ? 'auto' : choice;
  const score = scorePoint(point, coveringChoice);
  if (score.status !== 'scored') return undefined;
  const curves = selectNearestTable(coveringChoice, point.indicator, point.age.days).percentiles;
  const isOutlying =
    score.percentile < Math.min(...curves) || score.percentile > Math.max(...curves);
  return isOutlying ? score : undefined;
}

/** Combines the recent trend of `points` with their longer view and the latest percentile. */
export function assessGrowth(points: readonly SeriesPoint[], choice: StandardChoice): Assessment {
  const dailyPoints = selectDailyPoints(points);
  const latest = dailyPoints.at(-1);
  const trend = computeTrend(dailyPoints, choice);
  const change = findCurveChange(dailyPoints, choice, trend);
  const outlyingScore = latest && getOutlyingScore(latest, choice);
  const isLowWeight =
    latest?.indicator === 'weight' &&
    outlyingScore !== undefined &&
    outlyingScore.percentile < LOW_WEIGHT_PERCENTILE;

  const newbornWeight = latest && compareWithBirthWeight(latest);
  const overdueRegain = newbornWeight && isRegainOverdue(newbornWeight) ? newbornWeight : undefined;

  const findings = { trend, change, outlyingScore, isLowWeight, overdueRegain };
  if (change?.needsReview || isLowWeight || overdueRegain) return { ...findings, status: 'review' };
  const isOnCurve = trend.kind === 'normal' && !change && !outlyingScore;
  return { ...findings, status: isOnCurve ? 'onCurve' : 'neutral' };
}
