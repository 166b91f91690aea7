import { strFromU8, strToU8 } from 'fflate';

import type { FileInfo, FileStorage } from '../../src/services/storage/FileStorage';
import { StorageError } from '../../src/services/storage/StorageError';

export type StoredFile = { content: Uint8Array | string; modifiedAtMs: number };

export class FakeFileStorage implements FileStorage {
  /** While set, a write stores half of its content and fails. */
  isDiskFull = false;
  isUnreadable = false;
  listingDelayMs = 0;
  readonly files = new Map<string, StoredFile>();
  private lastWriteTimeMs = 0;

  async listFiles(directoryPath: string): Promise<FileInfo[]> {
    if (this.isUnreadable) throw new StorageError('read-failed', `cannot list ${directoryPath}`);
    if (this.listingDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.listingDelayMs));
    }
    const prefix = `${directoryPath}/`;
    const files: FileInfo[] = [];
    this.files.forEach(({ content, modifiedAtMs }, path) => {
      if (!path.startsWith(prefix) || path.includes('/', prefix.length)) return;
      files.push({ name: path.slice(prefix.length), size: content.length, modifiedAtMs });
    });
    return files;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const { content } = this.getFile(path);
    return typeof content === 'string' ? strToU8(content) : content.slice();
  }

  async readText(path: string): Promise<string> {
    const { content } = this.getFile(path);
    return typeof content === 'string' ? content : strFromU8(content);
  }

  async writeFile(path: string, content: Uint8Array | string): Promise<void> {
    const writtenLength = this.isDiskFull ? content.length / 2 : content.length;
    // Distinct times keep the order of the Library deterministic under fake timers.
    const modifiedAtMs = Math.max(Date.now(), this.lastWriteTimeMs + 1);
    this.lastWriteTimeMs = modifiedAtMs;
    await this.setFile(path, { content: content.slice(0, writtenLength), modifiedAtMs });
    if (this.isDiskFull) throw new StorageError('write-failed', `no space left for ${path}`);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.setFile(targetPath, this.getFile(sourcePath));
    await this.deleteFile(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    for (const path of [...this.files.keys()]) {
      if (path.startsWith(`${directoryPath}/`)) await this.deleteFile(path);
    }
  }

  async setFile(path: string, file: StoredFile): Promise<void> {
    this.files.set(path, file);
  }

  private getFile(path: string): StoredFile {
    const file = this.files.get(path);
    if (!file || this.isUnreadable) throw new StorageError('read-failed', `cannot read ${path}`);
    return file;
  }
}
