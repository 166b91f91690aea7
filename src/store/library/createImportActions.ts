import { areBytesEqual } from '../../core/library/areBytesEqual';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { parseModule } from '../../core/mod-format/parseModule';
import { SerialQueue } from '../../services/jobs/SerialQueue';
import type { ExternalFile } from '../../services/storage/FileExchange';
import { assertModuleFileSize } from '../../services/storage/moduleFileLimits';
import { StorageError } from '../../services/storage/StorageError';
import { type LibraryContext, reportError } from './LibraryContext';
import { describeLibraryError } from './libraryMessages';
import type { ImportActions, ImportResult, OpenActions } from './LibraryState';

/** Resolves to the id of the module that holds `bytes`. */
type ModuleImporter = (fileName: string, bytes: Uint8Array) => Promise<string>;

export function createImportActions(
  context: LibraryContext,
  { openModule }: OpenActions,
): ImportActions {
  const { services, repository, settings, autosave, toast, library, refresher } = context;
  const queue = new SerialQueue();
  let isCancelled = false;

  async function addModule(fileName: string, bytes: Uint8Array): Promise<string> {
    assertModuleFileSize(bytes.length);
    parseModule(bytes);
    const keepsOriginal = settings.getState().backupEnabled;
    return repository.importModule(fileName, bytes, { keepsOriginal });
  }

  /** Opening one attachment twice gives one module. Android also replays a launch intent. */
  async function findOrAddModule(fileName: string, bytes: Uint8Array): Promise<string> {
    for (const { id, size, cloudStatus } of library.getState().entries) {
      if (size !== bytes.length || cloudStatus) continue;
      if (areBytesEqual(await repository.readModule(id), bytes)) return id;
    }
    return addModule(fileName, bytes);
  }

  async function importFile(file: ExternalFile, importer: ModuleImporter): Promise<ImportResult> {
    try {
      assertModuleFileSize(file.size);
      return { fileName: file.name, moduleId: await importer(file.name, await file.readBytes()) };
    } catch (error) {
      return { fileName: file.name, error: describeLibraryError(error) };
    }
  }

  function importFiles(
    files: readonly ExternalFile[],
    importer: ModuleImporter,
  ): Promise<ImportResult[]> {
    return queue.runTask(async () => {
      isCancelled = false;
      const results: ImportResult[] = [];
      for (const [fileIndex, file] of files.entries()) {
        if (isCancelled) break;
        const importProgress = { fileName: file.name, fileIndex, fileCount: files.length };
        library.setState({ importProgress });
        results.push(await importFile(file, importer));
      }
      await refresher.refreshDevice();
      const needsReview = files.length > 1 || results.some((result) => result.error);
      library.setState({ importProgress: null, importResults: needsReview ? results : [] });
      return results;
    });
  }

  function getEntry(moduleId: string): LibraryEntry {
    const entry = library.getState().entries.find(({ id }) => id === moduleId);
    if (!entry) throw new StorageError('read-failed', `moduleId ${moduleId} is not listed`);
    return entry;
  }

  return {
    async importBytes(fileName, bytes) {
      const moduleId = await addModule(fileName, bytes);
      await refresher.refreshDevice();
      return getEntry(moduleId);
    },

    async importPickedFiles() {
      try {
        const files = await services.fileExchange.pickFiles({ allowsMultiple: true });
        if (files.length === 0) return;
        const [{ moduleId }] = await importFiles(files, addModule);
        if (files.length > 1 || !moduleId) return;
        const message = `Imported “${getEntry(moduleId).displayName}”`;
        toast.getState().showToast({ kind: 'success', message });
      } catch (error) {
        reportError(context, error);
      }
    },

    async openIncomingFiles(files) {
      await autosave.getState().saveNow();
      await refresher.refreshDevice();
      const results = await importFiles(files, findOrAddModule);
      const moduleId = results.find((result) => result.moduleId)?.moduleId;
      return moduleId !== undefined && openModule(moduleId);
    },

    cancelImport() {
      isCancelled = true;
      library.setState({ importProgress: null });
    },

    dismissImportResults: () => library.setState({ importResults: [] }),
  };
}
