import { formatNote } from '../mod-format/notes';
import { getChordNotes } from './autoChord';

function formatChord(rootNote, type, spreadChannels, enabled = true) {
  return getChordNotes(rootNote, { enabled, type, spreadChannels }).map(formatNote).join(' ');
}

test.each([
  ['major', 2, 'C-2 E-2'],
  ['major', 3, 'C-2 E-2 G-2'],
  ['major', 4, 'C-2 E-2 G-2 C-3'],
  ['minor', 3, 'C-2 D#2 G-2'],
  ['sus4', 3, 'C-2 F-2 G-2'],
  ['7th', 3, 'C-2 E-2 A#2'],
  ['7th', 4, 'C-2 E-2 G-2 A#2'],
])('a %s chord on %i channels is %s', (type, spreadChannels, expected) => {
  expect(formatChord(48, type, spreadChannels)).toBe(expected);
});

test('a chord note above B-3 is shifted down an octave', () => {
  expect(formatChord(69, 'major', 3)).toBe('A-3 C#3 E-3');
});

test('gives the root alone while auto-chord is off', () => {
  expect(formatChord(48, 'major', 3, false)).toBe('C-2');
});
