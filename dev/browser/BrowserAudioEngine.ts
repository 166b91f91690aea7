import type { AudioClock, AudioStreamName } from '../../src/services/audio/AudioEngine';
import { FakeAudioEngine } from '../fakes/FakeAudioEngine';

type ScheduledWrite = {
  streamName: AudioStreamName;
  endFrameIndex: number;
  node: AudioBufferSourceNode;
};

/** Plays each write as a Web Audio buffer that starts on its exact frame. */
export class BrowserAudioEngine extends FakeAudioEngine {
  private context: AudioContext | null = null;
  private readonly scheduledWrites = new Set<ScheduledWrite>();

  override start(): number {
    const sampleRate = super.start();
    this.context = new AudioContext({ sampleRate });
    return sampleRate;
  }

  override stop(): void {
    super.stop();
    void this.context?.close();
    this.context = null;
    this.scheduledWrites.clear();
  }

  override writeFrames(
    streamName: AudioStreamName,
    startFrameIndex: number,
    left: Float32Array,
    right: Float32Array,
  ): boolean {
    const { context, sampleRate } = this;
    if (!context || !super.writeFrames(streamName, startFrameIndex, left, right)) return false;
    this.truncateStream(streamName, startFrameIndex);

    const buffer = new AudioBuffer({ numberOfChannels: 2, length: left.length, sampleRate });
    buffer.getChannelData(0).set(left);
    buffer.getChannelData(1).set(right);
    const node = new AudioBufferSourceNode(context, { buffer });
    const write = { streamName, endFrameIndex: startFrameIndex + left.length, node };
    node.onended = () => this.scheduledWrites.delete(write);
    node.connect(context.destination);
    node.start(startFrameIndex / sampleRate);
    this.scheduledWrites.add(write);
    return true;
  }

  override getClock(): AudioClock {
    const { context, sampleRate } = this;
    if (!context) return super.getClock();
    const readFrameIndex = Math.round(context.currentTime * sampleRate);
    // Both are 0 until the first buffer has been played.
    const { contextTime = 0, performanceTime } = context.getOutputTimestamp();
    return {
      readFrameIndex,
      bufferFrameCount: Math.ceil(context.baseLatency * sampleRate),
      anchorFrameIndex: Math.round(contextTime * sampleRate),
      anchorTimeMs: performanceTime || this.getTimeMs(),
    };
  }

  private truncateStream(streamName: AudioStreamName, frameIndex: number): void {
    for (const write of this.scheduledWrites) {
      if (write.streamName !== streamName || write.endFrameIndex <= frameIndex) continue;
      write.endFrameIndex = frameIndex;
      write.node.stop(frameIndex / this.sampleRate);
    }
  }
}
