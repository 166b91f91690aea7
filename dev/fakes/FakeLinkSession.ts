import { createNanoEvents } from 'nanoevents';

import type { PcmAudio } from '../../src/core/common/PcmAudio';
import {
  changePhase,
  changeTempo,
  createTimeline,
  getBeat,
  getBpm,
} from '../../src/core/link/timeline';
import {
  type LinkSession,
  type LinkSessionEvents,
  type LinkSessionState,
  NO_AUDIO_CHANNELS,
} from '../../src/services/link/LinkSession';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

const CHUNK_DURATION_MS = 50;

/** 11 cycles of 220 Hz, so that repetitions join without a click. */
const TONE_CHUNK: PcmAudio = {
  sampleRate: 48_000,
  channelData: [
    new Float32Array(2400).map((_, index) => 0.5 * Math.sin((2 * Math.PI * 220 * index) / 48_000)),
  ],
};

/** A session with scripted peers, on `performance.now()`. Each audio channel carries a tone. */
export class FakeLinkSession implements LinkSession {
  isSupported = true;
  isStarted = false;
  isAudioEnabled = false;

  private timeline = createTimeline(120);
  private remoteState: LinkSessionState = {
    connectivity: 'network',
    peerCount: 0,
    bpm: 120,
    audioChannels: NO_AUDIO_CHANNELS,
  };
  private readonly events = createNanoEvents<LinkSessionEvents>();

  start(bpm: number): void {
    this.isStarted = true;
    this.timeline = createTimeline(this.remoteState.peerCount > 0 ? this.remoteState.bpm : bpm);
    this.emitState();
  }

  stop(): void {
    this.isStarted = false;
    this.isAudioEnabled = false;
  }

  getBeatAtTime(timeMs: number): number {
    return getBeat(this.timeline, timeMs * 1000);
  }

  setBpm(bpm: number): void {
    if (bpm === this.getBpm()) return;
    this.timeline = changeTempo(this.timeline, bpm, performance.now() * 1000);
    this.emitState();
    this.events.emit('timeline');
  }

  alignPhase(beat: number, timeMs: number): void {
    if (this.remoteState.peerCount > 0) return;
    this.timeline = changePhase(this.timeline, beat, timeMs * 1000);
  }

  setPlaying(): void {}

  setAudioEnabled(isEnabled: boolean): void {
    this.isAudioEnabled = isEnabled;
    this.emitState();
  }

  sendAudio(): void {}

  receiveAudio(_channelId: string, listener: (audio: PcmAudio) => void): Unsubscribe {
    const timer = setInterval(() => listener(TONE_CHUNK), CHUNK_DURATION_MS);
    return () => clearInterval(timer);
  }

  addListener<Name extends keyof LinkSessionEvents>(
    eventName: Name,
    listener: LinkSessionEvents[Name],
  ): Unsubscribe {
    return this.events.on(eventName, listener);
  }

  getBpm(): number {
    return getBpm(this.timeline);
  }

  /** Scripts the network, before or after `start`. `connectivity: 'none'` refuses every socket. */
  setRemoteState(changes: Partial<LinkSessionState>): void {
    this.remoteState = { ...this.remoteState, ...changes };
    this.emitState();
    if (changes.bpm !== undefined) this.setBpm(changes.bpm);
  }

  setRemotePlaying(isPlaying: boolean): void {
    this.events.emit('transport', isPlaying);
  }

  private emitState(): void {
    if (!this.isStarted) return;
    const audioChannels = this.isAudioEnabled ? this.remoteState.audioChannels : NO_AUDIO_CHANNELS;
    this.events.emit('state', { ...this.remoteState, bpm: this.getBpm(), audioChannels });
  }
}
