import { startLibrary } from './startLibrary';

jest.useFakeTimers();

let app;
let entry;

beforeEach(async () => {
  app = await startLibrary();
  entry = await app.importRevision(1);
});

function callTwice(action) {
  return Promise.all([action(), action()]);
}

describe('a double tap', () => {
  test('on Create adds one module', async () => {
    await callTwice(() => app.actions.createModule({ channelCount: 4, hasPresetSamples: false }));
    expect(app.getNames()).toEqual(['Untitled', 'Song']);
  });

  test('on Import opens one file picker', async () => {
    const pickFiles = jest.spyOn(app.services.fileExchange, 'pickFiles');
    await callTwice(app.actions.importPickedFiles);
    expect(pickFiles).toHaveBeenCalledTimes(1);
  });

  test('on Cloud sync opens one directory picker', async () => {
    const pickDirectory = jest.spyOn(app.services.cloudStorage, 'pickDirectory');
    await callTwice(app.actions.enableCloudSync);
    expect(pickDirectory).toHaveBeenCalledTimes(1);
  });

  test('on a row opens its module once', async () => {
    await callTwice(() => app.actions.openModule(entry.id));
    expect(app.document.getState().openCount).toBe(1);
  });
});

test('the later of two tapped modules opens', async () => {
  const otherEntry = await app.importRevision(2);
  const results = await Promise.all(
    [entry, otherEntry].map(({ id }) => app.actions.openModule(id)),
  );
  expect([results, app.getOpenRevision()]).toEqual([[false, true], 2]);
});

test('a module that is being deleted does not open', async () => {
  void app.actions.deleteModule(entry);
  expect(await app.actions.openModule(entry.id)).toBe(false);
});

test('a module that is being renamed opens with its new name', async () => {
  void app.actions.renameModule(entry.id, 'Anthem');
  await app.actions.openModule(entry.id);
  expect(app.document.getState().module.name).toBe('Anthem');
});

test('a module that is being restored opens in the restored version', async () => {
  await app.actions.openModule(entry.id);
  await app.saveRevision(2);
  app = await startLibrary(app.services);
  void app.actions.restoreBackup(entry.id, 0);
  await app.actions.openModule(entry.id);
  expect(app.getOpenRevision()).toBe(1);
});

test.each([
  ['opened', 'playing', () => app.actions.openModule(entry.id)],
  ['renamed', 'playing', () => app.actions.renameModule(entry.id, 'Anthem')],
  ['moved', 'playing', () => app.actions.moveToCloud(entry)],
  ['restored', 'stopped', () => app.actions.restoreBackup(entry.id, 0)],
  ['deleted', 'stopped', () => app.actions.deleteModule(entry)],
])('a playing module that is %s is then %s', async (_, expectedStatus, runAction) => {
  await app.actions.togglePlayback(entry.id);
  await runAction();
  expect(app.playback.getState().status).toBe(expectedStatus);
});
