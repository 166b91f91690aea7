export type FileInfo = {
  name: string;
  /** In bytes. */
  size: number;
  /** Since the Unix epoch. */
  modifiedAtMs: number;
};

/**
 * The app's private directory. Paths are relative, ASCII and separated by `/`. No call is atomic;
 * `AtomicFileStorage` adds that. Every failure is a `StorageError`.
 */
export interface FileStorage {
  /** Omits subdirectories. A missing directory is empty. */
  listFiles(directoryPath: string): Promise<FileInfo[]>;
  hasFile(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates missing parent directories. Text is written as UTF-8. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Deletes an existing target, then renames the source. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes the directory with its content, if it exists. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
