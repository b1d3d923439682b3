import { useCallback, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';

const TRANSITION_DURATION_MS = 220;

/** Returns an animated value and a function that eases it, or sets it under reduced motion. */
export function useAnimation(initialValue: number) {
  const [value] = useState(() => new Animated.Value(initialValue));
  const { prefersReducedMotion } = useDisplay();
  const animateTo = useCallback(
    (toValue: number, durationMs = TRANSITION_DURATION_MS) =>
      Animated.timing(value, {
        toValue,
        duration: prefersReducedMotion ? 0 : durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    [value, prefersReducedMotion],
  );
  return [value, animateTo] as const;
}
