import { ROW_COUNT } from '../../core/mod-format/Module';
import type { EditorState } from '../editor/EditorState';
import type { KeyAction, KeyCommand } from './KeyCommand';

const PAGE_ROW_COUNT = 16;

type Move = (editor: EditorState, value: number) => void;

/** Returns one action per value. As in a text editor, moving ends the selection. */
function createMoveActions(values: readonly number[], move: Move): KeyAction[] {
  return values.map((value) => (editor) => {
    editor.clearSelection();
    move(editor, value);
  });
}

/** Returns a repeating command whose two actions call `move` with -1 and with 1. */
function createStepCommand(label: string, move: Move): KeyCommand {
  return { label, actions: createMoveActions([-1, 1], move), isRepeating: true };
}

const moveToRow: Move = (editor, rowIndex) => editor.setCursor({ rowIndex });

export const NAVIGATION_COMMANDS = {
  stepRow: createStepCommand('Row up, down', (editor, step) => editor.moveCursorByRows(step)),
  stepOrMarkRow: {
    label: 'Row up, down; extends a marked block',
    actions: [-1, 1].map(
      (step) => (editor) =>
        editor.selection ? editor.extendSelection(step, 0) : editor.moveCursorByRows(step),
    ),
    isRepeating: true,
  },
  stepDigit: createStepCommand('Left, right', (editor, step) => editor.moveCursorByDigits(step)),
  stepChannel: createStepCommand('Previous, next channel', (editor, step) =>
    editor.setCursor({ channelIndex: editor.cursor.channelIndex + step, field: 'note' }),
  ),
  stepPage: createStepCommand('16 rows up, down', (editor, step) =>
    editor.moveCursorByRows(step * PAGE_ROW_COUNT),
  ),
  jumpToEdge: {
    label: 'First, last row',
    actions: createMoveActions([0, ROW_COUNT - 1], moveToRow),
  },
  jumpToBar: {
    label: 'Row 00, 16, 32, 48',
    actions: createMoveActions([0, 16, 32, 48], moveToRow),
  },
  jumpToLastRow: { label: 'Row 63', actions: createMoveActions([ROW_COUNT - 1], moveToRow) },
  stepPosition: {
    ...createStepCommand('Previous, next position', (editor, step) =>
      editor.selectPosition(editor.position + step),
    ),
    isModuleWide: true,
  },
  stepPattern: createStepCommand('Previous, next pattern', (editor, step) =>
    editor.viewPattern(editor.patternIndex + step),
  ),
  stepSample: {
    label: 'Previous, next sample',
    actions: [-1, 1].map((step) => (editor) => editor.selectSample(editor.sampleNumber + step)),
    isRepeating: true,
    isModuleWide: true,
  },
} satisfies Record<string, KeyCommand>;
