import type { PcmAudio } from '../common/PcmAudio';

/** The frames `start <= index < end`. In a sample, one frame is one byte. */
export type FrameRange = Readonly<{ start: number; end: number }>;

export const RANGE_EDGES = ['start', 'end'] as const;
export type RangeEdge = (typeof RANGE_EDGES)[number];

/** The distance between two possible loop points or selection edges, in bytes. */
export const OFFSET_STEP = 2;

/** Audio with the sustain loop that a file can embed. */
export type LoopedPcmAudio = PcmAudio & { loop?: FrameRange };

export function getRangeLength({ start, end }: FrameRange): number {
  return end - start;
}

export function getFullRange(frames: ArrayLike<number>): FrameRange {
  return { start: 0, end: frames.length };
}

/** Returns the part of `range` between two fractions, 0..1, of its length. */
export function getSubrange(
  range: FrameRange,
  startFraction: number,
  endFraction: number,
): FrameRange {
  const length = getRangeLength(range);
  return {
    start: range.start + Math.round(length * startFraction),
    end: range.start + Math.round(length * endFraction),
  };
}

/** The module format counts lengths and loop points in 2-byte words. Odd values round up. */
export function roundToEven(offset: number): number {
  return Math.round(offset / 2) * 2;
}
