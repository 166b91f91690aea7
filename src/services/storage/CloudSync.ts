import { areBytesEqual } from '../../core/library/areBytesEqual';
import { computeChecksum } from '../../core/library/computeChecksum';
import { runSlicedJob } from '../jobs/runSlicedJob';
import { SerialQueue } from '../jobs/SerialQueue';
import type { AtomicFileStorage } from './AtomicFileStorage';
import { createUniqueFileName, getChangedModuleName } from './cloudFileNames';
import type { CloudLink, CloudLinks } from './CloudLinks';
import type { CloudFileInfo, CloudStorage } from './CloudStorage';
import { isModuleCandidate } from './moduleFileLimits';
import { StorageError } from './StorageError';
import { createModuleId, getModulePath, getUploadJournalPath } from './storageLayout';

const EMPTY_FILE_CHECKSUM = 0;

/** After `changed-elsewhere` and `deleted-elsewhere`, the edits are a module on the device. */
export type UploadOutcome = 'synced' | 'changed-elsewhere' | 'deleted-elsewhere';

/**
 * Copies modules between the device and the cloud directory, one operation at a time. A copy is
 * deleted only after the other one has read back equal.
 */
export class CloudSync {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly cloudStorage: CloudStorage,
    private readonly files: AtomicFileStorage,
    private readonly links: CloudLinks,
  ) {}

  /** Lists the module files in the directory and links each new one to a new module id. */
  listModuleFiles(directoryUri: string): Promise<CloudFileInfo[]> {
    return this.queue.runTask(async () => {
      const files = (await this.cloudStorage.listFiles(directoryUri)).filter(isModuleCandidate);
      const newNames = new Set(files.map((file) => file.name));
      for (const link of await this.links.getDirectoryLinks(directoryUri)) {
        newNames.delete(link.fileName);
      }
      const newLinks = Array.from(newNames, (fileName) => ({
        moduleId: createModuleId(fileName),
        directoryUri,
        fileName,
        baseChecksum: null,
      }));
      if (newLinks.length > 0) await this.links.addLinks(newLinks);
      return files;
    });
  }

  downloadFile({ directoryUri, fileName }: CloudLink): Promise<Uint8Array> {
    return this.cloudStorage.readFile(directoryUri, fileName);
  }

  /** Records `bytes` as the cloud content that the next upload is allowed to replace. */
  async setBaseContent(link: CloudLink, bytes: Uint8Array): Promise<void> {
    const baseChecksum = await runSlicedJob(computeChecksum(bytes));
    await this.links.updateLink(link.moduleId, { baseChecksum });
  }

  async isBaseContent(link: CloudLink, bytes: Uint8Array): Promise<boolean> {
    return (await runSlicedJob(computeChecksum(bytes))) === link.baseChecksum;
  }

  /** Does nothing for a device module, or a cloud module without edits on the device. */
  uploadEdits(moduleId: string): Promise<UploadOutcome> {
    return this.queue.runTask(() => this.uploadDeviceCopy(moduleId));
  }

  moveToCloud(moduleId: string, directoryUri: string, displayName: string): Promise<void> {
    return this.queue.runTask(async () => {
      if (await this.links.findActiveLink(moduleId)) return;
      const uniqueName = createUniqueFileName(displayName, await this.listFileNames(directoryUri));
      const fileName = await this.cloudStorage.createFile(directoryUri, uniqueName);
      const link = { moduleId, directoryUri, fileName, baseChecksum: EMPTY_FILE_CHECKSUM };
      let bytes: Uint8Array | null;
      try {
        bytes = await this.files.readBytes(getModulePath(moduleId));
        if (!bytes) throw new StorageError('read-failed', `moduleId ${moduleId} has no file`);
        await this.links.addLinks([link]);
        await this.writeVerifiedFile(link, bytes);
      } catch (error) {
        // If this deletion fails too, the link stays and a later upload completes the file.
        await this.deleteLinkedFile(link);
        throw error;
      }
      await this.finishUpload(link, bytes);
    });
  }

  /** Moves only the base content: on the device, the next save would replace a newer one. */
  moveToDevice(moduleId: string): Promise<UploadOutcome> {
    return this.queue.runTask(async () => {
      const outcome = await this.uploadDeviceCopy(moduleId);
      const link = await this.links.findActiveLink(moduleId);
      if (!link) return outcome;

      const path = getModulePath(moduleId);
      const bytes = await this.downloadFile(link);
      if (!(await this.isBaseContent(link, bytes))) {
        throw new StorageError('cloud-changed', `${link.fileName} differs from its base content`);
      }
      await this.files.writeFileIfMissing(path, bytes);
      assertCopyIsEqual(await this.files.readBytes(path), bytes, path);
      // If this is refused, the next upload finds the two copies equal and removes ours.
      await this.deleteLinkedFile(link);
      return outcome;
    });
  }

  /** Deletes the cloud file of an active link. An inactive link is removed without its file. */
  async deleteCloudFile(moduleId: string): Promise<void> {
    // A device module must not wait in the queue for a provider that does not respond.
    if (!(await this.links.findActiveLink(moduleId))) return this.unlinkModule(moduleId);
    return this.queue.runTask(async () => {
      const link = await this.links.findActiveLink(moduleId);
      if (link) await this.deleteLinkedFile(link);
    });
  }

  private async uploadDeviceCopy(moduleId: string): Promise<UploadOutcome> {
    const link = await this.links.findActiveLink(moduleId);
    if (!link) return 'synced';
    const bytes = await this.files.readBytes(getModulePath(moduleId));
    if (!bytes) return 'synced';

    if (!(await this.listFileNames(link.directoryUri)).includes(link.fileName)) {
      await this.unlinkModule(moduleId);
      return 'deleted-elsewhere';
    }
    const cloudBytes = await this.downloadFile(link);
    if (!areBytesEqual(cloudBytes, bytes)) {
      if (!(await this.claimCloudContent(link, cloudBytes))) {
        await this.unlinkModule(moduleId);
        return 'changed-elsewhere';
      }
      await this.writeVerifiedFile(link, bytes);
    }
    await this.finishUpload(link, bytes);
    const newModuleName = getChangedModuleName(link.fileName, cloudBytes, bytes);
    if (newModuleName !== null) await this.renameFile(link, newModuleName);
    return 'synced';
  }

  /** Resolves to true when `cloudBytes` is the base content or left by our interrupted upload. */
  private async claimCloudContent(link: CloudLink, cloudBytes: Uint8Array): Promise<boolean> {
    if (await this.isBaseContent(link, cloudBytes)) return true;
    const journalBytes = await this.files.readBytes(getUploadJournalPath(link.moduleId));
    if (!journalBytes) return false;
    if (!areBytesEqual(journalBytes.subarray(0, cloudBytes.length), cloudBytes)) return false;
    await this.setBaseContent(link, cloudBytes);
    return true;
  }

  private async writeVerifiedFile(link: CloudLink, bytes: Uint8Array): Promise<void> {
    await this.files.writeFile(getUploadJournalPath(link.moduleId), bytes);
    await this.cloudStorage.writeFile(link.directoryUri, link.fileName, bytes);
    assertCopyIsEqual(await this.downloadFile(link), bytes, link.fileName);
  }

  private async finishUpload(link: CloudLink, bytes: Uint8Array): Promise<void> {
    await this.setBaseContent(link, bytes);
    await this.files.deleteFile(getUploadJournalPath(link.moduleId));
    await this.files.deleteFileIfEqual(getModulePath(link.moduleId), bytes);
  }

  private async renameFile(link: CloudLink, moduleName: string): Promise<void> {
    const { moduleId, directoryUri } = link;
    const uniqueName = createUniqueFileName(moduleName, await this.listFileNames(directoryUri));
    const fileName = await this.cloudStorage.renameFile(directoryUri, link.fileName, uniqueName);
    await this.links.updateLink(moduleId, { fileName });
  }

  private async listFileNames(directoryUri: string): Promise<string[]> {
    return (await this.cloudStorage.listFiles(directoryUri)).map((file) => file.name);
  }

  private async deleteLinkedFile(link: CloudLink): Promise<void> {
    await this.cloudStorage.deleteFile(link.directoryUri, link.fileName);
    await this.unlinkModule(link.moduleId);
  }

  private async unlinkModule(moduleId: string): Promise<void> {
    await this.files.deleteFile(getUploadJournalPath(moduleId));
    await this.links.removeLink(moduleId);
  }
}

function assertCopyIsEqual(copy: Uint8Array | null, expected: Uint8Array, name: string): void {
  if (copy && areBytesEqual(copy, expected)) return;
  const message = `${name} differs from the ${expected.length} bytes that were written`;
  throw new StorageError('verification-failed', message);
}
