import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import type { ColorRole } from '../styles/themes';
import { FONT_FAMILIES, TEXT_SIZES, type FontWeight, type TextSize } from '../styles/tokens';

/** Text follows the system size up to this factor. */
export const MAX_FONT_SCALE = 2;
/** The lower limit for headers and tab bars, which do not scroll and would crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** The largest font size at which a 16-letter word fits a button on a 320-wide phone. */
const MAX_CONTROL_FONT_SIZE = 26;

export function getMaxControlFontScale(size: TextSize): number {
  return MAX_CONTROL_FONT_SIZE / TEXT_SIZES[size].fontSize;
}

export interface AppTextProps extends TextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorRole;
  align?: 'center' | 'right';
}

/** For the rows of a long list, which style `Text` directly to keep their trees flat. */
export function useTextStyle() {
  const colorStyles = useColorStyles();
  return function getTextStyle(size: TextSize, weight: FontWeight, color: ColorRole) {
    return [styles[size], styles[weight], colorStyles[color]];
  };
}

/** Keeps a number and its unit on one line. */
function bindUnits(text: string): string {
  return text.replace(/(\d) (kg|g|cm|lb|oz|in)\b/g, '$1\u00a0$2');
}

export function AppText({
  children,
  size = 'body',
  weight = 'medium',
  color = 'ink',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const getTextStyle = useTextStyle();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[getTextStyle(size, weight, color), align && styles[align], style]}
    >
      {typeof children === 'string' ? bindUnits(children) : children}
    </Text>
  );
}

const useColorStyles = createThemedStyles(
  (theme) =>
    Object.fromEntries(Object.entries(theme).map(([role, color]) => [role, { color }])) as Record<
      ColorRole,
      TextStyle
    >,
);

const styles = StyleSheet.create({
  ...TEXT_SIZES,
  medium: { fontFamily: FONT_FAMILIES.medium, fontVariant: ['tabular-nums'] },
  semibold: { fontFamily: FONT_FAMILIES.semibold, fontVariant: ['tabular-nums'] },
  bold: { fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
