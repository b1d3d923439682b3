import { StyleSheet, View } from 'react-native';
import type { Position, Size } from '../../chart/geometry';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { COLORS } from '../../styles/themes';
import { RADII, RAISED_SHADOW, SPACING } from '../../styles/tokens';

const RING_SIZE = 20;
const POINT_GAP = 16;
/** The gap plus the tooltip's height. A point nearer to the top gets its tooltip below. */
const MIN_SPACE_ABOVE = 68;

interface PointTooltipProps {
  position: Position;
  chartSize: Size;
  description: { headline: string; detail: string };
  onEdit(): void;
}

export function PointTooltip({
  position: { x, y },
  chartSize,
  description,
  onEdit,
}: PointTooltipProps) {
  const verticalStyle =
    y > MIN_SPACE_ABOVE ? { bottom: chartSize.height - y + POINT_GAP } : { top: y + POINT_GAP };
  return (
    <>
      <View style={[styles.ring, { left: x - RING_SIZE / 2, top: y - RING_SIZE / 2 }]} />
      {/* Spacers in proportion to x keep the tooltip over its point and inside the chart. */}
      <View style={[styles.container, verticalStyle]}>
        <View style={{ flexGrow: x }} />
        <Touchable
          aria-label={`Edit entry: ${description.headline}, ${description.detail}`}
          onPress={onEdit}
          style={styles.tooltip}
        >
          <View style={styles.text}>
            <AppText weight="bold" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {description.headline}
            </AppText>
            <AppText size="caption" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {description.detail}
            </AppText>
          </View>
          <Icon name="create-outline" size={20} color="onPrimary" />
        </Touchable>
        <View style={{ flexGrow: chartSize.width - x }} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.ink,
    pointerEvents: 'none',
  },
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tooltip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.ink,
    boxShadow: RAISED_SHADOW,
  },
  text: { flexShrink: 1 },
});
