import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisplay } from '../contexts/DisplayContext';
import { useDismissHandler, useOverlay } from '../contexts/OverlayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  buttons: ReactNode;
  onDismiss(): void;
}

/** A centered dialog; render it through `useOpenOverlay`. */
export function Dialog({ title, message, buttons, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const { progress } = useOverlay();
  const { isNarrow, hasLargeText } = useDisplay();
  const insets = useSafeAreaInsets();
  const dismissDialog = useDismissHandler(onDismiss);

  return (
    <>
      <Backdrop onDismiss={dismissDialog} />
      <View
        style={[
          styles.container,
          hasLargeText && styles.largeTextContainer,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <Animated.View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissDialog}
          style={[styles.dialog, { opacity: progress }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
          >
            <AppText role="heading" size="title" weight="bold">
              {title}
            </AppText>
            {message !== undefined && <AppText color="softInk">{message}</AppText>}
            {children}
            <View style={styles.buttons}>{buttons}</View>
          </ScrollView>
        </Animated.View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  largeTextContainer: { paddingHorizontal: SPACING.xs },
  dialog: {
    width: '100%',
    maxWidth: 350,
    flexShrink: 1,
    borderRadius: RADII.sheet,
    backgroundColor: theme.card,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  narrowContent: { paddingHorizontal: SPACING.lg },
  buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
