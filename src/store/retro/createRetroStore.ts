import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import type { LibraryStore } from '../library/createLibraryStore';
import type { ToastStore } from '../toast/createToastStore';
import { createConnectionActions } from './createConnectionActions';
import { createDirectoryActions, INITIAL_DIRECTORY_STATE } from './createDirectoryActions';
import { createRemoteControlActions } from './createRemoteControlActions';
import { createTransferActions } from './createTransferActions';
import type { RetroState, RetroStore } from './RetroState';

export type { RetroStore };

type Dependencies = { services: Services; toast: ToastStore; library: LibraryStore };

export function createRetroStore({ services, toast, library }: Dependencies): RetroStore {
  const retroStore = createStore<RetroState>()((_set, _get, store) => {
    const context = { store, services, library, showToast: toast.getState().showToast };
    return {
      device: null,
      connection: { state: 'unknown' },
      productName: null,
      mountedImages: null,
      ...INITIAL_DIRECTORY_STATE,
      busyPaths: [],
      transfer: null,
      conflictingName: null,
      pendingModule: null,
      ...createConnectionActions(context),
      ...createDirectoryActions(context),
      ...createTransferActions(context),
      ...createRemoteControlActions(context),
    };
  });

  services.system.addForegroundListener((isForeground) => {
    const { connection, connectDevice } = retroStore.getState();
    // The device has few sockets, and one that a suspended app abandons stays in use.
    if (!isForeground) void services.retroLink.disconnect();
    else if (connection.state === 'access-denied') void connectDevice();
  });

  return retroStore;
}
