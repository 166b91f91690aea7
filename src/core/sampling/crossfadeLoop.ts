import type { Sample } from '../mod-format/Module';

/** A quarter of a second, which hides a change of level or timbre without blurring the loop. */
const MAX_CROSSFADE_LENGTH = 4096;

/** Returns 0 unless the sample has a loop and data before it. */
export function getCrossfadeLength({ loopStart, loopLength }: Sample): number {
  return Math.min(loopStart, loopLength / 2, MAX_CROSSFADE_LENGTH);
}

/** Blends the end of the loop into the data before its start, which makes the seam continuous. */
export function crossfadeLoop(sample: Sample): Sample {
  const length = getCrossfadeLength(sample);
  if (length === 0) return sample;
  const data = sample.data.slice();
  for (let index = 0; index < length; index++) {
    const sourceIndex = sample.loopStart - length + index;
    const targetIndex = sourceIndex + sample.loopLength;
    const weight = (index + 1) / length;
    data[targetIndex] = Math.round(data[targetIndex] * (1 - weight) + data[sourceIndex] * weight);
  }
  return { ...sample, data };
}
