import { createNanoEvents } from 'nanoevents';

import { clampNumber } from '../../src/core/common/numbers';
import type { PcmAudio } from '../../src/core/common/PcmAudio';
import {
  type AudioClock,
  type AudioEngine,
  type AudioEngineEvents,
  type AudioSessionMode,
  type AudioStreamName,
  type OutputRoute,
  PROGRESS_INTERVAL_MS,
  STREAM_CAPACITY_FRAMES,
} from '../../src/services/audio/AudioEngine';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

type Write = { streamName: AudioStreamName; startFrameIndex: number; channelData: Float32Array[] };

/** A silent device that reads whole buffers on `performance.now()`, which fake timers control. */
export class FakeAudioEngine implements AudioEngine {
  sampleRate = 48_000;
  bufferFrameCount = 240;
  outputLatencyMs = 0;
  /** How much faster the device's sample clock runs than `getTimeMs`, in parts per million. */
  clockDriftPpm = 0;
  outputVolume = 1;
  /** Makes `start` throw. */
  isRefusing = false;
  /** Keeps the written frames for `getCapturedOutput`. */
  isCapturing = false;

  isRunning = false;
  isBackgroundPlaybackEnabled = false;
  sessionMode: AudioSessionMode = 'standard';

  private outputRoute: OutputRoute = 'wired';
  private startTimeMs = 0;
  private stopTimeMs = 0;
  private writes: Write[] = [];
  private stopProgressTimer?: () => void;
  private readonly events = createNanoEvents<AudioEngineEvents>();

  start(): number {
    if (this.isRefusing) throw new Error('audio output was refused');
    this.stop();
    this.isRunning = true;
    this.startTimeMs = this.getTimeMs();
    this.writes = [];
    this.stopProgressTimer = this.startProgressTimer();
    return this.sampleRate;
  }

  stop(): void {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.stopTimeMs = this.getTimeMs();
    this.stopProgressTimer?.();
  }

  writeFrames(
    streamName: AudioStreamName,
    startFrameIndex: number,
    left: Float32Array,
    right: Float32Array,
  ): boolean {
    const leadFrameCount = startFrameIndex - this.getClock().readFrameIndex;
    const isAccepted =
      this.isRunning &&
      leadFrameCount >= this.bufferFrameCount &&
      leadFrameCount + left.length <= STREAM_CAPACITY_FRAMES;
    if (isAccepted && this.isCapturing) {
      this.writes.push({ streamName, startFrameIndex, channelData: [left.slice(), right.slice()] });
    }
    return isAccepted;
  }

  getClock(): AudioClock {
    const { bufferFrameCount } = this;
    const elapsedMs = (this.isRunning ? this.getTimeMs() : this.stopTimeMs) - this.startTimeMs;
    const bufferCount = Math.ceil((elapsedMs * this.getFramesPerMs()) / bufferFrameCount);
    const readFrameIndex = bufferCount * bufferFrameCount;
    return {
      readFrameIndex,
      bufferFrameCount,
      anchorFrameIndex: readFrameIndex,
      anchorTimeMs: this.getFrameTimeMs(readFrameIndex),
    };
  }

  getTimeMs(): number {
    return performance.now();
  }

  getOutputVolume(): number {
    return this.outputVolume;
  }

  getOutputRoute(): OutputRoute {
    return this.outputRoute;
  }

  setSessionMode(mode: AudioSessionMode): void {
    this.sessionMode = mode;
  }

  setBackgroundPlayback(isEnabled: boolean): void {
    this.isBackgroundPlaybackEnabled = isEnabled;
  }

  addListener<Name extends keyof AudioEngineEvents>(
    eventName: Name,
    listener: AudioEngineEvents[Name],
  ): Unsubscribe {
    return this.events.on(eventName, listener);
  }

  emitProgress(): void {
    this.events.emit('progress');
  }

  interruptOutput(): void {
    this.stop();
    this.events.emit('interruption');
  }

  setOutputRoute(route: OutputRoute): void {
    this.outputRoute = route;
    this.events.emit('routeChange', route);
  }

  /** The true audible time of a frame, with latency and drift. */
  getFrameTimeMs(frameIndex: number): number {
    return this.startTimeMs + this.outputLatencyMs + frameIndex / this.getFramesPerMs();
  }

  /** The frames that the device has read since the last `start`. Needs `isCapturing`. */
  getCapturedOutput(): PcmAudio {
    const channelData = [0, 1].map((side) => {
      const preview = this.replayWrites('preview', side);
      return this.replayWrites('song', side).map((value, index) =>
        clampNumber(value + preview[index], -1, 1),
      );
    });
    return { sampleRate: this.sampleRate, channelData };
  }

  protected startProgressTimer(): () => void {
    const timer = setInterval(() => this.emitProgress(), PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  private replayWrites(name: AudioStreamName, side: number): Float32Array {
    const { readFrameIndex } = this.getClock();
    const frames = new Float32Array(readFrameIndex + STREAM_CAPACITY_FRAMES);
    let endFrameIndex = 0;
    for (const { streamName, startFrameIndex, channelData } of this.writes) {
      if (streamName !== name) continue;
      frames.fill(0, startFrameIndex, endFrameIndex).set(channelData[side], startFrameIndex);
      endFrameIndex = startFrameIndex + channelData[side].length;
    }
    return frames.subarray(0, readFrameIndex);
  }

  private getFramesPerMs(): number {
    return (this.sampleRate / 1000) * (1 + this.clockDriftPpm / 1e6);
  }
}
