import type { CalendarDate } from '../growth/calendarDate';
import { AGE_UNITS, findAgeUnit, parseAgeCell } from './ageCell';
import { DATE_ORDERS, inferDateOrder, isAmbiguous } from './dateCell';
import { isBareNumber } from './quantity';
import { listCodeOptions, type Questionnaire } from './questions';
import type { RawRow } from './rawRows';

export interface DateReading {
  date: CalendarDate | undefined;
  /** True if the date exists only with day and month in the other order than the file's. */
  isOrderSwapped?: boolean;
}

type ReadDate = (row: RawRow) => DateReading;

function createAgeReader(
  rows: RawRow[],
  birthDate: CalendarDate,
  questionnaire: Questionnaire,
): ReadDate {
  // The first age is usually 0, which is the same in every unit.
  const exampleRow = rows.findLast(({ dateText }) => isBareNumber(dateText));
  const headerUnits =
    exampleRow?.dateColumn.label.split(' ').flatMap((word) => findAgeUnit(word) ?? []) ?? [];
  const unit =
    exampleRow && headerUnits.length !== 1
      ? questionnaire.askQuestion(
          { kind: 'ageUnit', example: exampleRow.dateText, line: exampleRow.line },
          listCodeOptions(AGE_UNITS),
        )
      : headerUnits[0];
  return ({ dateText }) => ({ date: parseAgeCell(dateText, unit, birthDate) });
}

/** Asks what the dates or ages of `rows` leave open, and returns a function that reads them. */
export function createDateReader(
  rows: RawRow[],
  birthDate: CalendarDate,
  questionnaire: Questionnaire,
): ReadDate {
  if (rows[0]?.dateColumn.role === 'age') return createAgeReader(rows, birthDate, questionnaire);

  const exampleRow = rows.find(({ dateReadings }) => isAmbiguous(dateReadings));
  const order =
    exampleRow &&
    questionnaire.askQuestion(
      { kind: 'dateOrder', example: exampleRow.dateText, line: exampleRow.line },
      listCodeOptions(DATE_ORDERS),
      {
        suggestion: inferDateOrder(rows.map(({ dateReadings }) => dateReadings)),
      },
    );
  return ({ dateReadings }) => {
    const date = order && dateReadings[order];
    return date
      ? { date }
      : {
          date: dateReadings.dayFirst ?? dateReadings.monthFirst,
          isOrderSwapped: order !== undefined,
        };
  };
}
