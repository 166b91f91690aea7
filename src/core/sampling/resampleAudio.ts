import type { Job } from '../common/Job';
import { type FrameRange, getRangeLength } from './FrameRange';
import { createSincTable, type SincTable } from './sincTable';

/** About 2 ms of work on Hermes. */
const MULTIPLICATIONS_PER_BLOCK = 65_536;

export type ResampleOptions = {
  inputRate: number;
  outputRate: number;
  /** Where this loop touches an end of the input, the filter reads around it, not into silence. */
  loop?: FrameRange;
};

/**
 * Resamples one channel without delay, to `round(input.length * outputRate / inputRate)` frames.
 * Equal rates return `input` itself.
 */
export function* resampleAudio(
  input: Float32Array,
  { inputRate, outputRate, loop }: ResampleOptions,
): Job<Float32Array> {
  if (inputRate === outputRate) return input;
  const step = inputRate / outputRate;
  const table = createSincTable(step);
  const paddedInput = padInput(input, table.tapCount / 2, loop);
  const output = new Float32Array(Math.round(input.length / step));
  const blockLength = Math.ceil(MULTIPLICATIONS_PER_BLOCK / table.tapCount);
  for (let start = 0; start < output.length; start += blockLength) {
    yield start / output.length;
    const end = Math.min(start + blockLength, output.length);
    filterBlock(paddedInput, output, { start, end }, step, table);
  }
  return output;
}

function padInput(input: Float32Array, padding: number, loop?: FrameRange): Float32Array {
  const paddedInput = new Float32Array(input.length + 2 * padding);
  paddedInput.set(input, padding);
  if (!loop) return paddedInput;
  for (let index = 0; index < padding; index++) {
    const loopOffset = index % getRangeLength(loop);
    if (loop.start === 0) paddedInput[padding - 1 - index] = input[loop.end - 1 - loopOffset];
    if (loop.end === input.length) {
      paddedInput[padding + input.length + index] = input[loop.start + loopOffset];
    }
  }
  return paddedInput;
}

function filterBlock(
  paddedInput: Float32Array,
  output: Float32Array,
  { start, end }: FrameRange,
  step: number,
  { tapCount, phases }: SincTable,
): void {
  const phaseCount = phases.length - 1;
  for (let outputIndex = start; outputIndex < end; outputIndex++) {
    const position = outputIndex * step;
    const frameIndex = position | 0;
    const weights = phases[((position - frameIndex) * phaseCount + 0.5) | 0];
    let sum = 0;
    // Four taps per iteration, since the interpreter's loop overhead is significant.
    for (let tap = 0, index = frameIndex + 1; tap < tapCount; tap += 4, index += 4) {
      sum +=
        paddedInput[index] * weights[tap] +
        paddedInput[index + 1] * weights[tap + 1] +
        paddedInput[index + 2] * weights[tap + 2] +
        paddedInput[index + 3] * weights[tap + 3];
    }
    output[outputIndex] = sum;
  }
}
