import { useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { FONT_FAMILIES, RADII, SPACING, TEXT_SIZES } from '../styles/tokens';
import { MAX_FONT_SCALE } from './AppText';
import { useRevealOnFocus } from './RevealingScrollView';

export function TextField({
  label,
  isInvalid,
  style,
  ...inputProps
}: TextInputProps & { label: string; isInvalid?: boolean }) {
  const styles = useFieldStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const ref = useRef<TextInput>(null);
  useRevealOnFocus(ref, isFocused);
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      placeholderTextColor={theme.softInk}
      cursorColor={theme.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...inputProps}
      style={[
        styles.outline,
        styles.input,
        isFocused && styles.focusedOutline,
        isInvalid && styles.invalidOutline,
        style,
      ]}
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
    // Adding the first outline property to a focused Android input drops its padding for good.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focusedOutline: { borderColor: theme.primary, outlineColor: theme.primary, outlineWidth: 1 },
  invalidOutline: { borderColor: theme.error, outlineColor: theme.error, outlineWidth: 1 },
  input: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    color: theme.ink,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_SIZES.label.fontSize,
  },
}));
