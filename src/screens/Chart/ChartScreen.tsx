import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildChartModel, getDefaultStandard, hasUncoveredPoints } from '../../chart/model';
import { BabyChooserSheet } from '../../components/BabyChooserSheet';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChartTitle } from '../../components/ChartTitle';
import { IconButton } from '../../components/IconButton';
import { listIndicatorOptions, STANDARD_OPTIONS } from '../../components/options';
import { Segments } from '../../components/Segments';
import { TabScrollView } from '../../components/TabScrollView';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/TodayContext';
import { getScoringAge } from '../../growth/age';
import { assessGrowth } from '../../growth/assessment';
import { getOtherStandard, type Indicator, type Standard } from '../../growth/types';
import { useRecords } from '../../hooks/useRecords';
import { selectSeries, useSeries } from '../../hooks/useSeries';
import { useViewSize } from '../../hooks/useViewSize';
import { SPACING } from '../../styles/tokens';
import { INDICATOR_NOUNS } from '../../text/labels';
import { describeCoverage } from '../../text/standardText';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { InteractiveChart } from './InteractiveChart';
import { SiblingLegend } from './SiblingLegend';
import { TrendCard } from './TrendCard';

export const ChartScreen = memo(function ChartScreen() {
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const openOverlay = useOpenOverlay();
  const openEditor = useMeasurementEditor();
  const currentAgeDays = getScoringAge(baby, useToday()).days;
  const [chartSize, chartAreaProps] = useViewSize();
  const [indicator, setIndicator] = useState<Indicator>('weight');
  const [chosenStandard, setChosenStandard] = useState<Standard>();
  const [siblingId, setSiblingId] = useState<string>();

  const siblings = useRecords((records) => records.babies).filter(({ id }) => id !== baby.id);
  const sibling = siblings.find(({ id }) => id === siblingId);
  const siblingSeries = useRecords((records) => sibling && selectSeries(records, sibling));
  const standard = chosenStandard ?? getDefaultStandard(series, indicator, currentAgeDays);
  const model = useMemo(
    () => buildChartModel(series, indicator, standard, siblingSeries),
    [series, indicator, standard, siblingSeries],
  );
  const otherStandard = getOtherStandard(standard);
  const missingInput =
    indicator === 'bmi' ? 'weight and height on one date' : `a ${INDICATOR_NOUNS[indicator]}`;

  function toggleSibling() {
    if (sibling) setSiblingId(undefined);
    else if (siblings.length === 1) setSiblingId(siblings[0]?.id);
    else
      openOverlay(
        <BabyChooserSheet
          title="Compare with"
          babies={siblings}
          onSelect={({ id }) => setSiblingId(id)}
        />,
      );
  }

  return (
    <TabScrollView>
      <Segments
        label="Measure"
        options={listIndicatorOptions()}
        value={indicator}
        onSelect={setIndicator}
      />
      <Card style={styles.card}>
        <View style={styles.cardHeader}>
          <ChartTitle indicator={indicator} />
          {siblings.length > 0 && (
            <IconButton
              icon={sibling ? 'people' : 'people-outline'}
              label={sibling ? `Stop comparing with ${sibling.name}` : 'Compare with a sibling'}
              onPress={toggleSibling}
            />
          )}
          <Segments
            label="Standard"
            options={STANDARD_OPTIONS}
            value={standard}
            onSelect={setChosenStandard}
            style={styles.standards}
          />
        </View>
        <View {...chartAreaProps} style={styles.chartArea}>
          {chartSize && (
            <InteractiveChart model={model} size={chartSize} currentAgeDays={currentAgeDays} />
          )}
        </View>
        {sibling && <SiblingLegend sibling={sibling} />}
      </Card>
      {hasUncoveredPoints(model) && (
        <Banner
          tone="info"
          message={describeCoverage(standard, indicator)}
          action={{
            label: `Show ${otherStandard}`,
            onPress: () => setChosenStandard(otherStandard),
          }}
        />
      )}
      {model.points.length > 0 ? (
        <TrendCard assessment={assessGrowth(series.points[indicator], standard)} />
      ) : (
        <Banner
          tone="info"
          message={`Add ${missingInput} to see ${baby.name} on these curves.`}
          action={{ label: 'Add', onPress: () => openEditor(baby.id) }}
        />
      )}
    </TabScrollView>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  standards: { minWidth: 124 },
  chartArea: { flexGrow: 1, minHeight: 240 },
});
