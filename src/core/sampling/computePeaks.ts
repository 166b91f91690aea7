import { type FrameRange, getFullRange, getRangeLength } from './FrameRange';

/** The lowest and highest level of each column, in the scale of the input. */
export type Peaks = { minima: Float32Array; maxima: Float32Array };

/** Divides `range` into `columnCount` columns. Columns narrower than a frame repeat that frame. */
export function computePeaks(
  frames: Int8Array | Float32Array,
  columnCount: number,
  range: FrameRange = getFullRange(frames),
): Peaks {
  const minima = new Float32Array(columnCount);
  const maxima = new Float32Array(columnCount);
  const length = getRangeLength(range);
  if (length === 0) return { minima, maxima };

  for (let column = 0; column < columnCount; column++) {
    const start = Math.floor(range.start + (column * length) / columnCount);
    const end = Math.floor(range.start + ((column + 1) * length) / columnCount);
    let minimum = frames[start];
    let maximum = minimum;
    for (let index = start + 1; index < end; index++) {
      const level = frames[index];
      if (level < minimum) minimum = level;
      else if (level > maximum) maximum = level;
    }
    minima[column] = minimum;
    maxima[column] = maximum;
  }
  return { minima, maxima };
}
