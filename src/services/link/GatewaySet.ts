import {
  type Endpoint,
  isInSubnet,
  isLoopbackAddress,
  MULTICAST_ENDPOINT,
  type NetworkInterface,
} from '../../core/link/addresses';
import { decodeDatagram, type LinkMessage } from '../../core/link/decodeDatagram';
import { encodeDiscoveryMessage } from '../../core/link/discoveryProtocol';
import { createRandomId } from '../../core/link/LinkId';
import type { Datagram, InterfaceSockets, LinkHost } from './LinkHost';
import type { Connectivity } from './LinkSession';

/** A remote endpoint and the local one that reaches it. */
export type Route = Readonly<{ local: Endpoint; remote: Endpoint }>;

type MessageListener = (message: LinkMessage, source: Route, receiveTimeMs: number) => void;

/**
 * The open sockets of every interface. The three protocols have distinct magics, so they share
 * one unicast socket per interface.
 */
export class GatewaySet {
  private readonly socketsByAddress = new Map<string, InterfaceSockets>();
  private readonly host: LinkHost;
  private readonly onMessage: MessageListener;

  constructor(host: LinkHost, onMessage: MessageListener) {
    this.host = host;
    this.onMessage = onMessage;
  }

  getConnectivity(): Connectivity {
    if (this.socketsByAddress.size === 0) return 'none';
    return [...this.socketsByAddress.keys()].every(isLoopbackAddress) ? 'loopback' : 'network';
  }

  /** Matches the gateways to the host's interfaces, and returns whether any was opened. */
  scanInterfaces(): boolean {
    const interfaces = this.host.listInterfaces();
    for (const openAddress of this.socketsByAddress.keys()) {
      if (!interfaces.some(({ address }) => address === openAddress))
        this.closeGateway(openAddress);
    }
    const previousCount = this.socketsByAddress.size;
    for (const subnet of interfaces) {
      if (!this.socketsByAddress.has(subnet.address)) this.openGateway(subnet);
    }
    return this.socketsByAddress.size > previousCount;
  }

  /** A failure counts as packet loss. */
  sendUnicast(bytes: Uint8Array, route: Route): void {
    this.socketsByAddress.get(route.local.address)?.sendDatagram(bytes, route.remote);
  }

  /** A gateway that fails, as iOS sockets do after a suspension, closes until the next scan. */
  sendMulticast(encodeMessage: (local: Endpoint) => Uint8Array): void {
    for (const [address, sockets] of this.socketsByAddress) {
      const bytes = encodeMessage({ address, port: sockets.port });
      if (!sockets.sendDatagram(bytes, MULTICAST_ENDPOINT)) this.closeGateway(address);
    }
  }

  close(): void {
    for (const address of this.socketsByAddress.keys()) this.closeGateway(address);
  }

  private openGateway(subnet: NetworkInterface): void {
    const onDatagram = (datagram: Datagram): void => this.receiveDatagram(datagram, subnet);
    const sockets = this.host.openSockets(subnet.address, onDatagram);
    if (!sockets) return;
    // Peers ignore the departure of an unknown node, which makes it a harmless test of the route.
    const probe = encodeDiscoveryMessage({ type: 'byeBye', nodeId: createRandomId() });
    if (sockets.sendDatagram(probe, MULTICAST_ENDPOINT)) {
      this.socketsByAddress.set(subnet.address, sockets);
    } else {
      sockets.close();
    }
  }

  private receiveDatagram(datagram: Datagram, subnet: NetworkInterface): void {
    const sockets = this.socketsByAddress.get(subnet.address);
    // A multicast socket also receives the group's datagrams from the other interfaces.
    if (!sockets || !isInSubnet(datagram.source.address, subnet)) return;
    const message = decodeDatagram(datagram.bytes);
    if (!message) return;
    const local = { address: subnet.address, port: sockets.port };
    this.onMessage(message, { local, remote: datagram.source }, datagram.receiveTimeMs);
  }

  private closeGateway(address: string): void {
    this.socketsByAddress.get(address)?.close();
    this.socketsByAddress.delete(address);
  }
}
