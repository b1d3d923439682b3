import { t } from '@lingui/core/macro';
import { useFormatter } from '../../contexts/FormatterContext';
import { computeReferenceValues } from '../../growth/reference';
import type { ReferenceTable } from '../../growth/referenceTables';
import type { CoveredScore } from '../../growth/score';
import { locatePercentile, type StandardsRow } from '../../growth/standardsTable';
import type { Sex } from '../../growth/types';
import type { ValuePart } from '../../text/formatter';
import { formatRowLabel } from './standardsText';
import { TableRow, type RowLayout } from './TableRow';

/** The table's title names a single unit; pounds and ounces take a line each. */
function formatCell(parts: ValuePart[]): string {
  return parts
    .map(({ number, unit }) => (parts.length > 1 ? `${number}\u202f${unit}` : number))
    .join('\n');
}

interface ValuesRowProps {
  table: ReferenceTable;
  sex: Sex;
  row: StandardsRow;
  layout: RowLayout;
  height: number;
  isMarked: boolean;
  /** Shown as a dot if the row is marked. */
  latestScore: CoveredScore | undefined;
}

export function ValuesRow({ table, sex, row, isMarked, latestScore, ...rowProps }: ValuesRowProps) {
  const formatter = useFormatter().withOptions({ preciseWeights: false });
  const { percentiles, quantity } = table;
  const label = formatRowLabel(row, formatter);
  const cells = computeReferenceValues(table, sex, row.x).map((value) =>
    formatCell(formatter.formatValueParts(quantity, value)),
  );
  const values = cells.map((cell, index) => `P${percentiles[index]} ${cell}`).join(', ');
  const marker = latestScore && {
    fraction: locatePercentile(latestScore.percentile, percentiles),
    text: formatter.formatScore(latestScore),
  };
  return (
    <TableRow
      {...rowProps}
      variant={isMarked ? 'marked' : 'plain'}
      label={label}
      cells={cells}
      accessibleName={isMarked ? t`${label}, marked: ${values}` : `${label}: ${values}`}
      marker={isMarked ? marker : undefined}
    />
  );
}
