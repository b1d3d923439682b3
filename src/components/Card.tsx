import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS } from '../styles/themes';
import { RADII, SPACING } from '../styles/tokens';

export function Card({ isPadded, style, ...viewProps }: ViewProps & { isPadded?: boolean }) {
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.dividedRow}>
          {child}
        </View>
      ))}
    </Card>
  );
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
  dividedRow: { borderTopWidth: 1, borderTopColor: COLORS.border },
});
