import type { Endpoint } from '../../core/link/addresses';
import { encodeDiscoveryMessage, type StateMessage } from '../../core/link/discoveryProtocol';
import { TTL_SECONDS } from '../../core/link/framing';
import type { Route } from './GatewaySet';
import type { PeerContext } from './PeerContext';

const ALIVE_INTERVAL_MS = 250;
const MIN_ALIVE_INTERVAL_MS = 50;

/** Sends this peer's discovery messages. */
export class Announcer {
  hasAudioEndpoint = false;
  private lastAlive = { timeMs: -Infinity, timeline: {}, startStop: {} };
  private readonly context: PeerContext;

  constructor(context: PeerContext) {
    this.context = context;
  }

  /** Multicasts the node's state periodically, and sooner when it has changed. */
  sendAliveIfDue(timeMs: number): void {
    const { timeline, startStop } = this.context.node;
    const { lastAlive } = this;
    const hasChanged = timeline !== lastAlive.timeline || startStop !== lastAlive.startStop;
    const intervalMs = hasChanged ? MIN_ALIVE_INTERVAL_MS : ALIVE_INTERVAL_MS;
    if (timeMs - lastAlive.timeMs < intervalMs) return;
    this.lastAlive = { timeMs, timeline, startStop };
    this.context.gateways.sendMulticast((local) => this.encodeState('alive', local));
  }

  sendResponse(route: Route): void {
    this.context.gateways.sendUnicast(this.encodeState('response', route.local), route);
  }

  sendByeBye(): void {
    const { node, gateways } = this.context;
    gateways.sendMulticast(() => encodeDiscoveryMessage({ type: 'byeBye', nodeId: node.nodeId }));
  }

  private encodeState(type: StateMessage['type'], local: Endpoint): Uint8Array {
    const { nodeId, sessionId, timeline, startStop } = this.context.node;
    const audioEndpoint = this.hasAudioEndpoint ? local : undefined;
    const state = { sessionId, timeline, startStop, measurementEndpoint: local, audioEndpoint };
    return encodeDiscoveryMessage({ type, nodeId, ttlSeconds: TTL_SECONDS, state });
  }
}
