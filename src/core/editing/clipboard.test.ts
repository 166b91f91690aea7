import { buildPattern } from '../../../test/support/buildModule';
import { buildRange, formatPattern } from '../../../test/support/patternText';
import { createTrackRange } from './cellRange';
import { clearCells, copyCells, pasteCells } from './clipboard';

function pasteAt(pattern, item, rowIndex, channelIndex, mode = 'overwrite') {
  return formatPattern(pasteCells(pattern, item, { rowIndex, channelIndex }, mode));
}

const EMPTY_PATTERN = buildPattern({});

test.each([
  ['rows', buildRange(0, 7, 3)],
  ['track', createTrackRange(1)],
  ['pattern', createTrackRange(0, 3)],
])('a copy records that it holds %s', (kind, range) => {
  expect(copyCells(EMPTY_PATTERN, range).kind).toBe(kind);
});

test('paste starts at the cursor row and channel', () => {
  const item = copyCells(buildPattern({ 0: 'C-3 01 C40' }), createTrackRange(0));
  expect(pasteAt(EMPTY_PATTERN, item, 8, 1)).toEqual({ 8: '| C-3 01 C40' });
});

test('paste is clipped at row 63 and does not wrap', () => {
  const item = copyCells(buildPattern({ 0: 'C-3', 1: 'D-3', 2: 'E-3' }), buildRange(0, 2));
  expect(pasteAt(EMPTY_PATTERN, item, 62, 0)).toEqual({ 62: 'C-3', 63: 'D-3' });
});

test('tracks pasted into a module with fewer channels lose the extra data', () => {
  const source = buildPattern({ 0: 'C-1 | D-1 | E-1 | F-1 | G-1 | A-1' }, 8);
  const item = copyCells(source, createTrackRange(0, 5));
  expect(pasteAt(EMPTY_PATTERN, item, 0, 1)).toEqual({ 0: '| C-1 | D-1 | E-1' });
});

test('a pasted pattern keeps its channels wherever the cursor is', () => {
  const item = copyCells(buildPattern({ 0: 'C-1 | D-1' }), createTrackRange(0, 3));
  expect(pasteAt(EMPTY_PATTERN, item, 0, 3)).toEqual({ 0: 'C-1 | D-1' });
});

test('a narrower pattern leaves the other channels as they are', () => {
  const item = copyCells(buildPattern({ 0: 'C-1' }), createTrackRange(0, 3));
  const target = buildPattern({ 0: 'B-3 | B-3 | | | G-2' }, 6);
  expect(pasteAt(target, item, 0, 0)).toEqual({ 0: 'C-1 | | | | G-2' });
});

test('paste overwrites with empty cells too', () => {
  const item = copyCells(EMPTY_PATTERN, buildRange(0, 0));
  expect(pasteAt(buildPattern({ 0: 'C-3 01 C40' }), item, 0, 0)).toEqual({});
});

test('mix-paste merges note, sample number and effect separately', () => {
  const item = copyCells(
    buildPattern({ 0: 'E-3', 1: '--- 05', 2: '--- -- 037' }),
    buildRange(0, 2),
  );
  const target = buildPattern({ 0: 'C-3 01 C40', 1: 'C-3 01 C40', 2: 'C-3 01 C40' });
  expect(pasteAt(target, item, 0, 0, 'mix')).toEqual({
    0: 'E-3 01 C40',
    1: 'C-3 05 C40',
    2: 'C-3 01 037',
  });
});

test('an edit shares the rows that it does not change', () => {
  const pattern = buildPattern({ 0: 'C-3', 1: '| D-3' });
  expect(clearCells(pattern, createTrackRange(0))[1]).toBe(pattern[1]);
});
