import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { DAYS_PER_WEEK, getScoringAge, TERM_GESTATION_DAYS } from './age';
import {
  addDays,
  addMonths,
  countDaysBetween,
  toLocalNoon,
  type CalendarDate,
} from './calendarDate';
import { formatCount } from './labels';
import type { Child } from './types';

function countWholeMonths(start: CalendarDate, end: CalendarDate): number {
  const monthCount = differenceInCalendarMonths(toLocalNoon(end), toLocalNoon(start));
  return addMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}

function appendRemainder(text: string, count: number, unit: string): string {
  return count === 0 ? text : `${text} ${formatCount(count, unit)}`;
}

/** Formats an age in calendar units: "5 days", "7 weeks", "5 months 2 weeks", "3 years 2 months". */
export function formatAge(birthDate: CalendarDate, date: CalendarDate): string {
  // Travelling west on the day of birth can put today before `birthDate`.
  const days = Math.max(0, countDaysBetween(birthDate, date));
  if (days < 14) return formatCount(days, 'day');

  const months = countWholeMonths(birthDate, date);
  if (months < 3) return formatCount(Math.floor(days / DAYS_PER_WEEK), 'week');
  if (months < 12) {
    const extraDays = countDaysBetween(addMonths(birthDate, months), date);
    const extraWeeks = Math.floor(extraDays / DAYS_PER_WEEK);
    return appendRemainder(formatCount(months, 'month'), extraWeeks, 'week');
  }
  if (months < 24) return formatCount(months, 'month');
  return appendRemainder(formatCount(Math.floor(months / 12), 'year'), months % 12, 'month');
}

/** Like `formatAge`, but day 0 reads "At birth". */
export function formatEntryAge(birthDate: CalendarDate, date: CalendarDate): string {
  return date === birthDate ? 'At birth' : formatAge(birthDate, date);
}

/** Formats weeks plus days in the obstetric notation: "31+6 weeks". */
export function formatGestation(totalDays: number): string {
  return `${Math.floor(totalDays / DAYS_PER_WEEK)}+${totalDays % DAYS_PER_WEEK} weeks`;
}

/**
 * Labels the corrected age on `date` ("4 weeks corrected"), or the gestational age before the due
 * date ("34+0 weeks"). Returns undefined where the actual age is used.
 */
export function formatCorrectedAge(child: Child, date: CalendarDate): string | undefined {
  const age = getScoringAge(child, date);
  if (!age.isCorrected) return undefined;
  if (age.days < 0) return formatGestation(TERM_GESTATION_DAYS + age.days);
  return `${formatAge(addDays(date, -age.days), date)} corrected`;
}
