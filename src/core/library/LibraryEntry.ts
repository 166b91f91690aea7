import type { ChannelCount } from '../mod-format/Module';
import type { Cover } from './createCover';

export const DEFAULT_MODULE_NAME = 'Untitled';

/** Matches `title.mod` and the Amiga's `mod.title`. */
const MODULE_NAME_AFFIX = /\.mod$|^mod\./i;

/** What the Library shows of a module's content. */
export type ModuleSummary = Readonly<{
  name: string;
  channelCount: ChannelCount;
  patternCount: number;
  bpm: number;
  durationSeconds: number;
  /** The module's name and its sample names, after `foldText`. */
  searchText: string;
  cover: Cover;
}>;

export type LibraryEntry = Readonly<{
  /** Stays the same when the module is renamed or moved. */
  id: string;
  /** Never empty. */
  displayName: string;
  /** The name in the cloud or at import; empty for a module that was created on this device. */
  fileName: string;
  /** The summary's search text plus the folded file name. */
  searchText: string;
  /** In bytes. */
  size: number;
  modifiedAtMs: number;
  /** Null for a module on the device. `pending` has edits that are not uploaded yet. */
  cloudStatus: 'synced' | 'pending' | 'unavailable' | null;
  /** Null for a file that has not been read as a module. */
  summary: ModuleSummary | null;
  /** The file has been read and is not a supported module. */
  isUnsupported: boolean;
}>;

export function hasModuleFileName(fileName: string): boolean {
  return MODULE_NAME_AFFIX.test(fileName);
}

export function getFileStem(fileName: string): string {
  return fileName.replace(MODULE_NAME_AFFIX, '');
}

/** Many modules have a blank name and are known by their file name. */
export function getDisplayName(moduleName: string, fileName = ''): string {
  return moduleName.trim() || getFileStem(fileName) || DEFAULT_MODULE_NAME;
}
