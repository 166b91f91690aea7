import { areArraysEqual } from '../../core/common/arrays';
import { type JobOptions, throwIfCancelled } from '../jobs/runSlicedJob';
import type { FtpClient } from './FtpClient';
import { createRemoteName, getBaseName, getParentPath, joinPath } from './remotePaths';
import { hasErrorCode, RetroError } from './RetroError';
import type { WriteOptions } from './TcpConnection';

/** Commodore 64 Ultimate 1.1.0 and 1.2.0 can store wrong bytes at the right size on these. */
const USB_VOLUME = /^\/usb/i;

/** Small, separate segments avoid that defect, at 35 KB/s. */
const PACED_WRITES: WriteOptions = { chunkSize: 700, chunkIntervalMs: 20 };

type UploadPaths = { path: string; temporaryPath: string; backupPath: string };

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
    if (existingKind === 'file') await ftp.renameFile(path, paths.backupPath);
    await ftp.renameFile(paths.temporaryPath, path);
  } catch (error) {
    // After a timeout the device is offline. Otherwise `error` matters more than a failed rollback.
    if (!hasErrorCode(error, 'timeout')) await Promise.allSettled([rollBackUpload(ftp, paths)]);
    throw error;
  }
  // The upload has succeeded even if the device keeps the backup, as it does a read-only file.
  if (existingKind === 'file') await Promise.allSettled([ftp.deleteFile(paths.backupPath)]);
}

function createUploadPaths(path: string): UploadPaths {
  const directoryPath = getParentPath(path);
  const token = Date.now().toString(36);
  return {
    path,
    temporaryPath: joinPath(directoryPath, `upload-${token}.tmp`),
    backupPath: joinPath(directoryPath, createRemoteName(`old-${token}-${getBaseName(path)}`)),
  };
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

async function rollBackUpload(ftp: FtpClient, paths: UploadPaths): Promise<void> {
  await ftp.ensureSession();
  if (await ftp.getEntryKind(paths.backupPath)) await ftp.renameFile(paths.backupPath, paths.path);
  await ftp.deleteFile(paths.temporaryPath);
}
