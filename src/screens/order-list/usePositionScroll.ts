import { useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  useWindowDimensions,
} from 'react-native';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

import { useAppStore } from '../../hooks/useAppStore';
import { useElementSize } from '../../hooks/useElementSize';
import { useStableCallback } from '../../hooks/useStableCallback';
import { POSITION_ROW_HEIGHT } from './PositionRow';

/** The rendered range moves in steps of this many rows, and extends as far beyond the window. */
const OVERSCAN_ROW_COUNT = 6;

type PositionScroll = {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollViewProps: ScrollViewProps;
  isNearViewport: (position: number) => boolean;
};

/** Keeps the current position in view, and tells which rows are close enough to be rendered. */
export function usePositionScroll(isDragging: boolean): PositionScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useRef(0);
  const currentPosition = useAppStore('editor', (editor) => editor.position);
  const [{ height: viewportHeight }, onLayout] = useElementSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [topPosition, setTopPosition] = useState(0);
  const windowRowCount = useWindowDimensions().height / POSITION_ROW_HEIGHT;
  const rowTop = currentPosition * POSITION_ROW_HEIGHT;
  const isRowLaidOut = viewportHeight > 0 && contentHeight >= rowTop + POSITION_ROW_HEIGHT;

  const revealCurrentRow = useStableCallback(() => {
    if (isDragging) return;
    const freeHeight = viewportHeight - POSITION_ROW_HEIGHT;
    const isVisible = rowTop >= scrollOffset.current && rowTop <= scrollOffset.current + freeHeight;
    if (!isVisible) scrollRef.current?.scrollTo({ y: rowTop - freeHeight / 2, animated: false });
  });

  useEffect(() => {
    if (isRowLaidOut) revealCurrentRow();
  }, [isRowLaidOut, currentPosition, revealCurrentRow]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.current = nativeEvent.contentOffset.y;
    const stepCount = Math.round(scrollOffset.current / POSITION_ROW_HEIGHT / OVERSCAN_ROW_COUNT);
    setTopPosition(stepCount * OVERSCAN_ROW_COUNT);
  }

  return {
    scrollRef,
    scrollViewProps: {
      onLayout,
      onScroll: handleScroll,
      onContentSizeChange: (_, height) => setContentHeight(height),
    },
    isNearViewport: (position) =>
      position >= topPosition - OVERSCAN_ROW_COUNT &&
      position <= topPosition + windowRowCount + OVERSCAN_ROW_COUNT,
  };
}
