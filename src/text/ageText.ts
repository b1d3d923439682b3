import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { DAYS_PER_WEEK, getScoringAge, TERM_GESTATION_DAYS } from '../growth/age';
import {
  addDays,
  addMonths,
  countDaysBetween,
  toLocalNoon,
  type CalendarDate,
} from '../growth/calendarDate';
import type { GrowthBaby } from '../growth/types';
import { formatCount } from './labels';

function countWholeMonths(start: CalendarDate, end: CalendarDate): number {
  const monthCount = differenceInCalendarMonths(toLocalNoon(end), toLocalNoon(start));
  return addMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}

const ABBREVIATIONS = { day: 'd', week: 'wk', month: 'mo', year: 'yr' };

type AgePart = [count: number, unit: keyof typeof ABBREVIATIONS];

/** "short" abbreviates an age that has two parts: "5 mo 2 wk". */
type AgeStyle = 'long' | 'short';

function splitAge(birthDate: CalendarDate, date: CalendarDate): [AgePart, AgePart?] {
  // Travelling west on the day of birth can put today before `birthDate`.
  const days = Math.max(0, countDaysBetween(birthDate, date));
  if (days < 14) return [[days, 'day']];

  const months = countWholeMonths(birthDate, date);
  if (months < 3) return [[Math.floor(days / DAYS_PER_WEEK), 'week']];
  if (months < 12) {
    const extraDays = countDaysBetween(addMonths(birthDate, months), date);
    // "4 weeks" would read as a further month.
    const extraWeeks = Math.min(3, Math.floor(extraDays / DAYS_PER_WEEK));
    return [
      [months, 'month'],
      [extraWeeks, 'week'],
    ];
  }
  if (months < 24) return [[months, 'month']];
  return [
    [Math.floor(months / 12), 'year'],
    [months % 12, 'month'],
  ];
}

/** Formats an age in calendar units: "5 days", "7 weeks", "5 months 2 weeks", "3 years 2 months". */
export function formatAge(
  birthDate: CalendarDate,
  date: CalendarDate,
  style: AgeStyle = 'long',
): string {
  const [major, minor] = splitAge(birthDate, date);
  if (!minor || minor[0] === 0) return formatCount(...major);
  return [major, minor]
    .map(([count, unit]) =>
      style === 'short' ? `${count} ${ABBREVIATIONS[unit]}` : formatCount(count, unit),
    )
    .join(' ');
}

/** Longer intervals are stated in months and years. */
const MAX_INTERVAL_IN_DAYS = 91;

/** The time from `start` to `end`: "30 days", "4 months", "5 mo 2 wk". */
export function formatInterval(start: CalendarDate, end: CalendarDate): string {
  const days = countDaysBetween(start, end);
  return days <= MAX_INTERVAL_IN_DAYS ? formatCount(days, 'day') : formatAge(start, end, 'short');
}

/** Like `formatAge`, but day 0 reads "At birth". */
export function formatMeasurementAge(
  birthDate: CalendarDate,
  date: CalendarDate,
  style?: AgeStyle,
): string {
  return date === birthDate ? 'At birth' : formatAge(birthDate, date, style);
}

/** Formats weeks plus days in the obstetric notation: "31+6 weeks". */
export function formatGestation(totalDays: number): string {
  return `${Math.floor(totalDays / DAYS_PER_WEEK)}+${totalDays % DAYS_PER_WEEK} weeks`;
}

/**
 * Labels the corrected age on `date` ("4 weeks corrected"), or the gestational age before the due
 * date ("34+0 weeks"). Returns undefined where the actual age is used.
 */
export function formatCorrectedAge(baby: GrowthBaby, date: CalendarDate, style?: AgeStyle) {
  const age = getScoringAge(baby, date);
  if (!age.isCorrected) return undefined;
  if (age.days < 0) return formatGestation(TERM_GESTATION_DAYS + age.days);
  return `${formatAge(addDays(date, -age.days), date, style)} corrected`;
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
