import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services/Services';
import { createDeviceAudioEngine } from './audio/createDeviceAudioEngine';
import { createDeviceAudioShare } from './audio/createDeviceAudioShare';
import { createDeviceMicrophone } from './audio/createDeviceMicrophone';
import { createDeviceHardwareKeyboard } from './keyboard/createDeviceHardwareKeyboard';
import { createDeviceLinkSession } from './link/createDeviceLinkSession';
import { createDeviceLocalNetwork } from './link/createDeviceLocalNetwork';
import { createDeviceMidiPort } from './midi/createDeviceMidiPort';
import { createDeviceRetroLink } from './retro/createDeviceRetroLink';
import { createDeviceCloudStorage } from './storage/createDeviceCloudStorage';
import { createDeviceFileExchange } from './storage/createDeviceFileExchange';
import { createDeviceFileStorage } from './storage/createDeviceFileStorage';
import { createDeviceSecretStorage } from './system/createDeviceSecretStorage';
import { createDeviceSystem } from './system/createDeviceSystem';
import { createDeviceTransferOut } from './transfer/createDeviceTransferOut';

export function createDeviceServices(): Services {
  const fileExchange = createDeviceFileExchange();
  return {
    system: createDeviceSystem(),
    keyValueStorage: AsyncStorage,
    secretStorage: createDeviceSecretStorage(),
    audioEngine: createDeviceAudioEngine(),
    audioShare: createDeviceAudioShare(),
    microphone: createDeviceMicrophone(),
    fileStorage: createDeviceFileStorage(),
    cloudStorage: createDeviceCloudStorage(),
    fileExchange,
    hardwareKeyboard: createDeviceHardwareKeyboard(),
    midiPort: createDeviceMidiPort(),
    linkSession: createDeviceLinkSession(),
    localNetwork: createDeviceLocalNetwork(),
    retroLink: createDeviceRetroLink(),
    transferOut: createDeviceTransferOut(fileExchange),
  };
}
