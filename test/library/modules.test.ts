import { filterEntries } from '../../src/core/library/queryEntries';
import { INDEX_PATH } from '../../src/services/storage/storageLayout';
import { readSavedBytes } from '../support/storedModules';
import { buildRevisionBytes, startLibrary } from './startLibrary';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await startLibrary();
});

function createFile(name, bytes = buildRevisionBytes(1)) {
  return app.services.fileExchange.createExternalFile(name, bytes);
}

async function importFiles(...files) {
  app.services.fileExchange.filesToPick = files;
  await app.actions.importPickedFiles();
  return app.library.getState().importResults;
}

describe('import', () => {
  test('the file is stored byte for byte', async () => {
    const bytes = buildRevisionBytes(1).subarray(0, -100);
    await importFiles(createFile('truncated sample.mod', bytes));
    expect(await readSavedBytes(app.services, 'Song')).toEqual(bytes);
  });

  test('files with equal names do not overwrite each other', async () => {
    await importFiles(
      ...[1, 2].map((revision) => createFile('a.mod', buildRevisionBytes(revision))),
    );
    expect(await Promise.all(app.getEntries().map(app.readRevision))).toEqual([2, 1]);
  });

  test.each([
    ['mod.title', 'title'],
    ['TITLE.MOD', 'TITLE'],
    ['no extension', 'no extension'],
    ['Cafe\u0301.mod', 'Café'],
    ['..', 'Untitled'],
    [`${'x'.repeat(251)}.mod`, 'x'.repeat(64)],
    ['../../100% café=🎵.mod', '100% café=🎵'],
  ])('a nameless module in %s is listed as %s', async (fileName, expectedName) => {
    await importFiles(createFile(fileName, buildRevisionBytes(1, '')));
    expect(app.getNames()).toEqual([expectedName]);
  });

  test('a search finds the module by its file name', async () => {
    await importFiles(createFile('Fête.mod'), createFile('other.mod', buildRevisionBytes(2)));
    expect(filterEntries(app.getEntries(), 'fete')).toMatchObject([{ fileName: 'Fête.mod' }]);
  });

  test('a file over 16 MB is refused without being read', async () => {
    const readBytes = jest.fn();
    const [{ error }] = await importFiles({ name: 'a.mod', size: 2 ** 24 + 1, readBytes });
    expect(error.detail).toBe('A module can be up to 16 MB.');
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('a refused file stores nothing', async () => {
    await importFiles(createFile('a.mod', new Uint8Array(5000)));
    expect(app.services.fileStorage.files.size).toBe(0);
  });

  test.each([
    ['empty.mod', [], /too short/],
    ['song.mod.zip', [0x50, 0x4b, 3, 4], /Unpack it/],
    ['._song.mod', [0, 5, 0x16, 7], /macOS/],
  ])('%s is refused with its cause', async (fileName, bytes, expectedCause) => {
    const [{ error }] = await importFiles(createFile(fileName, Uint8Array.from(bytes)));
    expect(error.detail).toMatch(expectedCause);
  });

  test('cancelling keeps only the files that were already imported', async () => {
    async function readBytes() {
      app.actions.cancelImport();
      return buildRevisionBytes(2);
    }
    await importFiles(
      createFile('a.mod'),
      { ...createFile('b.mod'), readBytes },
      createFile('c.mod', buildRevisionBytes(3)),
    );
    expect(app.getEntries()).toHaveLength(1);
  });

  test('a file that is already in the Library is reported instead of added', async () => {
    await importFiles(createFile('a.mod'));
    await importFiles(createFile('a.mod'));
    expect([app.getNames(), app.getToast().message]).toEqual([
      ['Song'],
      '“Song” is already in the Library',
    ]);
  });

  test('equal files in one import give one module', async () => {
    await importFiles(createFile('a.mod'), createFile('a (1).mod'));
    expect(app.getEntries()).toHaveLength(1);
  });

  test('an unreadable module of the same size does not prevent an import', async () => {
    await app.importRevision(2);
    jest.spyOn(app.services.fileStorage, 'readBytes').mockRejectedValueOnce(new Error('I/O error'));
    await importFiles(createFile('a.mod'));
    expect(app.getEntries()).toHaveLength(2);
  });

  test('opening one attachment twice gives one module', async () => {
    await app.actions.importIncomingFiles([createFile('a.mod')]);
    await app.actions.importIncomingFiles([createFile('a.mod')]);
    expect(app.getEntries()).toHaveLength(1);
  });
});

describe('names', () => {
  test('new modules are numbered', async () => {
    await app.actions.createModule({ channelCount: 4, hasPresetSamples: false });
    await app.actions.createModule({ channelCount: 4, hasPresetSamples: false });
    expect(app.getNames()).toEqual(['Untitled 2', 'Untitled']);
  });

  test('copies of a 20-character name stay distinguishable', async () => {
    const entry = await app.importRevision(1, 'abcdefghijklmnopqrst');
    await app.actions.duplicateModule(entry);
    await app.actions.duplicateModule(entry);
    expect(app.getNames().slice(0, 2)).toEqual(['abcdefghijklm copy 2', 'abcdefghijklmno copy']);
  });

  test('renaming to the name of another module keeps both', async () => {
    await app.importRevision(1, 'Taken');
    await app.actions.renameModule((await app.importRevision(2)).id, 'Taken');
    expect(await Promise.all(app.getEntries().map(app.readRevision))).toEqual([2, 1]);
  });

  test('renaming reports characters that the format cannot store', async () => {
    await app.actions.renameModule((await app.importRevision(1)).id, '../é🎵');
    expect(app.getNames()).toEqual(['../é?']);
    expect(app.getToast().kind).toBe('warning');
  });
});

describe('index', () => {
  beforeEach(() => app.importRevision(1));

  test('a warm start reads no module', async () => {
    const readBytes = jest.spyOn(app.services.fileStorage, 'readBytes');
    expect((await startLibrary(app.services)).getEntries()).toEqual(app.getEntries());
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['truncated', (json) => json.slice(0, 40)],
    ['of another version', (json) => json.replace(':1,', ':2,').replace('Song', 'Other')],
    ['mistyped', (json) => json.replace('"Song"', '5')],
  ])('an index that is %s is rebuilt from the files', async (_, damageJson) => {
    const { fileStorage } = app.services;
    await fileStorage.writeFile(INDEX_PATH, damageJson(await fileStorage.readText(INDEX_PATH)));
    expect((await startLibrary(app.services)).getEntries()).toEqual(app.getEntries());
  });

  test('a save that the index missed shows after a restart', async () => {
    await app.repository.writeModule(app.getEntries()[0].id, buildRevisionBytes(1, 'Later'));
    expect((await startLibrary(app.services)).getNames()).toEqual(['Later']);
  });

  test('the Library opens when the index cannot be written', async () => {
    await app.services.fileStorage.deleteFile(INDEX_PATH);
    app.services.fileStorage.isDiskFull = true;
    expect((await startLibrary(app.services)).getNames()).toEqual(['Song']);
  });
});

test('a damaged module can be restored from an earlier version', async () => {
  const { id } = await app.importRevision(1);
  await app.repository.writeModule(id, new Uint8Array(10));
  await app.actions.restoreBackup(id, 0);
  expect(await readSavedBytes(app.services, 'Song')).toEqual(buildRevisionBytes(1));
});
