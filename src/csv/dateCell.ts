import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { isCalendarDate, toCalendarDate, type CalendarDate } from '../growth/calendarDate';
import { memoizeByText } from './memoize';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date under each order. Both are equal if the order is irrelevant, and absent if invalid. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

const MAX_DATE_LENGTH = 60;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME_SUFFIX =
  /(T|,?\s+(at\s+|-\s+)?)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*([ap]\.?m\.?)?\s*(Z|[A-Z]{3,4})?([+-]\d{2}(:?\d{2})?)?$/i;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const COMPACT = /^(20\d{2})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})\.?$/;
const MONTH_NAME_FORMATS = ['d MMMM yy', 'MMMM d yy', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d'];
/** date-fns resolves a two-digit year to within 50 years of this date, which gives 20yy. */
const CENTURY_REFERENCE = new Date(2050, 0, 1);

function composeDate(year = '', month = '', day = ''): CalendarDate | undefined {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}

function parseMonthNameDate(text: string): CalendarDate | undefined {
  const words = text
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'sep')
    .split(/[\s,./-]+/);
  if (words.length !== 3) return undefined;
  const date = MONTH_NAME_FORMATS.map((format) =>
    parse(words.join(' '), format, CENTURY_REFERENCE),
  ).find(isValid);
  return date && toCalendarDate(date);
}

function extractDayText(cell: string): string {
  if (cell.length > MAX_DATE_LENGTH || !/\d/.test(cell)) return '';
  return cell.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
}

function parseDayText(text: string): DateReadings {
  const yearLastMatch = YEAR_LAST.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    return {
      dayFirst: composeDate(year, second, first),
      monthFirst: composeDate(year, first, second),
    };
  }
  const yearFirstMatch = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  const date = yearFirstMatch ? composeDate(...yearFirstMatch.slice(1)) : parseMonthNameDate(text);
  return { dayFirst: date, monthFirst: date };
}

/** The returned function reads the calendar day as written; a time and a time zone are ignored. */
export function createDateCellParser(): (cell: string) => DateReadings {
  const parseCachedDayText = memoizeByText(parseDayText);
  return (cell) => parseCachedDayText(extractDayText(cell));
}

export function isDateCell(cell: string): boolean {
  const { dayFirst, monthFirst } = parseDayText(extractDayText(cell));
  return (dayFirst ?? monthFirst) !== undefined;
}

export function isAmbiguous({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst;
}

/** Returns the order that some cell requires and no cell contradicts. */
export function inferDateOrder(allReadings: readonly DateReadings[]): DateOrder | undefined {
  const needsDayFirst = allReadings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const needsMonthFirst = allReadings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (needsDayFirst === needsMonthFirst) return undefined;
  return needsDayFirst ? 'dayFirst' : 'monthFirst';
}
