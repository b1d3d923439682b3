import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import type { Option } from '../../components/options';
import { Section } from '../../components/Section';
import { Select } from '../../components/Select';
import type { Table } from '../../csv/table';
import type { ColumnRole } from '../../csv/vocabulary';
import { formatCount } from '../../text/labels';

const MAX_LABEL_LENGTH = 60;

const ROLE_OPTIONS: Option<ColumnRole>[] = [
  { value: 'ignore', label: 'Ignore' },
  { value: 'date', label: 'Date' },
  { value: 'weight', label: 'Weight' },
  { value: 'height', label: 'Height' },
  { value: 'head', label: 'Head' },
  { value: 'note', label: 'Note' },
  { value: 'child', label: 'Child' },
  { value: 'type', label: 'Type of row' },
  { value: 'value', label: 'Value for that type' },
  { value: 'unit', label: 'Unit' },
  { value: 'entryNumber', label: 'Entry number' },
];

/** Labels each column that has any content with its header and its first value. */
function listColumns({ headers, rows }: Table) {
  return headers.flatMap((header, index) => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index];
    return example
      ? {
          index,
          label: `${header || `Column ${index + 1}`}: ${example}`.slice(0, MAX_LABEL_LENGTH),
        }
      : [];
  });
}

interface ColumnListProps {
  table: Table;
  roles: readonly ColumnRole[];
  /** Lists the ignored columns from the start. */
  isInitiallyExpanded: boolean;
  onAssign(columnIndex: number, role: ColumnRole): void;
}

export function ColumnList({ table, roles, isInitiallyExpanded, onAssign }: ColumnListProps) {
  const columns = useMemo(() => listColumns(table), [table]);
  const [shownColumns, setShownColumns] = useState(() =>
    columns.filter(({ index }) => isInitiallyExpanded || roles[index] !== 'ignore'),
  );
  const hiddenHeaders = columns
    .filter((column) => !shownColumns.includes(column))
    .map(({ index }) => table.headers[index]);
  const hiddenCount = hiddenHeaders.length;
  return (
    <Section
      label="Columns"
      hint={hiddenCount > 0 ? `Ignored: ${hiddenHeaders.filter(Boolean).join(', ')}` : undefined}
    >
      {shownColumns.map(({ index, label }) => (
        <Select
          key={index}
          label={label}
          options={ROLE_OPTIONS}
          value={roles[index] ?? 'ignore'}
          onSelect={(role) => onAssign(index, role)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'ignored column')}`}
          variant="plain"
          isCompact
          onPress={() => setShownColumns(columns)}
        />
      )}
    </Section>
  );
}
