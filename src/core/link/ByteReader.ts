import { CodedError } from '../common/CodedError';
import { decodeLatin1 } from '../common/latin1';
import { ID_LENGTH, type LinkId } from './LinkId';

/** The sum of two values of this magnitude is still an exact number. */
const MAX_INT64_MAGNITUDE = 2 ** 52;

export class DatagramError extends CodedError<'malformedDatagram'> {
  constructor(message: string) {
    super('malformedDatagram', message);
  }
}

/** Reads big-endian fields in order. Every method throws `DatagramError` past the end. */
export class ByteReader {
  private offset = 0;
  private readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  readUint8(): number {
    return this.view.getUint8(this.advanceOffset(1));
  }

  readUint16(): number {
    return this.view.getUint16(this.advanceOffset(2));
  }

  readUint32(): number {
    return this.view.getUint32(this.advanceOffset(4));
  }

  readInt64(): number {
    const value = this.view.getInt32(this.advanceOffset(4)) * 2 ** 32 + this.readUint32();
    if (Math.abs(value) > MAX_INT64_MAGNITUDE) {
      throw new DatagramError(`i64 magnitude must be at most 2^52, got ${value}`);
    }
    return value;
  }

  readBytes(byteCount: number): Uint8Array {
    const start = this.advanceOffset(byteCount);
    return this.bytes.subarray(start, start + byteCount);
  }

  readLatin1(byteCount: number): string {
    return decodeLatin1(this.readBytes(byteCount));
  }

  readId(): LinkId {
    return this.readLatin1(ID_LENGTH);
  }

  readString(): string {
    return new TextDecoder().decode(this.readBytes(this.readUint32()));
  }

  readList<Item>(readItem: () => Item): Item[] {
    const itemCount = this.readUint32();
    const items: Item[] = [];
    // itemCount is untrusted, so the array grows only with the items that exist.
    while (items.length < itemCount) items.push(readItem());
    return items;
  }

  /** Returns the previous offset. */
  private advanceOffset(byteCount: number): number {
    const start = this.offset;
    if (start + byteCount > this.bytes.length) {
      throw new DatagramError(`${byteCount} bytes at offset ${start} exceed ${this.bytes.length}`);
    }
    this.offset += byteCount;
    return start;
  }
}
