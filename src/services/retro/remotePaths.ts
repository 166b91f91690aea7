/** A virtual directory that holds the device's volumes and no files. */
export const ROOT_PATH = '/';

/** Firmware 3.14 cuts longer names in listings. */
export const MAX_NAME_LENGTH = 63;

const UNSUPPORTED_CHARACTERS = /[^ -~]+|[\\/:*?"<>|]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const EXTENSION = /\.\w{1,8}$/;

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === ROOT_PATH ? `/${name}` : `${directoryPath}/${name}`;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT_PATH;
}

/** `/SD/demos` gives `/`, `/SD` and `/SD/demos`. */
export function getPathPrefixes(path: string): string[] {
  return path === ROOT_PATH ? [path] : [...getPathPrefixes(getParentPath(path)), path];
}

/** Returns the extension in lower case without its dot, or an empty string. */
export function getExtension(path: string): string {
  const dotIndex = path.lastIndexOf('.');
  return dotIndex > path.lastIndexOf('/') ? path.slice(dotIndex + 1).toLowerCase() : '';
}

/** The device's file systems ignore case. */
export function arePathsEqual(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns the name closest to `name` that every firmware stores and lists unchanged. */
export function createRemoteName(name: string): string {
  const asciiName = name
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(UNSUPPORTED_CHARACTERS, '_')
    .trim();
  const extension = EXTENSION.exec(asciiName)?.[0] ?? '';
  const stem = asciiName.slice(0, Math.min(asciiName.length, MAX_NAME_LENGTH) - extension.length);
  // FAT drops trailing dots and spaces.
  return (stem + extension).replace(/[. ]+$/, '') || '_';
}

export function isValidRemoteName(name: string): boolean {
  return createRemoteName(name) === name;
}
