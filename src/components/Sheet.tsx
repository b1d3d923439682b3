import { t } from '@lingui/core/macro';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissHandler, useOverlay } from '../contexts/OverlayContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { COLORS } from '../styles/themes';
import { CONTENT_COLUMN, RADII, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText, MAX_BAR_FONT_SCALE } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 240;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A control opposite the close button. */
  headerAction?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Replaces the default of closing the overlay. */
  onDismiss?(): void;
}

/** A bottom sheet; render it through `useOpenOverlay`. It fills the space above an open keyboard. */
export function Sheet({
  title,
  subtitle,
  headerAction,
  footer,
  scrollRef,
  onDismiss,
  children,
}: SheetProps) {
  const { progress, closeOverlay } = useOverlay();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const dismissSheet = useDismissHandler(onDismiss ?? closeOverlay);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const dynamicStyle = {
    marginTop: insets.top + SPACING.xs,
    paddingBottom: isKeyboardVisible ? SPACING.sm : Math.max(insets.bottom, SPACING.md),
    opacity: progress,
    transform: [{ translateY }],
  };

  return (
    <>
      <Backdrop onDismiss={dismissSheet} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[styles.sheet, isKeyboardVisible && styles.filled, dynamicStyle]}
        >
          <View style={styles.header}>
            <IconButton icon="close" label={t`Close`} variant="plain" onPress={dismissSheet} />
            <View style={styles.titles}>
              <AppText
                role="heading"
                size="title"
                weight="bold"
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText
                  size="caption"
                  color="softInk"
                  align="center"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {subtitle}
                </AppText>
              )}
            </View>
            <View style={styles.headerAction}>{headerAction}</View>
          </View>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none', overflow: 'hidden' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    backgroundColor: COLORS.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  filled: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1 },
  headerAction: { width: TOUCH_TARGET },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
