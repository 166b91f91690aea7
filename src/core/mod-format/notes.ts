import { assertIntegerInRange } from '../common/numbers';
import { MAX_PERIOD, PERIOD_TABLE } from './periodTable';

/** Notes are MIDI numbers. Entry covers C-1..B-3. */
export const MIN_NOTE = 36;
export const MAX_NOTE = 71;
export const SEMITONES_PER_OCTAVE = 12;

/** C-3, which plays a sample at `BASE_SAMPLE_RATE` and so an import at its own pitch. */
export const BASE_NOTE = 60;
export const BASE_SAMPLE_RATE = 16_574;

const NOTE_NAMES = ['C-', 'C#', 'D-', 'D#', 'E-', 'F-', 'F#', 'G-', 'G#', 'A-', 'A#', 'B-'];

export function getNotePeriod(note: number): number {
  assertIntegerInRange('note', note, MIN_NOTE, MAX_NOTE);
  return PERIOD_TABLE[0][note - MIN_NOTE];
}

/** Returns the nearest note. Periods from PC trackers give notes outside C-1..B-3. */
export function getPeriodNote(period: number): number {
  return MIN_NOTE + Math.round(SEMITONES_PER_OCTAVE * Math.log2(MAX_PERIOD / period));
}

/** Shifts `note` by whole octaves until it is in C-1..B-3. */
export function shiftNoteIntoRange(note: number): number {
  let shiftedNote = note;
  while (shiftedNote > MAX_NOTE) shiftedNote -= SEMITONES_PER_OCTAVE;
  while (shiftedNote < MIN_NOTE) shiftedNote += SEMITONES_PER_OCTAVE;
  return shiftedNote;
}

/** Returns the note C of `octave`, 1..3. */
export function getOctaveBaseNote(octave: number): number {
  return MIN_NOTE + (octave - 1) * SEMITONES_PER_OCTAVE;
}

/** Returns three characters, such as `C#3`. An octave outside 0..9 is shown as `?`. */
export function formatNote(note: number): string {
  const octave = Math.floor((note - MIN_NOTE) / SEMITONES_PER_OCTAVE) + 1;
  return NOTE_NAMES[note % SEMITONES_PER_OCTAVE] + (octave >= 0 && octave <= 9 ? octave : '?');
}
