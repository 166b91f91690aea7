import { Platform } from 'react-native';

import { hardwareKeyboardModule } from '../../../modules/hardware-keyboard';
import { NOTE_KEY_CODES } from '../../store/keyboard/noteKeys';
import { getBoundActions, getShortcutCode } from '../../store/keyboard/shortcuts';
import { createDeviceHardwareKeyboard } from './createDeviceHardwareKeyboard';

jest.mock('../../../modules/hardware-keyboard', () => ({
  hardwareKeyboardModule: {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    startCapture: jest.fn(),
    stopCapture: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', { KeyZ: 0x1d, BracketRight: 0x30, F10: 0x43, ArrowUp: 0x52, AltRight: 0xe6 }],
  ['android', { KeyZ: 44, BracketRight: 27, F10: 68, ArrowUp: 103, AltRight: 100 }],
])('on %s', (platform, nativeCodeByCode) => {
  function captureKeys(codes) {
    jest.replaceProperty(Platform, 'OS', platform);
    const listener = jest.fn();
    createDeviceHardwareKeyboard().captureKeys(codes, listener);
    return { listener, emitKey: hardwareKeyboardModule.addListener.mock.calls[0][1] };
  }

  test.each(Object.entries(nativeCodeByCode))('%s is native code %i', (code, nativeCode) => {
    const { listener, emitKey } = captureKeys([]);
    emitKey({ nativeCode, isDown: false });
    expect(listener).toHaveBeenCalledWith({ code, isDown: false });
  });

  test('a key without a name is ignored', () => {
    const { listener, emitKey } = captureKeys([]);
    emitKey({ nativeCode: 0, isDown: true });
    expect(listener).not.toHaveBeenCalled();
  });

  test.each(['tablet', 'protracker'])('every key of the %s layout can be captured', (layout) => {
    const shortcuts = [...getBoundActions(layout, 'pattern').keys()];
    const codes = [...new Set([...NOTE_KEY_CODES, ...shortcuts.map(getShortcutCode)])];
    captureKeys(codes);
    expect(hardwareKeyboardModule.startCapture.mock.calls[0][0]).toHaveLength(codes.length);
  });
});

test('ending the capture gives the keys back to the system', () => {
  const stopCapture = createDeviceHardwareKeyboard().captureKeys(['Tab'], jest.fn());
  stopCapture();
  expect(hardwareKeyboardModule.stopCapture).toHaveBeenCalled();
  expect(hardwareKeyboardModule.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
