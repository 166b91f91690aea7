import { Effect } from '../mod-format/Effect';
import { type Module, type Row, ROW_COUNT } from '../mod-format/Module';
import type { PlaybackPosition } from '../playback/PlaybackPosition';

export type QuantizedRow = {
  patternIndex: number;
  rowIndex: number;
  /** The ticks until playback reaches the row; negative when the row has already started. */
  tickCount: number;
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
  const { position, patternIndex, speed, tick } = audible;
  const roundedRowIndex = roundRowIndex(audible, quantizeRowCount);
  const countTicksUntil = (rowIndex: number): number =>
    (rowIndex - audible.rowIndex) * speed - tick;

  for (let rowIndex = audible.rowIndex; rowIndex < roundedRowIndex; rowIndex++) {
    const row = module.patterns[patternIndex][rowIndex];
    const jumpTarget = findLastParameter(row, Effect.PositionJump);
    const breakTarget = findLastParameter(row, Effect.PatternBreak);
    if (jumpTarget === undefined && breakTarget === undefined && rowIndex < ROW_COUNT - 1) continue;

    const nextPatternIndex = module.orders[jumpTarget ?? position + 1] ?? module.orders[0];
    return {
      patternIndex: isPatternLoop ? patternIndex : nextPatternIndex,
      rowIndex: decodeBreakRow(breakTarget ?? 0),
      tickCount: countTicksUntil(rowIndex + 1),
    };
  }
  return { patternIndex, rowIndex: roundedRowIndex, tickCount: countTicksUntil(roundedRowIndex) };
}

/** Rounds as ProTracker does. */
function roundRowIndex({ rowIndex, tick, speed }: PlaybackPosition, rowCount: number): number {
  if (rowCount === 0) return rowIndex;
  if (rowCount === 1) return tick > Math.floor(speed / 2) ? rowIndex + 1 : rowIndex;
  return Math.round(rowIndex / rowCount) * rowCount;
}

function findLastParameter(row: Row, effect: number): number | undefined {
  return row.filter((cell) => cell.effect === effect).pop()?.parameter;
}

function decodeBreakRow(parameter: number): number {
  const rowIndex = (parameter >> 4) * 10 + (parameter & 0xf);
  return rowIndex < ROW_COUNT ? rowIndex : 0;
}
