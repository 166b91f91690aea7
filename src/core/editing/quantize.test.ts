import { buildModule } from '../../../test/support/buildModule';
import { quantizeRow } from './quantize';

const MODULE = buildModule({ patterns: [{}, { 47: '--- -- D16' }, {}] });

function quantizeAt({ position = 0, rowIndex, tick = 0 }, rowCount, isPatternLoop = false) {
  const audible = { position, patternIndex: position, rowIndex, tick, speed: 6, bpm: 125 };
  return quantizeRow(MODULE, audible, rowCount, isPatternLoop);
}

test.each([
  [0, 5, 5, 5],
  [1, 5, 3, 5],
  [1, 5, 4, 6],
  [4, 5, 5, 4],
  [4, 6, 0, 8],
])(
  'quantizing to %i rows takes row %i, tick %i to row %i',
  (rowCount, rowIndex, tick, expected) => {
    expect(quantizeAt({ rowIndex, tick }, rowCount).rowIndex).toBe(expected);
  },
);

test('a note that rounds past row 63 goes to the next position', () => {
  expect(quantizeAt({ rowIndex: 62 }, 4)).toMatchObject({ patternIndex: 1, rowIndex: 0 });
});

test('a note that rounds past row 63 stays in a looped pattern', () => {
  expect(quantizeAt({ rowIndex: 62 }, 4, true)).toMatchObject({ patternIndex: 0, rowIndex: 0 });
});

test('a note that rounds past a pattern break goes to the row that plays next', () => {
  expect(quantizeAt({ position: 1, rowIndex: 46 }, 4)).toMatchObject({
    patternIndex: 2,
    rowIndex: 16,
  });
});
