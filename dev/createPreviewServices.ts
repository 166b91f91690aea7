import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../src/services/system/KeyValueStorage';
import { BrowserAudioEngine } from './browser/BrowserAudioEngine';
import { BrowserFileExchange } from './browser/BrowserFileExchange';
import { BrowserFileStorage } from './browser/BrowserFileStorage';
import { BrowserHardwareKeyboard } from './browser/BrowserHardwareKeyboard';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { FakeCloudStorage } from './fakes/FakeCloudStorage';

type BrowserServices = {
  keyValueStorage: KeyValueStorage;
  audioEngine: BrowserAudioEngine;
  fileStorage: BrowserFileStorage;
  fileExchange: BrowserFileExchange;
  hardwareKeyboard: BrowserHardwareKeyboard;
};

export type PreviewServices = Omit<FakeServices, keyof BrowserServices> & BrowserServices;

/** The fakes, plus the browser's audio output, storage, file dialogs and key events. */
export async function createPreviewServices(): Promise<PreviewServices> {
  const fileStorage = new BrowserFileStorage();
  await fileStorage.loadFiles();
  return {
    ...createFakeServices(),
    keyValueStorage: AsyncStorage,
    audioEngine: new BrowserAudioEngine(),
    fileStorage,
    cloudStorage: new FakeCloudStorage(fileStorage),
    fileExchange: new BrowserFileExchange(),
    hardwareKeyboard: new BrowserHardwareKeyboard(),
  };
}
