import { createNanoEvents } from 'nanoevents';

import { linkSessionModule } from '../../../modules/link-session';
import { CAPTURED_DATAGRAMS } from '../../../test/support/link/capturedDatagrams';
import { decodeDatagram } from '../../core/link/decodeDatagram';
import { createDeviceLinkSession } from './createDeviceLinkSession';

jest.mock('../../../modules/link-session', () => ({ linkSessionModule: {} }));

const INTERFACE_ADDRESS = '192.0.2.1';

let nativeEvents;
let session;

function getSentMessages(type) {
  return linkSessionModule.sendDatagram.mock.calls
    .map(([, bytes, address, port]) => ({ ...decodeDatagram(bytes), address, port }))
    .filter((message) => message.type === type);
}

function receivePing(interfaceAddress) {
  const source = { address: '192.0.2.9', port: 5000 };
  const bytes = CAPTURED_DATAGRAMS.ping;
  nativeEvents.emit('onLinkDatagram', { interfaceAddress, bytes, source, receiveTimeMs: 1010 });
}

beforeEach(() => {
  nativeEvents = createNanoEvents();
  Object.assign(linkSessionModule, {
    isMulticastAllowed: () => true,
    getTimeMs: () => 1000,
    listInterfaces: () => [{ address: INTERFACE_ADDRESS, prefixLength: 24 }],
    addListener: (name, listener) => ({ remove: nativeEvents.on(name, listener) }),
    openSockets: jest.fn(() => 41_000),
    closeSockets: jest.fn(),
    sendDatagram: jest.fn(() => true),
    startTimer: jest.fn(),
    stopTimer: jest.fn(),
  });
  session = createDeviceLinkSession();
});

test('a build without the entitlement is unsupported', () => {
  linkSessionModule.isMulticastAllowed = () => false;
  expect(createDeviceLinkSession().isSupported).toBe(false);
});

test("start joins Link's group", () => {
  session.start(125);
  expect(linkSessionModule.openSockets.mock.calls).toEqual([
    [INTERFACE_ADDRESS, '224.76.78.75', 20_808],
  ]);
});

test('start multicasts the port of the native socket', () => {
  session.start(125);
  const measurementEndpoint = { address: INTERFACE_ADDRESS, port: 41_000 };
  expect(getSentMessages('alive')).toMatchObject([
    { port: 20_808, state: { measurementEndpoint } },
  ]);
});

test('native ticks drive the announcements', () => {
  session.start(125);
  linkSessionModule.getTimeMs = () => 1250;
  nativeEvents.emit('onLinkTick');
  expect(getSentMessages('alive')).toHaveLength(2);
});

test('a pong carries the midpoint of the native receive time and the send time', () => {
  session.start(125);
  linkSessionModule.getTimeMs = () => 1020;
  receivePing(INTERFACE_ADDRESS);
  expect(getSentMessages('pong')).toMatchObject([{ port: 5000, sessionTimeUs: 15_000 }]);
});

test("another interface's datagram is ignored", () => {
  session.start(125);
  receivePing('127.0.0.1');
  expect(getSentMessages('pong')).toEqual([]);
});

test('stop releases the sockets, the timer and the listeners', () => {
  session.start(125);
  session.stop();
  expect(linkSessionModule.closeSockets).toHaveBeenCalledWith(INTERFACE_ADDRESS);
  expect(linkSessionModule.stopTimer).toHaveBeenCalled();
  expect(nativeEvents.events).toEqual({ onLinkDatagram: [], onLinkTick: [] });
});
