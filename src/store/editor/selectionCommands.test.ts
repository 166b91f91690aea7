import { createEditorStores } from '../../../test/support/createEditorStores';
import { buildRange } from '../../../test/support/patternText';
import { createTrackRange } from '../../core/editing/cellRange';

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

test('a selection away from the cursor expands to its own tracks', () => {
  const { editor, getState } = createEditorStores();
  editor.setSelection({ rowIndex: 4, channelIndex: 1 }, { rowIndex: 6, channelIndex: 2 });
  editor.selectRange('track');
  expect(getState().selection).toEqual(createTrackRange(1, 2));
});

test("a selected pattern narrows to the cursor's track", () => {
  const { editor, getState } = createEditorStores();
  editor.setCursor({ channelIndex: 2 });
  editor.selectRange('pattern');
  editor.selectRange('track');
  expect(getState().selection).toEqual(createTrackRange(2));
});

test('selecting rows keeps a row range that is already selected', () => {
  const { editor, getState } = createEditorStores();
  editor.setSelection({ rowIndex: 8, channelIndex: 0 }, { rowIndex: 23, channelIndex: 0 });
  editor.selectRange('rows');
  expect(getState().selection).toEqual(buildRange(8, 23));
});
