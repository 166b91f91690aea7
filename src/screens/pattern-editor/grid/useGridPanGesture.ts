import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../../../core/common/numbers';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens';
import { convertToPatternPoint, type GridMetrics, HEADER_HEIGHT } from './gridMetrics';
import { findHandleAt } from './selectionHandles';
import type { GridScroll } from './useGridScroll';
import type { GridTouchActions } from './useGridTouchActions';
import { useSharedEditorValue } from './useSharedEditorValue';

export const TOUCH_SLOP = 8;

/** Excludes the channel headers, since on Android gestures pass through transparent buttons. */
export const BODY_HIT_SLOP = { top: -HEADER_HEIGHT };

/** A fling travels as far as its release velocity would carry it in this time. */
const MOMENTUM_SECONDS = 0.2;
const MOMENTUM_DURATION_MS = 600;

type DragMode = 'rows' | 'channels' | 'selection';

/** A drag scrolls along its first direction, or moves the selection handle that it started on. */
export function useGridPanGesture(
  metrics: GridMetrics,
  scroll: GridScroll,
  actions: GridTouchActions,
): PanGesture {
  const selection = useSharedEditorValue('selection');
  const dragMode = useSharedValue<DragMode>('rows');
  const touchStart = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    const { scrollRow, scrollX, isScrolling } = scroll;
    const { startSelectionDrag, moveSelectionDrag, endSelectionDrag } = actions;

    function flingRows(velocity: number): void {
      'worklet';
      const rowCount = (velocity * MOMENTUM_SECONDS) / metrics.rowHeight;
      const duration = Math.abs(rowCount) > 1 ? MOMENTUM_DURATION_MS : ANIMATION_DURATION_MS;
      // The cursor follows the animation's frames, which reduced motion would skip.
      const config = {
        duration,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      };
      scrollRow.set(
        withTiming(Math.round(scrollRow.get() - rowCount), config, (isFinished) => {
          if (isFinished) isScrolling.set(false);
        }),
      );
    }

    function flingChannels(velocity: number): void {
      'worklet';
      const channelIndex = Math.round(
        (scrollX.get() - velocity * MOMENTUM_SECONDS) / metrics.channelWidth,
      );
      const offset = clampNumber(channelIndex * metrics.channelWidth, 0, metrics.maxScrollX);
      scrollX.set(
        withTiming(offset, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
      );
    }

    return Gesture.Pan()
      .withTestId('pattern-pan')
      .hitSlop(BODY_HIT_SLOP)
      .minDistance(TOUCH_SLOP)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        touchStart.set({ x, y });
        cancelAnimation(scrollRow);
      })
      .onStart(({ x, y }) => {
        const start = touchStart.get();
        const handle = findHandleAt(
          metrics,
          selection.get(),
          convertToPatternPoint(metrics, start, scrollX.get(), scrollRow.get()),
        );
        if (handle) {
          dragMode.set('selection');
          scheduleOnRN(startSelectionDrag, start);
        } else {
          const isHorizontal =
            metrics.maxScrollX > 0 && Math.abs(x - start.x) > Math.abs(y - start.y);
          dragMode.set(isHorizontal ? 'channels' : 'rows');
        }
      })
      .onChange(({ x, y, changeX, changeY }) => {
        if (dragMode.get() === 'selection') {
          scheduleOnRN(moveSelectionDrag, { x, y });
        } else if (dragMode.get() === 'channels') {
          scrollX.set(clampNumber(scrollX.get() - changeX, 0, metrics.maxScrollX));
        } else {
          isScrolling.set(true);
          scrollRow.set(scrollRow.get() - changeY / metrics.rowHeight);
        }
      })
      .onFinalize(({ velocityX, velocityY }, wasActive) => {
        if (dragMode.get() === 'selection') scheduleOnRN(endSelectionDrag);
        if (dragMode.get() === 'channels') flingChannels(velocityX);
        if (isScrolling.get()) flingRows(wasActive && dragMode.get() === 'rows' ? velocityY : 0);
        dragMode.set('rows');
      });
  }, [metrics, scroll, actions, selection, dragMode, touchStart]);
}
