import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PagedList } from '../../components/PagedList';
import { Section } from '../../components/Section';
import { useFormatter } from '../../contexts/FormatterContext';
import type { PreviewedItem } from '../../csv/importPreview';
import type { SkippedRow } from '../../csv/problems';
import { SPACING } from '../../styles/tokens';
import { describeRowProblem } from './importText';
import { hasWarning, ItemRow } from './ItemRow';
import type { ImportPreview } from './useImportPreview';

interface PlanPreviewProps {
  preview: ImportPreview;
  isSelected(item: PreviewedItem): boolean;
  onToggle(item: PreviewedItem): void;
}

export function PlanPreview({ preview, isSelected, onToggle }: PlanPreviewProps) {
  const formatter = useFormatter();
  const { baby, items, skippedRows } = preview;
  const formatLength = ({ length }: unknown[]) => formatter.formatNumber(length);
  const conflictingItems = items.filter((item) => item.conflictingValues);
  const flaggedItems = items.filter((item) => !item.conflictingValues && hasWarning(item));
  const plainItems = items.filter((item) => !item.conflictingValues && !hasWarning(item));

  function renderItems(groupItems: PreviewedItem[], label: string, hint?: string) {
    if (groupItems.length === 0) return null;
    return (
      <Section label={label} hint={hint}>
        <PagedList
          items={groupItems}
          renderItem={(item) => (
            <ItemRow
              key={item.row.id}
              item={item}
              baby={baby}
              isSelected={isSelected(item)}
              onToggle={() => onToggle(item)}
            />
          )}
        />
      </Section>
    );
  }

  function renderSkippedRow({ line, problems }: SkippedRow) {
    const reason = problems
      .map((problem) => describeRowProblem(problem, baby, formatter))
      .join(' ');
    return (
      <AppText key={line} size="caption" style={styles.skippedRow}>
        {t`Line ${line}: ${reason}`}
      </AppText>
    );
  }

  return (
    <>
      {renderItems(
        conflictingItems,
        t`Different from the log (${{ count: formatLength(conflictingItems) }})`,
        t`Left out unless ticked. A ticked row becomes a second entry.`,
      )}
      {renderItems(
        flaggedItems,
        t`To import, worth a look (${{ count: formatLength(flaggedItems) }})`,
      )}
      {renderItems(plainItems, t`To import (${{ count: formatLength(plainItems) }})`)}
      {skippedRows.length > 0 && (
        <Section label={t`Skipped (${{ count: formatLength(skippedRows) }})`}>
          <PagedList items={skippedRows} renderItem={renderSkippedRow} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skippedRow: { padding: SPACING.md },
});
