import { areBytesEqual } from '../../core/library/areBytesEqual';
import type { Module } from '../../core/mod-format/Module';
import { parseModule } from '../../core/mod-format/parseModule';
import { serializeModule } from '../../core/mod-format/serializeModule';
import type { LibraryContext } from './LibraryContext';

/**
 * Returns the content that an edit must start from. The open document keeps its undo history,
 * unless its file has changed elsewhere: then it is opened again.
 */
export async function loadModuleForEditing(
  context: LibraryContext,
  moduleId: string,
): Promise<Module> {
  const { repository, document } = context;
  const { moduleId: openModuleId, module: openModule } = document.getState();
  const isOpen = moduleId === openModuleId;
  if (isOpen && !(await hasChangedElsewhere(context, moduleId))) return openModule;

  const module = parseModule(await repository.readModule(moduleId, { isForEditing: true }));
  if (isOpen && document.getState().module === openModule) {
    document.getState().openDocument(moduleId, module);
  }
  return module;
}

async function hasChangedElsewhere(context: LibraryContext, moduleId: string): Promise<boolean> {
  const { repository, document, autosave } = context;
  if (autosave.getState().saveStatus !== 'saved') return false;
  const openBytes = serializeModule(document.getState().module);
  try {
    const storedModule = parseModule(await repository.readModule(moduleId));
    return !areBytesEqual(serializeModule(storedModule), openBytes);
  } catch {
    // The open document stays usable offline; the next upload detects any conflict.
    return false;
  }
}
