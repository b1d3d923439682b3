import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { COLORS } from '../../styles/themes';
import { FONT_FAMILIES, SPACING, TEXT_SIZES, TOUCH_TARGET } from '../../styles/tokens';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function NumberInput({ style, ...inputProps }: TextInputProps & { ref?: Ref<TextInput> }) {
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      cursorColor={useTheme().primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

interface UnitButtonProps {
  unit: string;
  accessibleName: string;
  /** A narrow unit between two inputs, which duplicates the main unit button. */
  isInline?: boolean;
  onPress(): void;
}

export function UnitButton({ unit, accessibleName, isInline, onPress }: UnitButtonProps) {
  return (
    <Touchable
      aria-label={accessibleName}
      aria-hidden={isInline}
      tabIndex={isInline ? -1 : 0}
      onPress={onPress}
      style={[styles.unit, !isInline && styles.mainUnit]}
    >
      <AppText size="caption" weight="semibold" color="primary">
        {unit}
      </AppText>
      {!isInline && <Icon name="swap-vertical" size={11} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: COLORS.ink,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_SIZES.title.fontSize,
    textAlign: 'right',
  },
  unit: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xs },
  mainUnit: { minWidth: TOUCH_TARGET },
});
