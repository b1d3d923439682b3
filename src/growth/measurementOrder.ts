import { toCalendarDate } from './calendarDate';
import type { GrowthMeasurement } from './types';

/** By code unit, so the result is the same in every locale. */
export function compareStrings(first: string, second: string): number {
  return first === second ? 0 : first < second ? -1 : 1;
}

/** A total order of saved measurements: by date, creation time and id. Unsaved ones end their date. */
export function compareMeasurements(first: GrowthMeasurement, second: GrowthMeasurement): number {
  if (first.date !== second.date) return compareStrings(first.date, second.date);
  if (first.createdAt === undefined || second.createdAt === undefined)
    return Number(first.createdAt === undefined) - Number(second.createdAt === undefined);
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

/** Whether `createdAt` falls on the measurement's date here, and so tells when it was taken. */
export function isLoggedOnItsDate({ date, createdAt }: GrowthMeasurement): boolean {
  return createdAt !== undefined && toCalendarDate(new Date(createdAt)) === date;
}
