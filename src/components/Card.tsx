import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS } from '../styles/themes';
import { RADII, SPACING } from '../styles/tokens';

export function Card({ isPadded, style, ...viewProps }: ViewProps & { isPadded?: boolean }) {
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: COLORS.border },
});
