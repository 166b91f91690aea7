import { dequantizeFrames } from '../quantization';
import { UnsupportedEncodingError } from './AudioFileError';
import { createView, getRequiredChunk, parseContainer } from './chunks';
import type { EncodedAudio } from './EncodedAudio';

const HEADER_CHUNK = {
  oneShotLengthOffset: 0,
  repeatLengthOffset: 4,
  sampleRateOffset: 12,
  octaveCountOffset: 14,
  compressionOffset: 15,
  size: 16,
} as const;
const Compression = { none: 0, fibonacciDelta: 1, exponentialDelta: 2 } as const;
/** The low byte of `CHAN` when `BODY` holds the left channel and then the right one. */
const STEREO_CHANNEL_MASK = 6;
const FIBONACCI_DELTAS = [-34, -21, -13, -8, -5, -3, -2, -1, 0, 1, 2, 3, 5, 8, 13, 21];

export function parse8svx(file: Uint8Array): EncodedAudio {
  const container = parseContainer(file);
  const header = createView(getRequiredChunk(container, 'VHDR', HEADER_CHUNK.size));
  const body = getRequiredChunk(container, 'BODY');
  const decodeChannel = selectDecoder(header.getUint8(HEADER_CHUNK.compressionOffset));
  const loopStart = header.getUint32(HEADER_CHUNK.oneShotLengthOffset);
  const loopEnd = loopStart + header.getUint32(HEADER_CHUNK.repeatLengthOffset);
  // An instrument repeats the sound in lower octaves. The header describes the first.
  const hasOctaves = header.getUint8(HEADER_CHUNK.octaveCountOffset) > 1 && loopEnd > 0;
  const channelSize = body.length >> 1;
  const channels =
    container.chunks.get('CHAN')?.[3] === STEREO_CHANNEL_MASK
      ? [body.subarray(0, channelSize), body.subarray(channelSize, 2 * channelSize)]
      : [body];

  return {
    sampleRate: header.getUint16(HEADER_CHUNK.sampleRateOffset),
    channelCount: channels.length,
    loop: { start: loopStart, end: loopEnd },
    decodeFrames(maxFrameCount) {
      const frameCount = Math.min(maxFrameCount, hasOctaves ? loopEnd : Infinity);
      return channels.map((bytes) => dequantizeFrames(decodeChannel(bytes, frameCount)));
    },
  };
}

function selectDecoder(compression: number): typeof readSignedBytes {
  if (compression === Compression.none) return readSignedBytes;
  if (compression === Compression.fibonacciDelta) return decodeFibonacciDelta;
  const isExponential = compression === Compression.exponentialDelta;
  throw new UnsupportedEncodingError(
    isExponential ? 'exponential delta' : `8SVX type ${compression}`,
  );
}

function readSignedBytes(bytes: Uint8Array, maxFrameCount: number): Int8Array {
  return new Int8Array(bytes.buffer, bytes.byteOffset, Math.min(bytes.length, maxFrameCount));
}

/** After a pad byte and the initial level, each nibble, high first, selects the next delta. */
function decodeFibonacciDelta(bytes: Uint8Array, maxFrameCount: number): Int8Array {
  const codes = bytes.subarray(2);
  const data = new Int8Array(Math.min(codes.length * 2, maxFrameCount));
  let level = bytes[1];
  for (let index = 0; index < data.length; index++) {
    const byte = codes[index >> 1];
    level += FIBONACCI_DELTAS[index % 2 === 0 ? byte >> 4 : byte & 0x0f];
    data[index] = level;
  }
  return data;
}
