import { buildModule } from '../../../test/support/buildModule';
import { createEditorStores } from '../../../test/support/createEditorStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the cursor wraps from row 63 to row 0 of the same pattern', () => {
  const { editor, getState } = createEditorStores({ patterns: [{}, {}] });
  editor.setCursor({ rowIndex: 63 });
  editor.moveCursorByRows(1);
  expect(getState()).toMatchObject({ patternIndex: 0, cursor: { rowIndex: 0 } });
});

test.each([
  ['moveCursorByDigits', 2, { channelIndex: 0, field: 'sample', digitIndex: 1 }],
  ['moveCursorByDigits', 6, { channelIndex: 1, field: 'note', digitIndex: 0 }],
  ['moveCursorByDigits', -1, { channelIndex: 3, field: 'effect', digitIndex: 2 }],
  ['moveCursorByFields', -1, { channelIndex: 3, field: 'effect', digitIndex: 0 }],
  ['moveCursorByChannels', 5, { channelIndex: 1, field: 'note' }],
])('%s(%i) from the first note reaches %j', (commandName, count, expected) => {
  const { editor, getState } = createEditorStores();
  editor[commandName](count);
  expect(getState().cursor).toMatchObject(expected);
});

test('viewing a pattern in no position leaves the order list as it is', () => {
  const { editor, getState, getModule } = createEditorStores({ patterns: [{}, {}], orders: [0] });
  editor.viewPattern(1);
  expect(getState()).toMatchObject({ position: 0, patternIndex: 1 });
  expect(getModule().orders).toEqual([0]);
});

test('undoing a new pattern leaves the view on a pattern that exists', () => {
  const { editor, getState } = createEditorStores();
  editor.insertNewPattern(0);
  editor.undoEdit();
  expect(getState()).toMatchObject({ position: 0, patternIndex: 0 });
});

test('removing channels moves the cursor and the selection off them', () => {
  const { editor, getState } = createEditorStores({ channelCount: 8 });
  editor.setCursor({ channelIndex: 7 });
  editor.selectRange('track');
  editor.setChannelCount(4);
  expect(getState()).toMatchObject({ cursor: { channelIndex: 3 }, selection: null });
});

test('an existing module opens at its start with Record off', () => {
  const { stores, editor, getState } = createEditorStores();
  editor.setCursor({ rowIndex: 9 });
  stores.document
    .getState()
    .openDocument('other', buildModule({ patterns: [{}, {}], orders: [1] }));
  expect(getState()).toMatchObject({
    isRecording: false,
    patternIndex: 1,
    cursor: { rowIndex: 0 },
  });
});

describe('during playback', () => {
  async function playFromRow62() {
    const harness = createEditorStores({ patterns: [{}, {}, {}] });
    harness.editor.setCursor({ rowIndex: 62 });
    harness.editor.playFromCursor();
    await jest.advanceTimersByTimeAsync(440);
    harness.editor.followPlayback();
    return harness;
  }

  test('the cursor follows into the next position', async () => {
    const { getState } = await playFromRow62();
    expect(getState()).toMatchObject({ position: 1, patternIndex: 1, cursor: { rowIndex: 1 } });
  });

  test('following sets no state within a row', async () => {
    const { editor, getState } = await playFromRow62();
    const state = getState();
    editor.followPlayback();
    expect(getState()).toBe(state);
  });

  test('scrolling suspends following until the next play', async () => {
    const { editor, getState } = await playFromRow62();
    editor.moveCursorByRows(8);
    expect(getState().isFollowing).toBe(false);
    editor.playSong();
    expect(getState().isFollowing).toBe(true);
  });

  test('following that the user turned off stays off', async () => {
    const { editor, getState } = await playFromRow62();
    editor.setFollowing(false);
    editor.playSong();
    expect(getState().isFollowing).toBe(false);
  });

  test('selecting a position makes the song continue there', async () => {
    const { stores, editor } = await playFromRow62();
    editor.selectPosition(2);
    await jest.advanceTimersByTimeAsync(200);
    expect(stores.playback.getState().getAudiblePosition().position).toBe(2);
  });

  test('the view does not flick back while the jump is not yet audible', async () => {
    const { editor, getState } = await playFromRow62();
    editor.selectPosition(2);
    await jest.advanceTimersByTimeAsync(1);
    editor.followPlayback();
    expect(getState().position).toBe(2);
  });
});
