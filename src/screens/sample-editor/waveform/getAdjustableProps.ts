import type { ViewProps } from 'react-native';

import { formatInteger } from '../../../core/common/formatting';
import { getRangeLength, OFFSET_STEP, roundToEven } from '../../../core/sampling/FrameRange';
import type { Viewport } from './viewport';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the visible range in this many steps, so zooming in refines them. */
const STEP_COUNT = 50;

/** Returns the props of a view through which a screen reader moves `offset`. */
export function getAdjustableProps(
  offset: number,
  { visibleRange }: Viewport,
  onChange: (offset: number) => void,
): ViewProps {
  const step = Math.max(roundToEven(getRangeLength(visibleRange) / STEP_COUNT), OFFSET_STEP);
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-valuetext': formatInteger(offset),
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onChange(offset + (nativeEvent.actionName === 'increment' ? step : -step)),
  };
}
