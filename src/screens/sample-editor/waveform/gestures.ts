// These gestures run on the JavaScript thread, because each step changes a store or the path.

import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;

/** Leaves vertical drags to a surrounding scroll view, and two fingers to a pinch. */
export function createHorizontalPan(testId: string): PanGesture {
  return Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]);
}

export function createTap(testId: string, onTap: (x: number) => void): TapGesture {
  return Gesture.Tap()
    .withTestId(testId)
    .runOnJS(true)
    .maxDistance(2 * ACTIVATION_DISTANCE)
    .onStart(({ x }) => onTap(x));
}
