import { scoreValue } from '../growth/score';
import { formatCorrectedAge, formatMeasurementAge } from '../text/ageText';
import type { Formatter } from '../text/formatter';
import { formatCount, getIndicatorLabel } from '../text/labels';
import type { ChartModel, ChartPoint } from './model';

/** Describes `point` on the standard that the chart shows, which may differ from the default. */
export function describeChartPoint(
  { tableKey }: ChartModel,
  { ageDays, value, source }: ChartPoint,
  formatter: Formatter,
) {
  const { standard, indicator, sex } = tableKey;
  const { baby } = source.context;
  const score = scoreValue({ standardChoice: standard, indicator, sex, ageDays, value });
  const age =
    formatCorrectedAge(baby, source.date, 'short') ??
    formatMeasurementAge(baby.birthDate, source.date, 'short');
  return {
    headline: `${formatter.formatValue(indicator, value)} · ${formatter.formatScore(score)}`,
    detail: `${age} · ${formatter.formatDate(source.date)}`,
  };
}

/** The chart in words, for screen readers. */
export function summarizeChart(model: ChartModel, name: string, formatter: Formatter): string {
  const { points, tableKey } = model;
  const title = `${getIndicatorLabel(tableKey.indicator)} chart for ${name} on the ${tableKey.standard} curves`;
  const first = points[0];
  const latest = points.at(-1);
  if (!first || !latest) return `${title}, with no points yet.`;
  const { headline, detail } = describeChartPoint(model, latest, formatter);
  return `${title}, ${formatCount(points.length, 'point')} since ${formatter.formatDate(first.source.date)}. Latest: ${headline}, ${detail}.`;
}
