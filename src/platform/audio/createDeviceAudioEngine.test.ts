import { Platform } from 'react-native';

import { audioEngineModule } from '../../../modules/audio-engine';
import { mockNativeEvents } from '../../../test/support/mockNativeEvents';
import { createDeviceAudioEngine } from './createDeviceAudioEngine';

jest.mock('../../../modules/audio-engine', () => ({ audioEngineModule: {} }));

let engine;
let emitEvent;

beforeEach(() => {
  Object.assign(audioEngineModule, {
    startOutput: () => 48_000,
    stopOutput: jest.fn(),
    writeFrames: jest.fn(),
    setPlaybackServiceEnabled: jest.fn(),
  });
  emitEvent = mockNativeEvents(audioEngineModule);
  engine = createDeviceAudioEngine();
});

test.each([
  ['song', 0],
  ['preview', 1],
])('the %s stream has index %i', (streamName, streamIndex) => {
  const [left, right] = [Float32Array.of(1), Float32Array.of(-1)];
  engine.writeFrames(streamName, 480, left, right);
  expect(audioEngineModule.writeFrames).toHaveBeenCalledWith(streamIndex, 480, left, right);
});

test('progress events end with stop', () => {
  const listener = jest.fn();
  engine.addListener('progress', listener);
  engine.start();
  emitEvent('onOutputProgress');
  engine.stop();
  emitEvent('onOutputProgress');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an interruption is reported while stopped', () => {
  const listener = jest.fn();
  engine.addListener('interruption', listener);
  emitEvent('onOutputInterruption');
  expect(listener).toHaveBeenCalled();
});

test('a route change carries the route', () => {
  const listener = jest.fn();
  engine.addListener('routeChange', listener);
  emitEvent('onOutputRouteChange', { route: 'usb' });
  expect(listener).toHaveBeenCalledWith('usb');
});

test.each([
  ['android', 1],
  ['ios', 0],
])('background playback on %s starts %i services', (platform, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  engine.setBackgroundPlayback(true);
  expect(audioEngineModule.setPlaybackServiceEnabled).toHaveBeenCalledTimes(expectedCount);
});
