import type { LocalNode } from '../../core/link/LocalNode';
import type { GatewaySet } from './GatewaySet';
import type { LinkHost } from './LinkHost';
import type { PeerTable } from './PeerTable';

/** What discovery, measurement and audio share while Link is on. */
export type PeerContext = Readonly<{
  host: LinkHost;
  node: LocalNode;
  peers: PeerTable;
  gateways: GatewaySet;
}>;
