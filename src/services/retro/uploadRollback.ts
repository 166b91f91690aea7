import type { FtpClient } from './FtpClient';
import type { RemoteFile } from './RemoteFile';
import { createRemoteName, getBaseName, getParentPath, joinPath } from './remotePaths';
import { hasErrorCode } from './RetroError';

const BACKUP_PREFIX = 'old-';
const BACKUP_PATH = new RegExp(`^(.*/)${BACKUP_PREFIX}(\\w+)-([^/]+)$`);

export type UploadPaths = {
  path: string;
  /** Holds the new content until it is verified. */
  temporaryPath: string;
  /** Holds the original between the two renames of a replacement. */
  backupPath: string;
};

export function createUploadPaths(path: string, token = Date.now().toString(36)): UploadPaths {
  const directoryPath = getParentPath(path);
  const backupName = createRemoteName(`${BACKUP_PREFIX}${token}-${getBaseName(path)}`);
  return {
    path,
    temporaryPath: joinPath(directoryPath, `upload-${token}.tmp`),
    backupPath: joinPath(directoryPath, backupName),
  };
}

/** The device refuses the rename if `paths.path` exists, so this overwrites nothing. */
export async function rollBackUpload(ftp: FtpClient, paths: UploadPaths): Promise<void> {
  await ftp.ensureSession();
  if (await ftp.getEntryKind(paths.backupPath)) await ftp.renameFile(paths.backupPath, paths.path);
  await ftp.deleteFile(paths.temporaryPath);
}

/** A backup and the temporary file with its token coexist only between the two renames. */
function findInterruptedReplacements(files: readonly RemoteFile[]): UploadPaths[] {
  return files
    .filter(({ path }) => path.includes(BACKUP_PREFIX))
    .map(({ path }) => BACKUP_PATH.exec(path))
    .filter((match) => match !== null)
    .map(([, directoryPrefix, token, name]) => createUploadPaths(directoryPrefix + name, token))
    .filter(({ temporaryPath }) => files.some(({ path }) => path === temporaryPath));
}

/** Lists a directory after restoring each original that an interrupted upload left renamed. */
export async function listRestoredDirectory(ftp: FtpClient, path: string): Promise<RemoteFile[]> {
  const files = await ftp.listDirectory(path);
  const replacements = findInterruptedReplacements(files);
  for (const paths of replacements) {
    try {
      await rollBackUpload(ftp, paths);
    } catch (error) {
      // After a refusal, the listing shows the backup.
      if (!hasErrorCode(error, 'refused')) throw error;
    }
  }
  return replacements.length > 0 ? ftp.listDirectory(path) : files;
}
