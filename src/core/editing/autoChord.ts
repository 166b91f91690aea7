import { shiftNoteIntoRange } from '../mod-format/notes';

export const CHORD_TYPES = ['major', 'minor', '7th', 'sus4'] as const;
export type ChordType = (typeof CHORD_TYPES)[number];

export const MIN_CHORD_SPREAD = 2;
export const MAX_CHORD_SPREAD = 4;

export type AutoChord = Readonly<{
  enabled: boolean;
  type: ChordType;
  /** The number of notes, root included: `MIN_CHORD_SPREAD..MAX_CHORD_SPREAD`. */
  spreadChannels: number;
}>;

/**
 * Semitones above the root, most characteristic first: a spread of n takes the first n. A 7th chord
 * on three channels therefore omits its fifth, since it would otherwise equal the major chord.
 */
const INTERVALS_BY_TYPE: Record<ChordType, readonly number[]> = {
  major: [0, 4, 7, 12],
  minor: [0, 3, 7, 12],
  '7th': [0, 10, 4, 7],
  sus4: [0, 5, 7, 12],
};

/** Returns one note per channel, starting with `rootNote`, each shifted into C-1..B-3. */
export function getChordNotes(rootNote: number, autoChord: AutoChord): number[] {
  return INTERVALS_BY_TYPE[autoChord.type]
    .slice(0, autoChord.enabled ? autoChord.spreadChannels : 1)
    .sort((first, second) => first - second)
    .map((interval) => shiftNoteIntoRange(rootNote + interval));
}
