import { createWaveformPath } from './createWaveformPath';
import { describeSelection } from './describeSelection';
import { HANDLE_WIDTH, layOutLoopHandles } from './layOutLoopHandles';
import { createRangeAround, fitRange } from './viewport';

/** One point per byte, with byte 0 at x = 20. */
const viewport = { visibleRange: { start: 0, end: 1000 }, width: 1040 };

test('zooming stops at 16 bytes and keeps the focal byte in position', () => {
  expect(createRangeAround(100, 2, 0.25)).toEqual({ start: 96, end: 112 });
});

test.each([
  ['before the start', { start: -30, end: 70 }, { start: 0, end: 100 }],
  ['past the end', { start: 950, end: 1050 }, { start: 900, end: 1000 }],
  ['longer than the sample', { start: 500, end: 2500 }, { start: 0, end: 1000 }],
])('a visible range %s is fitted into the sample', (_, range, expectedRange) => {
  expect(fitRange(range, 1000)).toEqual(expectedRange);
});

test('distant loop handles share a row', () => {
  const { start, end } = layOutLoopHandles(viewport, { start: 100, end: 900 });
  expect(end.top).toBe(start.top);
});

test('the handles of a 4-byte loop are a touch target apart', () => {
  const { start, end } = layOutLoopHandles(viewport, { start: 500, end: 504 });
  expect(end.top - start.top).toBe(44);
});

test('a handle at the end of the sample stays inside the view', () => {
  const { start } = layOutLoopHandles(viewport, { start: 996, end: 1000 });
  expect(start.left + HANDLE_WIDTH).toBe(viewport.width);
});

test('a bar spans the minimum and maximum of its bytes', () => {
  const data = Int8Array.of(0, 64, -128, 0, 1, 2, 3, 4);
  const { path } = createWaveformPath(data, { visibleRange: { start: 0, end: 8 }, width: 43 }, 100);
  expect(path).toBe('M20.0 30.0V90.0');
});

test('the deepest zoom draws one step per byte', () => {
  const { path } = createWaveformPath(
    Int8Array.of(64, -128),
    { visibleRange: { start: 0, end: 2 }, width: 140 },
    100,
  );
  expect(path).toBe('M20.0 30.0V30.0H70.0V90.0H120.0');
});

test('the cursor shows its sample offset effect', () => {
  expect(describeSelection({ start: 4100, end: 4100 })).toBe('Cursor at 4,100 · Effect 910');
});
