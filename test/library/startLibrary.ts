import { setImmediate } from 'node:timers/promises';

import { createFakeServices } from '../../dev/createFakeServices';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { ModuleRepository } from '../../src/services/storage/ModuleRepository';
import { createAutosaveStore } from '../../src/store/autosave/createAutosaveStore';
import { createDocumentStore } from '../../src/store/document/createDocumentStore';
import { createLibraryStore } from '../../src/store/library/createLibraryStore';
import { createPlaybackStore } from '../../src/store/playback/createPlaybackStore';
import { createSettingsStore } from '../../src/store/settings/createSettingsStore';
import { createToastStore } from '../../src/store/toast/createToastStore';
import { buildModule, buildSample } from '../support/buildModule';

/** Long enough that a file cut in half still parses, as a truncated real module does. */
const SAMPLE = buildSample({ data: new Int8Array(2400).fill(7), loopLength: 2400 });

/** Revisions of a module differ in their song length. */
export function buildRevisionBytes(revision, name = 'Song') {
  const orders = new Array(revision).fill(0);
  return serializeModule(buildModule({ name, orders, samples: [SAMPLE] }));
}

export function getRevision(module) {
  return module.orders.length;
}

/** Lets every pending promise settle. */
export async function flushTasks() {
  await setImmediate();
}

/** Starts the stores behind the Library without a UI. Pass `services` again to restart. */
export async function startLibrary(services = createFakeServices()) {
  const toast = createToastStore();
  const settings = createSettingsStore({ services, toast });
  const document = createDocumentStore();
  const repository = new ModuleRepository(services, () => settings.getState().cloudSync);
  const common = { services, toast, settings, document, repository };
  const playback = createPlaybackStore(common);
  const autosave = createAutosaveStore(common);
  const library = createLibraryStore({ ...common, playback, autosave });
  await flushTasks();

  const getEntries = () => library.getState().entries;
  const readRevision = async ({ id }) => getRevision(await library.getState().readModule(id));

  function editOpenModule(revision) {
    const { module, commitSong } = document.getState();
    commitSong({ ...module, orders: new Array(revision).fill(0) });
  }

  return {
    services,
    document,
    library,
    autosave,
    playback,
    repository,
    actions: library.getState(),
    getEntries,
    readRevision,
    editOpenModule,
    getNames: () => getEntries().map((entry) => entry.displayName),
    getToast: () => toast.getState().currentToast,
    getOpenRevision: () => getRevision(document.getState().module),
    importRevision: (revision, name = 'Song') =>
      library.getState().importBytes('song.mod', buildRevisionBytes(revision, name)),
    async saveRevision(revision) {
      editOpenModule(revision);
      const isSaved = await autosave.getState().saveNow();
      await flushTasks();
      return isSaved;
    },
    async updateSettings(changes) {
      settings.getState().updateSettings(changes);
      await flushTasks();
    },
  };
}
