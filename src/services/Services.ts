import type { AudioEngine } from './audio/AudioEngine';
import type { AudioShare } from './audio/AudioShare';
import type { Microphone } from './audio/Microphone';
import type { HardwareKeyboard } from './keyboard/HardwareKeyboard';
import type { LinkSession } from './link/LinkSession';
import type { LocalNetwork } from './link/LocalNetwork';
import type { MidiPort } from './midi/MidiPort';
import type { RetroLink } from './retro/RetroLink';
import type { CloudStorage } from './storage/CloudStorage';
import type { FileExchange } from './storage/FileExchange';
import type { FileStorage } from './storage/FileStorage';
import type { KeyValueStorage } from './system/KeyValueStorage';
import type { SystemService } from './system/SystemService';
import type { TransferOut } from './transfer/TransferOut';

/** Everything that the app needs from the device. The entry point hands it to `App`. */
export type Services = {
  system: SystemService;
  keyValueStorage: KeyValueStorage;
  secretStorage: KeyValueStorage;
  audioEngine: AudioEngine;
  audioShare: AudioShare;
  microphone: Microphone;
  fileStorage: FileStorage;
  cloudStorage: CloudStorage;
  fileExchange: FileExchange;
  hardwareKeyboard: HardwareKeyboard;
  midiPort: MidiPort;
  linkSession: LinkSession;
  localNetwork: LocalNetwork;
  retroLink: RetroLink;
  transferOut: TransferOut;
};
