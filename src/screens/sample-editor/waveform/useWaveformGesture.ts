import { useRef } from 'react';
import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import { type FrameRange, getRangeLength } from '../../../core/sampling/FrameRange';
import { useActions, useStores } from '../../../hooks/useAppStore';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createHorizontalPan, createTap } from './gestures';
import {
  convertOffsetToX,
  convertXToFraction,
  convertXToOffset,
  createRangeAround,
  type Viewport,
} from './viewport';

type TouchStart = { anchorOffset: number; selection: FrameRange | null };

/** A drag that starts on an edge of the selection moves that edge, so the other one is its anchor. */
function findAnchorOffset(viewport: Viewport, selection: FrameRange | null, x: number): number {
  const touchedOffset = convertXToOffset(viewport, x);
  if (!selection) return touchedOffset;
  const { start, end } = selection;
  const [nearEdge, farEdge] = touchedOffset < (start + end) / 2 ? [start, end] : [end, start];
  const isOnEdge = Math.abs(convertOffsetToX(viewport, nearEdge) - x) <= TOUCH_TARGET_SIZE / 2;
  return isOnEdge ? farEdge : touchedOffset;
}

/** A tap sets the cursor, a drag selects, and two fingers zoom and scroll. */
export function useWaveformGesture(
  viewport: Viewport,
  onVisibleRangeChange: (visibleRange: FrameRange) => void,
): ComposedGesture {
  const { setSelection, clearSelection } = useActions('sampleEditor');
  const { sampleEditor } = useStores();
  const touchStart = useRef<TouchStart>({ anchorOffset: 0, selection: null });
  /** Null until the current touch becomes a pinch, which then suppresses the tap and the pan. */
  const pinchStart = useRef<{ focalOffset: number; visibleLength: number } | null>(null);
  const focalX = useRef(0);

  function trackFocalPoint({ allTouches }: GestureTouchEvent): void {
    if (allTouches.length >= 2) focalX.current = (allTouches[0].x + allTouches[1].x) / 2;
  }

  const tap = createTap('waveform-tap', (x) => {
    const offset = convertXToOffset(viewport, x);
    if (!pinchStart.current) setSelection(offset, offset);
  });

  const pan = createHorizontalPan('waveform-pan')
    .onBegin(({ x }) => {
      const { selection } = sampleEditor.getState();
      touchStart.current = { anchorOffset: findAnchorOffset(viewport, selection, x), selection };
      pinchStart.current = null;
    })
    .onUpdate(({ x }) => {
      if (pinchStart.current) return;
      setSelection(touchStart.current.anchorOffset, convertXToOffset(viewport, x));
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    // The pinch event's own focal point is not relative to the view on every platform.
    .onTouchesDown(trackFocalPoint)
    .onTouchesMove(trackFocalPoint)
    .onStart(() => {
      pinchStart.current = {
        focalOffset: convertXToOffset(viewport, focalX.current),
        visibleLength: getRangeLength(viewport.visibleRange),
      };
      // The first finger often starts a selection before the second one lands.
      const previousSelection = touchStart.current.selection;
      if (previousSelection === sampleEditor.getState().selection) return;
      if (previousSelection) setSelection(previousSelection.start, previousSelection.end);
      else clearSelection();
    })
    .onUpdate(({ scale }) => {
      if (!pinchStart.current) return;
      const { focalOffset, visibleLength } = pinchStart.current;
      const focalFraction = convertXToFraction(viewport, focalX.current);
      onVisibleRangeChange(createRangeAround(focalOffset, visibleLength / scale, focalFraction));
    });

  return Gesture.Simultaneous(pinch, Gesture.Race(pan, tap));
}
