import type { Services } from '../Services';
import { AtomicFileStorage } from './AtomicFileStorage';
import { CloudLinks } from './CloudLinks';
import { CloudSync } from './CloudSync';
import { LibraryIndex } from './LibraryIndex';
import { LibraryScanner } from './LibraryScanner';
import { ModuleBackups } from './ModuleBackups';
import { StorageError } from './StorageError';
import { createModuleId, getModulePath } from './storageLayout';

/** The stored modules, by id. Every write goes to the device first; `cloudSync` uploads it. */
export class ModuleRepository {
  readonly backups: ModuleBackups;
  readonly cloudLinks: CloudLinks;
  readonly cloudSync: CloudSync;
  readonly scanner: LibraryScanner;
  private readonly files: AtomicFileStorage;

  constructor(
    { fileStorage, cloudStorage }: Pick<Services, 'fileStorage' | 'cloudStorage'>,
    isCloudSyncEnabled: () => boolean,
  ) {
    this.files = new AtomicFileStorage(fileStorage);
    this.backups = new ModuleBackups(this.files);
    this.cloudLinks = new CloudLinks(this.files, isCloudSyncEnabled);
    this.cloudSync = new CloudSync(cloudStorage, this.files, this.cloudLinks);
    const index = new LibraryIndex(this.files);
    this.scanner = new LibraryScanner(this.files, index, this.cloudLinks, this.cloudSync);
  }

  /** Resolves to the id of the new module. */
  async addModule(bytes: Uint8Array): Promise<string> {
    const moduleId = createModuleId();
    await this.writeModule(moduleId, bytes);
    return moduleId;
  }

  /** Like `addModule`, but remembers `fileName` and can keep `bytes` as the original backup. */
  async importModule(
    fileName: string,
    bytes: Uint8Array,
    { keepsOriginal }: { keepsOriginal: boolean },
  ): Promise<string> {
    const moduleId = createModuleId(fileName);
    try {
      if (keepsOriginal) await this.backups.addOriginal(moduleId, bytes);
      await this.writeModule(moduleId, bytes);
    } catch (error) {
      await this.backups.deleteBackups(moduleId);
      throw error;
    }
    return moduleId;
  }

  /** Reads the newest content: the copy on the device if there is one, else the cloud file. */
  async readModule(moduleId: string): Promise<Uint8Array> {
    const deviceBytes = await this.files.readBytes(getModulePath(moduleId));
    if (deviceBytes) return deviceBytes;

    const link = await this.cloudLinks.findActiveLink(moduleId);
    if (!link) throw new StorageError('read-failed', `moduleId ${moduleId} has no file`);
    try {
      return await this.cloudSync.downloadFile(link);
    } catch (error) {
      // Makes the next scan read the file too, and so show that it is unavailable.
      this.scanner.invalidateSummary(moduleId);
      throw error;
    }
  }

  /** Resolves to the cloud content if it has changed elsewhere and no edits wait on the device. */
  async readCloudChange(moduleId: string): Promise<Uint8Array | null> {
    if (await this.files.hasFile(getModulePath(moduleId))) return null;
    const link = await this.cloudLinks.findActiveLink(moduleId);
    if (!link) return null;
    const bytes = await this.cloudSync.downloadFile(link);
    return (await this.cloudSync.isBaseContent(link, bytes)) ? null : bytes;
  }

  /**
   * Declares that later writes derive from `bytes`, a result of `readModule`. An upload treats
   * any other content in the cloud as a conflict.
   */
  async setBaseContent(moduleId: string, bytes: Uint8Array): Promise<void> {
    // Edits that wait on the device keep the base that they started from.
    if (await this.files.hasFile(getModulePath(moduleId))) return;
    const link = await this.cloudLinks.findActiveLink(moduleId);
    if (link) await this.cloudSync.setBaseContent(link, bytes);
  }

  async writeModule(moduleId: string, bytes: Uint8Array): Promise<void> {
    await this.files.writeFile(getModulePath(moduleId), bytes);
    this.scanner.invalidateSummary(moduleId);
  }

  /** Deletes the cloud file first, so that a refusal changes nothing. */
  async deleteModule(moduleId: string): Promise<void> {
    await this.cloudSync.deleteCloudFile(moduleId);
    await this.backups.deleteBackups(moduleId);
    await this.files.deleteFile(getModulePath(moduleId));
  }
}
