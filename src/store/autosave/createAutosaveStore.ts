import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDisplayName } from '../../core/library/LibraryEntry';
import type { Module } from '../../core/mod-format/Module';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { SerialQueue } from '../../services/jobs/SerialQueue';
import type { Services } from '../../services/Services';
import type { ModuleRepository } from '../../services/storage/ModuleRepository';
import type { DocumentStore } from '../document/createDocumentStore';
import { describeLibraryError } from '../library/libraryMessages';
import type { SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';

const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 900;
const BACKUP_INTERVAL_MS = 5 * 60_000;

type SaveStatus = 'saving' | 'saved' | 'failed';

export type AutosaveState = {
  /** `saving` covers the time from an edit until it is on the disk. */
  saveStatus: SaveStatus;
  /** Resolves to true once every edit is saved. On failure it shows a toast; it never rejects. */
  saveNow(): Promise<boolean>;
};

export type AutosaveStore = StoreApi<AutosaveState>;

type Dependencies = {
  services: Pick<Services, 'system'>;
  repository: ModuleRepository;
  document: DocumentStore;
  settings: SettingsStore;
  toast: ToastStore;
};

/** Lasts from opening a module until it is closed or another is opened. */
type EditSession = { moduleId: string; savedModule: Module; lastBackupTimeMs: number };

export function createAutosaveStore(dependencies: Dependencies): AutosaveStore {
  const { services, repository, document, settings, toast } = dependencies;
  const store = createStore<AutosaveState>()(() => ({ saveStatus: 'saved', saveNow }));
  const queue = new SerialQueue();
  const scheduleSave = debounce(enqueueSave, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  let session: EditSession | null = null;

  function hasUnsavedEdits(): boolean {
    return session !== null && session.savedModule !== document.getState().module;
  }

  /** The backup comes last, so that it never takes the disk space that the edits need. */
  async function writeEdits(editSession: EditSession): Promise<void> {
    const { moduleId, savedModule, lastBackupTimeMs } = editSession;
    const { module } = document.getState();
    await repository.writeModule(moduleId, serializeModule(module));
    editSession.savedModule = module;
    if (settings.getState().backupEnabled && Date.now() - lastBackupTimeMs >= BACKUP_INTERVAL_MS) {
      editSession.lastBackupTimeMs = Date.now();
      await writeBackup(moduleId, savedModule);
    }
  }

  async function writeBackup(moduleId: string, module: Module): Promise<void> {
    try {
      await repository.backups.addBackup(moduleId, serializeModule(module));
    } catch (error) {
      const { detail } = describeLibraryError(error);
      toast.getState().showToast({ kind: 'warning', message: 'Saved without a backup', detail });
    }
  }

  function reportFailure(error: unknown): void {
    // Each further edit retries, which must not raise one toast per note.
    if (store.getState().saveStatus === 'failed') return;
    store.setState({ saveStatus: 'failed' });
    toast.getState().showToast({
      kind: 'error',
      message: `“${getDisplayName(document.getState().module.name)}” is not saved`,
      detail: describeLibraryError(error).detail,
    });
  }

  function enqueueSave(): Promise<void> {
    return queue.runTask(async () => {
      try {
        if (session && hasUnsavedEdits()) await writeEdits(session);
        store.setState({ saveStatus: hasUnsavedEdits() ? 'saving' : 'saved' });
      } catch (error) {
        reportFailure(error);
      }
    });
  }

  async function saveNow(): Promise<boolean> {
    while (store.getState().saveStatus !== 'saved') {
      scheduleSave.cancel();
      store.setState({ saveStatus: 'saving' });
      await enqueueSave();
      if (store.getState().saveStatus === 'failed') return false;
    }
    return true;
  }

  document.subscribe(({ moduleId, module, openCount }, previous) => {
    if (openCount !== previous.openCount) {
      session = moduleId ? { moduleId, savedModule: module, lastBackupTimeMs: -Infinity } : null;
      store.setState({ saveStatus: 'saved' });
    } else if (session && module !== previous.module) {
      if (store.getState().saveStatus === 'saved') store.setState({ saveStatus: 'saving' });
      void scheduleSave();
    }
  });
  // Returning to the app retries a failed save, since the user may have freed space meanwhile.
  services.system.addForegroundListener(() => void saveNow());

  return store;
}
