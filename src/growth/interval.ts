/** A closed interval of days or centimeters. */
export interface Interval {
  start: number;
  end: number;
}

export function isInInterval(value: number, { start, end }: Interval): boolean {
  return value >= start && value <= end;
}

export function clampToInterval(value: number, { start, end }: Interval): number {
  return Math.max(start, Math.min(value, end));
}

/** Cuts each of `intervals` to `limits`, and drops those that become empty. */
export function clipIntervals<Item extends Interval>(
  intervals: readonly Item[],
  limits: Interval,
): Item[] {
  return intervals
    .map((interval) => ({
      ...interval,
      start: Math.max(interval.start, limits.start),
      end: Math.min(interval.end, limits.end),
    }))
    .filter(({ start, end }) => start < end);
}
