import { type Module, ROW_COUNT } from '../mod-format/Module';
import type { PlaybackPosition } from '../playback/PlaybackPosition';
import {
  advanceRow,
  applyFlowEffects,
  createSongFlow,
  getPatternIndex,
} from '../playback/SongFlow';

type QuantizedRow = {
  patternIndex: number;
  rowIndex: number;
  /** The number of rows from the audible row to this one; 0 or less once it has started. */
  leadRowCount: number;
};

/**
 * Returns the row for a note played at `audible`. A note that rounds past the end of the pattern,
 * or past a `Bxx` or `Dxx`, goes to the row that plays next.
 */
export function quantizeRow(
  module: Module,
  audible: PlaybackPosition,
  quantizeRowCount: number,
  isPatternLoop: boolean,
): QuantizedRow {
  const { position, patternIndex } = audible;
  const roundedRowIndex = roundRowIndex(audible, quantizeRowCount);
  const loopedPatternIndex = isPatternLoop ? patternIndex : null;

  for (let rowIndex = audible.rowIndex; rowIndex < roundedRowIndex; rowIndex++) {
    const flow = { ...createSongFlow(false), loopedPatternIndex, position, rowIndex };
    applyFlowEffects(flow, module);
    advanceRow(flow, module);
    if (flow.hasWrapped || flow.position !== position) {
      const leadRowCount = rowIndex + 1 - audible.rowIndex;
      return { patternIndex: getPatternIndex(flow, module), rowIndex: flow.rowIndex, leadRowCount };
    }
  }
  const leadRowCount = roundedRowIndex - audible.rowIndex;
  return { patternIndex, rowIndex: roundedRowIndex % ROW_COUNT, leadRowCount };
}

/** Rounds as ProTracker does. */
function roundRowIndex({ rowIndex, tick, speed }: PlaybackPosition, rowCount: number): number {
  if (rowCount === 0) return rowIndex;
  if (rowCount === 1) return tick > Math.floor(speed / 2) ? rowIndex + 1 : rowIndex;
  return Math.round(rowIndex / rowCount) * rowCount;
}
