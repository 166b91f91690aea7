// The YIN method: a period is a lag at which the signal differs little from itself.

import { type Job, scaleJobProgress } from '../../common/Job';
import { BASE_SAMPLE_RATE } from '../../mod-format/notes';
import { getRangeLength } from '../FrameRange';
import { findBodyRange } from './envelope';

export const CENTS_PER_OCTAVE = 1200;

/** Lags cover 31 Hz to 4 kHz. */
const MIN_LAG = 4;
const MAX_LAG = 540;
const SEGMENT_LENGTH = 1280;
const SEGMENT_COUNT = 9;
const LAGS_PER_BLOCK = 64;
/** Noise has a normalized difference near 1 at every lag. */
const MAX_PERIODIC_DIFFERENCE = 0.2;
/** The period is the shortest lag that matches almost as well as the best one. */
const DIFFERENCE_TOLERANCE = 0.05;
const MAX_DEVIATION_CENTS = 60;
const LOW_HARMONIC_NUMBERS = [1, 2, 3, 4];
const MIN_LOW_HARMONIC_ENERGY_RATIO = 0.02;

type Minimum = { lag: number; difference: number };

/** Returns the interval from the nearest octave of `referenceHz`, in -600..600 cents. */
export function getPitchClassOffset(frequencyHz: number, referenceHz: number): number {
  const octaves = Math.log2(frequencyHz / referenceHz);
  return (octaves - Math.round(octaves)) * CENTS_PER_OCTAVE;
}

/** Returns the fundamental in Hz at `BASE_SAMPLE_RATE`, or null without one steady pitch. */
export function* detectPitch(frames: Float32Array): Job<number | null> {
  const body = findBodyRange(frames);
  const segmentLength = Math.min(SEGMENT_LENGTH, getRangeLength(body));
  const spacing = (getRangeLength(body) - segmentLength) / SEGMENT_COUNT;
  const frequencies: number[] = [];
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const start = Math.floor(body.start + (index + 0.5) * spacing);
    const job = detectPeriod(frames.subarray(start, start + segmentLength));
    const period = yield* scaleJobProgress(job, index / SEGMENT_COUNT, (index + 1) / SEGMENT_COUNT);
    if (period !== null) frequencies.push(BASE_SAMPLE_RATE / period);
  }
  return findMajorityPitch(frequencies);
}

/** Averages the estimates near the median, provided that most segments gave such an estimate. */
function findMajorityPitch(frequencies: number[]): number | null {
  const median = frequencies.sort((first, second) => first - second)[frequencies.length >> 1];
  const offsets = frequencies
    .map((frequency) => getPitchClassOffset(frequency, median))
    .filter((cents) => Math.abs(cents) <= MAX_DEVIATION_CENTS);
  if (offsets.length <= SEGMENT_COUNT / 2) return null;
  const meanOffset = offsets.reduce((sum, cents) => sum + cents) / offsets.length;
  return median * 2 ** (meanOffset / CENTS_PER_OCTAVE);
}

function* detectPeriod(segment: Float32Array): Job<number | null> {
  const frames = smoothFrames(segment);
  const minima = findMinima(yield* computeDifferences(frames));
  const bestDifference = Math.min(...minima.map(({ difference }) => difference));
  if (bestDifference > MAX_PERIODIC_DIFFERENCE) return null;
  const matches = minima.filter(
    ({ difference }) => difference <= bestDifference + DIFFERENCE_TOLERANCE,
  );
  // The match at n periods measures the period n times as precisely as the first one.
  let period = matches[0].lag;
  for (const { lag } of matches) {
    const periodCount = Math.round(lag / period);
    if (Math.abs(lag - periodCount * period) < 1) period = lag / periodCount;
  }
  return hasLowHarmonics(frames, period) ? period : null;
}

/** A minor chord repeats at a low frequency that none of its notes has, and that is not heard. */
function hasLowHarmonics(frames: Float32Array, period: number): boolean {
  const cycles = frames.subarray(0, Math.round(Math.floor(frames.length / period) * period));
  const totalEnergy = cycles.reduce((sum, level) => sum + level * level, 0);
  return LOW_HARMONIC_NUMBERS.some(
    (number) =>
      getEnergyAtPeriod(cycles, period / number) >= totalEnergy * MIN_LOW_HARMONIC_ENERGY_RATIO,
  );
}

/** Goertzel's algorithm. */
function getEnergyAtPeriod(frames: Float32Array, period: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI) / period);
  let current = 0;
  let previous = 0;
  for (const level of frames) {
    const next = level + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return (2 * (current ** 2 + previous ** 2 - coefficient * current * previous)) / frames.length;
}

/** A binomial low-pass. High harmonics would hide a minimum that lies between two lags. */
function smoothFrames(frames: Float32Array): Float32Array {
  return frames
    .subarray(4)
    .map(
      (level, index) =>
        frames[index] +
        4 * frames[index + 1] +
        6 * frames[index + 2] +
        4 * frames[index + 3] +
        level,
    );
}

/** Returns the squared difference at each lag, divided by its mean over the shorter lags. */
function* computeDifferences(frames: Float32Array): Job<Float32Array> {
  const maxLag = Math.min(MAX_LAG, frames.length >> 1);
  const differences = new Float32Array(maxLag + 1);
  let sum = 0;
  for (let lag = 1; lag <= maxLag; lag++) {
    if (lag % LAGS_PER_BLOCK === 0) yield lag / maxLag;
    const difference = getSquaredDifference(frames, lag, frames.length - maxLag);
    sum += difference;
    differences[lag] = sum === 0 ? 1 : (difference * lag) / sum;
  }
  return differences;
}

function getSquaredDifference(frames: Float32Array, lag: number, length: number): number {
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const difference = frames[index] - frames[index + lag];
    sum += difference * difference;
  }
  return sum;
}

/** Returns the local minima, each refined to the vertex of a parabola through three lags. */
function findMinima(differences: Float32Array): Minimum[] {
  const minima: Minimum[] = [];
  for (let lag = MIN_LAG; lag < differences.length - 1; lag++) {
    const previous = differences[lag - 1];
    const current = differences[lag];
    const next = differences[lag + 1];
    if (current >= previous || current > next) continue;
    const shift = (previous - next) / (2 * (previous - 2 * current + next));
    minima.push({ lag: lag + shift, difference: current - ((previous - next) * shift) / 4 });
  }
  return minima;
}
