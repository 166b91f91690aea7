import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** A `SocketFactory` that cannot reach another machine. */
export function createLoopbackSocket(host: string, port: number): net.Socket {
  if (host !== LOOPBACK_HOST) throw new Error(`host must be ${LOOPBACK_HOST}, got ${host}`);
  return net.createConnection({ host, port });
}

/** Starts `server` on a free loopback port and returns that port. */
export async function listenOnLoopback(server: net.Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as net.AddressInfo).port;
}
