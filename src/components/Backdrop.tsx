import { Animated, Pressable, StyleSheet } from 'react-native';
import { useOverlay } from '../contexts/OverlayContext';
import { useBackButton } from '../hooks/useBackButton';
import { COLORS } from '../styles/themes';

/** Dims the screen behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export function Backdrop({ onDismiss }: { onDismiss(): void }) {
  const { progress } = useOverlay();
  useBackButton(onDismiss);

  return (
    <Animated.View aria-hidden style={[styles.backdrop, { opacity: progress }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.target} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: COLORS.backdrop },
  target: { flex: 1 },
});
