import { createEditorStores } from '../../../test/support/createEditorStores';

const [C3, D3, E3, G3] = [60, 62, 64, 67];
const ROW_DURATION_MS = 120;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('step entry', () => {
  test('writes note and sample, and keeps the effect', () => {
    const { editor, playNote, getRows } = createEditorStores({ patterns: [{ 0: 'G-1 01 A04' }] });
    editor.selectSample(7);
    playNote(C3);
    expect(getRows()).toEqual({ 0: 'C-3 07 A04' });
  });

  test('advances by the edit step and wraps', () => {
    const { editor, playNote, getState } = createEditorStores();
    editor.setEditStep(4);
    editor.setCursor({ rowIndex: 62 });
    playNote(C3);
    expect(getState().cursor.rowIndex).toBe(2);
  });

  test('only previews while Record is off', () => {
    const { editor, getRows, getPreviewCount } = createEditorStores();
    editor.setRecording(false);
    editor.pressNote(C3);
    expect(getRows()).toEqual({});
    expect(getPreviewCount()).toBe(1);
  });

  test('replaces a note-off, which would silence the note', () => {
    const { playNote, getRows } = createEditorStores({ patterns: [{ 0: '--- -- C00' }] });
    playNote(C3);
    expect(getRows()).toEqual({ 0: 'C-3 01' });
  });

  test('shifts MIDI note 83 down an octave', () => {
    const { playNote, getRows } = createEditorStores();
    playNote(83);
    expect(getRows()).toEqual({ 0: 'B-3 01' });
  });

  test.each([
    [false, '---', 'C-3 01'],
    [true, '---', 'C-3 01 C20'],
    [true, '037', 'C-3 01 037'],
  ])(
    'with the velocity option %s, a note over effect %s gives %s',
    (midiVelocityEnabled, effect, expected) => {
      const { stores, playNote, getRows } = createEditorStores({
        patterns: [{ 0: `--- -- ${effect}` }],
      });
      stores.settings.setState({ midiVelocityEnabled });
      playNote(C3, { velocity: 64 });
      expect(getRows()).toEqual({ 0: expected });
    },
  );
});

test('a note-off replaces the cell with C00', () => {
  const { editor, getRows } = createEditorStores({ patterns: [{ 0: 'C-3 01 037' }] });
  editor.enterNoteOff();
  expect(getRows()).toEqual({ 0: '--- -- C00' });
});

describe('notes played together', () => {
  test('spread over adjacent channels and advance once', () => {
    const { editor, getRows, getState } = createEditorStores();
    [C3, E3, G3].forEach((note, index) => editor.pressNote(note, { timeMs: index * 20 }));
    expect(getRows()).toEqual({ 0: 'C-3 01 | E-3 01 | G-3 01' });
    expect(getState().cursor).toMatchObject({ rowIndex: 1, channelIndex: 0 });
  });

  test('are one undo step', () => {
    const { editor, getRows } = createEditorStores();
    [C3, E3].forEach((note) => editor.pressNote(note));
    editor.undoEdit();
    expect(getRows()).toEqual({});
  });

  test('are dropped past the last channel, with a message', () => {
    const { editor, getRows, getToast } = createEditorStores();
    editor.setCursor({ channelIndex: 3 });
    [C3, E3].forEach((note) => editor.pressNote(note));
    expect(getRows()).toEqual({ 0: '| | | C-3 01' });
    expect(getToast().message).toBe('No channel left for that note');
  });

  test('exclude a legato note, which goes to the next row', () => {
    const { editor, getRows } = createEditorStores();
    editor.pressNote(C3, { timeMs: 0 });
    editor.pressNote(D3, { timeMs: 150 });
    expect(getRows()).toEqual({ 0: 'C-3 01', 1: 'D-3 01' });
  });
});

describe('auto-chord', () => {
  function createChordEditor(channelIndex = 0) {
    const stores = createEditorStores();
    stores.editor.setAutoChord({ enabled: true, type: 'major', spreadChannels: 3 });
    stores.editor.setCursor({ channelIndex });
    stores.editor.pressNote(C3);
    return stores;
  }

  test('fills the next channels', () => {
    expect(createChordEditor(1).getRows()).toEqual({ 0: '| C-3 01 | E-3 01 | G-3 01' });
  });

  test('drops the notes beyond the last channel', () => {
    expect(createChordEditor(2).getRows()).toEqual({ 0: '| | C-3 01 | E-3 01' });
  });

  test('is one undo step', () => {
    const { editor, getRows } = createChordEditor();
    editor.undoEdit();
    expect(getRows()).toEqual({});
  });

  test('sounds every note until the key is released', () => {
    const { editor, getPreviewCount } = createChordEditor();
    expect(getPreviewCount()).toBe(3);
    editor.releaseNote(C3);
    expect(getPreviewCount()).toBe(0);
  });
});

