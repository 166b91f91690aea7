import { useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  useWindowDimensions,
} from 'react-native';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

import { useAppStore } from '../../hooks/useAppStore';
import { useScrollToRow } from '../module/useScrollToRow';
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
  const currentPosition = useAppStore('editor', (editor) => editor.position);
  const handlers = useScrollToRow(scrollRef, currentPosition, POSITION_ROW_HEIGHT, isDragging);
  const [topPosition, setTopPosition] = useState(0);
  const windowRowCount = useWindowDimensions().height / POSITION_ROW_HEIGHT;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    handlers.onScroll(event);
    const rowOffset = event.nativeEvent.contentOffset.y / POSITION_ROW_HEIGHT;
    setTopPosition(Math.round(rowOffset / OVERSCAN_ROW_COUNT) * OVERSCAN_ROW_COUNT);
  }

  return {
    scrollRef,
    scrollViewProps: { ...handlers, onScroll: handleScroll },
    isNearViewport: (position) =>
      position >= topPosition - OVERSCAN_ROW_COUNT &&
      position <= topPosition + windowRowCount + OVERSCAN_ROW_COUNT,
  };
}
