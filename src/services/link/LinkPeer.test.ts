import fc from 'fast-check';

import { CAPTURED_DATAGRAMS } from '../../../test/support/link/capturedDatagrams';
import { corruptedDatagramArbitrary } from '../../../test/support/link/corruptedDatagrams';
import { getPeerBeat, getPhaseErrorMs } from '../../../test/support/link/phase';
import { SimulatedNetwork } from '../../../test/support/link/SimulatedNetwork';
import { createRange } from '../../core/common/numbers';
import { decodeDatagram } from '../../core/link/decodeDatagram';
import { encodeDiscoveryMessage } from '../../core/link/discoveryProtocol';

const OTHER_ADDRESS = '192.0.2.200';

let network;
let founder;

/** Returns copies of the founder's next ALIVE, each from another node. */
function createMemberDatagrams(count) {
  const sendSpy = jest.spyOn(network, 'sendDatagram');
  jest.advanceTimersByTime(250);
  const alive = decodeDatagram(sendSpy.mock.calls[0][0]);
  return createRange(count).map((index) =>
    encodeDiscoveryMessage({ ...alive, nodeId: String(index).padStart(8) }),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  network = new SimulatedNetwork();
  founder = network.startPeer(100);
});

describe('joining', () => {
  test('each of three peers counts the other two', () => {
    const peers = [founder, network.startPeer(125), network.startPeer(140)];
    expect(peers.map((peer) => peer.state.peerCount)).toEqual([2, 2, 2]);
  });

  test("a joining peer adopts the session's tempo", () => {
    const joiningPeer = network.startPeer(140);
    expect([founder.state.bpm, joiningPeer.state.bpm]).toEqual([100, 100]);
  });

  test("a joining peer leaves the session's beat untouched", () => {
    const expectedBeat = getPeerBeat(founder, 5000);
    network.startPeer(140);
    expect(getPeerBeat(founder, 5000)).toBe(expectedBeat);
  });

  test('a busy JavaScript thread causes no phase error', () => {
    network.handlerDelayMs = 16;
    const joiningPeer = network.startPeer(140);
    jest.advanceTimersByTime(1000);
    expect(getPhaseErrorMs(getPeerBeat(joiningPeer), getPeerBeat(founder), 100)).toBeLessThan(0.01);
  });

  test('two peers that start at the same time agree on one session', () => {
    const other = network.startPeer(140);
    founder.session.start(100);
    other.session.start(140);
    jest.advanceTimersByTime(1000);
    expect(founder.state).toEqual({ ...other.state, peerCount: 1 });
  });

  test.each([
    ['off the network', { isConnected: false }],
    ['suspended', { isSuspended: true }],
  ])('a peer that was %s adopts the tempo of a session founded meanwhile', (_, hostState) => {
    Object.assign(founder.host, hostState);
    jest.advanceTimersByTime(10_000);
    const other = network.startPeer(140);
    Object.assign(founder.host, { isConnected: true, isSuspended: false });
    jest.advanceTimersByTime(3000);
    expect([founder.state.bpm, other.state.bpm]).toEqual([140, 140]);
  });
});

