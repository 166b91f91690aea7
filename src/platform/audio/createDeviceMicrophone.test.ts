import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';

import { audioEngineModule } from '../../../modules/audio-engine';
import { mockNativeEvents } from '../../../test/support/mockNativeEvents';
import { createDeviceMicrophone } from './createDeviceMicrophone';

jest.mock('../../../modules/audio-engine', () => ({ audioEngineModule: {} }));
jest.mock('expo-audio', () => ({
  AudioModule: {},
  getRecordingPermissionsAsync: async () => ({ granted: false }),
  requestRecordingPermissionsAsync: jest.fn(),
}));

const BUFFER = { data: Float32Array.of(0.5, -0.5).buffer, sampleRate: 44_100, channels: 1 };

let stream;
let listener;
let emitStreamEvent;
let emitEngineEvent;

const openInput = () => createDeviceMicrophone().openInput(listener);

beforeEach(() => {
  stream = { start: jest.fn(), stop: jest.fn(), release: jest.fn() };
  listener = { onAudio: jest.fn(), onLost: jest.fn() };
  emitStreamEvent = mockNativeEvents(stream);
  emitEngineEvent = mockNativeEvents(audioEngineModule);
  AudioModule.AudioStream = jest.fn(() => stream);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a denied permission rejects', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  await expect(openInput()).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('a stream that does not start is released', async () => {
  stream.start.mockRejectedValue(new Error('in use'));
  await expect(openInput()).rejects.toMatchObject({ code: 'inputUnavailable' });
  expect(stream.release).toHaveBeenCalled();
});

test("a block has the device's sample rate, not the requested one", async () => {
  await openInput();
  emitStreamEvent('audioStreamBuffer', BUFFER);
  const expectedBlock = { sampleRate: 44_100, channelData: [Float32Array.of(0.5, -0.5)] };
  expect(listener.onAudio).toHaveBeenCalledWith(expectedBlock);
});

test('an interruption loses the input', async () => {
  await openInput();
  emitEngineEvent('onOutputInterruption');
  expect(listener.onLost).toHaveBeenCalledTimes(1);
});

test('2 s without a block lose the input', async () => {
  await openInput();
  jest.advanceTimersByTime(1500);
  emitStreamEvent('audioStreamBuffer', BUFFER);
  jest.advanceTimersByTime(1500);
  expect(listener.onLost).not.toHaveBeenCalled();
  jest.advanceTimersByTime(500);
  expect(listener.onLost).toHaveBeenCalledTimes(1);
});

test('closing twice stops the stream once', async () => {
  const closeInput = await openInput();
  closeInput();
  closeInput();
  expect(stream.stop).toHaveBeenCalledTimes(1);
});
