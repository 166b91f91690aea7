import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { computeGridMetrics } from '../../src/screens/pattern-editor/grid/gridMetrics';
import { advanceFrames, advanceTime, performAccessibilityAction, pressButton } from './renderApp';

const GRID_SIZE = { width: 720, height: 480 };
export const GRID_METRICS = computeGridMetrics(GRID_SIZE, 4, 1);

/** The test renderer has no layout pass, and the grid appears only after one. */
export async function layOutGrid() {
  const grid = await screen.findByTestId('pattern-grid');
  fireEvent(grid, 'layout', { nativeEvent: { layout: GRID_SIZE } });
  await advanceTime(0);
}

export function getCursor() {
  return screen.getByLabelText(/^Pattern, 64 rows/);
}

/** `actionName` is a screen reader action of the grid, such as `nextChannel`. */
export async function moveCursor(actionName, count = 1) {
  for (let step = 0; step < count; step++)
    await performAccessibilityAction(getCursor(), actionName);
}

/** Drags the pattern up by `rowCount` rows and releases it at `velocity` points per second. */
export async function scrollRows(rowCount, velocity = 0) {
  const translationY = -rowCount * GRID_METRICS.rowHeight;
  act(() => {
    fireGestureHandler(getByGestureTestId('pattern-pan'), [
      { state: State.BEGAN, x: 100, y: 300, translationY: 0 },
      { state: State.ACTIVE, x: 100, y: 290, translationY: 0 },
      { translationY },
      { state: State.END, translationY, velocityY: -velocity },
    ]);
  });
  await advanceFrames(700);
}

export async function pressMenuTool(name) {
  await pressButton('Menu');
  await pressButton(name);
}
