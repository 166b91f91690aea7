import type { HardwareKeyboard, KeyEvent } from '../../src/services/keyboard/HardwareKeyboard';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class BrowserHardwareKeyboard implements HardwareKeyboard {
  captureKeys(codes: readonly string[], listener: (event: KeyEvent) => void): Unsubscribe {
    function handleEvent(event: KeyboardEvent): void {
      const isDown = event.type === 'keydown';
      const isPrimaryDown = event.ctrlKey || event.metaKey;
      const isReload = isPrimaryDown && event.code === 'KeyR';
      if (isDown && (isReload || event.target instanceof HTMLInputElement)) return;
      if (codes.includes(event.code)) {
        event.preventDefault();
        event.stopPropagation();
      }
      if (event.repeat) return;
      listener({
        isDown,
        code: event.code,
        character: event.key,
        isPrimaryDown,
        isAltDown: event.altKey,
        isShiftDown: event.shiftKey,
      });
    }

    const controller = new AbortController();
    // The capture phase comes before a focused button can take Enter or Space.
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', handleEvent, options);
    window.addEventListener('keyup', handleEvent, options);
    return () => controller.abort();
  }
}
