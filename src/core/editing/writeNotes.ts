import { Effect } from '../mod-format/Effect';
import { type Cell, hasEffect, type Pattern } from '../mod-format/Module';
import { getNotePeriod } from '../mod-format/notes';
import { type CellAddress, createCellRange } from './cellRange';
import { mapCells, NO_EFFECT } from './cells';

/** `volume`, 0..64, becomes `Cxx` unless the cell has another effect. */
export type NoteEntry = Readonly<{ note: number; sampleNumber: number; volume?: number }>;

/** Keeps the cell's effect, except for a note-off, which would silence the new note. */
export function applyNoteEntry(cell: Cell, { note, sampleNumber, volume }: NoteEntry): Cell {
  const editedCell = { ...cell, period: getNotePeriod(note), sampleNumber };
  const hasVolume = cell.effect === Effect.SetVolume;
  if (volume !== undefined && (hasVolume || !hasEffect(cell))) {
    return { ...editedCell, effect: Effect.SetVolume, parameter: volume };
  }
  const isNoteOff = cell.period === 0 && hasVolume && cell.parameter === 0;
  return isNoteOff ? { ...editedCell, ...NO_EFFECT } : editedCell;
}

/** Writes one entry per channel from `address` on. Entries past the last channel are dropped. */
export function writeNotes(
  pattern: Pattern,
  address: CellAddress,
  entries: readonly NoteEntry[],
): Pattern {
  const lastChannelIndex = Math.min(address.channelIndex + entries.length, pattern[0].length) - 1;
  const range = { ...createCellRange(address), lastChannelIndex };
  return mapCells(pattern, range, (cell, _, offset) => applyNoteEntry(cell, entries[offset]));
}
