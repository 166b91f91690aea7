// Measures the real screens under the test renderer for bench/suites/screens.report.ts.
// It asserts only that each interaction had its effect, and is not part of `npm test`.

import { Console } from 'node:console';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../dev/createFakeServices';
import { seedLargeLibrary } from '../../dev/scenarios/demoLibrary';
import { createNeonHarbour } from '../../src/core/presets/neonHarbour';
import { loadGridTypeface } from '../support/gridTypeface';
import { storeModule } from '../support/library';
import { getCursor, layOutGrid, scrollRows } from '../support/patternEditor';
import {
  advanceFrames,
  advanceTime,
  countCommits,
  performAccessibilityAction,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../support/renderApp';

// FlashList measures native views; these sizes give it a tablet's list of 72 pt rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 1000, height: 500 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 72 }),
  };
});

const STEP_COUNT = 20;
const figuresByName = {};

async function measureInteraction(name, interact) {
  const usageBefore = process.cpuUsage();
  const commitCount = await countCommits(interact);
  const cpuMs = Math.round(process.cpuUsage(usageBefore).user / 1000);
  figuresByName[name] = { 'React commits': commitCount, 'CPU ms': cpuMs };
}

async function repeatSteps(performStep) {
  for (let step = 1; step <= STEP_COUNT; step++) {
    await performStep(step);
    await advanceTime(16);
  }
}

async function profilePatternEditor() {
  const row = screen.getByRole('button', { name: 'Neon Harbour' });
  await measureInteraction('Open an 8-channel module', async () => {
    fireEvent.press(row);
    await advanceTime(0);
    await layOutGrid();
  });
  await pressButton('Position 03, pattern 03');
  await pressButton('Play song');
  await advanceFrames(500);
  await measureInteraction('Follow 2 s of playback, with scopes', () => advanceFrames(2000));
  await measureInteraction('Fling over 30 rows (0.7 s)', () => scrollRows(1, 3500));

  await pressControl('switch', 'Record');
  const key = screen.getByLabelText('E-3');
  await measureInteraction(`Type ${STEP_COUNT} notes`, () =>
    repeatSteps(() => performAccessibilityAction(key, 'activate')),
  );
  await performAccessibilityAction(getCursor(), 'decrement');
  expect(getCursor()).toHaveAccessibilityValue({ text: /E-3/ });

  await advanceFrames(1000);
  const chip = screen.getByLabelText('Position 06, pattern 05');
  await measureInteraction('Change pattern', () => fireEvent.press(chip));
}

async function measureDrag(targetName, testId) {
  const { handlerTag } = getByGestureTestId(testId);
  const emitEvent = (name, event) =>
    act(() => DeviceEventEmitter.emit(name, { handlerTag, state: State.ACTIVE, ...event }));
  emitEvent('onGestureHandlerStateChange', { oldState: State.BEGAN, translationX: 0 });
  await measureInteraction(`Drag ${targetName} for ${STEP_COUNT} frames`, () =>
    repeatSteps((step) =>
      emitEvent('onGestureHandlerEvent', { x: 400 - 4 * step, translationX: -4 * step }),
    ),
  );
  // Keeps the autosave out of the next measurement.
  await advanceFrames(1000);
}

async function profileSampleEditor() {
  await pressControl('radio', '07 Choir pad');
  await pressTab('Samples');
  fireEvent(screen.getByLabelText('Waveform'), 'layout', {
    nativeEvent: { layout: { width: 820, height: 300 } },
  });
  await advanceFrames(100);
  await measureDrag('a loop handle', 'loop-end-pan');
  expect(screen.getByRole('button', { name: 'Undo sample edit' })).toBeEnabled();
  await measureDrag('a selection', 'waveform-pan');
  expect(screen.queryByText(/Drag to select/)).toBeNull();

  const slider = screen.getByLabelText('Volume');
  await measureInteraction(`Drag the volume for ${STEP_COUNT} frames`, () =>
    repeatSteps((step) => fireEvent(slider, 'valueChange', step)),
  );
  expect(screen.getByText(new RegExp(`Vol ${STEP_COUNT}`))).toBeOnTheScreen();
}

async function profileLibraryScroll() {
  await pressButton('Back');
  await advanceFrames(1000);
  const list = screen.UNSAFE_getByType(ScrollView);
  const sizes = {
    contentSize: { width: 1000, height: 72_000 },
    layoutMeasurement: { width: 1000, height: 500 },
  };
  await measureInteraction(`Scroll the Library by ${STEP_COUNT} rows`, () =>
    repeatSteps((step) =>
      fireEvent.scroll(list, { nativeEvent: { ...sizes, contentOffset: { x: 0, y: 72 * step } } }),
    ),
  );
  expect(screen.queryByRole('button', { name: 'Options for Neon Harbour' })).toBeNull();
}

test.each(['warm-up', 'measured'])('%s run', async () => {
  const window = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  loadGridTypeface();
  const services = createFakeServices();
  await seedLargeLibrary(services.fileStorage);
  await storeModule(services, createNeonHarbour());
  // The first start builds the Library index.
  await renderApp(services);
  await advanceTime(10_000);
  screen.unmount();

  await measureInteraction('Start with 1,000 modules', () => renderApp(services));
  await profilePatternEditor();
  await profileSampleEditor();
  await profileLibraryScroll();
});

afterAll(() => new Console(process.stdout).table(figuresByName));
