import { plural, t } from '@lingui/core/macro';
import {
  DAYS_PER_WEEK,
  getScoringAge,
  NEWBORN_PERIOD_DAYS,
  TERM_GESTATION_DAYS,
} from '../growth/age';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countWholeMonths,
  type CalendarDate,
} from '../growth/calendarDate';
import type { GrowthBaby } from '../growth/types';

/** "short" abbreviates an age that has two parts: "5 mo 2 wk". */
type AgeStyle = 'long' | 'short';

export const formatDayCount = (days: number) => plural(days, { one: '# day', other: '# days' });
const formatWeekCount = (weeks: number) => plural(weeks, { one: '# week', other: '# weeks' });
const formatMonthCount = (months: number) => plural(months, { one: '# month', other: '# months' });

function formatMonthsAndWeeks(months: number, weeks: number, style: AgeStyle): string {
  if (weeks === 0) return formatMonthCount(months);
  if (style === 'short') return t`${months} mo ${weeks} wk`;
  return t`${plural(months, { one: '# month', other: '# months' })} ${plural(weeks, { one: '# week', other: '# weeks' })}`;
}

function formatYearsAndMonths(years: number, months: number, style: AgeStyle): string {
  if (months === 0) return plural(years, { one: '# year', other: '# years' });
  if (style === 'short') return t`${years} yr ${months} mo`;
  return t`${plural(years, { one: '# year', other: '# years' })} ${plural(months, { one: '# month', other: '# months' })}`;
}

/** Formats an age in calendar units: "5 days", "7 weeks", "5 months 2 weeks", "3 years 2 months". */
export function formatAge(
  birthDate: CalendarDate,
  date: CalendarDate,
  style: AgeStyle = 'long',
): string {
  // Travelling west on the day of birth can put today before `birthDate`.
  const days = Math.max(0, countDaysBetween(birthDate, date));
  if (days <= NEWBORN_PERIOD_DAYS) return formatDayCount(days);

  const months = countWholeMonths(birthDate, date);
  if (months < 3) return formatWeekCount(Math.floor(days / DAYS_PER_WEEK));
  if (months < 12) {
    const extraDays = countDaysBetween(addMonths(birthDate, months), date);
    // "4 weeks" would read as a further month.
    return formatMonthsAndWeeks(months, Math.min(3, Math.floor(extraDays / DAYS_PER_WEEK)), style);
  }
  if (months < 24) return formatMonthCount(months);
  return formatYearsAndMonths(Math.floor(months / 12), months % 12, style);
}

/** Longer intervals are stated in months and years. */
const MAX_INTERVAL_IN_DAYS = 91;

/** The time from `start` to `end`: "30 days", "4 months", "5 mo 2 wk". */
export function formatInterval(start: CalendarDate, end: CalendarDate): string {
  const days = countDaysBetween(start, end);
  return days <= MAX_INTERVAL_IN_DAYS ? formatDayCount(days) : formatAge(start, end, 'short');
}

/** Like `formatAge`, but day 0 reads "At birth". */
export function formatMeasurementAge(
  birthDate: CalendarDate,
  date: CalendarDate,
  style?: AgeStyle,
): string {
  return date === birthDate ? t`At birth` : formatAge(birthDate, date, style);
}

/** Formats weeks plus days in the obstetric notation: "31+6 weeks". */
export function formatGestation(totalDays: number): string {
  const weeks = Math.floor(totalDays / DAYS_PER_WEEK);
  const days = totalDays % DAYS_PER_WEEK;
  return t`${weeks}+${days} weeks`;
}

/**
 * Labels the corrected age on `date` ("6 weeks corrected"), or the gestational age before the due
 * date ("34+0 weeks gestation"). Returns undefined where the actual age is used.
 */
export function formatCorrectedAge(baby: GrowthBaby, date: CalendarDate, style?: AgeStyle) {
  const age = getScoringAge(baby, date);
  if (!age.isCorrected) return undefined;
  if (age.days < 0)
    return t`${{ weeksAndDays: formatGestation(TERM_GESTATION_DAYS + age.days) }} gestation`;
  const correctedAge = formatAge(addDays(date, -age.days), date, style);
  return t`${correctedAge} corrected`;
}

/** The actual age on `date`, followed by the corrected or gestational age where one is used. */
export function listAges(
  baby: GrowthBaby,
  date: CalendarDate,
  style: AgeStyle = 'short',
): string[] {
  return [
    formatMeasurementAge(baby.birthDate, date, style),
    formatCorrectedAge(baby, date, 'short'),
  ].filter((age) => age !== undefined);
}

/** The age `today`, with the corrected or gestational age on a second line where one is used. */
export function formatCurrentAges(baby: GrowthBaby, today: CalendarDate): string {
  return [formatAge(baby.birthDate, today), formatCorrectedAge(baby, today, 'short')]
    .filter(Boolean)
    .join('\n');
}
