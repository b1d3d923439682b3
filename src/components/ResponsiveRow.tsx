import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { SPACING } from '../styles/tokens';

/** A row that becomes a column when the system text is large. */
export function ResponsiveRow({ style, ...viewProps }: ViewProps) {
  const { hasLargeText } = useDisplay();
  return <View {...viewProps} style={[hasLargeText ? styles.column : styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.sm },
});
