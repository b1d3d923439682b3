import { useRef, useState, type RefObject } from 'react';
import { TextInput, View } from 'react-native';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { SeriesPoint } from '../../growth/series';
import { MEASURE_KEYS, type Measure } from '../../growth/types';
import { SPACING, TEXT_SIZES } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { INDICATOR_ICONS } from '../Icon';
import { IconTile } from '../IconTile';
import { PercentileBadge } from '../PercentileBadge';
import { ResponsiveRow } from '../ResponsiveRow';
import { useRevealOnError, useRevealOnFocus } from '../RevealingScrollView';
import { hasOuncesInput, toggleFraction } from './fieldDraft';
import { describeEquivalent } from './fieldParsing';
import { FractionKeys } from './FractionKeys';
import { MeasureInput } from './MeasureInput';
import type { MeasureFieldsState } from './useMeasureFields';

/** The label and two lines of hint. */
const LABEL_HEIGHT = TEXT_SIZES.body.lineHeight + 2 * TEXT_SIZES.caption.lineHeight;

export interface MeasureAnnotation {
  /** The typed value as a scored point; its percentile is shown. */
  point?: SeriesPoint;
  /** Follows the label until a value is typed. */
  instruction?: string;
  hint?: string;
  isHintWarning?: boolean;
}

interface MeasureRowProps extends MeasureAnnotation {
  fields: MeasureFieldsState;
  measure: Measure;
  autoFocus: boolean;
  /** True for the row that last had the focus. */
  isActive: boolean;
  inputRef: RefObject<TextInput | null>;
  onActivate(): void;
  onNext: (() => void) | undefined;
}

/** A row is tall enough for its hint from the start, so that typing moves nothing. */
export function MeasureRow({
  point,
  instruction,
  hint,
  isHintWarning,
  isActive,
  onActivate,
  ...inputProps
}: MeasureRowProps) {
  const { fields, measure } = inputProps;
  const styles = useStyles();
  const formatter = useFormatter();
  const { isNarrow, hasLargeText, fontScale } = useDisplay();
  const [isFocused, setIsFocused] = useState(false);
  const rowRef = useRef<View>(null);
  const draft = fields.drafts[measure];
  const value = fields.values[MEASURE_KEYS[measure]];
  const error = fields.getVisibleError(measure);
  useRevealOnError(rowRef, error);
  useRevealOnFocus(rowRef, isFocused);

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    if (hasFocus) onActivate();
  }

  const equivalent = value === undefined ? undefined : describeEquivalent(draft, value, formatter);
  const isHintBelow = hasLargeText || (isNarrow && hasOuncesInput(draft));
  const reservedHeight = (hasLargeText ? 2 : 1) * TEXT_SIZES.caption.lineHeight * fontScale;
  const hintText = (
    <AppText
      size="caption"
      color={isHintWarning ? 'notice' : 'softInk'}
      numberOfLines={2}
      style={isHintBelow && { minHeight: reservedHeight }}
    >
      {[equivalent, hint].filter(Boolean).join(' · ')}
    </AppText>
  );

  return (
    <View ref={rowRef} style={[styles.row, measure !== 'weight' && styles.dividedRow]}>
      <ResponsiveRow style={{ minHeight: LABEL_HEIGHT * fontScale }}>
        {!isNarrow && !hasOuncesInput(fields.drafts.weight) && (
          <IconTile name={INDICATOR_ICONS[measure]} />
        )}
        <View style={!hasLargeText && styles.label}>
          <View style={styles.title}>
            <AppText weight="semibold">{getIndicatorLabel(measure)}</AppText>
            {point?.score.status === 'scored' && <PercentileBadge point={point} variant="plain" />}
            {!point && instruction !== undefined && (
              <AppText size="caption" color="softInk">
                {instruction}
              </AppText>
            )}
          </View>
          {!isHintBelow && (equivalent ?? hint) !== undefined && hintText}
        </View>
        <MeasureInput {...inputProps} isFocused={isFocused} onFocusChange={handleFocusChange} />
      </ResponsiveRow>
      {isHintBelow && error === undefined && hintText}
      <ErrorText message={error} />
      {isActive && measure !== 'weight' && draft.units === 'US' && (
        <FractionKeys
          text={draft.text}
          onPress={(fraction) => fields.updateDraft(toggleFraction(draft, fraction))}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: theme.border },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  label: { flex: 1 },
}));
