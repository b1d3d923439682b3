import type { CalendarDate } from '../growth/calendarDate';
import { AGE_UNITS, findAgeUnit, parseAgeCell, type AgeUnit } from './ageCell';
import type { Column } from './columns';
import { inferDateOrder, isAmbiguous, type DateOrder } from './dateCell';
import { isBareNumber } from './quantity';
import { listCodeOptions, type Questionnaire } from './questions';
import type { RawRow } from './rawRows';

export interface DateReading {
  date: CalendarDate | undefined;
  /** True if the date exists only with day and month in the other order than the file's. */
  isOrderSwapped?: boolean;
}

function findHeaderAgeUnit({ label }: Column): AgeUnit | undefined {
  const units = label.split(' ').flatMap((word) => findAgeUnit(word) ?? []);
  return units.length === 1 ? units[0] : undefined;
}

function askAgeUnit(rows: RawRow[], questionnaire: Questionnaire): AgeUnit | undefined {
  // The first age is usually 0, which is the same in every unit.
  const exampleRow = rows.findLast(
    ({ dateText, dateColumn }) => isBareNumber(dateText) && !findHeaderAgeUnit(dateColumn),
  );
  return (
    exampleRow &&
    questionnaire.askQuestion(
      { kind: 'ageUnit', example: exampleRow.dateText, line: exampleRow.line },
      listCodeOptions(AGE_UNITS),
    )
  );
}

/** In "26-01-20, 26-02-26" the first number varies less than the last, as a year would. */
function mayBeYearFirst(rows: RawRow[], birthDate: CalendarDate): boolean {
  const readings = rows.map(({ dateReadings }) => dateReadings).filter(({ dayFirst }) => dayFirst);
  const countYears = (order: DateOrder) =>
    new Set(readings.map((reading) => reading[order]?.slice(0, 4))).size;
  return (
    readings.every(({ yearFirst }) => yearFirst && yearFirst >= birthDate) &&
    countYears('yearFirst') < countYears('dayFirst')
  );
}

function askDateOrder(
  rows: RawRow[],
  birthDate: CalendarDate,
  questionnaire: Questionnaire,
): DateOrder | undefined {
  const offersYearFirst = mayBeYearFirst(rows, birthDate);
  const exampleRow = rows.find(({ dateReadings }) =>
    offersYearFirst ? dateReadings.yearFirst : isAmbiguous(dateReadings),
  );
  if (!exampleRow) return undefined;
  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  if (offersYearFirst) orders.push('yearFirst');
  return questionnaire.askQuestion(
    { kind: 'dateOrder', example: exampleRow.dateText, line: exampleRow.line },
    listCodeOptions(orders),
    {
      suggestion: offersYearFirst
        ? undefined
        : inferDateOrder(rows.map(({ dateReadings }) => dateReadings)),
    },
  );
}

/** Asks what the dates or ages of `rows` leave open, and returns a function that reads them. */
export function createDateReader(
  rows: RawRow[],
  birthDate: CalendarDate,
  questionnaire: Questionnaire,
) {
  const ageUnit = askAgeUnit(
    rows.filter(({ dateColumn }) => dateColumn.role === 'age'),
    questionnaire,
  );
  const order = askDateOrder(rows, birthDate, questionnaire);

  return function readDate({ dateColumn, dateText, dateReadings }: RawRow): DateReading {
    if (dateColumn.role === 'age')
      return { date: parseAgeCell(dateText, findHeaderAgeUnit(dateColumn) ?? ageUnit, birthDate) };
    const date = order && dateReadings[order];
    return date
      ? { date }
      : {
          date: dateReadings.dayFirst ?? dateReadings.monthFirst,
          isOrderSwapped: order !== undefined,
        };
  };
}
