import { t } from '@lingui/core/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { CONTENT_COLUMN, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText, MAX_BAR_FONT_SCALE } from './AppText';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { RevealingScrollView } from './RevealingScrollView';

interface ScreenProps extends PropsWithChildren {
  title: string;
  onBack?(): void;
  headerAction?: ReactNode;
  /** Stays in view below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Each increase scrolls the first error into view. */
  submitCount?: number;
}

/** A titled screen with scrolling content. */
export function Screen({
  title,
  onBack,
  headerAction,
  footer,
  submitCount,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = {
    paddingBottom: SPACING.md + (useIsKeyboardVisible() ? 0 : insets.bottom),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header>
        <View style={styles.titleRow}>
          {onBack && (
            <IconButton icon="arrow-back" label={t`Back`} variant="header" onPress={onBack} />
          )}
          <AppText
            role="heading"
            size="heading"
            weight="bold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerAction}
        </View>
      </Header>
      <RevealingScrollView
        submitCount={submitCount}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </RevealingScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  titleRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));
