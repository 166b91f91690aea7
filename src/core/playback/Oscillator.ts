import { createRange } from '../common/numbers';

const HALF_CYCLE_LENGTH = 32;
const AMPLITUDE = 255;
const SINE_TABLE = createRange(HALF_CYCLE_LENGTH).map((index) =>
  Math.floor(AMPLITUDE * Math.sin((Math.PI * index) / HALF_CYCLE_LENGTH)),
);

const SINE_SHAPE = 0;
const RAMP_SHAPE = 1;
const SHAPE_MASK = 0b011;
const KEEP_PHASE_FLAG = 0b100;

/** The low-frequency oscillator of vibrato or tremolo. */
export type Oscillator = Readonly<{
  /** 0..63; the output is negative in the second half. */
  phase: number;
  rate: number;
  depth: number;
  /** The parameter of `E4x` or `E7x`. */
  waveform: number;
}>;

export const INITIAL_OSCILLATOR: Oscillator = { phase: 0, rate: 0, depth: 0, waveform: 0 };

/** Takes rate and depth from the nibbles of `parameter`. A zero nibble keeps its last value. */
export function configureOscillator(oscillator: Oscillator, parameter: number): Oscillator {
  const { phase, rate, depth, waveform } = oscillator;
  return { phase, rate: parameter >> 4 || rate, depth: parameter & 0x0f || depth, waveform };
}

export function advanceOscillator({ phase, rate, depth, waveform }: Oscillator): Oscillator {
  return { phase: (phase + rate) % (2 * HALF_CYCLE_LENGTH), rate, depth, waveform };
}

export function restartOscillator(oscillator: Oscillator): Oscillator {
  const { rate, depth, waveform } = oscillator;
  return waveform & KEEP_PHASE_FLAG ? oscillator : { phase: 0, rate, depth, waveform };
}

/**
 * Returns wave × depth / 2^`shift`, rounded toward zero. ProTracker selects the half of the ramp
 * by `vibratoPhase`, also for tremolo.
 */
export function getOscillatorOffset(
  { phase, depth, waveform }: Oscillator,
  vibratoPhase: number,
  shift: number,
): number {
  const index = phase % HALF_CYCLE_LENGTH;
  const magnitude = (getWaveMagnitude(waveform & SHAPE_MASK, index, vibratoPhase) * depth) >> shift;
  return phase < HALF_CYCLE_LENGTH ? magnitude : -magnitude;
}

function getWaveMagnitude(shape: number, index: number, vibratoPhase: number): number {
  if (shape === SINE_SHAPE) return SINE_TABLE[index];
  if (shape !== RAMP_SHAPE) return AMPLITUDE;
  return vibratoPhase < HALF_CYCLE_LENGTH ? 8 * index : AMPLITUDE - 8 * index;
}
