import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Mark } from './Mark';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({ title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { isNarrow } = useDisplay();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.markCircle}>
        <Mark size={isNarrow ? 72 : 104} />
      </View>
      <AppText role="heading" size="title" weight="bold" align="center">
        {title}
      </AppText>
      <AppText color="softInk" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  markCircle: {
    alignSelf: 'center',
    padding: SPACING.xl,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: theme.tint,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
