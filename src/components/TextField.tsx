import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { FONT_FAMILIES, RADII, SPACING, TEXT_SIZES } from '../styles/tokens';
import { MAX_FONT_SCALE } from './AppText';

export function TextField({
  label,
  style,
  onFocus,
  ...inputProps
}: TextInputProps & { label: string; ref?: Ref<TextInput> }) {
  const styles = useFieldStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={theme.softInk}
      cursorColor={theme.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={() => setIsFocused(false)}
      {...inputProps}
      style={[styles.outline, styles.input, isFocused && styles.focusedOutline, style]}
    />
  );
}

/** The outline that all input controls share. */
export const useFieldStyles = createThemedStyles((theme) => ({
  outline: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: theme.controlBorder,
    borderRadius: RADII.control,
    backgroundColor: theme.card,
  },
  focusedOutline: {
    borderColor: theme.primary,
    outlineColor: theme.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidOutline: { borderColor: theme.error, outlineColor: theme.error },
  input: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    color: theme.ink,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_SIZES.label.fontSize,
  },
}));
