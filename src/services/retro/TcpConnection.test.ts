import { EventEmitter } from 'node:events';

import { TcpConnection } from './TcpConnection';

const GREETING = Uint8Array.of(1, 2, 3);

describe('data that precedes the connect event, as it can on Android', () => {
  let socket, opening;

  beforeEach(() => {
    socket = Object.assign(new EventEmitter(), { setNoDelay() {}, destroy() {} });
    opening = TcpConnection.open({ createSocket: () => socket, timeoutMs: 5000 });
    socket.emit('data', GREETING);
  });

  test('does not open the connection, since a write would throw', async () => {
    const onOpen = jest.fn();
    void opening.then(onOpen);
    await new Promise(setImmediate);
    socket.emit('connect');
    expect(onOpen).not.toHaveBeenCalled();
  });

  test('can be read when the peer closes at once', async () => {
    socket.emit('close');
    expect(await (await opening).readChunk()).toBe(GREETING);
  });
});
