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
    ['../../100% café=🎵.mod', '100% café=🎵'],
  ])('a nameless module in %s is listed as %s', async (fileName, expectedName) => {
    await importFiles(createFile(fileName, buildRevisionBytes(1, '')));
    expect(app.getNames()).toEqual([expectedName]);
  });

  test('a search finds the module by its file name', async () => {
    await importFiles(createFile('Fête.mod'), createFile('other.mod'));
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

  test('cancelling stops after the current file', async () => {
    async function readBytes() {
      app.actions.cancelImport();
      return buildRevisionBytes(1);
    }
    await importFiles({ ...createFile('a.mod'), readBytes }, createFile('b.mod'));
    expect(app.getEntries()).toHaveLength(1);
  });

  test('opening one attachment twice gives one module', async () => {
    await app.actions.openIncomingFiles([createFile('a.mod')]);
    await app.actions.openIncomingFiles([createFile('a.mod')]);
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
