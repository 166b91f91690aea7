import { buildModule, buildSample } from '../../../test/support/buildModule';
import { createTone, measureFrequency } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { getPeakLevel, normalizeFrames } from './quantization';
import { renderRangeToSample } from './renderRangeToSample';

const sine = buildSample({
  data: normalizeFrames(createTone({ frequencyHz: 1, sampleRate: 64 })),
  loopLength: 64,
});

function renderChannel(rows, channelIndex, lastRowIndex = 3) {
  const range = {
    firstRowIndex: 0,
    lastRowIndex,
    firstChannelIndex: channelIndex,
    lastChannelIndex: channelIndex,
  };
  const request = { patternIndex: 0, position: 0, range, soundModel: 'a1200', name: 'Bounce' };
  return completeJob(
    renderRangeToSample(buildModule({ patterns: [rows], samples: [sine] }), request),
  );
}

test('four rows at the default tempo last 0.48 s', () => {
  expect(renderChannel({ 0: 'C-3 01' }, 0).sample.data.length / 16_574).toBeCloseTo(0.48, 3);
});

test('only the selected channel is rendered, at its own pitch', () => {
  const { sample } = renderChannel({ 0: 'G-3 01 | C-2 01' }, 1);
  expect(1 / measureFrequency(sample.data)).toBeCloseTo(128, 0);
});

test('the volume keeps the loudness of the source', () => {
  const { data, volume } = renderChannel({ 0: 'C-3 01 C20' }, 0).sample;
  expect((volume * getPeakLevel(data.subarray(4000, 6000))) / 127).toBeCloseTo(32, 0);
});

test('rows that last longer than a slot are truncated', () => {
  expect(renderChannel({ 0: 'C-3 01 F1F' }, 0, 63).isTruncated).toBe(true);
});

test('silent cells give no sample', () => {
  expect(renderChannel({ 0: 'C-3 01' }, 2)).toBeNull();
});
