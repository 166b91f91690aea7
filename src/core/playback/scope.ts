import type { Sample } from '../mod-format/Module';
import { VOICE_FULL_SCALE } from './Mixer';
import { getBytesPerSecond, getNextPass, getPassEnd, type Voice } from './Voice';

const SCOPE_WINDOW_SECONDS = 0.012;

/** Samples the voice's next milliseconds, in -1..1. A silent voice has no points. */
export function getVoiceScopePoints(
  voice: Voice,
  samples: readonly Sample[],
  pointCount: number,
): number[] {
  if (!voice.isActive || voice.volume === 0) return [];
  const sample = samples[voice.sampleIndex];
  const nextSample = samples[voice.nextSampleIndex];
  const { data } = sample;
  const passEnd = getPassEnd(voice, samples);
  const { data: loopData, start: loopStart, end: loopEnd } = getNextPass(sample, nextSample);
  const bytesPerPoint = (getBytesPerSecond(voice) * SCOPE_WINDOW_SECONDS) / pointCount;
  const gain = voice.volume / VOICE_FULL_SCALE;

  const points = new Array<number>(pointCount);
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    const index = (voice.position + pointIndex * bytesPerPoint) | 0;
    const value =
      index < passEnd
        ? data[index]
        : loopData[loopStart + ((index - passEnd) % (loopEnd - loopStart))];
    points[pointIndex] = value * gain;
  }
  return points;
}
