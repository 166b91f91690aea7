import { DEFAULT_MODULE_NAME } from '../../core/library/LibraryEntry';
import { createEmptyModule, type Module } from '../../core/mod-format/Module';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { DEMO_SONGS } from '../../core/presets/demoSongs';
import { addPresetSamples } from '../../core/presets/presetSamples';
import { findUnusedName } from '../../services/storage/fileNames';
import { type LibraryContext, reportError, runModuleAction } from './LibraryContext';
import type { OpenActions } from './LibraryState';
import { loadModuleForEditing } from './loadModuleForEditing';

/** No action replaces the open document before `saveNow` has confirmed that it is saved. */
export function createOpenActions(context: LibraryContext): OpenActions {
  const { repository, document, autosave, playback, library, refresher } = context;
  /** Identifies the latest request, so that a slow download cannot replace a later choice. */
  let requestCount = 0;

  async function addAndOpenModule(module: Module, isNewModule: boolean): Promise<boolean> {
    requestCount++;
    if (!(await autosave.getState().saveNow())) return false;
    const moduleId = await repository.addModule(serializeModule(module));
    document.getState().openDocument(moduleId, module, { isNewModule });
    await refresher.refreshDevice();
    return true;
  }

  return {
    async openModule(moduleId) {
      const requestNumber = ++requestCount;
      const module = await runModuleAction(context, { moduleId }, () =>
        loadModuleForEditing(context, moduleId),
      );
      if (!module || requestNumber !== requestCount) return false;
      if (moduleId === document.getState().moduleId) return true;
      if (!(await autosave.getState().saveNow())) return false;
      document.getState().openDocument(moduleId, module);
      return true;
    },

    async createModule({ channelCount, hasPresetSamples }) {
      const existingNames = library.getState().entries.map((entry) => entry.displayName);
      const name = findUnusedName(existingNames, (suffix) => DEFAULT_MODULE_NAME + suffix);
      const module = createEmptyModule(channelCount, name);
      try {
        return await addAndOpenModule(hasPresetSamples ? addPresetSamples(module) : module, true);
      } catch (error) {
        reportError(context, error, 'Could not create the module');
        return false;
      }
    },

    async openDemoSong() {
      const [firstModule, ...otherModules] = DEMO_SONGS.map((song) => song.createModule());
      try {
        for (const module of otherModules) await repository.addModule(serializeModule(module));
        const isOpen = await addAndOpenModule(firstModule, false);
        if (isOpen) playback.getState().playSong();
        return isOpen;
      } catch (error) {
        reportError(context, error, 'Could not add the demo songs');
        return false;
      }
    },
  };
}
