import type { JobOptions } from '../jobs/runSlicedJob';
import type { RemoteFile } from './RemoteFile';
import { arePathsEqual } from './remotePaths';

export const DEFAULT_FTP_PORT = 21;

/** Applies to connecting and to inactivity, not to a whole transfer. */
export const RETRO_TIMEOUT_MS = 5000;

export const DRIVES = ['A', 'B'] as const;
export type Drive = (typeof DRIVES)[number];

/** The path of the disk image in each drive, as the device reports it; null for an empty drive. */
export type MountedImages = Record<Drive, string | null>;

/** Returns the drives that hold the disk image at `path`. */
export function getMountedDrives(mountedImages: MountedImages | null, path: string): Drive[] {
  return DRIVES.filter((drive) => arePathsEqual(mountedImages?.[drive] ?? '', path));
}

export type DeviceStatus = {
  /** Such as `Ultimate 64`; null when the server does not name itself. */
  productName: string | null;
  /** Null when the remote control service is off. Files still work then. */
  mountedImages: MountedImages | null;
};

/**
 * An Ultimate 64 or Commodore 64 Ultimate. Calls run one at a time, in order, and reject with a
 * `RetroError` or a `CancellationError`. Paths are absolute.
 */
export interface RetroLink {
  /** Logs in, and selects the device for all later calls. */
  connect(host: string, port: number, password: string | null): Promise<DeviceStatus>;
  /** Frees the device's connection. A later call opens it again. */
  disconnect(): Promise<void>;
  /** Also restores each original that an interrupted upload left under its backup name. */
  list(path: string): Promise<RemoteFile[]>;
  /** Replaces an existing file only after the new one is stored and verified. */
  upload(path: string, bytes: Uint8Array, options?: JobOptions): Promise<void>;
  download(path: string, options?: JobOptions): Promise<Uint8Array>;
  /** Deletes a file or an empty directory. */
  delete(path: string): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** Plays a module or a SID tune. */
  play(path: string): Promise<void>;
  /** Plays a module without storing it. */
  playModule(bytes: Uint8Array): Promise<void>;
  /** Resets the machine, then starts a program or a cartridge. */
  run(path: string): Promise<void>;
  /** Switches the drive on if necessary and inserts the disk image. */
  mount(drive: Drive, path: string): Promise<void>;
  eject(drive: Drive): Promise<void>;
  reset(): Promise<void>;
  getMountedImages(): Promise<MountedImages>;
}
