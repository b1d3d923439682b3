import { useDisplay } from '../contexts/DisplayContext';
import { useFormatter } from '../contexts/FormatterContext';
import { useOpenOverlay } from '../contexts/OverlayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import type { SeriesPoint } from '../growth/series';
import { RADII, SPACING } from '../styles/tokens';
import { getPercentileLabel } from '../text/labels';
import { AppText, type AppTextProps } from './AppText';
import { PercentileSheet } from './PercentileSheet';
import { Touchable } from './Touchable';

/** Extends the one-line label to a full touch target. */
const HIT_SLOP = { top: 14, bottom: 14, left: 6, right: 6 };

/** In a column, the value above is a control of its own. */
const STACKED_HIT_SLOP = { ...HIT_SLOP, top: 0, bottom: 22 };
const STACKED_WIDTH = 60;

interface PercentileBadgeProps extends AppTextProps {
  point: SeriesPoint;
  variant?: 'tint' | 'card' | 'plain';
  /** Wraps the reason for a missing percentile to the width of a narrow column. */
  isStacked?: boolean;
}

/** Shows the percentile of `point`, or why it has none. A tap opens the explanation. */
export function PercentileBadge({
  point,
  variant = 'tint',
  isStacked,
  ...textProps
}: PercentileBadgeProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const openOverlay = useOpenOverlay();
  const { fontScale } = useDisplay();
  const { score } = point;
  const isScored = score.status === 'scored';
  const text = formatter.formatScore(score);
  return (
    <Touchable
      aria-label={`${getPercentileLabel(point.indicator)}: ${text}`}
      hitSlop={isStacked ? STACKED_HIT_SLOP : HIT_SLOP}
      onPress={() => openOverlay(<PercentileSheet point={point} />)}
      style={isScored && variant !== 'plain' ? [styles.pill, styles[variant]] : styles.plain}
    >
      <AppText
        size="caption"
        weight={isScored ? 'bold' : 'medium'}
        color={isScored ? 'primary' : 'softInk'}
        style={isStacked && !isScored && { maxWidth: STACKED_WIDTH * fontScale }}
        {...textProps}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pill: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADII.pill },
  tint: { backgroundColor: theme.tint },
  card: { backgroundColor: theme.card },
  plain: { flexShrink: 1, maxWidth: '100%' },
}));
