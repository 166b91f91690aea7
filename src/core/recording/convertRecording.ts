import type { Job } from '../common/Job';
import type { PcmAudio } from '../common/PcmAudio';
import type { Sample } from '../mod-format/Module';
import { convertToBaseRate, createSample } from '../sampling/convertPcmToSample';
import { FULL_SCALE, getPeakLevel, quantizeFrames, SILENCE_LEVEL } from '../sampling/quantization';

/** 30 dB. */
const MAX_GAIN = 32;

/**
 * Quantizes `frames` so that `peakLevel` reaches full scale. A microphone's usual level would
 * otherwise use only three or four of the eight bits, which no later edit can restore.
 */
export function quantizeRecording(frames: Float32Array, peakLevel: number): Int8Array {
  return quantizeFrames(frames, (FULL_SCALE - 1) * Math.min(1 / peakLevel, MAX_GAIN));
}

/** Returns null for a silent recording. `inputPeakLevel` is the peak before low-pass filtering. */
export function* convertRecording(
  audio: PcmAudio,
  inputPeakLevel: number,
  name: string,
): Job<Sample | null> {
  const frames = yield* convertToBaseRate(audio);
  const peakLevel = getPeakLevel(frames);
  if (peakLevel < SILENCE_LEVEL) return null;
  return createSample(quantizeRecording(frames, Math.max(peakLevel, inputPeakLevel)), name).sample;
}
