import {
  build8svx,
  buildAiff,
  buildCaf,
  buildChunk,
  buildWav,
  encodeIntegers,
} from '../../../test/support/audioFiles';
import { decodeAudioFile } from './decodeAudioFile';

/** Returns each channel in 8-bit units. */
function decodeLevels(bytes) {
  return decodeAudioFile(bytes).channelData.map((frames) =>
    Array.from(frames, (level) => level * 128),
  );
}

function expectError(bytes, properties) {
  expect(() => decodeAudioFile(bytes)).toThrow(expect.objectContaining(properties));
}

describe('WAV', () => {
  const oddChunk = buildChunk('LE', 'note', '7 bytes');

  test.each([
    ['with its pad byte', oddChunk],
    ['without its pad byte', oddChunk.subarray(0, -1)],
    ['with a space as its pad byte', [...oddChunk.subarray(0, -1), 0x20]],
  ])('a 7-byte chunk before the data, %s, changes nothing', (_, chunkBeforeData) => {
    expect(decodeAudioFile(buildWav({ chunkBeforeData }))).toEqual(decodeAudioFile(buildWav()));
  });

  test.each([0, 0x7fff_f000, 0xffff_ffff])(
    'a streamed data size of %d reads to the end',
    (size) => {
      const bytes = buildWav();
      bytes.set(encodeIntegers('LE', 4, size), 40);
      expect(decodeAudioFile(bytes)).toEqual(decodeAudioFile(buildWav()));
    },
  );

  test('an ID3v1 tag after streamed data is not audio', () => {
    const bytes = Buffer.concat([buildWav(), Buffer.from('TAG'.padEnd(128))]);
    bytes.set(encodeIntegers('LE', 4, -1), 40);
    expect(decodeAudioFile(bytes)).toEqual(decodeAudioFile(buildWav()));
  });

  test('an ID3v2 tag before the file changes nothing', () => {
    const bytes = Buffer.concat([Buffer.from('ID3\x04\0\0\0\0\0\x02ab'), buildWav()]);
    expect(decodeAudioFile(bytes)).toEqual(decodeAudioFile(buildWav()));
  });

  test('RF64 data has the size that its ds64 chunk gives', () => {
    const sizeChunk = buildChunk('LE', 'ds64', encodeIntegers('LE', 4, 0, 0, 128, 0, 64, 0, 0));
    const bytes = Buffer.concat([buildWav({ chunkBeforeData: sizeChunk }), oddChunk]);
    bytes.write('RF64');
    bytes.set(encodeIntegers('LE', 4, -1), bytes.indexOf('data') + 4);
    expect(decodeAudioFile(bytes)).toEqual(decodeAudioFile(buildWav()));
  });

  test('the loop includes its last frame', () => {
    expect(decodeAudioFile(buildWav({ loop: [8, 31] })).loop).toEqual({ start: 8, end: 32 });
  });

  test('a loop that ends past the data is clipped', () => {
    expect(decodeAudioFile(buildWav({ loop: [0, 64] })).loop).toEqual({ start: 0, end: 64 });
  });

  test('a one-frame loop is no loop', () => {
    expect(decodeAudioFile(buildWav({ loop: [0, 0] })).loop).toBeUndefined();
  });

  test('20-bit levels are read from 3 bytes', () => {
    const data = encodeIntegers('LE', 3, 0x40_0000, -0x20_0000);
    expect(decodeLevels(buildWav({ bitDepth: 20, data }))).toEqual([[64, -32]]);
  });

  test('float levels above full scale are scaled down, and NaN becomes 0', () => {
    const data = Float32Array.of(1, -4, NaN).buffer;
    expect(decodeLevels(buildWav({ formatTag: 3, bitDepth: 32, data }))).toEqual([[32, -128, 0]]);
  });

  test('decoding stops at maxDurationSeconds', () => {
    const bytes = buildWav({ sampleRate: 8000, frameCount: 24_000 });
    expect(decodeAudioFile(bytes, 1).channelData[0]).toHaveLength(8000);
  });

  test('an unsupported codec is named', () => {
    expectError(buildWav({ formatTag: 0x31 }), { encodingName: 'GSM 6.10' });
  });
});

describe('AIFF', () => {
  const data = [0, 1, 127, -128, -1, 5, 6, 7];

  test('8-bit data is signed', () => {
    expect(decodeLevels(buildAiff({ data }))).toEqual([data]);
  });

  test('the 80-bit sample rate is read', () => {
    expect(decodeAudioFile(buildAiff({ data })).sampleRate).toBe(44_100);
  });

  test('the sustain loop lies between its two markers', () => {
    expect(decodeAudioFile(buildAiff({ data, loop: [2, 8] })).loop).toEqual({ start: 2, end: 8 });
  });

  test('an unsupported codec is named', () => {
    expectError(buildAiff({ data, compression: 'MAC3' }), { encodingName: 'MACE 3:1' });
  });
});

describe('8SVX', () => {
  const data = [1, 2, 3, -4, -5, -6];

  test('the repeat part is the loop', () => {
    const bytes = build8svx({ data, oneShotLength: 2, repeatLength: 4 });
    expect(decodeAudioFile(bytes).loop).toEqual({ start: 2, end: 6 });
  });

  test('a stereo body holds one channel after the other', () => {
    expect(decodeLevels(build8svx({ data, channelMask: 6 }))).toEqual([
      [1, 2, 3],
      [-4, -5, -6],
    ]);
  });

  test('only the first of several octaves is read', () => {
    expect(decodeLevels(build8svx({ data, oneShotLength: 2, octaveCount: 2 }))).toEqual([[1, 2]]);
  });

  test('Fibonacci deltas accumulate from the initial level', () => {
    const bytes = build8svx({ data: [0, 10, 0xf9, 0x08], compression: 1 });
    expect(decodeLevels(bytes)).toEqual([[31, 32, -2, -2]]);
  });
});

describe('CAF', () => {
  test.each([
    ['big-endian 16-bit', { data: encodeIntegers('BE', 2, 0x4000, -0x2000) }],
    ['little-endian 16-bit', { data: encodeIntegers('LE', 2, 0x4000, -0x2000), flags: 2 }],
    ['8-bit', { data: [64, -32], flags: 2, bitDepth: 8 }],
    ['little-endian float', { data: Float32Array.of(0.5, -0.25).buffer, flags: 3, bitDepth: 32 }],
    ['streamed', { data: [64, -32], bitDepth: 8, isStreamed: true }],
  ])('%s data is decoded', (_, options) => {
    expect(decodeLevels(buildCaf(options))).toEqual([[64, -32]]);
  });

  test('a file that ends in its data is refused', () => {
    expectError(buildCaf({ data: [1, 2, 3, 4] }).subarray(0, -1), { code: 'truncated-file' });
  });
});

test.each([
  ['an empty file', new Uint8Array(0), 'no-audio'],
  ['a text file', new TextEncoder().encode('This is not audio.'), 'unknown-format'],
  ['a file that ends in its header', buildWav().subarray(0, 30), 'truncated-file'],
  ['a file that ends in its data', buildWav().subarray(0, 100), 'truncated-file'],
  ['a file without frames', buildWav({ frameCount: 0 }), 'no-audio'],
  ['a sample rate of 0', buildWav({ sampleRate: 0 }), 'invalid-header'],
  ['a channel count of 0', buildWav({ channelCount: 0 }), 'invalid-header'],
])('%s is refused with its cause', (_, bytes, code) => {
  expectError(bytes, { code });
});
