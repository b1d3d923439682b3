export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function getDistance(first: Position, second: Position): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function createRectangle(left: number, top: number, { width, height }: Size): Rectangle {
  return { left, top, right: left + width, bottom: top + height };
}

/** 0 if `position` lies inside `rectangle`. */
export function getDistanceToRectangle(
  { x, y }: Position,
  { left, right, top, bottom }: Rectangle,
): number {
  return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
}

export function isClearOf(
  rectangle: Rectangle,
  positions: readonly Position[],
  clearance: number,
): boolean {
  return positions.every((position) => getDistanceToRectangle(position, rectangle) >= clearance);
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
