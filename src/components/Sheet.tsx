import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissHandler, useOverlay } from '../contexts/OverlayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useAnimation } from '../hooks/useAnimation';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { CONTENT_COLUMN, RADII, SPACING } from '../styles/tokens';
import { Backdrop } from './Backdrop';
import { RevealingScrollView } from './RevealingScrollView';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const SLIDE_DISTANCE = 240;
const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 100;
/** In points a second. A flick dismisses the sheet short of `DISMISS_DISTANCE`. */
const DISMISS_VELOCITY = 800;

interface SheetProps extends SheetHeaderProps, PropsWithChildren {
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Each increase scrolls the first error into view. */
  submitCount?: number;
  /** Replaces the default of closing the overlay. */
  onDismiss?(): void;
}

/** A bottom sheet; render it through `useOpenOverlay`. It fills the space above an open keyboard. */
export function Sheet({ footer, submitCount, onDismiss, children, ...headerProps }: SheetProps) {
  const styles = useStyles();
  const { progress, closeOverlay } = useOverlay();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const dismissSheet = useDismissHandler(onDismiss ?? closeOverlay);
  const [dragOffset, dragGesture] = useDragToDismiss(dismissSheet);

  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  const dynamicStyle = {
    marginTop: insets.top + SPACING.xs,
    paddingBottom: isKeyboardVisible ? SPACING.sm : Math.max(insets.bottom, SPACING.md),
    opacity: progress,
    transform: [{ translateY: Animated.add(slideOffset, dragOffset) }],
  };

  return (
    <>
      <Backdrop onDismiss={dismissSheet} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={headerProps.title}
          onAccessibilityEscape={dismissSheet}
          style={[styles.sheet, isKeyboardVisible && styles.filled, dynamicStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <SheetHeader {...headerProps} onClose={dismissSheet} />
            </View>
          </GestureDetector>
          <RevealingScrollView
            submitCount={submitCount}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </RevealingScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/** The sheet follows a drag on its header, and slides back unless it closes. */
function useDragToDismiss(dismissSheet: () => void) {
  const { isClosing } = useOverlay();
  const [dragOffset, animateTo] = useAnimation(0);
  const [releaseCount, setReleaseCount] = useState(0);

  useEffect(() => {
    if (releaseCount > 0 && !isClosing) animateTo(0);
  }, [releaseCount, isClosing, animateTo]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismissSheet();
      setReleaseCount((count) => count + 1);
    });
  return [dragOffset, gesture] as const;
}

const useStyles = createThemedStyles((theme) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none', overflow: 'hidden' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    backgroundColor: theme.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  filled: { flexGrow: 1 },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    borderRadius: RADII.pill,
    backgroundColor: theme.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
