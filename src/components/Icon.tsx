import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import type { Indicator } from '../growth/types';
import type { ColorRole } from '../styles/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

export const INDICATOR_ICONS: Record<Indicator, IconName> = {
  weight: 'scale-outline',
  height: 'resize-outline',
  head: 'happy-outline',
  bmi: 'body-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative; the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme()[color]} />;
});
