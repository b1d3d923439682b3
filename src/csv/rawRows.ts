import { filterByRole, isHuckleberryLayout, isMeasureRole, type Column } from './columns';
import { createDateCellParser, type DateReadings } from './dateCell';
import { unescapeFormula } from './formulaEscape';
import { memoizeByText } from './memoize';
import type { RowProblem, SkippedRow } from './problems';
import { findCellUnit, isNotMeasured } from './quantity';
import type { SourceGroup, ValueSource } from './sources';
import type { TableRow } from './splitRows';
import { UNITS, type Unit } from './units';
import { listNamedUnits, normalizeWords, PATTERNS } from './vocabulary';

/** A cell that holds a value, as written. */
export interface ValueCell {
  line: number;
  source: ValueSource;
  text: string;
  /** The cell of the source's `minorColumn`. */
  minorText: string;
  /** Undefined if the file states none. */
  unit: Unit | undefined;
  /** True under a label such as "lb/oz". */
  isPair: boolean;
}

/** One table's part of a row, as written. Tables side by side give several for one line. */
export interface RawRow {
  line: number;
  dateColumn: Column;
  dateText: string;
  dateReadings: DateReadings;
  babyName: string;
  note: string;
  valueCells: ValueCell[];
}

function getCell({ cells }: TableRow, column: Column | undefined): string {
  return (column && cells[column.index]) ?? '';
}

function joinCells(row: TableRow, columns: Column[]): string {
  return columns
    .map((column) => unescapeFormula(getCell(row, column)))
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that extracts the cell of `source` from a row, if it holds a value. */
function createCellExtractor(source: ValueSource) {
  const { measure, column, minorColumn, typeColumn, unitColumn } = source;
  const listRowUnits = memoizeByText((unitText) =>
    listNamedUnits(normalizeWords(unitText), measure),
  );

  return function extractCell(row: TableRow): ValueCell | undefined {
    if (typeColumn && getCell(row, typeColumn) !== source.name) return undefined;
    const text = getCell(row, column);
    const minorText = getCell(row, minorColumn);
    if (isNotMeasured(text) && isNotMeasured(minorText)) return undefined;

    const unitText = getCell(row, unitColumn);
    const rowUnits = listRowUnits(unitText);
    const [firstUnit, secondUnit] =
      source.units.length === 1 || rowUnits.length === 0 ? source.units : rowUnits;
    const isPair =
      firstUnit !== undefined &&
      secondUnit !== undefined &&
      UNITS[firstUnit].minorUnit === secondUnit;
    const unit = findCellUnit(text, measure) ?? (secondUnit && !isPair ? undefined : firstUnit);
    // A unit such as "%" stays with its number, which is then unreadable instead of unitless.
    const hasUnknownUnit = typeColumn && unitText !== '' && !unit;
    return {
      line: row.line,
      source,
      text: hasUnknownUnit ? `${text} ${unitText}` : text,
      minorText,
      unit,
      isPair,
    };
  };
}

/** An unquoted "3,45" overflows the header, or leaves its decimals in the note column. */
function hasSplitCell(
  { cells }: TableRow,
  columns: readonly Column[],
  noteColumns: Column[],
): boolean {
  const hasDecimalsAsNote = noteColumns.some(
    ({ index }) =>
      isMeasureRole(columns[index - 1]?.role) &&
      /^\d+,\d+$/.test(`${cells[index - 1]},${cells[index]}`),
  );
  return hasDecimalsAsNote || cells.slice(columns.length).some(Boolean);
}

/** A note belongs to the nearest table on its left. */
function findNoteGroup(groups: SourceGroup[], { index }: Column): SourceGroup | undefined {
  return groups.findLast(({ dateColumn }) => dateColumn.index < index) ?? groups[0];
}

/** Returns a function that extracts what a row says, or the reason to skip it. */
export function createRowExtractor(columns: readonly Column[], groups: SourceGroup[]) {
  const typeColumns = filterByRole(columns, 'type');
  const babyColumns = filterByRole(columns, 'baby');
  const noteColumns = filterByRole(columns, 'note');
  const hasSharedColumns = isHuckleberryLayout(columns);
  const parseDateCell = createDateCellParser();
  const isSummary = memoizeByText((text) => PATTERNS.summary.test(normalizeWords(text)));
  const isOtherType = memoizeByText((text) => {
    const label = normalizeWords(text);
    return hasSharedColumns ? !PATTERNS.growthRow.test(label) : PATTERNS.notMeasure.test(label);
  });
  const tables = groups.map((group) => ({
    dateColumn: group.dateColumn,
    cellExtractors: group.sources.map(createCellExtractor),
    ownNoteColumns: noteColumns.filter((column) => findNoteGroup(groups, column) === group),
  }));

  return function extractRow(row: TableRow): RawRow[] | SkippedRow {
    const { line } = row;
    const skipRow = (problem: RowProblem) => ({ line, problems: [problem] });
    const otherType = typeColumns.map((column) => getCell(row, column)).find(isOtherType);
    if (otherType !== undefined) return skipRow({ code: 'otherType', text: otherType });
    const babyName = joinCells(row, babyColumns);
    if (isSummary(babyName)) return skipRow({ code: 'otherType', text: babyName });

    const rawRows = tables.flatMap(({ dateColumn, cellExtractors, ownNoteColumns }) => {
      const valueCells = cellExtractors.flatMap((extractCell) => extractCell(row) ?? []);
      if (valueCells.length === 0) return [];
      const dateText = getCell(row, dateColumn);
      return {
        line,
        dateColumn,
        dateText,
        dateReadings: parseDateCell(dateText),
        babyName,
        note: joinCells(row, ownNoteColumns),
        valueCells,
      };
    });
    if (rawRows.length === 0) return skipRow({ code: 'noValues' });
    return hasSplitCell(row, columns, noteColumns) ? skipRow({ code: 'splitCell' }) : rawRows;
  };
}
