import { createTone } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { resampleAudio } from './resampleAudio';

const EDGE_FRAME_COUNT = 100;

/** Returns the resampled tone without its ends, where the filter reads silence. */
function resampleTone(frequencyHz, inputRate, outputRate) {
  const input = createTone({ frequencyHz, sampleRate: inputRate, durationSeconds: 0.25 });
  const output = completeJob(resampleAudio(input, { inputRate, outputRate }));
  return output.subarray(EDGE_FRAME_COUNT, -EDGE_FRAME_COUNT);
}

/** Relative to the input tone, whose mean power is 0.125. */
function measureLevelDb(frames) {
  const power = frames.reduce((sum, level) => sum + level * level, 0) / frames.length;
  return 10 * Math.log10(power / 0.125);
}

describe.each([22_050, 44_100, 48_000, 96_000])('from %d Hz to 16,574 Hz', (inputRate) => {
  test.each([50, 1000, 3000, 5000, 6000, 6500])('%d Hz passes within 0.5 dB', (frequencyHz) => {
    const levelDb = measureLevelDb(resampleTone(frequencyHz, inputRate, 16_574));
    expect(Math.abs(levelDb)).toBeLessThan(0.5);
  });

  test.each([10_000, 10_300, 11_000])('%d Hz is rejected by 60 dB', (frequencyHz) => {
    expect(measureLevelDb(resampleTone(frequencyHz, inputRate, 16_574))).toBeLessThan(-60);
  });
});

test.each([
  [48_000, 16_574],
  [8363, 16_574],
  [16_574, 44_100],
])('a tone from %d Hz to %d Hz is within -55 dB of the ideal one', (inputRate, outputRate) => {
  const expected = createTone({ frequencyHz: 1000, sampleRate: outputRate });
  const actual = resampleTone(1000, inputRate, outputRate);
  const error = actual.map((level, index) => level - expected[EDGE_FRAME_COUNT + index]);
  expect(measureLevelDb(error)).toBeLessThan(-55);
});

test('equal rates return the input', () => {
  const input = Float32Array.of(1, -1);
  expect(completeJob(resampleAudio(input, { inputRate: 8000, outputRate: 8000 }))).toBe(input);
});

test('a loop over the whole input keeps its level at both ends', () => {
  const options = { inputRate: 3, outputRate: 1, loop: { start: 0, end: 30 } };
  const output = completeJob(resampleAudio(new Float32Array(30).fill(0.5), options));
  expect([output[0], output[9]]).toEqual([expect.closeTo(0.5, 5), expect.closeTo(0.5, 5)]);
});
