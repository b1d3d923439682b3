import { t } from '@lingui/core/macro';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildChartModel } from '../../chart/model';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { listIndicatorOptions, listStandardOptions } from '../../components/options';
import { Segments } from '../../components/Segments';
import { TabScrollView } from '../../components/TabScrollView';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/TodayContext';
import { getSourceIndicator } from '../../growth/types';
import { useSeries } from '../../hooks/useSeries';
import { useViewSize } from '../../hooks/useViewSize';
import { SPACING } from '../../styles/tokens';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { BmiChartSwitch } from './BmiChartSwitch';
import { useChartSelection, useSelectChart, useSelectionOverrides } from './ChartSelectionContext';
import { ChartSummary } from './ChartSummary';
import { CoverageHint } from './CoverageHint';
import { FullScreenChart } from './FullScreenChart';
import { InteractiveChart } from './InteractiveChart';
import { RangeMenu, useChartRange } from './RangeMenu';
import { useSibling } from './useSibling';

/** The height that the measure switch above the card and the trend's headline below it need. */
const HEIGHT_AROUND_CARD = 132;
const MAX_RESERVED_CARD_HEIGHT = 330;

export const ChartScreen = memo(function ChartScreen() {
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const openEditor = useMeasurementEditor();
  const selectChart = useSelectChart();
  const [viewportSize, viewportProps] = useViewSize();
  const { chartType, standard, standardChoice } = useChartSelection(
    series,
    useSelectionOverrides(),
  );
  const { sibling, siblingSeries, hasSiblings, toggleSibling } = useSibling(baby);
  // A new model resets the zoom and the selected point.
  const model = useMemo(
    () => buildChartModel(series, { chartType, standardChoice, today, siblingSeries }),
    [series, chartType, standardChoice, today, siblingSeries],
  );
  const [range, setRange] = useChartRange(model);
  const chartProps = {
    model,
    range,
    baby,
    sibling,
    onEdit: (measurementId: string) => openEditor(baby.id, measurementId),
  };
  const minHeight =
    viewportSize && Math.min(viewportSize.height - HEIGHT_AROUND_CARD, MAX_RESERVED_CARD_HEIGHT);

  return (
    <View {...viewportProps} style={styles.viewport}>
      <TabScrollView>
        <Segments
          label={t`Measure`}
          options={listIndicatorOptions()}
          value={getSourceIndicator(chartType)}
          onSelect={(value) => selectChart({ chartType: value })}
        />
        <Card style={[styles.card, { minHeight }]}>
          <View style={styles.controls}>
            {getSourceIndicator(chartType) === 'bmi' && (
              <BmiChartSwitch series={series} chartType={chartType} />
            )}
            {model.xAxis === 'age' && (
              <>
                <RangeMenu model={model} range={range} onSelect={setRange} />
                <Segments
                  label={t`Standard`}
                  options={listStandardOptions()}
                  value={standard}
                  onSelect={(value) => selectChart({ standard: value })}
                  isContentSized
                />
              </>
            )}
          </View>
          {viewportSize && (
            <InteractiveChart {...chartProps}>
              {hasSiblings && (
                <IconButton
                  icon={sibling ? 'people' : 'people-outline'}
                  label={
                    sibling
                      ? t`Stop comparing with ${{ name: sibling.name }}`
                      : t`Compare with a sibling`
                  }
                  variant={sibling ? 'tint' : 'plain'}
                  onPress={toggleSibling}
                />
              )}
              <IconButton
                icon="expand-outline"
                label={t`Full screen`}
                variant="plain"
                onPress={() => openOverlay(<FullScreenChart {...chartProps} />)}
              />
            </InteractiveChart>
          )}
          <CoverageHint series={series} model={model} />
        </Card>
        <ChartSummary series={series} model={model} />
      </TabScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  card: { flexGrow: 1, paddingTop: SPACING.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
