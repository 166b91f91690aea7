import { MAX_MODULE_NAME_LENGTH, type Module } from '../../core/mod-format/Module';
import { normalizeName } from '../../core/mod-format/names';
import { parseModule } from '../../core/mod-format/parseModule';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { findUnusedName } from '../../services/storage/fileNames';
import { finishScheduledSave, type LibraryContext, runModuleAction } from './LibraryContext';
import type { ModuleActions } from './LibraryState';
import { loadModuleForEditing } from './loadModuleForEditing';

export function createModuleActions(context: LibraryContext): ModuleActions {
  const { repository, document, autosave, playback, library, refresher } = context;
  const { showToast } = context.toast.getState();

  function isOpen(moduleId: string): boolean {
    return moduleId === document.getState().moduleId;
  }

  async function readModule(moduleId: string): Promise<Module> {
    if (isOpen(moduleId)) return document.getState().module;
    return parseModule(await repository.readModule(moduleId));
  }

  function loadModule(moduleId: string): Promise<Module | undefined> {
    return runModuleAction(context, { moduleId }, () => readModule(moduleId));
  }

  function createCopyName(displayName: string): string {
    const existingNames = library.getState().entries.map((entry) => entry.displayName);
    return findUnusedName(existingNames, (numberSuffix) => {
      const suffix = ` copy${numberSuffix}`;
      return normalizeName(displayName, MAX_MODULE_NAME_LENGTH - suffix.length) + suffix;
    });
  }

  return {
    readModule,
    loadModule,

    async togglePlayback(moduleId) {
      const { status, pausePlayback, resumePlayback, playModule } = playback.getState();
      if (moduleId === playback.getState().moduleId) {
        if (status === 'playing') pausePlayback();
        else resumePlayback();
        return;
      }
      const module = await loadModule(moduleId);
      if (module) playModule(moduleId, module);
    },

    renameModule: (moduleId, requestedName) =>
      runModuleAction(context, { moduleId, failureMessage: 'Could not rename' }, async () => {
        const name = normalizeName(requestedName, MAX_MODULE_NAME_LENGTH);
        const module = await loadModuleForEditing(context, moduleId);
        if (isOpen(moduleId)) {
          document.getState().commitSong({ ...document.getState().module, name });
          if (!(await autosave.getState().saveNow())) return;
        } else {
          await repository.writeModule(moduleId, serializeModule({ ...module, name }));
        }
        const hasReplacedCharacters = name.includes('?') && !requestedName.includes('?');
        showToast({
          kind: hasReplacedCharacters ? 'warning' : 'success',
          message: `Renamed to “${name}”`,
          detail: hasReplacedCharacters ? 'A .mod file stores only Latin characters.' : undefined,
        });
        await refresher.refreshAfterWrite();
      }),

    duplicateModule: ({ id: moduleId, displayName }) =>
      runModuleAction(context, { moduleId, failureMessage: 'Could not duplicate' }, async () => {
        const name = createCopyName(displayName);
        await repository.addModule(serializeModule({ ...(await readModule(moduleId)), name }));
        await refresher.refreshDevice();
        showToast({ kind: 'success', message: `Created “${name}”` });
      }),

    deleteModule: ({ id: moduleId, displayName }) =>
      runModuleAction(context, { moduleId, failureMessage: 'Could not delete' }, async () => {
        // A save that is still scheduled would write the file again.
        await finishScheduledSave(context);
        await repository.deleteModule(moduleId);
        if (moduleId === playback.getState().moduleId) playback.getState().stopPlayback();
        if (isOpen(moduleId)) document.getState().closeDocument();
        await refresher.refreshDevice();
        showToast({ kind: 'success', message: `Deleted “${displayName}”` });
        // The freed space may be what a failed save was waiting for.
        await autosave.getState().saveNow();
      }),
  };
}
