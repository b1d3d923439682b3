import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PercentileBadge } from '../../components/PercentileBadge';
import { Touchable } from '../../components/Touchable';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import type { PreviewedItem, PreviewedValue } from '../../csv/importPreview';
import { MAX_NOTE_LENGTH } from '../../records/limits';
import type { Baby } from '../../records/schemas';
import { SPACING, TOUCH_TARGET } from '../../styles/tokens';
import type { Formatter } from '../../text/formatter';
import { getIndicatorLabel } from '../../text/labels';
import { describeWarning } from '../../text/plausibilityText';
import { describeRowProblem, shortenCell } from './importText';

const CHECKBOX_SIZE = 24;

function isNoteShortened({ row, content }: PreviewedItem): boolean {
  return content.note !== undefined && content.note !== row.note;
}

export function hasWarning(item: PreviewedItem): boolean {
  const { row, values } = item;
  return (
    row.isOrderSwapped ||
    row.problems.length > 0 ||
    isNoteShortened(item) ||
    values.some(({ warning }) => warning)
  );
}

function listWarnings(item: PreviewedItem, baby: Baby, formatter: Formatter): string[] {
  const { row, values, conflictingValues } = item;
  const warnings = conflictingValues
    ? [
        t`The log already has ${{ values: formatter.formatValues(conflictingValues) }} on ${{ date: formatter.formatDate(conflictingValues.date) }}.`,
      ]
    : values.flatMap(({ point, warning }) =>
        warning ? describeWarning(point, warning, formatter) : [],
      );
  warnings.push(...row.problems.map((problem) => describeRowProblem(problem, baby, formatter)));
  if (row.isOrderSwapped)
    warnings.push(t`This date only works with its day and month the other way round.`);
  if (isNoteShortened(item))
    warnings.push(t`The note is shortened to ${MAX_NOTE_LENGTH} characters.`);
  return warnings;
}

function ValueLine({
  value: { measure, point },
  cell,
  formatter,
}: {
  value: PreviewedValue;
  cell: string;
  formatter: Formatter;
}) {
  const { hasLargeText } = useDisplay();
  return (
    <View style={hasLargeText ? styles.stackedLine : styles.line}>
      <AppText size="caption" color="softInk" style={!hasLargeText && styles.fill}>
        {getIndicatorLabel(measure)}{' '}
        <AppText weight="bold">{formatter.formatValue(measure, point.value)}</AppText>{' '}
        {t`from “${cell}”`}
      </AppText>
      <PercentileBadge point={point} isStacked={!hasLargeText} />
    </View>
  );
}

interface ItemRowProps {
  item: PreviewedItem;
  baby: Baby;
  isSelected: boolean;
  onToggle(): void;
}

export function ItemRow({ item, baby, isSelected, onToggle }: ItemRowProps) {
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  const { row, content, values, completedId } = item;
  const { line } = row;
  const warnings = listWarnings(item, baby, formatter);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        style={[styles.line, styles.checkbox]}
      >
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={CHECKBOX_SIZE}
          color={isSelected ? 'primary' : 'softInk'}
        />
        <View style={styles.fill}>
          <AppText weight="semibold">{formatter.formatDate(row.date)}</AppText>
          <AppText size="caption" color="softInk">
            {t`from “${{ cell: shortenCell(row.dateText) }}” on line ${line}`}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.details}>
        {values.map((value) => (
          <ValueLine
            key={value.measure}
            value={value}
            cell={shortenCell(row.sourceTexts[value.measure] ?? '')}
            formatter={formatter}
          />
        ))}
        {content.note !== undefined && (
          <AppText size="caption" color="softInk">
            {t`Note: ${{ note: content.note }}`}
          </AppText>
        )}
        {completedId !== undefined && (
          <AppText size="caption" weight="semibold" color="primary">
            {t`Completes the entry that you have for this day.`}
          </AppText>
        )}
        {warnings.length > 0 && (
          <AppText size="caption" weight="semibold" color="notice">
            {warnings.join(' ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.sm },
  checkbox: { minHeight: TOUCH_TARGET },
  details: { gap: SPACING.xs, paddingLeft: CHECKBOX_SIZE + SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedLine: { alignItems: 'flex-start', gap: SPACING.xs },
  fill: { flex: 1 },
});
