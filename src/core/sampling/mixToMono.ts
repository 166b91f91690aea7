import type { Job } from '../common/Job';

const BLOCK_LENGTH = 16_384;
/** The phase check reads one frame in this many. A prime rarely divides the period of a tone. */
const PHASE_CHECK_STRIDE = 13;
/** The sides of wide stereo differ about as much as they agree. This is 6 dB more. */
const OUT_OF_PHASE_ENERGY_RATIO = 4;

/** Averages `channels`. The right side of out-of-phase stereo is inverted, or both would cancel. */
export function* mixToMono(channels: Float32Array[]): Job<Float32Array> {
  if (channels.length === 1) return channels[0];
  const gains = isOutOfPhase(channels) ? [0.5, -0.5] : channels.map(() => 1 / channels.length);
  const monoFrames = new Float32Array(channels[0].length);
  for (let start = 0; start < monoFrames.length; start += BLOCK_LENGTH) {
    yield start / monoFrames.length;
    const block = monoFrames.subarray(start, start + BLOCK_LENGTH);
    channels.forEach((frames, index) => addFrames(block, frames.subarray(start), gains[index]));
  }
  return monoFrames;
}

function isOutOfPhase(channels: Float32Array[]): boolean {
  if (channels.length !== 2) return false;
  const [left, right] = channels;
  let sumEnergy = 0;
  let differenceEnergy = 0;
  for (let index = 0; index < left.length; index += PHASE_CHECK_STRIDE) {
    const sum = left[index] + right[index];
    const difference = left[index] - right[index];
    sumEnergy += sum * sum;
    differenceEnergy += difference * difference;
  }
  return differenceEnergy > OUT_OF_PHASE_ENERGY_RATIO * sumEnergy;
}

function addFrames(output: Float32Array, input: Float32Array, gain: number): void {
  const length = output.length;
  for (let index = 0; index < length; index++) output[index] += input[index] * gain;
}
