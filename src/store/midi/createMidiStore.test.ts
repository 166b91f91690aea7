import { createFakeServices } from '../../../dev/createFakeServices';
import { FAKE_MIDI_KEYBOARD, FAKE_MIDI_SYNTH } from '../../../dev/fakes/FakeMidiPort';
import { storeSettings } from '../../../dev/scenarios/Scenario';
import { buildModule, buildSample } from '../../../test/support/buildModule';
import { createStores } from '../createStores';

const ROW_DURATION_MS = 120;

let services, stores, midiPort;

function buildSong(rows) {
  return buildModule({ patterns: [rows], samples: [buildSample({ loopLength: 32 })] });
}

function advanceRows(rowCount) {
  return jest.advanceTimersByTimeAsync(rowCount * ROW_DURATION_MS);
}

function getStartedNotes() {
  const noteOns = midiPort.getDeliveredMessages().filter(({ kind }) => kind === 'noteOn');
  return noteOns.map(({ note }) => note);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  midiPort = services.midiPort;
  midiPort.plugDevice('input', FAKE_MIDI_KEYBOARD);
  midiPort.plugDevice('output', FAKE_MIDI_SYNTH);
  await storeSettings(services, { midiIn: FAKE_MIDI_KEYBOARD, midiOut: FAKE_MIDI_SYNTH });
  stores = createStores(services);
  stores.document.getState().openDocument('song', buildSong({ 1: 'C-3 01 ---', 4: 'E-3 01 ---' }));
  await advanceRows(0);
});

afterEach(() => jest.useRealTimers());

describe('devices', () => {
  test('unplugging the keyboard ends the preview of a held note', async () => {
    midiPort.receiveBytes(0x90, 60, 100);
    expect(stores.playback.getState().previewIds).toHaveLength(1);
    midiPort.unplugDevices('input');
    await advanceRows(1);
    expect(stores.playback.getState().previewIds).toEqual([]);
  });

  test('the selected device opens when it is plugged in again', async () => {
    midiPort.unplugDevices('input');
    midiPort.plugDevice('input', FAKE_MIDI_KEYBOARD);
    await advanceRows(0);
    expect(await midiPort.getDevices('input')).toMatchObject([{ isOpen: true }]);
  });

  test('selecting a refused device again retries it', async () => {
    midiPort.plugDevice('output', 'Drum machine');
    const statuses = [];
    for (const isRefusing of [true, false]) {
      midiPort.isRefusing = isRefusing;
      stores.midi.getState().selectDevice('output', 'Drum machine');
      await advanceRows(0);
      statuses.push(stores.midi.getState().output.status);
    }
    expect(statuses).toEqual(['refused', 'open']);
  });
});

test('each pass of a looped pattern ends its note before sending it again', async () => {
  stores.document.getState().commitSong(buildSong(['C-3 01 ---', '--- -- D00']));
  stores.playback.getState().playPattern({ patternIndex: 0 });
  await advanceRows(3);
  const kinds = midiPort.getDeliveredMessages().map(({ kind }) => kind);
  expect(kinds).toEqual(['noteOn', 'noteOff', 'noteOn']);
});

test('a burst of messages changes the state once', () => {
  const listener = jest.fn();
  stores.midi.subscribe(listener);
  for (let pressure = 0; pressure < 10; pressure++) midiPort.receiveBytes(0xd0, pressure);
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('while one note sounds and the next is queued', () => {
  beforeEach(async () => {
    Object.assign(services.audioEngine, { outputLatencyMs: 80, isCapturing: true });
    stores.playback.getState().playSong();
    await advanceRows(3);
  });

  test('the note is stamped with the time of its first audible frame', () => {
    const { audioEngine } = services;
    const [left] = audioEngine.getCapturedOutput().channelData;
    const onsetTimeMs = audioEngine.getFrameTimeMs(left.findIndex((value) => value !== 0));
    expect(midiPort.getDeliveredMessages()[0].timeMs).toBeCloseTo(onsetTimeMs, 0);
  });

  test.each([
    ['stopping', () => stores.playback.getState().stopPlayback()],
    ['pausing', () => stores.playback.getState().pausePlayback()],
    ['muting', () => stores.playback.getState().toggleMute(0)],
    ['an audio interruption', () => services.audioEngine.interruptOutput()],
    ['a transfer or a microphone recording', () => stores.playback.getState().reserveOutput()],
    ['playing another module', () => stores.playback.getState().playModule('other', buildSong({}))],
    ['deselecting the device', () => stores.midi.getState().selectDevice('output', null)],
  ])('%s ends the first and withdraws the second', async (_name, performAction) => {
    performAction();
    await advanceRows(4);
    expect(getStartedNotes()).toEqual([60]);
    expect(midiPort.getSoundingNotes()).toEqual([]);
  });

  test('resuming after a pause sends the queued note once', async () => {
    stores.playback.getState().pausePlayback();
    await advanceRows(4);
    stores.playback.getState().resumePlayback();
    await advanceRows(4);
    expect(getStartedNotes()).toEqual([60, 64]);
  });

  test('an edit replaces the queued note', async () => {
    stores.document.getState().commitSong(buildSong({ 1: 'C-3 01 ---', 4: 'G-3 01 ---' }));
    await advanceRows(4);
    expect(getStartedNotes()).toEqual([60, 67]);
    expect(midiPort.getSoundingNotes()).toEqual([{ channel: 1, note: 67 }]);
  });

  test('an unplugged instrument is silenced when it returns', async () => {
    midiPort.unplugDevices('output');
    await advanceRows(4);
    expect(midiPort.getSoundingNotes()).toHaveLength(1);
    midiPort.plugDevice('output', FAKE_MIDI_SYNTH);
    await advanceRows(0);
    expect(midiPort.getSoundingNotes()).toEqual([]);
  });
});
