import { useRef } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { type FrameRange, getRangeLength } from '../../../core/sampling/FrameRange';
import { useActions } from '../../../hooks/useAppStore';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createHorizontalPan, createTap } from './gestures';
import {
  convertOffsetToX,
  convertXToFraction,
  convertXToOffset,
  createRangeAround,
  type Viewport,
} from './viewport';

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
  selection: FrameRange | null,
  onVisibleRangeChange: (visibleRange: FrameRange) => void,
): ComposedGesture {
  const { setSelection } = useActions('sampleEditor');
  const anchorOffset = useRef(0);
  const pinchStart = useRef({ focalOffset: 0, visibleLength: 0 });

  const tap = createTap('waveform-tap', (x) => {
    const offset = convertXToOffset(viewport, x);
    setSelection(offset, offset);
  });

  const pan = createHorizontalPan('waveform-pan')
    .onBegin(({ x }) => {
      anchorOffset.current = findAnchorOffset(viewport, selection, x);
    })
    .onUpdate(({ x }) => setSelection(anchorOffset.current, convertXToOffset(viewport, x)));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX }) => {
      pinchStart.current = {
        focalOffset: convertXToOffset(viewport, focalX),
        visibleLength: getRangeLength(viewport.visibleRange),
      };
    })
    .onUpdate(({ focalX, scale, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const { focalOffset, visibleLength } = pinchStart.current;
      const focalFraction = convertXToFraction(viewport, focalX);
      onVisibleRangeChange(createRangeAround(focalOffset, visibleLength / scale, focalFraction));
    });

  return Gesture.Race(pinch, pan, tap);
}
