import decodeWav from '@audio/decode-wav';

import { formatHex } from '../../common/formatting';
import type { FrameRange } from '../FrameRange';
import { assertHeaderField, UnsupportedEncodingError } from './AudioFileError';
import {
  type Container,
  createView,
  getRequiredChunk,
  parseContainer,
  serializeContainer,
} from './chunks';
import type { EncodedAudio } from './EncodedAudio';
import { FORMAT_CHUNK, FormatTag, SAMPLER_CHUNK } from './wavLayout';

const SAMPLE_SIZES_BY_TAG: Partial<Record<number, number[]>> = {
  [FormatTag.pcm]: [1, 2, 3, 4],
  [FormatTag.float]: [4, 8],
  [FormatTag.aLaw]: [1],
  [FormatTag.muLaw]: [1],
};

/** Each channel's part of an ADPCM block is a header that holds frames, then two frames a byte. */
const ADPCM_HEADERS_BY_TAG: Partial<Record<number, { size: number; frameCount: number }>> = {
  [FormatTag.microsoftAdpcm]: { size: 7, frameCount: 2 },
  [FormatTag.imaAdpcm]: { size: 4, frameCount: 1 },
};

const UNSUPPORTED_NAMES_BY_TAG: Partial<Record<number, string>> = {
  0x31: 'GSM 6.10',
  0x50: 'MPEG',
  0x55: 'MP3',
  0x161: 'Windows Media Audio',
  0x2000: 'AC-3',
  0x674f: 'Ogg Vorbis',
};

const RF64_DATA_SIZE_OFFSET = 8;

type BlockLayout = { bitDepth: number; blockSize: number; framesPerBlock: number };

export function parseWav(file: Uint8Array): EncodedAudio {
  const container = parseContainer(file);
  const format = createView(getRequiredChunk(container, 'fmt ', FORMAT_CHUNK.size));
  const data = getAudioData(container);
  const formatTag = readFormatTag(format);
  const channelCount = format.getUint16(FORMAT_CHUNK.channelCountOffset, true);
  const layout = readBlockLayout(format, formatTag, channelCount);

  function decodeFrames(maxFrameCount: number): Float32Array[] {
    const maxSize = Math.ceil(maxFrameCount / layout.framesPerBlock) * layout.blockSize;
    const blocks = data.subarray(0, Math.min(maxSize, data.length));
    return decodeWavFrames(formatTag, channelCount, layout, blocks);
  }

  return {
    sampleRate: format.getUint32(FORMAT_CHUNK.sampleRateOffset, true),
    channelCount,
    isFloat: formatTag === FormatTag.float,
    loop: readLoop(container.chunks.get('smpl')),
    decodeFrames,
  };
}

/** The library misreads odd-sized chunks and trusts every field, so it gets a rebuilt file. */
export function decodeWavFrames(
  formatTag: number,
  channelCount: number,
  layout: BlockLayout,
  data: Uint8Array,
): Float32Array[] {
  const file = serializeContainer('RIFF', 'WAVE', [
    ['fmt ', createFormatChunk(formatTag, channelCount, layout)],
    ['data', data],
  ]);
  return decodeWav(file).channelData;
}

/** An RF64 file keeps the size of `data` in its `ds64` chunk. */
function getAudioData(container: Container): Uint8Array {
  const data = getRequiredChunk(container, 'data');
  if (!container.chunks.has('ds64')) return data;
  const sizes = getRequiredChunk(container, 'ds64', RF64_DATA_SIZE_OFFSET + 4);
  return data.subarray(0, createView(sizes).getUint32(RF64_DATA_SIZE_OFFSET, true) || data.length);
}

function readFormatTag(format: DataView): number {
  const formatTag = format.getUint16(FORMAT_CHUNK.formatTagOffset, true);
  if (formatTag !== FormatTag.extensible) return formatTag;
  const minSize = FORMAT_CHUNK.subformatOffset + 2;
  assertHeaderField('size of extensible chunk "fmt "', format.byteLength, minSize, Infinity);
  return format.getUint16(FORMAT_CHUNK.subformatOffset, true);
}

function readBlockLayout(format: DataView, formatTag: number, channelCount: number): BlockLayout {
  const bitDepth = format.getUint16(FORMAT_CHUNK.bitDepthOffset, true);
  const adpcmHeader = ADPCM_HEADERS_BY_TAG[formatTag];
  if (adpcmHeader) {
    const blockSize = format.getUint16(FORMAT_CHUNK.blockSizeOffset, true);
    assertHeaderField('channelCount of ADPCM', channelCount, 1, 2);
    assertHeaderField('blockSize', blockSize, adpcmHeader.size * channelCount, Infinity);
    const packedFrameCount = (blockSize / channelCount - adpcmHeader.size) * 2;
    return { bitDepth, blockSize, framesPerBlock: adpcmHeader.frameCount + packedFrameCount };
  }

  const sampleSizes = SAMPLE_SIZES_BY_TAG[formatTag];
  if (!sampleSizes) {
    const name = UNSUPPORTED_NAMES_BY_TAG[formatTag] ?? `WAV codec 0x${formatHex(formatTag, 4)}`;
    throw new UnsupportedEncodingError(name);
  }
  // Depths such as 12 and 20 bits are left-aligned in whole bytes.
  const sampleSize = Math.ceil(bitDepth / 8);
  if (!sampleSizes.includes(sampleSize)) throw new UnsupportedEncodingError(`${bitDepth}-bit`);
  return { bitDepth: sampleSize * 8, blockSize: sampleSize * channelCount, framesPerBlock: 1 };
}

function createFormatChunk(
  formatTag: number,
  channelCount: number,
  { blockSize, bitDepth }: BlockLayout,
): Uint8Array {
  // The two extra bytes declare an empty extension, which selects the standard ADPCM tables.
  const body = new Uint8Array(FORMAT_CHUNK.size + 2);
  const view = createView(body);
  view.setUint16(FORMAT_CHUNK.formatTagOffset, formatTag, true);
  view.setUint16(FORMAT_CHUNK.channelCountOffset, channelCount, true);
  view.setUint16(FORMAT_CHUNK.blockSizeOffset, blockSize, true);
  view.setUint16(FORMAT_CHUNK.bitDepthOffset, bitDepth, true);
  return body;
}

function readLoop(samplerChunk: Uint8Array | undefined): FrameRange | undefined {
  if (!samplerChunk || samplerChunk.length < SAMPLER_CHUNK.size) return undefined;
  const view = createView(samplerChunk);
  if (view.getUint32(SAMPLER_CHUNK.loopCountOffset, true) === 0) return undefined;
  return {
    start: view.getUint32(SAMPLER_CHUNK.firstFrameOffset, true),
    end: view.getUint32(SAMPLER_CHUNK.lastFrameOffset, true) + 1,
  };
}
