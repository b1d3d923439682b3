import { memo, useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';
import type { ChartGeometry } from '../chart/geometry';
import {
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  listChartLabels,
  type ChartLabel,
} from '../chart/labels';
import { listChartShapes } from '../chart/shapes';
import { useFormatter } from '../contexts/FormatterContext';
import { useTheme } from '../contexts/ThemeContext';
import { COLORS } from '../styles/themes';
import { FONT_FAMILIES } from '../styles/tokens';

const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const LABEL_WIDTHS = { valueTick: 30, curve: 28, ageTick: 44, axisTitle: 240 };

/** Labels are native text moved by a transform, so panning does not lay them out again. */
function renderLabel({ kind, text, x, y, anchor }: ChartLabel) {
  const width = LABEL_WIDTHS[kind];
  const transform = [
    { translateX: x - width * ANCHOR_FRACTIONS[anchor] },
    { translateY: y - LABEL_LINE_HEIGHT / 2 },
  ];
  return (
    <Text
      key={kind + text}
      testID={`chart-${kind}`}
      allowFontScaling={false}
      style={[styles.label, styles[anchor], { width, transform }]}
    >
      {text}
    </Text>
  );
}

/** Draws `geometry`. The caller provides the accessible description. */
export const ChartCanvas = memo(function ChartCanvas({ geometry }: { geometry: ChartGeometry }) {
  const theme = useTheme();
  const formatter = useFormatter();
  const clipId = useId();
  const { size, plot } = geometry;
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={size.width} height={size.height}>
        <Defs>
          <ClipPath id={clipId}>
            <Rect x={plot.left} y={0} width={plot.right - plot.left} height={plot.bottom} />
          </ClipPath>
        </Defs>
        {listChartShapes(geometry, theme).map(({ id, isClipped, attributes }) => (
          <Path
            key={id}
            testID={`chart-${id}`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            clipPath={isClipped ? `url(#${clipId})` : undefined}
            {...attributes}
          />
        ))}
      </Svg>
      {listChartLabels(geometry, formatter).map(renderLabel)}
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    color: COLORS.softInk,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_LINE_HEIGHT,
  },
  start: { textAlign: 'left' },
  middle: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
