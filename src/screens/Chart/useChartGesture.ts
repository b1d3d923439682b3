import { useState, type Dispatch, type SetStateAction } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ChartGeometry } from '../../chart/geometry';
import type { ChartPoint } from '../../chart/model';
import { findNearestPoint } from '../../chart/plot';
import { panWindow, zoomWindow } from '../../chart/window';
import type { Interval } from '../../growth/interval';

const PAN_ACTIVATION_DISTANCE = 8;
const TAP_RADIUS = 32;

interface ChartGestureHandlers {
  /** Undefined resets the window. */
  setWindow: Dispatch<SetStateAction<Interval | undefined>>;
  selectPoint(point: ChartPoint | undefined): void;
}

/** Pan and pinch move the window, a tap selects a point, and a double tap resets. */
export function useChartGesture(
  geometry: ChartGeometry,
  { setWindow, selectPoint }: ChartGestureHandlers,
) {
  const { area, window, model } = geometry;
  // The pinch event's own focal point is not relative to the view on every platform; touches are.
  const [focalX, setFocalX] = useState(0);
  const plotWidth = area.right - area.left;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) =>
      setWindow((current = window) => panWindow(current, -changeX / plotWidth, model.bounds)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second) setFocalX((first.x + second.x) / 2);
    })
    .onChange(({ scaleChange }) =>
      setWindow((current = window) =>
        zoomWindow(current, scaleChange, (focalX - area.left) / plotWidth, model.bounds),
      ),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart((position) => selectPoint(findNearestPoint(geometry, position, TAP_RADIUS)));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(300)
    .maxDistance(TAP_RADIUS / 2)
    .onStart(() => setWindow(undefined));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Simultaneous(tap, doubleTap));
}
