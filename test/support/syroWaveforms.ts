const getTriangle = (index: number): number => Math.abs(((3 * index) % 510) - 255) - 128;
const getNoise = (index: number): number =>
  (((7919 * index * index + 104_729 * index) % 65_521) % 256) - 128;

const GENERATORS = {
  silence: () => 0,
  sawtooth: (index: number) => ((7 * index) % 256) - 128,
  triangle: getTriangle,
  noise: getNoise,
  decay: (index: number) => Math.trunc(getNoise(index) / 2 ** Math.floor((index % 1024) / 128)),
  alternating: (index: number) => (index % 4096 < 2048 ? getNoise(index) : getTriangle(index)),
};

type WaveformName = keyof typeof GENERATORS;

/** `triangle` compresses in predicted mode, `decay` in direct mode, and `noise` not at all. */
export function generateWaveform(name: WaveformName, frameCount: number): Int8Array {
  return new Int8Array(frameCount).map((_, index) => GENERATORS[name](index));
}
