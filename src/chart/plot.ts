import { scaleLinear } from 'd3-scale';
import { clampToInterval, clipIntervals, isInInterval, type Interval } from '../growth/interval';
import type { ChartModel, ChartPoint } from './model';
import { getDistance, type Position, type Rectangle } from './rectangles';
import { listVisibleValues, sampleCurves, sampleCurvesAt, selectLinePoints } from './sampling';

/** The largest gap between the positions that stand in for a line. */
const TRACE_STEP = 6;

export interface PlottedPoint extends Position {
  point: ChartPoint;
  isVisible: boolean;
}

function listNearestCurveValues({ segments, sex }: ChartModel, window: Interval): number[] {
  const segment = segments.find(({ end }) => end >= window.start) ?? segments.at(-1);
  return segment ? sampleCurvesAt(segment, sex, clampToInterval(window.start, segment)).values : [];
}

function computeValueDomain(values: number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max((max - min) * 0.06, max * 0.02);
  return [Math.max(0, min - padding), max + padding];
}

/** Lays out the curves and lines of `model` that lie in `window`, in the pixels of `area`. */
export function computePlot(model: ChartModel, window: Interval, area: Rectangle) {
  const segments = clipIntervals(model.segments, window).map((segment) => ({
    ...segment,
    samples: sampleCurves(segment, model.sex, window),
  }));
  const babyPoints = selectLinePoints(model.points, window);
  const siblingPoints = selectLinePoints(model.siblingPoints, window);
  const visibleValues = [
    ...segments.flatMap(({ samples }) => samples.flatMap(({ values }) => values)),
    ...listVisibleValues(babyPoints, window),
    ...listVisibleValues(siblingPoints, window),
  ];
  const valueDomain = computeValueDomain(
    visibleValues.length > 0 ? visibleValues : listNearestCurveValues(model, window),
  );

  const scaleX = scaleLinear([window.start, window.end], [area.left, area.right]);
  const scaleValue = scaleLinear(valueDomain, [area.bottom, area.top]);
  const plotPoint = (point: ChartPoint): PlottedPoint => ({
    x: scaleX(point.x),
    y: scaleValue(point.value),
    point,
    isVisible: isInInterval(point.x, window),
  });

  const curveGroups = segments.map(({ table, xOffset, start, end, samples }) => {
    const curves: Position[][] = [];
    for (const { x, values } of samples)
      values.forEach((value, index) =>
        (curves[index] ??= []).push({ x: scaleX(x), y: scaleValue(value) }),
      );
    return { table, xOffset, left: scaleX(start), right: scaleX(end), curves };
  });
  const babyLine = babyPoints.map(plotPoint);
  return {
    model,
    window,
    area,
    valueDomain,
    scaleX,
    /** One for each visible segment; a seam lies between two. */
    curveGroups,
    babyLine,
    siblingLine: siblingPoints.map(plotPoint),
    latestMarker: babyLine.find(({ point, isVisible }) => isVisible && point === model.latestPoint),
  };
}

export type Plot = ReturnType<typeof computePlot>;
export type CurveGroup = Plot['curveGroups'][number];

export function listVisiblePoints({ babyLine, siblingLine }: Plot): PlottedPoint[] {
  return [...babyLine, ...siblingLine].filter(({ isVisible }) => isVisible);
}

/** Returns the visible point nearest to `position`, if one lies within `maxDistance`. */
export function findNearestPoint(plot: Plot, position: Position, maxDistance: number) {
  return listVisiblePoints(plot)
    .filter((plotted) => getDistance(plotted, position) <= maxDistance)
    .sort((first, second) => getDistance(first, position) - getDistance(second, position))[0]
    ?.point;
}

function traceLine(line: PlottedPoint[], { left, right }: Rectangle): Position[] {
  const xs = line.map(({ x }) => x);
  const interpolateY = scaleLinear(
    xs,
    line.map(({ y }) => y),
  );
  const positions: Position[] = line.filter(({ isVisible }) => isVisible);
  const lastX = Math.min(right, Math.max(...xs));
  for (let x = Math.max(left, Math.min(...xs)); x < lastX; x += TRACE_STEP)
    positions.push({ x, y: interpolateY(x) });
  return positions;
}

/** Lists positions along the visible lines, for keeping labels and the tooltip clear of them. */
export function traceLines({ babyLine, siblingLine, area }: Plot): Position[] {
  return [...traceLine(babyLine, area), ...traceLine(siblingLine, area)];
}
