import { select, t } from '@lingui/core/macro';
import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { getOtherUnitSystem } from '../../growth/types';
import { UNIT_SYMBOLS } from '../../growth/units';
import { SPACING } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';
import { useFieldStyles } from '../TextField';
import { editFieldDraft, hasOuncesInput, toggleFieldUnits, type FieldDraft } from './fieldDraft';
import { NumberInput, UnitButton } from './NumberInput';

interface MeasureInputProps {
  draft: FieldDraft;
  isInvalid: boolean;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
  onChange(draft: FieldDraft): void;
  onFocus(): void;
}

/** The outlined box with a measure's digits and its unit switch. */
export function MeasureInput({
  draft,
  isInvalid,
  autoFocus,
  inputRef,
  onChange,
  onFocus,
}: MeasureInputProps) {
  const fieldStyles = useFieldStyles();
  const formatter = useFormatter();
  const { hasLargeText, fontScale } = useDisplay();
  const [isFocused, setIsFocused] = useState(autoFocus);
  // iOS recreates the input after the lock has hidden it, and would apply `autoFocus` again.
  const [wasFocused, setWasFocused] = useState(false);
  const { measure, units } = draft;
  const hasOunces = hasOuncesInput(draft);

  const focusHandlers = {
    onFocus() {
      setIsFocused(true);
      setWasFocused(true);
      onFocus();
    },
    onBlur: () => setIsFocused(false),
  };
  const unit = UNIT_SYMBOLS[units][measure];
  const otherUnit = UNIT_SYMBOLS[getOtherUnitSystem(units)][measure];
  const unitProps = {
    accessibleName: select(measure, {
      weight: `Switch weight from ${unit} to ${otherUnit}`,
      height: `Switch height from ${unit} to ${otherUnit}`,
      other: `Switch head size from ${unit} to ${otherUnit}`,
    }),
    onPress: () => onChange(toggleFieldUnits(draft, formatter.getDecimalSeparator())),
  };

  return (
    <View
      style={[
        fieldStyles.outline,
        isFocused && fieldStyles.focusedOutline,
        isInvalid && fieldStyles.invalidOutline,
        styles.box,
        !hasLargeText && { width: (hasOunces ? 160 : 120) * fontScale },
      ]}
    >
      <NumberInput
        ref={inputRef}
        aria-label={hasOunces ? t`Pounds` : getIndicatorLabel(measure)}
        autoFocus={autoFocus && !wasFocused}
        value={draft.text}
        onChangeText={(text) => onChange(editFieldDraft(draft, { text }))}
        {...focusHandlers}
      />
      {hasOunces && (
        <>
          <UnitButton unit={unit} isInline {...unitProps} />
          <NumberInput
            aria-label={t`Ounces`}
            value={draft.ouncesText}
            onChangeText={(ouncesText) => onChange(editFieldDraft(draft, { ouncesText }))}
            {...focusHandlers}
          />
        </>
      )}
      <UnitButton unit={hasOunces ? 'oz' : unit} {...unitProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', paddingLeft: SPACING.xs },
});
