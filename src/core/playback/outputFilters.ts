export type SoundModel = 'a500' | 'a1200' | 'linear';

const A500_LOW_PASS_HZ = 4421;
const A500_HIGH_PASS_HZ = 5.13;
const A1200_HIGH_PASS_HZ = 5.32;
const LED_LOW_PASS_HZ = 3091;
const LED_Q = 0.66;

export type ModelCoefficients = Readonly<{
  /**
   * The share of the level that is carried into the next frame. Just below 1, it integrates a
   * buffer of differences and is the high-pass filter; 0 passes a buffer of levels through.
   */
  feedback: number;
  /** The coefficient of the one-pole low-pass filter; 1 passes everything. */
  smoothing: number;
}>;

/** The integrator states of a two-pole state variable filter. */
export type LedFilterState = Readonly<{ bandPass: number; lowPass: number }>;

function getHighPassFeedback(cutoffHz: number, sampleRate: number): number {
  return Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
}

/** Solves for the coefficient that attenuates `cutoffHz` by exactly 3 dB. */
function getLowPassSmoothing(cutoffHz: number, sampleRate: number): number {
  const versine = 1 - Math.cos((2 * Math.PI * cutoffHz) / sampleRate);
  return Math.sqrt(versine * (versine + 2)) - versine;
}

export function createModelCoefficients(sampleRate: number): Record<SoundModel, ModelCoefficients> {
  return {
    a500: {
      feedback: getHighPassFeedback(A500_HIGH_PASS_HZ, sampleRate),
      smoothing: getLowPassSmoothing(A500_LOW_PASS_HZ, sampleRate),
    },
    a1200: { feedback: getHighPassFeedback(A1200_HIGH_PASS_HZ, sampleRate), smoothing: 1 },
    linear: { feedback: 0, smoothing: 1 },
  };
}

/** Filters `frames` in place and returns the state after them. */
export function applyLedFilter(
  frames: Float32Array,
  state: LedFilterState,
  sampleRate: number,
): LedFilterState {
  const gain = Math.tan((Math.PI * LED_LOW_PASS_HZ) / sampleRate);
  const scale = 1 / (1 + gain * (gain + 1 / LED_Q));
  const frameCount = frames.length;
  let { bandPass, lowPass } = state;
  for (let frame = 0; frame < frameCount; frame++) {
    const band = (bandPass + gain * (frames[frame] - lowPass)) * scale;
    const low = lowPass + gain * band;
    bandPass = 2 * band - bandPass;
    lowPass = 2 * low - lowPass;
    frames[frame] = low;
  }
  return { bandPass: flushToZero(bandPass), lowPass: flushToZero(lowPass) };
}

/** A decaying filter state would otherwise end among the subnormal numbers, which are slow. */
export function flushToZero(level: number): number {
  return level > -1e-9 && level < 1e-9 ? 0 : level;
}
