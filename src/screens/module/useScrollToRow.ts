import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useElementSize } from '../../hooks/useElementSize';
import { useStableCallback } from '../../hooks/useStableCallback';

type ScrollHandlers = Required<
  Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange'>
>;

/**
 * Centers row `rowIndex` when a change of it or of the viewport hides it, unless `isPaused`.
 * Returns the handlers for the scroll view.
 */
export function useScrollToRow(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  rowIndex: number,
  rowHeight: number,
  isPaused = false,
): ScrollHandlers {
  const scrollOffset = useRef(0);
  const [{ height: viewportHeight }, onLayout] = useElementSize();
  const [contentHeight, setContentHeight] = useState(0);
  const rowTop = rowIndex * rowHeight;
  const isRowLaidOut = viewportHeight > 0 && contentHeight > rowTop + rowHeight / 2;

  const scrollToRow = useStableCallback(() => {
    const freeHeight = viewportHeight - rowHeight;
    const isVisible = rowTop >= scrollOffset.current && rowTop <= scrollOffset.current + freeHeight;
    if (isVisible || isPaused) return;
    scrollRef.current?.scrollTo({ y: rowTop - freeHeight / 2, animated: false });
  });

  useEffect(() => {
    if (isRowLaidOut) scrollToRow();
  }, [isRowLaidOut, rowIndex, viewportHeight, scrollToRow]);

  return {
    onLayout,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_, height) => setContentHeight(height),
  };
}
