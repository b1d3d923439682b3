import type { CalendarDate } from '../growth/calendarDate';
import { MEASURE_KEYS, MEASURES, type Measure, type MeasureValues } from '../growth/types';
import { MAX_MEASUREMENTS } from '../records/limits';
import { normalizeNote } from '../records/note';
import { findColumnIndexes, isMeasureRole } from './columns';
import { createDateCellParser, inferDateOrder, isAmbiguous, type DateOrder } from './dateCell';
import { unescapeFormula } from './formulaEscape';
import type { Unit } from './quantity';
import { createCellExtractor, readMeasure, type MeasureCell } from './rowValues';
import type { Table, TableRow } from './table';
import { normalizeWords, type ColumnRole } from './vocabulary';

/** The user's answers to what a file leaves open. */
export interface ImportAnswers {
  child?: string;
  dateOrder?: DateOrder;
  weightUnit?: Unit;
  lengthUnit?: Unit;
}

/** For each open topic, an example cell; for `child`, the names in the file. */
export type ImportQuestions = Partial<Record<keyof ImportAnswers, string[]>>;

export interface ImportedRow extends MeasureValues {
  line: number;
  date: CalendarDate;
  note?: string;
  /** The quoted cells that each value was read from. */
  sourceTexts: Partial<Record<Measure, string>>;
}

export interface SkippedRow {
  line: number;
  reason: string;
}

export interface RowsReading {
  questions: ImportQuestions;
  /** Incomplete while any question is unanswered. */
  rows: ImportedRow[];
  skippedRows: SkippedRow[];
  /** Rows without a measurement for this child, such as feeds and sleeps. */
  unrelatedRows: SkippedRow[];
  /** True if reading stopped because the rows cannot fit within `MAX_MEASUREMENTS`. */
  isOverLimit: boolean;
}

/** Returns the row's values, or the reason to skip it. Adds any open unit to `questions`. */
function readValues(cells: MeasureCell[], answers: ImportAnswers, questions: ImportQuestions) {
  const values: Pick<ImportedRow, keyof MeasureValues | 'sourceTexts'> = { sourceTexts: {} };
  for (const measure of MEASURES) {
    const measureCells = cells.filter((cell) => cell.measure === measure);
    if (measureCells.length === 0) continue;
    let reading = readMeasure(measure, measureCells, undefined);
    if (reading.status === 'needsUnit') {
      const topic = measure === 'weight' ? 'weightUnit' : 'lengthUnit';
      questions[topic] ??= measureCells.map(({ text }) => text);
      reading = readMeasure(measure, measureCells, answers[topic]);
    }
    if (reading.status === 'invalid') return { reason: reading.reason };
    if (reading.status === 'read') {
      values[MEASURE_KEYS[measure]] = reading.value;
      values.sourceTexts[measure] = reading.sourceText;
    }
  }
  return { values };
}

/** An unquoted "3,45" overflows the header, or leaves its decimals in the note column. */
function hasSplitCell({ cells }: TableRow, roles: readonly ColumnRole[]): boolean {
  const noteIndex = roles.indexOf('note');
  const hasDecimalsAsNote =
    isMeasureRole(roles[noteIndex - 1]) &&
    /^\d+,\d+$/.test(`${cells[noteIndex - 1]},${cells[noteIndex]}`);
  return hasDecimalsAsNote || cells.slice(roles.length).some(Boolean);
}

function createTextReader(roles: readonly ColumnRole[], role: ColumnRole) {
  const indexes = findColumnIndexes(roles, role);
  return ({ cells }: TableRow) =>
    indexes
      .map((index) => cells[index])
      .filter(Boolean)
      .join(' ');
}

/** Reads the dates, values and notes of `table`, and collects what only the user can settle. */
export function readRows(
  table: Table,
  roles: readonly ColumnRole[],
  answers: ImportAnswers,
): RowsReading {
  const extractMeasureCells = createCellExtractor(table, roles);
  const readDateText = createTextReader(roles, 'date');
  const readChild = createTextReader(roles, 'child');
  const readNote = createTextReader(roles, 'note');
  const parseDateCell = createDateCellParser();
  const datedRows = table.rows.map((row) => ({ row, dates: parseDateCell(readDateText(row)) }));
  const inferredOrder = inferDateOrder(datedRows.map(({ dates }) => dates));
  const dateOrder = inferredOrder ?? answers.dateOrder ?? 'dayFirst';
  const childNames = new Map<string, string>();
  const result: RowsReading = {
    questions: {},
    rows: [],
    skippedRows: [],
    unrelatedRows: [],
    isOverLimit: false,
  };

  for (const { row, dates } of datedRows) {
    if (result.rows.length > MAX_MEASUREMENTS * MEASURES.length)
      return { ...result, isOverLimit: true };
    const { line } = row;
    const cells = extractMeasureCells(row);
    if (cells.length === 0) {
      result.unrelatedRows.push({ line, reason: 'No weight, height or head size.' });
      continue;
    }
    const child = readChild(row);
    const childKey = normalizeWords(child);
    if (child !== '' && !childNames.has(childKey)) childNames.set(childKey, child);
    if (answers.child !== undefined && childKey !== normalizeWords(answers.child)) {
      result.unrelatedRows.push({
        line,
        reason: child ? `Belongs to ${child}.` : 'Names no child.',
      });
      continue;
    }

    if (hasSplitCell(row, roles)) {
      result.skippedRows.push({
        line,
        reason: 'A comma seems to have split a number or a note across two cells.',
      });
      continue;
    }

    if (!inferredOrder && isAmbiguous(dates)) result.questions.dateOrder ??= [readDateText(row)];
    const date = dates[dateOrder] ?? dates.dayFirst ?? dates.monthFirst;
    if (!date) {
      const dateText = readDateText(row);
      result.skippedRows.push({
        line,
        reason: dateText ? `“${dateText}” isn’t a date.` : 'No date.',
      });
      continue;
    }
    const { values, reason } = readValues(cells, answers, result.questions);
    if (values)
      result.rows.push({
        line,
        date,
        ...values,
        note: normalizeNote(unescapeFormula(readNote(row))),
      });
    else result.skippedRows.push({ line, reason });
  }

  if (childNames.size > 1) result.questions.child = [...childNames.values()];
  return result;
}
