/** The 8-bit magnitude of a floating-point level of 1. */
export const FULL_SCALE = 128;
/** Audio whose peak is below this level, -60 dB, counts as silent. */
export const SILENCE_LEVEL = 0.001;
const MIN_LEVEL = -128;
const MAX_LEVEL = 127;

/** Multiplies `frames` by `gain`, then rounds and clips them to 8 bits. */
export function quantizeFrames(frames: ArrayLike<number>, gain = FULL_SCALE): Int8Array {
  const length = frames.length;
  const data = new Int8Array(length);
  for (let index = 0; index < length; index++) {
    const level = frames[index] * gain;
    if (level >= MAX_LEVEL) data[index] = MAX_LEVEL;
    else if (level <= MIN_LEVEL) data[index] = MIN_LEVEL;
    // The typed array truncates toward zero.
    else data[index] = level < 0 ? level - 0.5 : level + 0.5;
  }
  return data;
}

/** Converts 8-bit sample data to levels in -1..1. */
export function dequantizeFrames(data: Int8Array): Float32Array {
  const length = data.length;
  const frames = new Float32Array(length);
  for (let index = 0; index < length; index++) frames[index] = data[index] / FULL_SCALE;
  return frames;
}

/** Returns the largest magnitude in `frames`. */
export function getPeakLevel(frames: ArrayLike<number>): number {
  const length = frames.length;
  let peakLevel = 0;
  for (let index = 0; index < length; index++) {
    const level = frames[index];
    if (level > peakLevel) peakLevel = level;
    else if (-level > peakLevel) peakLevel = -level;
  }
  return peakLevel;
}

/** Quantizes `frames`, of any scale, so that their peak is the highest 8-bit level. */
export function normalizeFrames(frames: ArrayLike<number>): Int8Array {
  const peakLevel = getPeakLevel(frames);
  return quantizeFrames(frames, peakLevel === 0 ? 0 : MAX_LEVEL / peakLevel);
}
