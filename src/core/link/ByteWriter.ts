const MAX_DATAGRAM_LENGTH = 1200;

/** Writes the big-endian fields of one datagram in order. */
export class ByteWriter {
  private length = 0;
  private readonly bytes = new Uint8Array(MAX_DATAGRAM_LENGTH);
  private readonly view = new DataView(this.bytes.buffer);

  getBytes(): Uint8Array {
    return this.bytes.slice(0, this.length);
  }

  writeUint8(value: number): this {
    this.view.setUint8(this.reserveBytes(1), value);
    return this;
  }

  writeUint16(value: number): this {
    this.view.setUint16(this.reserveBytes(2), value);
    return this;
  }

  writeUint32(value: number): this {
    this.view.setUint32(this.reserveBytes(4), value);
    return this;
  }

  writeInt64(value: number): this {
    return this.writeUint32(Math.floor(value / 2 ** 32)).writeUint32(value >>> 0);
  }

  writeBytes(bytes: ArrayLike<number>): this {
    this.bytes.set(bytes, this.reserveBytes(bytes.length));
    return this;
  }

  /** Writes a magic, an entry key or a `LinkId`. */
  writeLatin1(text: string): this {
    for (let index = 0; index < text.length; index++) this.writeUint8(text.charCodeAt(index));
    return this;
  }

  writeString(text: string): this {
    const bytes = new TextEncoder().encode(text);
    return this.writeUint32(bytes.length).writeBytes(bytes);
  }

  writeList<Item>(items: readonly Item[], writeItem: (item: Item) => void): this {
    this.writeUint32(items.length);
    for (const item of items) writeItem(item);
    return this;
  }

  /** Writes a payload entry: `key`, then the size and content of what `writeValue` writes. */
  writeEntry(key: string, writeValue: () => void): this {
    const sizeOffset = this.writeLatin1(key).reserveBytes(4);
    const valueOffset = this.length;
    writeValue();
    this.view.setUint32(sizeOffset, this.length - valueOffset);
    return this;
  }

  /** Returns the offset of the reserved bytes. */
  private reserveBytes(byteCount: number): number {
    this.length += byteCount;
    return this.length - byteCount;
  }
}
