import type { Sequencer } from './Sequencer';
import { getPatternIndex, getTickSeconds } from './SongFlow';
import { getRowKey, getSongTiming } from './songTiming';

/** One tick of a playing song. */
export type PlaybackPosition = Readonly<{
  /** Index into the order list. A looped pattern keeps the position that it was started with. */
  position: number;
  patternIndex: number;
  rowIndex: number;
  /** 0..speed-1. */
  tick: number;
  speed: number;
  bpm: number;
  /** Song time at the start of the tick. It goes back when the song loops. */
  elapsedSeconds: number;
}>;

/** Describes the tick that `sequencer` played last, or its first tick before it has played one. */
export function getPlaybackPosition({
  flow,
  module,
  playedTickCount,
}: Sequencer): PlaybackPosition {
  const { position, rowIndex, speed, bpm } = flow;
  const rowTick = Math.max(playedTickCount - 1, 0);
  return {
    position,
    patternIndex: getPatternIndex(flow, module),
    rowIndex,
    tick: rowTick % speed,
    speed,
    bpm,
    // Computed on demand, because the first read after an edit times the whole song.
    get elapsedSeconds() {
      const tickSeconds = getTickSeconds(bpm);
      const rowStartSeconds =
        getSongTiming(module).rowStartSeconds.get(getRowKey(flow)) ??
        rowIndex * speed * tickSeconds;
      return rowStartSeconds + rowTick * tickSeconds;
    },
  };
}
