import { createRange } from '../../core/common/numbers';
import { getRangeRowCount, type RangeKind } from '../../core/editing/cellRange';
import { ROW_COUNT } from '../../core/mod-format/Module';
import { SEMITONES_PER_OCTAVE } from '../../core/mod-format/notes';
import type { KeyAction, KeyCommand } from './KeyCommand';

const DIGIT_KEY_COUNT = 10;

/**
 * Returns cut, copy and paste for the cursor's track or pattern or, without `kind`, the selection.
 * Each ends the selection, so that the arrow keys move the cursor again.
 */
function createClipboardActions(kind?: RangeKind): KeyAction[] {
  const commandNames = ['cutSelection', 'copySelection', 'pasteClipboard'] as const;
  return commandNames.map((commandName) => (editor) => {
    if (kind) {
      editor.clearSelection();
      editor.selectRange(kind);
    }
    editor[commandName]();
    editor.clearSelection();
  });
}

function createTransposeActions(semitoneCount: number): KeyAction[] {
  return [-semitoneCount, semitoneCount].map(
    (count) => (editor) => editor.transposeSelection(count),
  );
}

const selectTrackThenPattern: KeyAction = ({ selection, selectRange }) =>
  selectRange(selection && getRangeRowCount(selection) === ROW_COUNT ? 'pattern' : 'track');

const toggleBlockMark: KeyAction = (editor) =>
  editor.selection ? editor.clearSelection() : editor.setSelection(editor.cursor, editor.cursor);

export const CELL_COMMANDS = {
  setEditStep: {
    label: 'Edit step 0 to 9',
    actions: createRange(DIGIT_KEY_COUNT).map((step) => (editor) => editor.setEditStep(step)),
  },
  enterNoteOff: { label: 'Note off', actions: [(editor) => editor.enterNoteOff()] },
  clearField: {
    label: 'Clear field or selection',
    actions: [(editor) => (editor.selection ? editor.eraseSelection() : editor.clearField())],
  },
  clearEffect: { label: 'Clear effect', actions: [(editor) => editor.clearField('effect')] },
  clearCell: { label: 'Clear cell', actions: [(editor) => editor.clearCell()] },
  insertRow: {
    label: 'Insert row (track, all channels)',
    actions: [(editor) => editor.insertRow('track'), (editor) => editor.insertRow('allChannels')],
  },
  deleteRow: {
    label: 'Delete row above (track, all channels)',
    actions: [
      (editor) => editor.deletePreviousRow('track'),
      (editor) => editor.deletePreviousRow('allChannels'),
    ],
  },
} satisfies Record<string, KeyCommand>;

export const BLOCK_COMMANDS = {
  selectRows: {
    label: 'Select up, down',
    actions: [-1, 1].map((step) => (editor) => editor.extendSelection(step, 0)),
    isRepeating: true,
  },
  selectChannels: {
    label: 'Select left, right',
    actions: [-1, 1].map((step) => (editor) => editor.extendSelection(0, step)),
    isRepeating: true,
  },
  selectAll: { label: 'Select track; again for the pattern', actions: [selectTrackThenPattern] },
  markBlock: { label: 'Mark a block, or stop marking', actions: [toggleBlockMark] },
  clearSelection: { label: 'Deselect', actions: [(editor) => editor.clearSelection()] },
  transferBlock: { label: 'Cut, copy, paste', actions: createClipboardActions() },
  transferTrack: { label: 'Cut, copy, paste track', actions: createClipboardActions('track') },
  transferPattern: {
    label: 'Cut, copy, paste pattern',
    actions: createClipboardActions('pattern'),
  },
  mixPaste: { label: 'Mix-paste', actions: [(editor) => editor.pasteClipboard('mix')] },
  transposeSemitone: { label: 'Semitone down, up', actions: createTransposeActions(1) },
  transposeOctave: {
    label: 'Octave down, up',
    actions: createTransposeActions(SEMITONES_PER_OCTAVE),
  },
  interpolateBlock: { label: 'Interpolate', actions: [(editor) => editor.interpolateSelection()] },
} satisfies Record<string, KeyCommand>;
