import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { TemporaryFile } from '../../services/storage/FileExchange';
import { StorageError } from '../../services/storage/StorageError';

const TEMPORARY_DIRECTORY_NAME = 'exchange';

/** The receiving app can read a shared file long after the share sheet has closed. */
const RETENTION_MS = 24 * 60 * 60_000;

let allocationCount = 0;

/** Returns a path for `fileName` in a new directory, so that equal names never collide. */
export function allocateTemporaryFile(fileName: string): File {
  const name = `${Date.now()}-${allocationCount++}`;
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, name);
  directory.create({ intermediates: true });
  for (const sibling of directory.parentDirectory.list()) {
    if (parseInt(sibling.name, 10) < Date.now() - RETENTION_MS) sibling.delete();
  }
  // expo-file-system would leave `[` and `]` unescaped, which Android's URI parser rejects.
  return new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
}

export function createTemporaryFile(fileName: string): TemporaryFile {
  function convertWriteErrors<Result>(operation: () => Result): Result {
    try {
      return operation();
    } catch (cause) {
      throw new StorageError('write-failed', `write-failed: ${fileName}`, { cause });
    }
  }

  const file = convertWriteErrors(() => allocateTemporaryFile(fileName));
  convertWriteErrors(() => file.create());
  return {
    uri: file.uri,
    appendBytes: (bytes) => convertWriteErrors(() => appendBytes(file, bytes)),
    deleteFile: () => convertWriteErrors(() => file.delete()),
  };
}

/** On iOS, `File.write` with `append` raises an Objective-C exception when the disk is full. */
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
