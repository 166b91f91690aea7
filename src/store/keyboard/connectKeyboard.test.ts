import { FakeHardwareKeyboard } from '../../../dev/fakes/FakeHardwareKeyboard';
import { FakeSystem } from '../../../dev/fakes/FakeSystem';
import { createEditorStores } from '../../../test/support/createEditorStores';
import { BINDING_TABLES } from './bindings';
import { connectKeyboard } from './connectKeyboard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createKeyboardEditor({ layout = 'tablet', tab = 'pattern', rows = {} } = {}) {
  const harness = createEditorStores({ patterns: [rows] });
  const { pressNote: onNoteOn, releaseNote: onNoteOff } = harness.editor;
  harness.stores.noteInput.getState().addNoteHandler({ onNoteOn, onNoteOff });
  const [keyboard, system] = [new FakeHardwareKeyboard(), new FakeSystem()];
  const services = { hardwareKeyboard: keyboard, system };
  const disconnectKeyboard = connectKeyboard({ services, stores: harness.stores, layout, tab });
  const typeKeys = (shortcuts) =>
    shortcuts.split(' ').forEach((shortcut) => keyboard.tapKey(shortcut));
  return { ...harness, keyboard, system, disconnectKeyboard, typeKeys };
}

describe.each(['tablet', 'protracker'])('the %s layout', (layout) => {
  const bindings = Object.values(BINDING_TABLES[layout]).flat();

  test('has one shortcut per action', () => {
    expect(
      bindings.filter(([command, ...shortcuts]) => shortcuts.length !== command.actions.length),
    ).toEqual([]);
  });

  test('binds no shortcut twice', () => {
    const shortcuts = bindings.flatMap((binding) => binding.slice(1));
    expect(shortcuts).toEqual([...new Set(shortcuts)]);
  });
});

describe('note keys', () => {
  test('the lower row starts at C-2 and the upper row at C-3', () => {
    const { typeKeys, getRows } = createKeyboardEditor();
    typeKeys('KeyZ KeyS KeyQ KeyU');
    expect(getRows()).toEqual({ 0: 'C-2 01', 1: 'C#2 01', 2: 'C-3 01', 3: 'B-3 01' });
  });

  test('move down an octave with the octave shortcut', () => {
    const { typeKeys, getRows } = createKeyboardEditor();
    typeKeys('Primary+BracketLeft KeyZ BracketRight');
    expect(getRows()).toEqual({ 0: 'C-1 01', 1: 'G-3 01' });
  });

  test('above B-3 are ignored', () => {
    const { typeKeys, getRows } = createKeyboardEditor();
    typeKeys('KeyI');
    expect(getRows()).toEqual({});
  });

  test('preview instead of entering a digit while Record is off', () => {
    const { editor, keyboard, getRows, getPreviewCount } = createKeyboardEditor();
    editor.setRecording(false);
    editor.setCursor({ field: 'effect' });
    keyboard.pressKey('KeyC');
    expect(getRows()).toEqual({});
    expect(getPreviewCount()).toBe(1);
  });

  test('do not repeat', () => {
    const { keyboard, getRows } = createKeyboardEditor();
    keyboard.pressKey('KeyZ');
    jest.advanceTimersByTime(500);
    expect(getRows()).toEqual({ 0: 'C-2 01' });
  });

  test('are released when the app leaves the foreground', () => {
    const { keyboard, system, getPreviewCount } = createKeyboardEditor();
    keyboard.pressKey('KeyZ');
    system.setForeground(false);
    expect(getPreviewCount()).toBe(0);
  });
});

describe('on AZERTY', () => {
  test('notes follow the physical key', () => {
    const { keyboard, getRows } = createKeyboardEditor();
    keyboard.tapKey('KeyZ', 'w');
    expect(getRows()).toEqual({ 0: 'C-2 01' });
  });

  test('digits follow the typed character and move down', () => {
    const { editor, keyboard, getRows } = createKeyboardEditor();
    editor.setCursor({ field: 'effect' });
    keyboard.tapKey('KeyQ', 'a');
    keyboard.tapKey('Shift+Digit4', '4');
    expect(getRows()).toEqual({ 0: '--- -- A00', 1: '--- -- 400' });
  });

  test('Undo follows the letter Z', () => {
    const { keyboard, getRows } = createKeyboardEditor();
    keyboard.tapKey('KeyZ', 'w');
    keyboard.tapKey('Primary+KeyW', 'z');
    expect(getRows()).toEqual({});
  });
});

test.each([
  ['its release', ({ keyboard }) => keyboard.releaseKey('ArrowDown')],
  ['disconnecting', ({ disconnectKeyboard }) => disconnectKeyboard()],
])('a navigation key repeats until %s', (_, endRepeat) => {
  const harness = createKeyboardEditor();
  harness.keyboard.pressKey('ArrowDown');
  jest.advanceTimersByTime(420);
  endRepeat(harness);
  jest.advanceTimersByTime(500);
  expect(harness.getState().cursor.rowIndex).toBe(4);
});

test('Space stops playback first and switches Record only while stopped', () => {
  const { stores, typeKeys, getState } = createKeyboardEditor();
  typeKeys('Enter Space');
  expect([stores.playback.getState().status, getState().isRecording]).toEqual(['stopped', true]);
  typeKeys('Space');
  expect(getState().isRecording).toBe(false);
});

test.each(['order', 'samples', null])('pattern shortcuts do nothing on tab %s', (tab) => {
  const { typeKeys, getRows } = createKeyboardEditor({ tab, rows: { 0: 'C-3' } });
  typeKeys('Backspace');
  expect(getRows()).toEqual({ 0: 'C-3' });
});

test.each([
  ['tablet', 'a block', 'Shift+ArrowDown Primary+KeyC Tab ArrowUp Primary+KeyV'],
  ['tablet', 'a track', 'Primary+KeyA Primary+KeyC Tab Primary+KeyV'],
  [
    'tablet',
    'over a selected track',
    'Primary+KeyA Primary+KeyC Tab End Primary+KeyA Primary+KeyV',
  ],
  ['protracker', 'a block', 'Primary+KeyB ArrowDown Primary+KeyC Tab F6 Primary+KeyP'],
  ['protracker', 'a track from any row', 'F8 Shift+F4 Tab Shift+F5'],
])('the %s layout copies %s', (layout, _, shortcuts) => {
  const { typeKeys, getRows } = createKeyboardEditor({ layout, rows: { 0: 'C-3', 1: 'D-3' } });
  typeKeys(shortcuts);
  expect(getRows()).toEqual({ 0: 'C-3 | C-3', 1: 'D-3 | D-3' });
});

test('Right Alt alone plays the song in the ProTracker layout', () => {
  const { stores, typeKeys } = createKeyboardEditor({ layout: 'protracker' });
  typeKeys('Alt+AltRight');
  expect(stores.playback.getState()).toMatchObject({ status: 'playing', mode: 'song' });
});
