import { buildWav } from '../../../test/support/audioFiles';
import { buildModule, buildSample } from '../../../test/support/buildModule';
import { createTone } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { parseModule } from '../mod-format/parseModule';
import { serializeModule } from '../mod-format/serializeModule';
import { convertPcmToSample } from './convertPcmToSample';
import { decodeAudioFile } from './decodeAudioFile';
import { encodeSampleAsWav } from './exportSample';

function convertAudio(channelData, sampleRate = 16_574, loop = undefined) {
  return completeJob(convertPcmToSample({ sampleRate, channelData, loop }, 'Sound'));
}

function importFile(bytes, name = 'Sound') {
  return completeJob(convertPcmToSample(decodeAudioFile(bytes), name)).sample;
}

test('one second becomes 16,574 bytes', () => {
  expect(convertAudio([new Float32Array(48_000)], 48_000).sample.data).toHaveLength(16_574);
});

test('channels are averaged to mono', () => {
  const { sample } = convertAudio([Float32Array.of(0.5, 1), Float32Array.of(0, -1)]);
  expect(sample.data).toEqual(Int8Array.of(32, 0));
});

test('out-of-phase stereo does not cancel', () => {
  const { sample } = convertAudio([Float32Array.of(0.5, -0.25), Float32Array.of(-0.5, 0.25)]);
  expect(sample.data).toEqual(Int8Array.of(64, -32));
});

test('quiet audio uses all 8 bits, at a lower volume', () => {
  const { sample } = convertAudio([Float32Array.of(0.003, -0.001)]);
  expect(sample).toMatchObject({ data: Int8Array.of(127, -42), volume: 8 });
});

test('levels are rounded and clipped to 8 bits', () => {
  const { sample } = convertAudio([Float32Array.of(1, -1.5, 1.6 / 128, -1.6 / 128)]);
  expect(sample.data).toEqual(Int8Array.of(127, -128, 2, -2));
});

test('an odd length is padded to an even one', () => {
  const { sample } = convertAudio([Float32Array.of(0.5, 0.5, 0.5)]);
  expect(sample.data).toEqual(Int8Array.of(64, 64, 64, 0));
});

test.each([
  [131_069, false],
  [131_070, false],
  [131_071, true],
  [500_000, true],
])('%d frames fill the slot with isTruncated %s', (frameCount, expectedIsTruncated) => {
  const { sample, isTruncated } = convertAudio([new Float32Array(frameCount)]);
  expect([sample.data.length, isTruncated]).toEqual([131_070, expectedIsTruncated]);
});

test('loop points are scaled to even offsets', () => {
  const { sample } = convertAudio([new Float32Array(9000)], 8000, { start: 4000, end: 8001 });
  expect(sample).toMatchObject({ loopStart: 8286, loopLength: 8290 });
});

test('a loop that starts in the truncated part is dropped', () => {
  const loop = { start: 140_000, end: 150_000 };
  expect(convertAudio([new Float32Array(150_000)], 16_574, loop).sample.loopLength).toBe(0);
});

test('a 64-frame WAV at 16,574 Hz with loop 0-63 gets loop length 64', () => {
  expect(importFile(buildWav({ loop: [0, 63] }))).toMatchObject({ loopStart: 0, loopLength: 64 });
});

test('a single-cycle waveform becomes exactly one cycle of even length', () => {
  const cycle = createTone({ frequencyHz: 1, sampleRate: 600 });
  const expected = createTone({ frequencyHz: 1, sampleRate: 226 });
  const { sample } = convertAudio([cycle], 44_100, { start: 0, end: 600 });
  const errors = Array.from(expected, (level, index) => Math.abs(sample.data[index] - level * 128));
  expect(sample.loopLength).toBe(226);
  expect(Math.max(...errors)).toBeLessThan(0.6);
});

test('a looped 16-byte sample survives saving unchanged', () => {
  const sample = importFile(buildWav({ frameCount: 16, loop: [0, 15] }));
  const [savedSample] = parseModule(serializeModule(buildModule({ samples: [sample] }))).samples;
  expect(savedSample).toMatchObject({ ...sample, loopLength: 16 });
  expect(savedSample.data[0]).toBe(-32);
});

test('the name is limited to 22 Latin-1 characters', () => {
  expect(importFile(buildWav(), 'Café 🥁 break, second take').name).toBe('Café ? break, second t');
});

test('a sample shared as WAV imports back unchanged', () => {
  const data = Int8Array.from({ length: 256 }, (_, index) => index);
  const sample = buildSample({ name: 'Sound', data, loopStart: 10, loopLength: 200 });
  expect(importFile(encodeSampleAsWav(sample))).toEqual(sample);
});
