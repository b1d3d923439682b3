import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import type { GrowthSeries } from '../../growth/series';
import { MEASURES } from '../../growth/types';
import { useHasRenderedFrame } from '../../hooks/useHasRenderedFrame';
import { RADII, SPACING } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';
import { describeOlderDate } from '../../text/latestValueText';

/** A baby's latest values. Percentiles need the reference tables, so they follow the first frame. */
export function CardValues({ series }: { series: GrowthSeries }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();

  const hasRenderedFrame = useHasRenderedFrame();

  return (
    <View style={styles.values}>
      {MEASURES.map((measure) => {
        const point = series.points[measure].at(-1);
        const score = hasRenderedFrame ? point?.score : undefined;
        const dateText = point && describeOlderDate(point, series, formatter, today);
        return (
          <View key={measure} style={styles.cell}>
            <AppText size="caption" color="softInk">
              {getIndicatorLabel(measure)}
            </AppText>
            <ValueText indicator={measure} value={point?.value} />
            {point && (
              <AppText size="caption" weight="bold" color="primary">
                {score?.status === 'scored' ? formatter.formatScore(score) : ' '}
              </AppText>
            )}
            {dateText !== undefined && (
              <AppText size="caption" color="softInk">
                {dateText}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: theme.tint,
  },
  cell: { flexGrow: 1, minWidth: '25%' },
}));
