import { AudioFileError, UnsupportedEncodingError } from './AudioFileError';
import { type Container, createView, getRequiredChunk, MAX_CHUNK_COUNT, readId } from './chunks';
import type { EncodedAudio } from './EncodedAudio';
import { decodeAiffFrames } from './parseAiff';
import { decodeWavFrames } from './parseWav';
import { FormatTag } from './wavLayout';

const FILE_HEADER_SIZE = 8;
/** An ID and a 64-bit size, whose lower half is enough for any file that fits in memory. */
const CHUNK_HEADER = { lowerSizeOffset: 8, size: 12 } as const;
/** The size -1 of a `data` chunk that extends to the end of the file. */
const UNKNOWN_SIZE = 0xffff_ffff;
const DESCRIPTION_CHUNK = {
  formatIdOffset: 8,
  flagsOffset: 12,
  frameSizeOffset: 16,
  channelCountOffset: 24,
  size: 32,
} as const;
const FormatFlag = { isFloat: 1, isLittleEndian: 2 } as const;
const EDIT_COUNT_SIZE = 4;

/** Reads linear PCM, whose frames are laid out as in WAV if little-endian and else as in AIFF. */
export function parseCaf(file: Uint8Array): EncodedAudio {
  const container = parseCafContainer(file);
  const description = getRequiredChunk(container, 'desc', DESCRIPTION_CHUNK.size);
  if (readId(description, DESCRIPTION_CHUNK.formatIdOffset) !== 'lpcm') {
    throw new UnsupportedEncodingError('compressed CAF');
  }
  const data = getRequiredChunk(container, 'data').subarray(EDIT_COUNT_SIZE);
  const view = createView(description);
  const flags = view.getUint32(DESCRIPTION_CHUNK.flagsOffset);
  const frameSize = view.getUint32(DESCRIPTION_CHUNK.frameSizeOffset);
  const channelCount = view.getUint32(DESCRIPTION_CHUNK.channelCountOffset);
  const isFloat = (flags & FormatFlag.isFloat) !== 0;
  const sampleSize = frameSize / channelCount;
  if (!(isFloat ? [4, 8] : [1, 2, 3, 4]).includes(sampleSize)) {
    throw new AudioFileError('invalid-header', `sampleSize ${sampleSize} is invalid`);
  }

  function decodeFrames(maxFrameCount: number): Float32Array[] {
    const frames = data.subarray(0, Math.min(maxFrameCount * frameSize, data.length));
    const bitDepth = sampleSize * 8;
    // 8-bit data has no byte order and is signed, unlike that of WAV.
    if (flags & FormatFlag.isLittleEndian && sampleSize > 1) {
      const layout = { bitDepth, blockSize: frameSize, framesPerBlock: 1 };
      return decodeWavFrames(
        isFloat ? FormatTag.float : FormatTag.pcm,
        channelCount,
        layout,
        frames,
      );
    }
    const compression = isFloat ? `fl${bitDepth}` : 'NONE';
    return decodeAiffFrames({ compression, sampleSize }, channelCount, frames);
  }

  return { sampleRate: view.getFloat64(0), channelCount, isFloat, decodeFrames };
}

/** The `desc` chunk is always the first. */
export function isCompressedCaf(file: Uint8Array): boolean {
  const formatIdOffset = FILE_HEADER_SIZE + CHUNK_HEADER.size + DESCRIPTION_CHUNK.formatIdOffset;
  return readId(file, 0) === 'caff' && readId(file, formatIdOffset) !== 'lpcm';
}

function parseCafContainer(file: Uint8Array): Container {
  const chunks = new Map<string, Uint8Array>();
  let offset = FILE_HEADER_SIZE;
  for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
    const start = offset + CHUNK_HEADER.size;
    if (start > file.length) break;
    const size = createView(file).getUint32(offset + CHUNK_HEADER.lowerSizeOffset);
    const end = size === UNKNOWN_SIZE ? file.length : start + size;
    if (end > file.length) break;
    chunks.set(readId(file, offset), file.subarray(start, end));
    offset = end;
  }
  return { chunks, isTruncated: offset < file.length };
}
