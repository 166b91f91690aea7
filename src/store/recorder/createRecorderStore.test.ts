import { createFakeServices } from '../../../dev/createFakeServices';
import { createToneSignal, SILENT_SIGNAL } from '../../../dev/fakes/ScriptedInput';
import { buildModule } from '../../../test/support/buildModule';
import { createTone } from '../../../test/support/signals';
import { MAX_SAMPLE_LENGTH } from '../../core/mod-format/Module';
import { BASE_SAMPLE_RATE } from '../../core/mod-format/notes';
import { createStores } from '../createStores';
import { getBlockingFailure, getRecordingSample, MICROPHONE_SOURCE } from './RecorderState';

let services;
let stores;

const getRecorder = () => stores.recorder.getState();
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function openRecorder() {
  getRecorder().openRecorder();
  await advanceTime(0);
}

async function openAppSource() {
  await openRecorder();
  getRecorder().selectSource(services.audioShare.sources[0]);
  await advanceTime(0);
}

/** Records until the blocks of `durationMs` have arrived. */
async function startRecording(durationMs) {
  getRecorder().startRecording();
  await advanceTime(durationMs);
}

async function waitForConversion() {
  while (getRecorder().phase === 'converting') await advanceTime(1);
}

async function recordAudio(durationMs) {
  await startRecording(durationMs);
  getRecorder().stopRecording();
  await waitForConversion();
}

function getRecordingSeconds() {
  return getRecordingSample(getRecorder().recording).data.length / BASE_SAMPLE_RATE;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  stores = createStores(services);
  stores.document.getState().openDocument('id', buildModule());
});

afterEach(() => jest.clearAllTimers());

describe('recording', () => {
  test('stops by itself when the slot is full', async () => {
    services.microphone.input.sampleRate = 16_000;
    await openRecorder();
    await startRecording(9000);
    await waitForConversion();
    expect(getRecorder().recording.plainSample.data).toHaveLength(MAX_SAMPLE_LENGTH);
  });

  test('ends when the input changes its sample rate', async () => {
    await openAppSource();
    await startRecording(300);
    services.audioShare.input.sampleRate = 44_100;
    await advanceTime(500);
    expect(getRecordingSeconds()).toBeCloseTo(0.3);
  });

  test('of silence is reported without start on sound too', async () => {
    services.microphone.input.signal = SILENT_SIGNAL;
    getRecorder().setStartsOnSound(false);
    await openRecorder();
    await recordAudio(500);
    expect(getRecorder().phase).toBe('silent');
  });

  test('that waits for sound starts when Start on sound is turned off', async () => {
    services.microphone.input.signal = SILENT_SIGNAL;
    await openRecorder();
    await startRecording(300);
    getRecorder().setStartsOnSound(false);
    expect(getRecorder().phase).toBe('recording');
  });

  test('at full scale is marked as clipped', async () => {
    services.microphone.input.signal = createToneSignal(440, 1);
    await openRecorder();
    await recordAudio(400);
    expect(getRecorder().recording.isClipped).toBe(true);
  });

  test('is restored when Make instrument is turned off', async () => {
    await openRecorder();
    await recordAudio(400);
    const originalSample = getRecordingSample(getRecorder().recording);
    getRecorder().setInstrumentEnabled(true);
    await waitForConversion();
    getRecorder().setInstrumentEnabled(false);
    expect(getRecordingSample(getRecorder().recording)).toBe(originalSample);
  });

  test('that is discarded during its conversion does not return', async () => {
    await openRecorder();
    await startRecording(300);
    getRecorder().stopRecording();
    getRecorder().selectSource(null);
    await advanceTime(100);
    expect(getRecorder().recording).toBeNull();
  });

  test('is restored by Undo after Retake', async () => {
    await openRecorder();
    await recordAudio(400);
    const { recording } = getRecorder();
    getRecorder().retakeRecording();
    stores.toast.getState().currentToast.action.onPress();
    expect(getRecorder().recording).toBe(recording);
  });

  test('cannot be restored over the next one', async () => {
    await openAppSource();
    await recordAudio(300);
    getRecorder().retakeRecording();
    getRecorder().startRecording();
    expect(stores.toast.getState().currentToast).toBeNull();
  });

  test("is removed from its slot by the toast's Undo", async () => {
    const { samples } = stores.document.getState().module;
    await openRecorder();
    await recordAudio(400);
    getRecorder().keepRecording(9);
    expect(stores.document.getState().module.samples[8].name).toBe('Recording');
    stores.toast.getState().currentToast.action.onPress();
    expect(stores.document.getState().module.samples).toBe(samples);
  });
});

describe('a lost source', () => {
  beforeEach(async () => {
    services.audioShare.input.lossTimeSeconds = 0.3;
    await openAppSource();
    await startRecording(1000);
  });

  test('keeps what was recorded', () => {
    expect(getRecordingSeconds()).toBeCloseTo(0.3);
  });

  test('is reported once the recording is discarded', () => {
    expect(getBlockingFailure(getRecorder())).toBeNull();
    getRecorder().retakeRecording();
    expect(getBlockingFailure(getRecorder())).toBe('inputLost');
  });
});

