import { encodeStereoSamples, MAX_BUFFER_FRAME_COUNT } from '../../core/link/audioBuffer';
import { encodeAudioMessage } from '../../core/link/audioProtocol';
import { ExpiringMap } from '../../core/link/ExpiringMap';
import { createRandomId } from '../../core/link/LinkId';
import type { OutputChunk } from '../audio/playbackEvents';
import type { Route } from './GatewaySet';
import type { PeerContext } from './PeerContext';

const MAX_SUBSCRIBER_COUNT = 16;

/** Streams this app's channel to the peers that request it. */
export class AudioPublisher {
  readonly channel = { id: createRandomId(), name: 'Main' };
  /** By node id. */
  readonly subscribers = new ExpiringMap<Route>(MAX_SUBSCRIBER_COUNT);
  private nextSequenceNumber = 1;
  private readonly context: PeerContext;

  constructor(context: PeerContext) {
    this.context = context;
  }

  sendAudio(output: OutputChunk): void {
    const routes = this.subscribers.getValues();
    if (routes.length === 0) return;
    for (let start = 0; start < output.left.length; start += MAX_BUFFER_FRAME_COUNT) {
      const bytes = this.encodeNextBuffer(output, start);
      for (const route of routes) this.context.gateways.sendUnicast(bytes, route);
    }
  }

  private encodeNextBuffer(output: OutputChunk, start: number): Uint8Array {
    const { node } = this.context;
    const { timeMs, sampleRate, left, right } = output;
    const end = Math.min(start + MAX_BUFFER_FRAME_COUNT, left.length);
    const chunk = {
      sequenceNumber: this.nextSequenceNumber++,
      frameCount: end - start,
      microbeats: node.getMicrobeats(timeMs + (start * 1000) / sampleRate),
      beatDurationUs: node.timeline.beatDurationUs,
    };
    return encodeAudioMessage({
      type: 'audioBuffer',
      nodeId: node.nodeId,
      buffer: {
        channelId: this.channel.id,
        sessionId: node.sessionId,
        chunks: [chunk],
        sampleRate,
        channelCount: 2,
        sampleBytes: encodeStereoSamples(left.subarray(start, end), right.subarray(start, end)),
      },
    });
  }
}
