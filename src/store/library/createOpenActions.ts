import { DEFAULT_MODULE_NAME } from '../../core/library/LibraryEntry';
import { createEmptyModule, type Module } from '../../core/mod-format/Module';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { DEMO_SONGS } from '../../core/presets/demoSongs';
import { addPresetSamples } from '../../core/presets/presetSamples';
import { findUnusedName } from '../../services/storage/fileNames';
import { coalesceCalls } from './coalesceCalls';
import { type LibraryContext, reportError, runModuleAction } from './LibraryContext';
import type { NewModuleOptions, OpenActions } from './LibraryState';
import { loadModuleForEditing } from './loadModuleForEditing';

/** No action replaces the open document before `saveNow` has confirmed that it is saved. */
export function createOpenActions(context: LibraryContext): OpenActions {
  const { repository, document, autosave, playback, library, refresher } = context;
  /** The user's latest choice, which a slow download of an earlier one must not replace. */
  let requestedModuleId: string | null = null;

  async function loadAndOpenModule(moduleId: string): Promise<boolean> {
    const module = await loadModuleForEditing(context, moduleId);
    if (moduleId === document.getState().moduleId) return moduleId === requestedModuleId;
    const isSaved = await autosave.getState().saveNow();
    if (!isSaved || moduleId !== requestedModuleId) return false;
    document.getState().openDocument(moduleId, module);
    return true;
  }

  async function addAndOpenModule(module: Module, isNewModule: boolean): Promise<boolean> {
    requestedModuleId = null;
    if (!(await autosave.getState().saveNow())) return false;
    const moduleId = await repository.addModule(serializeModule(module));
    document.getState().openDocument(moduleId, module, { isNewModule });
    await refresher.refreshDevice();
    return true;
  }

  async function openModule(moduleId: string): Promise<boolean> {
    requestedModuleId = moduleId;
    const isOpen = await runModuleAction(context, { moduleId }, () => loadAndOpenModule(moduleId));
    return isOpen ?? false;
  }

  async function createModule(options: NewModuleOptions): Promise<boolean> {
    const { channelCount, hasPresetSamples } = options;
    const existingNames = library.getState().entries.map((entry) => entry.displayName);
    const name = findUnusedName(existingNames, (suffix) => DEFAULT_MODULE_NAME + suffix);
    const module = createEmptyModule(channelCount, name);
    try {
      return await addAndOpenModule(hasPresetSamples ? addPresetSamples(module) : module, true);
    } catch (error) {
      reportError(context, error, 'Could not create the module');
      return false;
    }
  }

  async function openDemoSong(): Promise<boolean> {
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
  }

  return {
    openModule,
    createModule: coalesceCalls(createModule),
    openDemoSong: coalesceCalls(openDemoSong),
  };
}
