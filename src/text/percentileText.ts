import { DAYS_PER_MONTH, NEWBORN_PERIOD_DAYS, TERM_GESTATION_DAYS } from '../growth/age';
import { addDays } from '../growth/calendarDate';
import type { SeriesPoint } from '../growth/series';
import type { Indicator } from '../growth/types';
import { formatAge, formatCorrectedAge, formatGestation } from './ageText';
import type { Formatter } from './formatter';
import { getSexLabel, POSSESSIVE_PRONOUNS, STANDARD_TITLES } from './labels';
import { describeCoverage } from './standardText';

const TWO_YEARS_IN_DAYS = 24 * DAYS_PER_MONTH;

const COMPARATIVES: Record<Indicator, { more: string; less: string }> = {
  weight: { more: 'Heavier', less: 'Lighter' },
  height: { more: 'Taller', less: 'Shorter' },
  head: { more: 'A larger head', less: 'A smaller head' },
  bmi: { more: 'A higher BMI', less: 'A lower BMI' },
};

export interface Explanation {
  summary: string;
  facts: { label: string; text: string }[];
  notes: string[];
}

function describePercentile({ indicator, context }: SeriesPoint, percentile: number): string {
  const { sex } = context.baby;
  const { more, less } = COMPARATIVES[indicator];
  const peers = `100 ${getSexLabel(sex).toLowerCase()}s ${POSSESSIVE_PRONOUNS[sex]} age`;
  if (percentile < 1) return `${less} than over 99 of ${peers}.`;
  if (percentile > 99) return `${more} than over 99 of ${peers}.`;
  return `${more} than about ${Math.round(percentile)} of ${peers}.`;
}

function summarizeScore(point: SeriesPoint, formatter: Formatter): string {
  const { score, age, indicator } = point;
  if (score.status === 'scored') return describePercentile(point, score.percentile);
  if (score.status === 'beforeDueDate') {
    const gestation = formatGestation(TERM_GESTATION_DAYS + age.days);
    const dueDate = formatter.formatDate(addDays(point.date, -age.days));
    return `Measured at ${gestation}. Percentiles start on the due date, ${dueDate}.`;
  }
  return `${describeCoverage(score.standard, indicator)} There is no percentile at this age.`;
}

function listNotes({ indicator, age }: SeriesPoint): string[] {
  const notes: string[] = [];
  if (age.isCorrected)
    notes.push('Corrected age counts from the due date until the second birthday.');
  if (indicator === 'height')
    notes.push('Height is taken lying down under two, and standing from two.');
  if (indicator === 'bmi' && age.days < TWO_YEARS_IN_DAYS)
    notes.push('BMI is not used for screening under two.');
  return notes;
}

/** Explains the score of `point` in a parent's words, with everything that went into it. */
export function explainPoint(point: SeriesPoint, formatter: Formatter): Explanation {
  const { score, age, date } = point;
  const { baby } = point.context;
  const ageText = formatCorrectedAge(baby, date) ?? formatAge(baby.birthDate, date);
  const facts = [
    { label: 'Measured', text: formatter.formatDate(date) },
    {
      label: 'Age used',
      text:
        age.days <= NEWBORN_PERIOD_DAYS
          ? ageText
          : `${ageText}\n${formatter.formatNumber(age.days)} days`,
    },
    { label: 'Standard', text: STANDARD_TITLES[score.standard] },
  ];
  if (score.status === 'scored')
    facts.push({ label: 'Z-score', text: formatter.formatSignedNumber(score.z, 2) });
  return { summary: summarizeScore(point, formatter), facts, notes: listNotes(point) };
}
