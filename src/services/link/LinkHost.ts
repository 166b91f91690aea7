import type { Endpoint, NetworkInterface } from '../../core/link/addresses';
import type { Unsubscribe } from '../Unsubscribe';

/** `receiveTimeMs` is taken at the socket, before the datagram waits for the JavaScript thread. */
export type Datagram = Readonly<{ bytes: Uint8Array; source: Endpoint; receiveTimeMs: number }>;

/** The two UDP sockets of one interface: a member of Link's multicast group, and a unicast one. */
export interface InterfaceSockets {
  /** The port of the unicast socket, which sends every datagram. */
  readonly port: number;
  /** Returns false when the socket or the route has failed. */
  sendDatagram(bytes: Uint8Array, destination: Endpoint): boolean;
  close(): void;
}

/** The sockets and the clock that a `LinkPeer` runs on. */
export interface LinkHost {
  readonly isMulticastAllowed: boolean;
  /** What other peers call this one in their lists of audio channels. */
  readonly peerName: string;
  /** The clock of `AudioEngine.getTimeMs`. */
  getTimeMs(): number;
  /** Unlike `setInterval`, this keeps running in the background. One timer runs at a time. */
  startTimer(intervalMs: number, onTick: () => void): Unsubscribe;
  /** The IPv4 interfaces that are up and can multicast, loopback included. */
  listInterfaces(): NetworkInterface[];
  /** Returns null when the system refuses a socket. */
  openSockets(
    interfaceAddress: string,
    onDatagram: (datagram: Datagram) => void,
  ): InterfaceSockets | null;
}
