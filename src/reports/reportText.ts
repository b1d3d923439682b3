import { DAYS_PER_WEEK } from '../growth/age';
import type { CalendarDate } from '../growth/calendarDate';
import type { GrowthSeries, SeriesPoint } from '../growth/series';
import type { Baby } from '../records/schemas';
import { formatGestation } from '../text/ageText';
import type { Formatter } from '../text/formatter';
import { getSexLabel, STANDARD_TITLES } from '../text/labels';

export interface ReportInput {
  baby: Baby;
  series: GrowthSeries;
  formatter: Formatter;
  today: CalendarDate;
}

export const REPORT_FOOTNOTE = `Percentiles: ${STANDARD_TITLES.WHO} and ${STANDARD_TITLES.CDC}, by the LMS method. Entered by the family in Inchling. Not medical advice.`;

export function describeBirth({ baby, formatter }: ReportInput): string {
  const { sex, birthDate, gestationWeeks, gestationDays = 0 } = baby;
  const birth = `${getSexLabel(sex)}, born ${formatter.formatDate(birthDate, 'long')}`;
  return gestationWeeks
    ? `${birth} at ${formatGestation(gestationWeeks * DAYS_PER_WEEK + gestationDays)}`
    : birth;
}

/** "P63.1 WHO", or the reason why `point` has no percentile. */
export function describeScore({ score }: SeriesPoint, formatter: Formatter): string {
  const text = formatter.formatScore(score);
  return score.status === 'scored' ? `${text} ${score.standard}` : text;
}

/** Keeps only the letters and digits of the baby's name, so the result is never a path. */
export function createFileName({ baby, today }: ReportInput, extension: string): string {
  const words = baby.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, 'growth', today].join('-')}.${extension}`;
}
