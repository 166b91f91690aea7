import { createEditorStores } from '../../../test/support/createEditorStores';

const createHandler = () => ({ onNoteOn: jest.fn(), onNoteOff: jest.fn() });

let harness;
let noteInput;

beforeEach(() => {
  jest.useFakeTimers();
  harness = createEditorStores();
  noteInput = harness.stores.noteInput.getState();
});

test('without a handler a note is previewed and not written, although Record is on', () => {
  noteInput.pressNote(100);
  expect(harness.getPreviewCount()).toBe(1);
  expect(harness.getRows()).toEqual({});
});

test('a note is silent while no module is open', () => {
  harness.stores.document.getState().closeDocument();
  noteInput.pressNote(60);
  expect(harness.getPreviewCount()).toBe(0);
});

test('only the latest handler receives a note', () => {
  const [earlierHandler, latestHandler] = [createHandler(), createHandler()];
  noteInput.addNoteHandler(earlierHandler);
  noteInput.addNoteHandler(latestHandler);
  noteInput.pressNote(60, { velocity: 90 });
  expect(latestHandler.onNoteOn).toHaveBeenCalledWith(60, { velocity: 90 });
  expect(earlierHandler.onNoteOn).not.toHaveBeenCalled();
});

test('a note-off goes where its note-on went', () => {
  noteInput.pressNote(60);
  noteInput.addNoteHandler(createHandler());
  noteInput.releaseNote(60);
  expect(harness.getPreviewCount()).toBe(0);
});

test('removing a handler releases its held notes once', () => {
  const handler = createHandler();
  const removeHandler = noteInput.addNoteHandler(handler);
  noteInput.pressNote(60);
  removeHandler();
  noteInput.releaseNote(60);
  expect(handler.onNoteOff.mock.calls).toEqual([[60]]);
});
