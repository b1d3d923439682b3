import { useCallback, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenOverlay, useOverlay } from '../contexts/OverlayContext';
import { COLORS } from '../styles/themes';
import { RADII, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';

interface Confirmation {
  title: string;
  message?: string;
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

function ConfirmDialog({
  onAnswer,
  ...confirmation
}: Confirmation & { onAnswer(isConfirmed: boolean): void }) {
  const {
    title,
    message,
    details,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = confirmation;
  const { progress, closeOverlay } = useOverlay();
  const insets = useSafeAreaInsets();

  function submitAnswer(isConfirmed: boolean) {
    closeOverlay();
    onAnswer(isConfirmed);
  }
  const cancelDialog = () => submitAnswer(false);

  return (
    <>
      <Backdrop onDismiss={cancelDialog} />
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancelDialog}
          style={[styles.dialog, { opacity: progress }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" size="title" weight="bold">
              {title}
            </AppText>
            {message !== undefined && <AppText color="softInk">{message}</AppText>}
            {details}
            <View style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => submitAnswer(true)}
              />
              <Button label={cancelLabel} variant="plain" onPress={cancelDialog} />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm() {
  const openOverlay = useOpenOverlay();
  return useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) =>
        openOverlay(<ConfirmDialog {...confirmation} onAnswer={resolve} />),
      ),
    [openOverlay],
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 350,
    flexShrink: 1,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  buttons: { gap: SPACING.xs, marginTop: SPACING.sm },
});
