import { type Module, ROW_COUNT } from '../mod-format/Module';
import type { PlaybackPosition } from '../playback/PlaybackPosition';
import {
  advanceRow,
  applyFlowEffects,
  createSongFlow,
  getPatternIndex,
  getTickSeconds,
} from '../playback/SongFlow';

type QuantizedRow = {
  patternIndex: number;
  rowIndex: number;
  /** The time until playback reaches the row; negative when the row has already started. */
  leadTimeSeconds: number;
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
  const { position, patternIndex, speed, tick, bpm } = audible;
  const roundedRowIndex = roundRowIndex(audible, quantizeRowCount);
  const loopedPatternIndex = isPatternLoop ? patternIndex : null;
  const getSecondsUntil = (rowIndex: number): number =>
    ((rowIndex - audible.rowIndex) * speed - tick) * getTickSeconds(bpm);

  for (let rowIndex = audible.rowIndex; rowIndex < roundedRowIndex; rowIndex++) {
    const flow = { ...createSongFlow(false), loopedPatternIndex, position, rowIndex };
    applyFlowEffects(flow, module);
    advanceRow(flow, module);
    if (flow.hasWrapped || flow.position !== position) {
      const leadTimeSeconds = getSecondsUntil(rowIndex + 1);
      return {
        patternIndex: getPatternIndex(flow, module),
        rowIndex: flow.rowIndex,
        leadTimeSeconds,
      };
    }
  }
  const leadTimeSeconds = getSecondsUntil(roundedRowIndex);
  return { patternIndex, rowIndex: roundedRowIndex % ROW_COUNT, leadTimeSeconds };
}

/** Rounds as ProTracker does. */
function roundRowIndex({ rowIndex, tick, speed }: PlaybackPosition, rowCount: number): number {
  if (rowCount === 0) return rowIndex;
  if (rowCount === 1) return tick > Math.floor(speed / 2) ? rowIndex + 1 : rowIndex;
  return Math.round(rowIndex / rowCount) * rowCount;
}
