import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { PercentileBadge } from '../../components/PercentileBadge';
import { ValueText } from '../../components/ValueText';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { formatCorrectedAge } from '../../growth/ageFormat';
import { countDaysBetween } from '../../growth/calendarDate';
import { INDICATOR_LABELS } from '../../growth/labels';
import type { GrowthSeries, SeriesPoint } from '../../growth/series';
import { INDICATORS } from '../../growth/types';
import { useSeries } from '../../hooks/useSeries';
import { COLORS } from '../../styles/themes';
import { RADII, SPACING } from '../../styles/tokens';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

/** A value that is this much older than the latest entry is shown with its date. */
const OUTDATED_DAYS = 183;

function isOutdated({ date }: SeriesPoint, { rows }: GrowthSeries): boolean {
  return countDaysBetween(date, rows.at(-1)?.entry.date ?? date) > OUTDATED_DAYS;
}

function describeCorrection({ points, rows, context }: GrowthSeries): string | undefined {
  const latestDate = rows.at(-1)?.entry.date;
  const latestAge = latestDate && formatCorrectedAge(context.child, latestDate, 'short');
  if (latestAge) return `Last measured at ${latestAge}`;
  const correctedLabels = INDICATORS.filter(
    (indicator) => points[indicator].at(-1)?.age.isCorrected,
  ).map((indicator) => INDICATOR_LABELS[indicator]);
  return correctedLabels.length > 0 ? `${correctedLabels.join(', ')} at corrected age` : undefined;
}

export function LatestValues() {
  const series = useSeries(useCurrentBaby());
  const { hasLargeText } = useDisplay();
  const formatter = useFormatter();
  const correctionText = describeCorrection(series);
  return (
    <View role="group" aria-label="Latest values" style={styles.card}>
      <ScrollView
        horizontal
        bounces={false}
        style={styles.scroller}
        contentContainerStyle={hasLargeText ? styles.scrollingCells : styles.fittedCells}
      >
        {INDICATORS.map((indicator, index) => {
          const point = series.points[indicator].at(-1);

          return (
            <View
              key={indicator}
              style={[styles.cell, index === 0 ? styles.weightCell : styles.dividedCell]}
            >
              <AppText size="caption" color="softInk" {...TEXT_PROPS}>
                {INDICATOR_LABELS[indicator]}
              </AppText>
              <ValueText indicator={indicator} value={point?.value} {...TEXT_PROPS} />
              {point && <PercentileBadge point={point} isStacked {...TEXT_PROPS} />}
              {point && isOutdated(point, series) && (
                <AppText size="caption" color="softInk" {...TEXT_PROPS}>
                  {formatter.formatDate(point.date, 'shortMonthYear')}
                </AppText>
              )}
            </View>
          );
        })}
      </ScrollView>
      {correctionText !== undefined && (
        <AppText size="caption" color="softInk" {...TEXT_PROPS}>
          {correctionText}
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
  dividedCell: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
});
