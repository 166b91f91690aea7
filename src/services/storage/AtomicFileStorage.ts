import { areBytesEqual } from '../../core/library/areBytesEqual';
import { SerialQueue } from '../jobs/SerialQueue';
import type { FileInfo, FileStorage } from './FileStorage';

const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';

/**
 * Files that hold either their old or their new content, whenever a write fails or is killed.
 *
 * A write goes to `<path>.partial`, which is renamed to `<path>.complete` and then moved over
 * `<path>`. That move deletes the target first, so every call begins by finishing a pending move.
 */
export class AtomicFileStorage {
  private readonly queue = new SerialQueue();

  constructor(private readonly storage: FileStorage) {}

  listFiles(directoryPath: string): Promise<FileInfo[]> {
    return this.queue.runTask(async () => {
      const files = await this.storage.listFiles(directoryPath);
      const interruptedWrites = files.filter(
        ({ name }) => name.endsWith(PARTIAL_SUFFIX) || name.endsWith(COMPLETE_SUFFIX),
      );
      for (const { name } of interruptedWrites) {
        const path = `${directoryPath}/${name}`;
        if (name.endsWith(PARTIAL_SUFFIX)) await this.storage.deleteFile(path);
        else await this.storage.moveFile(path, path.slice(0, -COMPLETE_SUFFIX.length));
      }
      return interruptedWrites.length > 0 ? this.storage.listFiles(directoryPath) : files;
    });
  }

  hasFile(path: string): Promise<boolean> {
    return this.accessFile(path, async (exists) => exists);
  }

  /** Resolves to null when the file is missing. */
  readBytes(path: string): Promise<Uint8Array | null> {
    return this.accessFile(path, async (exists) => (exists ? this.storage.readBytes(path) : null));
  }

  /** Resolves to null when the file is missing. */
  readText(path: string): Promise<string | null> {
    return this.accessFile(path, async (exists) => (exists ? this.storage.readText(path) : null));
  }

  writeFile(path: string, content: Uint8Array | string): Promise<void> {
    return this.accessFile(path, () => this.replaceFile(path, content));
  }

  writeFileIfMissing(path: string, bytes: Uint8Array): Promise<void> {
    return this.accessFile(path, async (exists) => {
      if (!exists) await this.replaceFile(path, bytes);
    });
  }

  deleteFile(path: string): Promise<void> {
    return this.accessFile(path, () => this.storage.deleteFile(path));
  }

  /** Keeps a file that was rewritten after the caller read `expectedBytes` from it. */
  deleteFileIfEqual(path: string, expectedBytes: Uint8Array): Promise<void> {
    return this.accessFile(path, async (exists) => {
      if (exists && areBytesEqual(await this.storage.readBytes(path), expectedBytes)) {
        await this.storage.deleteFile(path);
      }
    });
  }

  deleteDirectory(directoryPath: string): Promise<void> {
    return this.queue.runTask(() => this.storage.deleteDirectory(directoryPath));
  }

  private accessFile<Result>(
    path: string,
    task: (exists: boolean) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.runTask(async () => {
      const completePath = path + COMPLETE_SUFFIX;
      if (await this.storage.hasFile(completePath)) await this.storage.moveFile(completePath, path);
      return task(await this.storage.hasFile(path));
    });
  }

  private async replaceFile(path: string, content: Uint8Array | string): Promise<void> {
    const partialPath = path + PARTIAL_SUFFIX;
    try {
      await this.storage.writeFile(partialPath, content);
    } catch (error) {
      await this.storage.deleteFile(partialPath);
      throw error;
    }
    await this.storage.moveFile(partialPath, path + COMPLETE_SUFFIX);
    await this.storage.moveFile(path + COMPLETE_SUFFIX, path);
  }
}
