import { type Job, scaleJobProgress } from '../common/Job';
import { encodeLatin1 } from '../common/latin1';
import { createRange } from '../common/numbers';
import { CHUNK_HEADER_LENGTH, type CompressedSample, compressSample } from './compressSample';
import { serializeVolcaPattern, type VolcaPattern } from './VolcaPattern';

export const BLOCK_LENGTH = 256;

const HEADER_LENGTH = 32;
const SIGNATURE = 'KORG SYSTEM FILE';
const DEVICE_ID = 0xff0033b8;
const NATIVE_SAMPLE_RATE = 31_250;
const NATIVE_RATE_WORD = 0x4000;
const FRAMES_PER_SUBSECTOR = 2047;

const ItemType = { Pattern: 0x20, CompressedSample: 0x30 } as const;

/** `slot` is a sample slot, or for a pattern its index on the device, 0..9. */
export type SyroItem = Readonly<
  | { kind: 'sample'; slot: number; sampleRate: number; data: Int8Array }
  | { kind: 'pattern'; slot: number; pattern: VolcaPattern }
>;

export type EncodedItem = Readonly<{
  type: number;
  slot: number;
  bitDepth: number;
  uncompressedLength: number;
  rateWord: number;
  /** A whole number of blocks. */
  payload: Uint8Array;
  /** The blocks before which the device gets time to erase a flash subsector. */
  longGapBlockIndices: ReadonlySet<number>;
}>;

/** Sample data is immutable, so the duration shown before a transfer and the transfer share this. */
const compressionCache = new WeakMap<Int8Array, CompressedSample>();

/** Returns the 4 KiB flash subsectors that a sample occupies on the device. */
export function countSubsectors(frameCount: number): number {
  return Math.ceil(frameCount / FRAMES_PER_SUBSECTOR);
}

function padToBlocks(bytes: Uint8Array): Uint8Array {
  const payload = new Uint8Array(Math.ceil(bytes.length / BLOCK_LENGTH) * BLOCK_LENGTH);
  payload.set(bytes);
  return payload;
}

/** Follows the declared chunk lengths, at most one chunk per block, as Korg's encoder does. */
function findLongGaps(payload: Uint8Array, subsectorCount: number): Set<number> {
  const blockIndices = new Set<number>();
  let chunkOffset = 0;
  for (const blockIndex of createRange(payload.length / BLOCK_LENGTH)) {
    if (blockIndices.size < subsectorCount && chunkOffset < (blockIndex + 1) * BLOCK_LENGTH) {
      blockIndices.add(blockIndex);
      const bodyLength = (payload[chunkOffset + 2] << 8) | payload[chunkOffset + 3];
      chunkOffset += CHUNK_HEADER_LENGTH + bodyLength;
    }
  }
  return blockIndices;
}

export function encodeSampleItem(
  slot: number,
  sampleRate: number,
  { bitDepth, frameCount, bytes }: CompressedSample,
): EncodedItem {
  const payload = padToBlocks(bytes);
  return {
    type: ItemType.CompressedSample,
    slot,
    bitDepth,
    uncompressedLength: 2 * frameCount,
    rateWord: Math.floor((sampleRate * NATIVE_RATE_WORD) / NATIVE_SAMPLE_RATE),
    payload,
    longGapBlockIndices: findLongGaps(payload, countSubsectors(frameCount)),
  };
}

export function encodePatternItem(slot: number, pattern: VolcaPattern): EncodedItem {
  const bytes = serializeVolcaPattern(pattern);
  return {
    type: ItemType.Pattern,
    slot,
    bitDepth: 0,
    uncompressedLength: bytes.length,
    rateWord: 0,
    payload: padToBlocks(bytes),
    longGapBlockIndices: new Set(),
  };
}

function* encodeItem(item: SyroItem): Job<EncodedItem> {
  if (item.kind === 'pattern') return encodePatternItem(item.slot, item.pattern);
  const compressed = compressionCache.get(item.data) ?? (yield* compressSample(item.data));
  compressionCache.set(item.data, compressed);
  return encodeSampleItem(item.slot, item.sampleRate, compressed);
}

export function* encodeItems(items: readonly SyroItem[]): Job<EncodedItem[]> {
  const encodedItems: EncodedItem[] = [];
  for (const [index, item] of items.entries()) {
    const job = scaleJobProgress(
      encodeItem(item),
      index / items.length,
      (index + 1) / items.length,
    );
    encodedItems.push(yield* job);
  }
  return encodedItems;
}

export function serializeItemHeader(item: EncodedItem, isLastItem: boolean): Uint8Array {
  const header = new Uint8Array(HEADER_LENGTH);
  const view = new DataView(header.buffer);
  header.set(encodeLatin1(SIGNATURE));
  view.setUint32(16, DEVICE_ID, true);
  header.set([isLastItem ? item.type : item.type + 1, item.slot, item.bitDepth], 20);
  view.setUint32(24, item.uncompressedLength, true);
  view.setUint16(28, item.type === ItemType.Pattern ? 0 : 0xffff, true);
  view.setUint16(30, item.rateWord, true);
  return header;
}
