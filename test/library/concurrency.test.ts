import fastCheck from 'fast-check';

import { createFakeServices } from '../../dev/createFakeServices';
import { FAKE_CLOUD_DIRECTORY } from '../../dev/fakes/FakeCloudStorage';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { buildRevisionBytes, flushTasks, getRevision, startLibrary } from './startLibrary';

jest.useFakeTimers();

/** Replaces `parentRevision` among the revisions that must survive. */
function deriveRevision(model, parentRevision) {
  model.latestRevisions.delete(parentRevision);
  model.latestRevisions.add(++model.revisionCount);
  return model.revisionCount;
}

/** A step that does not return its promise overlaps with the following ones. */
const STEPS = {
  edit: (app, model) => app.editOpenModule(deriveRevision(model, app.getOpenRevision())),
  save: (app) => void app.autosave.getState().saveNow(),
  refresh: (app) => void app.actions.refreshLibrary(),
  moveToCloud: (app, { entry }) => void app.actions.moveToCloud(entry),
  moveToDevice: (app, { entry }) => void app.actions.moveToDevice(entry),
  reopen: (app, { entry }) => void app.actions.openModule(entry.id),
  rename: (app, { entry, revisionCount }) =>
    void app.actions.renameModule(entry.id, `Mix${revisionCount}`),
  toggleConnection({ services: { cloudStorage } }) {
    cloudStorage.isOffline = !cloudStorage.isOffline;
  },
  async editOnOtherDevice({ services }, model) {
    await flushTasks();
    const { backingStorage } = services.cloudStorage;
    const files = await backingStorage.listFiles(FAKE_CLOUD_DIRECTORY.uri);
    for (const { name } of files.filter((file) => file.size > 0)) {
      const path = `${FAKE_CLOUD_DIRECTORY.uri}/${name}`;
      const parentRevision = getRevision(parseModule(await backingStorage.readBytes(path)));
      await backingStorage.writeFile(
        path,
        buildRevisionBytes(deriveRevision(model, parentRevision)),
      );
    }
  },
};

test('overlapping actions lose the latest edit of neither device', async () => {
  const stepArbitrary = fastCheck.record({
    name: fastCheck.constantFrom(...Object.keys(STEPS)),
    microtaskCount: fastCheck.nat(150),
  });
  const stepsArbitrary = fastCheck.array(stepArbitrary, { maxLength: 30, size: 'max' });
  const property = fastCheck.asyncProperty(stepsArbitrary, async (steps) => {
    const services = createFakeServices();
    const app = await startLibrary(services);
    const entry = await app.importRevision(1);
    const model = { entry, revisionCount: 1, latestRevisions: new Set([1]) };
    await app.actions.moveToCloud(entry);
    await app.actions.openModule(entry.id);

    for (const { name, microtaskCount } of steps) {
      await STEPS[name](app, model);
      for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
    }
    await app.autosave.getState().saveNow();
    await flushTasks();

    services.cloudStorage.isOffline = false;
    const { getEntries, readRevision } = await startLibrary(services);
    const storedRevisions = await Promise.all(getEntries().map(readRevision));
    expect(storedRevisions).toEqual(expect.arrayContaining([...model.latestRevisions]));
  });
  await fastCheck.assert(property, { seed: 1, numRuns: 60 });
});
