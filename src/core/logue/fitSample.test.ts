import { buildSample } from '../../../test/support/buildModule';
import { measureFrequency } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { BASE_SAMPLE_RATE } from '../mod-format/notes';
import { createFitPreview, fitSample } from './fitSample';
import { MAX_OSCILLATOR_FRAME_COUNT } from './OscillatorSample';

const PERIOD = 64;
const data = new Int8Array(64_000).map(
  (_, index) => 100 * Math.sin((2 * Math.PI * index) / PERIOD),
);

function fitLongSample(method, loop = {}) {
  return completeJob(fitSample(buildSample({ data, ...loop }), method));
}

test('frames after the loop end do not count against the capacity', () => {
  const { frames, sampleRate } = fitLongSample('downsample', { loopStart: 64, loopLength: 128 });
  expect([frames.length, sampleRate]).toEqual([192, BASE_SAMPLE_RATE]);
});

test('truncating keeps the start at its own rate and fades the end out', () => {
  const { frames, sampleRate } = fitLongSample('truncate');
  expect([frames.length, sampleRate]).toEqual([MAX_OSCILLATOR_FRAME_COUNT, BASE_SAMPLE_RATE]);
  expect(frames.at(-1)).toBe(0);
});

test('downsampling keeps the duration and the pitch', () => {
  const { frames, sampleRate } = fitLongSample('downsample');
  expect(frames.length / sampleRate).toBeCloseTo(data.length / BASE_SAMPLE_RATE);
  expect(measureFrequency(frames) * sampleRate).toBeCloseTo(BASE_SAMPLE_RATE / PERIOD, 1);
});

test.each([4, 64, 6400, 64_000])('a downsampled loop of %i frames fits', (length) => {
  const loop = { loopStart: data.length - length, loopLength: length };
  const { frames, loopLength } = fitLongSample('downsample', loop);
  expect(frames.length).toBeLessThanOrEqual(MAX_OSCILLATOR_FRAME_COUNT);
  expect(loopLength).toBeGreaterThan(0);
});

test('a downsampled loop has no step at its seam', () => {
  const { frames, loopLength } = fitLongSample('downsample', { loopLength: data.length });
  const extrapolatedLevel = 2 * frames.at(-1) - frames.at(-2);
  expect(Math.abs(frames.at(-loopLength) - extrapolatedLevel)).toBeLessThan(7);
});

test('the preview of a downsampled sample has the original pitch', () => {
  const preview = completeJob(createFitPreview(buildSample({ data }), 'downsample'));
  expect(1 / measureFrequency(preview.data)).toBeCloseTo(PERIOD);
});
