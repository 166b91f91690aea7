import { formatCount } from '../../core/common/formatting';
import type { Connectivity } from '../../services/link/LinkSession';
import type { LinkState, LinkStatus } from './LinkState';

const STATUS_MESSAGES: Record<Exclude<LinkStatus, 'on'>, string> = {
  unsupported: 'Not available in this build',
  off: 'Play in time with other apps',
  starting: 'Checking local network access…',
  denied: 'Needs local network access',
};

const NO_PEERS_MESSAGES: Record<Connectivity, string> = {
  none: 'Can’t reach the network. Check Wi-Fi',
  loopback: 'No Wi-Fi: apps on this device only',
  network: 'Looking for peers on this network',
};

export function describeLinkState(state: LinkState): string {
  const { status, connectivity, peerCount, sessionBpm } = state;
  if (status !== 'on') return STATUS_MESSAGES[status];
  if (sessionBpm === null) return NO_PEERS_MESSAGES[connectivity];
  if (peerCount === 0) return `No peers. Keeping ${sessionBpm} BPM until you stop`;
  return `${formatCount(peerCount, 'peer')} at ${sessionBpm} BPM`;
}

export function hasNetworkProblem({ status, connectivity, sessionBpm }: LinkState): boolean {
  return status === 'on' && sessionBpm === null && connectivity !== 'network';
}
