import { select, t } from '@lingui/core/macro';
import { useRef, type RefObject } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { useDisplay } from '../../contexts/DisplayContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getOtherUnitSystem, type Measure } from '../../growth/types';
import { UNIT_SYMBOLS } from '../../growth/units';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useFieldStyles } from '../TextField';
import { Touchable } from '../Touchable';
import { editFieldDraft, hasOuncesInput } from './fieldDraft';
import { NumberInput } from './NumberInput';
import type { MeasureFieldsState } from './useMeasureFields';

interface MeasureInputProps {
  fields: MeasureFieldsState;
  measure: Measure;
  autoFocus: boolean;
  inputRef: RefObject<TextInput | null>;
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
  onNext: (() => void) | undefined;
}

/** The outlined box with a measure's digits and its unit switch. */
export function MeasureInput({
  fields,
  measure,
  autoFocus,
  inputRef,
  isFocused,
  onFocusChange,
  onNext,
}: MeasureInputProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { hasLargeText, fontScale } = useDisplay();
  const ouncesRef = useRef<TextInput>(null);
  const draft = fields.drafts[measure];
  const hasOunces = hasOuncesInput(draft);
  const unit =
    measure === 'weight' && fields.isWeightInGrams ? 'g' : UNIT_SYMBOLS[draft.units][measure];
  const otherUnit = UNIT_SYMBOLS[getOtherUnitSystem(draft.units)][measure];

  const focusHandlers = { onFocus: () => onFocusChange(true), onBlur: () => onFocusChange(false) };
  const focusOunces = () => ouncesRef.current?.focus();

  return (
    <View
      style={[
        fieldStyles.outline,
        isFocused && fieldStyles.focusedOutline,
        fields.getVisibleError(measure) !== undefined && fieldStyles.invalidOutline,
        styles.box,
        !hasLargeText && { width: (hasOunces ? 180 : 124) * fontScale },
      ]}
    >
      <NumberInput
        ref={inputRef}
        aria-label={hasOunces ? t`Pounds` : getIndicatorLabel(measure)}
        autoFocus={autoFocus}
        value={draft.text}
        onChangeText={(text) => fields.updateDraft(editFieldDraft(draft, { text }))}
        onNext={hasOunces ? focusOunces : onNext}
        {...focusHandlers}
      />
      {hasOunces && (
        <>
          <InlineUnit symbol="lb" onPress={focusOunces} />
          <NumberInput
            ref={ouncesRef}
            aria-label={t`Ounces`}
            value={draft.ouncesText}
            onChangeText={(ouncesText) => fields.updateDraft(editFieldDraft(draft, { ouncesText }))}
            onNext={onNext}
            {...focusHandlers}
          />
          <InlineUnit symbol="oz" onPress={focusOunces} />
        </>
      )}
      <Touchable
        aria-label={select(measure, {
          weight: `Switch weight from ${unit} to ${otherUnit}`,
          height: `Switch height from ${unit} to ${otherUnit}`,
          other: `Switch head size from ${unit} to ${otherUnit}`,
        })}
        onPress={() => fields.toggleUnits(measure)}
        style={styles.unitSwitch}
      >
        {!hasOunces && (
          <AppText size="caption" weight="semibold" color="primary">
            {unit}
          </AppText>
        )}
        <Icon name="swap-vertical" size={hasOunces ? 16 : 11} />
      </Touchable>
    </View>
  );
}

function InlineUnit({ symbol, onPress }: { symbol: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={styles.inlineUnit}
    >
      <AppText size="caption" color="softInk">
        {symbol}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: { flexDirection: 'row', paddingLeft: SPACING.xs },
  inlineUnit: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  unitSwitch: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: 6,
    paddingHorizontal: SPACING.xs,
    borderTopRightRadius: RADII.control - 1,
    borderBottomRightRadius: RADII.control - 1,
    backgroundColor: theme.tint,
  },
}));
