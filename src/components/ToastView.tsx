import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBlockRepeatTap } from '../contexts/BlockRepeatTapContext';
import { CurrentBabyContext } from '../contexts/CurrentBabyContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { CurrentToastContext, useShowToast, type ToastAction } from '../contexts/ToastContext';
import { CONTENT_COLUMN, RADII, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText, MAX_BAR_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Draws the current toast at the foot of a screen. It takes up space, so it covers no control. */
export function ToastView({ isAboveTabBar }: { isAboveTabBar?: boolean }) {
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const baby = useContext(CurrentBabyContext);
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const blockRepeatTap = useBlockRepeatTap();
  const insets = useSafeAreaInsets();
  if (!toast || !isFocused || (toast.babyId !== undefined && toast.babyId !== baby?.id))
    return null;

  const { message, isError, action, secondaryAction } = toast;

  function renderAction({ label, onPress }: ToastAction) {
    const runAction = () => {
      blockRepeatTap();
      showToast(undefined);
      onPress();
    };
    return (
      <Touchable onPress={runAction} style={styles.action}>
        <AppText weight="bold" color="card" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.container,
        { paddingBottom: isAboveTabBar ? SPACING.xl : insets.bottom + SPACING.md },
      ]}
    >
      <View style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="card" />
        <AppText
          role={isError ? 'alert' : 'status'}
          color="card"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {secondaryAction && renderAction(secondaryAction)}
        {action && renderAction(action)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, backgroundColor: theme.page },
  toast: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: theme.ink,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
