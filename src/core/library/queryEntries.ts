import type { LibraryEntry } from './LibraryEntry';

export type SortOrder = 'modified' | 'name' | 'duration' | 'channels';
export type LocationFilter = 'all' | 'device' | 'cloud';

const NON_ASCII_CHARACTER = /[^\x20-\x7e]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SORTED_NUMBER_WIDTH = 8;

const SORT_KEY_GETTERS: Record<SortOrder, (entry: LibraryEntry) => number | string> = {
  modified: (entry) => -entry.modifiedAtMs,
  // Padding puts "Take 9" before "Take 10" at a fraction of the cost of a collator.
  name: (entry) =>
    foldText(entry.displayName).replace(/\d+/g, (digits) =>
      digits.padStart(SORTED_NUMBER_WIDTH, '0'),
    ),
  duration: (entry) => -(entry.summary?.durationSeconds ?? 0),
  channels: (entry) => -(entry.summary?.channelCount ?? 0),
};

/** Removes the differences that a search ignores: case, accents and the style of apostrophes. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replace(/[‘’]/g, "'").toLowerCase();
}

/** Entries with equal keys keep their order. */
export function sortEntries(entries: readonly LibraryEntry[], order: SortOrder): LibraryEntry[] {
  const keys = entries.map(SORT_KEY_GETTERS[order]);
  const compareIndexes = (first: number, second: number): number => {
    if (keys[first] === keys[second]) return first - second;
    return keys[first] < keys[second] ? -1 : 1;
  };
  return [...entries.keys()].sort(compareIndexes).map((index) => entries[index]);
}

/** Keeps the entries that have every word of `query` in their name, file name or sample names. */
export function filterEntries(
  entries: readonly LibraryEntry[],
  query: string,
  location: LocationFilter = 'all',
): readonly LibraryEntry[] {
  let matches = entries;
  if (location !== 'all') {
    matches = matches.filter((entry) => location === (entry.cloudStatus ? 'cloud' : 'device'));
  }
  for (const word of foldText(query).match(/\S+/g) ?? []) {
    matches = matches.filter((entry) => entry.searchText.includes(word));
  }
  return matches;
}
