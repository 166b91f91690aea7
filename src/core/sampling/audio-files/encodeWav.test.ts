import { buildWav } from '../../../../test/support/audioFiles';
import { encodeWav, encodeWavFrames, encodeWavHeader } from './encodeWav';

const channelData = [Float32Array.of(0.5, 1, -2), Float32Array.of(-0.5, 1.6 / 32_768, 0)];
const expectedFile = buildWav({
  sampleRate: 44_100,
  channelCount: 2,
  data: Int16Array.of(16_384, -16_384, 32_767, 2, -32_768, 0).buffer,
});

test('frames are interleaved, rounded and clipped to 16 bits', () => {
  expect(encodeWav({ sampleRate: 44_100, channelData })).toEqual(expectedFile);
});

test('a header followed by blocks gives the same file', () => {
  const streamedFile = Uint8Array.of(
    ...encodeWavHeader({ sampleRate: 44_100, channelCount: 2, frameCount: 3 }),
    ...encodeWavFrames(channelData.map((frames) => frames.subarray(0, 1))),
    ...encodeWavFrames(channelData.map((frames) => frames.subarray(1))),
  );
  expect(streamedFile).toEqual(expectedFile);
});
