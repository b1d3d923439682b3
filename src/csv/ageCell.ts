import { DAYS_PER_MONTH, DAYS_PER_WEEK } from '../growth/age';
import { addDays, addMonths, type CalendarDate } from '../growth/calendarDate';
import { parseNumber } from '../growth/parseNumber';
import { normalizeWords } from './vocabulary';

export const AGE_UNITS = ['days', 'weeks', 'months', 'years'] as const;
export type AgeUnit = (typeof AGE_UNITS)[number];

const AGE_UNIT_PATTERNS: Record<AgeUnit, RegExp> = {
  days: /^(d|days?|dias?|j|jours?|tag(en?)?)$/,
  weeks: /^(w|wks?|weeks?|sem|semanas?|semaines?|wochen?)$/,
  months: /^(m|mos?|mths?|months?|mes(es)?|mois|monat(en?)?)$/,
  years: /^(y|yrs?|years?|anos?|ans?|annees?|jahr(en?)?)$/,
};
const BIRTH_PATTERN = /^((at )?birth|born|newborn|nacimiento|naissance|geburt)$/i;
/** A number and the word after it, if any. */
const AGE_PART_PATTERN = /(\d{1,4}(?:[.,]\d+)?)(?!\d)\s*(\p{L}*)\.?\s*/gu;
const MAX_AGE_MONTHS = 1200;

export function findAgeUnit(name: string): AgeUnit | undefined {
  const word = normalizeWords(name);
  return AGE_UNITS.find((unit) => AGE_UNIT_PATTERNS[unit].test(word));
}

/** Parses "birth", "6 weeks", "week 6", "1y 3m", or a number of `columnUnit`. */
function parseAge(cell: string, columnUnit?: AgeUnit): Record<AgeUnit, number> | undefined {
  const age = { days: 0, weeks: 0, months: 0, years: 0 };
  if (BIRTH_PATTERN.test(cell)) return age;
  const text = cell.replace(/ old$/i, '').replace(/^(\p{L}+) ?(\d+)$/u, '$2 $1');
  if (text === '' || text.replace(AGE_PART_PATTERN, '') !== '') return undefined;

  const parts = [...text.matchAll(AGE_PART_PATTERN)];
  for (const [, number = '', unitName = ''] of parts) {
    const unit = unitName === '' && parts.length === 1 ? columnUnit : findAgeUnit(unitName);
    const amount = parseNumber(number);
    if (!unit || amount === undefined) return undefined;
    age[unit] += amount;
  }
  return age;
}

export function isAgeCell(cell: string): boolean {
  return parseAge(cell) !== undefined;
}

/** Returns the date on which the baby reached the age in `cell`. Whole months are calendar months. */
export function parseAgeCell(
  cell: string,
  columnUnit: AgeUnit | undefined,
  birthDate: CalendarDate,
): CalendarDate | undefined {
  const age = parseAge(cell, columnUnit);
  if (!age) return undefined;
  const monthCount = age.years * 12 + age.months;
  if (monthCount > MAX_AGE_MONTHS) return undefined;
  const dayCount = (monthCount % 1) * DAYS_PER_MONTH + age.weeks * DAYS_PER_WEEK + age.days;
  return addDays(addMonths(birthDate, Math.floor(monthCount)), Math.round(dayCount));
}
