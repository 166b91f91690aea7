import { BASE_SAMPLE_RATE } from '../../src/core/mod-format/notes';

type ToneOptions = {
  frequencyHz: number;
  sampleRate?: number;
  durationSeconds?: number;
  /** The amplitude of each harmonic, starting with the fundamental. */
  harmonics?: number[];
};

/** Returns a band-limited tone; by default, one second of a sine at half of full scale. */
export function createTone(options: ToneOptions): Float32Array {
  const { frequencyHz, sampleRate = BASE_SAMPLE_RATE, durationSeconds = 1 } = options;
  const frames = new Float32Array(Math.round(durationSeconds * sampleRate));
  (options.harmonics ?? [0.5]).forEach((amplitude, harmonicIndex) => {
    const phaseStep = (2 * Math.PI * frequencyHz * (harmonicIndex + 1)) / sampleRate;
    if (phaseStep >= Math.PI) return;
    for (let index = 0; index < frames.length; index++) {
      frames[index] += amplitude * Math.sin(index * phaseStep);
    }
  });
  return frames;
}

/** Returns the same white noise in -`amplitude`..`amplitude` on every call. */
export function createNoise(frameCount: number, amplitude = 0.5): Float32Array {
  let state = 1;
  return new Float32Array(frameCount).map(() => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (state / 2 ** 31) * amplitude;
  });
}

/** Measures a tone that rises through zero once per period, in cycles per frame. */
export function measureFrequency(frames: ArrayLike<number>): number {
  const crossings: number[] = [];
  for (let index = 1; index < frames.length; index++) {
    const previous = frames[index - 1];
    if (previous < 0 && frames[index] >= 0)
      crossings.push(index - previous / (frames[index] - previous));
  }
  return (crossings.length - 1) / (crossings[crossings.length - 1] - crossings[0]);
}
