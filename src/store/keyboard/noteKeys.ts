import { getOctaveBaseNote, MAX_NOTE, SEMITONES_PER_OCTAVE } from '../../core/mod-format/notes';

/** Above this octave the upper row would have no notes. */
export const MAX_KEYBOARD_OCTAVE = 2;

/** The physical keys of consecutive semitones, from C. The upper row is an octave higher. */
export const LOWER_ROW_CODES =
  'KeyZ KeyS KeyX KeyD KeyC KeyV KeyG KeyB KeyH KeyN KeyJ KeyM Comma KeyL Period Semicolon Slash'.split(
    ' ',
  );
export const UPPER_ROW_CODES = [
  ...'KeyQ Digit2 KeyW Digit3 KeyE KeyR Digit5 KeyT Digit6 KeyY Digit7 KeyU'.split(' '),
  ...'KeyI Digit9 KeyO Digit0 KeyP BracketLeft Equal BracketRight'.split(' '),
];

const SEMITONE_BY_CODE = new Map([
  ...LOWER_ROW_CODES.map((code, index) => [code, index] as const),
  ...UPPER_ROW_CODES.map((code, index) => [code, SEMITONES_PER_OCTAVE + index] as const),
]);

export const NOTE_KEY_CODES = [...SEMITONE_BY_CODE.keys()];

/** Returns undefined for a key without a note and for a note above B-3. */
export function getKeyNote(code: string, octave: number): number | undefined {
  const semitone = SEMITONE_BY_CODE.get(code);
  if (semitone === undefined) return undefined;
  const note = getOctaveBaseNote(Math.min(octave, MAX_KEYBOARD_OCTAVE)) + semitone;
  return note <= MAX_NOTE ? note : undefined;
}
