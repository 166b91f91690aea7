import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { FAKE_MIDI_KEYBOARD } from '../../dev/fakes/FakeMidiPort';
import { createToneSignal, SILENT_SIGNAL } from '../../dev/fakes/ScriptedInput';
import { RECORDER_SCENARIOS } from '../../dev/scenarios/recorderScenarios';
import { storeSettings } from '../../dev/scenarios/Scenario';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { renderSong } from '../../src/core/playback/renderSong';
import { buildWav } from '../support/audioFiles';
import { buildModule } from '../support/buildModule';
import { openModule, readSavedBytes } from '../support/library';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressPianoKey,
  pressTab,
  renderApp,
} from '../support/renderApp';
import { measureFrequency } from '../support/signals';

const MODULE = buildModule({ name: 'Song', patterns: [{ 0: 'C-3 01 000' }] });
const MIDDLE_C_FREQUENCY = 261.6;

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openRecorder() {
  await openModule(MODULE, services);
  await pressTab('Samples');
  await pressButton('Actions for slot 01');
  await pressButton('Record');
}

async function openSource(sourceName) {
  await openRecorder();
  await pressTab('Other app');
  await pressButton(sourceName);
}

async function recordAudio(durationMs) {
  await pressButton('Record');
  await advanceTime(durationMs);
  await pressButton('Stop');
}

async function keepAndReadSavedModule() {
  await pressButton('Keep');
  await advanceTime(1000);
  return parseModule(await readSavedBytes(services, 'Song'));
}

function measureAudioFrequency({ sampleRate, channelData }) {
  const steadyFrames = channelData[0].subarray(0.05 * sampleRate, 0.15 * sampleRate);
  return measureFrequency(steadyFrames) * sampleRate;
}

function measureSongFrequency(module) {
  const options = { sampleRate: 48_000, soundModel: 'linear', maxDurationSeconds: 0.2 };
  return measureAudioFrequency(renderSong(module, options));
}

test('a denied microphone shows the message and links to system settings', async () => {
  services.microphone.openErrorCode = 'permissionDenied';
  await openRecorder();
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(services.system.settingsOpenCount).toBe(1);
});

test.each([44_100, 48_000])(
  '440 Hz recorded at %i Hz plays at 440 Hz on C-3',
  async (sampleRate) => {
    Object.assign(services.microphone.input, { sampleRate, signal: createToneSignal(440) });
    await openRecorder();
    await recordAudio(600);
    expect(measureSongFrequency(await keepAndReadSavedModule())).toBeCloseTo(440, 0);
  },
);

test('Listen plays the recording before it is kept', async () => {
  services.microphone.input.signal = createToneSignal(440);
  services.audioEngine.isCapturing = true;
  await openRecorder();
  await recordAudio(600);
  await pressButton('Listen');
  await advanceTime(300);
  expect(measureAudioFrequency(services.audioEngine.getCapturedOutput())).toBeCloseTo(440, 0);
});

test('Make instrument tunes a recording to C', async () => {
  services.microphone.input.signal = createToneSignal(250);
  await openRecorder();
  await recordAudio(900);
  await pressControl('switch', 'Make instrument');
  await screen.findByText('Trimmed, tuned to C, looped');
  expect(measureSongFrequency(await keepAndReadSavedModule())).toBeCloseTo(MIDDLE_C_FREQUENCY, 0);
});

test('the piano plays a hosted instrument into the recording', async () => {
  await openSource('Sine Synth');
  await pressButton('Record');
  await pressPianoKey('A-3');
  await pressButton('Stop');
  expect(measureSongFrequency(await keepAndReadSavedModule())).toBeCloseTo(440, 0);
});

test('the hardware keyboard plays a hosted instrument', async () => {
  await openSource('Sine Synth');
  act(() => services.hardwareKeyboard.pressKey('KeyQ'));
  await advanceTime(100);
  expect(screen.getByLabelText('Input level')).toHaveAccessibilityValue({ text: '-6 dB' });
});

test('MIDI notes reach a hosted instrument with their velocity and octave', async () => {
  const sendMidiToSource = jest.spyOn(services.audioShare, 'sendMidiToSource');
  services.midiPort.plugDevice('input', FAKE_MIDI_KEYBOARD);
  await storeSettings(services, { midiIn: FAKE_MIDI_KEYBOARD });
  await openSource('Sine Synth');
  act(() => services.midiPort.receiveBytes(0x90, 96, 37, 0x80, 96, 0));
  expect(sendMidiToSource.mock.calls).toEqual([
    [0x90, 96, 37],
    [0x80, 96, 0],
  ]);
});

describe('when apps cannot be listed', () => {
  beforeEach(async () => {
    RECORDER_SCENARIOS['source-list-fails'](services);
    await openRecorder();
    await pressTab('Other app');
  });

  test('the source list says so', () => {
    expect(screen.getByText('Apps could not be listed')).toBeOnTheScreen();
  });

  test('Try again shows that the list is loading', async () => {
    await pressButton('Try again');
    expect(screen.getByText('Looking for apps')).toBeOnTheScreen();
  });
});

test("Show controls opens a hosted instrument's interface", async () => {
  await openSource('Sine Synth');
  await pressButton('Show controls');
  expect(services.audioShare.interfaceShowCount).toBe(1);
});

test('the source list pastes the audio clipboard into the slot', async () => {
  services.audioShare.clipboardAudio = { fileName: 'Break.wav', bytes: buildWav() };
  await openRecorder();
  await pressTab('Other app');
  await pressButton('Paste from audio clipboard');
  expect(await screen.findByRole('button', { name: '01 Break' })).toBeOnTheScreen();
});

test("a Link peer's channel is a source", async () => {
  await storeSettings(services, { linkEnabled: true, linkAudioEnabled: true });
  const audioChannels = [{ id: 'bass', name: 'Bass', peerName: 'Live' }];
  services.linkSession.setRemoteState({ peerCount: 1, audioChannels });
  await openSource('Bass');
  await recordAudio(400);
  expect(measureSongFrequency(await keepAndReadSavedModule())).toBeCloseTo(220, 0);
});

test('a silent recording is explained', async () => {
  services.microphone.input.signal = SILENT_SIGNAL;
  await openRecorder();
  await recordAudio(500);
  expect(screen.getByText('Nothing was heard')).toBeOnTheScreen();
});

test('leaving with an unkept recording asks first', async () => {
  await openRecorder();
  await recordAudio(500);
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByRole('button', { name: '01 Empty' })).toBeOnTheScreen();
});

test('a recording is kept in its own module after another one arrives from another app', async () => {
  const { fileExchange } = services;
  const bytes = serializeModule(buildModule({ name: 'Attachment' }));
  await openRecorder();
  await recordAudio(500);
  act(() => fileExchange.receiveFiles([fileExchange.createExternalFile('mail.mod', bytes)]));
  await screen.findByText('Added to your Library');
  expect((await keepAndReadSavedModule()).samples[0].name).toBe('Recording');
});

test('the Inter-app audio switch enables the output to other apps', async () => {
  await renderApp(services);
  await pressTab('Settings');
  await pressControl('switch', 'Inter-app audio');
  expect(services.audioShare.isOutputEnabled).toBe(true);
});
