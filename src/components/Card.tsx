import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII, SPACING } from '../styles/tokens';

export function Card({ isPadded, style, ...viewProps }: ViewProps & { isPadded?: boolean }) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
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

const useStyles = createThemedStyles((theme) => ({
  card: {
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: theme.border },
}));
