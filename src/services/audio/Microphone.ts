import type { AudioInputListener, CloseInput } from './AudioInput';

export interface Microphone {
  /** Reads the permission without showing a dialog. */
  hasPermission(): Promise<boolean>;
  /** Asks for the permission if needed and starts the input. Rejects with `AudioInputError`. */
  openInput(listener: AudioInputListener): Promise<CloseInput>;
}
