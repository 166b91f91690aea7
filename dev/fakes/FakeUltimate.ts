import { getFileType, type RemoteFile } from '../../src/services/retro/RemoteFile';
import { arePathsEqual, getParentPath, ROOT_PATH } from '../../src/services/retro/remotePaths';
import type { Drive } from '../../src/services/retro/RetroLink';

/** `bytes` is null for a directory. */
type Entry = { path: string; bytes: Uint8Array | null };

/** The state of a simulated computer: an in-memory file tree that ignores case, and two drives. */
export class FakeUltimate {
  /** Empty accepts any password. */
  password = '';
  /** Never answers. */
  isOffline = false;
  /** False when other clients use all of its FTP connections. */
  hasFreeConnection = true;
  isRemoteControlOn = true;
  /** Refuses every change to files, and every remote control command. */
  isRefusing = false;
  /** Closes the connection in the middle of each upload and download. */
  dropsTransfers = false;
  /** Confirms each upload to a USB volume but stores a wrong byte. */
  corruptsUploads = false;

  resetCount = 0;
  /** The path of the file that plays or runs, or the bytes of a module that was not stored. */
  runningFile: string | Uint8Array | null = null;
  readonly drives: Record<Drive, { isOn: boolean; imagePath: string | null }> = {
    A: { isOn: true, imagePath: null },
    B: { isOn: false, imagePath: null },
  };

  private readonly entries = new Map<string, Entry>();

  constructor() {
    for (const volumePath of ['/Flash', '/Temp', '/USB0']) this.createDirectory(volumePath);
  }

  hasEntry(path: string): boolean {
    return path === ROOT_PATH || this.entries.has(path.toLowerCase());
  }

  isDirectory(path: string): boolean {
    return this.hasEntry(path) && this.readFile(path) === null;
  }

  canCreateEntry(path: string): boolean {
    const parentPath = getParentPath(path);
    return !this.isRefusing && parentPath !== ROOT_PATH && this.isDirectory(parentPath);
  }

  canDeleteEntry(path: string): boolean {
    return this.canCreateEntry(path) && this.hasEntry(path) && this.listFiles(path).length === 0;
  }

  listFiles(directoryPath: string): RemoteFile[] {
    return [...this.entries.values()]
      .filter(({ path }) => arePathsEqual(getParentPath(path), directoryPath))
      .map(({ path, bytes }) => ({
        path,
        size: bytes?.length ?? 0,
        type: bytes ? getFileType(path) : 'directory',
      }));
  }

  readFile(path: string): Uint8Array | null {
    return this.entries.get(path.toLowerCase())?.bytes ?? null;
  }

  writeFile(path: string, bytes: Uint8Array): void {
    this.entries.set(path.toLowerCase(), { path, bytes });
  }

  createDirectory(path: string): void {
    this.entries.set(path.toLowerCase(), { path, bytes: null });
  }

  deleteEntry(path: string): void {
    this.entries.delete(path.toLowerCase());
  }

  resetMachine(): void {
    this.resetCount++;
    this.runningFile = null;
  }
}
