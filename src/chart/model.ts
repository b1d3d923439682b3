import { getCorrectionDays } from '../growth/age';
import { getCoverage, isAgeCovered, type TableKey } from '../growth/reference';
import { resolveStandard } from '../growth/score';
import { selectDailyPoints, type GrowthSeries, type SeriesPoint } from '../growth/series';
import { getOtherStandard, type Indicator, type Standard } from '../growth/types';

export interface ChartPoint {
  /** The scoring age, so that a point lies on the curve of its percentile. */
  ageDays: number;
  /** In SI units. */
  value: number;
  source: SeriesPoint;
}

/** An age range in days. */
export interface AgeWindow {
  start: number;
  end: number;
}

/** What a chart shows, independent of its size and zoom. */
export interface ChartModel {
  tableKey: TableKey;
  usesCorrectedAge: boolean;
  points: ChartPoint[];
  siblingPoints: ChartPoint[];
  /** The limits of panning and zooming. */
  bounds: AgeWindow;
}

function listChartPoints(series: GrowthSeries | undefined, indicator: Indicator): ChartPoint[] {
  return selectDailyPoints(series?.points[indicator] ?? []).map((source) => ({
    ageDays: source.age.days,
    value: source.value,
    source,
  }));
}

/** Returns the standard that scores the latest point, or that would score one at `currentAgeDays`. */
export function getDefaultStandard(
  series: GrowthSeries,
  indicator: Indicator,
  currentAgeDays: number,
): Standard {
  const ageDays = series.points[indicator].at(-1)?.age.days ?? currentAgeDays;
  return resolveStandard(series.context.standardChoice, indicator, ageDays);
}

export function buildChartModel(
  series: GrowthSeries,
  indicator: Indicator,
  standard: Standard,
  siblingSeries?: GrowthSeries,
): ChartModel {
  const { baby } = series.context;
  const points = listChartPoints(series, indicator);
  const siblingPoints = listChartPoints(siblingSeries, indicator);
  const endAges = [points, siblingPoints].flatMap((line) => [
    line[0]?.ageDays ?? 0,
    line.at(-1)?.ageDays ?? 0,
  ]);
  return {
    tableKey: { standard, indicator, sex: baby.sex },
    usesCorrectedAge: getCorrectionDays(baby) > 0,
    points,
    siblingPoints,
    bounds: {
      start: Math.min(0, ...endAges),
      end: Math.max(getCoverage(standard, indicator).lastDay, Math.max(...endAges) * 1.05),
    },
  };
}

export function hasUncoveredPoints({ points, tableKey }: ChartModel): boolean {
  return points.some(
    ({ ageDays }) => ageDays >= 0 && !isAgeCovered(tableKey.standard, tableKey.indicator, ageDays),
  );
}

/** Returns a chart, on the other standard, of the points of `model` that only that standard covers. */
export function buildComplementModel(model: ChartModel): ChartModel | undefined {
  const { standard, indicator } = model.tableKey;
  const otherStandard = getOtherStandard(standard);
  const points = model.points.filter(
    ({ ageDays }) =>
      !isAgeCovered(standard, indicator, ageDays) &&
      isAgeCovered(otherStandard, indicator, ageDays),
  );
  return points.length > 0
    ? { ...model, points, tableKey: { ...model.tableKey, standard: otherStandard } }
    : undefined;
}
