import { formatHex, formatTwoDigits } from '../common/formatting';
import { type Cell, hasEffect } from './Module';
import { formatNote, getPeriodNote } from './notes';

const MAX_TWO_DIGIT_NUMBER = 99;

export function formatCellNote(cell: Cell): string {
  return cell.period === 0 ? '···' : formatNote(getPeriodNote(cell.period));
}

export function formatCellSample(cell: Cell): string {
  if (cell.sampleNumber === 0) return '··';
  return cell.sampleNumber > MAX_TWO_DIGIT_NUMBER ? '??' : formatTwoDigits(cell.sampleNumber);
}

export function formatCellEffect(cell: Cell): string {
  return hasEffect(cell) ? formatHex(cell.effect, 1) + formatHex(cell.parameter, 2) : '···';
}

/** Returns, for example, `C-3 01 C40`. */
export function formatCell(cell: Cell): string {
  return `${formatCellNote(cell)} ${formatCellSample(cell)} ${formatCellEffect(cell)}`;
}
