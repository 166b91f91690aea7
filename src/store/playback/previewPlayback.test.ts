import { buildModule, buildSample } from '../../../test/support/buildModule';
import { createPlaybackSimulation } from '../../../test/support/playbackSimulation';
import { buildSineSample } from '../../../test/support/sequencing';
import { measureFrequency } from '../../../test/support/signals';
import { createRange } from '../../core/common/numbers';
import { MAX_PREVIEW_COUNT } from '../../services/audio/PreviewPlayer';

const SINE = buildSineSample(64);
/** One second at C-3. */
const ONE_SHOT = buildSample({ data: new Int8Array(16_574).map((_, index) => index) });

let engine, document, playback;

beforeEach(async () => {
  ({ engine, document, playback } = await createPlaybackSimulation(
    buildModule({ samples: [SINE, ONE_SHOT] }),
  ));
  engine.isCapturing = true;
});

async function holdPreview(request, durationMs, previewId = 'key') {
  playback.getState().startPreview(previewId, request);
  await engine.advanceTime(durationMs);
}

test('a preview plays its note', async () => {
  await holdPreview({ sample: buildSample({ loopLength: 32 }), note: 48 }, 500);
  const { channelData, sampleRate } = engine.getCapturedOutput();
  expect(measureFrequency(channelData[0]) * sampleRate).toBeCloseTo(8287 / 32, 0);
});

test('volume scales a preview', async () => {
  await holdPreview({ sample: 1 }, 300);
  const fullLevel = engine.getRecentPeakLevel();
  await holdPreview({ sample: 1, volume: 16 }, 300);
  expect(engine.getRecentPeakLevel()).toBeCloseTo(fullLevel / 4, 3);
});

test('releasing a key silences it', async () => {
  await holdPreview({ sample: 1 }, 100);
  playback.getState().stopPreview('key');
  await engine.advanceTime(50);
  expect(engine.getRecentPeakLevel()).toBe(0);
});

test('a key starts from silence, whatever the level at which the previous one ended', async () => {
  await holdPreview({ sample: buildSample({ loopLength: 32 }) }, 200);
  playback.getState().stopPreview('key');
  await engine.advanceTime(200);
  await holdPreview({ sample: 1, volume: 0 }, 100);
  expect(engine.getRecentPeakLevel(100)).toBe(0);
});

test('releasing one key leaves another sounding', async () => {
  await holdPreview({ sample: 1 }, 100, 'first');
  await holdPreview({ sample: 1, note: 64 }, 100, 'second');
  playback.getState().stopPreview('second');
  await engine.advanceTime(100);
  expect(playback.getState().previewIds).toEqual(['first']);
  expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
});

test('the oldest key gives way at the limit', () => {
  const previewIds = createRange(MAX_PREVIEW_COUNT + 1).map(String);
  for (const previewId of previewIds) playback.getState().startPreview(previewId, { sample: 1 });
  expect(playback.getState().previewIds).toEqual(previewIds.slice(1));
});

test('a one-shot leaves previewIds when its end is audible', async () => {
  await holdPreview({ sample: 2 }, 950);
  expect(playback.getState().previewIds).toEqual(['key']);
  await engine.advanceTime(100);
  expect(playback.getState().previewIds).toEqual([]);
});

test('an empty slot ends at once', async () => {
  await holdPreview({ sample: 3 }, 50);
  expect(playback.getState().previewIds).toEqual([]);
});

test('a key sounds after a pause', async () => {
  await holdPreview({ sample: 2 }, 5000);
  await holdPreview({ sample: 2 }, 50);
  expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.05);
});

test('a range plays from its start to its end', async () => {
  await holdPreview({ sample: 2, range: { start: 8000, end: 12_000 } }, 200);
  expect(playback.getState().getPreviewPlayhead()).toBeCloseTo(8000 + 0.2 * 16_574, -3);
  await engine.advanceTime(100);
  expect(playback.getState().getPreviewPlayhead()).toBeNull();
});

test('a loop edit is heard without a restart', async () => {
  await holdPreview({ sample: 2 }, 800);
  document.getState().commitSample(2, { ...ONE_SHOT, loopStart: 14_000, loopLength: 100 });
  await engine.advanceTime(300);
  expect(playback.getState().getPreviewPlayhead()).toBeCloseTo(14_050, -2);
});

test('a preview survives a sample that is cut shorter than its position', async () => {
  await holdPreview({ sample: 2 }, 500);
  document.getState().commitSample(2, SINE);
  await engine.advanceTime(300);
  expect(engine.getCapturedOutput().channelData[0].every(Number.isFinite)).toBe(true);
});
