import type { Unsubscribe } from '../Unsubscribe';

/** Small operating system facilities that belong to no other domain. */
export interface SystemService {
  readonly platform: 'ios' | 'android';
  readonly appVersion: string;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): void;
  triggerHaptic(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(tag: string): () => void;
  /** Gives Android's back button to `handler`, ahead of earlier handlers and the navigator. */
  interceptBackButton(handler: () => void): Unsubscribe;
  /** `isForeground` turns false as soon as the app stops being active. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
}
