import { createCellRange } from '../../core/editing/cellRange';
import { mapCells, NO_EFFECT, updateCell } from '../../core/editing/cells';
import { setEffectDigit, setSampleDigit } from '../../core/editing/digits';
import { shiftRows } from '../../core/editing/transforms';
import { type Cell, EMPTY_CELL, ROW_COUNT } from '../../core/mod-format/Module';
import { commitPatternEdit, type EditOptions } from './commitEdit';
import { advanceCursor, findDigitStopIndex } from './cursorCommands';
import { type EditorContext, getModule, isFollowingPlayback } from './EditorContext';
import type { CellCommands, CursorField, RowScope } from './EditorState';

const CLEARED_VALUES_BY_FIELD: Record<CursorField, Partial<Cell>> = {
  note: { period: 0, sampleNumber: 0 },
  sample: { sampleNumber: 0 },
  effect: NO_EFFECT,
};

export function createCellCommands(context: EditorContext): CellCommands {
  const { get } = context;

  function writeFields(fields: Partial<Cell>, options?: EditOptions): boolean {
    const { cursor } = get();
    return commitPatternEdit(context, (pattern) => updateCell(pattern, cursor, fields), options);
  }

  function shiftRowsFrom(firstRowIndex: number, scope: RowScope, rowCount: number): boolean {
    const { channelIndex } = get().cursor;
    const range = {
      firstRowIndex,
      lastRowIndex: ROW_COUNT - 1,
      firstChannelIndex: scope === 'track' ? channelIndex : 0,
      lastChannelIndex: scope === 'track' ? channelIndex : getModule(context).channelCount - 1,
    };
    return commitPatternEdit(context, (pattern) => shiftRows(pattern, range, rowCount));
  }

  function moveToNextDigit(): void {
    const { cursor, setCursor } = get();
    const digitIndex = cursor.digitIndex + 1;
    const isFieldComplete = findDigitStopIndex({ field: cursor.field, digitIndex }) < 0;
    setCursor({ digitIndex: isFieldComplete ? 0 : digitIndex });
    if (isFieldComplete) advanceCursor(context);
  }

  return {
    setCellSample(sampleNumber) {
      get().selectSample(sampleNumber);
      writeFields({ sampleNumber: get().sampleNumber });
    },
    setCellEffect(effect, parameter) {
      writeFields({ effect, parameter }, { mayChangeTempo: true });
    },
    adjustCellEffect(effect, parameter) {
      const { patternIndex, cursor } = get();
      const row = isFollowingPlayback(context) ? 'live' : `${patternIndex}:${cursor.rowIndex}`;
      const mergeKey = `effect of row ${row}, channel ${cursor.channelIndex}`;
      writeFields({ effect, parameter }, { mergeKey, mayChangeTempo: true });
    },
    enterDigit(digit, direction) {
      const { cursor } = get();
      if (cursor.field === 'note') return;
      const setDigit = cursor.field === 'sample' ? setSampleDigit : setEffectDigit;
      const range = createCellRange(cursor);
      const isAccepted = commitPatternEdit(
        context,
        (pattern) => mapCells(pattern, range, (cell) => setDigit(cell, cursor.digitIndex, digit)),
        { mayChangeTempo: true },
      );
      if (!isAccepted) return;
      if (direction === 'right') moveToNextDigit();
      else advanceCursor(context);
    },
    clearField(field = get().cursor.field) {
      writeFields(CLEARED_VALUES_BY_FIELD[field], { mayChangeTempo: true });
      advanceCursor(context);
    },
    clearCell() {
      writeFields(EMPTY_CELL, { mayChangeTempo: true });
      advanceCursor(context);
    },
    insertRow(scope) {
      shiftRowsFrom(get().cursor.rowIndex, scope, 1);
    },
    deleteRow(scope) {
      shiftRowsFrom(get().cursor.rowIndex, scope, -1);
    },
    deletePreviousRow(scope) {
      const { rowIndex } = get().cursor;
      if (rowIndex > 0 && shiftRowsFrom(rowIndex - 1, scope, -1)) get().moveCursorByRows(-1);
    },
  };
}
