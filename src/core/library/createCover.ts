import { str as computeTextChecksum } from 'crc-32';

import { type Module, type Pattern, ROW_COUNT } from '../mod-format/Module';
import { getPeriodNote, SEMITONES_PER_OCTAVE } from '../mod-format/notes';

export const COVER_COLUMN_COUNT = 4;
const COVER_ROW_COUNT = 6;
export const MAX_COVER_LEVEL = 3;

const HUE_COUNT = 360;
const SEMITONES_PER_COVER_ROW = SEMITONES_PER_OCTAVE / COVER_ROW_COUNT;
const ROWS_PER_COVER_COLUMN = ROW_COUNT / COVER_COLUMN_COUNT;

/** A miniature piano roll of one pattern: time runs right, pitch class runs up. */
export type Cover = Readonly<{
  /** In degrees. It follows the name, so that it is stable while notes are edited. */
  hue: number;
  /** One digit, 0..`MAX_COVER_LEVEL`, per tile, row by row from the top. 0 is no tile. */
  levels: string;
}>;

export function createCover(module: Module): Cover {
  // The middle of a song is more characteristic than its intro.
  const middlePosition = Math.floor(module.orders.length / 2);
  const patterns = [...module.orders.slice(middlePosition), ...module.orders].map(
    (patternIndex) => module.patterns[patternIndex],
  );
  const noteCounts = countNotesPerTile(patterns.find(hasNotes) ?? patterns[0]);
  const highestCount = Math.max(1, ...noteCounts);
  return {
    hue: (computeTextChecksum(module.name) >>> 0) % HUE_COUNT,
    levels: noteCounts
      .map((count) => Math.round((MAX_COVER_LEVEL * count) / highestCount))
      .join(''),
  };
}

function hasNotes(pattern: Pattern): boolean {
  return pattern.some((row) => row.some((cell) => cell.period > 0));
}

function countNotesPerTile(pattern: Pattern): number[] {
  const noteCounts = new Array<number>(COVER_COLUMN_COUNT * COVER_ROW_COUNT).fill(0);
  pattern.forEach((row, rowIndex) => {
    const tileColumn = Math.floor(rowIndex / ROWS_PER_COVER_COLUMN);
    for (const { period } of row) {
      if (period === 0) continue;
      const pitchClass = getPeriodNote(period) % SEMITONES_PER_OCTAVE;
      const tileRow = COVER_ROW_COUNT - 1 - Math.floor(pitchClass / SEMITONES_PER_COVER_ROW);
      noteCounts[tileRow * COVER_COLUMN_COUNT + tileColumn]++;
    }
  });
  return noteCounts;
}
