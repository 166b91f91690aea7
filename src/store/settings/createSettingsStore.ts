import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import type { ToastStore } from '../toast/createToastStore';
import { createSettingsRecord, type Settings } from './Settings';

export type SettingsState = Settings & {
  /** Until this is true, the fields hold their defaults. */
  isLoaded: boolean;
  updateSettings(changes: Partial<Settings>): void;
};

export type SettingsStore = StoreApi<SettingsState>;

type Dependencies = { services: Pick<Services, 'keyValueStorage'>; toast: ToastStore };

export function createSettingsStore({ services, toast }: Dependencies): SettingsStore {
  const record = createSettingsRecord(services.keyValueStorage);
  const store = createStore<SettingsState>()((set, get) => ({
    ...record.getDefaults(),
    isLoaded: false,
    updateSettings(changes) {
      set(changes);
      record.writeFields(get()).catch(() => {
        toast.getState().showToast({ kind: 'error', message: 'This setting could not be saved' });
      });
    },
  }));
  void record.readFields().then((settings) => store.setState({ ...settings, isLoaded: true }));
  return store;
}
