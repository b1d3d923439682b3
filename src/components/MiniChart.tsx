import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { listMiniChartShapes } from '../chart/miniChart';
import { useTheme } from '../contexts/ThemeContext';
import { useToday } from '../contexts/TodayContext';
import type { GrowthSeries } from '../growth/series';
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
  const [isFirstFrame, setIsFirstFrame] = useState(true);

  useEffect(() => {
    // A frame callback runs before its frame is painted, so the second one follows the first paint.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <View {...areaProps} aria-hidden testID="mini-chart" style={styles.area}>
      {size && !isFirstFrame && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {renderShapes(listMiniChartShapes(series, today, size, theme))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: 92, alignSelf: 'stretch', pointerEvents: 'none' },
});
