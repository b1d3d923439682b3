import { Animated, Pressable } from 'react-native';
import { useOverlay } from '../contexts/OverlayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';

/** Dims the screen behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export function Backdrop({ onDismiss }: { onDismiss(): void }) {
  const styles = useStyles();
  const { progress } = useOverlay();
  useBackButton(onDismiss);

  return (
    <Animated.View aria-hidden style={[styles.backdrop, { opacity: progress }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.target} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.backdrop },
  target: { flex: 1 },
}));
