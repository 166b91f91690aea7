import type { KeyEvent } from '../../services/keyboard/HardwareKeyboard';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { KeyboardLayout } from './bindings';
import type { KeyboardStores, ModuleTab } from './KeyCommand';
import { getKeyNote, NOTE_KEY_CODES } from './noteKeys';
import {
  type BoundAction,
  getBoundActions,
  getEventShortcut,
  getShortcutCode,
  isModifierCode,
} from './shortcuts';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 50;

type Options = {
  services: Pick<Services, 'hardwareKeyboard' | 'system'>;
  stores: KeyboardStores;
  layout: KeyboardLayout;
  /** Null while another screen covers the module's tabs; only the note keys work then. */
  tab: ModuleTab | null;
};

/** Turns key events into shortcuts, digits and notes until the returned function is called. */
export function connectKeyboard({ services, stores, layout, tab }: Options): Unsubscribe {
  const boundActions = tab ? getBoundActions(layout, tab) : new Map<string, BoundAction>();
  const noteByHeldCode = new Map<string, number>();
  let repeat: { code: string; timeout: ReturnType<typeof setTimeout> } | null = null;

  function scheduleRepeat(code: string, runAction: () => void, delayMs: number): void {
    const timeout = setTimeout(() => {
      scheduleRepeat(code, runAction, REPEAT_INTERVAL_MS);
      runAction();
    }, delayMs);
    repeat = { code, timeout };
  }

  function stopRepeat(): void {
    if (repeat) clearTimeout(repeat.timeout);
    repeat = null;
  }

  function pressNoteKey(code: string): void {
    const note = getKeyNote(code, stores.editor.getState().octave);
    if (note === undefined) return;
    noteByHeldCode.set(code, note);
    stores.noteInput.getState().pressNote(note);
  }

  function releaseNoteKey(code: string): void {
    const note = noteByHeldCode.get(code);
    if (note === undefined) return;
    noteByHeldCode.delete(code);
    stores.noteInput.getState().releaseNote(note);
  }

  function handleKeyDown(event: KeyEvent): void {
    stopRepeat();
    const boundAction = boundActions.get(getEventShortcut(event));
    if (tab && boundAction) {
      const runAction = (): void => boundAction.action(stores.editor.getState(), stores, tab);
      if (boundAction.isRepeating) scheduleRepeat(event.code, runAction, REPEAT_DELAY_MS);
      runAction();
      return;
    }
    if (event.isPrimaryDown || event.isAltDown) return;

    const { cursor, isRecording, enterDigit } = stores.editor.getState();
    const isDigitEntry = tab === 'pattern' && isRecording && cursor.field !== 'note';
    if (!isDigitEntry) pressNoteKey(event.code);
    else if (/^[0-9a-f]$/i.test(event.character)) enterDigit(parseInt(event.character, 16), 'down');
  }

  function handleKeyUp({ code }: KeyEvent): void {
    // Apple systems can omit the key-up of a key that is released while Command is held.
    if (code === repeat?.code || isModifierCode(code)) stopRepeat();
    releaseNoteKey(code);
  }

  function releaseAllKeys(): void {
    stopRepeat();
    for (const code of noteByHeldCode.keys()) releaseNoteKey(code);
  }

  const codes = [...NOTE_KEY_CODES, ...[...boundActions.keys()].map(getShortcutCode)];
  const stopCapture = services.hardwareKeyboard.captureKeys(codes, (event) =>
    event.isDown ? handleKeyDown(event) : handleKeyUp(event),
  );
  const removeForegroundListener = services.system.addForegroundListener(releaseAllKeys);

  return () => {
    stopCapture();
    removeForegroundListener();
    releaseAllKeys();
  };
}
