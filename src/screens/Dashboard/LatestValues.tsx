import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { PercentileBadge } from '../../components/PercentileBadge';
import { Touchable } from '../../components/Touchable';
import { ValueText } from '../../components/ValueText';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import { SeriesPoint } from '../../growth/series';
import { INDICATORS, type Indicator } from '../../growth/types';
import { useSeries } from '../../hooks/useSeries';
import { RADII, SPACING } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';
import { describeNewestDate, describeOlderDate, isOutdated } from '../../text/latestValueText';
import { listStandardNotes } from '../../text/standardText';
import { useSelectChart } from '../Chart/ChartSelectionContext';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

const VALUE_HIT_SLOP = { top: 10 };

function describeCorrection(latestPoints: readonly SeriesPoint[]): string | undefined {
  const correctedPoints = latestPoints.filter(({ age }) => age.isCorrected);
  if (correctedPoints.length === 0) return undefined;
  if (latestPoints.every(({ age }) => age.days < 0)) return t`By gestational age`;
  if (correctedPoints.length === latestPoints.length) return t`By corrected age`;
  const measures = correctedPoints.map(({ indicator }) => getIndicatorLabel(indicator)).join(', ');
  return t`${measures} by corrected age`;
}

export function LatestValues() {
  const styles = useStyles();
  const navigation = useNavigation();
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const selectChart = useSelectChart();
  const { isNarrow, hasLargeText } = useDisplay();
  const formatter = useFormatter();
  const today = useToday();
  const newestDate = series.rows.at(-1)?.measurement.date ?? today;
  const latestPoints = INDICATORS.flatMap((indicator) => series.points[indicator].slice(-1));
  const standards = latestPoints.flatMap(({ score }) =>
    score.status === 'scored' ? score.standard : [],
  );
  const footnotes = [
    ...listStandardNotes(standards, latestPoints, series.context.standardChoice),
    isOutdated(newestDate, today) ? describeNewestDate(series, formatter, today) : undefined,
    describeCorrection(latestPoints),
  ].filter((footnote) => footnote !== undefined);

  function openChart(chartType: Indicator) {
    selectChart({ chartType });
    navigation.navigate('Dashboard', { babyId: baby.id, screen: 'Chart' });
  }
  return (
    <View role="group" aria-label={t`Latest values`} style={styles.card}>
      <ScrollView
        horizontal
        bounces={false}
        style={styles.scroller}
        contentContainerStyle={hasLargeText ? styles.scrollingCells : styles.fittedCells}
      >
        {INDICATORS.map((indicator, index) => {
          const point = series.points[indicator].at(-1);
          const dateText = point && describeOlderDate(point, series, formatter, today);
          const measure = getIndicatorLabel(indicator);
          const value = point && formatter.formatValue(indicator, point.value);

          return (
            <View
              key={indicator}
              style={[styles.cell, index === 0 ? styles.weightCell : styles.dividedCell]}
            >
              <Touchable
                aria-label={value ? t`Show chart: ${measure}, ${value}` : t`Show chart: ${measure}`}
                hitSlop={VALUE_HIT_SLOP}
                onPress={() => openChart(indicator)}
                style={styles.value}
              >
                <AppText size="caption" color="softInk" {...TEXT_PROPS}>
                  {measure}
                </AppText>
                <ValueText
                  size={isNarrow ? 'body' : 'label'}
                  indicator={indicator}
                  value={point?.value}
                  {...TEXT_PROPS}
                />
              </Touchable>
              {point && <PercentileBadge point={point} isStacked {...TEXT_PROPS} />}
              {dateText !== undefined && (
                <AppText
                  size="caption"
                  color="softInk"
                  {...TEXT_PROPS}
                  style={!hasLargeText && styles.date}
                >
                  {dateText}
                </AppText>
              )}
            </View>
          );
        })}
      </ScrollView>
      {footnotes.length > 0 && (
        <AppText size="caption" color="softInk" {...TEXT_PROPS}>
          {footnotes.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: theme.card,
  },
  scroller: { flexGrow: 0 },
  fittedCells: { width: '100%' },
  scrollingCells: { flexGrow: 1 },
  cell: { flexGrow: 1, alignItems: 'center', gap: 1, paddingHorizontal: 2 },
  value: { alignSelf: 'stretch', gap: 1 },
  weightCell: { flexShrink: 1 },
  // A date with a year takes two lines, so that it does not widen its cell.
  date: { maxWidth: 60 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: theme.border },
}));
