import type { SystemService } from '../../services/system/SystemService';
import { BINDING_TABLES, type KeyboardLayout } from '../../store/keyboard/bindings';
import { getShortcutCode } from '../../store/keyboard/shortcuts';

/** A longer series, such as the ten digits, is shown by its first and last key. */
const MAX_LISTED_SHORTCUT_COUNT = 3;

const LABEL_BY_CODE: Record<string, string | undefined> = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  PageUp: 'Page Up',
  PageDown: 'Page Down',
  Escape: 'Esc',
  BracketLeft: '[',
  BracketRight: ']',
  Backquote: '`',
  Minus: '-',
  Equal: '=',
  AltRight: 'Right Alt',
  ControlRight: 'Right Ctrl',
  MetaRight: 'Right Cmd',
  ShiftRight: 'Right Shift',
};

/** `alternatives` has one list of key labels per binding of the command. */
export type ShortcutRow = { label: string; alternatives: string[][] };
type ShortcutGroup = { title: string; rows: ShortcutRow[] };

export function formatKeyCode(code: string): string {
  return LABEL_BY_CODE[code] ?? code.replace(/^(Key|Digit)/, '');
}

function formatShortcuts(shortcuts: string[], primaryLabel: string): string[] {
  const labels = shortcuts.map((shortcut) =>
    shortcut.replace('Primary', primaryLabel).split('+').map(formatKeyCode).join(' '),
  );
  if (labels.length <= MAX_LISTED_SHORTCUT_COUNT) return labels;
  const lastKey = formatKeyCode(getShortcutCode(shortcuts[shortcuts.length - 1]));
  return [`${labels[0]}–${lastKey}`];
}

export function getShortcutGroups(
  layout: KeyboardLayout,
  platform: SystemService['platform'],
): ShortcutGroup[] {
  // iPadOS keeps Command-H and Command-Q for itself, so the ProTracker layout names Control.
  const primaryLabel = platform === 'ios' && layout === 'tablet' ? 'Cmd' : 'Ctrl';
  return Object.entries(BINDING_TABLES[layout]).map(([title, bindings]) => {
    const commands = [...new Set(bindings.map(([command]) => command))];
    const rows = commands.map((command) => ({
      label: command.label,
      alternatives: bindings
        .filter(([boundCommand]) => boundCommand === command)
        .map(([, ...shortcuts]) => formatShortcuts(shortcuts, primaryLabel)),
    }));
    return { title, rows };
  });
}
