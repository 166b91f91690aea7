import { readFileSync } from 'node:fs';

import { getTestDataPath } from '../support/testData';

/** Returns the manifest rows whose `file` starts with `prefix`, keyed by column name. */
export function readManifest(prefix = '') {
  const text = readFileSync(getTestDataPath('corpus/manifest.tsv'), 'utf8');
  const [columnNames, ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
  return rows
    .map((row) => Object.fromEntries(columnNames.map((name, index) => [name, row[index]])))
    .filter(({ file }) => file.startsWith(prefix));
}

export function readCorpusFile(file) {
  return new Uint8Array(readFileSync(getTestDataPath('corpus', file)));
}
