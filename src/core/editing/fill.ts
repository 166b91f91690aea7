import type { Pattern } from '../mod-format/Module';
import { type CellRange, getRangeRowCount } from './cellRange';
import { mapCells } from './cells';
import { applyNoteEntry, type NoteEntry } from './writeNotes';

/** A note on every `rowInterval`th row, or `hitCount` notes spread evenly. Both are at least 1. */
export type FillRhythm = Readonly<{ rowInterval: number } | { hitCount: number }>;

/** Whether row `rowOffset` of a range of `rowCount` rows gets a note. The first row always does. */
export function isFillRow(rhythm: FillRhythm, rowOffset: number, rowCount: number): boolean {
  if ('rowInterval' in rhythm) return rowOffset % rhythm.rowInterval === 0;
  return (rowOffset * rhythm.hitCount) % rowCount < rhythm.hitCount;
}

/** Writes `entry` on the rows of `rhythm`, in every channel of `range`. Other rows are kept. */
export function fillCells(
  pattern: Pattern,
  range: CellRange,
  rhythm: FillRhythm,
  entry: NoteEntry,
): Pattern {
  const rowCount = getRangeRowCount(range);
  return mapCells(pattern, range, (cell, rowOffset) =>
    isFillRow(rhythm, rowOffset, rowCount) ? applyNoteEntry(cell, entry) : cell,
  );
}
