/** Each entry is a first native code and the W3C names of the consecutive codes from there. */
type CodeRuns = readonly (readonly [number, string])[];

/** USB HID usage page 7, which `UIKey.keyCode` reports. */
const HID_USAGE_RUNS: CodeRuns = [
  [0x04, 'KeyA KeyB KeyC KeyD KeyE KeyF KeyG KeyH KeyI KeyJ KeyK KeyL KeyM'],
  [0x11, 'KeyN KeyO KeyP KeyQ KeyR KeyS KeyT KeyU KeyV KeyW KeyX KeyY KeyZ'],
  [0x1e, 'Digit1 Digit2 Digit3 Digit4 Digit5 Digit6 Digit7 Digit8 Digit9 Digit0'],
  [0x28, 'Enter Escape Backspace Tab Space Minus Equal BracketLeft BracketRight Backslash'],
  [0x33, 'Semicolon Quote Backquote Comma Period Slash CapsLock'],
  [0x3a, 'F1 F2 F3 F4 F5 F6 F7 F8 F9 F10 F11 F12'],
  [0x49, 'Insert Home PageUp Delete End PageDown ArrowRight ArrowLeft ArrowDown ArrowUp'],
  [0xe0, 'ControlLeft ShiftLeft AltLeft MetaLeft ControlRight ShiftRight AltRight MetaRight'],
  [0x59, 'Numpad1 Numpad2 Numpad3 Numpad4 Numpad5 Numpad6 Numpad7 Numpad8 Numpad9 Numpad0'],
];

/** Linux input event codes, which Android's `KeyEvent.getScanCode` reports. */
const LINUX_SCAN_CODE_RUNS: CodeRuns = [
  [1, 'Escape Digit1 Digit2 Digit3 Digit4 Digit5 Digit6 Digit7 Digit8 Digit9 Digit0 Minus Equal'],
  [14, 'Backspace Tab KeyQ KeyW KeyE KeyR KeyT KeyY KeyU KeyI KeyO KeyP BracketLeft BracketRight'],
  [28, 'Enter ControlLeft KeyA KeyS KeyD KeyF KeyG KeyH KeyJ KeyK KeyL Semicolon Quote Backquote'],
  [42, 'ShiftLeft Backslash KeyZ KeyX KeyC KeyV KeyB KeyN KeyM Comma Period Slash ShiftRight'],
  [56, 'AltLeft Space CapsLock F1 F2 F3 F4 F5 F6 F7 F8 F9 F10'],
  [71, 'Numpad7 Numpad8 Numpad9'],
  [75, 'Numpad4 Numpad5 Numpad6'],
  [79, 'Numpad1 Numpad2 Numpad3 Numpad0'],
  [87, 'F11 F12'],
  [97, 'ControlRight'],
  [100, 'AltRight'],
  [102, 'Home ArrowUp PageUp ArrowLeft ArrowRight End ArrowDown PageDown Insert Delete'],
  [125, 'MetaLeft MetaRight'],
];

function expandRuns(runs: CodeRuns): ReadonlyMap<number, string> {
  return new Map(
    runs.flatMap(([firstNativeCode, codes]) =>
      codes.split(' ').map((code, index) => [firstNativeCode + index, code] as const),
    ),
  );
}

export const CODE_BY_HID_USAGE = expandRuns(HID_USAGE_RUNS);
export const CODE_BY_LINUX_SCAN_CODE = expandRuns(LINUX_SCAN_CODE_RUNS);
