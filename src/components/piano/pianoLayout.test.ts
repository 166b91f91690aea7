import { findNoteAt, layOutPianoKeys } from './pianoLayout';

const keys = layOutPianoKeys(48, 2);

test('a touch on the upper part between C and D plays C#', () => {
  expect(findNoteAt(keys, 0.95 / 14, 0.3)).toBe(49);
});

test('a touch below the black keys plays the white key', () => {
  expect(findNoteAt(keys, 0.95 / 14, 0.8)).toBe(48);
});

test('the rightmost key is the B of the last octave', () => {
  expect(findNoteAt(keys, 0.999, 0.1)).toBe(71);
});

test('a touch beside the piano plays nothing', () => {
  expect(findNoteAt(keys, 1.1, 0.5)).toBeUndefined();
});
