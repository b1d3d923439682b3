import { select, t } from '@lingui/core/macro';
import type { ColumnRole } from '../../csv/columns';
import type { CsvFileError, PlanProblemCode, RowProblem } from '../../csv/problems';
import { truncateText } from '../../csv/truncateText';
import { MAX_CSV_COLUMNS } from '../../records/limits';
import type { Baby } from '../../records/schemas';
import { describeMeasurementLimit } from '../../text/errorText';
import type { Formatter } from '../../text/formatter';
import { getIndicatorLabel } from '../../text/labels';
import { getRangeError } from '../../text/validationText';

const MAX_QUOTE_LENGTH = 40;

/** The start of a cell, on one line. */
export function shortenCell(cell: string): string {
  return truncateText(cell.replace(/\s+/g, ' '), MAX_QUOTE_LENGTH);
}

export function getColumnName(header: string, columnIndex: number): string {
  return header ? shortenCell(header) : t`Column ${{ number: columnIndex + 1 }}`;
}

export function getRoleLabels(): Record<ColumnRole, string> {
  return {
    ignore: t`Ignore`,
    date: t`Date`,
    age: t`Age`,
    weight: getIndicatorLabel('weight'),
    height: getIndicatorLabel('height'),
    head: getIndicatorLabel('head'),
    note: t`Note`,
    baby: t`Child`,
    type: t`Type of row`,
    value: t`Value for that type`,
    unit: t`Unit`,
    measurementNumber: t`Entry number`,
  };
}

export function describeFileError({ code, line }: CsvFileError): string {
  switch (code) {
    case 'noTable':
      return t`This file holds no table of measurements. It needs a column of dates or ages, and a column of weights, heights or head sizes.`;
    case 'unclosedQuote':
      return t`Line ${line} has a quotation mark that isn’t closed at the end of its cell. Remove it, and try again.`;
    case 'secondTable':
      return t`Line ${line} starts a second table. Save each table as its own file.`;
    case 'tooManyColumns':
      return t`Line ${line} has more than ${MAX_CSV_COLUMNS} columns. Delete the ones you don’t need, and try again.`;
    case 'tooManyRows':
      return t`This file has more rows than Inchling can read at once. Split it before line ${line}, and import each part.`;
  }
}

export function describePlanProblem(code: PlanProblemCode, formatter: Formatter): string {
  switch (code) {
    case 'noDateColumn':
      return t`Choose the column that holds the date or the age. If the dates run across the top, swap the sheet’s rows and columns first.`;
    case 'noMeasureColumn':
      return t`Choose the columns that hold weight, height or head size.`;
    case 'tooManyMeasurements':
      return describeMeasurementLimit(formatter);
  }
}

export function describeRowProblem(
  problem: RowProblem,
  { name, birthDate }: Baby,
  formatter: Formatter,
): string {
  const cell = 'text' in problem ? shortenCell(problem.text) : '';
  const measure = 'measure' in problem ? problem.measure : '';
  switch (problem.code) {
    case 'noValues':
      return t`No weight, height or head size.`;
    case 'splitCell':
      return t`A comma seems to have split a number or a note across two cells.`;
    case 'alreadyLogged':
      return t`Already in the log.`;
    case 'otherType':
      return t`“${cell}” isn’t a weight, height or head size.`;
    case 'otherBaby':
      return cell ? t`Belongs to ${{ name: cell }}.` : t`Names no child.`;
    case 'invalidDate':
      return cell ? t`“${cell}” isn’t a full date. Write it like 2026-03-16.` : t`No date.`;
    case 'invalidAge':
      return cell ? t`“${cell}” isn’t a clear age. Write it like 6 weeks.` : t`No age.`;
    case 'dateOutOfRange': {
      const date = formatter.formatDate(problem.date);
      return problem.date < birthDate
        ? t`“${cell}” reads as ${date}, before ${name} was born.`
        : t`“${cell}” reads as ${date}, which is in the future.`;
    }
    case 'invalidValue':
      return select(measure, {
        weight: `“${cell}” isn’t a clear weight, so it is left out.`,
        height: `“${cell}” isn’t a clear height, so it is left out.`,
        other: `“${cell}” isn’t a clear head size, so it is left out.`,
      });
    case 'incompletePair':
      return select(measure, {
        weight: `“${cell}” is left out: it needs both pounds and ounces. Write 0 where there are none.`,
        other: `“${cell}” is left out: it needs both feet and inches. Write 0 where there are none.`,
      });
    case 'conflictingColumns':
      return select(measure, {
        weight: `The weight columns disagree: “${cell}”. Set one of them to Ignore.`,
        height: `The height columns disagree: “${cell}”. Set one of them to Ignore.`,
        other: `The head columns disagree: “${cell}”. Set one of them to Ignore.`,
      });
    case 'valueOutOfRange':
      return [
        t`“${cell}” is left out.`,
        getRangeError(problem.measure, problem.value, formatter),
      ].join(' ');
  }
}
