import type { Endpoint } from '../../core/link/addresses';
import type { StateMessage } from '../../core/link/discoveryProtocol';
import { ExpiringMap } from '../../core/link/ExpiringMap';
import { getExpiryTimeMs } from '../../core/link/framing';
import type { LinkId } from '../../core/link/LinkId';
import type { Timeline } from '../../core/link/timeline';
import type { Route } from './GatewaySet';

const CAPACITY = 128;

/** A node as seen on one interface. */
export type RemotePeer = Readonly<{
  nodeId: LinkId;
  sessionId: LinkId;
  timeline: Timeline;
  measurementRoute: Route;
  audioRoute?: Route;
}>;

/** The nodes that have announced themselves, in any session. */
export class PeerTable {
  private readonly peers = new ExpiringMap<RemotePeer>(CAPACITY);

  getMembers(sessionId: LinkId): RemotePeer[] {
    return this.peers.getValues().filter((peer) => peer.sessionId === sessionId);
  }

  countMembers(sessionId: LinkId): number {
    return new Set(this.getMembers(sessionId).map((peer) => peer.nodeId)).size;
  }

  updatePeer({ nodeId, ttlSeconds, state }: StateMessage, source: Route, timeMs: number): void {
    // Only the advertised port is used, so that a message cannot direct traffic to a third host.
    const getRoute = ({ port }: Endpoint): Route => ({
      local: source.local,
      remote: { address: source.remote.address, port },
    });
    const peer = {
      nodeId,
      sessionId: state.sessionId,
      timeline: state.timeline,
      measurementRoute: getRoute(state.measurementEndpoint),
      audioRoute: state.audioEndpoint && getRoute(state.audioEndpoint),
    };
    this.peers.setValue(nodeId + source.local.address, peer, getExpiryTimeMs(timeMs, ttlSeconds));
  }

  deletePeer(nodeId: LinkId): void {
    this.peers.deleteMatching((peer) => peer.nodeId === nodeId);
  }

  deleteExpired(timeMs: number): void {
    this.peers.deleteExpired(timeMs);
  }
}
