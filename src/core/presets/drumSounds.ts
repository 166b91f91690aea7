import {
  createFilter,
  createNoise,
  getDecay,
  MIDDLE_C_HZ,
  renderOneShot,
  type SynthesizedSound,
  TWO_PI,
} from './synthesis';

/** A sine whose frequency falls exponentially from `startHz` to `endHz`. */
function getSweptSine(time: number, startHz: number, endHz: number, timeConstant: number): number {
  const sweepPhase = (startHz - endHz) * timeConstant * (1 - Math.exp(-time / timeConstant));
  return Math.sin(TWO_PI * (endHz * time + sweepPhase));
}

/** High-passed noise and inharmonic frequency modulation. */
export function synthesizeCymbal(seconds: number, cutoffHz: number): SynthesizedSound {
  const readNoise = createNoise(3);
  const applyFilter = createFilter('highPass', 1);
  return renderOneShot(seconds, (time) => {
    const partials = Math.sin(TWO_PI * 5370 * time + 5 * Math.sin(TWO_PI * 1483 * time));
    return applyFilter(readNoise() + 0.5 * partials, cutoffHz) * getDecay(time, seconds * 1.15);
  });
}

export function synthesizeKick(): SynthesizedSound {
  const readNoise = createNoise(1);
  return renderOneShot(0.26, (time) => {
    const tone = getSweptSine(time, 240, 49, 0.022) * getDecay(time, 0.32);
    const click = readNoise() * getDecay(time, 0.008);
    return Math.tanh(2.2 * tone + 0.5 * click);
  });
}

export function synthesizeSnare(): SynthesizedSound {
  const readNoise = createNoise(2);
  const applyFilter = createFilter('highPass', 0.8);
  return renderOneShot(0.28, (time) => {
    const tone = getSweptSine(time, 330, 185, 0.012) * getDecay(time, 0.15);
    const noise = applyFilter(readNoise(), 900) * getDecay(time, 0.33);
    return Math.tanh(1.1 * tone + 0.9 * noise);
  });
}

export function synthesizeClap(): SynthesizedSound {
  const burstSeconds = 0.011;
  const tailStartTime = 3 * burstSeconds;
  const readNoise = createNoise(4);
  const applyFilter = createFilter('bandPass', 1.6);
  return renderOneShot(0.3, (time) => {
    const envelope =
      time < tailStartTime
        ? getDecay(time % burstSeconds, 0.018)
        : Math.exp((tailStartTime - time) / 0.055);
    return Math.tanh(2 * applyFilter(readNoise(), 1250) * envelope);
  });
}

export function synthesizeTom(): SynthesizedSound {
  const readNoise = createNoise(5);
  return renderOneShot(0.36, (time) => {
    const tone = getSweptSine(time, 250, MIDDLE_C_HZ / 2, 0.05) * getDecay(time, 0.44);
    return Math.tanh(1.4 * tone + 0.3 * readNoise() * getDecay(time, 0.05));
  });
}
