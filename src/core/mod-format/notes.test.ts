import { createRange } from '../common/numbers';
import { formatNote, getNotePeriod, getPeriodNote, MIN_NOTE, shiftNoteIntoRange } from './notes';

test('MIDI note 60 is C-3 with period 214', () => {
  expect([formatNote(60), getNotePeriod(60)]).toEqual(['C-3', 214]);
});

test('each table period maps back to its note', () => {
  const notes = createRange(36).map((index) => MIN_NOTE + index);
  expect(notes.map(getNotePeriod).map(getPeriodNote)).toEqual(notes);
});

test.each([
  [1712, 'C-0'],
  [907, 'B-0'],
  [679, 'E-1'],
  [57, 'B-4'],
  [3424, 'C-?'],
])('period %i outside the table is shown as %s', (period, noteName) => {
  expect(formatNote(getPeriodNote(period))).toBe(noteName);
});

test.each([
  [83, 71],
  [72, 60],
  [11, 47],
])('note %i shifts into range as %i', (note, expectedNote) => {
  expect(shiftNoteIntoRange(note)).toBe(expectedNote);
});
