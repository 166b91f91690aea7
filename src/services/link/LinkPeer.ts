import { createNanoEvents } from 'nanoevents';
import { shallow } from 'zustand/vanilla/shallow';

import type { PcmAudio } from '../../core/common/PcmAudio';
import { getBpm, type Timeline } from '../../core/link/timeline';
import type { OutputChunk } from '../audio/playbackEvents';
import type { Unsubscribe } from '../Unsubscribe';
import { LinkConnection } from './LinkConnection';
import type { LinkHost } from './LinkHost';
import {
  type LinkSession,
  type LinkSessionEvents,
  type LinkSessionState,
  NO_AUDIO_CHANNELS,
} from './LinkSession';

/** The `LinkSession` that speaks Link's wire protocol on the sockets and clock of a `LinkHost`. */
export class LinkPeer implements LinkSession {
  readonly isSupported: boolean;

  private connection: LinkConnection | null = null;
  private emittedState: LinkSessionState | null = null;
  private emittedTimeline: Timeline | null = null;
  private readonly events = createNanoEvents<LinkSessionEvents>();
  private readonly host: LinkHost;

  constructor(host: LinkHost) {
    this.host = host;
    this.isSupported = host.isMulticastAllowed;
  }

  start(bpm: number): void {
    this.stop();
    this.connection = new LinkConnection(this.host, bpm, () => this.emitChanges());
    this.connection.publishChanges();
  }

  stop(): void {
    this.connection?.close();
    this.connection = null;
    this.emittedState = null;
  }

  getBeatAtTime(timeMs: number): number {
    return this.getConnection().node.getBeat(timeMs);
  }

  setBpm(bpm: number): void {
    const connection = this.getConnection();
    connection.node.setBpm(bpm, this.host.getTimeMs());
    connection.publishChanges();
  }

  alignPhase(beat: number, timeMs: number): void {
    const connection = this.getConnection();
    if (connection.peerCount > 0) return;
    connection.node.setPhase(beat, timeMs);
    connection.publishChanges();
  }

  setPlaying(isPlaying: boolean, timeMs: number): void {
    const connection = this.getConnection();
    connection.node.setPlaying(isPlaying, timeMs, this.host.getTimeMs());
    connection.publishChanges();
  }

  setAudioEnabled(isEnabled: boolean): void {
    const connection = this.getConnection();
    connection.setAudioEnabled(isEnabled);
    connection.publishChanges();
  }

  sendAudio(chunk: OutputChunk): void {
    this.getConnection().audio?.publisher.sendAudio(chunk);
  }

  receiveAudio(channelId: string, listener: (audio: PcmAudio) => void): Unsubscribe {
    const { audio } = this.getConnection();
    if (!audio) throw new Error('receiveAudio requires setAudioEnabled(true)');
    return audio.receiveAudio(channelId, listener);
  }

  addListener<Name extends keyof LinkSessionEvents>(
    eventName: Name,
    listener: LinkSessionEvents[Name],
  ): Unsubscribe {
    return this.events.on(eventName, listener);
  }

  private getConnection(): LinkConnection {
    if (!this.connection) throw new Error('LinkPeer is not started');
    return this.connection;
  }

  private emitChanges(): void {
    const { node, gateways, peerCount, audio } = this.getConnection();
    const state = {
      connectivity: gateways.getConnectivity(),
      peerCount,
      bpm: getBpm(node.timeline),
      audioChannels: audio?.channels ?? NO_AUDIO_CHANNELS,
    };
    if (!shallow(state, this.emittedState)) {
      this.emittedState = state;
      this.events.emit('state', state);
    }
    if (node.timeline !== this.emittedTimeline) {
      this.emittedTimeline = node.timeline;
      this.events.emit('timeline');
    }
    const startStop = node.takeDueStartStop(this.host.getTimeMs());
    if (startStop) this.events.emit('transport', startStop.isPlaying);
  }
}
