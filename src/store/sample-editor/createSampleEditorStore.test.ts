import { createFakeServices } from '../../../dev/createFakeServices';
import { buildCaf, buildWav } from '../../../test/support/audioFiles';
import { buildModule, buildSample } from '../../../test/support/buildModule';
import { createEditorStores } from '../../../test/support/createEditorStores';
import { createNoise, createTone } from '../../../test/support/signals';
import { encodeLatin1 } from '../../core/common/latin1';
import { decodeAudioFile } from '../../core/sampling/decodeAudioFile';
import { quantizeFrames } from '../../core/sampling/quantization';
import { createSampleEditorStore } from './createSampleEditorStore';

const RAMP = buildSample({ name: 'Ramp', data: Int8Array.of(1, 2, 3, 4, 5, 6, 7, 8) });
/** Rises through zero every 40 bytes. */
const TONE = buildSample({
  data: quantizeFrames(createTone({ frequencyHz: 100, sampleRate: 4000 })),
});

let services;
let stores;
let actions;

function openSamples(samples, patterns = [{}]) {
  stores.document.getState().openDocument('id', buildModule({ samples, patterns }));
}

function getSample(sampleNumber = 1) {
  return stores.document.getState().module.samples[sampleNumber - 1];
}

function getToast() {
  return stores.toast.getState().currentToast;
}

function startImport(bytes, fileName = 'Sound.wav') {
  services.fileExchange.filesToPick = [services.fileExchange.createExternalFile(fileName, bytes)];
  return actions.importFile();
}

async function finishTask(task) {
  await jest.runAllTimersAsync();
  await task;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  const editorStores = createEditorStores().stores;
  stores = {
    ...editorStores,
    sampleEditor: createSampleEditorStore({ ...editorStores, services }),
  };
  actions = stores.sampleEditor.getState();
  openSamples([RAMP]);
});

describe('selection', () => {
  test('is ordered, even and inside the data', () => {
    actions.setSelection(99, 2.7);
    expect(stores.sampleEditor.getState().selection).toEqual({ start: 2, end: 8 });
  });

  test('an edge stops at the other edge', () => {
    actions.setSelection(2, 4);
    actions.setSelectionEdge('start', 6);
    expect(stores.sampleEditor.getState().selection).toEqual({ start: 4, end: 4 });
  });

  test('is dropped when undo changes the length of the data', () => {
    actions.copySelection();
    actions.pasteClipboard();
    stores.document.getState().undoSampleEdit();
    expect(stores.sampleEditor.getState().selection).toBeNull();
  });

  test('is dropped when another slot is selected', () => {
    actions.setSelection(0, 4);
    stores.editor.getState().selectSample(2);
    expect(stores.sampleEditor.getState().selection).toBeNull();
  });

  test('a cursor lets an edit apply to the whole sample', () => {
    actions.setSelection(4, 4);
    actions.reverseSelection();
    expect(getSample().data).toEqual(Int8Array.of(8, 7, 6, 5, 4, 3, 2, 1));
  });
});

describe('clipboard', () => {
  test('cut data is pasted at the cursor', () => {
    actions.setSelection(0, 2);
    actions.cutSelection();
    actions.setSelection(4, 4);
    actions.pasteClipboard();
    expect(getSample().data).toEqual(Int8Array.of(3, 4, 5, 6, 1, 2, 7, 8));
  });

  test('copied data is pasted into an empty slot of another module', () => {
    actions.copySelection();
    openSamples([]);
    actions.pasteClipboard();
    expect(getSample().data).toEqual(RAMP.data);
  });

  test('a paste past the limit warns', () => {
    openSamples([buildSample({ data: new Int8Array(70_000) })]);
    actions.copySelection();
    actions.pasteClipboard();
    expect(getToast()).toMatchObject({ kind: 'warning', message: 'Truncated to 131,070 bytes' });
  });
});

describe('loop', () => {
  test('a new loop covers the selection', () => {
    actions.setSelection(2, 6);
    actions.setLoopEnabled(true);
    expect(getSample()).toMatchObject({ loopStart: 2, loopLength: 4 });
  });

  test.each([
    [false, 410],
    [true, 400],
  ])('with snap %s, a start dragged to 410 lands on %d', (isSnapEnabled, expectedStart) => {
    openSamples([{ ...TONE, loopLength: 4000 }]);
    actions.setSnapEnabled(isSnapEnabled);
    actions.dragLoopEdge('start', 410, 'drag');
    expect(getSample().loopStart).toBe(expectedStart);
  });

  test('Find loop sets a loop of whole periods', async () => {
    openSamples([TONE]);
    await finishTask(actions.findLoop());
    expect(getSample().loopLength).toBeGreaterThan(0);
    expect(getSample().loopLength % 40).toBe(0);
  });
});

test('Tune to C says that noise has no pitch', async () => {
  openSamples([buildSample({ data: quantizeFrames(createNoise(4000)) })]);
  await finishTask(actions.tuneToC());
  expect(getToast().message).toBe('No steady pitch found');
});

