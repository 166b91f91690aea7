/** A map of bounded size whose entries last until their expiry time. */
export class ExpiringMap<Value> {
  private readonly entries = new Map<string, { value: Value; expiryTimeMs: number }>();
  private readonly capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  getValue(key: string): Value | undefined {
    return this.entries.get(key)?.value;
  }

  getValues(): Value[] {
    return Array.from(this.entries.values(), (entry) => entry.value);
  }

  /** A full map ignores new keys, so that a flood cannot displace the existing entries. */
  setValue(key: string, value: Value, expiryTimeMs: number): void {
    if (this.entries.size >= this.capacity && !this.entries.has(key)) return;
    this.entries.set(key, { value, expiryTimeMs });
  }

  deleteValue(key: string): void {
    this.entries.delete(key);
  }

  deleteMatching(predicate: (value: Value) => boolean): void {
    for (const [key, { value }] of this.entries) {
      if (predicate(value)) this.entries.delete(key);
    }
  }

  deleteExpired(timeMs: number): void {
    for (const [key, { expiryTimeMs }] of this.entries) {
      if (expiryTimeMs <= timeMs) this.entries.delete(key);
    }
  }
}
