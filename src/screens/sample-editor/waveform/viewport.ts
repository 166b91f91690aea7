import { clampNumber } from '../../../core/common/numbers';
import { type FrameRange, getRangeLength } from '../../../core/sampling/FrameRange';

/** The margin beside the plot, which lets a finger reach the first and the last byte. */
export const PLOT_INSET = 20;
export const MIN_VISIBLE_LENGTH = 16;

/** `visibleRange`, which can be fractional, fills `width` points less the two insets. */
export type Viewport = Readonly<{ visibleRange: FrameRange; width: number }>;

export function getPlotWidth({ width }: Viewport): number {
  return Math.max(width - 2 * PLOT_INSET, 1);
}

export function convertOffsetToX(viewport: Viewport, offset: number): number {
  const { visibleRange } = viewport;
  const fraction = (offset - visibleRange.start) / getRangeLength(visibleRange);
  return PLOT_INSET + fraction * getPlotWidth(viewport);
}

export function convertXToOffset(viewport: Viewport, x: number): number {
  const { visibleRange } = viewport;
  return visibleRange.start + convertXToFraction(viewport, x) * getRangeLength(visibleRange);
}

/** Returns 0 at the plot's left edge and 1 at its right edge. */
export function convertXToFraction(viewport: Viewport, x: number): number {
  return (x - PLOT_INSET) / getPlotWidth(viewport);
}

export function clampToVisibleRange({ visibleRange }: Viewport, offset: number): number {
  return clampNumber(offset, visibleRange.start, visibleRange.end);
}

/** Returns the range of `length` bytes that has `offset` at `fraction` of its length. */
export function createRangeAround(offset: number, length: number, fraction = 0.5): FrameRange {
  const limitedLength = Math.max(length, MIN_VISIBLE_LENGTH);
  const start = offset - limitedLength * fraction;
  return { start, end: start + limitedLength };
}

/** Moves `range` into a sample of `sampleLength` bytes, and shortens it only when it must. */
export function fitRange(range: FrameRange, sampleLength: number): FrameRange {
  const length = Math.min(getRangeLength(range), sampleLength);
  if (range.start <= 0) return { start: 0, end: length };
  return range.end < sampleLength ? range : { start: sampleLength - length, end: sampleLength };
}
