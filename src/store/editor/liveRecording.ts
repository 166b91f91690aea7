import { wrapNumber } from '../../core/common/numbers';
import { quantizeRow } from '../../core/editing/quantize';
import { ROW_COUNT } from '../../core/mod-format/Module';
import { type EditorContext, getModule } from './EditorContext';
import { getFollowedPosition } from './transportCommands';

/** The time allowed for committing an edit and rendering its result. */
const EDIT_MARGIN_MS = 25;

type LiveRow = {
  patternIndex: number;
  rowIndex: number;
  /** Playback will trigger a note that is written to the row now. */
  isAheadOfPlayback: boolean;
};

/** Returns the quantized row for input at `timeMs`, or null unless the cursor follows playback. */
export function findLiveRow(context: EditorContext, timeMs?: number): LiveRow | null {
  const audible = getFollowedPosition(context, timeMs);
  if (!audible) return null;
  const { mode, getEditAudibleTimeMs } = context.playback.getState();
  const { leadRowCount, ...row } = quantizeRow(
    getModule(context),
    audible,
    context.get().quantizeRowCount,
    mode === 'pattern',
  );

  // The rows within the output latency are not audible yet, but the device has already read them.
  const editTimeMs = getEditAudibleTimeMs() ?? 0;
  const lastRead = getFollowedPosition(context, editTimeMs + EDIT_MARGIN_MS) ?? audible;
  const readRowCount = wrapNumber(lastRead.rowIndex - audible.rowIndex, ROW_COUNT);
  return { ...row, isAheadOfPlayback: leadRowCount > readRowCount };
}
