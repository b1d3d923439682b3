import {
  getCoverage,
  hasStandingStep,
  WHO_FIRST_STANDING_DAY,
  type TableKey,
} from '../growth/reference';
import { computeReferenceValues } from '../growth/standardsTable';
import type { AgeWindow, ChartPoint } from './model';

const CURVE_SEGMENT_COUNT = 48;

/** The value of every reference curve at one age, lowest percentile first. */
export interface CurveSample {
  ageDays: number;
  values: number[];
}

/** Samples the reference curves over the part of `window` that the table covers. */
export function sampleCurves(tableKey: TableKey, window: AgeWindow): CurveSample[] {
  const { standard, indicator } = tableKey;
  const { firstDay, lastDay } = getCoverage(standard, indicator);
  const start = Math.max(window.start, firstDay);
  const end = Math.min(window.end, lastDay);
  if (start >= end) return [];

  // Samples lie on multiples of `step`, so that a curve keeps its shape while it is panned.
  const step = Math.ceil((window.end - window.start) / CURVE_SEGMENT_COUNT);
  const innerAges = new Set(
    hasStandingStep(standard, indicator)
      ? [WHO_FIRST_STANDING_DAY - 1, WHO_FIRST_STANDING_DAY]
      : [],
  );
  for (let age = Math.ceil(start / step) * step; age < end; age += step) innerAges.add(age);
  const sortedAges = [...innerAges]
    .filter((age) => age > start && age < end)
    .sort((first, second) => first - second);
  return [start, ...sortedAges, end].map((ageDays) => ({
    ageDays,
    values: computeReferenceValues(tableKey, ageDays),
  }));
}

export function isInWindow({ ageDays }: ChartPoint, window: AgeWindow): boolean {
  return ageDays >= window.start && ageDays <= window.end;
}

/** Returns the points in `window` and two on each side, which fix the line's slope at the edges. */
export function selectLinePoints(points: readonly ChartPoint[], window: AgeWindow): ChartPoint[] {
  const firstIndex = points.findIndex(({ ageDays }) => ageDays >= window.start);
  const lastIndex = points.findLastIndex(({ ageDays }) => ageDays <= window.end);
  return firstIndex < 0 || lastIndex < 0
    ? []
    : points.slice(Math.max(0, firstIndex - 2), lastIndex + 3);
}

/** Lists the values of `linePoints` in `window`, and those at which the line crosses its edges. */
export function listVisibleValues(linePoints: readonly ChartPoint[], window: AgeWindow): number[] {
  const values = linePoints.filter((point) => isInWindow(point, window)).map(({ value }) => value);
  for (const edgeAge of [window.start, window.end]) {
    const nextIndex = linePoints.findIndex(({ ageDays }) => ageDays > edgeAge);
    const next = linePoints[nextIndex];
    const previous = linePoints[nextIndex - 1];
    if (!next || !previous) continue;
    const fraction = (edgeAge - previous.ageDays) / (next.ageDays - previous.ageDays);
    values.push(previous.value + (next.value - previous.value) * fraction);
  }
  return values;
}
