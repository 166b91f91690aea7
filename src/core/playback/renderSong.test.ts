import fc from 'fast-check';

import { buildModule, buildSample } from '../../../test/support/buildModule';
import { buildSineSample, buildSong, LOOPED_SQUARE } from '../../../test/support/sequencing';
import { measureFrequency } from '../../../test/support/signals';
import { areArraysEqual } from '../common/arrays';
import { getPeakLevel } from '../sampling/quantization';
import { renderSong, renderSongBlocks } from './renderSong';

const OPTIONS = { sampleRate: 8000, soundModel: 'linear' };
const ROW_FRAME_COUNT = 960;

function renderLeft(module, options) {
  return renderSong(module, { ...OPTIONS, ...options }).channelData[0];
}

test.each([
  [44_100, 'a500'],
  [48_000, 'a1200'],
  [48_000, 'linear'],
])('C-3 plays 16,574 bytes a second at %i Hz in the %s model', (sampleRate, soundModel) => {
  const frames = renderLeft(buildSong(['C-3 01']), {
    sampleRate,
    soundModel,
    maxDurationSeconds: 2,
  });
  expect(measureFrequency(frames) * sampleRate * 32).toBeCloseTo(16_574.3, 0);
});

test('ticks of a fractional length do not drift', () => {
  const module = buildSong({ 0: '--- -- F83', 63: 'C-2 01' }, { channelCount: 6 });
  const onsetFrame = renderLeft(module).findIndex((value) => value !== 0);
  expect(onsetFrame).toBe(Math.round((63 * 6 * 2.5 * 8000) / 0x83));
});

test('a song that loops forever plays once', () => {
  expect(renderLeft(buildSong({ 3: '--- -- B00' }))).toHaveLength(4 * ROW_FRAME_COUNT);
});

test('maxDurationSeconds shortens the song', () => {
  expect(renderLeft(buildSong([]), { maxDurationSeconds: 0.5 })).toHaveLength(4000);
});

test('the blocks add up to the whole song', () => {
  const module = buildSong(['C-2 01 448', '--- -- F91']);
  const { frameCount, blocks } = renderSongBlocks(module, { ...OPTIONS, soundModel: 'a500' });
  const frames = [...blocks].flatMap(({ channelData }) => [...channelData[0]]);
  expect(frames).toHaveLength(frameCount);
  expect(areArraysEqual(frames, renderLeft(module, { soundModel: 'a500' }))).toBe(true);
});

test('a row range sounds as it does within the song', () => {
  const patterns = [{ 60: 'C-2 01 C20' }, { 3: '--- -- 448', 5: 'E-2' }];
  const module = buildModule({ patterns, samples: [buildSineSample(64)] });
  const expectedFrames = renderLeft(module).subarray(66 * ROW_FRAME_COUNT);

  const frames = renderLeft(module, {
    pattern: { patternIndex: 1, firstRowIndex: 2, lastRowIndex: 6 },
  });

  expect(frames).toHaveLength(5 * ROW_FRAME_COUNT);
  expect(getPeakLevel(frames.map((value, frame) => value - expectedFrames[frame]))).toBeLessThan(
    1e-6,
  );
});

test('a pattern ends at its break', () => {
  const module = buildModule({ patterns: [{ 7: '--- -- D00' }, {}] });
  expect(renderLeft(module, { pattern: { patternIndex: 0 } })).toHaveLength(8 * ROW_FRAME_COUNT);
});

test('channelIndices silences the other channels but keeps their tempo', () => {
  const frames = renderLeft(buildSong(['C-2 01 F03']), { channelIndices: [1] });
  expect(getPeakLevel(frames)).toBe(0);
  expect(frames).toHaveLength(32 * ROW_FRAME_COUNT);
});

test('EFx leaves the module unchanged', () => {
  const sample = buildSample({ loopLength: 32 });
  renderLeft(buildSong(['C-2 01 EFF'], { samples: [sample] }), { maxDurationSeconds: 0.1 });
  expect(sample.data).toEqual(buildSample().data);
});

test('no state carries over from one song to the next', () => {
  const options = { soundModel: 'a500', maxDurationSeconds: 0.3 };
  const expectedFrames = renderLeft(buildSong(['C-2 01 400']), options);
  renderLeft(buildSong(['C-3 01 EFF | C-1 01 E00', '--- -- 4FF']), options);
  expect(areArraysEqual(renderLeft(buildSong(['C-2 01 400']), options), expectedFrames)).toBe(true);
});

test('any cells give finite output', () => {
  const cell = fc.record({
    period: fc.oneof(fc.constant(0), fc.integer({ min: 113, max: 856 })),
    sampleNumber: fc.constantFrom(0, 1, 2, 3, 4, 255),
    effect: fc.oneof(fc.nat(15), fc.constant(0xe)),
    parameter: fc.nat(255),
  });
  const samples = [LOOPED_SQUARE, buildSample(), buildSample({ loopStart: 14, loopLength: 4 })];
  const property = fc.property(
    fc.array(fc.tuple(cell, cell, cell, cell), { minLength: 63, maxLength: 63 }),
    fc.constantFrom(1, 214, 428, 4095),
    fc.constantFrom('a500', 'linear'),
    (rows, period, soundModel) => {
      const firstRow = rows[0].map((firstCell) => ({ ...firstCell, period }));
      const module = { ...buildModule({ samples }), patterns: [[firstRow, ...rows]] };
      return renderLeft(module, { soundModel, maxDurationSeconds: 3 }).every(Number.isFinite);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
