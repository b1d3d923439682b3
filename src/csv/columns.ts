import { MEASURES, type Measure } from '../growth/types';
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

function holdsNumbers({ rows }: Table, columnIndex: number): boolean {
  return /^\d/.test(
    rows.find(({ cells }) => cells[columnIndex] && cells.some(isDateCell))?.cells[columnIndex] ??
      '',
  );
}

export function isMeasureRole(role: ColumnRole | undefined): role is Measure {
  return MEASURES.some((measure) => measure === role);
}

/** `isNumeric` may scan the whole table, so it is called only for the labels that need it. */
function inferRole(
  label: string,
  isNumeric: () => boolean,
  previousRole: ColumnRole | undefined,
): ColumnRole {
  // Ounces or inches continue the column to their left, under a merged header or a bare unit.
  const isContinuation =
    label === '' || (previousRole !== 'weight' && /^(in|inches|cm)$/.test(label));
  if (isContinuation && isMeasureRole(previousRole) && isNumeric()) return previousRole;
  // A column headed "Measurement" holds either the names of measures or their values.
  if (/^measure\w*$/.test(label) && isNumeric()) return 'value';
  return matchRole(label) ?? 'ignore';
}

/** Assigns each column a role from the meaning of its header. */
export function detectColumnRoles(table: Table): ColumnRole[] {
  const labels = table.headers.map(normalizeWords);
  const layoutRoles = new Map(Object.entries(findKnownLayout(table)?.roles ?? {}));
  const dateIndex = findDateColumnIndex(table, labels);
  const roles: ColumnRole[] = [];
  labels.forEach((label, index) => {
    const role =
      layoutRoles.get(label) ?? inferRole(label, () => holdsNumbers(table, index), roles.at(-1));
    if (index === dateIndex) roles.push('date');
    else roles.push(role === 'date' ? 'ignore' : role);
  });
  return roles;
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
