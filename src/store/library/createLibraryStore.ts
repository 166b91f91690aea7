import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBackupActions } from './createBackupActions';
import { createCloudActions } from './createCloudActions';
import { createImportActions } from './createImportActions';
import { createModuleActions } from './createModuleActions';
import { createOpenActions } from './createOpenActions';
import {
  finishScheduledSave,
  type LibraryContext,
  type LibraryDependencies,
} from './LibraryContext';
import { LibraryRefresher } from './LibraryRefresher';
import type { LibraryData, LibraryState } from './LibraryState';

export type LibraryStore = StoreApi<LibraryState>;

const INITIAL_DATA: LibraryData = {
  loadStatus: 'loading',
  entries: [],
  busyModuleIds: [],
  cloudDirectory: null,
  isCloudReachable: true,
  importProgress: null,
  importResults: [],
};

export function createLibraryStore(dependencies: LibraryDependencies): LibraryStore {
  return createStore<LibraryState>()((setState, getState) => {
    const library = { getState, setState };
    const refresher = new LibraryRefresher(dependencies.repository, library, dependencies.toast);
    const context: LibraryContext = {
      ...dependencies,
      library,
      refresher,
      actionQueuesByModuleId: new Map(),
    };
    subscribeToChanges(context);

    return {
      ...INITIAL_DATA,
      ...createOpenActions(context),
      ...createModuleActions(context),
      ...createBackupActions(context),
      ...createCloudActions(context),
      ...createImportActions(context),
      async refreshLibrary() {
        await finishScheduledSave(context);
        await refresher.refreshLibrary();
      },
    };
  });
}

function subscribeToChanges(context: LibraryContext): void {
  const { services, settings, document, autosave, refresher } = context;
  settings.subscribe(({ isLoaded, cloudSync }, previous) => {
    if (isLoaded !== previous.isLoaded || cloudSync !== previous.cloudSync) {
      void refresher.refreshLibrary();
    }
  });
  services.system.addForegroundListener((isForeground) => {
    if (isForeground) void refresher.refreshLibrary();
  });
  // A save does not rescan: computing a song's duration after each edit would stall the editor.
  autosave.subscribe(({ saveStatus }, previous) => {
    const { moduleId } = document.getState();
    const hasJustSaved = saveStatus === 'saved' && previous.saveStatus !== 'saved';
    if (moduleId && hasJustSaved) void refresher.uploadEdits(moduleId);
  });
}
