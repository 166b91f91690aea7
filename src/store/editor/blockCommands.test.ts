import { buildModule } from '../../../test/support/buildModule';
import { createEditorStores } from '../../../test/support/createEditorStores';
import { buildRange } from '../../../test/support/patternText';

test('extending a selection back past its anchor selects the other side', () => {
  const { editor, getState } = createEditorStores();
  editor.setCursor({ rowIndex: 4 });
  editor.extendSelection(2, 1);
  editor.extendSelection(-5, 0);
  expect(getState().selection).toEqual(buildRange(1, 4, 1));
});

test('corners outside the pattern are clamped', () => {
  const { editor, getState } = createEditorStores();
  editor.setSelection({ rowIndex: 70, channelIndex: 9 }, { rowIndex: 60, channelIndex: -1 });
  expect(getState().selection).toEqual(buildRange(60, 63, 3));
});

test('cut and paste move the selected rows', () => {
  const { editor, getRows } = createEditorStores({ patterns: [{ 1: 'C-3 01 C40', 4: 'D-3' }] });
  editor.selectRange('rows');
  editor.cutSelection();
  editor.setCursor({ rowIndex: 16, channelIndex: 1 });
  editor.pasteClipboard();
  expect(getRows()).toEqual({ 4: 'D-3', 17: '| C-3 01 C40' });
});

test('a pattern is pasted into another module, and the toast says what was clipped', () => {
  const patterns = [{ 0: 'C-1 | | | F-1 | G-1' }];
  const { stores, editor, getRows, getToast } = createEditorStores({ channelCount: 8, patterns });
  editor.selectRange('pattern');
  editor.copySelection();
  stores.document.getState().openDocument('other', buildModule({ channelCount: 4 }));
  editor.setCursor({ rowIndex: 2 });
  editor.pasteClipboard();
  expect(getRows()).toEqual({ 2: 'C-1 | | | F-1' });
  expect(getToast().message).toBe('Pattern pasted; 2 rows and 4 channels did not fit');
});

test('pasting an empty clipboard says so', () => {
  const { editor, getToast } = createEditorStores();
  editor.pasteClipboard();
  expect(getToast().message).toBe('Nothing to paste');
});

test('transposing reports the notes that did not move', () => {
  const { editor, getToast } = createEditorStores({ patterns: [{ 0: 'C-2', 1: 'C-3', 2: 'D-3' }] });
  editor.selectRange('track');
  editor.transposeSelection(12);
  expect(getToast().detail).toBe('2 notes would leave C-1 to B-3 and did not move.');
});

test('a fill uses the note that was played last', () => {
  jest.useFakeTimers();
  const { editor, playNote, getRows } = createEditorStores();
  editor.setRecording(false);
  playNote(43);
  editor.selectRange('rows');
  editor.fillSelection({ rowInterval: 2 });
  expect(getRows()).toEqual({ 0: 'G-1 01', 2: 'G-1 01' });
});
