import Papa from 'papaparse';
import { NAME_PATTERN } from './babyNames';
import type { ReportProgress } from './batches';
import { isDateCell } from './dateCell';
import { CsvFileError } from './problems';
import { splitRows, type TableRow } from './splitRows';
import { findMeasure, isUnitLabel, normalizeWords, PATTERNS } from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];
/** The delimiter and the header are sought within this many rows and characters. */
const HEAD_ROW_COUNT = 50;
const HEAD_LENGTH = 50_000;

export interface Table {
  /** The rows above the header. */
  titleRows: TableRow[];
  /** Empty strings if the file has no header row. */
  headers: string[];
  rows: TableRow[];
}

const startsWithDigit = (cell: string) => /^\d/.test(cell);

function isDatedRow(cells: string[]): boolean {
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

/** Counts a row's labels, and counts twice those that name a date, a measure or a unit. */
function scoreHeaderRow(cells: string[]): number {
  const labels = cells.filter((cell) => /^\D/.test(cell)).map(normalizeWords);
  if (labels.length < 2 || isDatedRow(cells)) return 0;
  const knownLabels = labels.filter(
    (label) => PATTERNS.date.test(label) || findMeasure(label) || isUnitLabel(label),
  );
  return labels.length + knownLabels.length;
}

/** Papa Parse's own guess is misled by title rows and decimal commas. */
function detectDelimiter(text: string): string | undefined {
  const startIndex = text.lastIndexOf('\n', text.search(/[^\s,;|"]/)) + 1;
  const head = text.slice(startIndex, startIndex + HEAD_LENGTH);
  const parseHead = (delimiter: string) =>
    Papa.parse<string[]>(head, { delimiter, skipEmptyLines: 'greedy' })
      .data.slice(0, HEAD_ROW_COUNT)
      .map((cells) => cells.map((cell) => cell.trim()));
  return (
    findHighestScoring(DELIMITERS, (delimiter) => parseHead(delimiter).filter(isDatedRow).length) ??
    findHighestScoring(DELIMITERS, (delimiter) =>
      Math.max(...parseHead(delimiter).map(scoreHeaderRow)),
    )
  );
}

/** Whether `lowerRow` continues the header `upperRow`, with units below the measures. */
function isUnitRow(upperRow: TableRow | undefined, lowerRow: TableRow | undefined): boolean {
  if (!upperRow || !lowerRow || lowerRow.cells.some(startsWithDigit)) return false;
  return lowerRow.cells.some(
    (cell, index) =>
      isUnitLabel(normalizeWords(cell)) && findMeasure(normalizeWords(upperRow.cells[index] ?? '')),
  );
}

/** Returns the range of rows that make up the header, which is empty if there is none. */
function findHeaderRange(rows: TableRow[]): [start: number, end: number] {
  const headRows = rows.slice(0, HEAD_ROW_COUNT);
  const lastDataIndex = headRows.findLastIndex(({ cells }) => cells.some(startsWithDigit));
  if (lastDataIndex === -1) throw new CsvFileError('noTable', 1);
  const headerRow = findHighestScoring(headRows.slice(0, lastDataIndex), ({ cells }) =>
    scoreHeaderRow(cells),
  );
  if (!headerRow) return [0, 0];
  const index = rows.indexOf(headerRow);
  if (isUnitRow(headerRow, rows[index + 1])) return [index, index + 2];
  return [isUnitRow(rows[index - 1], headerRow) ? index - 1 : index, index + 1];
}

/** A table below the first one can have other columns, other units or another baby. */
function assertSingleTable({ headers, rows }: Table): void {
  const labels = headers.map(normalizeWords);
  const isHeaderCell = (cell: string, index: number) => {
    const label = normalizeWords(cell);
    const headerLabel = labels[index] ?? '';
    return (
      label !== '' &&
      (label === headerLabel ||
        (findMeasure(headerLabel) && (findMeasure(label) || isUnitLabel(label))))
    );
  };
  const headerRow = rows.find(
    ({ cells }) => !cells.some(startsWithDigit) && cells.some(isHeaderCell) && !isDatedRow(cells),
  );
  if (headerRow) throw new CsvFileError('secondTable', headerRow.line);
}

/** Where a measure's header repeats, a row of names above it tells them apart: "Ava Weight", "Mia Weight". */
function applyGroupRow(table: Table): Table {
  const { titleRows, headers } = table;
  const groupCells = titleRows.at(-1)?.cells ?? [];
  const measureHeaders = headers.filter((header) => findMeasure(normalizeWords(header)));
  const hasRepeatedMeasure = new Set(measureHeaders).size < measureHeaders.length;
  const groupNames = groupCells.filter(Boolean);
  if (
    !hasRepeatedMeasure ||
    groupNames.length < 2 ||
    !groupNames.every((name) => NAME_PATTERN.test(name))
  )
    return table;

  const getGroupName = (index: number) => groupCells.slice(0, index + 1).findLast(Boolean) ?? '';
  return {
    ...table,
    titleRows: titleRows.slice(0, -1),
    headers: headers.map((header, index) =>
      measureHeaders.includes(header) ? `${getGroupName(index)} ${header}`.trim() : header,
    ),
  };
}

/** Splits CSV `text` into its titles, header and data rows. Throws `CsvFileError`. */
export async function parseTable(text: string, reportProgress: ReportProgress): Promise<Table> {
  const delimiter = detectDelimiter(text);
  if (!delimiter) throw new CsvFileError('noTable', 1);
  const rows = await splitRows(text, delimiter, reportProgress);

  const [start, end] = findHeaderRange(rows);
  const headerRows = rows.slice(start, end);
  const widthRows = headerRows.length > 0 ? headerRows : rows.slice(0, HEAD_ROW_COUNT);
  const columnCount = Math.max(...widthRows.map(({ cells }) => cells.length));
  const headers = Array.from({ length: columnCount }, (_, index) =>
    headerRows
      .map(({ cells }) => cells[index])
      .join(' ')
      .trim(),
  );
  const table = { titleRows: rows.slice(0, start), headers, rows: rows.slice(end) };
  assertSingleTable(table);
  return applyGroupRow(table);
}

/** Lists the first `maxCount` distinct non-empty cells of the column at `columnIndex`. */
export function listDistinctCells(
  rows: readonly TableRow[],
  columnIndex: number,
  maxCount: number,
): string[] {
  const distinctCells = new Set<string>();
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell) distinctCells.add(cell);
    if (distinctCells.size === maxCount) break;
  }
  return [...distinctCells];
}
