import type { CellRange } from '../../src/core/editing/cellRange';
import { formatCell } from '../../src/core/mod-format/formatCell';
import type { Cell, Pattern, Row } from '../../src/core/mod-format/Module';

function formatShortCell(cell: Cell): string {
  return formatCell(cell)
    .replace(/[· ]+$/, '')
    .replace(/·/g, '-');
}

function formatRow(row: Row): string {
  return row
    .map(formatShortCell)
    .join(' | ')
    .replace(/^ |[ |]+$/g, '')
    .replace(/ +/g, ' ');
}

/** The inverse of `buildPattern`, without empty rows and trailing empty cells and fields. */
export function formatPattern(pattern: Pattern): Record<number, string> {
  const entries = [...pattern.map(formatRow).entries()];
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}

/** The range of rows `firstRowIndex..lastRowIndex` in channels `0..lastChannelIndex`. */
export function buildRange(
  firstRowIndex: number,
  lastRowIndex: number,
  lastChannelIndex = 0,
): CellRange {
  return { firstRowIndex, lastRowIndex, firstChannelIndex: 0, lastChannelIndex };
}
