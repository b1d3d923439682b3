import { countDaysBetween, type CalendarDate } from './calendarDate';
import type { GrowthBaby } from './types';

export const DAYS_PER_WEEK = 7;
export const DAYS_PER_MONTH = 30.4375;
export const DAYS_PER_YEAR = 12 * DAYS_PER_MONTH;
export const NEWBORN_PERIOD_DAYS = 28;
export const TERM_GESTATION_DAYS = 40 * DAYS_PER_WEEK;

const PRETERM_LIMIT_WEEKS = 37;
export const CORRECTION_END_DAYS = 24 * DAYS_PER_MONTH;

/** The age at which a value is looked up in a reference table. */
export interface ScoringAge {
  /** Negative when a corrected age precedes the due date. */
  days: number;
  isCorrected: boolean;
}

export function isPreterm(gestationWeeks: number): boolean {
  return gestationWeeks < PRETERM_LIMIT_WEEKS;
}

export function isBornPreterm({ gestationWeeks }: GrowthBaby): boolean {
  return gestationWeeks !== undefined && isPreterm(gestationWeeks);
}

export function getGestationDays({
  gestationWeeks,
  gestationDays = 0,
}: GrowthBaby): number | undefined {
  return gestationWeeks && gestationWeeks * DAYS_PER_WEEK + gestationDays;
}

/** Returns the days from birth to the due date, or 0 if `baby` does not use corrected age. */
export function getCorrectionDays(baby: GrowthBaby): number {
  const gestationDays = getGestationDays(baby);
  if (gestationDays === undefined || !isBornPreterm(baby) || baby.usesCorrectedAge === false)
    return 0;
  return TERM_GESTATION_DAYS - gestationDays;
}

/** Correction applies until 24 months of actual age. */
export function getScoringAge(baby: GrowthBaby, date: CalendarDate): ScoringAge {
  const actualDays = countDaysBetween(baby.birthDate, date);
  const correctionDays = actualDays < CORRECTION_END_DAYS ? getCorrectionDays(baby) : 0;
  return { days: actualDays - correctionDays, isCorrected: correctionDays > 0 };
}
