import { DAYS_PER_MONTH, DAYS_PER_YEAR } from '../growth/age';
import { clampToInterval, type Interval } from '../growth/interval';
import type { ChartModel } from './model';

export type ChartRange = 'entries' | 'sinceBirth' | 'lastYear' | 'lastThreeMonths';

/** In days on the age axis and in centimeters on the height axis. */
const MIN_FRAME_SPANS = { age: 28, height: 20 };
const MIN_ZOOM_SPANS = { start: 14, end: 92 };
/** The share of a frame that stays free beside the data. */
const FRAME_PADDING = 0.1;

/** Older ages zoom less far, so that ticks in months always remain in view. */
function getMinSpan(start: number): number {
  return clampToInterval(start / 8, MIN_ZOOM_SPANS);
}

function fitWindow(start: number, span: number, bounds: Interval): Interval {
  const fittedSpan = Math.max(span, getMinSpan(start));
  const fittedStart = Math.max(bounds.start, Math.min(start, bounds.end - fittedSpan));
  return { start: fittedStart, end: Math.min(bounds.end, fittedStart + fittedSpan) };
}

/** The first is the default. A log that starts late would be a corner of "since birth". */
export function listChartRanges({ points, xAxis }: ChartModel): [ChartRange, ...ChartRange[]] {
  if (xAxis === 'height') return ['entries'];
  const firstX = points[0]?.x ?? 0;
  const startsLate = firstX > DAYS_PER_YEAR && firstX > (points.at(-1)?.x ?? 0) / 2;
  const ranges = ['sinceBirth', 'lastYear', 'lastThreeMonths'] as const;
  return startsLate ? ['entries', ...ranges] : [...ranges];
}

function getRangeExtent(model: ChartModel, range: ChartRange): Interval {
  const { points, segments, todayX, bounds } = model;
  const birthX = -model.correctionDays;
  const curveStart = segments[0]?.start ?? bounds.start;
  const firstX = points[0]?.x ?? curveStart;
  const lastX = points.at(-1)?.x;
  switch (range) {
    case 'lastYear':
      return { start: Math.max(birthX, todayX - DAYS_PER_YEAR), end: todayX };
    case 'lastThreeMonths':
      return { start: Math.max(birthX, todayX - 3 * DAYS_PER_MONTH), end: todayX };
    case 'entries':
      return lastX === undefined ? bounds : { start: firstX, end: lastX };
    case 'sinceBirth': {
      const start = Math.max(birthX, Math.min(firstX, curveStart));
      const curveEnd = segments.at(-1)?.end ?? bounds.end;
      if (lastX === undefined)
        return {
          start,
          end: clampToInterval(todayX, { start: start + DAYS_PER_YEAR, end: curveEnd }),
        };
      // Before the due date, the frame extends far enough to show where the curves begin.
      return { start, end: Math.max(lastX, Math.min(0, curveStart) + MIN_FRAME_SPANS.age) };
    }
  }
}

export function getRangeWindow(model: ChartModel, range = listChartRanges(model)[0]): Interval {
  const { start, end } = getRangeExtent(model, range);
  const span = Math.max(
    (end - start) / (1 - FRAME_PADDING),
    MIN_FRAME_SPANS[model.xAxis],
    getMinSpan(start),
  );
  return fitWindow(range === 'entries' ? (start + end - span) / 2 : start, span, model.bounds);
}

/** Moves `window` toward larger x by `fraction` of its span. */
export function panWindow(window: Interval, fraction: number, bounds: Interval): Interval {
  const span = window.end - window.start;
  return fitWindow(window.start + span * fraction, span, bounds);
}

/** Magnifies `window` by `scale`, keeping the x at `focalFraction` of its span in position. */
export function zoomWindow(
  window: Interval,
  scale: number,
  focalFraction: number,
  bounds: Interval,
): Interval {
  const span = window.end - window.start;
  const zoomedSpan = Math.min(
    bounds.end - bounds.start,
    Math.max(getMinSpan(window.start), span / scale),
  );
  return fitWindow(window.start + (span - zoomedSpan) * focalFraction, zoomedSpan, bounds);
}
