import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext';
import { CONTENT_COLUMN, RADII, SPACING } from '../styles/tokens';

/** The themed gradient at the top of a screen; it extends under the status bar. */
export function Header({ children }: PropsWithChildren) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[theme.headerStart, theme.headerEnd]}
      style={[styles.gradient, { paddingTop: insets.top }]}
    >
      <View style={styles.content}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
