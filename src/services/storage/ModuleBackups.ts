import { areBytesEqual } from '../../core/library/areBytesEqual';
import type { AtomicFileStorage } from './AtomicFileStorage';
import { StorageError } from './StorageError';
import { getBackupDirectory, MODULE_SUFFIX } from './storageLayout';

const MAX_BACKUP_COUNT = 20;

/** The file as it was imported. It is never evicted and does not count toward the limit. */
export const ORIGINAL_BACKUP_NUMBER = 0;

export type Backup = Readonly<{ backupNumber: number; createdAtMs: number; size: number }>;

/** Earlier versions of each module, numbered in the order of their creation. */
export class ModuleBackups {
  constructor(private readonly files: AtomicFileStorage) {}

  /** Newest first. */
  async listBackups(moduleId: string): Promise<Backup[]> {
    const files = await this.files.listFiles(getBackupDirectory(moduleId));
    return files
      .map(({ name, size, modifiedAtMs }) => ({
        backupNumber: parseInt(name, 10),
        createdAtMs: modifiedAtMs,
        size,
      }))
      .sort((first, second) => second.backupNumber - first.backupNumber);
  }

  async readBackup(moduleId: string, backupNumber: number): Promise<Uint8Array> {
    const path = getBackupPath(moduleId, backupNumber);
    const bytes = await this.files.readBytes(path);
    if (!bytes) throw new StorageError('read-failed', `path ${path} does not exist`);
    return bytes;
  }

  addOriginal(moduleId: string, bytes: Uint8Array): Promise<void> {
    return this.files.writeFile(getBackupPath(moduleId, ORIGINAL_BACKUP_NUMBER), bytes);
  }

  /** Resolves to the number of the backup that holds `bytes`; an equal newest one is reused. */
  async addBackup(moduleId: string, bytes: Uint8Array): Promise<number> {
    const backupNumbers = (await this.listBackups(moduleId)).map((backup) => backup.backupNumber);
    const newestNumber = backupNumbers[0] ?? ORIGINAL_BACKUP_NUMBER;
    const newestBytes = await this.files.readBytes(getBackupPath(moduleId, newestNumber));
    if (newestBytes && areBytesEqual(newestBytes, bytes)) return newestNumber;

    await this.files.writeFile(getBackupPath(moduleId, newestNumber + 1), bytes);
    for (const backupNumber of backupNumbers.slice(MAX_BACKUP_COUNT - 1)) {
      if (backupNumber === ORIGINAL_BACKUP_NUMBER) continue;
      await this.files.deleteFile(getBackupPath(moduleId, backupNumber));
    }
    return newestNumber + 1;
  }

  deleteBackups(moduleId: string): Promise<void> {
    return this.files.deleteDirectory(getBackupDirectory(moduleId));
  }
}

function getBackupPath(moduleId: string, backupNumber: number): string {
  return `${getBackupDirectory(moduleId)}/${backupNumber}${MODULE_SUFFIX}`;
}
