// The part of expo-file-system that the storage adapters use, in memory and keyed by URI.

export const contentsByUri = new Map();
export const disk = { freeByteCount: Infinity };

export const Paths = { document: 'file:///document', cache: 'file:///cache' };
export const FileMode = { Append: 'wa' };

class Entry {
  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1));
  }

  get exists() {
    return this.findUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.findUris().forEach((uri) => contentsByUri.delete(uri));
  }

  findUris() {
    return [...contentsByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  get parentDirectory() {
    return new Directory(...this.uri.split('/').slice(0, -1));
  }

  /** A directory exists while it holds a file. */
  create() {}

  list() {
    const names = this.findUris().map((uri) => uri.slice(this.uri.length).split('/')[1]);
    return [...new Set(names)].map((name) => new Directory(this.uri, name));
  }
}

export class File extends Entry {
  get size() {
    return contentsByUri.get(this.uri)?.length ?? null;
  }

  create() {
    contentsByUri.set(this.uri, new Uint8Array(0));
  }

  /** Stops short on a full disk without an error, as Android does. */
  write(content) {
    contentsByUri.set(this.uri, content.slice(0, disk.freeByteCount));
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return contentsByUri.get(this.uri);
  }

  moveSync(target, options) {
    if (target.exists && !options?.overwrite) throw new Error(`${target.uri} exists`);
    const content = contentsByUri.get(this.uri);
    this.delete();
    contentsByUri.set(target.uri, content);
  }

  open() {
    const writeBytes = (bytes) => {
      if (bytes.length > disk.freeByteCount) throw new Error('no space left');
      contentsByUri.set(this.uri, Uint8Array.of(...contentsByUri.get(this.uri), ...bytes));
    };
    return { writeBytes, close() {} };
  }
}
