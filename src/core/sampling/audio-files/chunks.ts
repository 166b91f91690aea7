// RIFF (WAV) and IFF (AIFF, 8SVX) share one container layout and differ in byte order.

import { decodeLatin1, encodeLatin1 } from '../../common/latin1';
import { assertHeaderField, AudioFileError } from './AudioFileError';

const CONTAINER_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
/** A writer that cannot seek back leaves a size of 0, or one from here up, in the audio chunk. */
const MIN_PLACEHOLDER_SIZE = 0x7f00_0000;
const AUDIO_CHUNK_IDS = ['data', 'SSND'];
/** Bounds the time spent on a damaged file, where every 8 zero bytes read as a chunk. */
export const MAX_CHUNK_COUNT = 1024;
const ID3V1_TAG_SIZE = 128;

export type Chunk = readonly [id: string, body: Uint8Array];

export type Container = {
  /** The body of the first complete chunk with each ID. */
  chunks: ReadonlyMap<string, Uint8Array>;
  /** The file ends inside a chunk. */
  isTruncated: boolean;
};

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function readId(bytes: Uint8Array, offset: number): string {
  return decodeLatin1(bytes.subarray(offset, offset + 4));
}

/** Ignores the container's own size field, which is often wrong. */
export function parseContainer(bytes: Uint8Array): Container {
  const chunks = new Map<string, Uint8Array>();
  let offset = CONTAINER_HEADER_SIZE;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset < bytes.length; index++) {
    const body = readChunkBody(bytes, offset);
    if (!body) return { chunks, isTruncated: true };
    const id = readId(bytes, offset);
    if (!chunks.has(id)) chunks.set(id, body);
    offset += CHUNK_HEADER_SIZE + body.length;
    if (body.length % 2 === 1 && hasPadByte(bytes, offset)) offset++;
  }
  return { chunks, isTruncated: false };
}

/** Returns undefined when the chunk at `offset` extends past the end of `bytes`. */
function readChunkBody(bytes: Uint8Array, offset: number): Uint8Array | undefined {
  const start = offset + CHUNK_HEADER_SIZE;
  if (start > bytes.length) return undefined;
  const size = createView(bytes).getUint32(offset + 4, readId(bytes, 0) !== 'FORM');
  const isPlaceholder = size === 0 || size >= MIN_PLACEHOLDER_SIZE;
  if (isPlaceholder && AUDIO_CHUNK_IDS.includes(readId(bytes, offset))) {
    const hasTrailingTag = readId(bytes, bytes.length - ID3V1_TAG_SIZE).startsWith('TAG');
    return bytes.subarray(start, bytes.length - (hasTrailingTag ? ID3V1_TAG_SIZE : 0));
  }
  return start + size <= bytes.length ? bytes.subarray(start, start + size) : undefined;
}

/** A chunk of odd size is followed by a pad byte, normally 0, which some writers omit. */
function hasPadByte(bytes: Uint8Array, offset: number): boolean {
  return bytes[offset] === 0 || readChunkBody(bytes, offset) === undefined;
}

export function getRequiredChunk(container: Container, id: string, minSize = 0): Uint8Array {
  const body = container.chunks.get(id);
  if (!body) {
    const code = container.isTruncated ? 'truncated-file' : 'invalid-header';
    throw new AudioFileError(code, `file has no complete "${id}" chunk`);
  }
  assertHeaderField(`size of chunk "${id}"`, body.length, minSize, Infinity);
  return body;
}

export function serializeContainer(
  containerId: 'RIFF' | 'FORM',
  formType: string,
  chunks: readonly Chunk[],
): Uint8Array {
  const getPaddedSize = ({ length }: Uint8Array): number =>
    CHUNK_HEADER_SIZE + length + (length % 2);
  const size = chunks.reduce((sum, [, body]) => sum + getPaddedSize(body), CONTAINER_HEADER_SIZE);
  const bytes = new Uint8Array(size);

  function writeHeader(offset: number, id: string, bodySize: number): void {
    bytes.set(encodeLatin1(id), offset);
    createView(bytes).setUint32(offset + 4, bodySize, containerId === 'RIFF');
  }

  writeHeader(0, containerId, size - CHUNK_HEADER_SIZE);
  bytes.set(encodeLatin1(formType), CHUNK_HEADER_SIZE);
  let offset = CONTAINER_HEADER_SIZE;
  for (const [id, body] of chunks) {
    writeHeader(offset, id, body.length);
    bytes.set(body, offset + CHUNK_HEADER_SIZE);
    offset += getPaddedSize(body);
  }
  return bytes;
}
