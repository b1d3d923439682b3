import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';
import type { Indicator } from '../growth/types';
import { DRAWN_ICONS } from '../styles/drawnIcons';
import type { ColorRole } from '../styles/themes';

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof DRAWN_ICONS;

export const INDICATOR_ICONS: Record<Indicator, IconName> = {
  weight: 'scale-outline',
  height: 'ruler',
  head: 'tape',
  bmi: 'body-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative; the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const colorValue = useTheme()[color];
  if (name !== 'ruler' && name !== 'tape')
    return (
      <Text
        aria-hidden
        selectable={false}
        allowFontScaling={false}
        style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, color: colorValue }}
      >
        {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
      </Text>
    );
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={DRAWN_ICONS[name]}
        fill="none"
        stroke={colorValue}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