describe('live recording', () => {
  /** Plays a pattern with a note in row 0 of channel 2, which marks the audible start. */
  async function startRecording(outputLatencyMs = 0) {
    const harness = createEditorStores({ patterns: [{ 0: '| C-1 01' }] });
    const { audioEngine } = harness.services;
    let startTimeMs;
    audioEngine.outputLatencyMs = outputLatencyMs;
    harness.stores.playback
      .getState()
      .addPlaybackListener('note', ({ timeMs }) => (startTimeMs ??= timeMs));
    harness.editor.playPattern();
    await jest.advanceTimersByTimeAsync(0);
    const getRowTimeMs = (row) => startTimeMs + row * ROW_DURATION_MS;
    return {
      ...harness,
      getRowTimeMs,
      waitForRow: (row) =>
        jest.advanceTimersByTimeAsync(getRowTimeMs(row) - audioEngine.getTimeMs()),
      getRecordedRows: () => Object.keys(harness.getRows()).slice(1).map(Number),
    };
  }

  test.each([0, 250])(
    'writes at the nearest audible row with %i ms of output latency',
    async (latencyMs) => {
      const { playNote, waitForRow, getRecordedRows } = await startRecording(latencyMs);
      await waitForRow(3.8);
      playNote(C3);
      await waitForRow(8.2);
      playNote(D3);
      expect(getRecordedRows()).toEqual([4, 8]);
    },
  );

  test('uses the timestamp of a note that arrives late', async () => {
    const { playNote, waitForRow, getRowTimeMs, getRecordedRows } = await startRecording();
    await waitForRow(6);
    playNote(C3, { timeMs: getRowTimeMs(4.1) });
    expect(getRecordedRows()).toEqual([4]);
  });

  test.each([
    [4.1, 0],
    [7.2, 0],
    [7.95, 0],
    [4.1, 250],
    [6.1, 250],
  ])(
    'a note quantized from row %d to 8 sounds once with %i ms of output latency',
    async (row, latencyMs) => {
      const { stores, editor, waitForRow, getPreviewCount } = await startRecording(latencyMs);
      editor.setQuantizeRowCount(8);
      await waitForRow(row);
      editor.pressNote(C3);
      await waitForRow(9);
      const [channelPoints] = stores.playback.getState().getScopePoints(1);
      expect(getPreviewCount() + channelPoints.length).toBe(1);
    },
  );

  test('a note-off is quantized like a note', async () => {
    const { editor, waitForRow, getRows } = await startRecording();
    editor.setQuantizeRowCount(4);
    await waitForRow(3.2);
    editor.enterNoteOff();
    expect(getRows()[4]).toBe('--- -- C00');
  });

  test("a note-off is part of the recording's undo step", async () => {
    const { editor, playNote, waitForRow, getRecordedRows } = await startRecording();
    await waitForRow(1.2);
    playNote(C3);
    await waitForRow(2.2);
    editor.enterNoteOff();
    editor.undoEdit();
    expect(getRecordedRows()).toEqual([]);
  });

  test('each recording is one undo step', async () => {
    const { editor, playNote, waitForRow, getRecordedRows } = await startRecording();
    for (const rows of [
      [1.2, 2.2],
      [3.2, 4.2],
    ]) {
      editor.setRecording(true);
      for (const row of rows) {
        await waitForRow(row);
        playNote(C3);
      }
      editor.setRecording(false);
    }
    editor.undoEdit();
    expect(getRecordedRows()).toEqual([1, 2]);
  });

  test('with follow off, a note goes to the cursor', async () => {
    const { editor, playNote, waitForRow, getRecordedRows } = await startRecording();
    editor.setFollowing(false);
    editor.setCursor({ rowIndex: 40 });
    await waitForRow(2);
    playNote(C3);
    expect(getRecordedRows()).toEqual([40]);
  });
});
