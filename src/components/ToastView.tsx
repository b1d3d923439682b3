import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CurrentToastContext, useShowToast } from '../contexts/ToastContext';
import { COLORS } from '../styles/themes';
import { CONTENT_COLUMN, RADII, RAISED_SHADOW, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Clears the tab bar and its raised button. */
const BOTTOM_OFFSET = 92;

/** Draws the current toast. It sits beneath sheets and dialogs, so it never covers their buttons. */
export function ToastView() {
  const toast = useContext(CurrentToastContext);
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const { message, isError, action } = toast;
  function runAction() {
    showToast(undefined);
    action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="onPrimary" />
        <AppText role={isError ? 'alert' : 'status'} color="onPrimary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText weight="bold" color="onPrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.ink,
    boxShadow: RAISED_SHADOW,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
