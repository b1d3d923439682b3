import { useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';
import { LABEL_FONT_SIZE, MAX_LABEL_FONT_SCALE, type ChartGeometry } from '../chart/geometry';
import {
  ANCHOR_FRACTIONS,
  LATEST_LABEL_SCALE,
  listChartLabels,
  type ChartLabel,
} from '../chart/labels';
import { listChartShapes, type ChartShape } from '../chart/shapes';
import type { Theme } from '../styles/themes';
import { FONT_FAMILIES } from '../styles/tokens';

/** Wider than any label, so that none wraps. */
const LABEL_BOX_WIDTH = 220;
const LINE_HEIGHT_RATIO = 1.4;

/** Renders `shapes` as children of an `Svg`. Without `clipId`, none is clipped. */
export function renderShapes(shapes: readonly ChartShape[], clipId?: string) {
  return shapes.map(({ id, isClipped, attributes }, index) => (
    <Path
      key={`${id}/${index}`}
      testID={clipId && `chart-${id}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      clipPath={isClipped && clipId ? `url(#${clipId})` : undefined}
      {...attributes}
    />
  ));
}

/** Labels are native text moved by a transform, so panning does not lay them out again. */
function renderLabel(
  { kind, text, x, y, anchor }: ChartLabel,
  index: number,
  { geometry, theme }: ChartCanvasProps,
) {
  const lineHeight = geometry.fontSize * LINE_HEIGHT_RATIO;
  const transform = [
    { translateX: x - LABEL_BOX_WIDTH * ANCHOR_FRACTIONS[anchor] },
    { translateY: y - lineHeight / 2 },
  ];
  const isLatest = kind === 'latest';
  const color = isLatest ? theme.babyLine : theme.softInk;
  const isTick = kind === 'xTick' || kind === 'valueTick';
  return (
    <Text
      key={`${kind}/${isTick ? text : index}`}
      testID={`chart-${kind}`}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, styles[anchor], isLatest && styles.latest, { color, transform }]}
    >
      {text}
    </Text>
  );
}

interface ChartCanvasProps {
  geometry: ChartGeometry;
  theme: Theme;
  hidesLatestValue?: boolean;
}

/** Draws `geometry`. The caller provides the accessible description. */
export function ChartCanvas(props: ChartCanvasProps) {
  const { geometry, theme, hidesLatestValue } = props;
  const clipId = useId();
  const { size, area } = geometry;
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={size.width} height={size.height}>
        <Defs>
          <ClipPath id={clipId}>
            <Rect x={area.left} y={0} width={area.right - area.left} height={area.bottom} />
          </ClipPath>
        </Defs>
        {renderShapes(listChartShapes(geometry, theme), clipId)}
      </Svg>
      {listChartLabels(geometry)
        .filter(({ kind }) => kind !== 'latest' || !hidesLatestValue)
        .map((label, index) => renderLabel(label, index, props))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: LABEL_BOX_WIDTH,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_FONT_SIZE * LINE_HEIGHT_RATIO,
  },
  latest: { fontFamily: FONT_FAMILIES.bold, fontSize: LABEL_FONT_SIZE * LATEST_LABEL_SCALE },
  start: { textAlign: 'left' },
  middle: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
