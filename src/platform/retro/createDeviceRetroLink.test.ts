// Runs react-native-tcp-socket's JavaScript against a mock of its native module.

import { DeviceEventEmitter, NativeModules } from 'react-native';

const nativeModule = Object.fromEntries(
  ['connect', 'write', 'setNoDelay', 'end', 'destroy', 'addListener', 'removeListeners'].map(
    (name) => [name, jest.fn()],
  ),
);
NativeModules.TcpSockets = nativeModule;

// The library reads its native module while it loads.
const { createDeviceRetroLink } = require('./createDeviceRetroLink');

let connectionError;

async function emitSocketEvent(name, fields) {
  const [id] = nativeModule.connect.mock.lastCall;
  DeviceEventEmitter.emit(name, { id, ...fields });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.clearAllMocks();
  connectionError = undefined;
  createDeviceRetroLink()
    .connect('c64u.local', 21, null)
    .catch((error) => (connectionError = error));
  await jest.advanceTimersByTimeAsync(0);
});

test('the native socket gets a connect timeout', () => {
  const options = expect.objectContaining({ connectTimeout: 6000 });
  expect(nativeModule.connect).toHaveBeenCalledWith(expect.any(Number), 'c64u.local', 21, options);
});

test('the greeting is answered with the user name', async () => {
  await emitSocketEvent('connect', { connection: {} });
  await emitSocketEvent('data', { data: btoa('220 Hello\r\n') });
  expect(atob(nativeModule.write.mock.lastCall[1])).toBe('USER anonymous\r\n');
});

test('a socket error before connecting means unreachable', async () => {
  await emitSocketEvent('error', { error: 'Connection refused' });
  expect(connectionError.code).toBe('unreachable');
});

test('5 s of silence destroys the socket', async () => {
  await jest.advanceTimersByTimeAsync(5000);
  expect(connectionError.code).toBe('timeout');
  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});

test('each incoming byte restarts the timeout', async () => {
  await emitSocketEvent('connect', { connection: {} });
  await jest.advanceTimersByTimeAsync(4999);
  await emitSocketEvent('data', { data: btoa('2') });
  await jest.advanceTimersByTimeAsync(4999);
  expect(connectionError).toBeUndefined();
});
