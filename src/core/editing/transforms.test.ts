import { buildPattern } from '../../../test/support/buildModule';
import { buildRange, formatPattern } from '../../../test/support/patternText';
import { formatCellEffect } from '../mod-format/formatCell';
import { fillCells } from './fill';
import { interpolateEffects, replaceSampleNumbers, transposeCells } from './transforms';

describe('transpose', () => {
  test('changes only the notes of the range', () => {
    const { pattern } = transposeCells(
      buildPattern({ 0: 'C-2 01 C20 | C-2', 1: '--- -- A01' }),
      buildRange(0, 1),
      13,
    );
    expect(formatPattern(pattern)).toEqual({ 0: 'C#3 01 C20 | C-2', 1: '--- -- A01' });
  });

  test('keeps and counts the notes that would leave the note range', () => {
    const result = transposeCells(buildPattern({ 0: 'B-3', 1: 'A-3' }), buildRange(0, 1), 1);
    expect(formatPattern(result.pattern)).toEqual({ 0: 'B-3', 1: 'A#3' });
    expect(result.skippedNoteCount).toBe(1);
  });

  test('a sample filter includes the notes that inherit the sample', () => {
    const source = buildPattern({ 0: 'C-2 01', 1: 'C-2', 2: 'C-2 02', 3: 'C-2' });
    const { pattern } = transposeCells(source, buildRange(0, 3), 12, 1);
    expect(formatPattern(pattern)).toEqual({ 0: 'C-3 01', 1: 'C-3', 2: 'C-2 02', 3: 'C-2' });
  });
});

describe('interpolate', () => {
  function interpolateBetween(first, last) {
    const source = buildPattern({ 0: `--- -- ${first}`, 4: `--- -- ${last}` });
    const rows = interpolateEffects(source, buildRange(0, 4)).slice(0, 5);
    return rows.map(([cell]) => formatCellEffect(cell)).join(' ');
  }

  test.each([
    ['a parameter linearly', 'C00 C10 C20 C30 C40'],
    ['speed and depth separately', '419 437 455 473 491'],
    ['a volume slide through zero', 'A40 A20 A00 A02 A04'],
    ['the value of an E command', 'E91 E92 E93 E94 E95'],
  ])('fills %s', (_, expected) => {
    expect(interpolateBetween(expected.slice(0, 3), expected.slice(-3))).toBe(expected);
  });

  test.each([
    ['C00', 'A04'],
    ['E91', 'EC4'],
    ['037', '---'],
  ])('refuses to go from %s to %s', (first, last) => {
    expect(() => interpolateBetween(first, last)).toThrow('must hold the same effect');
  });

  test('leaves a channel without matching ends as it is', () => {
    const source = buildPattern({ 0: '--- -- C00', 1: 'C-3 | D-3 -- 301', 2: '--- -- C40' });
    expect(formatPattern(interpolateEffects(source, buildRange(0, 2, 1)))[1]).toBe(
      'C-3 -- C20 | D-3 -- 301',
    );
  });
});

test('changing the sample adds no sample number to a note without one', () => {
  const pattern = replaceSampleNumbers(
    buildPattern({ 0: 'C-3 01', 1: 'D-3' }),
    buildRange(0, 1),
    7,
  );
  expect(formatPattern(pattern)).toEqual({ 0: 'C-3 07', 1: 'D-3' });
});

test.each([
  [{ rowInterval: 3 }, [8, 11, 14]],
  [{ hitCount: 4 }, [8, 10, 12, 14]],
  [{ hitCount: 5 }, [8, 10, 12, 13, 15]],
  [{ hitCount: 20 }, [8, 9, 10, 11, 12, 13, 14, 15]],
])('filling rows 8 to 15 with %j writes rows %j', (rhythm, expected) => {
  const pattern = fillCells(buildPattern({}), buildRange(8, 15), rhythm, {
    note: 60,
    sampleNumber: 1,
  });
  expect(Object.keys(formatPattern(pattern)).map(Number)).toEqual(expected);
});
