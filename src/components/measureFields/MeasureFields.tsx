import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import type { PointsByIndicator } from '../../growth/series';
import { MEASURE_KEYS, MEASURES, type Measure } from '../../growth/types';
import { COLORS } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { INDICATOR_ICONS } from '../Icon';
import { IconTile } from '../IconTile';
import { PercentileBadge } from '../PercentileBadge';
import { ResponsiveRow } from '../ResponsiveRow';
import { hasOuncesInput, toggleFraction } from './fieldDraft';
import { describeEquivalent } from './fieldParsing';
import { FractionKeys } from './FractionKeys';
import { MeasureInput } from './MeasureInput';
import type { MeasureFieldsState } from './useMeasureFields';

/** A field's equivalent in other units, or its error with the one-tap correction. */
function FieldFeedback({ fields, measure }: { fields: MeasureFieldsState; measure: Measure }) {
  const formatter = useFormatter();
  const value = fields.values[MEASURE_KEYS[measure]];
  const equivalent =
    value === undefined ? undefined : describeEquivalent(fields.drafts[measure], value, formatter);
  const { message, suggestion } = fields.getVisibleError(measure) ?? {};
  return (
    <>
      {equivalent !== undefined && (
        <AppText size="caption" weight="semibold" align="right">
          {equivalent}
        </AppText>
      )}
      <ErrorText message={message} />
      {suggestion && (
        <Button
          label={suggestion.label}
          variant="secondary"
          isCompact
          onPress={() => fields.updateDraft(suggestion.draft)}
        />
      )}
    </>
  );
}

interface MeasureFieldsProps {
  fields: MeasureFieldsState;
  /** Focuses the weight input on mount. */
  autoFocus?: boolean;
  weightInputRef?: Ref<TextInput>;
  /** The typed values as scored points; each shows its percentile. */
  points?: PointsByIndicator;
  renderHint?(measure: Measure): ReactNode;
}

/** The weight, height and head rows of a card. */
export function MeasureFields({
  fields,
  autoFocus,
  weightInputRef,
  points,
  renderHint,
}: MeasureFieldsProps) {
  const { isNarrow, hasLargeText } = useDisplay();
  const [activeMeasure, setActiveMeasure] = useState<Measure>('weight');
  const hasSpaceForIcons = !isNarrow && !hasOuncesInput(fields.drafts.weight);

  function activateMeasure(measure: Measure) {
    if (measure === activeMeasure) return;
    setActiveMeasure(measure);
    fields.revealErrors();
  }

  return MEASURES.map((measure) => {
    const draft = fields.drafts[measure];
    const point = points?.[measure];
    const isWeight = measure === 'weight';
    const hint = renderHint?.(measure);
    const isHintBelow = hasLargeText || (isNarrow && hasOuncesInput(draft));
    return (
      <View key={measure} style={[styles.field, !isWeight && styles.dividedField]}>
        <ResponsiveRow>
          {hasSpaceForIcons && <IconTile name={INDICATOR_ICONS[measure]} />}
          <View style={styles.label}>
            <View style={styles.title}>
              <AppText weight="semibold">{getIndicatorLabel(measure)}</AppText>
              {point && <PercentileBadge point={point} variant="plain" />}
            </View>
            {!isHintBelow && hint}
          </View>
          <MeasureInput
            draft={draft}
            isInvalid={fields.getVisibleError(measure) !== undefined}
            autoFocus={autoFocus && isWeight}
            inputRef={isWeight ? weightInputRef : undefined}
            onChange={fields.updateDraft}
            onFocus={() => activateMeasure(measure)}
          />
        </ResponsiveRow>
        {isHintBelow && hint}
        <FieldFeedback fields={fields} measure={measure} />
        {measure === activeMeasure && !isWeight && draft.units === 'US' && (
          <FractionKeys
            text={draft.text}
            onPress={(fraction) => fields.updateDraft(toggleFraction(draft, fraction))}
          />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  field: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    minHeight: 68,
    justifyContent: 'center',
  },
  dividedField: { borderTopWidth: 1, borderTopColor: COLORS.border },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
});
