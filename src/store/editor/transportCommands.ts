import type { PlaybackPosition } from '../../core/playback/PlaybackPosition';
import { type EditorContext, getModule, isFollowingPlayback } from './EditorContext';
import type { TransportCommands } from './EditorState';

/** Returns the tick that is audible at `timeMs`, or null unless the cursor follows playback. */
export function getFollowedPosition(
  context: EditorContext,
  timeMs?: number,
): PlaybackPosition | null {
  return isFollowingPlayback(context)
    ? context.playback.getState().getAudiblePosition(timeMs)
    : null;
}

export function createTransportCommands(context: EditorContext): TransportCommands {
  const { get, set, playback } = context;

  function resumeFollowing(): void {
    if (get().isFollowSuspended) get().setFollowing(true);
  }

  return {
    playSong(position = get().position) {
      resumeFollowing();
      playback.getState().playSong({ position });
    },
    playPattern() {
      const { position, patternIndex } = get();
      resumeFollowing();
      playback.getState().playPattern({ patternIndex, position });
    },
    playFromCursor() {
      const { position, patternIndex, cursor } = get();
      const start = { position, rowIndex: cursor.rowIndex };
      resumeFollowing();
      if (getModule(context).orders[position] === patternIndex) playback.getState().playSong(start);
      else playback.getState().playPattern({ ...start, patternIndex });
    },
    followPlayback() {
      const audible = getFollowedPosition(context);
      if (!audible) return;
      const { position, patternIndex, rowIndex } = audible;
      const state = get();
      const isCurrent =
        rowIndex === state.cursor.rowIndex &&
        position === state.position &&
        patternIndex === state.patternIndex;
      if (!isCurrent) set({ position, patternIndex, cursor: { ...state.cursor, rowIndex } });
    },
  };
}
