import Papa from 'papaparse';
import { AppError } from '../records/errors';
import { MAX_CSV_COLUMNS } from '../records/limits';
import { isDateCell } from './dateCell';
import { normalizeWords, ROLE_PATTERNS } from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];
/** The delimiter and the header are sought within this many lines and characters. */
const HEAD_ROW_COUNT = 50;
const HEAD_LENGTH = 100_000;

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  /** Empty strings if the file has no header row. */
  headers: string[];
  rows: TableRow[];
}

/** Returns the non-empty rows, and the line of the first malformed quote, if any. */
function parseRows(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows: TableRow[] = [];
  let line = 1;
  let errorLine: number | undefined;
  data.forEach((rawCells, rowIndex) => {
    if (rowIndex === errors[0]?.row) errorLine = line;
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.some(Boolean)) rows.push({ line, cells });
    line += 1;
    for (const cell of rawCells) if (cell.includes('\n')) line += cell.split('\n').length - 1;
  });
  return { rows, errorLine };
}

function isDataRow({ cells }: TableRow): boolean {
  return cells.length > 1 && cells.some(isDateCell);
}

/** Returns the first of the `items` with the highest score, if that score is positive. */
function findHighestScoring<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  const highestScore = Math.max(...scores);
  return highestScore > 0 ? items[scores.indexOf(highestScore)] : undefined;
}

/** Counts a row's labels, weighting those with a known meaning. Titles and data rows score 0. */
function scoreHeaderRow(row: TableRow): number {
  const labels = row.cells.filter((cell) => /^\D/.test(cell)).map(normalizeWords);
  const knownLabels = labels.filter((label) =>
    ROLE_PATTERNS.some(([role, pattern]) => role !== 'ignore' && pattern.test(label)),
  );
  return labels.length < 2 || isDataRow(row) ? 0 : labels.length + knownLabels.length;
}

/** A table below the first one can have other columns, units or another child. */
function assertSingleTable(headers: string[], bodyRows: TableRow[]): void {
  const columnIndex = headers.findIndex(Boolean);
  const label = headers[columnIndex]?.toLowerCase();
  const headerRow =
    label &&
    bodyRows.find((row) => row.cells[columnIndex]?.toLowerCase() === label && !isDataRow(row));
  if (headerRow) throw new AppError('secondTable', { line: headerRow.line });
}

/** Splits CSV `text` into its header and data rows. Title rows and empty rows are dropped. */
export function parseTable(text: string): Table {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  // Papa Parse's own guess is misled by title rows and decimal commas; the right delimiter is the
  // one that isolates the dates.
  const delimiter = findHighestScoring(DELIMITERS, (candidate) => {
    const { rows } = parseRows(normalizedText.slice(0, HEAD_LENGTH), candidate);
    return rows.slice(0, HEAD_ROW_COUNT).filter(isDataRow).length;
  });
  if (!delimiter) throw new AppError('notCsv');

  const { rows, errorLine } = parseRows(normalizedText, delimiter);
  if (errorLine) throw new AppError('unclosedQuote', { line: errorLine });

  const headRows = rows.slice(0, HEAD_ROW_COUNT);
  const headerRow = findHighestScoring(
    headRows.slice(0, headRows.findLastIndex(isDataRow)),
    scoreHeaderRow,
  );
  const headers =
    headerRow?.cells ??
    Array<string>(Math.max(...headRows.map(({ cells }) => cells.length))).fill('');
  if (headers.length > MAX_CSV_COLUMNS) throw new AppError('tooManyColumns');
  const bodyRows = rows.filter(({ line }) => line > (headerRow?.line ?? 0));
  assertSingleTable(headers, bodyRows);
  return { headers, rows: bodyRows };
}
