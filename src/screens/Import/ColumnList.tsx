import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { createOptions } from '../../components/options';
import { Section } from '../../components/Section';
import { Select } from '../../components/Select';
import { COLUMN_ROLES, type Column, type ColumnRole } from '../../csv/columns';
import { getColumnName, getRoleLabels, shortenCell } from './importText';

function getColumnLabel({ header, index }: Column, example: string | undefined): string {
  const column = getColumnName(header, index);
  return example ? t`${column}: ${{ example: shortenCell(example) }}` : column;
}

interface ColumnListProps {
  columns: readonly Column[];
  /** By column index. */
  examples: readonly (string | undefined)[];
  /** Lists the ignored columns from the start. */
  isInitiallyExpanded: boolean;
  onAssign(columnIndex: number, role: ColumnRole): void;
}

export function ColumnList({ columns, examples, isInitiallyExpanded, onAssign }: ColumnListProps) {
  // A column that the user sets to Ignore stays in the list.
  const [hiddenColumns, setHiddenColumns] = useState(() =>
    isInitiallyExpanded
      ? []
      : columns.filter(({ role, sample }) => role === 'ignore' && sample.length > 0),
  );
  const shownColumns = columns.filter(
    (column) =>
      (column.role !== 'ignore' || column.sample.length > 0) && !hiddenColumns.includes(column),
  );
  const count = hiddenColumns.length;
  const names = hiddenColumns.map(({ header, index }) => getColumnName(header, index)).join(', ');
  const roleOptions = createOptions(COLUMN_ROLES, getRoleLabels());
  return (
    <Section label={t`Columns`} hint={count > 0 ? t`Ignored: ${names}` : undefined}>
      {shownColumns.map((column) => (
        <Select
          key={column.index}
          label={getColumnLabel(column, examples[column.index])}
          options={roleOptions}
          value={column.role}
          onSelect={(role) => onAssign(column.index, role)}
        />
      ))}
      {count > 0 && (
        <Button
          label={plural(count, { one: 'Show # ignored column', other: 'Show # ignored columns' })}
          variant="plain"
          isCompact
          onPress={() => setHiddenColumns([])}
        />
      )}
    </Section>
  );
}
