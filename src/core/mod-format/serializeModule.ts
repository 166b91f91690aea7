import { areArraysEqual } from '../common/arrays';
import { encodeLatin1 } from '../common/latin1';
import {
  CELL_SIZE,
  getPatternOffset,
  ORDER_TABLE_OFFSET,
  PATTERNS_OFFSET,
  RESTART_BYTE_OFFSET,
  SAMPLE_HEADER_SIZE,
  SAMPLE_HEADERS_OFFSET,
  SONG_LENGTH_OFFSET,
  TAG_OFFSET,
} from './fileLayout';
import {
  EMPTY_CELL,
  MAX_MODULE_NAME_LENGTH,
  MAX_SONG_LENGTH,
  type Module,
  type Sample,
} from './Module';
import { encodeName } from './names';
import { decodeSampleHeader, encodeSampleHeader } from './sampleHeader';

const PROTRACKER_RESTART_BYTE = 127;
const MAX_MK_PATTERN_COUNT = 64;

/** Returns the length of `serializeModule(module)`. */
export function getSerializedSize(module: Module): number {
  return (
    getPatternOffset(module.patterns.length, module.channelCount) +
    module.samples.reduce((size, sample) => size + sample.data.length, 0) +
    (module.source?.trailingBytes.length ?? 0)
  );
}

export function serializeModule(inputModule: Module): Uint8Array {
  const module = ensureLastPatternIsListed(inputModule);
  const { source } = module;
  const bytes = new Uint8Array(getSerializedSize(module));

  bytes.set(encodeName(module.name, MAX_MODULE_NAME_LENGTH, source?.title));
  bytes[SONG_LENGTH_OFFSET] = module.orders.length;
  bytes[RESTART_BYTE_OFFSET] = source?.restartByte ?? PROTRACKER_RESTART_BYTE;
  bytes.set(createOrderTable(module), ORDER_TABLE_OFFSET);
  bytes.set(encodeLatin1(selectTag(module)), TAG_OFFSET);
  writePatterns(bytes, module);
  writeSamples(bytes, module);
  if (source) bytes.set(source.trailingBytes, bytes.length - source.trailingBytes.length);
  return bytes;
}

function selectTag({ channelCount, patterns, source }: Module): string {
  if (channelCount !== 4) return `${channelCount}CHN`;
  const hasProTrackerTag = source?.tag === 'M.K.' || source?.tag === 'M!K!';
  if (hasProTrackerTag && source.patternCount === patterns.length) return source.tag;
  return patterns.length > MAX_MK_PATTERN_COUNT ? 'M!K!' : 'M.K.';
}

/**
 * Readers derive the pattern count from the highest order entry. A full order list has no free
 * entry for an unused last pattern, so that pattern swaps indexes with the highest used one.
 */
function ensureLastPatternIsListed(module: Module): Module {
  const lastIndex = module.patterns.length - 1;
  const highestUsedIndex = Math.max(...module.orders);
  if (module.orders.length < MAX_SONG_LENGTH || highestUsedIndex === lastIndex) return module;

  const patterns = module.patterns.slice();
  patterns[lastIndex] = module.patterns[highestUsedIndex];
  patterns[highestUsedIndex] = module.patterns[lastIndex];
  const orders = module.orders.map((index) => (index === highestUsedIndex ? lastIndex : index));
  return { ...module, patterns, orders };
}

function createOrderTable({ orders, patterns, source }: Module): Uint8Array {
  const table = new Uint8Array(MAX_SONG_LENGTH);
  const lastIndex = patterns.length - 1;
  if (source) {
    const isUnedited =
      source.patternCount === patterns.length &&
      areArraysEqual(source.orderTable.subarray(0, source.songLength), orders);
    if (isUnedited) return source.orderTable;
    const hiddenEntries = source.orderTable.subarray(source.songLength);
    table.set(
      hiddenEntries.map((index) => (index <= lastIndex ? index : 0)),
      source.songLength,
    );
  }
  table.set(orders);
  if (!table.includes(lastIndex)) table[orders.length] = lastIndex;
  return table;
}

function writePatterns(bytes: Uint8Array, { patterns, channelCount }: Module): void {
  const view = new DataView(bytes.buffer);
  let offset = PATTERNS_OFFSET;
  for (const pattern of patterns) {
    for (const row of pattern) {
      for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
        const cell = row[channelIndex];
        if (cell !== EMPTY_CELL) {
          const sampleBits =
            ((cell.sampleNumber & 0xf0) << 24) | ((cell.sampleNumber & 0x0f) << 12);
          view.setInt32(
            offset,
            sampleBits | (cell.period << 16) | (cell.effect << 8) | cell.parameter,
          );
        }
        offset += CELL_SIZE;
      }
    }
  }
}

function writeSamples(bytes: Uint8Array, module: Module): void {
  let offset = getPatternOffset(module.patterns.length, module.channelCount);
  module.samples.forEach((sample, index) => {
    const { data } = sample;
    bytes.set(encodeSampleHeader(sample), SAMPLE_HEADERS_OFFSET + index * SAMPLE_HEADER_SIZE);
    bytes.set(new Uint8Array(data.buffer, data.byteOffset, data.length), offset);
    // Paula repeats the first word after a one-shot sample ends, which beeps unless it is silent.
    if (isEditedOneShot(sample)) bytes.fill(0, offset, offset + 2);
    offset += data.length;
  });
}

function isEditedOneShot({ data, loopLength, source }: Sample): boolean {
  if (data.length === 0 || loopLength > 0) return false;
  return data !== source?.data || decodeSampleHeader(source.header).loopLength > 0;
}
