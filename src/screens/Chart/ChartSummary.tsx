import { select, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { scoreChartPoint, type ChartModel, type ChartPoint } from '../../chart/model';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FirstWeeksCard } from '../../components/FirstWeeksCard';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { assessGrowth } from '../../growth/assessment';
import { getCurrentFirstWeeks } from '../../growth/firstWeeks';
import type { GrowthSeries } from '../../growth/series';
import { isIndicator, type ChartType } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { describeRankAmongPeers } from '../../text/peerText';
import { describeScore } from '../../text/standardText';
import { BirthWeightPrompt } from '../MeasurementEditor/BirthWeightPrompt';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { TrendCard } from './TrendCard';

function describeMissingData(chartType: ChartType, name: string): string {
  return select(chartType, {
    weight: `Add a weight to see ${name} on these curves.`,
    height: `Add a height to see ${name} on these curves.`,
    head: `Add a head size to see ${name} on these curves.`,
    other: `Add weight and height on one date to see ${name} on these curves.`,
  });
}

function WeightForHeightCard({ model, point }: { model: ChartModel; point: ChartPoint }) {
  const formatter = useFormatter();
  const score = scoreChartPoint(model, point);
  const weight = formatter.formatValue('weight', point.value);
  const height = formatter.formatValue('height', point.x);
  const date = formatter.formatDate(point.source.date);
  const percentile = describeScore(score, formatter);
  return (
    <Card style={styles.card}>
      <AppText role="heading" weight="semibold">
        {score.status === 'scored'
          ? describeRankAmongPeers(model.chartType, model.sex, score.percentile)
          : t`These curves do not cover this height.`}
      </AppText>
      <AppText size="caption" color="softInk">
        {t`${weight} at ${height} on ${date}: ${percentile}. Not medical advice.`}
      </AppText>
    </Card>
  );
}

/** What the chart means, or what it still needs. */
export function ChartSummary({ series, model }: { series: GrowthSeries; model: ChartModel }) {
  const baby = useCurrentBaby();
  const today = useToday();
  const openEditor = useMeasurementEditor();
  const { chartType, standardChoice, latestPoint } = model;

  if (!latestPoint) {
    return (
      <Banner
        tone="info"
        message={describeMissingData(chartType, baby.name)}
        action={{ label: t`Add`, onPress: () => openEditor(baby.id) }}
      />
    );
  }
  if (!isIndicator(chartType)) return <WeightForHeightCard model={model} point={latestPoint} />;

  const assessment = assessGrowth(series.points[chartType], standardChoice);
  const firstWeeks = chartType === 'weight' ? getCurrentFirstWeeks(series, today) : undefined;
  const hasFindings = assessment.trend.kind !== 'unknown' || assessment.outlyingScore !== undefined;
  const trendCard = (hasFindings || !firstWeeks) && <TrendCard assessment={assessment} />;
  const isTrendFirst = assessment.status === 'review' && !firstWeeks?.concern;
  return (
    <>
      {isTrendFirst && trendCard}
      {chartType === 'weight' && <BirthWeightPrompt series={series} />}
      {firstWeeks && <FirstWeeksCard firstWeeks={firstWeeks} />}
      {!isTrendFirst && trendCard}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.md },
});
