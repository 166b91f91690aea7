import { MULTICAST_ENDPOINT } from '../../../src/core/link/addresses';
import { LinkPeer } from '../../../src/services/link/LinkPeer';
import { createNoise } from '../signals';

const UNICAST_PORT = 40_000;
const NOISE = createNoise(100_003);

/** One subnet in memory, on Jest's fake timers. Loss and delay repeat from run to run. */
export class SimulatedNetwork {
  addressPrefix = '192.0.2';
  /** The share of datagrams that each receiver misses. */
  lossRate = 0;
  /** A datagram takes 1 ms plus a random part of this. */
  jitterMs = 0;
  /** A datagram waits a random part of this between its timestamp and its handler. */
  handlerDelayMs = 0;
  hosts = [];
  private noiseIndex = 0;

  constructor(conditions = {}) {
    Object.assign(this, conditions);
  }

  addHost(clockDriftPpm = 0) {
    const host = new SimulatedHost(this, this.hosts.length + 1, clockDriftPpm);
    this.hosts.push(host);
    return host;
  }

  /** Starts a peer and gives it a second to join. The result tracks the peer's events. */
  startPeer(bpm, host = this.addHost()) {
    const peer = { host, session: new LinkPeer(host), state: null, transportEvents: [] };
    peer.session.addListener('state', (state) => (peer.state = state));
    peer.session.addListener('transport', (isPlaying) => peer.transportEvents.push(isPlaying));
    peer.session.start(bpm);
    jest.advanceTimersByTime(1000);
    return peer;
  }

  sendDatagram(bytes, sourceAddress, destinationAddress = MULTICAST_ENDPOINT.address) {
    const source = { address: sourceAddress, port: UNICAST_PORT };
    for (const host of this.hosts) {
      if (![host.address, MULTICAST_ENDPOINT.address].includes(destinationAddress)) continue;
      if (this.getRandomFraction() < this.lossRate) continue;
      const latencyMs = 1 + this.getRandomFraction() * this.jitterMs;
      const datagram = { bytes, source, receiveTimeMs: host.getTimeMs() + latencyMs };
      const delayMs = Math.ceil(latencyMs + this.getRandomFraction() * this.handlerDelayMs);
      setTimeout(() => host.receiveDatagram(datagram), delayMs);
    }
  }

  private getRandomFraction() {
    return NOISE[this.noiseIndex++ % NOISE.length] + 0.5;
  }
}

/** A `LinkHost` with one interface and a clock of its own. */
class SimulatedHost {
  isMulticastAllowed = true;
  isConnected = true;
  isSuspended = false;
  /** Makes the open sockets fail until they are opened again. */
  hasSocketFailure = false;
  isRefusingSockets = false;
  sentByteCount = 0;
  private onDatagram = null;

  constructor(network, hostNumber, clockDriftPpm) {
    this.network = network;
    this.address = `${network.addressPrefix}.${hostNumber}`;
    this.peerName = `Peer ${hostNumber}`;
    this.clockOffsetMs = hostNumber * 1_234_567.89;
    this.clockRate = 1 + clockDriftPpm / 1e6;
  }

  /** Converts a time of `performance.now()`. */
  getTimeMs(trueTimeMs = performance.now()) {
    return this.clockOffsetMs + trueTimeMs * this.clockRate;
  }

  startTimer(intervalMs, onTick) {
    const timer = setInterval(() => {
      if (!this.isSuspended) onTick();
    }, intervalMs);
    return () => clearInterval(timer);
  }

  listInterfaces() {
    return this.isConnected ? [{ address: this.address, prefixLength: 24 }] : [];
  }

  openSockets(_interfaceAddress, onDatagram) {
    if (this.isRefusingSockets) return null;
    this.hasSocketFailure = false;
    this.onDatagram = onDatagram;
    return {
      port: UNICAST_PORT,
      sendDatagram: (bytes, destination) => this.sendDatagram(bytes, destination),
      close: () => (this.onDatagram = null),
    };
  }

  receiveDatagram(datagram) {
    if (this.isReachable()) this.onDatagram?.(datagram);
  }

  private sendDatagram(bytes, destination) {
    if (!this.isReachable()) return false;
    this.sentByteCount += bytes.length;
    this.network.sendDatagram(bytes, this.address, destination.address);
    return true;
  }

  private isReachable() {
    return this.isConnected && !this.isSuspended && !this.hasSocketFailure;
  }
}
