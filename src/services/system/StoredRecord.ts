import type { ZodType } from 'zod';

import type { KeyValueStorage } from './KeyValueStorage';

const FORMAT_VERSION = 1;

/**
 * An object stored as versioned JSON under one key. Every field of `schema` must have a
 * `.catch()` default, which replaces a missing or damaged value.
 */
export class StoredRecord<Fields extends object> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: ZodType<Fields>,
  ) {}

  getDefaults(): Fields {
    return this.schema.parse({});
  }

  async readFields(): Promise<Fields> {
    try {
      return this.schema.parse(JSON.parse((await this.storage.getItem(this.key)) ?? '{}'));
    } catch {
      // The record as a whole is unreadable, which must not prevent start-up.
      return this.getDefaults();
    }
  }

  /** Writes the fields of `schema` and ignores other properties. */
  writeFields(fields: Fields): Promise<void> {
    const json = JSON.stringify({ version: FORMAT_VERSION, ...this.schema.parse(fields) });
    return this.storage.setItem(this.key, json);
  }
}
