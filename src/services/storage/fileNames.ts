import { strToU8 } from 'fflate';

import { getFileStem } from '../../core/library/LibraryEntry';

/** Short enough that the percent-encoded name also fits a file system's 255 bytes. */
const MAX_STEM_BYTE_COUNT = 64;
const DEFAULT_STEM = 'Untitled';

/** Controls, lone surrogates, and the characters that FAT and cloud providers reject. */
const UNSAFE_CHARACTERS = /[^\x20-\x7e\xa0-\ud7ff\ue000-\u{10ffff}]|[/\\:*?"<>|]/gu;
const RESERVED_WINDOWS_STEM = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/**
 * Turns any text into one path segment that is valid on every file system, keeping accents and
 * emoji: `('../AC/DC', 'mod')` gives `AC DC.mod`.
 */
export function createSafeFileName(text: string, extension: string): string {
  const safeText = text.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const characters = Array.from(safeText.replace(/^[. ]+/, '')).slice(0, MAX_STEM_BYTE_COUNT);
  while (strToU8(characters.join('')).length > MAX_STEM_BYTE_COUNT) characters.pop();
  const stem = characters.join('').replace(/[. ]+$/, '') || DEFAULT_STEM;
  return `${stem.replace(RESERVED_WINDOWS_STEM, '$1_')}.${extension}`;
}

/** `Song`, `Song.MOD` and `mod.Song` all give `Song.mod`. */
export function createModuleFileName(name: string): string {
  return createSafeFileName(getFileStem(name), 'mod');
}

/**
 * Returns the first of `formatName('')`, `formatName(' 2')`, `formatName(' 3')`, ... that is not
 * in `existingNames`, ignoring case and Unicode normalization as some file systems do.
 */
export function findUnusedName(
  existingNames: readonly string[],
  formatName: (suffix: string) => string,
): string {
  const foldName = (name: string): string => name.normalize('NFC').toLowerCase();
  const foldedNames = new Set(existingNames.map(foldName));
  let name = formatName('');
  for (let count = 2; foldedNames.has(foldName(name)); count++) name = formatName(` ${count}`);
  return name;
}
