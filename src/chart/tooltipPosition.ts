import type { ChartGeometry } from './geometry';
import { traceLines } from './plot';
import {
  createRectangle,
  getDistanceToRectangle,
  isClearOf,
  type Position,
  type Rectangle,
  type Size,
} from './rectangles';

const TOOLTIP_MARGIN = 4;
const LINE_CLEARANCE = 16;
const SEARCH_STEP = 8;

/**
 * Finds the position nearest to `anchor` at which a tooltip of `size` is clear of the lines. On a
 * crowded chart, that is above the highest point.
 */
export function positionTooltip(geometry: ChartGeometry, anchor: Position, size: Size): Rectangle {
  const linePositions = traceLines(geometry);
  const maxLeft = geometry.size.width - size.width - TOOLTIP_MARGIN;
  const candidates: Rectangle[] = [];
  for (let top = 0; top + size.height <= geometry.size.height; top += SEARCH_STEP) {
    for (let left = maxLeft; left >= 0; left -= SEARCH_STEP)
      candidates.push(createRectangle(left, top, size));
  }
  const nearest = candidates
    .map((rectangle) => ({ rectangle, distance: getDistanceToRectangle(anchor, rectangle) }))
    .sort((first, second) => first.distance - second.distance)
    .find(({ rectangle }) => isClearOf(rectangle, linePositions, LINE_CLEARANCE));
  if (nearest) return nearest.rectangle;

  const highestY = Math.min(...linePositions.map(({ y }) => y));
  return createRectangle(TOOLTIP_MARGIN, highestY - LINE_CLEARANCE - size.height, size);
}
