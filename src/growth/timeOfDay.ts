import { formatISO } from 'date-fns/formatISO';
import { toLocalNoon, type CalendarDate } from './calendarDate';

/** A local wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

/** A date without a daylight-saving transition, so every time of day exists on it. */
const UNIFORM_DATE = '2021-01-05';

export function splitTimeOfDay(time: TimeOfDay) {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return formatISO(instant, { representation: 'time' }).slice(0, 5);
}

export function toLocalInstant(date: CalendarDate, time: TimeOfDay): Date {
  const { hour, minute } = splitTimeOfDay(time);
  return new Date(toLocalNoon(date).setHours(hour, minute));
}

/** Returns a Date that only carries `time`, for pickers and formatters. */
export function toTimePickerValue(time: TimeOfDay): Date {
  return toLocalInstant(UNIFORM_DATE, time);
}
