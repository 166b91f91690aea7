// The inner loops of playback. Hermes interprets them, so they keep their state in local variables
// and call no function for a byte or a frame.
import type { Sample } from '../mod-format/Module';
import { MIX_BUFFER } from './mixBuffer';
import { getNextPass, getPassEnd, type Voice } from './Voice';

/** An active voice during the frames `startFrame <= frame < endFrame` of a block. */
export type VoiceSpan = Readonly<{
  voice: Voice;
  samples: readonly Sample[];
  startFrame: number;
  endFrame: number;
  bytesPerFrame: number;
}>;

// Step times are in fixed point, because Hermes is slow to truncate a fraction.
const FRACTION_BIT_COUNT = 19;
const UNITS_PER_FRAME = 1 << FRACTION_BIT_COUNT;

/**
 * 1 makes the kernel a B-spline. This value lowers the sum of the audible aliases by 4 dB at every
 * period; a lower one would raise those below 10 kHz.
 */
const STEP_CURVATURE = 0.8;

/** Adds a step of `height` that falls exactly on a frame. */
export function addStep(bufferIndex: number, height: number): void {
  MIX_BUFFER[bufferIndex] += height / 2;
  MIX_BUFFER[bufferIndex + 1] += height / 2;
}

/**
 * Paula holds each byte until the next, so its output is a series of steps. This adds the steps
 * after the current byte to a bus, as differences. Returns the level after the last step.
 */
export function addSteppedVoice(busOffset: number, span: VoiceSpan, gain: number): number {
  const { voice, samples, startFrame, endFrame, bytesPerFrame } = span;
  const nextSample = samples[voice.nextSampleIndex];
  let sample = samples[voice.sampleIndex];
  let { data } = sample;
  let passEnd = getPassEnd(voice, samples);
  let index = (voice.position | 0) + 1;
  let value = data[index - 1];

  const interval = (UNITS_PER_FRAME / bytesPerFrame) | 0;
  const endTime = (busOffset + endFrame) << FRACTION_BIT_COUNT;
  let time = (busOffset + startFrame) << FRACTION_BIT_COUNT;
  time += ((index - voice.position) * interval) | 0;

  while (time < endTime) {
    if (index >= passEnd) {
      ({ data, start: index, end: passEnd } = getNextPass(sample, nextSample));
      sample = nextSample;
    }
    const byteCount = Math.min(Math.ceil((endTime - time) / interval), passEnd - index);
    addByteSteps(data, index, index + byteCount, value, time, interval, gain);
    index += byteCount;
    time += byteCount * interval;
    value = data[index - 1];
  }
  return value * gain;
}

/** Spreads each step over three frames with a quadratic kernel, which suppresses aliasing. */
function addByteSteps(
  data: Int8Array,
  startIndex: number,
  endIndex: number,
  previousValue: number,
  startTime: number,
  interval: number,
  gain: number,
): void {
  const differences = MIX_BUFFER;
  const fractionBitCount = FRACTION_BIT_COUNT;
  const framesPerUnit = 1 / UNITS_PER_FRAME;
  const curvature = STEP_CURVATURE;
  const halfGain = gain / 2;
  let value = previousValue;

  for (let index = startIndex, time = startTime; index < endIndex; index++, time += interval) {
    const nextValue = data[index];
    const change = nextValue - value;
    value = nextValue;
    if (change === 0) continue;

    const frame = time >> fractionBitCount;
    const fraction = time * framesPerUnit - frame;
    const halfHeight = change * halfGain;
    const lateShare = halfHeight * fraction;
    const earlyShare = halfHeight - lateShare;
    const correction = curvature * fraction * earlyShare;
    differences[frame] += earlyShare - correction;
    differences[frame + 1] += halfHeight + 2 * correction;
    differences[frame + 2] += lateShare - correction;
  }
}

/** Adds the linearly interpolated voice to a bus, as levels. Returns the last level. */
export function addLinearVoice(busOffset: number, span: VoiceSpan, gain: number): number {
  const { voice, samples, bytesPerFrame } = span;
  const levels = MIX_BUFFER;
  const endFrame = busOffset + span.endFrame;
  const nextSample = samples[voice.nextSampleIndex];
  let sample = samples[voice.sampleIndex];
  let { data } = sample;
  let passEnd = getPassEnd(voice, samples);
  let index = voice.position | 0;
  let previousLevel = 0;
  let nextLevel = data[index] * gain;
  // Starting one byte early makes the first frame load both of its neighbours.
  let fraction = voice.position - index + 1;
  let level = 0;

  for (let frame = busOffset + span.startFrame; frame < endFrame; frame++) {
    for (; fraction >= 1; fraction--) {
      if (++index >= passEnd) {
        ({ data, start: index, end: passEnd } = getNextPass(sample, nextSample));
        sample = nextSample;
      }
      previousLevel = nextLevel;
      nextLevel = data[index] * gain;
    }
    level = previousLevel + (nextLevel - previousLevel) * fraction;
    levels[frame] += level;
    fraction += bytesPerFrame;
  }
  return level;
}
