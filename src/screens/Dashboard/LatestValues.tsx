import { t } from '@lingui/core/macro';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { PercentileBadge } from '../../components/PercentileBadge';
import { ValueText } from '../../components/ValueText';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import type { GrowthSeries } from '../../growth/series';
import { INDICATORS } from '../../growth/types';
import { useSeries } from '../../hooks/useSeries';
import { COLORS } from '../../styles/themes';
import { RADII, SPACING } from '../../styles/tokens';
import { formatCorrectedAge } from '../../text/ageText';
import { getIndicatorLabel } from '../../text/labels';
import { describeNewestDate, describeOlderDate, isOutdated } from '../../text/latestValueText';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

function describeCorrection({ points, rows, context }: GrowthSeries): string | undefined {
  const latestDate = rows.at(-1)?.measurement.date;
  const latestAge = latestDate && formatCorrectedAge(context.baby, latestDate, 'short');
  if (latestAge) return t`Last measured at ${latestAge}`;
  const correctedLabels = INDICATORS.filter(
    (indicator) => points[indicator].at(-1)?.age.isCorrected,
  ).map((indicator) => getIndicatorLabel(indicator));
  return correctedLabels.length > 0
    ? t`${{ measures: correctedLabels.join(', ') }} at corrected age`
    : undefined;
}

export function LatestValues() {
  const series = useSeries(useCurrentBaby());
  const { hasLargeText } = useDisplay();
  const formatter = useFormatter();
  const today = useToday();
  const newestDate = series.rows.at(-1)?.measurement.date ?? today;
  const footnotes = [
    isOutdated(newestDate, today) ? describeNewestDate(series, formatter, today) : undefined,
    describeCorrection(series),
  ].filter((footnote) => footnote !== undefined);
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

          return (
            <View
              key={indicator}
              style={[styles.cell, index === 0 ? styles.weightCell : styles.dividedCell]}
            >
              <AppText size="caption" color="softInk" {...TEXT_PROPS}>
                {getIndicatorLabel(indicator)}
              </AppText>
              <ValueText indicator={indicator} value={point?.value} {...TEXT_PROPS} />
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

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  scroller: { flexGrow: 0 },
  fittedCells: { width: '100%' },
  scrollingCells: { flexGrow: 1 },
  cell: { flexGrow: 1, alignItems: 'center', gap: 1, paddingHorizontal: 2 },

  weightCell: { flexShrink: 1 },
  // A date with a year takes two lines, so that it does not widen its cell.
  date: { maxWidth: 60 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
});
