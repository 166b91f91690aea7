import { createEditorStores } from '../../../test/support/createEditorStores';

const createEditorWith = (rows) => createEditorStores({ patterns: [rows] });

test('the keypad moves right through an effect and then down', () => {
  const { editor, getRows, getState } = createEditorStores();
  editor.setCursor({ field: 'effect' });
  [0xc, 2, 0xa].forEach((digit) => editor.enterDigit(digit, 'right'));
  expect(getRows()).toEqual({ 0: '--- -- C2A' });
  expect(getState().cursor).toMatchObject({ rowIndex: 1, field: 'effect', digitIndex: 0 });
});

test('sample numbers are entered in decimal', () => {
  const { editor, getRows } = createEditorWith({ 0: 'C-3 09' });
  editor.setCursor({ field: 'sample' });
  [3, 0].forEach((digit) => editor.enterDigit(digit, 'right'));
  expect(getRows()).toEqual({ 0: 'C-3 30' });
});

test.each([
  [0, 4],
  [1, 2],
  [1, 0xa],
])('digit %i of sample number 31 cannot become %i', (digitIndex, digit) => {
  const { editor, getRows, getToast } = createEditorWith({ 0: 'C-3 31' });
  editor.setCursor({ field: 'sample', digitIndex });
  editor.enterDigit(digit, 'down');
  expect(getRows()).toEqual({ 0: 'C-3 31' });
  expect(getToast().message).toBe('Sample numbers go from 01 to 31');
});

test('an effect is written while Record is off', () => {
  const { editor, getRows } = createEditorStores();
  editor.setRecording(false);
  editor.setCellEffect(0xc, 0x20);
  expect(getRows()).toEqual({ 0: '--- -- C20' });
});

test('adjustments of one cell are one undo step', () => {
  const { editor, getRows } = createEditorWith({ 0: 'C-3 01 C20' });
  [1, 2, 3].forEach((parameter) => editor.adjustCellEffect(0xc, parameter));
  editor.undoEdit();
  expect(getRows()).toEqual({ 0: 'C-3 01 C20' });
});

test('an adjustment of another cell is another undo step', () => {
  const { editor, getRows } = createEditorStores();
  editor.adjustCellEffect(0xc, 1);
  editor.moveCursorByRows(1);
  editor.adjustCellEffect(0xc, 2);
  editor.undoEdit();
  expect(getRows()).toEqual({ 0: '--- -- C01' });
});

test.each([
  ['note', '--- -- 037'],
  ['sample', 'C-3 -- 037'],
  ['effect', 'C-3 01'],
])('clearing the %s field leaves %s', (field, expected) => {
  const { editor, getRows } = createEditorWith({ 0: 'C-3 01 037' });
  editor.setCursor({ field });
  editor.clearField();
  expect(getRows()).toEqual({ 0: expected });
});

test.each([
  ['insertRow', 'track', { 0: 'C-1', 1: '| D-2', 2: 'D-1' }],
  ['insertRow', 'allChannels', { 0: 'C-1', 2: 'D-1 | D-2' }],
  ['deleteRow', 'track', { 0: 'C-1', 1: '| D-2', 62: 'B-3' }],
  ['deletePreviousRow', 'allChannels', { 0: 'D-1 | D-2', 62: 'B-3' }],
])('%s(%s) on row 1 gives %j', (commandName, scope, expected) => {
  const { editor, getRows } = createEditorWith({ 0: 'C-1', 1: 'D-1 | D-2', 63: 'B-3' });
  editor.setCursor({ rowIndex: 1 });
  editor[commandName](scope);
  expect(getRows()).toEqual(expected);
});

test('there is no previous row to delete on row 0', () => {
  const { editor, getRows } = createEditorWith({ 0: 'C-1', 63: 'B-3' });
  editor.deletePreviousRow('track');
  expect(getRows()).toEqual({ 0: 'C-1', 63: 'B-3' });
});
