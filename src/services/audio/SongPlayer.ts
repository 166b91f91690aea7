import type { Module } from '../../core/mod-format/Module';
import { createMixer } from '../../core/playback/Mixer';
import { getVoiceScopePoints } from '../../core/playback/scope';
import { isAffectedByEdit, type Sequencer } from '../../core/playback/Sequencer';
import { createSongRenderer, getSongBeat } from '../../core/playback/SongRenderer';
import { MIN_REWIND_INTERVAL_MS, type PlaybackScheduler } from './PlaybackScheduler';
import type { RewindableStream } from './RewindableStream';
import { type SongControls, SongSource } from './SongSource';

type PlayingSong = Readonly<{
  stream: RewindableStream<SongSource>;
  source: SongSource;
  controls: SongControls;
}>;

export type SongEnd = Readonly<{ isInterrupted: boolean }>;

/** Plays one song at a time on the song stream. */
export class SongPlayer {
  private song: PlayingSong | null = null;

  /** `onEnd` runs when `F00` or the system has stopped the song. */
  constructor(
    private readonly scheduler: PlaybackScheduler,
    private readonly onEnd: (end: SongEnd) => void,
  ) {
    const { engine } = scheduler;
    engine.addListener('progress', () => {
      if (this.getAudibleSequencer()?.flow.isStopped) this.endSong({ isInterrupted: false });
    });
    engine.addListener('interruption', () => this.endSong({ isInterrupted: true }));
    // Another route has another latency, which moves every timestamp.
    engine.addListener('routeChange', () => this.requestRewind());
  }

  /** Replaces the playing song. Throws `AudioOutputError`. */
  playSong(sequencer: Sequencer, controls: SongControls): void {
    const { song: stream, sampleRate } = this.scheduler.startOutput();
    if (this.song) this.scheduler.events.emit('stop');
    else this.scheduler.engine.setBackgroundPlayback(true);

    const renderer = createSongRenderer(sequencer, createMixer(sampleRate, controls.sound));
    const source = new SongSource(renderer, controls);
    const startsInsideNote = sequencer.channels.some(({ voice }) => voice.isActive);
    this.song = { stream, source, controls };
    stream.replaceSource(source, startsInsideNote);
    this.scheduler.scheduleUpdate();
  }

  stopSong(): void {
    if (!this.song) return;
    this.song.stream.replaceSource(this.song.source.createFinishedSource(), false);
    this.song = null;
    this.scheduler.scheduleUpdate();
    this.scheduler.engine.setBackgroundPlayback(false);
    this.scheduler.events.emit('stop');
  }

  updateControls(changes: Partial<SongControls>): void {
    if (!this.song) return;
    Object.assign(this.song.controls, changes);
    this.requestRewind();
  }

  /** Renders the queue again only if the edit changes it. */
  updateModule(module: Module): void {
    if (!this.song) return;
    this.song.controls.module = module;
    const blocks = this.song.stream.getQueuedBlocks();
    if (blocks.some(({ after }) => isAffectedByEdit(after.renderer.sequencer, module))) {
      this.requestRewind();
    }
  }

  getEditAudibleTimeMs(): number | null {
    return this.song?.stream.getRewindTimeMs(MIN_REWIND_INTERVAL_MS) ?? null;
  }

  /** The sequencer's state after the tick that is audible at `timeMs`. */
  getAudibleSequencer(timeMs = this.scheduler.engine.getTimeMs()): Sequencer | null {
    const location = this.song?.stream.locateTime(timeMs);
    if (!location) return null;
    const { before, after, frameOffset } = location;
    return (frameOffset < before.renderer.framesUntilTick ? before : after).renderer.sequencer;
  }

  getScopePoints(pointCount: number): number[][] {
    const sequencer = this.getAudibleSequencer();
    if (!sequencer) return [];
    return sequencer.channels.map(({ voice }, channelIndex) =>
      this.song?.controls.mutedChannels[channelIndex]
        ? []
        : getVoiceScopePoints(voice, sequencer.samples, pointCount),
    );
  }

  getSongBeat(timeMs: number): number | null {
    const location = this.song?.stream.locateTime(timeMs);
    if (!location?.before.renderer.hasStarted) return null;
    return getSongBeat(location.before.renderer, location.frameOffset);
  }

  private requestRewind(): void {
    this.song?.stream.requestRewind(MIN_REWIND_INTERVAL_MS);
    this.scheduler.scheduleUpdate();
  }

  private endSong(end: SongEnd): void {
    if (!this.song) return;
    this.stopSong();
    this.onEnd(end);
  }
}