describe('the microphone', () => {
  test('opens on return from the system settings', async () => {
    services.microphone.openErrorCode = 'permissionDenied';
    await openRecorder();
    services.microphone.openErrorCode = null;
    services.system.setForeground(true);
    await advanceTime(0);
    expect(getRecorder().inputStatus).toBe('open');
  });

  test('is not requested again on return while it is still denied', async () => {
    const openInput = jest.spyOn(services.microphone, 'openInput');
    services.microphone.openErrorCode = 'permissionDenied';
    await openRecorder();
    services.system.setForeground(true);
    await advanceTime(0);
    expect(openInput).toHaveBeenCalledTimes(1);
  });

  test('closes in the background and keeps what was recorded', async () => {
    await openRecorder();
    await startRecording(500);
    services.system.setForeground(false);
    await waitForConversion();
    expect(services.microphone.input.isOpen).toBe(false);
    expect(getRecordingSeconds()).toBeCloseTo(0.3);
  });

  test('closes when it finishes opening in the background', async () => {
    getRecorder().openRecorder();
    services.system.setForeground(false);
    await advanceTime(0);
    expect(services.microphone.input.isOpen).toBe(false);
  });

  test('stays closed when the app returns without the Recorder', async () => {
    await openRecorder();
    getRecorder().closeRecorder();
    services.system.setForeground(true);
    await advanceTime(0);
    expect(services.microphone.input.isOpen).toBe(false);
  });

  test('closes when the Recorder was left during the permission dialog', async () => {
    const { microphone } = services;
    microphone.openInput = (listener) =>
      new Promise((resolve) =>
        setTimeout(() => resolve(microphone.input.openInput(listener)), 500),
      );
    await openRecorder();
    getRecorder().closeRecorder();
    await advanceTime(500);
    expect(microphone.input.isOpen).toBe(false);
  });

  test('opens again for a retake', async () => {
    await openRecorder();
    await recordAudio(400);
    getRecorder().retakeRecording();
    await advanceTime(0);
    expect(getRecorder().inputStatus).toBe('open');
  });

  test('releases the output when it is lost', async () => {
    await openRecorder();
    services.microphone.input.loseInput();
    expect(services.audioEngine.sessionMode).toBe('standard');
  });

  test('releases the output when it is denied', async () => {
    services.microphone.openErrorCode = 'permissionDenied';
    await openRecorder();
    expect(services.audioEngine.sessionMode).toBe('standard');
  });
});

describe('another app', () => {
  test('is recorded in the background', async () => {
    await openAppSource();
    services.system.setForeground(false);
    await recordAudio(300);
    expect(getRecordingSeconds()).toBeCloseTo(0.3);
  });

  test('is recorded up to a full slot while timers are suspended, as on Android', async () => {
    const openSource = jest.spyOn(services.audioShare, 'openSource');
    await openAppSource();
    const [, { onAudio }] = openSource.mock.calls[0];
    const block = { sampleRate: BASE_SAMPLE_RATE, channelData: [createTone({ frequencyHz: 440 })] };
    getRecorder().startRecording();
    services.system.setForeground(false);
    for (let second = 0; second < 10; second++) onAudio(block);
    services.system.setForeground(true);
    await waitForConversion();
    expect(getRecorder().recording.plainSample.data).toHaveLength(MAX_SAMPLE_LENGTH);
  });

  test('stays open between recordings', async () => {
    await openAppSource();
    await recordAudio(300);
    expect(services.audioShare.input.isOpen).toBe(true);
  });

  test('is closed with the Recorder', async () => {
    await openAppSource();
    getRecorder().closeRecorder();
    expect(services.audioShare.input.isOpen).toBe(false);
  });
});

describe('a hosted source that takes a minute to load', () => {
  beforeEach(async () => {
    const { audioShare } = services;
    jest
      .spyOn(audioShare, 'openSource')
      .mockImplementationOnce(
        (_, listener) =>
          new Promise((resolve) =>
            setTimeout(() => resolve(audioShare.input.openInput(listener)), 60_000),
          ),
      );
    await openAppSource();
  });

  test('does not delay the microphone', async () => {
    getRecorder().selectSource(MICROPHONE_SOURCE);
    await advanceTime(0);
    expect(getRecorder().inputStatus).toBe('open');
  });

  test('is reported after 20 s', async () => {
    await advanceTime(20_000);
    expect(getBlockingFailure(getRecorder())).toBe('inputUnavailable');
  });

  test('lets another source open after the timeout', async () => {
    getRecorder().selectSource(services.audioShare.sources[1]);
    await advanceTime(20_000);
    expect(getRecorder().inputStatus).toBe('open');
  });

  test('is closed once it has loaded', async () => {
    await advanceTime(60_000);
    expect(services.audioShare.input.isOpen).toBe(false);
  });
});
