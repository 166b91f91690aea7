import type { Unsubscribe } from '../Unsubscribe';

export type KeyEvent = Readonly<{
  isDown: boolean;
  /** The physical key, as a W3C `KeyboardEvent.code` name such as `KeyZ`. */
  code: string;
  /** What the key types in the user's keyboard layout, ignoring Control, Command and Alt. */
  character: string;
  /** Command or Control. */
  isPrimaryDown: boolean;
  isAltDown: boolean;
  isShiftDown: boolean;
}>;

export interface HardwareKeyboard {
  /**
   * Reports every key to `listener`, without the system's key repeat, and withholds the keys in
   * `codes` from the system. No key goes down while a text field has focus. One capture at a time.
   */
  captureKeys(codes: readonly string[], listener: (event: KeyEvent) => void): Unsubscribe;
}
