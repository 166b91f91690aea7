import type { StoreApi } from 'zustand/vanilla';

import type { LibraryEntry } from '../../core/library/LibraryEntry';
import type { Module } from '../../core/mod-format/Module';
import type { Address } from '../../services/retro/parseAddress';
import type { RemoteFile } from '../../services/retro/RemoteFile';
import type { DeviceStatus, Drive } from '../../services/retro/RetroLink';
import type { RetroDevice } from './DeviceStorage';

export type ConnectionFailure = {
  /** `refused` means that something answered, but did not accept a session. */
  state: 'offline' | 'wrong-password' | 'refused' | 'access-denied';
  /** The cause in the user's words. */
  detail: string;
};

export type Connection = { state: 'unknown' | 'connecting' | 'online' } | ConnectionFailure;

export type ConnectionResult = { state: 'online'; status: DeviceStatus } | ConnectionFailure;

export type NamedModule = { module: Module; name: string };

export type FileTransfer = {
  direction: 'upload' | 'download';
  name: string;
  /** In bytes. */
  size: number;
  /** 0..1. */
  progress: number;
};

export type RetroData = DeviceStatus & {
  device: RetroDevice | null;
  connection: Connection;
  currentPath: string;
  /** The sorted content of each directory that has been read. */
  listings: Readonly<Partial<Record<string, readonly RemoteFile[]>>>;
  /** Why `currentPath` could not be read. */
  listingError: string | null;
  expandedPaths: readonly string[];
  /** The files that a command is pending for. */
  busyPaths: readonly string[];
  transfer: FileTransfer | null;
  /** The name of an existing file; the upload waits for `resolveConflict`. */
  conflictingName: string | null;
  /** A module that plays as soon as a device is saved. */
  pendingModule: NamedModule | null;
};

export type ConnectionActions = {
  /** Connects to the saved device and reads the current directory. */
  connectDevice(): Promise<void>;
  /** Changes the saved address, keeps the password, and connects. */
  connectToAddress(address: Address): Promise<void>;
  /** Tries settings without saving them. */
  testConnection(device: RetroDevice, password: string): Promise<ConnectionResult>;
  /** Resolves to whether the device was saved, without waiting for the connection. */
  saveDevice(device: RetroDevice, password: string): Promise<boolean>;
  /** Resolves to whether the address and the password were removed. */
  forgetDevice(): Promise<boolean>;
  /** Resolves to an empty string when no password is saved. */
  readPassword(): Promise<string>;
};

export type DirectoryActions = {
  openDirectory(path: string): Promise<void>;
  toggleDirectory(path: string): Promise<void>;
  /** Reads the current directory, the volumes and the drives again. */
  refreshDevice(): Promise<void>;
  /** Creates it inside the current directory. */
  createDirectory(name: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
};

export type TransferActions = {
  /** Uploads into the current directory. */
  uploadPickedFiles(): Promise<void>;
  uploadLibraryModule(entry: LibraryEntry): Promise<void>;
  resolveConflict(shouldReplace: boolean): void;
  /** A module goes to the Library, any other file to the share sheet. */
  downloadFile(file: RemoteFile): Promise<void>;
  cancelTransfer(): void;
};

export type RemoteControlActions = {
  playFile(path: string): Promise<void>;
  /** Connects if necessary. Without a saved device it sets `pendingModule`. */
  playModule(namedModule: NamedModule): Promise<void>;
  discardPendingModule(): void;
  runFile(path: string): Promise<void>;
  mountImage(drive: Drive, path: string): Promise<void>;
  ejectImage(drive: Drive): Promise<void>;
  resetMachine(): Promise<void>;
};

/** No action rejects: each reports its failure as a toast or through `connection`. */
export type RetroState = RetroData &
  ConnectionActions &
  DirectoryActions &
  TransferActions &
  RemoteControlActions;

export type RetroStore = StoreApi<RetroState>;
