import { createRange } from '../common/numbers';
import { detectFormat, hasSignature } from './detectFormat';
import {
  CELL_SIZE,
  getPatternOffset,
  ORDER_TABLE_OFFSET,
  RESTART_BYTE_OFFSET,
  SAMPLE_HEADER_SIZE,
  SAMPLE_HEADERS_OFFSET,
  SONG_LENGTH_OFFSET,
} from './fileLayout';
import {
  type Cell,
  EMPTY_CELL,
  MAX_MODULE_NAME_LENGTH,
  MAX_PATTERN_COUNT,
  MAX_SONG_LENGTH,
  MAX_VOLUME,
  type Module,
  type Pattern,
  type Row,
  ROW_COUNT,
  type Sample,
  SAMPLE_SLOT_COUNT,
} from './Module';
import { ModuleFormatError } from './ModuleFormatError';
import { decodeName } from './names';
import { decodeSampleHeader, type SampleHeader } from './sampleHeader';

/** No tracker stores more patterns, so a larger unused order entry is garbage. */
const MAX_STORED_PATTERN_INDEX = 127;

/** Throws `ModuleFormatError`. The result holds no reference to `bytes`. */
export function parseModule(bytes: Uint8Array): Module {
  const { tag, channelCount } = detectFormat(bytes);
  const songLength = readSongLength(bytes);
  const orderTable = copyBytes(bytes, ORDER_TABLE_OFFSET, MAX_SONG_LENGTH);
  const orders = Array.from(orderTable.subarray(0, songLength));
  const headerFields = createRange(SAMPLE_SLOT_COUNT).map((index) =>
    copyBytes(bytes, SAMPLE_HEADERS_OFFSET + index * SAMPLE_HEADER_SIZE, SAMPLE_HEADER_SIZE),
  );
  const headers = headerFields.map(decodeSampleHeader);
  const sampleDataSize = headers.reduce((size, header) => size + header.length, 0);

  // Order entries past the song length count, unless the file size shows that they are garbage.
  const playedPatternCount = Math.max(...orders) + 1;
  const hasOnlyPlayedPatterns =
    getPatternOffset(playedPatternCount, channelCount) + sampleDataSize === bytes.length;
  const storedIndexes = orderTable.filter((index) => index <= MAX_STORED_PATTERN_INDEX);
  const patternCount = hasOnlyPlayedPatterns
    ? playedPatternCount
    : Math.max(...orders, ...storedIndexes) + 1;
  const sampleDataOffset = getPatternOffset(patternCount, channelCount);

  assertPatternsFit(bytes, patternCount, sampleDataOffset);
  if (tag === 'M.K.') assertNotModsGrave(bytes, headers, patternCount, sampleDataSize);

  const title = copyBytes(bytes, 0, MAX_MODULE_NAME_LENGTH);
  return {
    name: decodeName(title),
    channelCount,
    orders,
    patterns: createRange(patternCount).map((index) => readPattern(bytes, index, channelCount)),
    samples: readSamples(bytes, headerFields, sampleDataOffset),
    source: {
      title,
      tag,
      songLength,
      restartByte: bytes[RESTART_BYTE_OFFSET],
      orderTable,
      patternCount,
      trailingBytes: new Uint8Array(bytes.subarray(sampleDataOffset + sampleDataSize)),
    },
  };
}

/** Zero-fills whatever lies past the end of `bytes`. */
function copyBytes(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  const copy = new Uint8Array(length);
  copy.set(bytes.subarray(offset, offset + length));
  return copy;
}

function readSongLength(bytes: Uint8Array): number {
  const songLength = bytes[SONG_LENGTH_OFFSET];
  if (songLength < 1 || songLength > MAX_SONG_LENGTH) {
    const message = `songLength must be in 1..${MAX_SONG_LENGTH}, got ${songLength}`;
    throw new ModuleFormatError('invalid-song-length', message);
  }
  return songLength;
}

function assertPatternsFit(bytes: Uint8Array, patternCount: number, endOffset: number): void {
  if (endOffset > bytes.length) {
    const message = `${patternCount} patterns need ${endOffset} bytes, got ${bytes.length}`;
    throw new ModuleFormatError('truncated-patterns', message);
  }
  if (patternCount > MAX_PATTERN_COUNT) {
    const message = `patternCount must be at most ${MAX_PATTERN_COUNT}, got ${patternCount}`;
    throw new ModuleFormatError('too-many-patterns', message);
  }
}

/** Mod's Grave writes 8-channel patterns under the 4-channel tag. */
function assertNotModsGrave(
  bytes: Uint8Array,
  headers: readonly SampleHeader[],
  patternCount: number,
  sampleDataSize: number,
): void {
  const hasEightChannelSize =
    getPatternOffset(patternCount, 8) + sampleDataSize === (bytes.length & ~1);
  const hasOnlyDefaultSamples = headers.every(
    ({ length, finetune, volume }) => length === 0 || (finetune === 0 && volume === MAX_VOLUME),
  );
  if (hasEightChannelSize && hasOnlyDefaultSamples && bytes[RESTART_BYTE_OFFSET] === 0) {
    const message = `tag "M.K." with ${bytes.length} bytes is an 8-channel Mod's Grave file`;
    throw new ModuleFormatError('unsupported-variant', message);
  }
}

function readPattern(bytes: Uint8Array, patternIndex: number, channelCount: number): Pattern {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = getPatternOffset(patternIndex, channelCount);
  const rows: Row[] = [];
  for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
    const row = new Array<Cell>(channelCount);
    for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
      row[channelIndex] = decodeCell(view.getInt32(offset));
      offset += CELL_SIZE;
    }
    rows.push(row);
  }
  return rows;
}

/** The nibbles of `bits` are: sample high, period (3), sample low, effect, parameter (2). */
function decodeCell(bits: number): Cell {
  if (bits === 0) return EMPTY_CELL;
  return {
    period: (bits >> 16) & 0xfff,
    sampleNumber: ((bits >> 24) & 0xf0) | ((bits >> 12) & 0x0f),
    effect: (bits >> 8) & 0x0f,
    parameter: bits & 0xff,
  };
}

function readSamples(
  bytes: Uint8Array,
  headerFields: readonly Uint8Array[],
  sampleDataOffset: number,
): Sample[] {
  let offset = sampleDataOffset;
  return headerFields.map((header, index) => {
    const { length, ...properties } = decodeSampleHeader(header);
    if (length > 0 && hasSignature(bytes, offset, 'ADPCM')) {
      throw new ModuleFormatError('compressed-samples', `sample ${index + 1} is ADPCM-encoded`);
    }
    const data = new Int8Array(copyBytes(bytes, offset, length).buffer);
    offset += length;
    return { ...properties, data, source: { header, data } };
  });
}
