import { useState, type Dispatch, type SetStateAction } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { panWindow, zoomWindow } from '../../chart/ageWindow';
import { findNearestPoint, type ChartGeometry } from '../../chart/geometry';
import type { AgeWindow, ChartPoint } from '../../chart/model';

const PAN_ACTIVATION_DISTANCE = 8;
const TAP_RADIUS = 32;

interface ChartGestureHandlers {
  /** Undefined resets the window. */
  setWindow: Dispatch<SetStateAction<AgeWindow | undefined>>;
  selectPoint(point: ChartPoint | undefined): void;
}

/** Pan and pinch move the age window, a tap selects a point, and a double tap resets. */
export function useChartGesture(
  geometry: ChartGeometry,
  { setWindow, selectPoint }: ChartGestureHandlers,
) {
  const { plot, window, model } = geometry;
  // The pinch event's own focal point is not relative to the view on every platform; touches are.
  const [focalX, setFocalX] = useState(0);
  const plotWidth = plot.right - plot.left;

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
        zoomWindow(current, scaleChange, (focalX - plot.left) / plotWidth, model.bounds),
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
