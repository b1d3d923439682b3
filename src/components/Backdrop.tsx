import { useEffect, useRef } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useOverlay } from '../contexts/OverlayContext';
import { useBackButton } from '../hooks/useBackButton';
import { COLORS } from '../styles/themes';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Dims the screen behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export function Backdrop({ onDismiss }: { onDismiss(): void }) {
  const { progress } = useOverlay();
  const mountedAtRef = useRef(0);
  useEffect(() => {
    mountedAtRef.current = performance.now();
  }, []);
  useBackButton(onDismiss);

  function handlePress() {
    // The second half of a double tap on the opening control lands here.
    if (performance.now() - mountedAtRef.current > DOUBLE_TAP_INTERVAL_MS) onDismiss();
  }

  return (
    <Animated.View aria-hidden style={[styles.backdrop, { opacity: progress }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={handlePress} style={styles.target} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: COLORS.backdrop },
  target: { flex: 1 },
});
