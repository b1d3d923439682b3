import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { computeFirstWeeksGeometry } from '../chart/firstWeeksGeometry';
import { useFormatter } from '../contexts/FormatterContext';
import { useTheme } from '../contexts/ThemeContext';
import type { FirstWeeks } from '../growth/firstWeeks';
import { useViewSize } from '../hooks/useViewSize';
import { SPACING } from '../styles/tokens';
import { describeFirstWeeks } from '../text/firstWeeksText';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Card } from './Card';

function WeightCurve({ firstWeeks }: { firstWeeks: FirstWeeks }) {
  const theme = useTheme();
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  const [size, areaProps] = useViewSize();
  const geometry = size && computeFirstWeeksGeometry(firstWeeks, size);
  const weight = formatter.formatValue('weight', firstWeeks.birth.point.value);

  return (
    <View>
      <View {...areaProps} aria-hidden style={styles.curveArea}>
        {geometry && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Line
              x1={0}
              x2={size.width}
              y1={geometry.birthWeightY}
              y2={geometry.birthWeightY}
              stroke={theme.primary}
              strokeDasharray="4 4"
            />
            <Path d={geometry.linePath} fill="none" stroke={theme.babyLine} strokeWidth={2.5} />
            {geometry.markers.map(([x, y], index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={3.5}
                fill={theme.card}
                stroke={theme.babyLine}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText
          size="caption"
          color="primary"
          style={styles.birthLabel}
        >{t`Birth weight ${weight}`}</AppText>
        <AppText size="caption" color="softInk">
          {geometry && t`Day ${{ day: geometry.lastDay }}`}
        </AppText>
      </View>
    </View>
  );
}

/** A newborn's weights against birth weight. */
export function FirstWeeksCard({ firstWeeks }: { firstWeeks: FirstWeeks }) {
  const { headline, facts, advice } = describeFirstWeeks(firstWeeks, useFormatter());
  const hasConcern = firstWeeks.concern !== undefined;
  const sentences = hasConcern || advice === undefined ? facts : [...facts, advice];

  return (
    <Card testID="first-weeks" style={styles.card}>
      <AppText role="heading" weight="semibold" color={hasConcern ? 'notice' : 'ink'}>
        {headline}
      </AppText>
      {hasConcern && <Banner tone="notice" message={advice} />}
      {sentences.length > 0 && (
        <AppText size="caption" color="softInk">
          {sentences.join(' ')}
        </AppText>
      )}
      <WeightCurve firstWeeks={firstWeeks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.md },
  curveArea: { height: 76 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  birthLabel: { flexShrink: 1 },
});