describe('a session of two', () => {
  let member;

  beforeEach(() => {
    member = network.startPeer(140);
  });

  test("a member's tempo reaches the founder", () => {
    member.session.setBpm(93.75);
    jest.advanceTimersByTime(100);
    expect(founder.state.bpm).toBe(93.75);
  });

  test('a tempo change keeps the beat continuous', () => {
    const expectedBeat = getPeerBeat(member);
    member.session.setBpm(200);
    expect(getPeerBeat(member)).toBeCloseTo(expectedBeat, 4);
  });

  test.each([
    [5, 20],
    [5000, 999],
  ])('a tempo of %p is clamped to %p', (bpm, expectedBpm) => {
    founder.session.setBpm(bpm);
    jest.advanceTimersByTime(100);
    expect(member.state.bpm).toBe(expectedBpm);
  });

  test('the phase cannot be moved', () => {
    const expectedBeat = getPeerBeat(member);
    member.session.alignPhase(expectedBeat + 1.5, member.host.getTimeMs());
    expect(getPeerBeat(member)).toBe(expectedBeat);
  });

  test('start and stop reach the other peer only', () => {
    for (const isPlaying of [true, false]) {
      member.session.setPlaying(isPlaying, member.host.getTimeMs());
      jest.advanceTimersByTime(500);
    }
    expect([founder.transportEvents, member.transportEvents]).toEqual([[true, false], []]);
  });

  test('a start several bars ahead is reported during the bar before it', () => {
    let reportBeat;
    member.session.addListener('transport', () => (reportBeat = getPeerBeat(member)));
    const beat11TimeMs = founder.host.getTimeMs() + (11 - getPeerBeat(founder)) * 600;
    founder.session.setPlaying(true, beat11TimeMs);
    jest.advanceTimersByTime(6000);
    expect(Math.floor(reportBeat)).toBe(8);
  });

  test('a joining peer is not started by a session that already plays', () => {
    member.session.setPlaying(true, member.host.getTimeMs());
    expect(network.startPeer(125).transportEvents).toEqual([]);
  });

  test('a peer that stops is removed at once', () => {
    member.session.stop();
    jest.advanceTimersByTime(5);
    expect(founder.state.peerCount).toBe(0);
  });

  test.each([
    [5500, 1],
    [6100, 0],
  ])('after %p ms of silence the peer count is %p', (durationMs, expectedCount) => {
    member.host.isConnected = false;
    jest.advanceTimersByTime(durationMs);
    expect(founder.state.peerCount).toBe(expectedCount);
  });

  test('the last peer keeps the beat', () => {
    const expectedBeat = getPeerBeat(member, 60_000);
    founder.session.stop();
    jest.advanceTimersByTime(100);
    expect(getPeerBeat(member, 60_000)).toBeCloseTo(expectedBeat, 4);
  });

  test('failed sockets are opened again', () => {
    member.host.hasSocketFailure = true;
    founder.session.setBpm(77);
    jest.advanceTimersByTime(3000);
    expect(member.state).toMatchObject({ peerCount: 1, bpm: 77 });
  });

  test('corrupted datagrams leave it unchanged', () => {
    founder.session.setAudioEnabled(true);
    const expectedState = founder.state;
    for (const bytes of fc.sample(corruptedDatagramArbitrary, { seed: 2, numRuns: 500 })) {
      network.sendDatagram(bytes, OTHER_ADDRESS, founder.host.address);
      jest.advanceTimersByTime(5);
    }
    expect(founder.state).toBe(expectedState);
  });
});

test('a peer without others can move the phase', () => {
  founder.session.alignPhase(2.5, founder.host.getTimeMs());
  expect(getPeerBeat(founder) % 4).toBeCloseTo(2.5, 4);
});

test('a peer that is reachable on two interfaces counts once', () => {
  const otherNetwork = new SimulatedNetwork({ addressPrefix: '198.51.100' });
  const peers = [1, 2].map(() => {
    const hosts = [network.addHost(), otherNetwork.addHost()];
    hosts[1].clockOffsetMs = hosts[0].clockOffsetMs;
    const dualHost = Object.assign(Object.create(hosts[0]), {
      listInterfaces: () => hosts.flatMap((host) => host.listInterfaces()),
      openSockets: (address, listener) =>
        hosts.find((host) => host.address === address).openSockets(address, listener),
    });
    return network.startPeer(125, dualHost);
  });
  expect(peers.map((peer) => peer.state.peerCount)).toEqual([2, 2]);
});

test('refused sockets are reported as no connectivity', () => {
  const host = Object.assign(network.addHost(), { isRefusingSockets: true });
  expect(network.startPeer(125, host).state.connectivity).toBe('none');
});

test('a session whose clock cannot be measured is not joined', () => {
  network.sendDatagram(CAPTURED_DATAGRAMS.alive, OTHER_ADDRESS);
  jest.advanceTimersByTime(1000);
  expect(founder.state.peerCount).toBe(0);
});

test('the peer table holds at most 128 nodes', () => {
  for (const bytes of createMemberDatagrams(300)) network.sendDatagram(bytes, OTHER_ADDRESS);
  jest.advanceTimersByTime(5);
  expect(founder.state.peerCount).toBe(128);
});

test('a sender outside the subnet is ignored', () => {
  network.sendDatagram(createMemberDatagrams(1)[0], '198.51.100.7');
  jest.advanceTimersByTime(5);
  expect(founder.state.peerCount).toBe(0);
});

test('a stopped peer sends nothing', () => {
  founder.session.stop();
  founder.host.sentByteCount = 0;
  network.startPeer(125);
  expect(founder.host.sentByteCount).toBe(0);
});
