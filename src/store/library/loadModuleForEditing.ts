import type { Module } from '../../core/mod-format/Module';
import { parseModule } from '../../core/mod-format/parseModule';
import type { LibraryContext } from './LibraryContext';

/** Returns the content that an edit must start from, and that its upload may then replace. */
export async function loadModuleForEditing(
  context: LibraryContext,
  moduleId: string,
): Promise<Module> {
  const { repository, document } = context;
  if (moduleId === document.getState().moduleId) return updateOpenModule(context, moduleId);

  const bytes = await repository.readModule(moduleId);
  const module = parseModule(bytes);
  await repository.setBaseContent(moduleId, bytes);
  return module;
}

/** Loads a change from another device. Otherwise the document keeps its undo history. */
async function updateOpenModule(context: LibraryContext, moduleId: string): Promise<Module> {
  const { repository, document, autosave } = context;
  const openModule = document.getState().module;
  if (autosave.getState().saveStatus !== 'saved') return openModule;

  // The document stays usable offline; the next upload detects any conflict.
  const change = await repository
    .readCloudChange(moduleId)
    .then((bytes) => bytes && { bytes, module: parseModule(bytes) })
    .catch(() => null);
  if (!change || document.getState().module !== openModule) return openModule;

  document.getState().openDocument(moduleId, change.module);
  await repository.setBaseContent(moduleId, change.bytes);
  return change.module;
}
