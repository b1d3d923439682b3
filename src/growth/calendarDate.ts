import { addDays as addLocalDays } from 'date-fns/addDays';
import { addMonths as addLocalMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';

/** A calendar day as `YYYY-MM-DD`, with no time zone. String order equals date order. */
export type CalendarDate = string;

export const MILLISECONDS_PER_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;

export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  // Depending on the engine, February 30 or month 13 parses to another date or to NaN.
  const parsed = new Date(text);
  return (
    parsed.getUTCMonth() + 1 === Number(text.slice(5, 7)) &&
    parsed.getUTCDate() === Number(text.slice(8))
  );
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local noon on `date`; no daylight-saving change moves noon to another day. */
export function toLocalNoon(date: CalendarDate): Date {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(Number(date.slice(0, 4)), monthIndex, Number(date.slice(8)), 12);
}

/** Negative when `end` precedes `start`. Date-only strings parse as UTC, so days are uniform. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addLocalDays(toLocalNoon(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addLocalMonths(toLocalNoon(date), monthCount));
}

export function countWholeMonths(start: CalendarDate, end: CalendarDate): number {
  const monthCount = differenceInCalendarMonths(toLocalNoon(end), toLocalNoon(start));
  return addMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}
