import { ROW_COUNT } from './Module';

/** The parameter of `Dxx` is binary-coded decimal, and a row above 63 means row 0. */
export function decodeBreakRow(parameter: number): number {
  const rowIndex = (parameter >> 4) * 10 + (parameter & 0x0f);
  return rowIndex < ROW_COUNT ? rowIndex : 0;
}

export function encodeBreakRow(rowIndex: number): number {
  return (Math.floor(rowIndex / 10) << 4) | (rowIndex % 10);
}
