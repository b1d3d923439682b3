import { isCalendarDate, type CalendarDate } from '../growth/calendarDate';
import { memoizeByText } from './memoize';
import { normalizeWords } from './vocabulary';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** The date under each order, absent where it is invalid. Only a two-digit year has `yearFirst`. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

const MAX_DATE_LENGTH = 60;
/** This many dates that fit only one order are not taken for typos. */
const CONCLUSIVE_DATE_COUNT = 3;
const TIME_SUFFIX =
  /(T|,?\s+((at|à|um|a las|-)\s+)?)\d{1,2}[:h]\d{2}(:\d{2}([.,]\d+)?)?\s*([ap]\.? ?m\.?)?\s*(Z|[A-Z]{3,4})?([+-]\d{2}(:?\d{2})?)?$/i;
const WEEKDAY_PREFIX =
  /^(mo|tu|we|th|fr|sa|su|so|lu|mi|me|je|jue|vi|ve|do|di(?!c)|mar(?=tes|di| \d+ \S+ \d))[a-z]* /;
/** In English, Spanish, French and German, without accents. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|maer|mrz)/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[ck]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const YEAR_FIRST = /^(\d{4}) (\d{1,2}|[a-z]+) (\d{1,2})$/;
const COMPACT = /^(20\d{2})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2}|[a-z]+) (\d{1,2}|[a-z]+) (\d{4}|\d{2})$/;

/** `month` is a number or a name. A two-digit `year` is 20yy. */
function composeDate(year = '', month = '', day = ''): CalendarDate | undefined {
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(month));
  const monthNumber = monthIndex === -1 ? month : String(monthIndex + 1);
  const date = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}

function removeTime(cell: string): string {
  return cell.length > MAX_DATE_LENGTH ? '' : cell.replace(TIME_SUFFIX, '');
}

function parseDayText(dayText: string): DateReadings {
  const text = normalizeWords(dayText.replace(/[年月日년월일]/g, ' '))
    .replace(/(\d)(st|nd|rd|th|er|o)\b/, '$1')
    .replace(/ (of|de|del)\b/g, '')
    .replace(WEEKDAY_PREFIX, '');
  const yearFirstMatch = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirstMatch) {
    const date = composeDate(...yearFirstMatch.slice(1));
    return { dayFirst: date, monthFirst: date };
  }

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return {};
  const dayFirst = composeDate(year, second, first);
  const monthFirst = composeDate(year, first, second);
  if (/[a-z]/.test(text)) {
    const namedMonthDate = dayFirst ?? monthFirst;
    return { dayFirst: namedMonthDate, monthFirst: namedMonthDate };
  }
  return {
    dayFirst,
    monthFirst,
    yearFirst: first?.length === 2 ? composeDate(first, second, year) : undefined,
  };
}

/** The returned function reads the calendar day as written; a time and a time zone are ignored. */
export function createDateCellParser(): (cell: string) => DateReadings {
  const parseCachedDayText = memoizeByText(parseDayText);
  return (cell) => parseCachedDayText(removeTime(cell));
}

export function isDateCell(cell: string): boolean {
  if (!/\d\d/.test(cell)) return false;
  const { dayFirst, monthFirst } = parseDayText(removeTime(cell));
  return (dayFirst ?? monthFirst) !== undefined;
}

export function isAmbiguous({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst;
}

/** Returns the order that no date contradicts, and that too many require for them to be typos. */
export function inferDateOrder(allReadings: readonly DateReadings[]): DateOrder | undefined {
  const countDates = (isCounted: (readings: DateReadings) => boolean) =>
    new Set(
      allReadings
        .filter(isCounted)
        .flatMap(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst ?? []),
    ).size;
  const dayFirstCount = countDates(({ monthFirst }) => !monthFirst);
  const monthFirstCount = countDates(({ dayFirst }) => !dayFirst);
  const requiredCount = Math.min(countDates(isAmbiguous), CONCLUSIVE_DATE_COUNT);
  if (monthFirstCount === 0 && dayFirstCount >= requiredCount) return 'dayFirst';
  if (dayFirstCount === 0 && monthFirstCount >= requiredCount) return 'monthFirst';
  return undefined;
}
