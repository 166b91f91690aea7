import { createEditorStores } from '../../../test/support/createEditorStores';

test('a new pattern is inserted after the position and becomes current', () => {
  const { editor, getModule, getState } = createEditorStores({ patterns: [{}, {}] });
  editor.insertNewPattern(0);
  expect(getModule().orders).toEqual([0, 2, 1]);
  expect(getState()).toMatchObject({ position: 1, patternIndex: 2 });
});

test('a new pattern starts with the cursor on row 0', () => {
  const { editor, getState } = createEditorStores();
  editor.setCursor({ rowIndex: 40 });
  editor.insertNewPattern(0);
  expect(getState().cursor.rowIndex).toBe(0);
});

test('editing a copy leaves the original pattern as it is', () => {
  const { editor, getRows } = createEditorStores({ patterns: [{ 0: 'C-3', 1: 'D-3' }] });
  editor.copyToNewPattern(0);
  editor.clearCell();
  expect([getRows(0), getRows(1)]).toEqual([{ 0: 'C-3', 1: 'D-3' }, { 1: 'D-3' }]);
});

test('deleting an earlier position keeps the current pattern in view', () => {
  const { editor, getState } = createEditorStores({ patterns: [{}, {}, {}] });
  editor.selectPosition(1);
  editor.deletePosition(0);
  expect(getState()).toMatchObject({ position: 0, patternIndex: 1 });
});

test('stepping a pattern number past the last pattern and back leaves no empty patterns', () => {
  const { editor, getModule } = createEditorStores();
  [1, 2, 3, 2, 1].forEach((patternIndex) => editor.setPositionPattern(0, patternIndex));
  expect(getModule().patterns).toHaveLength(2);
});

test.each([
  ['insertNewPattern', [0]],
  ['copyToNewPattern', [0]],
  ['setPositionPattern', [0, 100]],
])('%s is blocked from adding the 101st pattern', (commandName, parameters) => {
  const { editor, getModule, getToast } = createEditorStores({ patterns: new Array(100).fill({}) });
  const module = getModule();
  editor[commandName](...parameters);
  expect(getModule()).toBe(module);
  expect(getToast().message).toBe('A module holds at most 100 patterns');
});

test.each(['insertNewPattern', 'copyToNewPattern', 'repeatPosition', 'appendPosition'])(
  '%s is blocked from adding the 129th position',
  (commandName) => {
    const { editor, getModule, getToast } = createEditorStores({ orders: new Array(128).fill(0) });
    const module = getModule();
    editor[commandName](0);
    expect(getModule()).toBe(module);
    expect(getToast().message).toBe('A song holds at most 128 positions');
  },
);

test('the only position cannot be deleted', () => {
  const { editor, getModule, getToast } = createEditorStores();
  editor.deletePosition(0);
  expect(getModule().orders).toEqual([0]);
  expect(getToast().message).toBe('A song needs at least one position');
});
