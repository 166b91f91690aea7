import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../dev/createFakeServices';
import { AppContext } from '../../src/hooks/useAppStore';
import { PatternGrid } from '../../src/screens/pattern-editor/grid/PatternGrid';
import { createStores } from '../../src/store/createStores';
import { buildModule } from '../support/buildModule';
import { loadGridTypeface } from '../support/gridTypeface';
import { GRID_METRICS, layOutGrid } from '../support/patternEditor';
import { advanceFrames, advanceTime } from '../support/renderApp';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

let stores;
let view;
let onScrollingChange;

beforeEach(async () => {
  loadGridTypeface();
  const services = createFakeServices();
  stores = createStores(services);
  await advanceTime(0);
  stores.document.getState().openDocument('first', buildModule({ patterns: [{}, {}] }));
  onScrollingChange = jest.fn();
  view = render(
    <AppContext value={{ services, stores }}>
      <GestureHandlerRootView>
        <PatternGrid onScrollingChange={onScrollingChange} />
      </GestureHandlerRootView>
    </AppContext>,
  );
  await layOutGrid();
});

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceFrames(50);
}

function pinchGrid(scale) {
  return fireGesture('pattern-pinch', [{ scale: 1 }, { scale: 1 }, { scale }]);
}

test('a second pinch continues from the size that the first one set', async () => {
  await pinchGrid(1.2);
  await pinchGrid(1.25);
  expect(stores.settings.getState().gridZoom).toBe(1.5);
});

test('a module that lacks the visible pattern can replace the open one', () => {
  act(() => stores.editor.getState().selectPosition(1));
  act(() => stores.document.getState().openDocument('second', buildModule()));
  expect(stores.editor.getState().patternIndex).toBe(0);
});

test('unmounting during a fling reports the end of scrolling', async () => {
  await fireGesture('pattern-pan', [
    { state: State.BEGAN, translationY: 0 },
    { state: State.ACTIVE, translationY: 0 },
    { translationY: -50 },
    { state: State.END, translationY: -50, velocityY: -4000 },
  ]);
  view.unmount();
  expect(onScrollingChange.mock.calls).toEqual([[true], [false]]);
});

test.each(['pattern-tap', 'pattern-pan', 'pattern-selection'])(
  '%s leaves the channel headers to their buttons',
  (testId) => {
    expect(getByGestureTestId(testId).config.hitSlop).toEqual({ top: -GRID_METRICS.headerHeight });
  },
);
