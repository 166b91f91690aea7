import dgram from 'node:dgram';

import { MULTICAST_ENDPOINT } from '../../../src/core/link/addresses';

/** Node binds asynchronously, so the port is fixed. It lies below the ephemeral range. */
const UNICAST_PORT = 20_900;

function openSockets(interfaceAddress, onDatagram) {
  const openSocket = () =>
    dgram.createSocket({ type: 'udp4', reuseAddr: true }, (bytes, source) =>
      onDatagram({ bytes, source, receiveTimeMs: performance.now() }),
    );
  const multicast = openSocket().bind(MULTICAST_ENDPOINT.port, () =>
    multicast.addMembership(MULTICAST_ENDPOINT.address, interfaceAddress),
  );
  const unicast = openSocket().bind(UNICAST_PORT, interfaceAddress, () =>
    unicast.setMulticastInterface(interfaceAddress),
  );
  return {
    port: UNICAST_PORT,
    sendDatagram(bytes, { address, port }) {
      unicast.send(bytes, port, address);
      return true;
    },
    close() {
      multicast.close();
      // Node also sends asynchronously, and the last datagram is the BYEBYE.
      setImmediate(() => unicast.close());
    },
  };
}

/** A `LinkHost` on Node's sockets. Use it only inside a network namespace. */
export const loopbackHost = {
  isMulticastAllowed: true,
  peerName: 'Rowtone',
  getTimeMs: () => performance.now(),
  listInterfaces: () => [{ address: '127.0.0.1', prefixLength: 8 }],
  openSockets,
  startTimer(intervalMs, onTick) {
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  },
};
