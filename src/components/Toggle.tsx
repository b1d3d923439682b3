import { useEffect } from 'react';
import { Animated, View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useAnimation } from '../hooks/useAnimation';
import { RADII, TOUCH_TARGET } from '../styles/tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX, animateTo] = useAnimation(thumbOffset);
  useEffect(() => animateTo(thumbOffset), [animateTo, thumbOffset]);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 48, padding: 2, borderRadius: RADII.pill, backgroundColor: theme.controlBorder },
  activeTrack: { backgroundColor: theme.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: theme.card },
}));
