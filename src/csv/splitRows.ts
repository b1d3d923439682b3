import Papa from 'papaparse';
import { MAX_CSV_COLUMNS } from '../records/limits';
import type { ReportProgress } from './batches';
import { CsvFileError } from './problems';

/** These limits bound memory, and leave room for years of a tracker's feeds and sleeps. */
const MAX_ROW_COUNT = 100_000;
const MAX_CELL_COUNT = 3_000_000;
const MAX_CELL_LENGTH = 1000;
const MIN_CHUNK_LENGTH = 50_000;
/** A row that spans chunks is parsed again with each of them, so their number is bounded. */
const MAX_CHUNK_COUNT = 100;
/** A spreadsheet may pad each row with empty cells up to its own width. */
const MAX_SPREADSHEET_COLUMNS = 16_384;

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

function countLineBreaks(text: string): number {
  let count = 0;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1))
    count += 1;
  return count;
}

/** Papa Parse builds a whole row before it reports it, so an endless row must be found first. */
function assertBoundedRows(text: string, delimiter: string): void {
  const index = text.search(
    new RegExp(`^(?:[^${delimiter}\r\n]*[${delimiter}]){${MAX_SPREADSHEET_COLUMNS}}`, 'm'),
  );
  if (index !== -1)
    throw new CsvFileError('tooManyColumns', countLineBreaks(text.slice(0, index)) + 1);
}

/** Puts a space before a cell such as `"big" girl`, so that its quotes are read as text. */
function escapeLeadingQuotes(text: string, delimiter: string): string {
  const pattern = new RegExp(`(^|[${delimiter}])"[^"${delimiter}\n]+" *[^"${delimiter}\\s]`, 'gm');
  const startIndexes = [0];
  for (const { index } of text.matchAll(pattern)) {
    if (startIndexes.push(text.indexOf('"', index)) > MAX_ROW_COUNT) break;
  }
  return startIndexes
    .map((startIndex, position) => text.slice(startIndex, startIndexes[position + 1]))
    .join(' ');
}

/** Passes each chunk's rows to `handleChunk`, and parses on when its promise resolves. */
function parseChunks(
  text: string,
  delimiter: string,
  handleChunk: (results: Papa.ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      // The carriage return of a CRLF is trimmed from the last cell.
      newline: text.includes('\n') ? ('\n' as const) : ('\r' as const),
      chunkSize: Math.max(MIN_CHUNK_LENGTH, Math.ceil(text.length / MAX_CHUNK_COUNT)),
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        handleChunk(results)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}

/** Returns the non-empty rows of `text`. Throws `CsvFileError` at the first row past a limit. */
export async function splitRows(
  text: string,
  delimiter: string,
  reportProgress: ReportProgress,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let line = 1;
  let cellCount = 0;

  function addRow(rawCells: string[]): void {
    const lastIndex = rawCells.findLastIndex((cell) => cell.trim() !== '');
    if (lastIndex === -1) return;
    if (lastIndex >= MAX_CSV_COLUMNS) throw new CsvFileError('tooManyColumns', line);
    const cells = rawCells
      .slice(0, MAX_CSV_COLUMNS)
      .map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH));
    rows.push({ line, cells });
    cellCount += cells.length;
    if (rows.length > MAX_ROW_COUNT || cellCount > MAX_CELL_COUNT)
      throw new CsvFileError('tooManyRows', line);
  }

  assertBoundedRows(text, delimiter);
  await reportProgress(0);
  await parseChunks(
    escapeLeadingQuotes(text, delimiter),
    delimiter,
    async ({ data, errors, meta }) => {
      data.forEach((rawCells, rowIndex) => {
        if (rowIndex === errors[0]?.row) throw new CsvFileError('unclosedQuote', line);
        addRow(rawCells);
        line += rawCells.reduce((count, cell) => count + countLineBreaks(cell), 1);
      });
      // The end of a chunk can cause one false error in the row that it cuts, but not two.
      if (errors.length > 1) throw new CsvFileError('unclosedQuote', line);
      await reportProgress(meta.cursor / text.length);
    },
  );
  return rows;
}
