import type { LibraryEntry } from '../../core/library/LibraryEntry';
import type { ChannelCount, Module } from '../../core/mod-format/Module';
import type { CloudDirectory } from '../../services/storage/CloudStorage';
import type { ExternalFile } from '../../services/storage/FileExchange';
import type { Backup } from '../../services/storage/ModuleBackups';
import type { ErrorDescription } from './libraryMessages';

export type ImportedModule = {
  moduleId: string;
  /** The Library already had a module with the same bytes, so none was added. */
  isDuplicate: boolean;
};

export type ImportResult =
  | ({ fileName: string; error?: undefined } & ImportedModule)
  | { fileName: string; moduleId?: undefined; error: ErrorDescription };

export type LibraryData = {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Device and cloud modules, newest first. */
  entries: readonly LibraryEntry[];
  /** The modules with an action in progress, such as a download. */
  busyModuleIds: readonly string[];
  /** The chosen directory, also while cloud sync is off. */
  cloudDirectory: CloudDirectory | null;
  isCloudReachable: boolean;
  importProgress: { fileName: string; fileIndex: number; fileCount: number } | null;
  /** The results that wait for the user: those of several files, or one failure. */
  importResults: readonly ImportResult[];
};

export type LibraryDataStore = {
  getState(): LibraryData;
  setState(changes: Partial<LibraryData>): void;
};

export type NewModuleOptions = { channelCount: ChannelCount; hasPresetSamples: boolean };

/** An action that resolves to a boolean gives true when the module is open for the editor. */
export type OpenActions = {
  openModule(moduleId: string): Promise<boolean>;
  createModule(options: NewModuleOptions): Promise<boolean>;
  /** Adds the demo songs, then opens and plays the first. */
  openDemoSong(): Promise<boolean>;
};

export type ModuleActions = {
  /** Gives the open module with its latest edits. Rejects; see `describeLibraryError`. */
  readModule(moduleId: string): Promise<Module>;
  /** Like `readModule`, but marks the entry as busy and resolves to undefined after a failure. */
  loadModule(moduleId: string): Promise<Module | undefined>;
  /** Plays, pauses or resumes a module without opening it. */
  togglePlayback(moduleId: string): Promise<void>;
  renameModule(moduleId: string, name: string): Promise<void>;
  duplicateModule(entry: LibraryEntry): Promise<void>;
  deleteModule(entry: LibraryEntry): Promise<void>;
};

export type BackupActions = {
  /** Newest first; undefined after a failure. */
  listBackups(moduleId: string): Promise<Backup[] | undefined>;
  restoreBackup(moduleId: string, backupNumber: number): Promise<void>;
};

export type CloudActions = {
  /** Turns cloud sync on unless the picker is cancelled. */
  pickCloudDirectory(): Promise<void>;
  /** Asks for a directory first if none has been chosen. */
  enableCloudSync(): Promise<void>;
  moveToCloud(entry: LibraryEntry): Promise<void>;
  moveToDevice(entry: LibraryEntry): Promise<void>;
};

export type ImportActions = {
  /** Adds a module without opening it. Rejects; see `describeLibraryError`. */
  importBytes(fileName: string, bytes: Uint8Array): Promise<LibraryEntry>;
  importPickedFiles(): Promise<void>;
  /** Imports files from another app. Resolves to the id of the first module among them. */
  importIncomingFiles(files: readonly ExternalFile[]): Promise<string | undefined>;
  cancelImport(): void;
  dismissImportResults(): void;
};

/** Unless its comment says that it rejects, an action reports its own failure as a toast. */
export type LibraryState = LibraryData &
  OpenActions &
  ModuleActions &
  BackupActions &
  CloudActions &
  ImportActions & {
    /** Uploads pending edits and brings `entries` up to date with the device and the cloud. */
    refreshLibrary(): Promise<void>;
  };
