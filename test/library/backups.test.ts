import { createRange } from '../../src/core/common/numbers';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { flushTasks, getRevision, startLibrary } from './startLibrary';

jest.useFakeTimers();

const FIVE_MINUTES_MS = 5 * 60_000;

let app;
let moduleId;

beforeEach(async () => {
  app = await startLibrary();
  await app.actions.createModule({ channelCount: 4, hasPresetSamples: false });
  moduleId = app.document.getState().moduleId;
});

async function readBackupRevisions() {
  const readRevision = async ({ backupNumber }) =>
    getRevision(parseModule(await app.repository.backups.readBackup(moduleId, backupNumber)));
  return Promise.all((await app.actions.listBackups(moduleId)).map(readRevision));
}

test('only the version before the first edit is kept within 5 minutes', async () => {
  await app.saveRevision(2);
  jest.advanceTimersByTime(FIVE_MINUTES_MS - 1);
  await app.saveRevision(3);
  expect(await readBackupRevisions()).toEqual([1]);
});

test('another version is kept after 5 minutes of editing', async () => {
  await app.saveRevision(2);
  jest.advanceTimersByTime(FIVE_MINUTES_MS);
  await app.saveRevision(3);
  expect(await readBackupRevisions()).toEqual([2, 1]);
});

test('the first edit after a restart keeps a version', async () => {
  await app.saveRevision(2);
  app = await startLibrary(app.services);
  await app.actions.openModule(moduleId);
  await app.saveRevision(3);
  expect(await readBackupRevisions()).toEqual([2, 1]);
});

test('the last 20 versions and the original of an import are kept', async () => {
  moduleId = (await app.importRevision(1)).id;
  await app.actions.openModule(moduleId);
  for (let revision = 2; revision <= 30; revision++) {
    await app.saveRevision(revision);
    jest.advanceTimersByTime(FIVE_MINUTES_MS);
  }
  expect(await readBackupRevisions()).toEqual([...createRange(20).map((index) => 29 - index), 1]);
});

test('no version is kept while backups are off', async () => {
  await app.updateSettings({ backupEnabled: false });
  await app.saveRevision(2);
  expect(await readBackupRevisions()).toEqual([]);
});

test('restoring replaces the open document', async () => {
  await app.saveRevision(2);
  await app.actions.restoreBackup(moduleId, 1);
  expect(app.getOpenRevision()).toBe(1);
});

test('Undo after restoring brings back edits that were not saved yet', async () => {
  await app.saveRevision(2);
  app.editOpenModule(3);
  await app.actions.restoreBackup(moduleId, 1);
  app.getToast().action.onPress();
  await flushTasks();
  expect(app.getOpenRevision()).toBe(3);
});

test('deleting a module deletes its versions', async () => {
  await app.saveRevision(2);
  await app.actions.deleteModule(app.getEntries()[0]);
  expect(await readBackupRevisions()).toEqual([]);
});
