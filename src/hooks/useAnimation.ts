import { useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { useServices } from '../contexts/ServicesContext';

const TRANSITION_DURATION_MS = 220;

/** Returns an animated value and a function that eases it, or sets it under reduced motion. */
export function useAnimation(initialValue: number) {
  const [value] = useState(() => new Animated.Value(initialValue));
  const { prefersReducedMotion } = useDisplay();
  const { hasNativeAnimationDriver } = useServices();
  const animateTo = (toValue: number, durationMs = TRANSITION_DURATION_MS) =>
    Animated.timing(value, {
      toValue,
      duration: prefersReducedMotion ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: hasNativeAnimationDriver,
    }).start();
  return [value, animateTo] as const;
}
