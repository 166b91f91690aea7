// The two inner loops of playback. Hermes interprets them, so they keep their state in local
// variables and call no function.
import type { Sample } from '../mod-format/Module';
import { getLoopRange, getPassEnd, type Voice } from './Voice';

/** The frames `startFrame <= frame < endFrame` of the mix buffers, for one active voice. */
export type MixSpan = Readonly<{
  left: Float64Array;
  right: Float64Array;
  startFrame: number;
  endFrame: number;
  leftGain: number;
  rightGain: number;
  bytesPerFrame: number;
}>;

/** A step reaches this many frames past the one in which it happens. */
export const STEP_TAIL_FRAME_COUNT = 2;

/** Adds a step of `height` exactly at `frame` to a buffer of differences. */
export function addStep(differences: Float64Array, frame: number, height: number): void {
  if (height === 0) return;
  differences[frame] += height / 2;
  differences[frame + 1] += height / 2;
}

/**
 * Paula holds each byte until the next, so its output is a series of steps. This adds each step
 * after the current byte to buffers of differences, spread over three frames by a quadratic
 * B-spline, which suppresses aliasing. Returns the last byte.
 */
export function addSteppedVoice(voice: Voice, samples: readonly Sample[], span: MixSpan): number {
  const { left, right, endFrame, leftGain, rightGain } = span;
  const hasLeft = leftGain > 0;
  const hasRight = rightGain > 0;
  const framesPerByte = 1 / span.bytesPerFrame;
  const loop = getLoopRange(voice, samples);
  let { data } = samples[voice.sampleIndex];
  let passEnd = getPassEnd(voice, samples);
  let index = voice.position | 0;
  let value = data[index];

  const firstTime = span.startFrame + (index + 1 - voice.position) * framesPerByte;
  for (let time = firstTime; time < endFrame; time += framesPerByte) {
    if (++index >= passEnd) ({ data, start: index, end: passEnd } = loop);
    const height = data[index] - value;
    if (height === 0) continue;
    value += height;

    const frame = time | 0;
    const fraction = time - frame;
    const third = 0.5 * fraction * fraction * height;
    const first = third + (0.5 - fraction) * height;
    const second = height - first - third;
    if (hasLeft) {
      left[frame] += first * leftGain;
      left[frame + 1] += second * leftGain;
      left[frame + 2] += third * leftGain;
    }
    if (hasRight) {
      right[frame] += first * rightGain;
      right[frame + 1] += second * rightGain;
      right[frame + 2] += third * rightGain;
    }
  }
  return value;
}

/** Adds the linearly interpolated voice to buffers of levels. Returns the last value. */
export function addLinearVoice(voice: Voice, samples: readonly Sample[], span: MixSpan): number {
  const { left, right, endFrame, leftGain, rightGain, bytesPerFrame } = span;
  const loop = getLoopRange(voice, samples);
  let { data } = samples[voice.sampleIndex];
  let passEnd = getPassEnd(voice, samples);
  let index = voice.position | 0;
  let previousByte = 0;
  let nextByte = data[index];
  // Starting one byte early makes the first frame load both of its neighbours.
  let fraction = voice.position - index + 1;
  let value = 0;

  for (let frame = span.startFrame; frame < endFrame; frame++) {
    for (; fraction >= 1; fraction--) {
      if (++index >= passEnd) ({ data, start: index, end: passEnd } = loop);
      previousByte = nextByte;
      nextByte = data[index];
    }
    value = previousByte + (nextByte - previousByte) * fraction;
    left[frame] += value * leftGain;
    right[frame] += value * rightGain;
    fraction += bytesPerFrame;
  }
  return value;
}
