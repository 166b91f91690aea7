import { createModuleFileName } from './fileNames';

/** A release that changes the layout uses another directory and migrates this one. */
const ROOT_DIRECTORY = 'library-v1';

export const MODULE_DIRECTORY = `${ROOT_DIRECTORY}/modules`;
export const INDEX_PATH = `${ROOT_DIRECTORY}/index.json`;
export const CLOUD_LINKS_PATH = `${ROOT_DIRECTORY}/cloud.json`;
export const MODULE_SUFFIX = '.mod';

/** Holds a module on the device, or the edits of a cloud module until they are uploaded. */
export function getModulePath(moduleId: string): string {
  return `${MODULE_DIRECTORY}/${moduleId}${MODULE_SUFFIX}`;
}

/** Holds the bytes of an upload until the cloud file is known to be complete. */
export function getUploadJournalPath(moduleId: string): string {
  return `${ROOT_DIRECTORY}/uploads/${moduleId}${MODULE_SUFFIX}`;
}

export function getBackupDirectory(moduleId: string): string {
  return `${ROOT_DIRECTORY}/backups/${moduleId}`;
}

/**
 * Returns `<unique prefix>-<file stem>`, so that the name of an imported file survives without
 * the index. The stem is percent-encoded with `=` for `%`, which keeps paths plain ASCII.
 */
export function createModuleId(fileName?: string): string {
  const prefix = Date.now().toString(36) + Math.random().toString(36).slice(2, 12);
  if (fileName === undefined) return `${prefix}-`;
  const stem = createModuleFileName(fileName).slice(0, -MODULE_SUFFIX.length);
  return `${prefix}-${encodeURIComponent(stem).replace(/%/g, '=')}`;
}

/** Returns the file name that `moduleId` was created from, or an empty string. */
export function getOriginalFileName(moduleId: string): string {
  const encodedStem = moduleId.slice(moduleId.indexOf('-') + 1);
  return encodedStem && decodeURIComponent(encodedStem.replace(/=/g, '%')) + MODULE_SUFFIX;
}
