/**
 * The age axis counts days from birth, or from the due date for a baby on corrected age. It keeps
 * doing so after correction ends, so that time runs evenly and the baby's line shows no false
 * stall. The curves and the ticks step there instead.
 */
import { CORRECTION_END_DAYS } from '../growth/age';
import { clipIntervals, type Interval } from '../growth/interval';
import type { TableSpan } from '../growth/tableSelection';

/** The part of the x axis over which one table is drawn on one kind of age. */
export interface CurveSegment extends TableSpan {
  /** Added to an axis x to get the table's x. */
  xOffset: number;
}

export function getCorrectionEndX(correctionDays: number): number {
  return CORRECTION_END_DAYS - correctionDays;
}

/** The scoring ages that the end of correction skips all map to that end. */
export function convertAgeToX(ageDays: number, correctionDays: number): number {
  return ageDays >= CORRECTION_END_DAYS
    ? ageDays - correctionDays
    : Math.min(ageDays, getCorrectionEndX(correctionDays));
}

export function listAgeSegments(
  spans: readonly TableSpan[],
  correctionDays: number,
): CurveSegment[] {
  const createSegments = (ages: Interval, xOffset: number) =>
    clipIntervals(spans, ages).map(({ table, start, end }) => ({
      table,
      start: start - xOffset,
      end: end - xOffset,
      xOffset,
    }));
  if (correctionDays === 0) return createSegments({ start: -Infinity, end: Infinity }, 0);
  return [
    ...createSegments({ start: -Infinity, end: getCorrectionEndX(correctionDays) }, 0),
    ...createSegments({ start: CORRECTION_END_DAYS, end: Infinity }, correctionDays),
  ];
}
