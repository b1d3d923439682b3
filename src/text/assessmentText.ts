import { select, t } from '@lingui/core/macro';
import type { Assessment } from '../growth/assessment';
import type { CalendarDate } from '../growth/calendarDate';
import type { PointComparison } from '../growth/comparison';
import { createScore, type CoveredScore } from '../growth/score';
import { MIN_INTERVAL_DAYS, type Trend } from '../growth/trend';
import type { Sex } from '../growth/types';
import { formatInterval } from './ageText';
import { describeNewbornWeight } from './firstWeeksText';
import { Formatter, isPercentileClamped } from './formatter';
import { isOutdated } from './latestValueText';
import { getStandardName } from './standardText';

export interface AssessmentText {
  headline: string;
  sentences: string[];
  /** The recent trend with its period: "Last 30 days: normal". */
  chip: string | undefined;
}

/** Adds z where the percentile no longer moves: "P<0.1 (z -3.40)". */
function formatScoreWithZ(score: CoveredScore, formatter: Formatter): string {
  const percentile = formatter.formatScore(score);
  const z = formatter.formatSignedNumber(score.z, 2);
  return isPercentileClamped(score.percentile) ? t`${percentile} (z\u00a0${z})` : percentile;
}

function getHeadline({ trend, change, outlyingScore, isLowWeight }: Assessment, sex: Sex): string {
  const hasLeadingChange = change?.needsReview || !isLowWeight;
  if (change && hasLeadingChange) {
    return {
      fall: t`Moving to a lower curve`,
      rise: t`Moving to a higher curve`,
      unconfirmed: t`Measure again`,
    }[change.kind];
  }
  if (outlyingScore)
    return outlyingScore.z < 0 ? t`Below the lowest curve` : t`Above the highest curve`;
  if (trend.kind === 'unknown') return t`No trend yet`;
  return select(sex, { female: 'Following her curve', other: 'Following his curve' });
}

function describeComparison(
  comparison: PointComparison,
  formatter: Formatter,
  today: CalendarDate,
): string {
  const { earlier, earlierZ, laterZ, isCorrected } = comparison;
  const from = formatScoreWithZ(createScore(comparison.standard, earlierZ), formatter);
  const to = formatScoreWithZ(createScore(comparison.standard, laterZ), formatter);
  const standard = getStandardName(comparison.standard);
  const date = formatter.formatShortDate(earlier.date, today);
  return isCorrected
    ? t`From ${from} to ${to} since ${date} (${standard}, corrected age).`
    : t`From ${from} to ${to} since ${date} (${standard}).`;
}

function describeMissingTrend(
  trend: Trend,
  formatter: Formatter,
  today: CalendarDate,
): string | undefined {
  if (trend.kind !== 'unknown') return undefined;
  switch (trend.reason) {
    case 'noPoints':
      return t`A trend needs two measurements at least ${MIN_INTERVAL_DAYS} days apart.`;
    case 'notCovered':
      return t`A trend needs two measurements that one standard covers, and none covers the latest two.`;
    default: {
      const date = formatter.formatShortDate(trend.startDate, today);
      return trend.reason === 'tooRecent'
        ? t`A trend needs ${MIN_INTERVAL_DAYS} days between measurements: add one from ${date} on.`
        : t`A trend needs two measurements ${MIN_INTERVAL_DAYS} days apart, from the due date (${date}) on.`;
    }
  }
}

function describeOutlyingScore(outlyingScore: CoveredScore, formatter: Formatter): string {
  const score = formatScoreWithZ(outlyingScore, formatter);
  const standard = getStandardName(outlyingScore.standard);
  return outlyingScore.z < 0
    ? t`The latest value, ${score}, is below the lowest ${standard} curve.`
    : t`The latest value, ${score}, is above the highest ${standard} curve.`;
}

/** Explains why `outlyingScore` differs from the latest percentile of `comparison`, if it does. */
function describeScoringGap(
  comparison: PointComparison,
  outlyingScore: CoveredScore,
): string | undefined {
  const from = getStandardName(comparison.standard);
  const to = getStandardName(outlyingScore.standard);
  if (from !== to) return t`The change from ${from} to ${to} alone moves the percentile.`;
  const hasCorrectionEnded = comparison.isCorrected && !comparison.later.age.isCorrected;
  return hasCorrectionEnded ? t`The end of age correction alone moves the percentile.` : undefined;
}

function describeChip(trend: Trend, formatter: Formatter, today: CalendarDate) {
  if (trend.kind === 'unknown') return undefined;
  const { earlier, later } = trend.comparison;
  const period = formatInterval(earlier.date, later.date);
  const { kind } = trend;
  if (!isOutdated(later.date, today))
    return select(kind, {
      slow: `Last ${period}: slow`,
      fast: `Last ${period}: fast`,
      other: `Last ${period}: normal`,
    });
  const date = formatter.formatShortDate(later.date, today);
  return select(kind, {
    slow: `${period} to ${date}: slow`,
    fast: `${period} to ${date}: fast`,
    other: `${period} to ${date}: normal`,
  });
}

export function describeAssessment(
  assessment: Assessment,
  sex: Sex,
  formatter: Formatter,
  today: CalendarDate,
): AssessmentText {
  const { trend, change, outlyingScore, overdueRegain, status } = assessment;
  const comparison =
    change?.comparison ?? (trend.kind === 'unknown' ? undefined : trend.comparison);
  const sentences = [
    comparison && describeComparison(comparison, formatter, today),
    // Advice to see a doctor must not follow advice to wait for a trend.
    !comparison && status !== 'review' && describeMissingTrend(trend, formatter, today),
    change?.kind === 'unconfirmed' &&
      t`A tape is easily off, so a change counts once repeated readings show it.`,
    outlyingScore && describeOutlyingScore(outlyingScore, formatter),
    // Beside a real change, this would seem to explain it.
    !change && outlyingScore && comparison && describeScoringGap(comparison, outlyingScore),
    status === 'review' &&
      select(sex, {
        female: 'Worth showing to her doctor or nurse.',
        other: 'Worth showing to his doctor or nurse.',
      }),
  ];
  return {
    headline: overdueRegain
      ? describeNewbornWeight(overdueRegain, formatter)
      : getHeadline(assessment, sex),
    sentences: sentences.filter((sentence) => typeof sentence === 'string'),
    chip: describeChip(trend, formatter, today),
  };
}
