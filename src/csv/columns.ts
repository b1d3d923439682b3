import { MEASURES, type Measure } from '../growth/types';
import { HUCKLEBERRY_MEASURES } from './vocabulary';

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

/** An age stands for a date. */
export function holdsDates({ role }: Column): boolean {
  return role === 'date' || role === 'age';
}

/** An empty column separates tables that stand side by side. */
export function isSeparator({ header, sample }: Column): boolean {
  return header === '' && sample.length === 0;
}

export function filterByRole(columns: readonly Column[], role: ColumnRole): Column[] {
  return columns.filter((column) => column.role === role);
}

export function isHuckleberryLayout(columns: readonly Column[]): boolean {
  return (
    columns.filter(({ label }) => HUCKLEBERRY_MEASURES.has(label)).length ===
    HUCKLEBERRY_MEASURES.size
  );
}

/** Returns the date column of the table to which the column at `index` belongs. */
export function findDateColumn(columns: readonly Column[], index: number): Column | undefined {
  const left = columns.findLast((column) => holdsDates(column) && column.index < index);
  const right = columns.find((column) => holdsDates(column) && column.index > index);
  const startsWithDate = columns.findIndex(holdsDates) < columns.findIndex(holdsValues);
  return startsWithDate ? left : (right ?? left);
}

/** Whether each date column has value columns of its own. */
export function hasTablePerDateColumn(columns: readonly Column[]): boolean {
  const usedDateColumns = columns
    .filter(holdsValues)
    .map(({ index }) => findDateColumn(columns, index));
  return columns.filter(holdsDates).every((column) => usedDateColumns.includes(column));
}

export function reassignColumn(
  columns: readonly Column[],
  index: number,
  role: ColumnRole,
): Column[] {
  return columns.map((column) => (column.index === index ? { ...column, role } : column));
}
