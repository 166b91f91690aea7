import type { HardwareKeyboard, KeyEvent } from '../../src/services/keyboard/HardwareKeyboard';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

type KeyListener = (event: KeyEvent) => void;

/** A `shortcut` is modifiers and a code, such as `Primary+Shift+KeyZ`; `character` follows QWERTY. */
export class FakeHardwareKeyboard implements HardwareKeyboard {
  capturedCodes: readonly string[] = [];
  private listener: KeyListener | null = null;

  captureKeys(codes: readonly string[], listener: KeyListener): Unsubscribe {
    this.capturedCodes = codes;
    this.listener = listener;
    return () => {
      this.capturedCodes = [];
      this.listener = null;
    };
  }

  pressKey(shortcut: string, character?: string): void {
    this.listener?.(createKeyEvent(true, shortcut, character));
  }

  releaseKey(shortcut: string): void {
    this.listener?.(createKeyEvent(false, shortcut));
  }

  tapKey(shortcut: string, character?: string): void {
    this.pressKey(shortcut, character);
    this.releaseKey(shortcut);
  }
}

function createKeyEvent(isDown: boolean, shortcut: string, character?: string): KeyEvent {
  const parts = shortcut.split('+');
  const code = parts[parts.length - 1];
  return {
    isDown,
    code,
    character: character ?? /^(?:Key|Digit)(.)$/.exec(code)?.[1].toLowerCase() ?? '',
    isPrimaryDown: parts.includes('Primary'),
    isAltDown: parts.includes('Alt'),
    isShiftDown: parts.includes('Shift'),
  };
}
