import type { KeyEvent } from '../../services/keyboard/HardwareKeyboard';
import { BINDING_TABLES, type KeyboardLayout } from './bindings';
import type { KeyAction, ModuleTab } from './KeyCommand';

export type BoundAction = { action: KeyAction; isRepeating?: boolean };

export function isModifierCode(code: string): boolean {
  return /^(Shift|Control|Alt|Meta)(Left|Right)$/.test(code);
}

/** Returns the name that a binding table has for `event`, such as `Primary+Shift+KeyZ`. */
export function getEventShortcut(event: KeyEvent): string {
  if (isModifierCode(event.code)) return event.code;
  // A letter shortcut follows the letter on the key, so Undo is still Z on AZERTY and QWERTZ.
  const code = /^[a-z]$/i.test(event.character)
    ? `Key${event.character.toUpperCase()}`
    : event.code;
  return [
    event.isPrimaryDown && 'Primary',
    event.isAltDown && 'Alt',
    event.isShiftDown && 'Shift',
    code,
  ]
    .filter(Boolean)
    .join('+');
}

export function getShortcutCode(shortcut: string): string {
  return shortcut.slice(shortcut.lastIndexOf('+') + 1);
}

/** Returns the actions that `layout` offers on `tab`, by shortcut. */
export function getBoundActions(layout: KeyboardLayout, tab: ModuleTab): Map<string, BoundAction> {
  const entries = Object.values(BINDING_TABLES[layout])
    .flat()
    .filter(([command]) => tab === 'pattern' || command.isModuleWide)
    .flatMap(([{ actions, isRepeating }, ...shortcuts]) =>
      shortcuts.map(
        (shortcut, index) => [shortcut, { action: actions[index], isRepeating }] as const,
      ),
    );
  return new Map(entries);
}
