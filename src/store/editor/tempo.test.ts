import { createEditorStores } from '../../../test/support/createEditorStores';
import { parseModule } from '../../core/mod-format/parseModule';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { getInitialTempo } from '../../core/mod-format/tempo';

const TEMPO = { bpm: 140, speed: 4 };
const FULL_ROW = '--- -- C10 | --- -- C10 | --- -- C10 | --- -- C10';

function createEditorAtTempo(moduleOptions) {
  const harness = createEditorStores({ patterns: [{}, {}], ...moduleOptions });
  harness.editor.setTempo(TEMPO);
  return harness;
}

test('BPM and speed survive saving', () => {
  const { getModule } = createEditorAtTempo();
  expect(getInitialTempo(parseModule(serializeModule(getModule())))).toEqual(TEMPO);
});

test.each(
  Object.entries({
    'moving position 0': (editor) => editor.movePosition(0, 1),
    'deleting position 0': (editor) => editor.deletePosition(0),
    'another pattern at position 0': (editor) => editor.setPositionPattern(0, 1),
    'inserting a row': (editor) => editor.insertRow('allChannels'),
    'deleting row 0': (editor) => editor.deleteRow('allChannels'),
    'removing the channels that held them': (editor) => editor.setChannelCount(4),
    'a note-off in their cell': (editor) => {
      editor.setCursor({ channelIndex: 7 });
      editor.enterNoteOff();
    },
    'cutting the pattern': (editor) => {
      editor.selectRange('pattern');
      editor.cutSelection();
    },
    'pasting over row 0': (editor) => {
      editor.selectPosition(1);
      editor.selectRange('pattern');
      editor.copySelection();
      editor.selectPosition(0);
      editor.pasteClipboard();
    },
  }),
)('BPM and speed survive %s', (_, edit) => {
  const { editor, getModule } = createEditorAtTempo({
    channelCount: 8,
    patterns: [{ 0: 'C-3' }, {}],
  });
  const module = getModule();
  edit(editor);
  expect(getModule()).not.toBe(module);
  expect(getInitialTempo(getModule())).toEqual(TEMPO);
});

test('a tempo change is refused with a message when row 0 has no free effect column', () => {
  const { getRows, getToast } = createEditorAtTempo({ patterns: [{ 0: FULL_ROW }] });
  expect(getRows()).toEqual({ 0: FULL_ROW });
  expect(getToast().message).toBe('Row 00 has no free effect column');
});

test('a BPM change is refused in a song whose F20 is a speed', () => {
  const patterns = [{ 1: '--- -- F20', 2: '--- -- F06' }];
  const { getToast } = createEditorAtTempo({ patterns, orders: new Array(20).fill(0) });
  expect(getToast().message).toBe('This module has no BPM to change');
});

test('a reordering that would lose the tempo is refused with a message', () => {
  const { editor, getModule, getToast } = createEditorAtTempo({ patterns: [{}, { 0: FULL_ROW }] });
  editor.movePosition(1, 0);
  expect(getModule().orders).toEqual([0, 1]);
  expect(getToast().message).toBe('Row 00 has no free effect column');
});

test('a pattern that moves to the start keeps its own Fxx, and a toast says so', () => {
  const { editor, getToast } = createEditorAtTempo({ patterns: [{}, { 0: '--- -- F03' }] });
  editor.movePosition(1, 0);
  expect(getToast().message).toBe('The song now starts at 140 BPM, speed 3');
});

test('a BPM change reaches the copies of the first pattern', () => {
  const { editor, getRows } = createEditorStores({ patterns: [{ 0: '--- -- F8C' }] });
  editor.copyToNewPattern(0);
  editor.setTempo({ bpm: 100 });
  expect(getRows(1)).toEqual({ 0: '--- -- F64' });
});

test('a song with tempo changes keeps them when a stepper passes their value', () => {
  const { editor, getRows } = createEditorStores({
    patterns: [{ 0: '--- -- F06', 8: '--- -- F05' }],
  });
  [5, 4].forEach((speed) => editor.setTempo({ speed }, 'stepper'));
  expect(getRows()).toEqual({ 0: '--- -- F04', 8: '--- -- F05' });
});

test('stepping the pattern of position 0 writes no Fxx into the patterns on the way', () => {
  const { editor, getRows } = createEditorAtTempo({ patterns: [{}, {}, {}] });
  [1, 2].forEach((patternIndex) => editor.setPositionPattern(0, patternIndex));
  expect(getRows(1)).toEqual({});
});

test('clearing the Fxx itself removes it', () => {
  const { editor, getRows } = createEditorStores({ patterns: [{ 0: '--- -- F8C' }] });
  editor.clearField('effect');
  expect(getRows()).toEqual({});
});
