import type { Sample } from '../mod-format/Module';
import { PAULA_CLOCK_HZ } from '../mod-format/periodTable';
import { MIN_FAST_TRACKER_PERIOD } from './periods';

export const CENTER_PANNING = 0.5;

/** One sound chip channel. It names samples by index into a table, so that edits are heard. */
export type Voice = {
  isActive: boolean;
  sampleIndex: number;
  /** The sample whose loop follows the current pass. */
  loopSampleIndex: number;
  /** The current pass runs to the end of the sample instead of the end of its loop. */
  isFullPass: boolean;
  /** Fractional byte index. */
  position: number;
  /** 0 holds the position. */
  period: number;
  /** 0..64. */
  volume: number;
  /** 0 is left and 1 is right. */
  panning: number;
  /** The voice's latest output, from which the mixer computes the next step. */
  leftLevel: number;
  rightLevel: number;
};

/** The bytes `start <= index < end` of `data`. */
type ByteRange = Readonly<{ data: Int8Array; start: number; end: number }>;

const SILENT_LOOP: ByteRange = { data: new Int8Array(2), start: 0, end: 2 };

export function createVoice(panning: number): Voice {
  return {
    isActive: false,
    sampleIndex: 0,
    loopSampleIndex: 0,
    isFullPass: false,
    position: 0,
    period: 0,
    volume: 0,
    panning,
    leftLevel: 0,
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
  voice.loopSampleIndex = sampleIndex;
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

/** The bytes that repeat after the current pass. */
export function getLoopRange(voice: Voice, samples: readonly Sample[]): ByteRange {
  const { data, loopStart, loopLength } = samples[voice.loopSampleIndex];
  return loopLength === 0 ? SILENT_LOOP : { data, start: loopStart, end: loopStart + loopLength };
}

/** Continues `byteOffset` bytes into the loop, or stops the voice when there is no loop. */
export function enterLoop(voice: Voice, samples: readonly Sample[], byteOffset: number): void {
  const { loopStart, loopLength } = samples[voice.loopSampleIndex];
  voice.isActive = loopLength > 0;
  voice.sampleIndex = voice.loopSampleIndex;
  voice.isFullPass = false;
  voice.position = voice.isActive ? loopStart + (byteOffset % loopLength) : 0;
}

/** Moves the position by `seconds`. Afterwards an active voice is inside its pass. */
export function advanceVoice(voice: Voice, samples: readonly Sample[], seconds: number): void {
  if (!voice.isActive) return;
  voice.position += seconds * getBytesPerSecond(voice);
  const overshoot = voice.position - getPassEnd(voice, samples);
  if (overshoot >= 0) enterLoop(voice, samples, overshoot);
}
