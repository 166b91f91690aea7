import { parseModule } from '../../src/core/mod-format/parseModule';
import { readSavedBytes } from '../support/storedModules';
import { buildRevisionBytes, flushTasks, getRevision, startLibrary } from './startLibrary';

jest.useFakeTimers();

let app;
let otherEntry;

beforeEach(async () => {
  app = await startLibrary();
  otherEntry = await app.importRevision(1, 'Other');
  await app.actions.openModule((await app.importRevision(1)).id);
});

const getSaveStatus = () => app.autosave.getState().saveStatus;

async function readSavedRevision() {
  return getRevision(parseModule(await readSavedBytes(app.services, 'Song')));
}

test('an edit is saved within 1 s', async () => {
  app.editOpenModule(2);
  expect(getSaveStatus()).toBe('saving');
  await jest.advanceTimersByTimeAsync(1000);
  expect([getSaveStatus(), await readSavedRevision()]).toEqual(['saved', 2]);
});

test('continuous editing does not postpone saving beyond 1 s', async () => {
  for (let revision = 2; revision < 12; revision++) {
    app.editOpenModule(revision);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(await readSavedRevision()).toBeGreaterThan(1);
});

test('going to the background saves at once', async () => {
  app.editOpenModule(2);
  app.services.system.setForeground(false);
  await flushTasks();
  expect(await readSavedRevision()).toBe(2);
});

test('opening a module without editing it writes nothing', async () => {
  const writeFile = jest.spyOn(app.services.fileStorage, 'writeFile');
  await app.actions.openModule(otherEntry.id);
  await app.autosave.getState().saveNow();
  expect(writeFile).not.toHaveBeenCalled();
});

test('opening another module saves the open one first', async () => {
  app.editOpenModule(2);
  await app.actions.openModule(otherEntry.id);
  expect(await readSavedRevision()).toBe(2);
});

test('reopening the open module keeps its undo history', async () => {
  await app.saveRevision(2);
  await app.actions.openModule(app.document.getState().moduleId);
  app.document.getState().undoSongEdit();
  expect(app.getOpenRevision()).toBe(1);
});

test('a scheduled save does not bring a deleted module back', async () => {
  app.editOpenModule(2);
  await app.actions.deleteModule(app.getEntries()[0]);
  await jest.advanceTimersByTimeAsync(1000);
  expect((await startLibrary(app.services)).getNames()).toEqual(['Other']);
});

describe('without room for a backup', () => {
  beforeEach(async () => {
    await app.saveRevision(2);
    jest.advanceTimersByTime(5 * 60_000);
    jest.spyOn(app.repository.backups, 'addBackup').mockRejectedValue(new Error('disk is full'));
    await app.saveRevision(3);
  });

  test('the edit is saved', async () => {
    expect([getSaveStatus(), await readSavedRevision()]).toEqual(['saved', 3]);
  });

  test('a warning reports the missing backup', () => {
    expect(app.getToast()).toMatchObject({ kind: 'warning', message: 'Saved without a backup' });
  });
});

describe('on a full disk', () => {
  beforeEach(async () => {
    app.services.fileStorage.isDiskFull = true;
    await app.saveRevision(2);
  });

  test('the save fails and the old file stays whole', async () => {
    expect(getSaveStatus()).toBe('failed');
    expect(await readSavedBytes(app.services, 'Song')).toEqual(buildRevisionBytes(1));
  });

  test('another module cannot replace the unsaved one', async () => {
    expect(await app.actions.openModule(otherEntry.id)).toBe(false);
    expect([app.getOpenRevision(), app.getToast().message]).toEqual([2, '“Song” is not saved']);
  });

  test('a new module cannot replace the unsaved one', async () => {
    await app.actions.createModule({ channelCount: 4, hasPresetSamples: false });
    expect(app.getOpenRevision()).toBe(2);
  });

  test('the unsaved edits can still be read for sharing', async () => {
    expect(await app.readRevision(app.getEntries()[0])).toBe(2);
  });

  test('deleting another module retries the save', async () => {
    app.services.fileStorage.isDiskFull = false;
    await app.actions.deleteModule(otherEntry);
    expect([getSaveStatus(), await readSavedRevision()]).toEqual(['saved', 2]);
  });
});
