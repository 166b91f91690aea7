export type LocalNetworkAccess = 'granted' | 'denied';

/** The system's permission to reach other devices on the local network. */
export interface LocalNetwork {
  /**
   * The first call shows the system's prompt and resolves after the answer, so call it only when
   * the user asks for a network feature. No event reports a change: after a denial, call it again
   * when the app returns to the foreground. Never rejects; without a network it gives `granted`.
   */
  requestAccess(): Promise<LocalNetworkAccess>;
}
