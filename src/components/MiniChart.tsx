import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { listMiniChartShapes } from '../chart/miniChart';
import { useTheme } from '../contexts/ThemeContext';
import { useToday } from '../contexts/TodayContext';
import type { GrowthSeries } from '../growth/series';
import { useHasRenderedFrame } from '../hooks/useHasRenderedFrame';
import { useViewSize } from '../hooks/useViewSize';
import { renderShapes } from './ChartCanvas';

/**
 * A decorative curve of the baby's primary measure. It is drawn after the first frame, and Metro's
 * inline requires leave the chart modules and tables unevaluated until then.
 */
export function MiniChart({ series }: { series: GrowthSeries }) {
  const theme = useTheme();
  const today = useToday();
  const [size, areaProps] = useViewSize();
  const hasRenderedFrame = useHasRenderedFrame();
  const deferredSeries = useDeferredValue(series);

  return (
    <View {...areaProps} aria-hidden testID="mini-chart" style={styles.area}>
      {size && hasRenderedFrame && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {renderShapes(listMiniChartShapes(deferredSeries, today, size, theme))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: 92, alignSelf: 'stretch', pointerEvents: 'none' },
});
