import { t } from '@lingui/core/macro';
import { clampToInterval } from '../growth/interval';
import { UNIT_SYMBOLS } from '../growth/units';
import { getStandardName } from '../text/standardText';
import type { ChartGeometry } from './geometry';
import { traceLines, type CurveGroup } from './plot';
import {
  areOverlapping,
  createRectangle,
  isClearOf,
  type Position,
  type Rectangle,
} from './rectangles';
import { estimateTextWidth } from './textWidth';

/** In multiples of the font size. */
const LABEL_LINE_HEIGHT = 1.2;
export const LATEST_LABEL_SCALE = 1.1;
export const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const LABEL_GAP = 7;
const LINE_CLEARANCE = 5;
const LATEST_MARKER_CLEARANCE = 11;
const MIN_LABELLED_WIDTH = 70;

/** `y` is the vertical center of the text, and `anchor` tells which part of it lies at `x`. */
export interface ChartLabel extends Position {
  kind: 'xTick' | 'valueTick' | 'unit' | 'curve' | 'innerCurve' | 'seam' | 'latest';
  text: string;
  anchor: keyof typeof ANCHOR_FRACTIONS;
}

export function getLabelRectangle(
  { kind, text, x, y, anchor }: ChartLabel,
  fontSize: number,
): Rectangle {
  const height = kind === 'latest' ? fontSize * LATEST_LABEL_SCALE : fontSize;
  const width = estimateTextWidth(text, height);
  return createRectangle(x - width * ANCHOR_FRACTIONS[anchor], y - height / 2, { width, height });
}

/** Moves each of the descending `ys` up until it is `minGap` above the one before. */
function separateLabels(ys: number[], minGap: number): number[] {
  const separatedYs: number[] = [];
  for (const y of ys) separatedYs.push(Math.min(y, (separatedYs.at(-1) ?? Infinity) - minGap));
  return separatedYs;
}

function getMiddleValue(values: number[]): number {
  return values[Math.floor(values.length / 2)] ?? 0;
}

function listEndYs({ curves }: CurveGroup): number[] {
  return curves.flatMap((curve) => curve.slice(-1)).map(({ y }) => y);
}

/** Labels the end of each curve. The stack stays level with the median, and inside the plot. */
function listCurveLabels(group: CurveGroup, { area, fontSize }: ChartGeometry): ChartLabel[] {
  const endYs = listEndYs(group);
  const ys = separateLabels(endYs, fontSize * LABEL_LINE_HEIGHT);
  const shift = clampToInterval(getMiddleValue(endYs) - getMiddleValue(ys), {
    start: area.top - Math.min(...ys),
    end: area.bottom - Math.max(...ys),
  });
  // Curves that end just short of the edge are labelled in the margin, clear of later points.
  const endX = area.right - group.right < MIN_LABELLED_WIDTH ? area.right : group.right;
  return ys.map((y, index) => ({
    kind: 'curve',
    text: `P${group.table.percentiles[index]}`,
    x: endX + LABEL_GAP,
    y: y + shift,
    anchor: 'start',
  }));
}

/** Before a seam, only the outermost curves are labelled, as the percentiles can differ across it. */
function listInnerCurveLabels(group: CurveGroup, { fontSize }: ChartGeometry): ChartLabel[] {
  if (group.right - group.left < MIN_LABELLED_WIDTH) return [];
  const { percentiles } = group.table;
  const endYs = listEndYs(group);
  const label = { kind: 'innerCurve', x: group.right - LABEL_GAP / 2, anchor: 'end' } as const;
  return [
    { ...label, text: `P${Math.min(...percentiles)}`, y: Math.max(...endYs) + fontSize },
    { ...label, text: `P${Math.max(...percentiles)}`, y: Math.min(...endYs) - fontSize / 2 },
  ];
}

/** Names each group beside a seam: the first before its seam, and the others after theirs. */
function listSeamLabels({ curveGroups }: ChartGeometry, y: number): ChartLabel[] {
  if (curveGroups.length < 2) return [];
  return curveGroups.map(({ table, left, right }, index): ChartLabel => {
    const name = getStandardName(table.standard);
    const previousGroup = curveGroups[index - 1];
    if (!previousGroup) return { kind: 'seam', text: name, x: right - LABEL_GAP, y, anchor: 'end' };
    // A seam within one table is the end of age correction.
    const text = previousGroup.table === table ? t`Actual age` : name;
    return { kind: 'seam', text, x: left + LABEL_GAP, y, anchor: 'start' };
  });
}

function listTopLabels(geometry: ChartGeometry): ChartLabel[] {
  const { model, area, fontSize, formatter } = geometry;
  const y = (fontSize * LABEL_LINE_HEIGHT) / 2;
  const unit = UNIT_SYMBOLS[formatter.options.units][model.quantity];
  // Where names collide, that of the older age is kept.
  return [
    { kind: 'unit', text: unit, x: area.left - LABEL_GAP, y, anchor: 'end' },
    ...listSeamLabels(geometry, y).reverse(),
  ];
}

/** Lists the positions around the latest point at which its value may stand, best first. */
function listLatestLabelCandidates({
  latestMarker,
  model,
  fontSize,
  formatter,
}: ChartGeometry): ChartLabel[] {
  if (!latestMarker) return [];
  const { x, y, point } = latestMarker;
  const text = formatter.formatValue(model.quantity, point.value);
  const offset = LATEST_MARKER_CLEARANCE + fontSize / 2;
  return [offset, -offset, 2 * offset, -2 * offset].flatMap((offsetY) =>
    (['middle', 'end', 'start'] as const).map((anchor): ChartLabel => ({
      kind: 'latest',
      text,
      x,
      y: y + offsetY,
      anchor,
    })),
  );
}

/** Lists the labels, leaving out any that would leave the chart or touch a line or an earlier label. */
export function listChartLabels(geometry: ChartGeometry): ChartLabel[] {
  const { area, size, fontSize, curveGroups, xTicks, valueTicks } = geometry;
  const linePositions = traceLines(geometry);
  const labels: ChartLabel[] = [];
  const rectangles: Rectangle[] = [];

  function tryAddLabel(label: ChartLabel): boolean {
    const rectangle = getLabelRectangle(label, fontSize);
    const isInside = rectangle.left >= 0 && rectangle.right <= size.width && rectangle.top >= 0;
    if (!isInside || rectangles.some((other) => areOverlapping(rectangle, other))) return false;
    if (areOverlapping(rectangle, area) && !isClearOf(rectangle, linePositions, LINE_CLEARANCE))
      return false;
    labels.push(label);
    rectangles.push(rectangle);
    return true;
  }

  const axisLabels = [
    ...curveGroups.slice(-1).flatMap((group) => listCurveLabels(group, geometry)),
    ...valueTicks.map(({ text, y }): ChartLabel => ({
      kind: 'valueTick',
      text,
      x: area.left - LABEL_GAP,
      y,
      anchor: 'end',
    })),
    ...xTicks.map(({ text, x }): ChartLabel => ({
      kind: 'xTick',
      text,
      x,
      y: area.bottom + fontSize * 1.3,
      anchor: 'middle',
    })),
    ...listTopLabels(geometry),
  ];
  for (const label of axisLabels) tryAddLabel(label);
  for (const candidate of listLatestLabelCandidates(geometry)) if (tryAddLabel(candidate)) break;
  for (const group of curveGroups.slice(0, -1))
    listInnerCurveLabels(group, geometry).forEach(tryAddLabel);
  return labels;
}
