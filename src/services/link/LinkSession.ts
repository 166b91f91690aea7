import type { PcmAudio } from '../../core/common/PcmAudio';
import type { OutputChunk } from '../audio/playbackEvents';
import type { Unsubscribe } from '../Unsubscribe';

/** An audio stream that a peer offers. */
export type LinkAudioChannel = Readonly<{ id: string; name: string; peerName: string }>;

export const NO_AUDIO_CHANNELS: readonly LinkAudioChannel[] = [];

/** The widest kind of interface with open sockets. `loopback` reaches only apps on this device. */
export type Connectivity = 'none' | 'loopback' | 'network';

export type LinkSessionState = Readonly<{
  connectivity: Connectivity;
  peerCount: number;
  /** Rounded to two decimals. */
  bpm: number;
  /** Empty while audio is disabled. The array keeps its identity until its content changes. */
  audioChannels: readonly LinkAudioChannel[];
}>;

export type LinkSessionEvents = {
  /** Fires during `start` and after each change. */
  state: (state: LinkSessionState) => void;
  /** The tempo or the phase of `getBeatAtTime` has changed. */
  timeline: () => void;
  /** A peer has started or stopped. A start fires during the bar before it applies. */
  transport: (isPlaying: boolean) => void;
};

/**
 * This app's membership of a Link session. Every `timeMs` is on the clock of
 * `AudioEngine.getTimeMs`. Only `start`, `stop` and `addListener` may be called while stopped.
 */
export interface LinkSession {
  /** False in an iOS build without the multicast entitlement. */
  readonly isSupported: boolean;
  /** Founds a session at `bpm`, then joins any older session and adopts its tempo. */
  start(bpm: number): void;
  /** Does nothing while stopped. */
  stop(): void;
  getBeatAtTime(timeMs: number): number;
  /** Sets every peer's tempo, clamped to 20..999. */
  setBpm(bpm: number): void;
  /** Gives the session the bar phase of `beat` at `timeMs`. Does nothing while it has peers. */
  alignPhase(beat: number, timeMs: number): void;
  /** Starts or stops, from `timeMs` on, the peers that have start/stop sync enabled. */
  setPlaying(isPlaying: boolean, timeMs: number): void;
  /** Offers this app's output as a channel and lists the peers' channels. */
  setAudioEnabled(isEnabled: boolean): void;
  /** Sends `chunk` to the peers that have requested this app's channel. */
  sendAudio(chunk: OutputChunk): void;
  /** Delivers the channel's frames in order, about 50 ms a call, lost ones as silence. */
  receiveAudio(channelId: string, listener: (audio: PcmAudio) => void): Unsubscribe;
  addListener<Name extends keyof LinkSessionEvents>(
    eventName: Name,
    listener: LinkSessionEvents[Name],
  ): Unsubscribe;
}
