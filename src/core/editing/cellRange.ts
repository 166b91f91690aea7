import { ROW_COUNT } from '../mod-format/Module';

export type CellAddress = Readonly<{ rowIndex: number; channelIndex: number }>;

/** A rectangle of cells in one pattern. All four bounds are inclusive. */
export type CellRange = Readonly<{
  firstRowIndex: number;
  lastRowIndex: number;
  firstChannelIndex: number;
  lastChannelIndex: number;
}>;

export type RangeKind = 'rows' | 'track' | 'pattern';

/** Returns the range between two opposite corners, given in any order. */
export function createCellRange(corner: CellAddress, oppositeCorner = corner): CellRange {
  return {
    firstRowIndex: Math.min(corner.rowIndex, oppositeCorner.rowIndex),
    lastRowIndex: Math.max(corner.rowIndex, oppositeCorner.rowIndex),
    firstChannelIndex: Math.min(corner.channelIndex, oppositeCorner.channelIndex),
    lastChannelIndex: Math.max(corner.channelIndex, oppositeCorner.channelIndex),
  };
}

/** Returns every row of the channels `firstChannelIndex..lastChannelIndex`. */
export function createTrackRange(
  firstChannelIndex: number,
  lastChannelIndex = firstChannelIndex,
): CellRange {
  return { firstRowIndex: 0, lastRowIndex: ROW_COUNT - 1, firstChannelIndex, lastChannelIndex };
}

export function getRangeRowCount(range: CellRange): number {
  return range.lastRowIndex - range.firstRowIndex + 1;
}

export function getRangeChannelCount(range: CellRange): number {
  return range.lastChannelIndex - range.firstChannelIndex + 1;
}

/** `track` is every row of one or more channels, but not of all `channelCount`. */
export function getRangeKind(range: CellRange, channelCount: number): RangeKind {
  if (getRangeRowCount(range) < ROW_COUNT) return 'rows';
  return getRangeChannelCount(range) < channelCount ? 'track' : 'pattern';
}
