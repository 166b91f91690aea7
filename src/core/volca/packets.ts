const PACKET_MARKER = 0xa9;
const CRC_POLYNOMIAL = 0x1021;
const COLUMN_PARITY_MASKS = [0xf0, 0x0f, 0xcc, 0x33, 0xaa, 0x55];

/** CRC-16/CCITT-FALSE, low byte first. */
function calculateCrc(content: Uint8Array): number[] {
  let crc = 0xffff;
  for (let index = 0; index < content.length; index++) {
    crc ^= content[index] << 8;
    for (let bit = 0; bit < 8; bit++) crc = crc & 0x8000 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1;
  }
  return [crc & 0xff, (crc >> 8) & 0xff];
}

function getParity(byte: number): number {
  const nibble = byte ^ (byte >> 4);
  const pair = nibble ^ (nibble >> 2);
  return (pair ^ (pair >> 1)) & 1;
}

/** The SmartMedia Hamming code, not inverted: 16 line parities, then 6 column parities. */
function calculateEcc(block: Uint8Array): number[] {
  let columnBits = 0;
  let indexBits = 0;
  let invertedIndexBits = 0;
  for (let index = 0; index < block.length; index++) {
    columnBits ^= block[index];
    if (getParity(block[index]) === 1) {
      indexBits ^= index;
      invertedIndexBits ^= 0xff - index;
    }
  }
  let lineParities = 0;
  for (let bit = 7; bit >= 0; bit--) {
    const parityPair = (((indexBits >> bit) & 1) << 1) | ((invertedIndexBits >> bit) & 1);
    lineParities = (lineParities << 2) | parityPair;
  }
  const columnParities = COLUMN_PARITY_MASKS.reduce(
    (parities, mask) => (parities << 1) | getParity(columnBits & mask),
    0,
  );
  return [lineParities >> 8, lineParities & 0xff, (columnParities << 2) | 0b11];
}

function createPacket(content: Uint8Array, trailer: number[]): Uint8Array {
  const packet = new Uint8Array(1 + content.length + trailer.length);
  packet[0] = PACKET_MARKER;
  packet.set(content, 1);
  packet.set(trailer, 1 + content.length);
  return packet;
}

export function createHeaderPacket(header: Uint8Array): Uint8Array {
  return createPacket(header, calculateCrc(header));
}

/** `block` has 256 bytes. */
export function createDataPacket(block: Uint8Array): Uint8Array {
  return createPacket(block, [...calculateEcc(block), ...calculateCrc(block)]);
}
