import type { Job } from '../common/Job';
import { getSampleRate } from '../mod-format/getSampleRate';
import type { Sample } from '../mod-format/Module';
import { createSample } from '../sampling/convertPcmToSample';
import { dequantizeFrames, quantizeFrames } from '../sampling/quantization';
import { resampleAudio } from '../sampling/resampleAudio';
import { fadeOutRange } from '../sampling/sampleEdits';
import { scaleLoop, setLoop } from '../sampling/sampleLoop';
import { MAX_OSCILLATOR_FRAME_COUNT, type OscillatorSample } from './OscillatorSample';

export type FitMethod = 'downsample' | 'truncate';

const FADE_OUT_LENGTH = 128;
/** More frames than the resampler's filter reads on either side of a position. */
const FILTER_MARGIN = 256;

/** Frames after the loop end are never played. */
export function countPlayedFrames({ data, loopStart, loopLength }: Sample): number {
  return loopLength > 0 ? loopStart + loopLength : data.length;
}

export function exceedsCapacity(sample: Sample): boolean {
  return countPlayedFrames(sample) > MAX_OSCILLATOR_FRAME_COUNT;
}

function* resampleFrames(frames: Int8Array, inputRate: number, outputRate: number): Job<Int8Array> {
  return quantizeFrames(yield* resampleAudio(dequantizeFrames(frames), { inputRate, outputRate }));
}

/** The loop ends in the discarded frames, so the result is a one-shot. */
function truncateSample(sample: Sample): OscillatorSample {
  const end = MAX_OSCILLATOR_FRAME_COUNT;
  const { data } = fadeOutRange(sample, { start: end - FADE_OUT_LENGTH, end });
  return { frames: data.subarray(0, end), loopLength: 0, sampleRate: getSampleRate(sample) };
}

function* downsampleOneShot({ frames, sampleRate }: OscillatorSample): Job<OscillatorSample> {
  return {
    frames: yield* resampleFrames(frames, frames.length, MAX_OSCILLATOR_FRAME_COUNT),
    loopLength: 0,
    sampleRate: (sampleRate * MAX_OSCILLATOR_FRAME_COUNT) / frames.length,
  };
}

/** Returns the first `frameCount` frames that playback reads. */
function unrollLoop({ frames, loopLength }: OscillatorSample, frameCount: number): Int8Array {
  const unrolled = new Int8Array(frameCount);
  unrolled.set(frames);
  for (let index = frames.length; index < frameCount; index++) {
    unrolled[index] = unrolled[index - loopLength];
  }
  return unrolled;
}

/**
 * The new loop has a whole number of frames, which keeps its pitch, and starts one filter margin
 * into the old one, which keeps its seam smooth. A very short loop is repeated first.
 */
function* downsampleLooped(sample: OscillatorSample): Job<OscillatorSample> {
  const loopStart = sample.frames.length - sample.loopLength + FILTER_MARGIN;
  const inputLoopLength = sample.loopLength * Math.ceil(FILTER_MARGIN / sample.loopLength);
  const loopEnd = loopStart + inputLoopLength;
  const loopLength = Math.floor((inputLoopLength * MAX_OSCILLATOR_FRAME_COUNT) / loopEnd);
  const ratio = loopLength / inputLoopLength;
  const inputFrames = unrollLoop(sample, loopEnd + FILTER_MARGIN);
  const frames = yield* resampleFrames(inputFrames, inputLoopLength, loopLength);
  return {
    frames: frames.slice(0, Math.floor(loopEnd * ratio)),
    loopLength,
    sampleRate: sample.sampleRate * ratio,
  };
}

/** Applies `method` only to a sample that exceeds the capacity. */
export function* fitSample(sample: Sample, method: FitMethod): Job<OscillatorSample> {
  const original = {
    frames: sample.data.subarray(0, countPlayedFrames(sample)),
    loopLength: sample.loopLength,
    sampleRate: getSampleRate(sample),
  };
  if (!exceedsCapacity(sample)) return original;
  if (method === 'truncate') return truncateSample(sample);
  return yield* sample.loopLength > 0 ? downsampleLooped(original) : downsampleOneShot(original);
}

/** Returns `sample` as the synthesizer will play it, at the rate that the app's mixer expects. */
export function* createFitPreview(sample: Sample, method: FitMethod): Job<Sample> {
  const { frames, loopLength, sampleRate } = yield* fitSample(sample, method);
  const ratio = getSampleRate(sample) / sampleRate;
  const { data } = createSample(yield* resampleFrames(frames, 1, ratio), sample.name).sample;
  const loop = { start: frames.length - loopLength, end: frames.length };
  return setLoop({ ...sample, data }, loopLength > 0 ? scaleLoop(loop, ratio) : undefined);
}
