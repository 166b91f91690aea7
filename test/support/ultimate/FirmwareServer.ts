import http from 'node:http';
import net from 'node:net';

import { FakeUltimate } from '../../../dev/fakes/FakeUltimate';
import { encodeCp437 } from '../../../src/services/retro/cp437';
import { FirmwareFtpSession } from './FirmwareFtpSession';
import { handleRestRequest } from './handleRestRequest';
import { createLoopbackSocket, listenOnLoopback } from './loopback';

/** The FTP and REST services of firmware 3.14 or 3.15, on loopback ports. */
export class FirmwareServer {
  computer = new FakeUltimate();
  ftpCommands = [];
  httpRequests = [];
  openSockets = new Set();
  isVolumeFull = false;
  /** Bytes to send in place of each listing. */
  listingOverride = null;
  /** Receives each FTP line and the control socket. A returned reply replaces the command. */
  interceptCommand = () => undefined;
  servers = [];

  static async start(version) {
    const server = new FirmwareServer(version);
    server.ftpPort = await listenOnLoopback(server.ftpServer);
    server.httpPort = await listenOnLoopback(server.httpServer);
    return server;
  }

  constructor(version) {
    this.version = version;
    this.ftpServer = this.trackServer(net.createServer({ noDelay: true }));
    this.ftpServer.on('connection', (socket) => {
      new FirmwareFtpSession(this, socket).serveCommands().catch(() => socket.destroy());
    });
    this.httpServer = this.trackServer(http.createServer());
    this.httpServer.on('request', (request, response) => this.serveHttpRequest(request, response));
  }

  /** A `SocketFactory` that fails without connecting on a port that another process may own. */
  createSocket = (host, port) =>
    this.servers.some((server) => server.address()?.port === port)
      ? createLoopbackSocket(host, port)
      : new net.Socket().destroy(new Error(`port ${port} is closed`));

  trackServer(server) {
    this.servers.push(server);
    return server.on('connection', (socket) => {
      this.openSockets.add(socket);
      socket.on('close', () => this.openSockets.delete(socket));
      socket.on('error', () => socket.destroy());
    });
  }

  async serveHttpRequest(request, response) {
    this.httpRequests.push(`${request.method} ${request.url}`);
    const requestBody = new Uint8Array(Buffer.concat(await request.toArray()));
    if (this.computer.isOffline) return;
    const { statusCode, json } = handleRestRequest(this.computer, request, requestBody);
    const body = encodeCp437(json ? JSON.stringify(json) : '');
    response.writeHead(statusCode, { 'Content-Length': body.length, Connection: 'close' });
    response.end(body);
  }

  stopRemoteControl() {
    this.httpServer.close();
  }

  /** Closes every connection without a reply, as the idle timeout does. */
  dropConnections() {
    for (const socket of this.openSockets) socket.destroy();
  }

  stop() {
    for (const server of this.servers) server.close();
    this.dropConnections();
  }
}
