import { formatCount, formatSigned, formatTwoDigits } from '../../core/common/formatting';
import {
  type CellRange,
  getRangeChannelCount,
  getRangeRowCount,
} from '../../core/editing/cellRange';
import {
  clearCells,
  type ClipboardItem,
  copyCells,
  getPasteRange,
  pasteCells,
} from '../../core/editing/clipboard';
import { fillCells } from '../../core/editing/fill';
import {
  interpolateEffects,
  replaceSampleNumbers,
  transposeCells,
} from '../../core/editing/transforms';
import type { Pattern } from '../../core/mod-format/Module';
import { commitPatternEdit, showUndoToast } from './commitEdit';
import { type EditorContext, getModule } from './EditorContext';
import type { BlockCommands } from './EditorState';
import { getTargetRange } from './selectionCommands';

function describeItem({ kind, rows }: ClipboardItem): string {
  if (kind === 'rows') return formatCount(rows.length, 'row');
  if (kind === 'pattern') return 'Pattern';
  return rows[0].length === 1 ? 'Track' : formatCount(rows[0].length, 'track');
}

function describePaste(item: ClipboardItem, range: CellRange): string {
  const clippedRowCount = item.rows.length - getRangeRowCount(range);
  const clippedChannelCount = item.rows[0].length - getRangeChannelCount(range);
  const clippedParts = [
    clippedRowCount > 0 && formatCount(clippedRowCount, 'row'),
    clippedChannelCount > 0 && formatCount(clippedChannelCount, 'channel'),
  ].filter(Boolean);
  const result = `${describeItem(item)} pasted`;
  return clippedParts.length > 0 ? `${result}; ${clippedParts.join(' and ')} did not fit` : result;
}

export function createBlockCommands(context: EditorContext): BlockCommands {
  const { get, set, toast } = context;

  function getPattern(): Pattern {
    return getModule(context).patterns[get().patternIndex];
  }

  function copyTargetRange(): ClipboardItem {
    return copyCells(getPattern(), getTargetRange(context));
  }

  /** Shows `resultMessage`, or `unchangedMessage` when no cell changed. False when refused. */
  function editBlock(
    edit: (pattern: Pattern, range: CellRange) => Pattern,
    resultMessage: string,
    unchangedMessage = resultMessage,
  ): boolean {
    const previousPattern = getPattern();
    const range = getTargetRange(context);
    const isAccepted = commitPatternEdit(context, (pattern) => edit(pattern, range), {
      resultMessage,
    });
    if (isAccepted && getPattern() === previousPattern) {
      toast.getState().showToast({ kind: 'info', message: unchangedMessage });
    }
    return isAccepted;
  }

  return {
    cutSelection() {
      const clipboard = copyTargetRange();
      if (editBlock(clearCells, `${describeItem(clipboard)} cut`)) set({ clipboard });
    },
    copySelection() {
      const clipboard = copyTargetRange();
      set({ clipboard });
      toast.getState().showToast({ kind: 'success', message: `${describeItem(clipboard)} copied` });
    },
    eraseSelection() {
      editBlock(clearCells, `${describeItem(copyTargetRange())} cleared`, 'Nothing to clear');
    },
    pasteClipboard(mode = 'overwrite') {
      const { clipboard } = get();
      if (!clipboard) {
        const detail = 'Select some rows, then cut or copy them.';
        toast.getState().showToast({ kind: 'info', message: 'Nothing to paste', detail });
        return;
      }
      const { firstRowIndex, firstChannelIndex } = getTargetRange(context);
      const origin = { rowIndex: firstRowIndex, channelIndex: firstChannelIndex };
      const range = getPasteRange(clipboard, origin, getModule(context).channelCount);
      editBlock(
        (pattern) => pasteCells(pattern, clipboard, origin, mode),
        describePaste(clipboard, range),
      );
    },
    transposeSelection(semitoneCount, sampleNumber) {
      const previousPattern = getPattern();
      const range = getTargetRange(context);
      const result = transposeCells(previousPattern, range, semitoneCount, sampleNumber);
      const message = `Transposed by ${formatSigned(semitoneCount)}`;
      editBlock(() => result.pattern, message, 'No notes to transpose');
      if (result.skippedNoteCount === 0) return;

      const detail = `${formatCount(result.skippedNoteCount, 'note')} would leave C-1 to B-3 and did not move.`;
      if (result.pattern !== previousPattern)
        showUndoToast(context, { kind: 'warning', message, detail });
      else toast.getState().showToast({ kind: 'warning', message: 'Not transposed', detail });
    },
    interpolateSelection() {
      editBlock(interpolateEffects, 'Effects interpolated');
    },
    changeSelectionSample(sampleNumber) {
      editBlock(
        (pattern, range) => replaceSampleNumbers(pattern, range, sampleNumber),
        `Changed to sample ${formatTwoDigits(sampleNumber)}`,
        'No sample numbers to change',
      );
    },
    fillSelection(rhythm, note = get().lastNote) {
      const entry = { note, sampleNumber: get().sampleNumber };
      editBlock((pattern, range) => fillCells(pattern, range, rhythm, entry), 'Selection filled');
    },
  };
}
