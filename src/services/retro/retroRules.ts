// Checks that every RetroLink applies before it sends anything.

import { BYTES_PER_MEGABYTE } from '../../core/common/formatting';
import { isPrintableCp437 } from './cp437';
import { getFileType, type RemoteFileType } from './RemoteFile';
import { getBaseName, isValidRemoteName } from './remotePaths';
import { RetroError } from './RetroError';

export const MAX_UPLOAD_SIZE = 16 * BYTES_PER_MEGABYTE;
export const MAX_DOWNLOAD_SIZE = 64 * BYTES_PER_MEGABYTE;

export function assertValidPassword(password: string): void {
  if (!isPrintableCp437(password)) {
    throw new RetroError('invalid-password', 'password must be printable code page 437 text');
  }
}

export function assertValidPath(path: string): void {
  if (!path.startsWith('/') || !isPrintableCp437(path)) {
    const message = `path must be absolute, printable code page 437 text, got ${JSON.stringify(path)}`;
    throw new RetroError('invalid-name', message);
  }
}

/** Stricter than `assertValidPath`, for a file or directory that the app creates. */
export function assertValidNewPath(path: string): void {
  assertValidPath(path);
  if (!isValidRemoteName(getBaseName(path))) {
    throw new RetroError('invalid-name', `path must end in a portable FAT name, got ${path}`);
  }
}

/** Firmware 3.15 confirms an empty upload and creates no file. */
export function isValidUploadSize(byteCount: number): boolean {
  return byteCount > 0 && byteCount <= MAX_UPLOAD_SIZE;
}

export function assertUploadSize(byteCount: number): void {
  if (!isValidUploadSize(byteCount)) {
    const message = `byteCount must be in 1..${MAX_UPLOAD_SIZE}, got ${byteCount}`;
    throw new RetroError(byteCount === 0 ? 'empty-file' : 'upload-too-large', message);
  }
}

export function assertDownloadSize(byteCount: number): void {
  if (byteCount > MAX_DOWNLOAD_SIZE) {
    const message = `byteCount must be at most ${MAX_DOWNLOAD_SIZE}, got ${byteCount}`;
    throw new RetroError('download-too-large', message);
  }
}

/** Returns the type of the file at `path`, which must be one of `allowedTypes`. */
export function requireFileType<Type extends RemoteFileType>(
  path: string,
  allowedTypes: readonly Type[],
): Type {
  assertValidPath(path);
  const type = allowedTypes.find((allowedType) => allowedType === getFileType(path));
  if (!type) {
    const message = `path must have type ${allowedTypes.join(' or ')}, got ${path}`;
    throw new RetroError('wrong-file-type', message);
  }
  return type;
}
