import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { buildChartModel } from '../../chart/model';
import { IconButton } from '../../components/IconButton';
import { listIndicatorOptions, listStandardOptions } from '../../components/options';
import { Segments } from '../../components/Segments';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/TodayContext';
import { getSourceIndicator } from '../../growth/types';
import { useSeries } from '../../hooks/useSeries';
import { SPACING } from '../../styles/tokens';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { BmiChartSwitch } from './BmiChartSwitch';
import { ChartLayout } from './ChartLayout';
import { useChartSelection, useSelectChart, useSelectionOverrides } from './ChartSelectionContext';
import { ChartSummary } from './ChartSummary';
import { CoverageHint } from './CoverageHint';
import { FullScreenChart } from './FullScreenChart';
import { InteractiveChart } from './InteractiveChart';
import { RangeMenu, useChartRange } from './RangeMenu';
import { useSibling } from './useSibling';

export function ChartScreen() {
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const openEditor = useMeasurementEditor();
  const selectChart = useSelectChart();

  const { chartType, standard, standardChoice } = useChartSelection(
    series,
    useSelectionOverrides(),
  );
  const { sibling, siblingSeries, hasSiblings, toggleSibling } = useSibling(baby);
  // A new model resets the zoom and the selected point.
  const model = buildChartModel(series, { chartType, standardChoice, today, siblingSeries });
  const [range, setRange] = useChartRange(model);
  const chartProps = {
    model,
    range,
    baby,
    sibling,
    onEdit: (measurementId: string) => openEditor(baby.id, { measurementId }),
  };

  return (
    <ChartLayout
      header={
        <Segments
          label={t`Measure`}
          options={listIndicatorOptions()}
          value={getSourceIndicator(chartType)}
          onSelect={(value) => selectChart({ chartType: value })}
        />
      }
      controls={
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
      }
      hint={<CoverageHint series={series} model={model} />}
      summary={<ChartSummary series={series} model={model} />}
    >
      <InteractiveChart {...chartProps}>
        {hasSiblings && (
          <IconButton
            icon={sibling ? 'people' : 'people-outline'}
            label={
              sibling ? t`Stop comparing with ${{ name: sibling.name }}` : t`Compare with a sibling`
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
    </ChartLayout>
  );
}

const styles = StyleSheet.create({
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
