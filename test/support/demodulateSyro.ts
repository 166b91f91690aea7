// A receiver for the volca's transfer signal. It shares no code with the encoder.

const WAV_HEADER_SIZE = 44;
const VALUES_PER_CYCLE = 16;
const START_MARK_SYMBOL = 5;
const PATTERN_TYPE = 0x20;

function createPacketReader(pcm) {
  let cycle = 0;

  function readSymbol(channelIndex) {
    const offset = cycle * VALUES_PER_CYCLE + channelIndex;
    if (offset >= pcm.length) throw new Error(`the signal ends inside an item, at cycle ${cycle}`);
    const [inPhase, quadrature] = [pcm[offset + 4], pcm[offset + 8]];
    const isInPhase = Math.abs(inPhase) > Math.abs(quadrature);
    const phase = isInPhase ? (inPhase > 0 ? 0 : 2) : quadrature < 0 ? 1 : 3;
    return 2 * phase + (Math.abs(isInPhase ? inPhase : quadrature) > 12_000 ? 1 : 0);
  }

  return function readPacket(contentLength, trailerLength) {
    while (readSymbol(0) !== START_MARK_SYMBOL) cycle++;
    const bytes = [];
    let [bits, bitCount] = [0, 0];
    for (cycle += 2; bytes.length < 1 + contentLength + trailerLength; cycle++) {
      bits |= (readSymbol(0) | (readSymbol(1) << 3)) << bitCount;
      for (bitCount += 6; bitCount >= 8; bitCount -= 8, bits >>= 8) bytes.push(bits & 0xff);
    }
    return bytes.slice(1, 1 + contentLength);
  };
}

/** Reads the payload most significant bit first, and receives a packet whenever one is used up. */
function createBitReader(readPacket) {
  let block;
  let bitIndex = 0;
  return {
    readUnsigned(width) {
      let value = 0;
      for (const endIndex = bitIndex + width; bitIndex < endIndex; bitIndex++) {
        if (bitIndex % 2048 === 0) block = readPacket(256, 5);
        value = (value << 1) | ((block[(bitIndex >> 3) % 256] >> (7 - (bitIndex % 8))) & 1);
      }
      return value;
    },
    readSigned(width) {
      return (this.readUnsigned(width) << (32 - width)) >> (32 - width);
    },
    skipPadding() {
      this.readUnsigned(-bitIndex & 7);
    },
  };
}

function readCompressedValues(reader, valueCount, bitDepth, isPredicted) {
  const widths = [...Array.from({ length: 4 }, () => (reader.readUnsigned(4) + 1) % 16), bitDepth];
  const values = [];
  let width = bitDepth;
  reader.readUnsigned(2);
  for (;;) {
    const field = reader.readSigned(width);
    const isTerminator =
      field === -(2 ** (width - 1)) && (width < bitDepth || reader.readUnsigned(1) === 1);
    if (isTerminator && values.length === valueCount) return values;
    if (isTerminator) width = widths.filter((other) => other !== width)[reader.readUnsigned(2)];
    else if (isPredicted && width < bitDepth)
      values.push(field + 2 * values.at(-1) - values.at(-2));
    else values.push(field);
  }
}

function readSampleData(reader, frameCount, bitDepth) {
  const values = [];
  while (values.length < frameCount) {
    const [mode, valueCount] = [3, 13, 16, 16].map((width) => reader.readUnsigned(width));
    const chunkValues =
      mode === 0b111
        ? Array.from({ length: valueCount }, () => reader.readSigned(bitDepth))
        : readCompressedValues(reader, valueCount, bitDepth, mode === 0b010);
    values.push(...chunkValues);
    reader.skipPadding();
  }
  return Int8Array.from(values, (value) => value >> (bitDepth - 8));
}

/** Returns the items of a WAV file: `{ slot, rateWord, data }` or `{ slot, patternBytes }`. */
export function demodulateSyro(wavBytes) {
  const readPacket = createPacketReader(new Int16Array(wavBytes.slice(WAV_HEADER_SIZE).buffer));
  const items = [];
  for (let hasNextItem = true; hasNextItem;) {
    const header = Buffer.from(readPacket(32, 2));
    const [type, slot, bitDepth] = header.subarray(20);
    const length = header.readUInt32LE(24);
    const reader = createBitReader(readPacket);
    hasNextItem = type % 2 === 1;
    if ((type & ~1) === PATTERN_TYPE) {
      items.push({ slot, patternBytes: Buffer.alloc(length).map(() => reader.readUnsigned(8)) });
    } else {
      const data = readSampleData(reader, length / 2, bitDepth);
      items.push({ slot, rateWord: header.readUInt16LE(30), data });
    }
  }
  return items;
}
