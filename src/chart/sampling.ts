import { isInInterval, type Interval } from '../growth/interval';
import { computeReferenceValues } from '../growth/reference';
import type { Sex } from '../growth/types';
import type { CurveSegment } from './ageAxis';
import type { ChartPoint } from './model';

const SAMPLE_COUNT = 48;

/** The value of every reference curve at one x, lowest percentile first. */
export interface CurveSample {
  x: number;
  values: number[];
}

export function sampleCurvesAt({ table, xOffset }: CurveSegment, sex: Sex, x: number): CurveSample {
  return { x, values: computeReferenceValues(table, sex, x + xOffset) };
}

/** Samples the curves of `segment`, as finely as `window` needs. */
export function sampleCurves(segment: CurveSegment, sex: Sex, window: Interval): CurveSample[] {
  const { table, xOffset, start, end } = segment;
  // Samples lie on multiples of `step`, so that a curve keeps its shape while it is panned.
  const step = Math.ceil((window.end - window.start) / SAMPLE_COUNT);
  const innerXs = new Set(
    table.breaks.flatMap((breakX) => [breakX - xOffset - 1, breakX - xOffset]),
  );
  for (let x = Math.ceil(start / step) * step; x < end; x += step) innerXs.add(x);
  const sortedXs = [...innerXs]
    .filter((x) => x > start && x < end)
    .sort((first, second) => first - second);
  return [start, ...sortedXs, end].map((x) => sampleCurvesAt(segment, sex, x));
}

/** Returns the points in `window` and two on each side, which fix the line's slope at the edges. */
export function selectLinePoints(points: readonly ChartPoint[], window: Interval): ChartPoint[] {
  const firstIndex = points.findIndex(({ x }) => x >= window.start);
  const lastIndex = points.findLastIndex(({ x }) => x <= window.end);
  return firstIndex < 0 || lastIndex < 0
    ? []
    : points.slice(Math.max(0, firstIndex - 2), lastIndex + 3);
}

/** Lists the values of `linePoints` in `window`, and those at which the line crosses its edges. */
export function listVisibleValues(linePoints: readonly ChartPoint[], window: Interval): number[] {
  const values = linePoints.filter(({ x }) => isInInterval(x, window)).map(({ value }) => value);
  for (const edgeX of [window.start, window.end]) {
    const nextIndex = linePoints.findIndex(({ x }) => x > edgeX);
    const next = linePoints[nextIndex];
    const previous = linePoints[nextIndex - 1];
    if (!next || !previous) continue;
    const fraction = (edgeX - previous.x) / (next.x - previous.x);
    values.push(previous.value + (next.value - previous.value) * fraction);
  }
  return values;
}
