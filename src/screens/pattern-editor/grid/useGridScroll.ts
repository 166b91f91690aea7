import { useEffect, useMemo, useRef } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { wrapNumber } from '../../../core/common/numbers';
import { ROW_COUNT } from '../../../core/mod-format/Module';
import { useStores } from '../../../hooks/useAppStore';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens';
import { getScrollXShowing, type GridMetrics } from './gridMetrics';

export type GridScroll = {
  /** The row under the cursor bar: fractional and not yet wrapped while the user scrolls. */
  scrollRow: SharedValue<number>;
  scrollX: SharedValue<number>;
  /** True from the start of a vertical drag until its momentum ends. */
  isScrolling: SharedValue<boolean>;
};

/** Keeps the scroll offsets, which live on the UI thread, and the editor's cursor in step. */
export function useGridScroll(
  metrics: GridMetrics,
  onScrollingChange: (isScrolling: boolean) => void,
): GridScroll {
  const { editor } = useStores();
  const scrollRow = useSharedValue(editor.getState().cursor.rowIndex);
  const scrollX = useSharedValue(0);
  const isScrolling = useSharedValue(false);
  const isApplyingScroll = useRef(false);

  const moveCursorToRow = useStableCallback((rowIndex: number) => {
    isApplyingScroll.current = true;
    editor.getState().setCursor({ rowIndex });
    isApplyingScroll.current = false;
  });

  // A `moveCursorToRow` call that was already queued can follow the edit that ended the scroll.
  const finishScrolling = useStableCallback(() => {
    onScrollingChange(false);
    if (!isScrolling.get()) scrollRow.set(editor.getState().cursor.rowIndex);
  });

  useAnimatedReaction(
    () => (isScrolling.get() ? wrapNumber(Math.round(scrollRow.get()), ROW_COUNT) : null),
    (rowIndex, previousRowIndex) => {
      if (rowIndex === previousRowIndex) return;
      if (previousRowIndex === null) scheduleOnRN(onScrollingChange, true);
      if (rowIndex === null) scheduleOnRN(finishScrolling);
      else scheduleOnRN(moveCursorToRow, rowIndex);
    },
  );

  useEffect(() => () => onScrollingChange(false), [onScrollingChange]);

  useEffect(() => {
    scrollX.set(getScrollXShowing(metrics, editor.getState().cursor.channelIndex, 0));
    return editor.subscribe(({ cursor }, { cursor: previousCursor }) => {
      if (cursor.rowIndex !== previousCursor.rowIndex && !isApplyingScroll.current) {
        isScrolling.set(false);
        scrollRow.set(cursor.rowIndex);
      }
      if (cursor.channelIndex !== previousCursor.channelIndex) {
        const offset = getScrollXShowing(metrics, cursor.channelIndex, scrollX.get());
        scrollX.set(withTiming(offset, { duration: ANIMATION_DURATION_MS }));
      }
    });
  }, [editor, metrics, scrollRow, scrollX, isScrolling]);

  return useMemo(() => ({ scrollRow, scrollX, isScrolling }), [scrollRow, scrollX, isScrolling]);
}
