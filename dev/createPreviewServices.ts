import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../src/services/system/KeyValueStorage';
import { BrowserAudioEngine } from './browser/BrowserAudioEngine';
import { BrowserFileExchange } from './browser/BrowserFileExchange';
import { BrowserFileStorage } from './browser/BrowserFileStorage';
import { BrowserHardwareKeyboard } from './browser/BrowserHardwareKeyboard';
import { createFakeServices, type FakeServices } from './createFakeServices';

type BrowserServices = {
  keyValueStorage: KeyValueStorage;
  audioEngine: BrowserAudioEngine;
  fileStorage: BrowserFileStorage;
  fileExchange: BrowserFileExchange;
  hardwareKeyboard: BrowserHardwareKeyboard;
};

export type PreviewServices = Omit<FakeServices, keyof BrowserServices> & BrowserServices;

/** The fakes, plus the browser's audio output, storage, file dialogs and key events. */
export function createPreviewServices(): PreviewServices {
  return {
    ...createFakeServices(),
    keyValueStorage: AsyncStorage,
    audioEngine: new BrowserAudioEngine(),
    fileStorage: new BrowserFileStorage(),
    fileExchange: new BrowserFileExchange(),
    hardwareKeyboard: new BrowserHardwareKeyboard(),
  };
}
