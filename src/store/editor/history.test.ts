import fc from 'fast-check';

import { buildSample } from '../../../test/support/buildModule';
import { createEditorStores } from '../../../test/support/createEditorStores';
import { areArraysEqual } from '../../core/common/arrays';
import { CHORD_TYPES } from '../../core/editing/autoChord';
import { CHANNEL_COUNTS } from '../../core/mod-format/Module';
import { parseModule } from '../../core/mod-format/parseModule';
import { serializeModule } from '../../core/mod-format/serializeModule';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function repeatCall(count, call) {
  for (let index = 0; index < count; index++) call();
}

test('keeps the last 50 steps', () => {
  const { editor, getRows } = createEditorStores();
  repeatCall(52, editor.enterNoteOff);
  repeatCall(52, editor.undoEdit);
  expect(Object.keys(getRows())).toEqual(['0', '1']);
});

test('a new edit discards the redo steps', () => {
  const { editor, getRows } = createEditorStores();
  editor.setCellEffect(0xc, 1);
  editor.undoEdit();
  editor.setCellEffect(0xc, 2);
  editor.redoEdit();
  expect(getRows()).toEqual({ 0: '--- -- C02' });
});

test('an edit that changes nothing is no step', () => {
  const { stores, editor } = createEditorStores();
  editor.clearCell();
  expect(stores.document.getState().songHistory.undoStack).toEqual([]);
});

test('consecutive channel count changes are one step', () => {
  const { editor, getModule } = createEditorStores();
  [8, 4, 8, 6].forEach((channelCount) => editor.setChannelCount(channelCount));
  editor.undoEdit();
  expect(getModule().channelCount).toBe(4);
});

test('undo shows the pattern that it changes', () => {
  const { editor, getState } = createEditorStores({ patterns: [{}, {}] });
  editor.enterNoteOff();
  editor.selectPosition(1);
  editor.undoEdit();
  expect(getState()).toMatchObject({ position: 0, patternIndex: 0 });
});

test('undoing a note keeps a sample that was recorded later', () => {
  const { stores, editor, playNote, getModule } = createEditorStores();
  const sample = buildSample();
  playNote(60);
  stores.document.getState().commitSample(2, sample);
  editor.undoEdit();
  expect(getModule().samples[1]).toBe(sample);
});

test("a toast's Undo is dismissed by the next edit, which it would undo instead", () => {
  const { editor, getToast } = createEditorStores({ patterns: [{}, {}] });
  editor.deletePosition(1);
  editor.enterNoteOff();
  expect(getToast()).toBeNull();
});

describe('any sequence of up to 50 edits', () => {
  const generateInteger = (min, max) => fc.integer({ min, max });
  const generateCall = (name, ...parameters) => fc.tuple(fc.constant(name), ...parameters);
  const address = fc.record({
    rowIndex: fc.oneof(fc.constant(0), fc.nat(63)),
    channelIndex: fc.nat(7),
  });
  const scope = fc.constantFrom('track', 'allChannels');
  // Functions of the module stand for parameters whose range depends on earlier edits.
  const position = fc.nat(127).map((value) => (module) => value % module.orders.length);
  const patternIndex = fc.nat(99).map((value) => (module) => value % module.patterns.length);

  const setUpCall = fc.oneof(
    generateCall('setCursor', address),
    generateCall('moveCursorByDigits', fc.nat(5)),
    generateCall('setSelection', address, address),
    generateCall('selectRange', fc.constantFrom('rows', 'track', 'pattern')),
    generateCall('copySelection'),
    generateCall('viewPattern', patternIndex),
    generateCall(
      'setAutoChord',
      fc.record({ enabled: fc.boolean(), type: fc.constantFrom(...CHORD_TYPES) }),
    ),
  );
  const editCall = fc.oneof(
    generateCall('pressNote', fc.nat(127)),
    generateCall('setCellSample', generateInteger(1, 31)),
    generateCall('setCellEffect', fc.nat(15), fc.nat(255)),
    generateCall('adjustCellEffect', fc.nat(15), fc.nat(255)),
    generateCall('enterDigit', fc.nat(15), fc.constantFrom('down', 'right')),
    generateCall('enterNoteOff'),
    generateCall('clearField'),
    generateCall('insertRow', scope),
    generateCall('deleteRow', scope),
    generateCall('cutSelection'),
    generateCall('pasteClipboard', fc.constantFrom('overwrite', 'mix')),
    generateCall('transposeSelection', generateInteger(-12, 12)),
    generateCall('interpolateSelection'),
    generateCall('changeSelectionSample', generateInteger(1, 31)),
    generateCall('fillSelection', fc.record({ hitCount: generateInteger(1, 16) })),
    generateCall('insertNewPattern', position),
    generateCall('repeatPosition', position),
    generateCall('copyToNewPattern', position),
    generateCall('appendPosition', patternIndex),
    generateCall('deletePosition', position),
    generateCall('movePosition', position, position),
    generateCall('setPositionPattern', position, fc.nat(8)),
    generateCall('removeUnusedPatterns'),
    generateCall('renameModule', fc.string({ unit: 'grapheme', maxLength: 25 })),
    generateCall(
      'setTempo',
      fc.record({ bpm: generateInteger(32, 255), speed: generateInteger(1, 31) }),
    ),
    generateCall('setChannelCount', fc.constantFrom(...CHANNEL_COUNTS)),
  );
  const calls = fc.array(fc.tuple(setUpCall, editCall), { maxLength: 50, size: 'max' });

  function assertAfterEdits(assertResult) {
    const patterns = [{ 0: 'C-2 01 F90 | E-2 01 C10', 8: '| --- -- C40' }, { 63: 'G-3 01 B01' }];
    const property = fc.property(calls, (callPairs) => {
      const { editor, getModule } = createEditorStores({ patterns });
      const getBytes = () => serializeModule(getModule());
      const originalBytes = getBytes();
      for (const [name, ...parameters] of callPairs.flat()) {
        editor[name](
          ...parameters.map((value) => (typeof value === 'function' ? value(getModule()) : value)),
        );
      }
      assertResult({ editor, getBytes, originalBytes, editedBytes: getBytes() });
    });
    fc.assert(property, { seed: 3, numRuns: 40 });
  }

  test('fully undone gives the original bytes', () => {
    assertAfterEdits(({ editor, getBytes, originalBytes }) => {
      repeatCall(50, editor.undoEdit);
      expect(areArraysEqual(getBytes(), originalBytes)).toBe(true);
    });
  });

  test('fully undone and redone gives the edited bytes', () => {
    assertAfterEdits(({ editor, getBytes, editedBytes }) => {
      repeatCall(50, editor.undoEdit);
      repeatCall(50, editor.redoEdit);
      expect(areArraysEqual(getBytes(), editedBytes)).toBe(true);
    });
  });

  test('gives a file that parses and saves unchanged', () => {
    assertAfterEdits(({ editedBytes }) => {
      expect(areArraysEqual(serializeModule(parseModule(editedBytes)), editedBytes)).toBe(true);
    });
  });
});
