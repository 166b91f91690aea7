import {
  computeGridMetrics,
  convertToPatternPoint,
  findFieldAt,
  getScrollXShowing,
  wrapScrollRow,
} from './gridMetrics';

const TABLET_GRID = { width: 940, height: 490 };
const PHONE_GRID = { width: 364, height: 380 };

function countVisibleChannels({ width, gutterWidth, channelWidth }) {
  return Math.round((width - gutterWidth) / channelWidth);
}

test.each([
  ['a tablet', TABLET_GRID, 8],
  ['a phone', PHONE_GRID, 4],
  ['a small phone', { width: 334, height: 240 }, 4],
])('%s shows its channels whole', (_, size, expectedCount) => {
  expect(countVisibleChannels(computeGridMetrics(size, 8, 1))).toBe(expectedCount);
});

test('zooming in shows fewer channels', () => {
  expect(countVisibleChannels(computeGridMetrics(PHONE_GRID, 8, 1.5))).toBe(2);
});

test.each([
  [0.2, 'note'],
  [0.5, 'sample'],
  [0.8, 'effect'],
])('a point at %d of a channel is in the %s field', (fraction, field) => {
  const metrics = computeGridMetrics(TABLET_GRID, 8, 1);
  const point = { x: (2 + fraction) * metrics.channelWidth, y: 5.5 * metrics.rowHeight };
  expect(findFieldAt(metrics, point)).toEqual({ rowIndex: 5, channelIndex: 2, field });
});

test('a point in the view accounts for both scroll offsets', () => {
  const metrics = computeGridMetrics(PHONE_GRID, 8, 1);
  const viewPoint = { x: metrics.gutterWidth + 1, y: metrics.cursorRowTop + 1 };
  const point = convertToPatternPoint(metrics, viewPoint, metrics.maxScrollX, 20);
  expect(findFieldAt(metrics, point)).toMatchObject({ rowIndex: 20, channelIndex: 4 });
});

test('scrolls just far enough to show a hidden channel', () => {
  const metrics = computeGridMetrics(PHONE_GRID, 8, 1);
  expect(getScrollXShowing(metrics, 6, 0)).toBeCloseTo(3 * metrics.channelWidth);
});

test.each([
  [64, 0],
  [-1, 63],
])('scroll row %i wraps to %i', (scrollRow, expectedRow) => {
  expect(wrapScrollRow(scrollRow)).toBe(expectedRow);
});
