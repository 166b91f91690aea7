import { buildModule } from '../../../test/support/buildModule';
import { createEditorStores } from '../../../test/support/createEditorStores';

test('cut and paste move the selected rows', () => {
  const { editor, getRows } = createEditorStores({ patterns: [{ 1: 'C-3 01 C40', 4: 'D-3' }] });
  editor.selectRange('rows');
  editor.cutSelection();
  editor.clearSelection();
  editor.setCursor({ rowIndex: 16, channelIndex: 1 });
  editor.pasteClipboard();
  expect(getRows()).toEqual({ 4: 'D-3', 17: '| C-3 01 C40' });
});

test('a paste starts at the top left of the selection', () => {
  const { editor, getRows } = createEditorStores({ patterns: [{ 0: 'C-3' }] });
  editor.copySelection();
  editor.setSelection({ rowIndex: 12, channelIndex: 2 }, { rowIndex: 8, channelIndex: 1 });
  editor.pasteClipboard();
  expect(getRows()).toEqual({ 0: 'C-3', 8: '| C-3' });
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
