import { clampNumber } from '../../core/common/numbers';
import {
  type CellAddress,
  type CellRange,
  createCellRange,
  createTrackRange,
  getRangeKind,
} from '../../core/editing/cellRange';
import { ROW_COUNT } from '../../core/mod-format/Module';
import { suspendFollowing } from './cursorCommands';
import { type EditorContext, getModule } from './EditorContext';
import type { SelectionCommands } from './EditorState';

const INITIAL_SELECTION_ROW_COUNT = 4;

/** Returns the selection or, without one, the cursor's cell. */
export function getTargetRange({ get }: EditorContext): CellRange {
  return get().selection ?? createCellRange(get().cursor);
}

/** Returns the corner of `range` opposite to `corner`, or `corner` itself when it is no corner. */
function findOppositeCorner(range: CellRange, corner: CellAddress): CellAddress {
  const { firstRowIndex, lastRowIndex, firstChannelIndex, lastChannelIndex } = range;
  const isCorner =
    [firstRowIndex, lastRowIndex].includes(corner.rowIndex) &&
    [firstChannelIndex, lastChannelIndex].includes(corner.channelIndex);
  if (!isCorner) return corner;
  return {
    rowIndex: firstRowIndex + lastRowIndex - corner.rowIndex,
    channelIndex: firstChannelIndex + lastChannelIndex - corner.channelIndex,
  };
}

export function createSelectionCommands(context: EditorContext): SelectionCommands {
  const { get, set } = context;

  function clampAddress({ rowIndex, channelIndex }: CellAddress): CellAddress {
    return {
      rowIndex: clampNumber(rowIndex, 0, ROW_COUNT - 1),
      channelIndex: clampNumber(channelIndex, 0, getModule(context).channelCount - 1),
    };
  }

  /** Following stops, since the selection would otherwise pass to the next pattern that plays. */
  function selectCells(selection: CellRange): void {
    suspendFollowing(context);
    set({ selection });
  }

  function setSelection(corner: CellAddress, oppositeCorner: CellAddress): void {
    selectCells(createCellRange(clampAddress(corner), clampAddress(oppositeCorner)));
  }

  return {
    setSelection,
    selectRange(kind) {
      const { cursor, selection } = get();
      const { channelCount } = getModule(context);
      const selectedKind = selection && getRangeKind(selection, channelCount);
      if (kind === selectedKind) return;

      const { firstChannelIndex, lastChannelIndex } = getTargetRange(context);
      if (kind === 'rows') {
        const lastRowIndex = cursor.rowIndex + INITIAL_SELECTION_ROW_COUNT - 1;
        setSelection(
          { rowIndex: cursor.rowIndex, channelIndex: firstChannelIndex },
          { rowIndex: lastRowIndex, channelIndex: lastChannelIndex },
        );
      } else if (kind === 'pattern') {
        selectCells(createTrackRange(0, channelCount - 1));
      } else {
        const tracks = createTrackRange(firstChannelIndex, lastChannelIndex);
        const hasAllChannels = getRangeKind(tracks, channelCount) === 'pattern';
        selectCells(hasAllChannels ? createTrackRange(cursor.channelIndex) : tracks);
      }
    },
    extendSelection(rowCount, channelCount) {
      const { cursor, setCursor } = get();
      const anchor = findOppositeCorner(getTargetRange(context), cursor);
      const corner = clampAddress({
        rowIndex: cursor.rowIndex + rowCount,
        channelIndex: cursor.channelIndex + channelCount,
      });
      setCursor(corner);
      setSelection(anchor, corner);
    },
    clearSelection: () => set({ selection: null }),
  };
}
