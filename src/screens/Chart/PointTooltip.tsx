import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import type { ChartGeometry } from '../../chart/geometry';
import type { Position } from '../../chart/rectangles';
import { positionTooltip } from '../../chart/tooltipPosition';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useViewSize } from '../../hooks/useViewSize';
import { RADII, RAISED_SHADOW, SPACING, TOUCH_TARGET } from '../../styles/tokens';

const RING_SIZE = 20;
const MAX_WIDTH = 250;
const TEXT_PROPS = { color: 'card', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

interface PointTooltipProps {
  geometry: ChartGeometry;
  anchor: Position;
  description: { owner: string | undefined; headline: string; detail: string };
  onEdit: (() => void) | undefined;
}

/** Only the pencil takes touches; the rest lets them through to the chart. */
export function PointTooltip({ geometry, anchor, description, onEdit }: PointTooltipProps) {
  const styles = useStyles();
  const [size, sizeProps] = useViewSize();
  const { owner, headline, detail } = description;
  const { left, top } = size ? positionTooltip(geometry, anchor, size) : { left: 0, top: 0 };
  return (
    <>
      <View
        style={[styles.ring, { left: anchor.x - RING_SIZE / 2, top: anchor.y - RING_SIZE / 2 }]}
      />
      <View
        {...sizeProps}
        testID="chart-tooltip"
        style={[
          styles.tooltip,
          top < 0 && styles.aboveChart,
          { transform: [{ translateX: left }, { translateY: top }] },
        ]}
      >
        <View style={[styles.text, !onEdit && styles.lastText]}>
          {owner !== undefined && (
            <AppText size="caption" {...TEXT_PROPS}>
              {owner}
            </AppText>
          )}
          <AppText weight="bold" {...TEXT_PROPS}>
            {headline}
          </AppText>
          <AppText size="caption" {...TEXT_PROPS}>
            {detail}
          </AppText>
        </View>
        {onEdit && (
          <Touchable
            aria-label={t`Edit entry: ${headline}, ${detail}`}
            onPress={onEdit}
            style={styles.editButton}
          >
            <Icon name="pencil" size={18} color="card" />
          </Touchable>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: theme.ink,
    pointerEvents: 'none',
  },
  tooltip: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: theme.ink,
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, paddingLeft: SPACING.md, paddingVertical: 6, pointerEvents: 'none' },
  // There it covers the card's controls, which must not be tapped unseen.
  aboveChart: { pointerEvents: 'auto' },
  lastText: { paddingRight: SPACING.md },
  editButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
