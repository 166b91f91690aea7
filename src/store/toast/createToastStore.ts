import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastKind = 'success' | 'info' | 'warning' | 'error';

export type Toast = {
  kind: ToastKind;
  message: string;
  /** A second line, such as the cause of an error. */
  detail?: string;
  action?: { label: string; onPress: () => void };
};

export type ToastState = {
  currentToast: Toast | null;
  /** Replaces the visible toast. */
  showToast(toast: Toast): void;
  dismissToast(): void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>()((set) => ({
    currentToast: null,
    showToast: (toast) => set({ currentToast: toast }),
    dismissToast: () => set({ currentToast: null }),
  }));
}
