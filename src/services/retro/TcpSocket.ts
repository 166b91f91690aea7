/** The subset of `node:net` sockets that react-native-tcp-socket also implements. */
export interface TcpSocket {
  on(event: 'connect' | 'end' | 'close', listener: () => void): unknown;
  on(event: 'data', listener: (chunk: Uint8Array) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, callback: (error?: Error | null) => void): unknown;
  setNoDelay(isEnabled: boolean): unknown;
  end(): unknown;
  destroy(): unknown;
}

/** Returns a socket that has started to connect. */
export type SocketFactory = (host: string, port: number, timeoutMs: number) => TcpSocket;

export type Endpoint = {
  createSocket: SocketFactory;
  host: string;
  port: number;
  /** The longest wait for a connection, a write or the next incoming byte. */
  timeoutMs: number;
};
