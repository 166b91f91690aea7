import type { Sample } from '../mod-format/Module';
import { PAULA_CLOCK_HZ } from '../mod-format/periodTable';
import { MIN_FAST_TRACKER_PERIOD } from './periods';

export const CENTER_PANNING = 0;

/** One sound chip channel. It names samples by index into a table, so that edits are heard. */
export type Voice = {
  isActive: boolean;
  sampleIndex: number;
  /** The sample that follows the current pass; it differs during a sample swap. */
  nextSampleIndex: number;
  /** The current pass runs to the end of the sample instead of the end of its loop. */
  isFullPass: boolean;
  /** Fractional byte index. */
  position: number;
  /** 0 holds the position. */
  period: number;
  /** 0..64. */
  volume: number;
  /** -1 is left and 1 is right. */
  panning: number;
  /** The voice's latest output on each bus, from which the mixer computes the next step. */
  leftLevel: number;
  centerLevel: number;
  rightLevel: number;
};

/** The bytes `start <= index < end` of `data`. */
type Pass = Readonly<{ data: Int8Array; start: number; end: number }>;

const SILENCE = new Int8Array(256);
const SILENT_PASS: Pass = { data: SILENCE, start: 0, end: SILENCE.length };

export function createVoice(panning: number): Voice {
  return {
    isActive: false,
    sampleIndex: 0,
    nextSampleIndex: 0,
    isFullPass: false,
    position: 0,
    period: 0,
    volume: 0,
    panning,
    leftLevel: 0,
    centerLevel: 0,
    rightLevel: 0,
  };
}

/** ProTracker plays the whole sample before a loop that starts at byte 0. */
export function startVoice(
  voice: Voice,
  samples: readonly Sample[],
  sampleIndex: number,
  isProTracker: boolean,
): void {
  voice.isActive = samples[sampleIndex].data.length > 0;
  voice.sampleIndex = sampleIndex;
  voice.nextSampleIndex = sampleIndex;
  voice.isFullPass = isProTracker && samples[sampleIndex].loopStart === 0;
  voice.position = 0;
}

/** Vibrato and arpeggio can pass the highest note; the limit bounds the mixer's work. */
export function getBytesPerSecond({ period }: Voice): number {
  if (period === 0) return 0;
  return PAULA_CLOCK_HZ / (period < MIN_FAST_TRACKER_PERIOD ? MIN_FAST_TRACKER_PERIOD : period);
}

/** The byte index at which the current pass ends. */
export function getPassEnd(voice: Voice, samples: readonly Sample[]): number {
  const { data, loopStart, loopLength } = samples[voice.sampleIndex];
  return voice.isFullPass || loopLength === 0 ? data.length : loopStart + loopLength;
}

/**
 * The bytes that follow a pass through `sample`: the loop of `nextSample`. A one-shot `nextSample`
 * plays once after a looped sample, and not at all after another one-shot.
 */
export function getNextPass(sample: Sample, nextSample: Sample): Pass {
  const { data, loopStart, loopLength } = nextSample;
  if (loopLength > 0) return { data, start: loopStart, end: loopStart + loopLength };
  return sample.loopLength > 0 && data.length > 0
    ? { data, start: 0, end: data.length }
    : SILENT_PASS;
}

/** Continues `byteOffset` bytes into the next pass, or stops the voice when there is none. */
export function enterNextPass(voice: Voice, samples: readonly Sample[], byteOffset: number): void {
  const nextSample = samples[voice.nextSampleIndex];
  const pass = getNextPass(samples[voice.sampleIndex], nextSample);
  const { loopLength } = nextSample;
  voice.sampleIndex = voice.nextSampleIndex;
  voice.isFullPass = false;
  voice.position = pass.start + (loopLength > 0 ? byteOffset % loopLength : byteOffset);
  voice.isActive = pass !== SILENT_PASS && voice.position < pass.end;
}

/** Moves the position by `seconds`. Afterwards an active voice is inside its pass. */
export function advanceVoice(voice: Voice, samples: readonly Sample[], seconds: number): void {
  if (!voice.isActive) return;
  voice.position += seconds * getBytesPerSecond(voice);
  const overshoot = voice.position - getPassEnd(voice, samples);
  if (overshoot >= 0) enterNextPass(voice, samples, overshoot);
}
