import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { FAKE_MIDI_KEYBOARD, FAKE_MIDI_SYNTH } from '../../dev/fakes/FakeMidiPort';
import { storeSettings } from '../../dev/scenarios/Scenario';
import { formatCell } from '../../src/core/mod-format/formatCell';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { buildModule, buildSample } from '../support/buildModule';
import { openModule, readSavedBytes } from '../support/library';
import { layOutGrid, moveCursor } from '../support/patternEditor';
import { advanceTime, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { buildSineSample } from '../support/sequencing';
import { measureFrequency } from '../support/signals';

const NOTE_ON = 0x90;
const ROW_DURATION_MS = 120;
const SINE_LENGTH = 16;

let services, midiPort;

beforeEach(() => {
  services = createFakeServices();
  midiPort = services.midiPort;
});

async function openEditor(rows, settings = {}) {
  midiPort.plugDevice('input', FAKE_MIDI_KEYBOARD);
  midiPort.plugDevice('output', FAKE_MIDI_SYNTH);
  await storeSettings(services, {
    midiIn: FAKE_MIDI_KEYBOARD,
    midiOut: FAKE_MIDI_SYNTH,
    ...settings,
  });
  const samples = [
    buildSample({ loopLength: 32 }),
    { ...buildSineSample(SINE_LENGTH), name: 'Sine' },
  ];
  await openModule(buildModule({ patterns: [rows], samples }), services);
  await layOutGrid();
}

function receiveBytes(...bytes) {
  act(() => midiPort.receiveBytes(...bytes));
}

async function changeDevices(change) {
  act(change);
  await advanceTime(0);
}

/** Returns the text of the cells with a note in one row, as autosave wrote it. */
async function readSavedNotes(rowIndex) {
  await advanceTime(600);
  const module = parseModule(await readSavedBytes(services, 'Test song'));
  return module.patterns[0][rowIndex].filter(({ period }) => period > 0).map(formatCell);
}

describe('input', () => {
  test('a note-on inserts at the cursor during record', async () => {
    await openEditor({});
    await pressControl('switch', 'Record');
    await moveCursor('increment', 2);
    receiveBytes(NOTE_ON, 60, 100);
    expect(await readSavedNotes(2)).toEqual(['C-3 01 ···']);
  });

  test('a note-on only previews while Record is off', async () => {
    services.audioEngine.isCapturing = true;
    await openEditor({});
    receiveBytes(NOTE_ON, 60, 100);
    expect(await readSavedNotes(0)).toEqual([]);
    const [left] = services.audioEngine.getCapturedOutput().channelData;
    expect(left.some((value) => Math.abs(value) > 0.05)).toBe(true);
  });

  test('a chord spreads over adjacent channels, with velocity as Cxx', async () => {
    await openEditor({}, { midiVelocityEnabled: true });
    await pressControl('switch', 'Record');
    receiveBytes(NOTE_ON, 60, 127, 64, 64);
    expect(await readSavedNotes(0)).toEqual(['C-3 01 C40', 'E-3 01 C20']);
  });

  test('a note above B-3 is written an octave lower', async () => {
    await openEditor({});
    await pressControl('switch', 'Record');
    receiveBytes(NOTE_ON, 83, 100);
    expect(await readSavedNotes(0)).toEqual(['B-3 01 ···']);
  });

  test('a note-on during playback is written to the audible row', async () => {
    await openEditor({});
    await pressControl('switch', 'Record');
    await pressButton('Play song');
    await advanceTime(3.3 * ROW_DURATION_MS);
    receiveBytes(NOTE_ON, 60, 100);
    await pressButton('Stop');
    expect(await readSavedNotes(3)).toEqual(['C-3 01 ···']);
  });
});

describe('input in the Sample Editor, with Record on', () => {
  beforeEach(async () => {
    services.audioEngine.isCapturing = true;
    await openEditor({});
    await pressControl('switch', 'Record');
    await pressTab('Samples');
    await pressButton('02 Sine');
    receiveBytes(NOTE_ON, 48, 100);
  });

  test('plays the edited sample at the pitch of the note', async () => {
    await advanceTime(500);
    const { channelData, sampleRate } = services.audioEngine.getCapturedOutput();
    expect(measureFrequency(channelData[0]) * sampleRate).toBeCloseTo(8287 / SINE_LENGTH, -1);
  });

  test('writes nothing to the pattern', async () => {
    expect(await readSavedNotes(0)).toEqual([]);
  });
});

describe('output', () => {
  beforeEach(async () => {
    await openEditor({ 0: 'C-3 01 --- | E-3 01 ---', 2: 'G-3 01 ---' }, { midiChannel: 16 });
    await pressButton('Play song');
    await advanceTime(ROW_DURATION_MS);
  });

  test('each track has its own channel from the base channel, wrapping after 16', () => {
    expect(midiPort.getSoundingNotes()).toEqual([
      { channel: 16, note: 60 },
      { channel: 1, note: 64 },
    ]);
  });

  test('no note hangs after Stop', async () => {
    await pressButton('Stop');
    await advanceTime(4 * ROW_DURATION_MS);
    expect(midiPort.getSoundingNotes()).toEqual([]);
  });
});

describe('settings', () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressTab('Settings');
  });

  async function selectKeyboard() {
    await changeDevices(() => midiPort.plugDevice('input', FAKE_MIDI_KEYBOARD));
    await pressButton('MIDI in');
    await pressControl('radio', FAKE_MIDI_KEYBOARD);
  }

  test('without devices the rows say what to plug in', () => {
    expect(screen.getAllByText(/^No devices found/)).toHaveLength(2);
  });

  test('a message from the selected device turns the activity light on briefly', async () => {
    await selectKeyboard();
    receiveBytes(NOTE_ON, 60, 100);
    expect(screen.getByLabelText('MIDI input active')).toBeOnTheScreen();
    await advanceTime(500);
    expect(screen.getByLabelText('MIDI input idle')).toBeOnTheScreen();
  });

  test('an unplugged device is shown as disconnected', async () => {
    await selectKeyboard();
    await changeDevices(() => midiPort.unplugDevices('input'));
    expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  });
});
