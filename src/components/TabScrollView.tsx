import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, SPACING, TAB_BUTTON_CLEARANCE } from '../styles/tokens';

/** The scrolling body of a Dashboard tab. */
export function TabScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: TAB_BUTTON_CLEARANCE,
  },
});
