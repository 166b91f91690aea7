import { clampNumber, wrapNumber } from '../../core/common/numbers';
import { ROW_COUNT } from '../../core/mod-format/Module';
import { type EditorContext, getModule, isFollowingPlayback } from './EditorContext';
import type { Cursor, CursorCommands } from './EditorState';

type CursorStop = Pick<Cursor, 'field' | 'digitIndex'>;

const DIGIT_STOPS: readonly CursorStop[] = [
  { field: 'note', digitIndex: 0 },
  { field: 'sample', digitIndex: 0 },
  { field: 'sample', digitIndex: 1 },
  { field: 'effect', digitIndex: 0 },
  { field: 'effect', digitIndex: 1 },
  { field: 'effect', digitIndex: 2 },
];

const FIELD_STOPS = DIGIT_STOPS.filter((stop) => stop.digitIndex === 0);

/** Returns -1 when `field` has no digit `digitIndex`. */
export function findDigitStopIndex({ field, digitIndex }: CursorStop): number {
  return DIGIT_STOPS.findIndex((stop) => stop.field === field && stop.digitIndex === digitIndex);
}

/** Moves down by the edit step, unless playback is moving the cursor. */
export function advanceCursor(context: EditorContext): void {
  const { editStep, moveCursorByRows } = context.get();
  if (!isFollowingPlayback(context)) moveCursorByRows(editStep);
}

export function suspendFollowing(context: EditorContext): void {
  if (isFollowingPlayback(context)) context.set({ isFollowing: false, isFollowSuspended: true });
}

export function createCursorCommands(context: EditorContext): CursorCommands {
  const { get, set, playback } = context;

  function setCursor(changes: Partial<Cursor>): void {
    const { cursor } = get();
    const { channelCount } = getModule(context);
    const rowIndex = wrapNumber(changes.rowIndex ?? cursor.rowIndex, ROW_COUNT);
    if (rowIndex !== cursor.rowIndex) suspendFollowing(context);
    set({
      cursor: {
        rowIndex,
        channelIndex: wrapNumber(changes.channelIndex ?? cursor.channelIndex, channelCount),
        field: changes.field ?? cursor.field,
        digitIndex: changes.digitIndex ?? (changes.field ? 0 : cursor.digitIndex),
      },
    });
  }

  /** A `stopIndex` outside `stops` continues in the adjacent channels. */
  function moveToStop(stops: readonly CursorStop[], stopIndex: number): void {
    const channelIndex = get().cursor.channelIndex + Math.floor(stopIndex / stops.length);
    setCursor({ channelIndex, ...stops[wrapNumber(stopIndex, stops.length)] });
  }

  return {
    setCursor,
    moveCursorByRows: (rowCount) => setCursor({ rowIndex: get().cursor.rowIndex + rowCount }),
    moveCursorByChannels(channelCount) {
      setCursor({ channelIndex: get().cursor.channelIndex + channelCount });
    },
    moveCursorByFields(fieldCount) {
      const { field } = get().cursor;
      moveToStop(FIELD_STOPS, FIELD_STOPS.findIndex((stop) => stop.field === field) + fieldCount);
    },
    moveCursorByDigits(digitCount) {
      moveToStop(DIGIT_STOPS, findDigitStopIndex(get().cursor) + digitCount);
    },
    selectPosition(requestedPosition) {
      const { orders } = getModule(context);
      const position = clampNumber(requestedPosition, 0, orders.length - 1);
      if (position === get().position && orders[position] === get().patternIndex) return;
      set({ position, patternIndex: orders[position] });
      if (!isFollowingPlayback(context)) return;
      if (playback.getState().mode === 'song') get().playSong();
      else get().playPattern();
    },
    viewPattern(requestedIndex) {
      const { orders, patterns } = getModule(context);
      const patternIndex = clampNumber(requestedIndex, 0, patterns.length - 1);
      if (patternIndex === get().patternIndex) return;
      suspendFollowing(context);
      const { position } = get();
      const isAtOtherPosition = orders[position] !== patternIndex && orders.includes(patternIndex);
      set({ patternIndex, position: isAtOtherPosition ? orders.indexOf(patternIndex) : position });
    },
  };
}
