import { areBytesEqual } from '../../core/library/areBytesEqual';
import type { Module } from '../../core/mod-format/Module';
import { parseModule } from '../../core/mod-format/parseModule';
import { serializeModule } from '../../core/mod-format/serializeModule';
import type { LibraryContext } from './LibraryContext';

type StoredModule = { bytes: Uint8Array; module: Module };

/** Returns the content that an edit must start from, and that its upload may then replace. */
export async function loadModuleForEditing(
  context: LibraryContext,
  moduleId: string,
): Promise<Module> {
  const { repository, document } = context;
  if (moduleId === document.getState().moduleId) return updateOpenModule(context, moduleId);

  const { bytes, module } = await readStoredModule(context, moduleId);
  await repository.setBaseContent(moduleId, bytes);
  return module;
}

/** Takes over a change from another device. Otherwise the document keeps its undo history. */
async function updateOpenModule(context: LibraryContext, moduleId: string): Promise<Module> {
  const { repository, document, autosave } = context;
  const openModule = document.getState().module;
  if (autosave.getState().saveStatus !== 'saved') return openModule;

  // The document stays usable offline; the next upload detects any conflict.
  const stored = await readStoredModule(context, moduleId).catch(() => null);
  if (!stored || document.getState().module !== openModule) return openModule;
  if (areBytesEqual(serializeModule(stored.module), serializeModule(openModule))) return openModule;

  document.getState().openDocument(moduleId, stored.module);
  await repository.setBaseContent(moduleId, stored.bytes);
  return stored.module;
}

async function readStoredModule(
  { repository }: LibraryContext,
  moduleId: string,
): Promise<StoredModule> {
  const bytes = await repository.readModule(moduleId);
  return { bytes, module: parseModule(bytes) };
}
