import type {
  CloudDirectory,
  CloudFileInfo,
  CloudStorage,
} from '../../src/services/storage/CloudStorage';
import type { FileStorage } from '../../src/services/storage/FileStorage';
import { StorageError } from '../../src/services/storage/StorageError';
import { FakeFileStorage } from './FakeFileStorage';

export const FAKE_CLOUD_DIRECTORY: CloudDirectory = { uri: 'cloud/Modules', name: 'Modules' };

type BackingStorage = Pick<
  FileStorage,
  'listFiles' | 'hasFile' | 'readBytes' | 'writeFile' | 'moveFile' | 'deleteFile'
>;

/** A document provider that fails on demand. A directory URI is a path in `backingStorage`. */
export class FakeCloudStorage implements CloudStorage {
  /** What the user selects in the directory picker; null cancels it. */
  directoryToPick: CloudDirectory | null = FAKE_CLOUD_DIRECTORY;
  isOffline = false;
  isReadOnly = false;
  /** These files are listed, but reading them fails. */
  readonly undownloadedFileNames = new Set<string>();

  constructor(public backingStorage: BackingStorage = new FakeFileStorage()) {}

  async pickDirectory(): Promise<CloudDirectory | null> {
    return this.directoryToPick;
  }

  async listFiles(directoryUri: string): Promise<CloudFileInfo[]> {
    if (this.isOffline) throw new StorageError('cloud-unavailable', `cannot list ${directoryUri}`);
    const files = await this.backingStorage.listFiles(directoryUri);
    return files.map((file) => ({
      ...file,
      isDownloaded: !this.undownloadedFileNames.has(file.name),
    }));
  }

  async readFile(directoryUri: string, fileName: string): Promise<Uint8Array> {
    const path = `${directoryUri}/${fileName}`;
    const isReachable = !this.isOffline && !this.undownloadedFileNames.has(fileName);
    if (!isReachable || !(await this.backingStorage.hasFile(path))) {
      throw new StorageError('cloud-unavailable', `cannot read ${path}`);
    }
    return this.backingStorage.readBytes(path);
  }

  async createFile(directoryUri: string, fileName: string): Promise<string> {
    await this.assertMissing(`${directoryUri}/${fileName}`);
    await this.writeFile(directoryUri, fileName, new Uint8Array(0));
    return fileName;
  }

  async writeFile(directoryUri: string, fileName: string, bytes: Uint8Array): Promise<void> {
    this.assertWritable(fileName);
    await this.backingStorage.writeFile(`${directoryUri}/${fileName}`, bytes);
  }

  async renameFile(directoryUri: string, fileName: string, newFileName: string): Promise<string> {
    const newPath = `${directoryUri}/${newFileName}`;
    this.assertWritable(fileName);
    await this.assertMissing(newPath);
    await this.backingStorage.moveFile(`${directoryUri}/${fileName}`, newPath);
    return newFileName;
  }

  async deleteFile(directoryUri: string, fileName: string): Promise<void> {
    this.assertWritable(fileName);
    await this.backingStorage.deleteFile(`${directoryUri}/${fileName}`);
  }

  private async assertMissing(path: string): Promise<void> {
    if (await this.backingStorage.hasFile(path)) {
      throw new StorageError('cloud-refused', `path ${path} exists`);
    }
  }

  private assertWritable(fileName: string): void {
    if (this.isOffline || this.isReadOnly) {
      throw new StorageError('cloud-refused', `cannot change ${fileName}`);
    }
  }
}
