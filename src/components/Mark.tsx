import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';
import { MARK } from '../styles/mark';

export function Mark({ size }: { size: number }) {
  const theme = useTheme();
  const { ruler, body, antennae, head, smile, dots } = MARK;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={ruler.path} strokeWidth={ruler.strokeWidth} stroke={theme.ink} />
        <Path d={body.path} strokeWidth={body.strokeWidth} stroke={theme.primary} />
        <Path d={antennae.path} strokeWidth={antennae.strokeWidth} stroke={theme.primary} />
        <Circle {...head} fill={theme.primary} />
        <Path d={smile.path} strokeWidth={smile.strokeWidth} stroke={theme.onPrimary} />
        {dots.map((dot) => (
          <Circle key={dot.cx} {...dot} fill={theme.onPrimary} />
        ))}
      </G>
    </Svg>
  );
}
