import { AppState } from 'react-native';

import { linkSessionModule } from '../../../modules/link-session';
import { createDeviceLocalNetwork } from './createDeviceLocalNetwork';

jest.mock('../../../modules/link-session', () => ({ linkSessionModule: {} }));

function setAddresses(...addresses) {
  linkSessionModule.listInterfaces = () => addresses.map((address) => ({ address }));
}

async function requestAccess() {
  const access = createDeviceLocalNetwork().requestAccess();
  await jest.runAllTimersAsync();
  return access;
}

beforeEach(() => {
  AppState.currentState = 'active';
  setAddresses('127.0.0.1', '192.0.2.40');
  linkSessionModule.isAddressBlocked = jest.fn().mockResolvedValue(true);
});

test('a reachable network is granted', async () => {
  linkSessionModule.isAddressBlocked.mockResolvedValue(false);
  expect(await requestAccess()).toBe('granted');
});

test('a blocked network is denied', async () => {
  expect(await requestAccess()).toBe('denied');
});

test('a device without a network is granted', async () => {
  setAddresses('127.0.0.1');
  expect(await requestAccess()).toBe('granted');
});

test.each([
  ['192.0.2.1', '192.0.2.2'],
  ['192.0.2.254', '192.0.2.253'],
])('the interface %s probes the host %s', async (address, expectedAddress) => {
  setAddresses('127.0.0.1', address);
  await requestAccess();
  expect(linkSessionModule.isAddressBlocked).toHaveBeenCalledWith(expectedAddress);
});

test("the result waits for the user's answer to the alert", async () => {
  AppState.currentState = 'inactive';
  const access = requestAccess();
  await jest.runAllTimersAsync();
  linkSessionModule.isAddressBlocked.mockResolvedValue(false);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  expect(await access).toBe('granted');
});
