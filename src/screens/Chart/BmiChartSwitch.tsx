import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { createOptions } from '../../components/options';
import { Segments } from '../../components/Segments';
import { Select } from '../../components/Select';
import { useToday } from '../../contexts/TodayContext';
import { DAYS_PER_YEAR, getScoringAge } from '../../growth/age';
import type { CalendarDate } from '../../growth/calendarDate';
import type { GrowthSeries } from '../../growth/series';
import { HEIGHT_CHART_TYPES, isIndicator, type ChartType } from '../../growth/types';
import { selectHeightTable } from '../../growth/weightForHeight';
import { getChartTypeLabel } from '../../text/labels';
import { useSelectChart } from './ChartSelectionContext';

/** The chart by height that holds the most recent points, or that would hold one dated `today`. */
function findHeightChartType(
  { points, context }: GrowthSeries,
  today: CalendarDate,
): ChartType | undefined {
  const latestCoveredPoint = points.bmi.findLast(({ age }) => selectHeightTable(age.days));
  return selectHeightTable((latestCoveredPoint?.age ?? getScoringAge(context.baby, today)).days)
    ?.chartType;
}

interface BmiChartSwitchProps {
  series: GrowthSeries;
  chartType: ChartType;
}

/** Switches between BMI and weight against height, at the ages at which WHO has the latter. */
export function BmiChartSwitch({ series, chartType }: BmiChartSwitchProps) {
  const selectChart = useSelectChart();
  const today = useToday();
  const heightChartType = chartType === 'bmi' ? findHeightChartType(series, today) : chartType;
  if (!heightChartType) return null;
  const hasTurnedTwo = getScoringAge(series.context.baby, today).days >= 2 * DAYS_PER_YEAR;

  return (
    <>
      <Segments
        label={t`Chart`}
        options={(['bmi', heightChartType] as const).map((value) => ({
          value,
          label: getChartTypeLabel(value),
        }))}
        value={chartType}
        onSelect={(value) => selectChart({ chartType: value })}
        style={styles.segments}
      />
      {!isIndicator(chartType) && hasTurnedTwo && (
        <Select
          label={t`Ages`}
          options={createOptions(HEIGHT_CHART_TYPES, {
            weightForLength: t`Under 2, lying down`,
            weightForHeight: t`2 to 5 years, standing`,
          })}
          value={chartType}
          onSelect={(value) => selectChart({ chartType: value })}
          isInline
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { width: '100%' },
});
