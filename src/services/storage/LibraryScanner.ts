import { getDisplayName, type LibraryEntry } from '../../core/library/LibraryEntry';
import { foldText } from '../../core/library/queryEntries';
import { summarizeModuleFile } from '../../core/library/summarizeModuleFile';
import type { AtomicFileStorage } from './AtomicFileStorage';
import type { CloudLink, CloudLinks } from './CloudLinks';
import type { CloudFileInfo } from './CloudStorage';
import type { CloudSync } from './CloudSync';
import type { FileInfo } from './FileStorage';
import type { LibraryIndex } from './LibraryIndex';
import {
  getModulePath,
  getOriginalFileName,
  MODULE_DIRECTORY,
  MODULE_SUFFIX,
} from './storageLayout';

const PROGRESS_INTERVAL_MS = 300;

type FileVersion = Pick<FileInfo, 'size' | 'modifiedAtMs'>;
type ModuleFile = FileVersion & { moduleId: string };
type ListedFile = { moduleId: string; file: FileVersion; readBytes(): Promise<Uint8Array | null> };

/** Derives the Library's entries from the files. Only new and changed files are read. */
export class LibraryScanner {
  private deviceFilesById = new Map<string, FileInfo>();
  private linksById = new Map<string, CloudLink>();
  /** The latest successful listing. The index describes linked files that it does not have yet. */
  private cloudFilesByName = new Map<string, CloudFileInfo>();
  private isCloudReachable = true;
  private readonly unreadableIds = new Set<string>();
  private readonly invalidatedIds = new Set<string>();

  constructor(
    private readonly files: AtomicFileStorage,
    private readonly index: LibraryIndex,
    private readonly cloudLinks: CloudLinks,
    private readonly cloudSync: CloudSync,
  ) {}

  /** Modification times can have a resolution of 1 s, which would hide a quick second write. */
  invalidateSummary(moduleId: string): void {
    this.invalidatedIds.add(moduleId);
  }

  /** During a long scan, `onProgress` signals that `getEntries` has more to show. */
  async scanDevice(onProgress?: () => void): Promise<void> {
    await this.listDeviceFiles();
    const listedFiles = Array.from(this.deviceFilesById, ([moduleId, file]) => ({
      moduleId,
      file,
      readBytes: () => this.files.readBytes(getModulePath(moduleId)),
    }));
    await this.updateSummaries(listedFiles, onProgress);
  }

  /** Resolves to false when the cloud directory cannot be listed. */
  async scanCloud(onProgress?: () => void): Promise<boolean> {
    const directory = await this.cloudLinks.getActiveDirectory();
    const files =
      directory && (await this.cloudSync.listModuleFiles(directory.uri).catch(() => null));
    await this.listDeviceFiles();
    this.isCloudReachable = !directory || files !== null;
    if (!files) return this.isCloudReachable;

    this.cloudFilesByName = new Map(files.map((file) => [file.name, file]));
    const listedFiles: ListedFile[] = [];
    for (const link of this.getLinksWithoutEdits()) {
      const { moduleId, fileName } = link;
      const file = this.cloudFilesByName.get(fileName);
      if (!file) this.index.deleteRecord(moduleId);
      if (!file?.isDownloaded) continue;
      listedFiles.push({ moduleId, file, readBytes: () => this.cloudSync.downloadFile(link) });
    }
    await this.updateSummaries(listedFiles, onProgress);
    return true;
  }

  /** Returns the result of the latest scans, newest first. */
  getEntries(): LibraryEntry[] {
    const files: ModuleFile[] = [];
    function addFile({ size, modifiedAtMs }: FileVersion, moduleId: string): void {
      files.push({ moduleId, size, modifiedAtMs });
    }
    this.deviceFilesById.forEach(addFile);
    for (const { moduleId, fileName } of this.getLinksWithoutEdits()) {
      const record = this.index.getRecord(moduleId);
      const file = this.cloudFilesByName.get(fileName) ?? record;
      // An interrupted move to the cloud can leave an empty file.
      if (file && !(file.size === 0 && record?.summary === null)) addFile(file, moduleId);
    }
    // Sorting first allocates the entries in list order, so that a search has few cache misses.
    return files
      .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs)
      .map((file) => this.createEntry(file));
  }

  private async listDeviceFiles(): Promise<void> {
    await this.index.loadRecords();
    const files = await this.files.listFiles(MODULE_DIRECTORY);
    const links = await this.cloudLinks.getActiveLinks();
    this.linksById = new Map(links.map((link) => [link.moduleId, link]));
    this.deviceFilesById = new Map(
      files
        .filter((file) => file.name.endsWith(MODULE_SUFFIX))
        .map((file) => [file.name.slice(0, -MODULE_SUFFIX.length), file]),
    );
  }

  private getLinksWithoutEdits(): CloudLink[] {
    return [...this.linksById.values()].filter((link) => !this.deviceFilesById.has(link.moduleId));
  }

  private async updateSummaries(files: ListedFile[], onProgress?: () => void): Promise<void> {
    let lastProgressTimeMs = Date.now();
    for (const listedFile of files) {
      if (this.hasCurrentSummary(listedFile)) continue;
      await this.updateSummary(listedFile);
      if (Date.now() - lastProgressTimeMs < PROGRESS_INTERVAL_MS) continue;
      onProgress?.();
      lastProgressTimeMs = Date.now();
    }
    const linkedIds = this.getLinksWithoutEdits().map((link) => link.moduleId);
    await this.index.writeRecords([...this.deviceFilesById.keys(), ...linkedIds]);
  }

  private hasCurrentSummary({ moduleId, file }: ListedFile): boolean {
    if (this.invalidatedIds.has(moduleId) || this.unreadableIds.has(moduleId)) return false;
    const record = this.index.getRecord(moduleId);
    return record?.size === file.size && record.modifiedAtMs === file.modifiedAtMs;
  }

  private async updateSummary({ moduleId, file, readBytes }: ListedFile): Promise<void> {
    this.invalidatedIds.delete(moduleId);
    // One unreadable file must not hide the others. Opening it reports the cause.
    const bytes = await readBytes().catch(() => null);
    if (!bytes) {
      this.unreadableIds.add(moduleId);
      return;
    }
    this.unreadableIds.delete(moduleId);
    const { size, modifiedAtMs } = file;
    this.index.setRecord({ moduleId, size, modifiedAtMs, summary: summarizeModuleFile(bytes) });
  }

  private getCloudStatus(moduleId: string): LibraryEntry['cloudStatus'] {
    const link = this.linksById.get(moduleId);
    if (!link) return null;
    if (this.deviceFilesById.has(moduleId)) return 'pending';
    const isAvailable =
      this.isCloudReachable &&
      this.cloudFilesByName.get(link.fileName)?.isDownloaded !== false &&
      !this.unreadableIds.has(moduleId);
    return isAvailable ? 'synced' : 'unavailable';
  }

  private createEntry({ moduleId: id, size, modifiedAtMs }: ModuleFile): LibraryEntry {
    const record = this.index.getRecord(id);
    const summary = record?.summary ?? null;
    const fileName = this.linksById.get(id)?.fileName ?? getOriginalFileName(id);
    return {
      id,
      displayName: getDisplayName(summary?.name ?? '', fileName),
      fileName,
      searchText: [foldText(fileName), summary?.searchText ?? ''].join(' '),
      size,
      modifiedAtMs,
      cloudStatus: this.getCloudStatus(id),
      summary,
      isUnsupported: record?.summary === null,
    };
  }
}
