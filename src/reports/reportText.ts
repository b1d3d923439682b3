import { select, t } from '@lingui/core/macro';
import { getGestationDays } from '../growth/age';
import type { CalendarDate } from '../growth/calendarDate';
import { listOuterPoints, listSeriesStandards } from '../growth/coverage';
import type { GrowthSeries } from '../growth/series';
import { INDICATORS, type Indicator } from '../growth/types';
import type { Baby } from '../records/schemas';
import { formatGestation } from '../text/ageText';
import type { Formatter } from '../text/formatter';
import { getStandardTitle, listCoverageLimits } from '../text/standardText';

export interface ReportInput {
  baby: Baby;
  series: GrowthSeries;
  formatter: Formatter;
  today: CalendarDate;
}

export function listLoggedIndicators({ series }: ReportInput): Indicator[] {
  return INDICATORS.filter((indicator) => series.points[indicator].length > 0);
}

export function describeBirth({ baby, formatter }: ReportInput): string {
  const { sex, name } = baby;
  const date = formatter.formatDate(baby.birthDate, 'long');
  const gestationDays = getGestationDays(baby);
  if (gestationDays === undefined)
    return select(sex, {
      female: `${name}. Girl, born ${date}.`,
      other: `${name}. Boy, born ${date}.`,
    });
  const gestation = formatGestation(gestationDays);
  return select(sex, {
    female: `${name}. Girl, born ${date} at ${gestation}.`,
    other: `${name}. Boy, born ${date} at ${gestation}.`,
  });
}

/** Names the standards that the log uses, and where its figures come from. */
export function createFootnote({ series }: ReportInput): string {
  const titles = listSeriesStandards(series).map(getStandardTitle).join(' · ');
  const outerPoints = Object.values(series.points).flatMap(listOuterPoints);
  return [
    ...(titles ? [t`Percentiles by the LMS method: ${titles}.`] : []),
    ...(outerPoints.some(({ age }) => age.isCorrected)
      ? [t`Age is corrected for the early birth until 2 years.`]
      : []),
    ...listCoverageLimits(outerPoints, series.context.standardChoice).map((limit) => `${limit}.`),
    t`Entered by the family in Inchling. Not medical advice.`,
  ].join(' ');
}

/** Formats in metric units, which dosing needs, and then in the family's units if they differ. */
export function formatInBothUnits(
  formatter: Formatter,
  formatText: (formatter: Formatter) => string | undefined,
): string[] {
  const texts = [formatter.withOptions({ units: 'SI' }), formatter].flatMap(
    (each) => formatText(each) ?? [],
  );
  return [...new Set(texts)];
}

export function listValueTexts(
  indicator: Indicator,
  siValue: number,
  formatter: Formatter,
): string[] {
  return formatInBothUnits(formatter, (each) => each.formatValue(indicator, siValue));
}

/** Keeps only letters and digits, so the result is never a path. */
export function createFileName(
  { baby, today }: ReportInput,
  extension: string,
  subject = t({ message: 'growth', context: 'Part of a file name' }),
): string {
  const words = `${baby.name} ${subject}`.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, today].join('-')}.${extension}`;
}
