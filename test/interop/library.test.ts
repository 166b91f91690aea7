import path from 'node:path';

import { startLibrary } from '../library/startLibrary';
import { readCorpusFile, readManifest } from './corpus';

async function importCorpusFile(file) {
  const app = await startLibrary();
  const { fileExchange } = app.services;
  fileExchange.filesToPick = [
    fileExchange.createExternalFile(path.basename(file), readCorpusFile(file)),
  ];
  await app.actions.importPickedFiles();
  return app;
}

test.each(readManifest('songs/'))(
  '$file is listed with a duration and a cover',
  async ({ file }) => {
    const [{ summary }] = (await importCorpusFile(file)).getEntries();
    expect(summary.durationSeconds).toBeGreaterThan(0);
    expect(summary.cover.levels).toMatch(/^(?=.*3)[0-3]{24}$/);
  },
);

test.each(readManifest('unsupported/'))('$file is refused by the Library', async ({ file }) => {
  const { entries, importResults } = (await importCorpusFile(file)).library.getState();
  expect([entries, importResults[0].error.message]).toEqual([[], 'Not a supported module']);
});
