import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { DAYS_PER_WEEK } from '../growth/age';
import type { FirstWeeks } from '../growth/firstWeeks';

/** Keeps the markers inside the view. */
const MARGIN = 6;
/** The percent range that is always in view, so that a small change looks small. */
const MIN_DOMAIN = [-7, 4];

/** Lays out the weights as percent of birth weight, over at least one week. */
export function computeFirstWeeksGeometry(
  { birth, weights, latest }: FirstWeeks,
  { width, height }: { width: number; height: number },
) {
  const allWeights = [birth, ...weights];
  const percents = [...MIN_DOMAIN, ...allWeights.map(({ percent }) => percent)];
  const lastDay = Math.max(DAYS_PER_WEEK, latest.day);
  const scaleDay = scaleLinear([0, lastDay], [MARGIN, width - MARGIN]);
  const scalePercent = scaleLinear(
    [Math.min(...percents), Math.max(...percents)],
    [height - MARGIN, MARGIN],
  );

  const markers = allWeights.map(({ day, percent }): [number, number] => [
    scaleDay(day),
    scalePercent(percent),
  ]);
  return {
    markers,
    linePath: line().curve(curveMonotoneX).digits(1)(markers) ?? '',
    birthWeightY: scalePercent(0),
    lastDay,
  };
}
