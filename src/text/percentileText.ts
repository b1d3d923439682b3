import { t } from '@lingui/core/macro';
import { DAYS_PER_YEAR, NEWBORN_PERIOD_DAYS, TERM_GESTATION_DAYS } from '../growth/age';
import { addDays, countDaysBetween } from '../growth/calendarDate';
import { findCoverageLimit } from '../growth/coverage';
import { scoreOnTable, scorePoint, type Score } from '../growth/score';
import type { SeriesPoint } from '../growth/series';
import { selectNearestTable } from '../growth/tableSelection';
import type { Standard, StandardChoice } from '../growth/types';
import { scoreWeightForHeight } from '../growth/weightForHeight';
import { formatAge, formatCorrectedAge, formatDayCount, formatGestation } from './ageText';
import type { Formatter } from './formatter';
import { getChartTypeLabel } from './labels';
import { describeRankAmongPeers } from './peerText';
import {
  describeCoverageLimit,
  describeScore,
  getStandardName,
  getStandardTitle,
} from './standardText';

export interface Explanation {
  summary: string;
  /** Present if the standard or the kind of age differs from that of the previous value. */
  transition: string | undefined;
  facts: { label: string; text: string }[];
  notes: string[];
}

function summarizeScore(
  point: SeriesPoint,
  score: Score,
  choice: StandardChoice,
  formatter: Formatter,
): string {
  const { age, indicator, context } = point;
  if (score.status === 'scored') {
    const rank = describeRankAmongPeers(indicator, context.baby.sex, score.percentile);
    if (age.days < 0)
      return t`${rank} The comparison is with preterm babies of the same gestational age.`;
    return age.isCorrected ? t`${rank} The comparison is by corrected age.` : rank;
  }
  const gestation = formatGestation(TERM_GESTATION_DAYS + age.days);
  if (score.status === 'beforeDueDate') {
    const dueDate = formatter.formatDate(addDays(point.date, -age.days));
    return t`Measured at ${gestation}. This percentile starts on the due date, ${dueDate}.`;
  }
  const limit = findCoverageLimit(point, choice);
  return limit
    ? t`${{ limit: describeCoverageLimit(limit) }}. There is no percentile at this age.`
    : t`Born at ${gestation}. The curves describe growth after birth, not size at an early birth, so this entry has no percentile.`;
}

function findPreviousDatePoint(point: SeriesPoint): SeriesPoint | undefined {
  let { previous } = point;
  while (previous?.date === point.date) previous = previous.previous;
  return previous;
}

function describeScoringChange(
  previousStandard: Standard,
  standard: Standard,
  hasCorrectionEnded: boolean,
): string {
  const from = getStandardName(previousStandard);
  const to = getStandardName(standard);
  if (previousStandard === standard)
    return t`Age was corrected for the entry before, and no longer is. This alone moves the percentile.`;
  return hasCorrectionEnded
    ? t`Since the entry before, ${to} has taken over from ${from} and age is no longer corrected. This alone moves the percentile.`
    : t`Since the entry before, ${to} has taken over from ${from}. This alone moves the percentile.`;
}

function describeTransition(
  point: SeriesPoint,
  score: Score,
  choice: StandardChoice,
  formatter: Formatter,
): string | undefined {
  const previous = findPreviousDatePoint(point);
  const previousScore = previous && scorePoint(previous, choice);
  if (!previous || previousScore?.status !== 'scored' || score.status !== 'scored')
    return undefined;
  const hasCorrectionEnded = previous.age.isCorrected && !point.age.isCorrected;
  if (previousScore.standard === score.standard && !hasCorrectionEnded) return undefined;

  const sentences = [
    describeScoringChange(previousScore.standard, score.standard, hasCorrectionEnded),
  ];
  const previousTable = selectNearestTable(choice, point.indicator, previous.age.days);
  const ageDays = previous.age.days + countDaysBetween(previous.date, point.date);
  const scoreAsBefore = scoreOnTable(previousTable, point.context.baby.sex, ageDays, point.value);
  if (scoreAsBefore.status === 'scored')
    sentences.push(
      t`Scored as before, this value would be ${{ percentile: formatter.formatScore(scoreAsBefore) }}.`,
    );
  return sentences.join(' ');
}

function listNotes({ indicator, age }: SeriesPoint, score: Score): string[] {
  const notes: string[] = [];
  if (score.standard === 'INTERGROWTH')
    notes.push(t`A neonatal unit’s chart may differ. WHO takes over on the due date.`);
  else if (age.isCorrected)
    notes.push(t`Corrected age counts from the due date until the second birthday.`);
  if (indicator === 'height')
    notes.push(t`Height is taken lying down under two, and standing from two.`);
  if (indicator === 'bmi' && age.days < 2 * DAYS_PER_YEAR)
    notes.push(t`Under two, doctors use weight-for-length in place of BMI.`);
  return notes;
}

function describeAgeUsed({ age, date, context: { baby } }: SeriesPoint): string {
  const ageText = formatCorrectedAge(baby, date) ?? formatAge(baby.birthDate, date);
  return age.days <= NEWBORN_PERIOD_DAYS ? ageText : `${ageText}\n${formatDayCount(age.days)}`;
}

function listFacts(point: SeriesPoint, score: Score, formatter: Formatter): Explanation['facts'] {
  const facts = [
    { label: t`Measured`, text: formatter.formatDate(point.date) },
    { label: t`Age used`, text: describeAgeUsed(point) },
  ];
  if (score.status === 'scored') {
    facts.push(
      { label: t`Standard`, text: getStandardTitle(score.standard) },
      { label: t`Z-score`, text: formatter.formatSignedNumber(score.z, 2) },
    );
  }
  const weightForHeight = scoreWeightForHeight(point);
  if (weightForHeight?.score.status === 'scored') {
    facts.push({
      label: getChartTypeLabel(weightForHeight.table.chartType),
      text: describeScore(weightForHeight.score, formatter),
    });
  }
  return facts;
}

/** Explains the score of `point` in a parent's words, with everything that went into it. */
export function explainPoint(
  point: SeriesPoint,
  formatter: Formatter,
  choice = point.context.standardChoice,
): Explanation {
  const score = scorePoint(point, choice);
  return {
    summary: summarizeScore(point, score, choice, formatter),
    transition: describeTransition(point, score, choice, formatter),
    facts: listFacts(point, score, formatter),
    notes: listNotes(point, score),
  };
}
