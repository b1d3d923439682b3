import { getCorrectionDays } from '../growth/age';
import { countDaysBetween, type CalendarDate } from '../growth/calendarDate';
import { clipIntervals, isInInterval, type Interval } from '../growth/interval';
import type { ReferenceTable } from '../growth/referenceTables';
import { scorePoint, type Score } from '../growth/score';
import { selectDailyPoints, type GrowthSeries, type SeriesPoint } from '../growth/series';
import { listTableSpans, selectNearestTable } from '../growth/tableSelection';
import { getSourceIndicator, type ChartType, type Sex, type StandardChoice } from '../growth/types';
import { getTableCoordinates, scoreWeightForHeight } from '../growth/weightForHeight';
import { convertAgeToX, listAgeSegments, type CurveSegment } from './ageAxis';

/** Leaves room after the last x, as a fraction of it. */
const END_MARGIN = 0.05;

export interface ChartPoint {
  /** In days on the age axis, or in centimeters. */
  x: number;
  /** In SI units. */
  value: number;
  source: SeriesPoint;
  /** The actual age minus x. Where it changes, time jumps on the axis and the line is broken. */
  timeOffset: number;
}

export interface ChartOptions {
  chartType: ChartType;
  standardChoice: StandardChoice;
  today: CalendarDate;
  siblingSeries?: GrowthSeries;
}

/** What a chart shows, independent of its size and zoom. */
export interface ChartModel extends Pick<ReferenceTable, 'chartType' | 'quantity' | 'xAxis'> {
  standardChoice: StandardChoice;
  sex: Sex;
  correctionDays: number;
  /** Today's position on the age axis. */
  todayX: number;
  segments: CurveSegment[];
  /** Ascending by x. */
  points: ChartPoint[];
  latestPoint: ChartPoint | undefined;
  siblingPoints: ChartPoint[];
  /** The limits of panning and zooming. */
  bounds: Interval;
}

/** Lists the points of `series` that a chart of `table` plots, in date order. */
function listChartPoints(
  series: GrowthSeries | undefined,
  table: ReferenceTable,
  correctionDays: number,
): ChartPoint[] {
  const sources = selectDailyPoints(series?.points[getSourceIndicator(table.chartType)] ?? []);
  if (table.xAxis === 'height') {
    return sources
      .filter(({ age }) => isInInterval(age.days, table.ageCoverage))
      .map((source) => ({ ...getTableCoordinates(source, 'height'), source, timeOffset: 0 }));
  }
  return sources.map((source) => {
    const x = convertAgeToX(source.age.days, correctionDays);
    const timeOffset = countDaysBetween(source.context.baby.birthDate, source.date) - x;
    return { x, value: source.value, source, timeOffset };
  });
}

function sortByX(points: readonly ChartPoint[]): ChartPoint[] {
  return [...points].sort((first, second) => first.x - second.x);
}

export function buildChartModel(
  series: GrowthSeries,
  { chartType, standardChoice, today, siblingSeries }: ChartOptions,
): ChartModel {
  const { baby } = series.context;
  const table = selectNearestTable(standardChoice, chartType, 0);
  const { quantity, xAxis } = table;
  const correctionDays = getCorrectionDays(baby);
  const todayX = countDaysBetween(baby.birthDate, today) - correctionDays;
  const points = listChartPoints(series, table, correctionDays);
  const siblingPoints = listChartPoints(siblingSeries, table, correctionDays);

  const isByAge = xAxis === 'age';
  const segments = isByAge
    ? listAgeSegments(listTableSpans(standardChoice, chartType), correctionDays)
    : [{ ...table.xCoverage, table, xOffset: 0 }];
  const requiredXs = [
    ...(isByAge ? [-correctionDays, todayX] : [table.xCoverage.start]),
    ...[...points, ...siblingPoints].map(({ x }) => x),
  ];
  const bounds = {
    start: Math.min(...requiredXs),
    end: Math.max(Math.max(...requiredXs) * (1 + END_MARGIN), ...segments.map(({ end }) => end)),
  };
  return {
    chartType,
    quantity,
    xAxis,
    standardChoice,
    sex: baby.sex,
    correctionDays,
    todayX,
    segments: clipIntervals(segments, bounds),
    points: sortByX(points),
    latestPoint: points.at(-1),
    siblingPoints: sortByX(siblingPoints),
    bounds,
  };
}

/** Scores a point, the baby's or a sibling's, for that child's own sex and age. */
export function scoreChartPoint(
  { xAxis, standardChoice }: ChartModel,
  { source }: ChartPoint,
): Score {
  const weightForHeight = xAxis === 'height' ? scoreWeightForHeight(source) : undefined;
  return weightForHeight?.score ?? scorePoint(source, standardChoice);
}
