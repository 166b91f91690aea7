import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import type { ModuleRepository } from '../../services/storage/ModuleRepository';
import type { AutosaveStore } from '../autosave/createAutosaveStore';
import type { DocumentStore } from '../document/createDocumentStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import type { SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';
import { describeLibraryError } from './libraryMessages';
import type { LibraryRefresher } from './LibraryRefresher';
import type { LibraryData } from './LibraryState';

export type LibraryDependencies = {
  services: Pick<Services, 'system' | 'fileExchange' | 'cloudStorage'>;
  repository: ModuleRepository;
  document: DocumentStore;
  autosave: AutosaveStore;
  playback: PlaybackStore;
  settings: SettingsStore;
  toast: ToastStore;
};

export type LibraryDataStore = Pick<StoreApi<LibraryData>, 'getState'> & {
  setState(changes: Partial<LibraryData>): void;
};

/** What the groups of actions share. */
export type LibraryContext = LibraryDependencies & {
  library: LibraryDataStore;
  refresher: LibraryRefresher;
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

/** Marks the module as busy during `action`. A failure is reported and resolves to undefined. */
export async function runModuleAction<Result>(
  context: LibraryContext,
  { moduleId, failureMessage }: { moduleId: string; failureMessage?: string },
  action: () => Promise<Result>,
): Promise<Result | undefined> {
  const { library } = context;
  library.setState({ busyModuleIds: [...library.getState().busyModuleIds, moduleId] });
  try {
    return await action();
  } catch (error) {
    reportError(context, error, failureMessage);
    void context.refresher.refreshLibrary();
    return undefined;
  } finally {
    const busyModuleIds = library.getState().busyModuleIds.filter((id) => id !== moduleId);
    library.setState({ busyModuleIds });
  }
}
