// Builds audio files byte by byte, independently of the app's own writer.

export function encodeIntegers(byteOrder, size, ...values) {
  const bytes = Buffer.alloc(values.length * size);
  const modulus = 2 ** (size * 8);
  values.forEach((value, index) =>
    bytes[`writeUInt${byteOrder}`]((value + modulus) % modulus, index * size, size),
  );
  return bytes;
}

export function buildChunk(byteOrder, id, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const size = encodeIntegers(byteOrder, 4, body.length);
  return Buffer.concat([Buffer.from(id), size, body, Buffer.alloc(body.length % 2)]);
}

/** Returns `frameCount` 16-bit levels that 8 bits represent exactly. */
function createRampLevels(frameCount) {
  return Int16Array.from({ length: frameCount }, (_, index) => ((index % 64) - 32) * 256);
}

/** Defaults to a 64-frame, 16-bit mono ramp at 16,574 Hz. `loop` is the first and last frame. */
export function buildWav(options = {}) {
  const { formatTag = 1, channelCount = 1, sampleRate = 16_574, bitDepth = 16 } = options;
  const { frameCount = 64, chunkBeforeData = [], loop } = options;
  const { data = createRampLevels(frameCount).buffer } = options;
  const { blockSize = channelCount * Math.ceil(bitDepth / 8) } = options;
  const formatChunk = buildChunk(
    'LE',
    'fmt ',
    encodeIntegers('LE', 2, formatTag, channelCount),
    encodeIntegers('LE', 4, sampleRate, sampleRate * blockSize),
    encodeIntegers('LE', 2, blockSize, bitDepth),
  );
  const samplerChunk = loop
    ? buildChunk(
        'LE',
        'smpl',
        encodeIntegers('LE', 4, 0, 0, 0, 60, 0, 0, 0, 1, 0, 0, 0, ...loop, 0, 0),
      )
    : [];
  const chunks = [formatChunk, chunkBeforeData, buildChunk('LE', 'data', data), samplerChunk];
  return new Uint8Array(buildChunk('LE', 'RIFF', 'WAVE', ...chunks));
}

/** Mono at 44,100 Hz, with `SSND` before `COMM`. `loop` is the positions of two markers. */
export function buildAiff({ data, bitDepth = 8, compression = '', loop }) {
  const commonChunk = buildChunk(
    'BE',
    'COMM',
    encodeIntegers('BE', 2, 1, 0, data.length / Math.ceil(bitDepth / 8), bitDepth),
    encodeIntegers('BE', 2, 0x400e, 44_100, 0, 0, 0),
    compression,
  );
  const buildMarker = (id, position) => [...encodeIntegers('BE', 2, id, 0, position), 2, 65, 66, 0];
  const loopChunks = loop && [
    buildChunk('BE', 'MARK', [0, 2], buildMarker(7, loop[0]), buildMarker(9, loop[1])),
    buildChunk('BE', 'INST', encodeIntegers('BE', 2, 0, 0, 0, 0, 1, 7, 9, 0, 0, 0)),
  ];
  const chunks = [
    buildChunk('BE', 'SSND', Buffer.alloc(8), data),
    commonChunk,
    ...(loopChunks ?? []),
  ];
  return new Uint8Array(buildChunk('BE', 'FORM', compression ? 'AIFC' : 'AIFF', ...chunks));
}

/** At 8,363 Hz. */
export function build8svx(options) {
  const { data, oneShotLength = data.length, repeatLength = 0 } = options;
  const { octaveCount = 1, compression = 0, channelMask = 2 } = options;
  const chunks = [
    buildChunk(
      'BE',
      'VHDR',
      encodeIntegers('BE', 4, oneShotLength, repeatLength, 0),
      encodeIntegers('BE', 2, 8363),
      [octaveCount, compression, 0, 1, 0, 0],
    ),
    buildChunk('BE', 'CHAN', encodeIntegers('BE', 4, channelMask)),
    buildChunk('BE', 'BODY', data),
  ];
  return new Uint8Array(buildChunk('BE', 'FORM', '8SVX', ...chunks));
}

/** Mono at 44,100 Hz. In `flags`, 1 is float and 2 is little-endian. */
export function buildCaf({ data, formatId = 'lpcm', flags = 0, bitDepth = 16, isStreamed }) {
  const buildCafChunk = (id, body, size = [0, body.length]) =>
    Buffer.concat([Buffer.from(id), encodeIntegers('BE', 4, ...size), body]);
  const description = Buffer.concat([
    encodeIntegers('BE', 4, 0x40e5_8880, 0),
    Buffer.from(formatId),
    encodeIntegers('BE', 4, flags, bitDepth / 8, 1, 1, bitDepth),
  ]);
  const audio = Buffer.concat([Buffer.alloc(4), Buffer.from(data)]);
  return new Uint8Array(
    Buffer.concat([
      Buffer.from('caff\0\x01\0\0'),
      buildCafChunk('desc', description),
      buildCafChunk('free', Buffer.alloc(7)),
      buildCafChunk('data', audio, isStreamed ? [-1, -1] : undefined),
    ]),
  );
}
