import { plural, select, t } from '@lingui/core/macro';
import { listAges } from '../text/ageText';
import type { Formatter } from '../text/formatter';
import { getChartTypeLabel } from '../text/labels';
import { formatStandardNames } from '../text/standardText';
import { getCorrectionEndX } from './ageAxis';
import { scoreChartPoint, type ChartModel, type ChartPoint } from './model';
import type { Plot } from './plot';

/** Describes `point` on the standard that the chart shows, which may differ from the default. */
export function describeChartPoint(model: ChartModel, point: ChartPoint, formatter: Formatter) {
  const { date, context } = point.source;
  const value = formatter.formatValue(model.quantity, point.value);
  const heights = model.xAxis === 'height' ? [formatter.formatValue('height', point.x)] : [];
  return {
    headline: `${value} · ${formatter.formatScore(scoreChartPoint(model, point))}`,
    detail: [...heights, ...listAges(context.baby, date), formatter.formatDate(date)].join(' · '),
  };
}

/** The chart in words, for screen readers. */
export function summarizeChart(model: ChartModel, name: string, formatter: Formatter): string {
  const { points, latestPoint } = model;
  const chartName = getChartTypeLabel(model.chartType);
  if (!latestPoint) return t`${chartName} chart for ${name}, with no points yet.`;
  const { headline, detail } = describeChartPoint(model, latestPoint, formatter);
  const pointCount = points.length;
  return t`${chartName} chart for ${name}, with ${plural(pointCount, { one: '# point', other: '# points' })}. Latest: ${headline}, ${detail}.`;
}

/** Names the sex and the standards of the curves in view. */
function describeCurves({ model: { sex }, curveGroups }: Plot): string {
  if (curveGroups.length === 0) return t`No curves at these ages`;
  const standards = formatStandardNames(curveGroups.map(({ table }) => table.standard));
  return select(sex, {
    female: `Girls’ curves: ${standards}`,
    other: `Boys’ curves: ${standards}`,
  });
}

/** Names the kind of age in view, unless it is the actual age throughout. */
function describeAgeAxis({ model, window }: Plot): string | undefined {
  if (model.xAxis !== 'age') return undefined;
  if (window.end <= 0) return t`Weeks of gestation`;
  const correctionEndX = getCorrectionEndX(model.correctionDays);
  if (model.correctionDays === 0 || window.start >= correctionEndX) return undefined;
  if (window.end > correctionEndX) return t`Corrected age until 2 years`;
  return window.start < 0 ? t`Gestation, then corrected age` : t`Corrected age`;
}

export function listChartCaptions(plot: Plot): string[] {
  return [describeCurves(plot), describeAgeAxis(plot)].filter((caption) => caption !== undefined);
}
