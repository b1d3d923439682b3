import type { Locator, Page } from '@playwright/test';

export interface Position {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Position> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each of `paths` at the same time, with real touch events. */
export async function dragFingers(page: Page, paths: [Position, Position][], stepCount = 12) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function swipeHorizontally(locator: Locator, distance: number, stepCount?: number) {
  const { x, y } = await getCenter(locator);
  await dragFingers(
    locator.page(),
    [
      [
        { x: x - distance / 2, y },
        { x: x + distance / 2, y },
      ],
    ],
    stepCount,
  );
}

export async function pinchAt(
  page: Page,
  { x, y }: Position,
  startGap: number,
  endGap: number,
  stepCount?: number,
) {
  const paths = [-0.5, 0.5].map((side): [Position, Position] => [
    { x: x + side * startGap, y },
    { x: x + side * endGap, y },
  ]);
  await dragFingers(page, paths, stepCount);
}
