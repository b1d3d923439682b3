import { CORRECTION_END_DAYS } from '../growth/age';
import { REFERENCE_PERCENTILES } from '../growth/reference';
import { countDecimals } from '../growth/units';
import type { Formatter } from '../text/formatter';
import type { ChartGeometry, Position } from './geometry';

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 13;
const LABEL_GAP = 7;
const CURVE_LABEL_CLEARANCE = 50;

/** `y` is the vertical center of the text, and `anchor` tells which part of it lies at `x`. */
export interface ChartLabel extends Position {
  kind: 'ageTick' | 'valueTick' | 'curve' | 'axisTitle';
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

/** Pushes the labels outward from the median's until they no longer overlap. `ys` descends. */
function spreadFromMedian(ys: number[]): number[] {
  const medianIndex = Math.floor(ys.length / 2);
  return ys.map((_y, index) => {
    const [firstIndex, lastIndex] =
      index < medianIndex ? [index, medianIndex] : [medianIndex, index];
    const limits = ys
      .map((otherY, otherIndex) => otherY + (otherIndex - index) * LABEL_LINE_HEIGHT)
      .slice(firstIndex, lastIndex + 1);
    return index < medianIndex ? Math.max(...limits) : Math.min(...limits);
  });
}

function listCurveLabels({ curves, model, plot }: ChartGeometry): ChartLabel[] {
  const ends = curves.flatMap((curve) => curve.slice(-1));
  const ys = spreadFromMedian(ends.map(({ y }) => y));
  const shift =
    Math.max(0, plot.top - Math.min(...ys)) + Math.min(0, plot.bottom - Math.max(...ys));
  // Curves that end just short of the edge are labelled in the margin, clear of later points.
  const endX = ends[0]?.x ?? 0;
  const x = (plot.right - endX < CURVE_LABEL_CLEARANCE ? plot.right : endX) + LABEL_GAP;
  const percentiles = REFERENCE_PERCENTILES[model.tableKey.standard];
  return ys.map((y, index) => ({
    kind: 'curve',
    text: `P${percentiles[index]}`,
    x,
    y: y + shift,
    anchor: 'start',
  }));
}

function getAxisTitle({ model, window, ageUnit }: ChartGeometry): string {
  if (!model.usesCorrectedAge || window.start >= CORRECTION_END_DAYS) return `Age in ${ageUnit}`;
  return window.end <= CORRECTION_END_DAYS
    ? `Corrected age in ${ageUnit}`
    : `Age in ${ageUnit}, corrected until two`;
}

export function listChartLabels(geometry: ChartGeometry, formatter: Formatter): ChartLabel[] {
  const { plot, model, ageTicks, valueTicks } = geometry;
  const zeroLabel = model.usesCorrectedAge ? 'Due' : 'Birth';
  const valueDecimals = Math.max(...valueTicks.map(({ value }) => countDecimals(value)));
  return [
    ...valueTicks.map(({ value, y }): ChartLabel => {
      const text = formatter.formatNumber(value, valueDecimals);
      return { kind: 'valueTick', text, x: plot.left - LABEL_GAP - 1, y, anchor: 'end' };
    }),
    ...ageTicks.map(({ value, x }): ChartLabel => {
      const text = value === 0 ? zeroLabel : formatter.formatNumber(value, countDecimals(value));
      return { kind: 'ageTick', text, x, y: plot.bottom + 14, anchor: 'middle' };
    }),
    ...listCurveLabels(geometry),
    {
      kind: 'axisTitle',
      text: getAxisTitle(geometry),
      x: (plot.left + plot.right) / 2,
      y: plot.bottom + 32,
      anchor: 'middle',
    },
  ];
}
