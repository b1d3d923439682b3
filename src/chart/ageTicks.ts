import { DAYS_PER_MONTH, DAYS_PER_WEEK } from '../growth/age';
import type { AgeWindow } from './model';

const DAYS_PER_YEAR = 12 * DAYS_PER_MONTH;

const AGE_UNITS = {
  weeks: { days: DAYS_PER_WEEK, steps: [1, 2, 4], largestStep: 8 },
  months: { days: DAYS_PER_MONTH, steps: [1, 2, 3, 6], largestStep: 12 },
  years: { days: DAYS_PER_YEAR, steps: [0.5, 1, 2, 3], largestStep: 5 },
};

function chooseAgeUnit({ start, end }: AgeWindow): keyof typeof AGE_UNITS {
  const span = end - start;
  if (end <= 4 * DAYS_PER_MONTH || span < 2.5 * DAYS_PER_MONTH) return 'weeks';
  return end > 3 * DAYS_PER_YEAR && span >= 1.5 * DAYS_PER_YEAR ? 'years' : 'months';
}

/** Returns round ticks in the unit that suits `window`, about `maxCount` of them at most. */
export function computeAgeTicks(window: AgeWindow, maxCount: number) {
  const unit = chooseAgeUnit(window);
  const { days, steps, largestStep } = AGE_UNITS[unit];
  const span = (window.end - window.start) / days;
  const step = steps.find((candidate) => span / candidate <= maxCount) ?? largestStep;

  const ticks: { value: number; ageDays: number }[] = [];
  for (
    let value = Math.ceil(window.start / days / step) * step;
    value * days <= window.end;
    value += step
  ) {
    ticks.push({ value, ageDays: value * days });
  }
  return { unit, ticks };
}
