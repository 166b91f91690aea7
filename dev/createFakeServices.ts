import { FakeAudioEngine } from './fakes/FakeAudioEngine';
import { FakeAudioShare } from './fakes/FakeAudioShare';
import { FakeCloudStorage } from './fakes/FakeCloudStorage';
import { FakeFileExchange } from './fakes/FakeFileExchange';
import { FakeFileStorage } from './fakes/FakeFileStorage';
import { FakeHardwareKeyboard } from './fakes/FakeHardwareKeyboard';
import { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';
import { FakeLinkSession } from './fakes/FakeLinkSession';
import { FakeLocalNetwork } from './fakes/FakeLocalNetwork';
import { FakeMicrophone } from './fakes/FakeMicrophone';
import { FakeMidiPort } from './fakes/FakeMidiPort';
import { FakeRetroLink } from './fakes/FakeRetroLink';
import { FakeSystem } from './fakes/FakeSystem';
import { FakeTransferOut } from './fakes/FakeTransferOut';

export type FakeServices = {
  system: FakeSystem;
  keyValueStorage: FakeKeyValueStorage;
  secretStorage: FakeKeyValueStorage;
  audioEngine: FakeAudioEngine;
  audioShare: FakeAudioShare;
  microphone: FakeMicrophone;
  fileStorage: FakeFileStorage;
  cloudStorage: FakeCloudStorage;
  fileExchange: FakeFileExchange;
  hardwareKeyboard: FakeHardwareKeyboard;
  midiPort: FakeMidiPort;
  linkSession: FakeLinkSession;
  localNetwork: FakeLocalNetwork;
  retroLink: FakeRetroLink;
  transferOut: FakeTransferOut;
};

/** In-memory services that run under Jest and in the browser. */
export function createFakeServices(): FakeServices {
  return {
    system: new FakeSystem(),
    keyValueStorage: new FakeKeyValueStorage(),
    secretStorage: new FakeKeyValueStorage(),
    audioEngine: new FakeAudioEngine(),
    audioShare: new FakeAudioShare(),
    microphone: new FakeMicrophone(),
    fileStorage: new FakeFileStorage(),
    cloudStorage: new FakeCloudStorage(),
    fileExchange: new FakeFileExchange(),
    hardwareKeyboard: new FakeHardwareKeyboard(),
    midiPort: new FakeMidiPort(),
    linkSession: new FakeLinkSession(),
    localNetwork: new FakeLocalNetwork(),
    retroLink: new FakeRetroLink(),
    transferOut: new FakeTransferOut(),
  };
}
