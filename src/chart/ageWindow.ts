import { getCoverage } from '../growth/reference';
import type { AgeWindow, ChartModel } from './model';

const MIN_ZOOM_SPAN_DAYS = 14;
const MIN_FRAME_SPAN_DAYS = 28;
const EMPTY_FRAME_SPAN_DAYS = 366;

function fitWindow(start: number, span: number, bounds: AgeWindow): AgeWindow {
  const fittedStart = Math.max(bounds.start, Math.min(start, bounds.end - span));
  return { start: fittedStart, end: Math.min(bounds.end, fittedStart + span) };
}

/** Frames the baby's points, or without points the curves up to and beyond `currentAgeDays`. */
export function getInitialWindow(
  { points, bounds, tableKey }: ChartModel,
  currentAgeDays: number,
): AgeWindow {
  const firstAge = points[0]?.ageDays;
  const lastAge = points.at(-1)?.ageDays;
  if (firstAge === undefined || lastAge === undefined) {
    const { firstDay, lastDay } = getCoverage(tableKey.standard, tableKey.indicator);
    return {
      start: firstDay,
      end: Math.min(lastDay, Math.max(firstDay + EMPTY_FRAME_SPAN_DAYS, currentAgeDays * 1.5)),
    };
  }
  const dataSpan = lastAge - firstAge;
  const span = Math.max(dataSpan * 1.15, dataSpan === 0 ? lastAge * 0.5 : 0, MIN_FRAME_SPAN_DAYS);
  const start = Math.max(bounds.start, firstAge - (span - dataSpan) / 3);
  // Before the due date, the frame extends far enough to show where the curves begin.
  return fitWindow(start, Math.max(span, MIN_FRAME_SPAN_DAYS - start), bounds);
}

/** Moves `window` toward older ages by `fraction` of its span. */
export function panWindow(window: AgeWindow, fraction: number, bounds: AgeWindow): AgeWindow {
  const span = window.end - window.start;
  return fitWindow(window.start + span * fraction, span, bounds);
}

/** Magnifies `window` by `scale`, keeping the age at `focalFraction` of its span in position. */
export function zoomWindow(
  window: AgeWindow,
  scale: number,
  focalFraction: number,
  bounds: AgeWindow,
): AgeWindow {
  const span = window.end - window.start;
  const zoomedSpan = Math.min(
    bounds.end - bounds.start,
    Math.max(MIN_ZOOM_SPAN_DAYS, span / scale),
  );
  return fitWindow(window.start + (span - zoomedSpan) * focalFraction, zoomedSpan, bounds);
}
