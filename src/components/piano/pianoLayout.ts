import { createRange } from '../../core/common/numbers';
import { SEMITONES_PER_OCTAVE } from '../../core/mod-format/notes';

const WHITE_KEYS_PER_OCTAVE = 7;
const BLACK_KEY_WIDTH = 0.68;

/** As a fraction of the piano's height. */
export const BLACK_KEY_HEIGHT = 0.59;

/** The centre of each semitone's key, in white key widths. A black key sits on a boundary. */
const KEY_CENTERS = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];

/** `left` and `width` are fractions of the piano's width. */
export type PianoKeyLayout = { note: number; isBlack: boolean; left: number; width: number };

/** `firstNote` must be a C. */
export function layOutPianoKeys(firstNote: number, octaveCount: number): PianoKeyLayout[] {
  const whiteKeyCount = octaveCount * WHITE_KEYS_PER_OCTAVE;
  return createRange(octaveCount * SEMITONES_PER_OCTAVE).map((index) => {
    const octaveIndex = Math.floor(index / SEMITONES_PER_OCTAVE);
    const center = octaveIndex * WHITE_KEYS_PER_OCTAVE + KEY_CENTERS[index % SEMITONES_PER_OCTAVE];
    const isBlack = Number.isInteger(center);
    const width = isBlack ? BLACK_KEY_WIDTH : 1;
    return {
      note: firstNote + index,
      isBlack,
      left: (center - width / 2) / whiteKeyCount,
      width: width / whiteKeyCount,
    };
  });
}

/** `x` and `y` are fractions of the piano's size. */
export function findNoteAt(
  keys: readonly PianoKeyLayout[],
  x: number,
  y: number,
): number | undefined {
  const keysAtX = keys.filter((key) => x >= key.left && x < key.left + key.width);
  const blackKey = y < BLACK_KEY_HEIGHT ? keysAtX.find((key) => key.isBlack) : undefined;
  return (blackKey ?? keysAtX.find((key) => !key.isBlack))?.note;
}
