import { clampNumber } from '../common/numbers';
import { MIN_LOOP_LENGTH, type Sample } from '../mod-format/Module';
import { type FrameRange, type RangeEdge, roundToEven } from './FrameRange';

/** The range is empty for a one-shot. */
export function getLoopRange({ loopStart, loopLength }: Sample): FrameRange {
  return { start: loopStart, end: loopStart + loopLength };
}

export function getLoop(sample: Sample): FrameRange | undefined {
  return sample.loopLength > 0 ? getLoopRange(sample) : undefined;
}

/**
 * Snaps `loop` to even offsets inside the data. A missing loop, or one that ends up shorter than
 * `MIN_LOOP_LENGTH`, makes the sample a one-shot. Returns `sample` itself when nothing changes.
 */
export function setLoop(sample: Sample, loop: FrameRange = { start: 0, end: 0 }): Sample {
  const start = clampNumber(roundToEven(loop.start), 0, sample.data.length);
  const end = clampNumber(roundToEven(loop.end), 0, sample.data.length);
  const [loopStart, loopLength] = end - start >= MIN_LOOP_LENGTH ? [start, end - start] : [0, 0];
  const isUnchanged = loopStart === sample.loopStart && loopLength === sample.loopLength;
  return isUnchanged ? sample : { ...sample, loopStart, loopLength };
}

/** Moves one edge toward `offset`, stopping at the data's ends and short of the other edge. */
export function moveLoopEdge(sample: Sample, edge: RangeEdge, offset: number): Sample {
  const loop = getLoop(sample);
  if (!loop) return sample;
  return edge === 'start'
    ? setLoop(sample, { ...loop, start: Math.min(offset, loop.end - MIN_LOOP_LENGTH) })
    : setLoop(sample, { ...loop, end: Math.max(offset, loop.start + MIN_LOOP_LENGTH) });
}

/** Returns the valid loop length that is nearest to `length`. */
export function roundLoopLength(length: number): number {
  return Math.max(roundToEven(length), MIN_LOOP_LENGTH);
}

/** Maps `loop` into data resampled by `ratio`. The length, which sets the pitch, rounds once. */
export function scaleLoop({ start, end }: FrameRange, ratio: number): FrameRange {
  const scaledStart = Math.floor((start * ratio) / 2) * 2;
  return { start: scaledStart, end: scaledStart + roundLoopLength((end - start) * ratio) };
}
