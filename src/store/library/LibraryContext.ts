import { SerialQueue } from '../../services/jobs/SerialQueue';
import type { Services } from '../../services/Services';
import type { ModuleRepository } from '../../services/storage/ModuleRepository';
import type { AutosaveStore } from '../autosave/createAutosaveStore';
import type { DocumentStore } from '../document/createDocumentStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import type { SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';
import { describeLibraryError } from './libraryMessages';
import type { LibraryRefresher } from './LibraryRefresher';
import type { LibraryDataStore } from './LibraryState';

export type LibraryDependencies = {
  services: Pick<Services, 'system' | 'fileExchange' | 'cloudStorage'>;
  repository: ModuleRepository;
  document: DocumentStore;
  autosave: AutosaveStore;
  playback: PlaybackStore;
  settings: SettingsStore;
  toast: ToastStore;
};

/** What the groups of actions share. */
export type LibraryContext = LibraryDependencies & {
  library: LibraryDataStore;
  refresher: LibraryRefresher;
  actionQueuesByModuleId: Map<string, SerialQueue>;
};

/** `message` replaces the error's own headline. */
export function reportError({ toast }: LibraryContext, error: unknown, message?: string): void {
  const description = describeLibraryError(error);
  toast.getState().showToast({ kind: 'error', ...description, ...(message && { message }) });
}

/** Unlike `saveNow`, this does not retry a failed save. */
export async function finishScheduledSave({ autosave }: LibraryContext): Promise<void> {
  if (autosave.getState().saveStatus === 'saving') await autosave.getState().saveNow();
}

/**
 * Runs `action` after the module's earlier actions, and marks the module as busy meanwhile. A
 * failure is reported and resolves to undefined.
 */
export function runModuleAction<Result>(
  context: LibraryContext,
  { moduleId, failureMessage }: { moduleId: string; failureMessage?: string },
  action: () => Promise<Result>,
): Promise<Result | undefined> {
  const { library, refresher, actionQueuesByModuleId } = context;
  const queue = actionQueuesByModuleId.get(moduleId) ?? new SerialQueue();
  actionQueuesByModuleId.set(moduleId, queue);

  return queue.runTask(async () => {
    library.setState({ busyModuleIds: [...library.getState().busyModuleIds, moduleId] });
    try {
      return await action();
    } catch (error) {
      reportError(context, error, failureMessage);
      void refresher.refreshLibrary();
      return undefined;
    } finally {
      const busyModuleIds = library.getState().busyModuleIds.filter((id) => id !== moduleId);
      library.setState({ busyModuleIds });
    }
  });
}
