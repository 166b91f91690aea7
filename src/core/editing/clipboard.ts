import {
  type Cell,
  EMPTY_CELL,
  hasEffect,
  type Pattern,
  type Row,
  ROW_COUNT,
} from '../mod-format/Module';
import { type CellAddress, type CellRange, getRangeKind, type RangeKind } from './cellRange';
import { mapCells } from './cells';

export type ClipboardItem = Readonly<{ kind: RangeKind; rows: readonly Row[] }>;

/** `mix` writes only the note, sample number and effect that the source cell has. */
export type PasteMode = 'overwrite' | 'mix';

export function copyCells(pattern: Pattern, range: CellRange): ClipboardItem {
  const rows = pattern
    .slice(range.firstRowIndex, range.lastRowIndex + 1)
    .map((row) => row.slice(range.firstChannelIndex, range.lastChannelIndex + 1));
  return { kind: getRangeKind(range, pattern[0].length), rows };
}

export function clearCells(pattern: Pattern, range: CellRange): Pattern {
  return mapCells(pattern, range, () => EMPTY_CELL);
}

/**
 * Returns the cells that a paste at `origin` covers, clipped at the last row and channel. A whole
 * pattern keeps its channels, whatever `origin.channelIndex` is.
 */
export function getPasteRange(
  item: ClipboardItem,
  origin: CellAddress,
  channelCount: number,
): CellRange {
  const firstChannelIndex = item.kind === 'pattern' ? 0 : origin.channelIndex;
  return {
    firstRowIndex: origin.rowIndex,
    lastRowIndex: Math.min(origin.rowIndex + item.rows.length, ROW_COUNT) - 1,
    firstChannelIndex,
    lastChannelIndex: Math.min(firstChannelIndex + item.rows[0].length, channelCount) - 1,
  };
}

export function pasteCells(
  pattern: Pattern,
  item: ClipboardItem,
  origin: CellAddress,
  mode: PasteMode,
): Pattern {
  const range = getPasteRange(item, origin, pattern[0].length);
  return mapCells(pattern, range, (target, rowOffset, channelOffset) => {
    const source = item.rows[rowOffset][channelOffset];
    return mode === 'mix' ? mixCells(target, source) : source;
  });
}

function mixCells(target: Cell, source: Cell): Cell {
  const { effect, parameter } = hasEffect(source) ? source : target;
  return {
    period: source.period || target.period,
    sampleNumber: source.sampleNumber || target.sampleNumber,
    effect,
    parameter,
  };
}
