import { scaleLinear } from 'd3-scale';
import { getCoverage } from '../growth/reference';
import { computeReferenceValues } from '../growth/standardsTable';
import type { UnitSystem } from '../growth/types';
import { convertFromSi } from '../growth/units';
import { computeAgeTicks } from './ageTicks';
import type { AgeWindow, ChartModel, ChartPoint } from './model';
import { isInWindow, listVisibleValues, sampleCurves, selectLinePoints } from './sampling';

const MARGINS = { top: 12, right: 36, bottom: 42, left: 38 };
const MIN_AGE_TICK_SPACING = 38;
const VALUE_TICK_SPACING = 55;

export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

export interface PlottedPoint extends Position {
  point: ChartPoint;
  isVisible: boolean;
}

/** Pads the range of `values`. With nothing in view, it uses the nearest end of the curves. */
function computeValueDomain(
  values: number[],
  { tableKey }: ChartModel,
  window: AgeWindow,
): number[] {
  const { firstDay, lastDay } = getCoverage(tableKey.standard, tableKey.indicator);
  const shownValues =
    values.length > 0
      ? values
      : computeReferenceValues(tableKey, window.end <= firstDay ? firstDay : lastDay);
  const min = Math.min(...shownValues);
  const max = Math.max(...shownValues);
  const padding = Math.max((max - min) * 0.06, max * 0.02);
  return [Math.max(0, min - padding), max + padding];
}

/** Lays out the part of `model` that lies in `window`, in the pixel space of `size`. */
export function computeChartGeometry(
  model: ChartModel,
  window: AgeWindow,
  size: Size,
  units: UnitSystem,
) {
  const plot = {
    left: MARGINS.left,
    right: size.width - MARGINS.right,
    top: MARGINS.top,
    bottom: size.height - MARGINS.bottom,
  };
  const samples = sampleCurves(model.tableKey, window);
  const babyPoints = selectLinePoints(model.points, window);
  const siblingPoints = selectLinePoints(model.siblingPoints, window);
  const visibleValues = [
    ...samples.flatMap(({ values }) => values),
    ...listVisibleValues(babyPoints, window),
    ...listVisibleValues(siblingPoints, window),
  ];

  const siDomain = computeValueDomain(visibleValues, model, window);
  const displayDomain = siDomain.map((value) =>
    convertFromSi(model.tableKey.indicator, value, units),
  );
  const scaleAge = scaleLinear([window.start, window.end], [plot.left, plot.right]);
  const scaleValue = scaleLinear(siDomain, [plot.bottom, plot.top]);
  const scaleDisplayValue = scaleLinear(displayDomain, [plot.bottom, plot.top]);
  const plotPoint = (point: ChartPoint): PlottedPoint => ({
    x: scaleAge(point.ageDays),
    y: scaleValue(point.value),
    point,
    isVisible: isInWindow(point, window),
  });

  const curves: Position[][] = [];
  for (const { ageDays, values } of samples) {
    const x = scaleAge(ageDays);
    values.forEach((value, curveIndex) =>
      (curves[curveIndex] ??= []).push({ x, y: scaleValue(value) }),
    );
  }
  const ageAxis = computeAgeTicks(window, (plot.right - plot.left) / MIN_AGE_TICK_SPACING);
  const valueTickCount = Math.max(4, (plot.bottom - plot.top) / VALUE_TICK_SPACING);

  return {
    model,
    window,
    size,
    plot,
    curves,
    babyLine: babyPoints.map(plotPoint),
    siblingLine: siblingPoints.map(plotPoint),
    ageUnit: ageAxis.unit,
    ageTicks: ageAxis.ticks.map(({ value, ageDays }) => ({ value, x: scaleAge(ageDays) })),
    valueTicks: scaleDisplayValue
      .ticks(valueTickCount)
      .map((value) => ({ value, y: scaleDisplayValue(value) })),
  };
}

export type ChartGeometry = ReturnType<typeof computeChartGeometry>;

export function getDistance(first: Position, second: Position): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the baby's visible point nearest to `position`, if one lies within `maxDistance`. */
export function findNearestPoint(
  { babyLine }: ChartGeometry,
  position: Position,
  maxDistance: number,
) {
  return babyLine
    .filter((plotted) => plotted.isVisible && getDistance(plotted, position) <= maxDistance)
    .sort((first, second) => getDistance(first, position) - getDistance(second, position))[0]
    ?.point;
}
