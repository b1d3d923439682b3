import type { Baby } from '../records/schemas';
import { inferRole, isExcludedLabel } from './columnRole';
import {
  filterByRole,
  hasTablePerDateColumn,
  holdsValues,
  isHuckleberryLayout,
  isMeasureRole,
  isSeparator,
  type Column,
  type ColumnRole,
} from './columns';
import { isDateCell } from './dateCell';
import { findCellUnit, isNotMeasured, isQuantityCell } from './quantity';
import { listDistinctCells, type Table } from './table';
import { UNITS } from './units';
import {
  HUCKLEBERRY_MEASURES,
  isUnitLabel,
  listNamedUnits,
  normalizeWords,
  PATTERNS,
} from './vocabulary';

const SAMPLE_SIZE = 30;

/** Whether a column holds numbers that no rule has assigned or excluded. */
function isUnassigned({ role, label, sample }: Column): boolean {
  return role === 'ignore' && !isExcludedLabel(label) && sample.some(isQuantityCell);
}

function mayHaveMinorColumn({ role, label, sample }: Column): boolean {
  const holdsSmallIntegers = sample.every((cell) => !/\d[.,]\d|\d{3}/.test(cell));
  return (
    isMeasureRole(role) &&
    holdsSmallIntegers &&
    !listNamedUnits(label).some((unit) => UNITS[unit].isMetric)
  );
}

/** A column headed by only a unit is a measure, and one with no header continues the one before. */
function assignUnitColumns(columns: Column[]): void {
  for (const column of columns.filter(isUnassigned)) {
    const previous = columns[column.index - 1];
    if (column.label === '') {
      if (previous && mayHaveMinorColumn(previous)) column.role = previous.role;
    } else if (isUnitLabel(column.label)) {
      const lengthRole = previous?.role === 'head' ? 'head' : 'height';
      column.role = listNamedUnits(column.label, 'weight').length > 0 ? 'weight' : lengthRole;
    }
  }
}

/** Where no header names the values, their units or a column of measure names point to them. */
function assignUnnamedValueColumns(columns: Column[]): void {
  const candidates = columns.filter(isUnassigned);
  if (filterByRole(columns, 'type').length > 0) {
    const withUnits = candidates.filter(({ sample }) => sample.some((cell) => findCellUnit(cell)));
    for (const column of candidates.length === 1 ? candidates : withUnits) column.role = 'value';
    return;
  }
  for (const column of candidates) {
    const units = [
      ...listNamedUnits(column.label),
      ...column.sample.map((cell) => findCellUnit(cell)),
    ];
    // Grams and ounces may be food.
    if (units.includes('kg') || units.includes('lb')) column.role = 'weight';
    else if (units.includes('cm') || units.includes('in')) column.role = 'height';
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

/** Ignores the dates and ages that are clearly not those of the measurements. */
function narrowDateColumns(columns: Column[], { rows }: Table): void {
  keepPreferred(columns, 'age', ({ label }) => PATTERNS.age.test(label));
  const ageColumns = filterByRole(columns, 'age');
  // Together, "Day" and "Month" are parts of a date or of an age, and neither is the whole of it.
  if (filterByRole(columns, 'date').length > 0 || ageColumns.length > 1)
    for (const column of ageColumns) column.role = 'ignore';

  keepPreferred(columns, 'date', ({ label }) => !PATTERNS.secondaryDate.test(label));
  if (hasTablePerDateColumn(columns)) return;
  const repeatsOneDate = ({ sample, index }: Column) =>
    sample.length === 1 && rows.filter(({ cells }) => cells[index]).length > 1;
  keepPreferred(columns, 'date', (column) => !repeatsOneDate(column));
  keepPreferred(
    columns,
    'date',
    ({ label, sample }) => PATTERNS.date.test(label) && sample.some(isDateCell),
  );
}

function splitAtSeparators(columns: Column[]): Column[][] {
  const startIndexes = [0, ...columns.filter(isSeparator).map(({ index }) => index)];
  return startIndexes.map((startIndex, position) =>
    columns.slice(startIndex, startIndexes[position + 1]),
  );
}

/** Gives each column a role from its header, its cells and the columns beside it. */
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
  keepPreferred(columns, 'baby', ({ label }) => !PATTERNS.babyId.test(label));
  for (const tableColumns of splitAtSeparators(columns)) narrowDateColumns(tableColumns, table);
  return columns;
}
