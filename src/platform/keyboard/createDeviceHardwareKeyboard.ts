import { Platform } from 'react-native';

import { hardwareKeyboardModule } from '../../../modules/hardware-keyboard';
import type { HardwareKeyboard } from '../../services/keyboard/HardwareKeyboard';
import { CODE_BY_HID_USAGE, CODE_BY_LINUX_SCAN_CODE } from './keyCodes';

export function createDeviceHardwareKeyboard(): HardwareKeyboard {
  const codeByNativeCode = Platform.OS === 'ios' ? CODE_BY_HID_USAGE : CODE_BY_LINUX_SCAN_CODE;
  return {
    captureKeys(codes, listener) {
      const subscription = hardwareKeyboardModule.addListener(
        'onKey',
        ({ nativeCode, ...event }) => {
          const code = codeByNativeCode.get(nativeCode);
          if (code) listener({ ...event, code });
        },
      );
      const capturedEntries = [...codeByNativeCode].filter(([, code]) => codes.includes(code));
      hardwareKeyboardModule.startCapture(capturedEntries.map(([nativeCode]) => nativeCode));
      return () => {
        subscription.remove();
        hardwareKeyboardModule.stopCapture();
      };
    },
  };
}
