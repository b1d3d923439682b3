import { MEASURES, type Measure } from '../growth/types';
import type { Baby } from '../records/schemas';
import { findAgeUnit } from './ageCell';
import { findNamedBaby } from './babyNames';
import { isDateCell } from './dateCell';
import { findCellUnit, isBareNumber, isNotMeasured } from './quantity';
import { listDistinctCells, type Table } from './table';
import {
  findMeasure,
  getQualifier,
  HUCKLEBERRY_MEASURES,
  isUnitLabel,
  listNamedUnits,
  normalizeWords,
  PATTERNS,
} from './vocabulary';

const SAMPLE_SIZE = 30;

/**
 * A file has either a column for each measure, or a row for each measure with `type` and `value`
 * columns. `measurementNumber` marks each row as a whole measurement that must not be merged.
 */
export const COLUMN_ROLES = [
  'ignore',
  'date',
  'age',
  ...MEASURES,
  'note',
  'baby',
  'type',
  'value',
  'unit',
  'measurementNumber',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface Column {
  index: number;
  header: string;
  /** The normalized `header`. */
  label: string;
  /** The first distinct cells that hold anything. */
  sample: string[];
  role: ColumnRole;
}

export function isMeasureRole(role: ColumnRole | undefined): role is Measure {
  return MEASURES.some((measure) => measure === role);
}

export function holdsValues({ role }: Column): boolean {
  return role === 'value' || isMeasureRole(role);
}

export function filterByRole(columns: readonly Column[], role: ColumnRole): Column[] {
  return columns.filter((column) => column.role === role);
}

export function isHuckleberryLayout(columns: readonly Pick<Column, 'label'>[]): boolean {
  return (
    columns.filter(({ label }) => HUCKLEBERRY_MEASURES.has(label)).length ===
    HUCKLEBERRY_MEASURES.size
  );
}

function holdsMostly(cells: string[], isMatch: (cell: string) => unknown): boolean {
  return cells.length > 0 && cells.filter((cell) => isMatch(cell)).length >= cells.length / 2;
}

const isQuantityCell = (cell: string) =>
  !isDateCell(cell) && (isBareNumber(cell) || findCellUnit(cell) !== undefined);

/** The role that a column's own header and cells give it. The first rule that applies wins. */
function inferRole(label: string, sample: string[], babies: readonly Baby[]): ColumnRole {
  const cellLabels = sample.map(normalizeWords);
  if (sample.length === 0 || PATTERNS.metadata.test(label) || PATTERNS.notMeasure.test(label))
    return 'ignore';
  if (label === 'inchling entry') return 'measurementNumber';
  if (PATTERNS.note.test(label)) return 'note';
  if (PATTERNS.unit.test(label) && !sample.some(isQuantityCell)) return 'unit';
  if (holdsMostly(sample, isDateCell) || (PATTERNS.date.test(label) && sample.some(isDateCell)))
    return 'date';

  const measure = findMeasure(label);
  if (measure)
    return holdsMostly(cellLabels, (cell) => /\bpercent|\d(st|nd|rd|th)$/.test(cell)) &&
      !sample.some(isQuantityCell)
      ? 'ignore'
      : measure;
  if (PATTERNS.age.test(label) || findAgeUnit(label)) return 'age';
  if (cellLabels.some((cell) => findMeasure(cell) && getQualifier(cell) === '')) return 'type';
  if (PATTERNS.value.test(label) && sample.some(isQuantityCell)) return 'value';
  if (
    sample.some((cell) => findNamedBaby(cell, babies)) &&
    !sample.some((cell) => /\d/.test(cell) || cell.split(' ').length > 2)
  )
    return 'baby';
  if (PATTERNS.baby.test(label)) return 'baby';
  if (PATTERNS.who.test(label) && !sample.some(isQuantityCell))
    return cellLabels.some((cell) => PATTERNS.caregiver.test(cell)) ? 'ignore' : 'baby';
  if (PATTERNS.type.test(label)) return 'type';
  // A lone "M" is more likely a sex than meters.
  return cellLabels.some((cell) => cell !== 'm' && isUnitLabel(cell)) ? 'unit' : 'ignore';
}

/** Whether a column holds numbers that no rule has claimed or ruled out. */
function isUnclaimed({ role, label, sample }: Column): boolean {
  return (
    role === 'ignore' &&
    !PATTERNS.metadata.test(label) &&
    !PATTERNS.notMeasure.test(label) &&
    sample.some(isQuantityCell)
  );
}

/** A column headed by only a unit is a measure, and one with no header continues the one before. */
function assignUnitColumns(columns: Column[]): void {
  for (const column of columns.filter(isUnclaimed)) {
    const previous = columns[column.index - 1];
    if (column.label === '') {
      const followsWholeNumbers = previous?.sample.every((cell) => /^\d\d?(?![\d.,])/.test(cell));
      if (followsWholeNumbers && isMeasureRole(previous?.role)) column.role = previous.role;
    } else if (isUnitLabel(column.label)) {
      const lengthRole = previous?.role === 'head' ? 'head' : 'height';
      column.role = listNamedUnits(column.label, 'weight').length > 0 ? 'weight' : lengthRole;
    }
  }
}

/** Where no header names the values, their units or a column of measure names point to them. */
function assignUnnamedValueColumns(columns: Column[]): void {
  const candidates = columns.filter(isUnclaimed);
  if (filterByRole(columns, 'type').length > 0) {
    const withUnits = candidates.filter(({ sample }) => sample.some((cell) => findCellUnit(cell)));
    for (const column of candidates.length === 1 ? candidates : withUnits) column.role = 'value';
    return;
  }
  for (const column of candidates) {
    // Grams and ounces may be food.
    const units = [
      ...listNamedUnits(column.label),
      ...column.sample.map((cell) => findCellUnit(cell)),
    ];
    if (units.includes('kg') || units.includes('lb')) column.role = 'weight';
  }
}

/** Ignores the columns of `role` that fail `isPreferred`, provided that one passes it. */
function keepPreferred(
  columns: Column[],
  role: ColumnRole,
  isPreferred: (column: Column) => boolean,
): void {
  const candidates = filterByRole(columns, role);
  if (!candidates.some(isPreferred)) return;
  for (const column of candidates) if (!isPreferred(column)) column.role = 'ignore';
}

/** Returns the date column of the table to which the column at `index` belongs. */
export function findDateColumn(columns: readonly Column[], index: number): Column | undefined {
  const dateColumns = filterByRole(columns, 'date');
  const left = dateColumns.findLast((column) => column.index < index);
  const right = dateColumns.find((column) => column.index > index);
  const startsWithDate =
    columns.find((column) => column.role === 'date' || holdsValues(column))?.role === 'date';
  return startsWithDate ? left : (right ?? left);
}

/** Whether each date column has value columns of its own. */
export function hasTablePerDateColumn(columns: readonly Column[]): boolean {
  const usedDateColumns = columns
    .filter(holdsValues)
    .map(({ index }) => findDateColumn(columns, index));
  return filterByRole(columns, 'date').every((column) => usedDateColumns.includes(column));
}

function narrowDateColumns(columns: Column[], { rows }: Table): void {
  const repeatsOneDate = ({ sample, index }: Column) =>
    sample.length === 1 && rows.filter(({ cells }) => cells[index]).length > 1;
  keepPreferred(columns, 'date', ({ label }) => !PATTERNS.secondaryDate.test(label));
  keepPreferred(columns, 'date', (column) => !repeatsOneDate(column));
  if (!hasTablePerDateColumn(columns))
    keepPreferred(columns, 'date', ({ label }) => PATTERNS.date.test(label));

  keepPreferred(columns, 'age', ({ label }) => PATTERNS.age.test(label));
  const ageColumns = filterByRole(columns, 'age');
  // Together, "Day" and "Month" are parts of a date or of an age, and neither is the whole of it.
  if (filterByRole(columns, 'date').length > 0 || ageColumns.length > 1)
    for (const column of ageColumns) column.role = 'ignore';
}

/** Gives each column a role from its header and its cells. */
export function detectColumns(table: Table, babies: readonly Baby[]): Column[] {
  const columns = table.headers.map((header, index) => {
    const label = normalizeWords(header);
    const sample = listDistinctCells(table.rows, index, SAMPLE_SIZE).filter(
      (cell) => PATTERNS.note.test(label) || !isNotMeasured(cell),
    );
    return { index, header, label, sample, role: inferRole(label, sample, babies) };
  });
  if (isHuckleberryLayout(columns))
    for (const column of columns)
      column.role = HUCKLEBERRY_MEASURES.get(column.label) ?? column.role;
  assignUnitColumns(columns);
  if (!columns.some(holdsValues)) assignUnnamedValueColumns(columns);
  narrowDateColumns(columns, table);
  return columns;
}

export function reassignColumn(
  columns: readonly Column[],
  index: number,
  role: ColumnRole,
): Column[] {
  return columns.map((column) => (column.index === index ? { ...column, role } : column));
}
