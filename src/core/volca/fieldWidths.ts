import { createRange } from '../common/numbers';

/** The first values of a chunk are stored at full depth, to seed the predictor. */
const FULL_WIDTH_PREFIX_LENGTH = 3;
const WIDTH_TABLE_LENGTH = 4;

export const SELECTOR_WIDTH = 2;

type FieldWidths = {
  /** The four widths below the bit depth that the chunk can use, ascending. */
  widthTable: number[];
  /** The width of each residual in bits. */
  widths: number[];
};

/** Returns the bits that a terminator and a selector take after a run of `width`. */
function getSwitchBitCount(width: number, hasEscapeBit: boolean): number {
  return width + SELECTOR_WIDTH + (hasEscapeBit ? 1 : 0);
}

/** Widens each run of `width` to an adjacent width where switching costs at least as much. */
function mergeRuns(widths: number[], width: number, bitDepth: number): void {
  let start = widths.indexOf(width);
  while (start >= 0) {
    let end = start + 1;
    while (widths[end] === width) end++;
    const before = widths[start - 1];
    const after = widths[end] ?? 0;
    const low = before < after ? before : after;
    const target = low > width ? low : before + after - low;
    let savedBitCount = getSwitchBitCount(width, target === bitDepth);
    if (before === after) savedBitCount += getSwitchBitCount(low, low === bitDepth);
    if (target > width && savedBitCount >= (target - width) * (end - start)) {
      for (let index = start; index < end; index++) widths[index] = target;
    }
    start = widths.indexOf(width, end);
  }
}

function assignWidths(minimumWidths: number[], candidates: number[], bitDepth: number): number[] {
  const widthByMinimum = createRange(bitDepth).map((minimumWidth) =>
    candidates.find((candidate) => candidate >= minimumWidth),
  );
  const widths = minimumWidths.slice();
  for (let index = 0; index < widths.length; index++) {
    widths[index] = widthByMinimum[widths[index]] ?? bitDepth;
  }
  widths.fill(bitDepth, 0, FULL_WIDTH_PREFIX_LENGTH);
  for (const width of candidates) mergeRuns(widths, width, bitDepth);
  return widths;
}

function getMinimumWidths(residuals: number[]): number[] {
  const { clz32 } = Math;
  const widths = residuals.slice();
  for (let index = 0; index < widths.length; index++) {
    const residual = residuals[index];
    const magnitudeWidth = 32 - clz32(residual < 0 ? -residual : residual);
    widths[index] = magnitudeWidth + 1;
  }
  return widths;
}

/** Assigns widths with every candidate, then again with the four most frequent ones. */
export function chooseFieldWidths(residuals: number[], bitDepth: number): FieldWidths {
  const minimumWidths = getMinimumWidths(residuals);
  const candidates = createRange(bitDepth);
  const useCounts = new Array<number>(bitDepth + 1).fill(0);
  const idealWidths = assignWidths(minimumWidths, candidates, bitDepth);
  for (let index = 0; index < idealWidths.length; index++) useCounts[idealWidths[index]]++;
  const widthTable = candidates
    .sort((first, second) => useCounts[second] - useCounts[first] || first - second)
    .slice(0, WIDTH_TABLE_LENGTH)
    .sort((first, second) => first - second);
  return { widthTable, widths: assignWidths(minimumWidths, widthTable, bitDepth) };
}
