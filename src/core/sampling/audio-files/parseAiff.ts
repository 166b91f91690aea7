import decodeAiff from '@audio/decode-aiff';

import { encodeLatin1 } from '../../common/latin1';
import { decodeName } from '../../mod-format/names';
import { type FrameRange, roundToEven } from '../FrameRange';
import { UnsupportedEncodingError } from './AudioFileError';
import {
  type Container,
  createView,
  getRequiredChunk,
  parseContainer,
  serializeContainer,
} from './chunks';
import type { EncodedAudio } from './EncodedAudio';

const COMMON_CHUNK = {
  frameCountOffset: 2,
  bitDepthOffset: 6,
  sampleRateOffset: 8,
  /** Only AIFF-C has this field. */
  compressionOffset: 18,
  size: 22,
} as const;
const INSTRUMENT_CHUNK = {
  playModeOffset: 8,
  startMarkerOffset: 10,
  endMarkerOffset: 12,
  size: 20,
} as const;
const SOUND_HEADER_SIZE = 8;
/** 1 as an 80-bit float. The library needs a sample rate, but does not decode with it. */
const UNIT_SAMPLE_RATE = [0x3f, 0xff, 0x80];
/** A marker is a 2-byte ID, a 4-byte position and a length-prefixed name, padded to even. */
const MARKER_NAME_OFFSET = 6;

/** `compression` is the library's spelling. Without `sampleSize`, the bit depth gives the size. */
const ENCODINGS = new Map<string, { compression: string; sampleSize?: number }>([
  ['none', { compression: 'NONE' }],
  ['twos', { compression: 'NONE' }],
  ['in24', { compression: 'NONE', sampleSize: 3 }],
  ['in32', { compression: 'NONE', sampleSize: 4 }],
  ['sowt', { compression: 'sowt' }],
  ['fl32', { compression: 'fl32', sampleSize: 4 }],
  ['fl64', { compression: 'fl64', sampleSize: 8 }],
  ['alaw', { compression: 'alaw', sampleSize: 1 }],
  ['ulaw', { compression: 'ulaw', sampleSize: 1 }],
]);

const UNSUPPORTED_NAMES = new Map([
  ['ima4', 'IMA 4:1 ADPCM'],
  ['gsm', 'GSM 6.10'],
  ['mac3', 'MACE 3:1'],
  ['mac6', 'MACE 6:1'],
]);

type Encoding = { compression: string; sampleSize: number };

export function parseAiff(file: Uint8Array): EncodedAudio {
  const container = parseContainer(file);
  const common = getRequiredChunk(container, 'COMM', COMMON_CHUNK.compressionOffset);
  const sound = getRequiredChunk(container, 'SSND', SOUND_HEADER_SIZE);
  const view = createView(common);
  const channelCount = view.getUint16(0);
  const encoding = readEncoding(common);

  function decodeFrames(maxFrameCount: number): Float32Array[] {
    const frameCount = Math.min(view.getUint32(COMMON_CHUNK.frameCountOffset), maxFrameCount);
    const start = SOUND_HEADER_SIZE + createView(sound).getUint32(0);
    const data = sound.subarray(start, start + frameCount * channelCount * encoding.sampleSize);
    return decodeAiffFrames(encoding, channelCount, data);
  }

  return {
    sampleRate: readExtendedFloat(view, COMMON_CHUNK.sampleRateOffset),
    channelCount,
    isFloat: encoding.compression.startsWith('fl'),
    loop: readLoop(container),
    decodeFrames,
  };
}

function readEncoding(common: Uint8Array): Encoding {
  const field = common.subarray(COMMON_CHUNK.compressionOffset, COMMON_CHUNK.size);
  const id = decodeName(field).toLowerCase() || 'none';
  const encoding = ENCODINGS.get(id);
  if (!encoding) throw new UnsupportedEncodingError(UNSUPPORTED_NAMES.get(id) ?? `AIFF-C ${id}`);
  const { compression } = encoding;
  if (encoding.sampleSize) return { compression, sampleSize: encoding.sampleSize };

  const bitDepth = createView(common).getUint16(COMMON_CHUNK.bitDepthOffset);
  if (bitDepth < 1 || bitDepth > 32) throw new UnsupportedEncodingError(`${bitDepth}-bit`);
  return { compression, sampleSize: Math.ceil(bitDepth / 8) };
}

/** The library needs `COMM` first and whole-byte depths, and it reads 8-bit data as unsigned. */
export function decodeAiffFrames(
  { compression, sampleSize }: Encoding,
  channelCount: number,
  data: Uint8Array,
): Float32Array[] {
  const common = new Uint8Array(COMMON_CHUNK.size);
  const view = createView(common);
  view.setUint16(0, channelCount);
  view.setUint32(COMMON_CHUNK.frameCountOffset, data.length / (channelCount * sampleSize));
  view.setUint16(COMMON_CHUNK.bitDepthOffset, sampleSize * 8);
  common.set(UNIT_SAMPLE_RATE, COMMON_CHUNK.sampleRateOffset);
  common.set(encodeLatin1(compression), COMMON_CHUNK.compressionOffset);

  const isSigned8Bit = sampleSize === 1 && !compression.endsWith('law');
  const sound = new Uint8Array(SOUND_HEADER_SIZE + data.length);
  sound.set(isSigned8Bit ? data.map((byte) => byte ^ 0x80) : data, SOUND_HEADER_SIZE);
  const file = serializeContainer('FORM', 'AIFC', [
    ['COMM', common],
    ['SSND', sound],
  ]);
  return decodeAiff(file).channelData;
}

/** Reads a positive 80-bit float. The upper half of its mantissa is enough for a sample rate. */
function readExtendedFloat(view: DataView, offset: number): number {
  const exponent = view.getUint16(offset) - 16_383;
  return view.getUint32(offset + 2) * 2 ** (exponent - 31);
}

function readLoop({ chunks }: Container): FrameRange | undefined {
  const instrument = chunks.get('INST');
  const markers = chunks.get('MARK');
  if (!markers || !instrument || instrument.length < INSTRUMENT_CHUNK.size) return undefined;
  const view = createView(instrument);
  if (view.getUint16(INSTRUMENT_CHUNK.playModeOffset) === 0) return undefined;
  const positions = readMarkerPositions(markers);
  const start = positions.get(view.getUint16(INSTRUMENT_CHUNK.startMarkerOffset));
  const end = positions.get(view.getUint16(INSTRUMENT_CHUNK.endMarkerOffset));
  return start === undefined || end === undefined ? undefined : { start, end };
}

function readMarkerPositions(markers: Uint8Array): Map<number, number> {
  const view = createView(markers);
  const positionsById = new Map<number, number>();
  // The markers follow their 2-byte count.
  let offset = 2;
  while (offset + MARKER_NAME_OFFSET < markers.length) {
    positionsById.set(view.getUint16(offset), view.getUint32(offset + 2));
    offset += MARKER_NAME_OFFSET + roundToEven(1 + markers[offset + MARKER_NAME_OFFSET]);
  }
  return positionsById;
}
