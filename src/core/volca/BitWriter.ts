/** Packs fields most significant bit first. */
export class BitWriter {
  bitCount = 0;
  private readonly bytes: number[] = [];
  private pendingBits = 0;

  /** Writes the low `width` bits of `value`, at most 16, in two's complement. */
  writeBits(value: number, width: number): void {
    const bits = (this.pendingBits << width) | (value & ((1 << width) - 1));
    let pendingCount = (this.bitCount & 7) + width;
    while (pendingCount >= 8) {
      pendingCount -= 8;
      this.bytes.push((bits >> pendingCount) & 0xff);
    }
    this.pendingBits = bits & ((1 << pendingCount) - 1);
    this.bitCount += width;
  }

  /** Returns the bits written so far, zero-padded to a whole byte. */
  getBytes(): number[] {
    const pendingCount = this.bitCount & 7;
    return this.bytes.concat(pendingCount > 0 ? [this.pendingBits << (8 - pendingCount)] : []);
  }
}
