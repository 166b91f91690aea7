import type { Unsubscribe } from '../Unsubscribe';

/** Each stream's ring buffer holds this many frames ahead of the read index. */
export const STREAM_CAPACITY_FRAMES = 131_072;

export const PROGRESS_INTERVAL_MS = 20;

export type AudioStreamName = 'song' | 'preview';

export type OutputRoute = 'speaker' | 'wired' | 'usb' | 'bluetooth' | 'other';

/**
 * - `standard` follows the platform: iOS mixes with other apps, Android takes audio focus while
 *   the engine runs.
 * - `mixed` never silences another app.
 * - `exclusive` silences other apps at once, also while the engine is stopped.
 */
export type AudioSessionMode = 'standard' | 'mixed' | 'exclusive';

export type AudioClock = Readonly<{
  /**
   * The next frame that the device reads, from both streams. It is 0 at `start` and advances
   * whether or not a stream has frames; passing the end of a sounding stream is an underrun.
   */
  readFrameIndex: number;
  /** The size of one device buffer. */
  bufferFrameCount: number;
  /** Frame `anchorFrameIndex` is audible at `anchorTimeMs`. Renewed at least once a second. */
  anchorFrameIndex: number;
  anchorTimeMs: number;
}>;

export type AudioEngineEvents = {
  /** Fires every `PROGRESS_INTERVAL_MS` while the engine runs, also in the background. */
  progress: () => void;
  /**
   * The system took the output away: a call, lost audio focus, unplugged headphones or a media
   * services reset. A running engine has stopped. Also fires while the engine is stopped.
   */
  interruption: () => void;
  /** Also fires while the engine is stopped. */
  routeChange: (route: OutputRoute) => void;
};

/** Stereo output that plays the sum of two rewindable streams, clamped to -1..1. */
export interface AudioEngine {
  /**
   * Starts with empty streams and returns the sample rate, which holds until `stop`.
   * Throws when the system refuses the output.
   */
  start(): number;
  /** Does nothing while stopped. */
  stop(): void;
  /**
   * Replaces the stream from `startFrameIndex` on: later frames are discarded, and frames that
   * were never written are silent. Copies the arrays, which have equal lengths. Returns false and
   * changes nothing while stopped, when `startFrameIndex < readFrameIndex + bufferFrameCount`, or
   * when the frames exceed `STREAM_CAPACITY_FRAMES`.
   */
  writeFrames(
    streamName: AudioStreamName,
    startFrameIndex: number,
    left: Float32Array,
    right: Float32Array,
  ): boolean;
  /** Valid as soon as `start` returns; the anchor is an estimate until the device reports one. */
  getClock(): AudioClock;
  /** The monotonic clock of every audio, MIDI and Link timestamp. It also runs while stopped. */
  getTimeMs(): number;
  /** The system's media volume, 0..1. */
  getOutputVolume(): number;
  getOutputRoute(): OutputRoute;
  setSessionMode(mode: AudioSessionMode): void;
  /** Enabled while a song plays; Android then runs its foreground service. */
  setBackgroundPlayback(isEnabled: boolean): void;
  addListener<Name extends keyof AudioEngineEvents>(
    eventName: Name,
    listener: AudioEngineEvents[Name],
  ): Unsubscribe;
}
