import { coalesceCalls } from './coalesceCalls';
import { type LibraryContext, reportError, runModuleAction } from './LibraryContext';
import type { CloudActions } from './LibraryState';
import { loadModuleForEditing } from './loadModuleForEditing';

export function createCloudActions(context: LibraryContext): CloudActions {
  const { services, repository, settings, library, refresher } = context;
  const { showToast } = context.toast.getState();

  const pickCloudDirectory = coalesceCalls(async () => {
    try {
      const directory = await services.cloudStorage.pickDirectory();
      if (!directory) return;
      await repository.cloudLinks.setDirectory(directory);
      settings.getState().updateSettings({ cloudSync: true });
      await refresher.refreshAfterWrite();
    } catch (error) {
      reportError(context, error, 'Could not use that folder');
    }
  });

  async function enableCloudSync(): Promise<void> {
    if (library.getState().cloudDirectory) settings.getState().updateSettings({ cloudSync: true });
    else await pickCloudDirectory();
  }

  return {
    pickCloudDirectory,
    enableCloudSync,

    moveToCloud({ id: moduleId, displayName }) {
      const failureMessage = `Could not move “${displayName}” to the cloud`;
      return runModuleAction(context, { moduleId, failureMessage }, async () => {
        await enableCloudSync();
        const directory = await repository.cloudLinks.getActiveDirectory();
        if (!directory) return;
        await repository.cloudSync.moveToCloud(moduleId, directory.uri, displayName);
        showToast({ kind: 'success', message: `Moved “${displayName}” to ${directory.name}` });
        await refresher.refreshAfterWrite();
      });
    },

    moveToDevice({ id: moduleId, displayName }) {
      const failureMessage = `Could not move “${displayName}” to this device`;
      return runModuleAction(context, { moduleId, failureMessage }, async () => {
        await loadModuleForEditing(context, moduleId);
        const outcome = await repository.cloudSync.moveToDevice(moduleId);
        if (outcome === 'synced') {
          showToast({ kind: 'success', message: `Moved “${displayName}” to this device` });
        } else {
          refresher.reportConflict(moduleId, outcome);
        }
        await refresher.refreshAfterWrite();
      });
    },
  };
}
