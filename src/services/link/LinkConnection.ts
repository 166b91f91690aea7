import type { LinkMessage } from '../../core/link/decodeDatagram';
import type { StateMessage } from '../../core/link/discoveryProtocol';
import { Interval } from '../../core/link/Interval';
import { LocalNode } from '../../core/link/LocalNode';
import type { Unsubscribe } from '../Unsubscribe';
import { Announcer } from './Announcer';
import { AudioExchange } from './AudioExchange';
import { GatewaySet, type Route } from './GatewaySet';
import type { LinkHost } from './LinkHost';
import type { PeerContext } from './PeerContext';
import { PeerTable } from './PeerTable';
import { SessionElection } from './SessionElection';

const TICK_INTERVAL_MS = 50;
const SCAN_INTERVAL_MS = 2000;
/** A longer time between two ticks means that the app was suspended. */
const SUSPENSION_THRESHOLD_MS = 2000;

/** Runs the protocols from construction until `close`, dispatching messages and timer ticks. */
export class LinkConnection implements PeerContext {
  readonly host: LinkHost;
  readonly node: LocalNode;
  readonly peers = new PeerTable();
  readonly gateways: GatewaySet;
  audio: AudioExchange | null = null;
  peerCount = 0;

  private readonly announcer = new Announcer(this);
  private readonly election = new SessionElection(this, () => this.publishChanges());
  private readonly scanInterval = new Interval(SCAN_INTERVAL_MS);
  private readonly onUpdate: () => void;
  private readonly stopTimer: Unsubscribe;
  private lastTickTimeMs: number;

  /** `onUpdate` is called whenever the state may have changed, but not during construction. */
  constructor(host: LinkHost, bpm: number, onUpdate: () => void) {
    this.host = host;
    this.onUpdate = onUpdate;
    this.lastTickTimeMs = host.getTimeMs();
    this.node = new LocalNode(bpm, this.lastTickTimeMs);
    this.gateways = new GatewaySet(host, this.handleMessage.bind(this));
    this.gateways.scanInterfaces();
    this.stopTimer = host.startTimer(TICK_INTERVAL_MS, () => this.handleTick());
  }

  close(): void {
    this.stopTimer();
    this.setAudioEnabled(false);
    this.announcer.sendByeBye();
    this.gateways.close();
  }

  setAudioEnabled(isEnabled: boolean): void {
    if (isEnabled === (this.audio !== null)) return;
    this.audio?.close();
    this.audio = isEnabled ? new AudioExchange(this) : null;
    this.announcer.hasAudioEndpoint = isEnabled;
  }

  /** Tells the network and the owner about changes to `node` and `peers`. */
  publishChanges(): void {
    const hadPeers = this.peerCount > 0;
    this.peerCount = this.peers.countMembers(this.node.sessionId);
    if (hadPeers && this.peerCount === 0) this.foundSession();
    this.announcer.sendAliveIfDue(this.host.getTimeMs());
    this.onUpdate();
  }

  private foundSession(): void {
    this.announcer.sendByeBye();
    this.node.foundSession(this.host.getTimeMs());
  }

  private handleTick(): void {
    const timeMs = this.host.getTimeMs();
    const wasSuspended = timeMs - this.lastTickTimeMs > SUSPENSION_THRESHOLD_MS;
    this.lastTickTimeMs = timeMs;
    const hasNewGateway = this.scanInterval.checkElapsed(timeMs) && this.gateways.scanInterfaces();
    // The oldest session wins, so time spent unreachable must not count towards this one's age.
    if ((wasSuspended || hasNewGateway) && this.peerCount === 0) this.foundSession();

    this.peers.deleteExpired(timeMs);
    this.election.handleTick(timeMs);
    this.audio?.handleTick(timeMs);
    this.publishChanges();
  }

  private handleMessage(message: LinkMessage, source: Route, receiveTimeMs: number): void {
    switch (message.type) {
      case 'alive':
      case 'response':
        if (message.nodeId !== this.node.nodeId) this.handleState(message, source, receiveTimeMs);
        break;
      case 'byeBye':
        this.peers.deletePeer(message.nodeId);
        this.publishChanges();
        break;
      case 'ping':
        this.election.handlePing(message, source, receiveTimeMs);
        break;
      case 'pong':
        this.election.handlePong(message, receiveTimeMs);
        break;
      default:
        this.audio?.handleMessage(message, source, receiveTimeMs);
    }
  }

  private handleState(message: StateMessage, source: Route, receiveTimeMs: number): void {
    const { state } = message;
    this.peers.updatePeer(message, source, receiveTimeMs);
    if (state.sessionId === this.node.sessionId) this.node.mergeState(state);
    else this.election.considerSession(state.sessionId);
    if (message.type === 'alive') this.announcer.sendResponse(source);
    this.publishChanges();
  }
}
