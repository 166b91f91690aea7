import type { Sample } from '../mod-format/Module';
import { BASE_SAMPLE_RATE } from '../mod-format/notes';
import { normalizeFrames } from '../sampling/quantization';

export const TWO_PI = 2 * Math.PI;

/** This many frames hold exactly 40 cycles of middle C, so a loop of any multiple is in tune. */
export const TUNED_LOOP_LENGTH = 2534;
export const MIDDLE_C_HZ = (40 * BASE_SAMPLE_RATE) / TUNED_LOOP_LENGTH;

const WAVETABLE_LENGTH = 512;
const FADE_OUT_LENGTH = 256;

/** Returns the amplitude at `time` seconds. It is called once per frame, in order. */
export type Signal = (time: number) => number;

export type SynthesizedSound = Pick<Sample, 'data' | 'loopStart' | 'loopLength'>;

/** Returns a white noise source in -1..1 that gives the same sequence for the same `seed`. */
export function createNoise(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) | 0;
    return state / 0x8000_0000;
  };
}

/** Returns a two-pole state-variable filter, which is stable for `cutoffHz` up to 3,000. */
export function createFilter(
  type: 'lowPass' | 'bandPass' | 'highPass',
  resonance: number,
): (input: number, cutoffHz: number) => number {
  let lowPass = 0;
  let bandPass = 0;
  return (input, cutoffHz) => {
    const coefficient = (TWO_PI * cutoffHz) / BASE_SAMPLE_RATE;
    lowPass += coefficient * bandPass;
    const highPass = input - lowPass - bandPass / resonance;
    bandPass += coefficient * highPass;
    if (type === 'lowPass') return lowPass;
    return type === 'bandPass' ? bandPass : highPass;
  };
}

/** Returns a band-limited oscillator that takes its phase in cycles. Harmonics start at 1. */
export function createOscillator(
  harmonicCount: number,
  getAmplitude: (harmonic: number) => number,
): (phase: number) => number {
  const wavetable = new Float32Array(WAVETABLE_LENGTH);
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const amplitude = getAmplitude(harmonic);
    for (let index = 0; index < WAVETABLE_LENGTH; index++) {
      wavetable[index] += amplitude * Math.sin((TWO_PI * harmonic * index) / WAVETABLE_LENGTH);
    }
  }
  return (phase) => wavetable[(phase * WAVETABLE_LENGTH + 0.5) & (WAVETABLE_LENGTH - 1)];
}

/** Falls from 1 to exactly 0 at `duration`, so that a loop after it is periodic. */
export function getDecay(time: number, duration: number): number {
  const remainder = time < duration ? 1 - time / duration : 0;
  return remainder * remainder * remainder;
}

function getEvenFrameCount(seconds: number): number {
  return 2 * Math.ceil((seconds * BASE_SAMPLE_RATE) / 2);
}

function renderNormalized(frameCount: number, signal: Signal): Int8Array {
  const frames = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) frames[index] = signal(index / BASE_SAMPLE_RATE);
  return normalizeFrames(frames);
}

export function renderOneShot(seconds: number, signal: Signal): SynthesizedSound {
  const data = renderNormalized(getEvenFrameCount(seconds), signal);
  for (let distance = 0; distance < FADE_OUT_LENGTH; distance++) {
    data[data.length - 1 - distance] *= distance / FADE_OUT_LENGTH;
  }
  // The Amiga repeats the first two bytes after a one-shot sample ends.
  data.fill(0, 0, 2);
  return { data, loopStart: 0, loopLength: 0 };
}

/** `signal` must repeat every `loopLength` frames once `attackSeconds` have passed. */
export function renderLoop(
  attackSeconds: number,
  loopLength: number,
  signal: Signal,
): SynthesizedSound {
  const loopStart = getEvenFrameCount(attackSeconds);
  return { data: renderNormalized(loopStart + loopLength, signal), loopStart, loopLength };
}
