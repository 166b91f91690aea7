import { areBytesEqual } from '../../core/library/areBytesEqual';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { parseModule } from '../../core/mod-format/parseModule';
import { SerialQueue } from '../../services/jobs/SerialQueue';
import type { ExternalFile } from '../../services/storage/FileExchange';
import { assertModuleFileSize } from '../../services/storage/moduleFileLimits';
import { StorageError } from '../../services/storage/StorageError';
import { coalesceCalls } from './coalesceCalls';
import { finishScheduledSave, type LibraryContext, reportError } from './LibraryContext';
import { describeLibraryError } from './libraryMessages';
import type { ImportActions, ImportedModule, ImportResult } from './LibraryState';

type KnownModule = Pick<LibraryEntry, 'id' | 'size'>;

export function createImportActions(context: LibraryContext): ImportActions {
  const { services, repository, settings, toast, library, refresher } = context;
  const queue = new SerialQueue();
  let isCancelled = false;

  function listKnownModules(): KnownModule[] {
    return library.getState().entries.filter((entry) => entry.cloudStatus !== 'unavailable');
  }

  /** Appends an added module to `knownModules`, since the entries are refreshed only afterwards. */
  async function findOrAddModule(
    fileName: string,
    bytes: Uint8Array,
    knownModules: KnownModule[],
  ): Promise<ImportedModule> {
    assertModuleFileSize(bytes.length);
    parseModule(bytes);
    for (const { id } of knownModules.filter(({ size }) => size === bytes.length)) {
      // A module that cannot be read is no substitute for the file.
      const knownBytes = await repository.readModule(id).catch(() => null);
      if (knownBytes && areBytesEqual(knownBytes, bytes)) {
        return { moduleId: id, isDuplicate: true };
      }
    }
    const keepsOriginal = settings.getState().backupEnabled;
    const moduleId = await repository.importModule(fileName, bytes, { keepsOriginal });
    knownModules.push({ id: moduleId, size: bytes.length });
    return { moduleId, isDuplicate: false };
  }

  function importFiles(files: readonly ExternalFile[]): Promise<ImportResult[]> {
    return queue.runTask(async () => {
      isCancelled = false;
      const knownModules = listKnownModules();
      const results: ImportResult[] = [];
      for (const [fileIndex, file] of files.entries()) {
        if (isCancelled) break;
        const fileName = file.name;
        library.setState({ importProgress: { fileName, fileIndex, fileCount: files.length } });
        try {
          assertModuleFileSize(file.size);
          const bytes = await file.readBytes();
          if (isCancelled) break;
          results.push({ fileName, ...(await findOrAddModule(fileName, bytes, knownModules)) });
        } catch (error) {
          results.push({ fileName, error: describeLibraryError(error) });
        }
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

  function reportImport({ moduleId, isDuplicate }: ImportedModule): void {
    const { showToast } = toast.getState();
    const name = `“${getEntry(moduleId).displayName}”`;
    if (isDuplicate) showToast({ kind: 'info', message: `${name} is already in the Library` });
    else showToast({ kind: 'success', message: `Imported ${name}` });
  }

  return {
    async importBytes(fileName, bytes) {
      const { moduleId } = await findOrAddModule(fileName, bytes, listKnownModules());
      await refresher.refreshDevice();
      return getEntry(moduleId);
    },

    importPickedFiles: coalesceCalls(async () => {
      try {
        const files = await services.fileExchange.pickFiles({ allowsMultiple: true });
        if (files.length === 0) return;
        const [result] = await importFiles(files);
        if (files.length === 1 && result && !result.error) reportImport(result);
      } catch (error) {
        reportError(context, error);
      }
    }),

    async importIncomingFiles(files) {
      // The search for a duplicate needs the current files and entries.
      await finishScheduledSave(context);
      await refresher.refreshDevice();
      return (await importFiles(files)).find((result) => result.moduleId)?.moduleId;
    },

    cancelImport() {
      isCancelled = true;
      library.setState({ importProgress: null });
    },

    dismissImportResults: () => library.setState({ importResults: [] }),
  };
}
