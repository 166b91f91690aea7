import type { FileInfo } from './FileStorage';

export type CloudDirectory = { uri: string; name: string };

export type CloudFileInfo = FileInfo & {
  /** False when the provider reports that reading the file needs a download. */
  isDownloaded: boolean;
};

/**
 * A directory of a system document provider. A failed read is a `StorageError` with the code
 * `cloud-unavailable`, a failed change one with `cloud-refused`.
 */
export interface CloudStorage {
  /** Access to the result survives a restart. Resolves to null when the picker is cancelled. */
  pickDirectory(): Promise<CloudDirectory | null>;
  listFiles(directoryUri: string): Promise<CloudFileInfo[]>;
  /** Downloads the file if necessary. */
  readFile(directoryUri: string, fileName: string): Promise<Uint8Array>;
  /** Creates an empty file without replacing one. Resolves to the name that the provider chose. */
  createFile(directoryUri: string, fileName: string): Promise<string>;
  /** Replaces the content of an existing file. An interruption can leave a prefix of `bytes`. */
  writeFile(directoryUri: string, fileName: string, bytes: Uint8Array): Promise<void>;
  /** Never replaces a file. Resolves to the name that the provider chose. */
  renameFile(directoryUri: string, fileName: string, newFileName: string): Promise<string>;
  /** Does nothing when the file is missing. */
  deleteFile(directoryUri: string, fileName: string): Promise<void>;
}
