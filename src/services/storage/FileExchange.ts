import type { Unsubscribe } from '../Unsubscribe';

/** A file of another app or of a document provider. Check `size` before reading it. */
export type ExternalFile = {
  name: string;
  /** In bytes. */
  size: number;
  /** A `file:` or `content:` URI that the platform's decoders can open. */
  uri: string;
  /** Rejects with `StorageError`. */
  readBytes(): Promise<Uint8Array>;
};

/** A file in the cache directory. It needs no closing. Its methods throw `StorageError`. */
export type TemporaryFile = {
  uri: string;
  /** Writes before it returns, so the caller can reuse `bytes`. */
  appendBytes(bytes: Uint8Array): void;
  /** For a cancelled export. Leave a shared file in place: the receiving app reads it later. */
  deleteFile(): void;
};

/** Moves files between this app and other apps. Every failure is a `StorageError`. */
export interface FileExchange {
  /** Opens the system file picker, for any file type. Resolves to `[]` when it is cancelled. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
  /** Creates an empty file. `fileName` must come from `createSafeFileName`. */
  createTemporaryFile(fileName: string): TemporaryFile;
  /** Opens the system share sheet for the `uri` of a temporary file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Reports the files that other apps open in this one, including those that launched it. */
  addIncomingFilesListener(listener: (files: ExternalFile[]) => void): Unsubscribe;
}

/** Opens the share sheet for a file that is already in memory. */
export async function shareBytes(
  fileExchange: FileExchange,
  fileName: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<void> {
  const file = fileExchange.createTemporaryFile(fileName);
  file.appendBytes(bytes);
  await fileExchange.shareFile(file.uri, mimeType);
}
