import { requestRecordingPermissionsAsync } from 'expo-audio';

import { audioShareModule } from '../../../modules/audio-share';
import { mockNativeEvents } from '../../../test/support/mockNativeEvents';
import { createDeviceAudioShare } from './createDeviceAudioShare';

jest.mock('../../../modules/audio-share', () => ({ audioShareModule: {} }));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: false }),
  requestRecordingPermissionsAsync: jest.fn(),
}));

const INSTRUMENT = { id: 'synth', kind: 'audioUnit', isInstrument: true };
const CAPTURE = { id: 'playbackCapture', kind: 'playbackCapture', isInstrument: false };

let audioShare;
let listener;
let emitEvent;

function mockRejection(functionName, code) {
  audioShareModule[functionName] = () => Promise.reject(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  Object.assign(audioShareModule, {
    openSource: async () => undefined,
    closeSource: jest.fn(),
    sendMidiToSource: jest.fn(),
  });
  emitEvent = mockNativeEvents(audioShareModule);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  listener = { onAudio: jest.fn(), onLost: jest.fn() };
  audioShare = createDeviceAudioShare();
});

test('interleaved 16-bit audio arrives as floating-point channels', async () => {
  await audioShare.openSource(INSTRUMENT, listener);
  const bytes = new Uint8Array(Int16Array.of(16_384, -32_768, 8192, 0).buffer);
  emitEvent('onSourceAudio', { sampleRate: 48_000, channelCount: 2, bytes });
  const channelData = [Float32Array.of(0.5, 0.25), Float32Array.of(-1, 0)];
  expect(listener.onAudio).toHaveBeenCalledWith({ sampleRate: 48_000, channelData });
});

test('only playback capture needs the microphone permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await audioShare.openSource(INSTRUMENT, listener);
  await expect(audioShare.openSource(CAPTURE, listener)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('a lost source is reported once', async () => {
  await audioShare.openSource(INSTRUMENT, listener);
  emitEvent('onSourceLost');
  emitEvent('onSourceLost');
  expect(listener.onLost).toHaveBeenCalledTimes(1);
});

test('closing an earlier source again leaves the current one open', async () => {
  const closeFirstSource = await audioShare.openSource(INSTRUMENT, listener);
  closeFirstSource();
  await audioShare.openSource(INSTRUMENT, listener);
  closeFirstSource();
  expect(audioShareModule.closeSource).toHaveBeenCalledTimes(1);
});

test.each([
  [INSTRUMENT, [[0x90, 60, 100]]],
  [CAPTURE, []],
])('MIDI goes only to an instrument: %j', async (source, expectedCalls) => {
  await audioShare.openSource(source, listener);
  audioShare.sendMidiToSource(0x90, 60, 100);
  expect(audioShareModule.sendMidiToSource.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['openSource', 'captureDeclined', 'captureDeclined'],
  ['openSource', 'ERR_UNEXPECTED', 'inputUnavailable'],
  ['pasteAudioFile', 'clipboardEmpty', 'clipboardEmpty'],
  ['pasteAudioFile', 'clipboardTooLarge', 'clipboardTooLarge'],
  ['pasteAudioFile', 'ERR_UNEXPECTED', 'clipboardUnavailable'],
  ['copyAudioFile', 'ERR_UNEXPECTED', 'clipboardUnavailable'],
  ['decodeCompressedAudio', 'ERR_UNEXPECTED', 'decodingFailed'],
])('%s converts the native code %s to %s', async (functionName, nativeCode, code) => {
  mockRejection(functionName, nativeCode);
  await expect(audioShare[functionName](CAPTURE)).rejects.toMatchObject({ code });
});
