import { areArraysEqual } from '../../core/common/arrays';
import { type JobOptions, throwIfCancelled } from '../jobs/runSlicedJob';
import type { FtpClient } from './FtpClient';
import { hasErrorCode, ReplacementError, RetroError } from './RetroError';
import type { WriteOptions } from './TcpConnection';
import { createUploadPaths, rollBackUpload, type UploadPaths } from './uploadRollback';

/** Commodore 64 Ultimate 1.1.0 and 1.2.0 can store wrong bytes at the right size on these. */
const USB_VOLUME = /^\/usb/i;

/** Small, separate segments avoid that defect, at 35 KB/s. */
const PACED_WRITES: WriteOptions = { chunkSize: 700, chunkIntervalMs: 20 };

/** Stores `bytes` under a temporary name, verifies them, and only then moves them to `path`. */
export async function uploadFile(
  ftp: FtpClient,
  path: string,
  bytes: Uint8Array,
  options: JobOptions,
): Promise<void> {
  const existingKind = await ftp.getEntryKind(path);
  if (existingKind === 'directory') {
    throw new RetroError('is-directory', `path must not be a directory, got ${path}`);
  }
  const paths = createUploadPaths(path);
  try {
    await storeWithRetry(ftp, paths.temporaryPath, bytes, options);
    throwIfCancelled(options.signal);
    if (existingKind === null) await ftp.renameFile(paths.temporaryPath, path);
  } catch (error) {
    await attemptRollback(ftp, paths, error);
    throw error;
  }
  if (existingKind === 'file') await replaceOriginal(ftp, paths);
}

async function replaceOriginal(ftp: FtpClient, paths: UploadPaths): Promise<void> {
  try {
    await ftp.renameFile(paths.path, paths.backupPath);
    await ftp.renameFile(paths.temporaryPath, paths.path);
  } catch (error) {
    const isRestored = await attemptRollback(ftp, paths, error);
    throw !isRestored && error instanceof RetroError ? new ReplacementError(error, paths) : error;
  }
  // The upload has succeeded even if the device keeps the backup, as it does a read-only file.
  await Promise.allSettled([ftp.deleteFile(paths.backupPath)]);
}

/** Returns whether the rollback succeeded. After a timeout the device is offline, so none runs. */
async function attemptRollback(
  ftp: FtpClient,
  paths: UploadPaths,
  cause: unknown,
): Promise<boolean> {
  if (hasErrorCode(cause, 'timeout')) return false;
  const [{ status }] = await Promise.allSettled([rollBackUpload(ftp, paths)]);
  return status === 'fulfilled';
}

async function storeWithRetry(
  ftp: FtpClient,
  path: string,
  bytes: Uint8Array,
  options: JobOptions,
): Promise<void> {
  try {
    await storeAndVerify(ftp, path, bytes, options);
  } catch (error) {
    if (!USB_VOLUME.test(path) || !hasErrorCode(error, 'corrupted-transfer')) throw error;
    await ftp.ensureSession();
    await storeAndVerify(ftp, path, bytes, { ...options, ...PACED_WRITES });
  }
}

async function storeAndVerify(
  ftp: FtpClient,
  path: string,
  bytes: Uint8Array,
  { onProgress, ...options }: JobOptions & WriteOptions,
): Promise<void> {
  const needsReadBack = USB_VOLUME.test(path);
  const passCount = needsReadBack ? 2 : 1;
  const getPassOptions = (passIndex: number): JobOptions & WriteOptions => ({
    ...options,
    onProgress: (progress) => onProgress?.((passIndex + progress) / passCount),
  });

  function compareChunk(chunk: Uint8Array, offset: number): void {
    if (!areArraysEqual(chunk, bytes.subarray(offset, offset + chunk.length))) {
      throw new RetroError('corrupted-transfer', `${path} differs after offset ${offset}`);
    }
  }

  await ftp.storeFile(path, bytes, getPassOptions(0));
  const size = await ftp.getFileSize(path);
  if (size !== bytes.length) {
    const message = `size of ${path} must be ${bytes.length}, got ${size}`;
    throw new RetroError('corrupted-transfer', message);
  }
  if (needsReadBack) await ftp.retrieveFile({ path, size }, compareChunk, getPassOptions(1));
}