describe('undo', () => {
  test('reaches back 50 steps', () => {
    for (let volume = 1; volume <= 60; volume++) actions.setSampleField('volume', volume);
    for (let step = 0; step < 60; step++) stores.document.getState().undoSampleEdit();
    expect(getSample().volume).toBe(10);
  });

  test('selects the slot that it changes', () => {
    actions.reverseSelection();
    stores.editor.getState().selectSample(9);
    stores.document.getState().undoSampleEdit();
    expect(stores.editor.getState().sampleNumber).toBe(1);
  });

  test.each([
    ['Clear', () => actions.clearSlot()],
    ['Rename', () => actions.renameSample('Saw')],
    ['loading a sample', () => actions.loadSample(TONE)],
    ['an import', () => startImport(buildWav())],
  ])('in the toast of %s restores the slot', async (_, runAction) => {
    await finishTask(runAction());
    expect(getSample()).not.toEqual(RAMP);
    getToast().action.onPress();
    expect(getSample()).toBe(RAMP);
  });

  describe.each([
    ['a later edit', () => actions.reverseSelection()],
    ['the Undo button', () => stores.document.getState().undoSampleEdit()],
    ['opening another module', () => openSamples([TONE])],
  ])('after %s', (_, changeDocument) => {
    beforeEach(() => {
      actions.setSampleField('volume', 10);
      actions.renameSample('Saw');
    });

    test('is no longer offered in a toast', () => {
      changeDocument();
      expect(getToast()).toBeNull();
    });

    test('ignores a late press on the dismissed toast', () => {
      const { action } = getToast();
      changeDocument();
      actions.setSampleField('volume', 20);
      action.onPress();
      expect(getSample().volume).toBe(20);
    });
  });
});

describe('tasks', () => {
  test('an MP3 with the wrong extension goes to the platform decoder', async () => {
    services.audioShare.decodedAudio = {
      sampleRate: 44_100,
      channelData: [createNoise(44_100)],
    };
    await finishTask(startImport(encodeLatin1('\xff\xfb\x90\x00'), 'Vocal.WAV'));
    expect([getSample().name, getSample().data.length]).toEqual(['Vocal', 16_574]);
  });

  test('a compressed CAF file goes to the iOS decoder', async () => {
    services.audioShare.decodedAudio = { sampleRate: 16_574, channelData: [createNoise(100)] };
    await finishTask(startImport(buildCaf({ data: [], formatId: 'alac' })));
    expect(getSample().data).toHaveLength(100);
  });

  test('a compressed CAF file is refused with its cause on Android', async () => {
    services.system.platform = 'android';
    await finishTask(startImport(buildCaf({ data: [], formatId: 'alac' })));
    expect(getToast().detail).toMatch('compressed CAF');
  });

  test('a file that holds only dither is refused as silent', async () => {
    await finishTask(startImport(buildWav({ data: Int16Array.of(0, 1, -1, 0).buffer })));
    expect(getToast().detail).toMatch('It is silent');
    expect(getSample()).toBe(RAMP);
  });

  test.each([
    ['the user cancels it', () => actions.cancelTask()],
    ['another module is opened', () => openSamples([RAMP])],
  ])('an import changes nothing once %s', async (_, interruptTask) => {
    const task = startImport(buildWav());
    interruptTask();
    await finishTask(task);
    expect(getSample()).toBe(RAMP);
    expect(stores.sampleEditor.getState().activeTask).toBeNull();
  });

  test('the audio clipboard receives a 44.1 kHz stereo WAV file', async () => {
    let audio;
    services.audioShare.copyAudioFile = async (uri) => {
      audio = decodeAudioFile(services.fileExchange.getFile(uri).bytes);
    };
    openSamples([buildSample({ data: new Int8Array(16_574) })]);
    await finishTask(actions.copyToAudioClipboard());
    expect(audio.sampleRate).toBe(44_100);
    expect(audio.channelData.map(({ length }) => length)).toEqual([44_100, 44_100]);
  });

  test('a shared file is named after the sample, without path separators', async () => {
    actions.renameSample('../st-01:bass');
    await finishTask(actions.shareAsWav());
    expect(services.fileExchange.sharedFiles).toMatchObject([
      { name: 'st-01 bass.wav', mimeType: 'audio/wav' },
    ]);
  });

  test('sharing on a full disk names the cause', async () => {
    services.fileExchange.isDiskFull = true;
    await finishTask(actions.shareAsWav());
    expect(getToast().detail).toMatch('out of space');
  });

  test('Render to sample bounces the selection into the first free slot', async () => {
    openSamples([TONE], [{ 4: 'C-3 01' }]);
    stores.editor
      .getState()
      .setSelection({ rowIndex: 4, channelIndex: 0 }, { rowIndex: 7, channelIndex: 1 });
    await finishTask(actions.renderSelectionToSample());
    expect([getSample(2).name, getSample(2).data.length]).toEqual(['Pattern 00 rows 04-07', 7956]);
  });
});
