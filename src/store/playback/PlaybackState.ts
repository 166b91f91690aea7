import type { Module, Sample } from '../../core/mod-format/Module';
import type { PlaybackPosition } from '../../core/playback/PlaybackPosition';
import type { BeatTimeline, PlaybackEvents } from '../../services/audio/playbackEvents';
import type { PreviewNote } from '../../services/audio/PreviewSource';
import type { Unsubscribe } from '../../services/Unsubscribe';

export type PreviewRequest = Omit<PreviewNote, 'sample'> & {
  /** A slot of the open document, 1..31, whose edits are heard without a restart, or a value. */
  readonly sample: number | Sample;
};

export type PlaybackState = {
  status: 'stopped' | 'playing' | 'paused';
  /** The song was stopped by the system, by `reserveOutput` or by opening another module. */
  isInterrupted: boolean;
  mode: 'song' | 'pattern';
  /** The module that is playing or paused, which need not be the open one; null when stopped. */
  moduleId: string | null;
  /** 8 entries, for the open document. Opening another module unmutes them. */
  mutedChannels: readonly boolean[];
  /** Clicks on every fourth row while the open document plays. */
  isMetronomeEnabled: boolean;
  /** The previews that sound now. A one-shot sample leaves the list when it ends. */
  previewIds: readonly string[];

  /** Loops the open document's song, with the tempo and channel state that it has at `start`. */
  playSong(start?: { position: number; rowIndex?: number }): void;
  /** Loops one pattern, with the song's state at `position` if that position holds it. */
  playPattern(start: { patternIndex: number; position?: number; rowIndex?: number }): void;
  /** Plays a module without opening it. The id of the open document plays that document. */
  playModule(moduleId: string, module: Module): void;
  pausePlayback(): void;
  resumePlayback(): void;
  /** Stops the song and every preview. */
  stopPlayback(): void;

  toggleMute(channelIndex: number): void;
  /** Mutes every other channel, or restores the earlier mutes when only this one is audible. */
  toggleSolo(channelIndex: number): void;
  unmuteAllChannels(): void;
  setMetronomeEnabled(isEnabled: boolean): void;

  /** Previews with different ids, such as `piano:60`, sound together; the same id restarts. */
  startPreview(previewId: string, request: PreviewRequest): void;
  stopPreview(previewId: string): void;

  // Poll these three once per animation frame; their values are not part of the state.
  /** The tick audible now, or at a queued `timeMs` or one in the last second; null when stopped. */
  getAudiblePosition(timeMs?: number): PlaybackPosition | null;
  /** Per channel, `pointCount` values in -1..1, or none while it is silent. Empty when stopped. */
  getScopePoints(pointCount: number): number[][];
  /** The audible byte index of the newest preview; null when none sounds. */
  getPreviewPlayhead(): number | null;

  /** The time from which an edit made now is audible; null unless a song plays. */
  getEditAudibleTimeMs(): number | null;
  addPlaybackListener<Name extends keyof PlaybackEvents>(
    eventName: Name,
    listener: PlaybackEvents[Name],
  ): Unsubscribe;
  /**
   * While set, `timeline` times the ticks instead of the module's BPM, and playback waits for the
   * next bar. Call it again after each change of tempo or phase, to render the queue again.
   */
  setTimeline(timeline: BeatTimeline | null): void;
  /** The fractional beat of the song at `timeMs`; null until its first tick is audible. */
  getSongBeat(timeMs: number): number | null;
  /** Silences this app and others, and refuses to play, until the returned function is called. */
  reserveOutput(): () => void;
};
