import { createNanoEvents } from 'nanoevents';

import { CodedError } from '../../core/common/CodedError';
import { createStereoFrames } from '../../core/playback/stereoFrames';
import { getFirstWritableFrameIndex, getFrameTimeMs } from './audioClock';
import { type AudioClock, type AudioEngine, STREAM_CAPACITY_FRAMES } from './AudioEngine';
import type { PlaybackEvents } from './playbackEvents';
import type { PreviewSource } from './PreviewSource';
import { RewindableStream } from './RewindableStream';
import type { SongSource } from './SongSource';

/** Continuous changes, such as a drag, would otherwise render the whole queue on each frame. */
export const MIN_REWIND_INTERVAL_MS = 100;

/** Starting the engine delays the first note, so it keeps running through short pauses. */
export const IDLE_TIMEOUT_MS = 30_000;

export class AudioOutputError extends CodedError<'refused' | 'reserved'> {}

/** The state of one run of the engine. */
type Output = {
  readonly sampleRate: number;
  readonly song: RewindableStream<SongSource>;
  readonly preview: RewindableStream<PreviewSource>;
  /** The first frame that the `output` event has not covered. */
  tapFrameIndex: number;
  lastWriteTimeMs: number;
};

/** Runs the engine while something sounds and keeps its song and preview streams filled. */
export class PlaybackScheduler {
  readonly events = createNanoEvents<PlaybackEvents>();
  /** Null while the engine is stopped. */
  output: Output | null = null;
  private isUpdateScheduled = false;
  private isMixingWithOtherApps = false;
  private readonly reservations = new Set<symbol>();

  constructor(readonly engine: AudioEngine) {
    engine.addListener('progress', () => this.handleProgress());
    engine.addListener('interruption', () => this.stopOutput());
  }

  /** Starts the engine unless it runs. Throws `AudioOutputError`. */
  startOutput(): Output {
    if (this.reservations.size > 0) throw new AudioOutputError('reserved', 'output is reserved');
    this.output ??= this.createOutput(this.startEngine());
    this.output.lastWriteTimeMs = this.engine.getTimeMs();
    return this.output;
  }

  /** Stops the engine and silences other apps until the returned function is called. */
  reserveOutput(): () => void {
    const reservation = Symbol();
    this.reservations.add(reservation);
    this.stopOutput();
    this.updateSessionMode();
    return () => {
      this.reservations.delete(reservation);
      this.updateSessionMode();
    };
  }

  setMixingWithOtherApps(isMixing: boolean): void {
    if (isMixing === this.isMixingWithOtherApps) return;
    this.isMixingWithOtherApps = isMixing;
    this.updateSessionMode();
  }

  /** Updates the streams once the current task has made all of its changes. */
  scheduleUpdate(): void {
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    // A timer would not fire while Android is in the background.
    void Promise.resolve().then(() => {
      this.isUpdateScheduled = false;
      this.updateStreams();
    });
  }

  updateStreams(): void {
    if (!this.output) return;
    const streams = [this.output.preview, this.output.song];
    for (const stream of streams) stream.rewindIfDue();
    const clock = this.engine.getClock();
    // The streams take turns, so that neither runs dry while the other fills.
    while (streams.filter((stream) => stream.appendBatch(clock)).length > 0) {
      this.output.lastWriteTimeMs = this.engine.getTimeMs();
    }
  }

  private updateSessionMode(): void {
    const sharedMode = this.isMixingWithOtherApps ? 'mixed' : 'standard';
    this.engine.setSessionMode(this.reservations.size > 0 ? 'exclusive' : sharedMode);
  }

  private stopOutput(): void {
    this.output = null;
    this.engine.stop();
  }

  private startEngine(): number {
    try {
      return this.engine.start();
    } catch (cause) {
      throw new AudioOutputError('refused', 'AudioEngine.start failed', { cause });
    }
  }

  private createOutput(sampleRate: number): Output {
    const song = new RewindableStream<SongSource>(this.engine, 'song', sampleRate, {
      onRewind: (timeMs) => this.events.emit('rewind', timeMs),
      onBlockQueued: ({ after }) => {
        for (const event of after.noteEvents) this.events.emit('note', event);
      },
    });
    const preview = new RewindableStream<PreviewSource>(this.engine, 'preview', sampleRate);
    return { sampleRate, song, preview, tapFrameIndex: 0, lastWriteTimeMs: 0 };
  }

  private handleProgress(): void {
    const { output } = this;
    if (!output) return;
    this.updateStreams();
    const clock = this.engine.getClock();
    this.emitOutput(output, clock);
    output.song.discardOldBlocks(clock);
    output.preview.discardOldBlocks(clock);
    if (this.engine.getTimeMs() - output.lastWriteTimeMs > IDLE_TIMEOUT_MS) this.stopOutput();
  }

  private emitOutput(output: Output, clock: AudioClock): void {
    const { sampleRate } = output;
    const endFrameIndex = getFirstWritableFrameIndex(clock);
    const startFrameIndex = Math.max(output.tapFrameIndex, endFrameIndex - STREAM_CAPACITY_FRAMES);
    if (endFrameIndex <= startFrameIndex) return;
    output.tapFrameIndex = endFrameIndex;
    if (!this.events.events.output?.length) return;

    const frames = createStereoFrames(endFrameIndex - startFrameIndex);
    output.song.mixInto(frames, startFrameIndex);
    output.preview.mixInto(frames, startFrameIndex);
    const timeMs = getFrameTimeMs(clock, sampleRate, startFrameIndex);
    this.events.emit('output', { timeMs, sampleRate, ...frames });
  }
}
