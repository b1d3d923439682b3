import { t } from '@lingui/core/macro';
import { scaleLinear } from 'd3-scale';
import { CORRECTION_END_DAYS, DAYS_PER_MONTH, DAYS_PER_WEEK } from '../growth/age';
import { isInInterval, type Interval } from '../growth/interval';
import { convertFromSi, convertToSi, countDecimals, UNIT_SYMBOLS } from '../growth/units';
import { formatGestationWeeksLabel, formatMonthsLabel, formatWeeksLabel } from '../text/axisText';
import type { Formatter } from '../text/formatter';
import { convertAgeToX, getCorrectionEndX } from './ageAxis';
import type { Plot } from './plot';
import { estimateTextWidth } from './textWidth';

const WEEK_STEPS = [1, 2, 4, 8];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120];
/** Parents count in weeks up to about this age. */
const LAST_DAY_IN_WEEKS = 16 * DAYS_PER_WEEK;
/** A shorter window could hold fewer than two whole months. */
const MIN_SPAN_IN_MONTHS = 2.1 * DAYS_PER_MONTH;
/** In multiples of the font size. */
const LABEL_GAP = 0.7;
const HEIGHT_TICK_SPACING = 6.5;

interface Tick {
  x: number;
  text: string;
}

/** Lists the multiples of `step` within `interval`, both measured in units of `unitDays`. */
function listMultiples({ start, end }: Interval, unitDays: number, step: number): number[] {
  const counts: number[] = [];
  for (
    let count = Math.ceil(start / unitDays / step) * step;
    count * unitDays <= end;
    count += step
  )
    counts.push(count);
  return counts;
}

function listWeekTicks(ages: Interval, step: number, formatLabel = formatWeeksLabel): Tick[] {
  return listMultiples(ages, DAYS_PER_WEEK, step).map((weeks) => ({
    x: weeks * DAYS_PER_WEEK,
    text: formatLabel(weeks),
  }));
}

function listMonthTicks(ages: Interval, step: number, extraWeeks = [0]): Tick[] {
  const monthAges = { ...ages, start: Math.max(0, ages.start - DAYS_PER_MONTH) };
  return listMultiples(monthAges, DAYS_PER_MONTH, step).flatMap((months) =>
    extraWeeks.map((weeks) => ({
      x: months * DAYS_PER_MONTH + weeks * DAYS_PER_WEEK,
      text: weeks === 0 ? formatMonthsLabel(months) : t`${months} mo ${weeks} wk`,
    })),
  );
}

/** Lists ways to mark the ages from birth or the due date on, finest first. */
function listAgeScales({ window, model }: Plot) {
  const ages = { start: Math.max(0, window.start), end: window.end + model.correctionDays };
  const monthScales = MONTH_STEPS.map((step) => ({
    stepDays: step * DAYS_PER_MONTH,
    listTicks: () => listMonthTicks(ages, step),
  }));
  if (window.end <= LAST_DAY_IN_WEEKS)
    return WEEK_STEPS.map((step) => ({
      stepDays: step * DAYS_PER_WEEK,
      listTicks: () => listWeekTicks(ages, step),
    }));
  if (window.end - window.start >= MIN_SPAN_IN_MONTHS) return monthScales;
  return [
    { stepDays: DAYS_PER_WEEK, listTicks: () => listMonthTicks(ages, 1, [0, 1, 2, 3]) },
    { stepDays: 2 * DAYS_PER_WEEK, listTicks: () => listMonthTicks(ages, 1, [0, 2]) },
    ...monthScales,
  ];
}

function listGestationScales({ window }: Plot) {
  return WEEK_STEPS.map((step) => ({
    stepDays: step * DAYS_PER_WEEK,
    listTicks: () =>
      listWeekTicks({ start: window.start, end: -1 }, step, formatGestationWeeksLabel),
  }));
}

/** Moves ticks from scoring age to the age axis, and keeps those in view. */
function convertTicksToAxis(ticks: Tick[], { model: { correctionDays }, window }: Plot): Tick[] {
  const zeroText =
    correctionDays > 0 ? t({ message: 'Due', context: 'The due date on an axis' }) : t`Birth`;
  return ticks
    .filter(({ x }) => x <= getCorrectionEndX(correctionDays) || x >= CORRECTION_END_DAYS)
    .map(({ x, text }) => ({
      x: convertAgeToX(x, correctionDays),
      text: x === 0 ? zeroText : text,
    }))
    .filter(({ x }) => isInInterval(x, window));
}

/** Coarsens through `scales` until the labels fit, but not to fewer than `minCount` ticks. */
function chooseTicks(
  scales: { stepDays: number; listTicks(): Tick[] }[],
  plot: Plot,
  fontSize: number,
  minCount: number,
): Tick[] {
  let finerTicks: Tick[] = [];
  for (const { stepDays, listTicks } of scales) {
    const labelWidth = plot.scaleX(stepDays) - plot.scaleX(0) - LABEL_GAP * fontSize;
    if (labelWidth < fontSize) continue;
    const ticks = convertTicksToAxis(listTicks(), plot);
    if (ticks.length < minCount && finerTicks.length > 0) return finerTicks;
    if (ticks.every(({ text }) => estimateTextWidth(text, fontSize) <= labelWidth)) return ticks;
    finerTicks = ticks;
  }
  return [];
}

function listAgeTicks(plot: Plot, fontSize: number): Tick[] {
  return [
    ...chooseTicks(listGestationScales(plot), plot, fontSize, 0),
    ...chooseTicks(listAgeScales(plot), plot, fontSize, 2),
  ];
}

function listHeightTicks({ window, area }: Plot, fontSize: number, formatter: Formatter): Tick[] {
  const { units } = formatter.options;
  const domain = [window.start, window.end].map((x) => convertFromSi('height', x, units));
  return scaleLinear(domain, [0, 1])
    .ticks(Math.max(2, (area.right - area.left) / (HEIGHT_TICK_SPACING * fontSize)))
    .map((height) => ({
      x: convertToSi('height', height, units),
      text: `${formatter.formatNumber(height, countDecimals(height))} ${UNIT_SYMBOLS[units].height}`,
    }));
}

/** Lists the labelled ticks of the x axis, with `x` in pixels. Ages read as parents say them. */
export function listXTicks(plot: Plot, fontSize: number, formatter: Formatter): Tick[] {
  const ticks =
    plot.model.xAxis === 'age'
      ? listAgeTicks(plot, fontSize)
      : listHeightTicks(plot, fontSize, formatter);
  return ticks.map(({ x, text }) => ({ x: plot.scaleX(x), text }));
}
