import { Directory, File, Paths } from 'expo-file-system';

import { documentAccessModule } from '../../../modules/document-access';
import type { FileStorage } from '../../services/storage/FileStorage';
import { convertErrors } from './convertErrors';

export function createDeviceFileStorage(): FileStorage {
  return {
    listFiles: (directoryPath) =>
      convertErrors('read-failed', directoryPath, async () => {
        const directory = getDirectory(directoryPath);
        return directory.exists ? documentAccessModule.listLocalFiles(directory.uri) : [];
      }),
    hasFile: (path) => convertErrors('read-failed', path, () => getFile(path).exists),
    readBytes: (path) => convertErrors('read-failed', path, () => getFile(path).bytes()),
    readText: (path) => convertErrors('read-failed', path, () => getFile(path).text()),
    writeFile: (path, content) =>
      convertErrors('write-failed', path, () => writeWholeFile(getFile(path), content)),
    moveFile: (sourcePath, targetPath) =>
      convertErrors('write-failed', targetPath, () =>
        getFile(sourcePath).moveSync(getFile(targetPath), { overwrite: true }),
      ),
    deleteFile: (path) => convertErrors('write-failed', path, () => deleteIfPresent(getFile(path))),
    deleteDirectory: (path) =>
      convertErrors('write-failed', path, () => deleteIfPresent(getDirectory(path))),
  };
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

async function writeWholeFile(file: File, content: Uint8Array | string): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  // On Android, a write of bytes that fills the disk stops short without an error.
  if (typeof content !== 'string' && file.size !== content.length) {
    throw new Error(`file.size must be ${content.length} after the write, got ${file.size}`);
  }
  // Otherwise a power loss could persist a later rename without the content.
  await documentAccessModule.flushLocalFile(file.uri);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
