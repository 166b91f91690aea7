import Constants from 'expo-constants';

import { linkSessionModule } from '../../../modules/link-session';
import { MULTICAST_ENDPOINT } from '../../core/link/addresses';
import type { Datagram, InterfaceSockets } from '../../services/link/LinkHost';
import { LinkPeer } from '../../services/link/LinkPeer';
import type { LinkSession } from '../../services/link/LinkSession';
import type { Unsubscribe } from '../../services/Unsubscribe';

/** Keeps the peer name within the protocol's 256 bytes. */
const MAX_DEVICE_NAME_LENGTH = 64;

export function createDeviceLinkSession(): LinkSession {
  const deviceName = Constants.deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH);
  return new LinkPeer({
    isMulticastAllowed: linkSessionModule.isMulticastAllowed(),
    peerName: deviceName ? `Rowtone on ${deviceName}` : 'Rowtone',
    getTimeMs: () => linkSessionModule.getTimeMs(),
    listInterfaces: () => linkSessionModule.listInterfaces(),
    startTimer,
    openSockets,
  });
}

function startTimer(intervalMs: number, onTick: () => void): Unsubscribe {
  const subscription = linkSessionModule.addListener('onLinkTick', onTick);
  linkSessionModule.startTimer(intervalMs);
  return () => {
    linkSessionModule.stopTimer();
    subscription.remove();
  };
}

function openSockets(
  interfaceAddress: string,
  onDatagram: (datagram: Datagram) => void,
): InterfaceSockets | null {
  const group = MULTICAST_ENDPOINT;
  const unicastPort = linkSessionModule.openSockets(interfaceAddress, group.address, group.port);
  if (unicastPort === null) return null;
  const subscription = linkSessionModule.addListener('onLinkDatagram', (datagram) => {
    if (datagram.interfaceAddress === interfaceAddress) onDatagram(datagram);
  });
  return {
    port: unicastPort,
    sendDatagram: (bytes, { address, port }) =>
      linkSessionModule.sendDatagram(interfaceAddress, bytes, address, port),
    close() {
      linkSessionModule.closeSockets(interfaceAddress);
      subscription.remove();
    },
  };
}
