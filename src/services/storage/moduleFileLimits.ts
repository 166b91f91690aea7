import { BYTES_PER_MEGABYTE } from '../../core/common/formatting';
import { hasModuleFileName } from '../../core/library/LibraryEntry';
import type { FileInfo } from './FileStorage';
import { StorageError } from './StorageError';

export const MAX_MODULE_FILE_SIZE = 16 * BYTES_PER_MEGABYTE;

export function assertModuleFileSize(size: number): void {
  if (size <= MAX_MODULE_FILE_SIZE) return;
  const message = `size must be at most ${MAX_MODULE_FILE_SIZE}, got ${size}`;
  throw new StorageError('file-too-large', message);
}

/** Selects cloud files by name, since detection by content would download the whole directory. */
export function isModuleCandidate({ name, size }: FileInfo): boolean {
  return hasModuleFileName(name) && !name.startsWith('.') && size <= MAX_MODULE_FILE_SIZE;
}
