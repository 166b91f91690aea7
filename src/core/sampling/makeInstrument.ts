import { type Job, scaleJobProgress } from '../common/Job';
import type { PcmAudio } from '../common/PcmAudio';
import { detectPitch } from './analysis/detectPitch';
import { findAudibleRange, isSustained } from './analysis/envelope';
import { findLoop } from './analysis/findLoop';
import { convertToBaseRate, createSample, type SampleResult } from './convertPcmToSample';
import { crossfadeLoop } from './crossfadeLoop';
import { normalizeFrames } from './quantization';
import { resampleAudio } from './resampleAudio';
import { setLoop } from './sampleLoop';
import { getTuningRatio } from './tuneSample';

export type InstrumentResult = SampleResult & {
  /** False for a sound without a steady pitch. */
  isTuned: boolean;
};

/**
 * Trims, tunes and normalizes a recording before its one quantization, and loops a sustained
 * sound. A silent recording gives a sample without data.
 */
export function* makeInstrument(audio: PcmAudio, name: string): Job<InstrumentResult> {
  const frames = removeDcOffset(yield* scaleJobProgress(convertToBaseRate(audio), 0, 0.4));
  yield 0.4;
  const { start, end } = findAudibleRange(frames);
  const trimmedFrames = frames.subarray(start, end);
  yield 0.4;

  const frequencyHz = yield* scaleJobProgress(detectPitch(trimmedFrames), 0.4, 0.65);
  const isTuned = frequencyHz !== null;
  const ratio = isTuned ? getTuningRatio(frequencyHz, trimmedFrames.length) : 1;
  const tuningJob = resampleAudio(trimmedFrames, { inputRate: 1, outputRate: ratio });
  const tunedFrames = yield* scaleJobProgress(tuningJob, 0.65, 0.8);

  const { sample, isTruncated } = createSample(normalizeFrames(tunedFrames), name);
  yield 0.8;
  const loop = isSustained(sample.data)
    ? yield* scaleJobProgress(findLoop(sample.data), 0.8, 1)
    : null;
  return { sample: loop ? crossfadeLoop(setLoop(sample, loop)) : sample, isTruncated, isTuned };
}

/** A microphone's offset would count as sound and take headroom. */
function removeDcOffset(frames: Float32Array): Float32Array {
  const length = frames.length;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += frames[index];
  const offset = sum / length;
  const centeredFrames = new Float32Array(length);
  for (let index = 0; index < length; index++) centeredFrames[index] = frames[index] - offset;
  return centeredFrames;
}
