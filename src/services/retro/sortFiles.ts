import type { Job } from '../../core/common/Job';
import type { RemoteFile } from './RemoteFile';

/** Hermes sorts this many entries in about 2 ms. */
const MAX_ENTRIES_PER_STEP = 1000;

type SortEntry = { file: RemoteFile; key: string };

function compareEntries(first: SortEntry, second: SortEntry): number {
  if (first.key === second.key) return 0;
  return first.key < second.key ? -1 : 1;
}

/** Partitions a long list as quicksort does, since one `sort` call would stall playback. */
function* sortEntries(entries: SortEntry[]): Job<SortEntry[]> {
  yield 0;
  if (entries.length <= MAX_ENTRIES_PER_STEP) return entries.sort(compareEntries);
  const pivotKey = entries[entries.length >> 1].key;
  const lowerEntries = yield* sortEntries(entries.filter(({ key }) => key < pivotKey));
  const higherEntries = yield* sortEntries(entries.filter(({ key }) => key > pivotKey));
  const equalEntries = entries.filter(({ key }) => key === pivotKey);
  return lowerEntries.concat(equalEntries, higherEntries);
}

/** Makes `disk2` sort before `disk10`. */
function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Sorts directories first, then by name without case. Reports no progress. */
export function* sortFiles(files: readonly RemoteFile[]): Job<RemoteFile[]> {
  // Precomputed keys avoid localeCompare, which crosses into Java for each call on Android.
  const entries: SortEntry[] = [];
  for (const file of files) {
    const key = (file.type === 'directory' ? '0' : '1') + padNumbers(file.path.toLowerCase());
    entries.push({ file, key });
    if (entries.length % MAX_ENTRIES_PER_STEP === 0) yield 0;
  }
  return (yield* sortEntries(entries)).map(({ file }) => file);
}
