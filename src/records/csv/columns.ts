import { isDateCell } from './dateCell';
import type { Table } from './table';
import {
  KNOWN_LAYOUTS,
  normalizeWords,
  ROLE_PATTERNS,
  type ColumnRole,
  type KnownLayout,
} from './vocabulary';

const SAMPLE_ROW_COUNT = 50;

export function findKnownLayout({ headers }: Table): KnownLayout | undefined {
  const labels = headers.map(normalizeWords);
  return KNOWN_LAYOUTS.find(({ roles }) =>
    Object.keys(roles).every((label) => labels.includes(label)),
  );
}

export function findColumnIndexes(roles: readonly ColumnRole[], role: ColumnRole): number[] {
  return roles.flatMap((candidate, index) => (candidate === role ? index : []));
}

function matchRole(label: string): ColumnRole | undefined {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
}

/** Of the columns that hold dates, prefers one headed "date", then one with a similar header. */
function findDateColumnIndex({ rows }: Table, labels: string[]): number | undefined {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const candidates = labels
    .map((label, index) => ({ label, index, role: matchRole(label) }))
    .filter(
      ({ index, role }) =>
        role !== 'ignore' && sampleRows.some(({ cells }) => isDateCell(cells[index] ?? '')),
    );
  const eventColumns = candidates.filter(
    ({ label }) => !/created|updated|modified|export/.test(label),
  );
  const column =
    eventColumns.find(({ label }) => /\bdate\b/.test(label)) ??
    eventColumns.find(({ role }) => role === 'date') ??
    eventColumns[0] ??
    candidates[0];
  return column?.index;
}

/** Assigns each column a role from the meaning of its header. */
export function detectColumnRoles(table: Table): ColumnRole[] {
  const labels = table.headers.map(normalizeWords);
  const layoutRoles = new Map(Object.entries(findKnownLayout(table)?.roles ?? {}));
  const dateIndex = findDateColumnIndex(table, labels);
  return labels.map((label, index) => {
    if (index === dateIndex) return 'date';
    const role = layoutRoles.get(label) ?? matchRole(label) ?? 'ignore';
    // A column headed "Measurement" holds either the names of measures or their values.
    if (
      role === 'type' &&
      /^\d/.test(table.rows[0]?.cells[index] ?? '') &&
      /^measure\w*$/.test(label)
    )
      return 'value';
    return role === 'date' ? 'ignore' : role;
  });
}

/** Gives the column at `columnIndex` its new `role`. Only one column can be the date. */
export function reassignColumn(
  roles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return role === 'date' && currentRole === 'date' ? 'ignore' : currentRole;
  });
}
