import type { Job } from '../../common/Job';
import { createRange } from '../../common/numbers';
import { MIN_LOOP_LENGTH } from '../../mod-format/Module';
import { type FrameRange, getSubrange, roundToEven } from '../FrameRange';
import { findBodyRange } from './envelope';
import { isRisingCrossing } from './zeroCrossings';

const MAX_CANDIDATE_COUNT = 192;
/** The share of a sound's body that counts as its attack and stays outside the loop. */
const ATTACK_FRACTION = 0.2;

/** Dense next to the seam, where a mismatch clicks, and sparse out to 15 ms, where it thumps. */
const CONTEXT_OFFSETS = createRange(24)
  .map((index) => index + Math.floor(index ** 3 / 54))
  .flatMap((distance) => [distance, -distance - 1]);

type Candidate = { offset: number; context: number[]; energy: number };

/**
 * Returns the loop with the least audible seam that starts in the first third of `searchRange`
 * and ends in its last third, or null when either lacks a zero crossing. The default range is the
 * loud part of the sound after its attack.
 */
export function* findLoop(
  data: Int8Array,
  searchRange: FrameRange = getSubrange(findBodyRange(data), ATTACK_FRACTION, 1),
): Job<FrameRange | null> {
  yield 0;
  const starts = listCandidates(data, getSubrange(searchRange, 0, 1 / 3));
  yield 0;
  const ends = listCandidates(data, getSubrange(searchRange, 2 / 3, 1));
  let bestLoop: FrameRange | null = null;
  let bestMismatch = Infinity;
  for (const [index, start] of starts.entries()) {
    yield index / starts.length;
    for (const end of ends) {
      const mismatch = measureMismatch(start, end);
      if (mismatch < bestMismatch && end.offset - start.offset >= MIN_LOOP_LENGTH) {
        bestMismatch = mismatch;
        bestLoop = { start: start.offset, end: end.offset };
      }
    }
  }
  return bestLoop;
}

function listCandidates(data: Int8Array, range: FrameRange): Candidate[] {
  const offsets: number[] = [];
  for (let offset = roundToEven(range.start); offset <= range.end; offset += 2) {
    if (isRisingCrossing(data, offset)) offsets.push(offset);
  }
  const count = Math.min(offsets.length, MAX_CANDIDATE_COUNT);
  return createRange(count).map((index) => {
    const offset = offsets[Math.floor((index * offsets.length) / count)];
    const context = CONTEXT_OFFSETS.map((distance) => data[offset + distance] ?? 0);
    return { offset, context, energy: context.reduce((sum, level) => sum + level * level, 0) };
  });
}

/** Returns 0 for identical surroundings and about 1 for unrelated ones, at any loudness. */
function measureMismatch(start: Candidate, end: Candidate): number {
  const startContext = start.context;
  const endContext = end.context;
  const length = startContext.length;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const difference = startContext[index] - endContext[index];
    sum += difference * difference;
  }
  return sum / (start.energy + end.energy);
}
