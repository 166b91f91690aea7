import { once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';

import { decodeCp437, encodeCp437 } from '../../../src/services/retro/cp437';
import { getBaseName } from '../../../src/services/retro/remotePaths';
import { listenOnLoopback } from './loopback';

const OKAY = '200 Command okay.';
const COMPLETED = '250 Requested file action okay, completed.';
const CLOSING = '226 Closing data connection.';
const ABORTED = '426 Connection closed; transfer aborted.';
const NOT_TAKEN = '550 Requested action not taken.';

/** One control connection, with the replies and defects of the firmware's FTP server. */
export class FirmwareFtpSession {
  isLoggedIn = false;
  workingDirectory = '/';

  constructor(server, socket) {
    this.server = server;
    this.computer = server.computer;
    this.isOldFirmware = server.version === '3.14';
    this.socket = socket;
  }

  async serveCommands() {
    if (!this.computer.hasFreeConnection) {
      this.socket.end('421 Too many FTP connections, try again later.\r\n');
      return;
    }
    this.sendReply('220 Ultimate 64 FTP: IP = 127.0.0.1. Hello 127.0.0.1:39109');
    for await (const rawLine of createInterface({ input: this.socket.setEncoding('latin1') })) {
      const line = decodeCp437(Buffer.from(rawLine, 'latin1'));
      this.server.ftpCommands.push(line);
      this.sendReply(
        this.server.interceptCommand(line, this.socket) ?? (await this.getReply(line)),
      );
    }
  }

  sendReply(reply) {
    if (!this.computer.isOffline) this.socket.write(encodeCp437(`${reply}\r\n`));
  }

  async getReply(line) {
    const [, verb, argument] = /^(\w*) ?(.*)$/.exec(line);
    if (verb === 'QUIT') return '221 Goodbye.';
    if (verb === 'USER') return '331 User name okay, need password.';
    if (verb === 'PASS') this.isLoggedIn = ['', argument].includes(this.computer.password);
    if (!this.isLoggedIn) return '530 Not logged in.';
    const handlers = {
      PASS: () => '230 User logged in, proceed.',
      TYPE: () => OKAY,
      NOOP: () => OKAY,
      PASV: () => this.openDataPort(),
      CWD: (path) => this.changeDirectory(path),
      MLSD: () => this.sendListing(),
      MLST: (path) => this.describeEntry(path),
      SIZE: (path) => (this.computer.hasEntry(path) ? `213 ${this.getSize(path)}` : NOT_TAKEN),
      RETR: (path) => this.sendFile(path),
      STOR: (path) => this.receiveFile(path),
      DELE: (path) => this.deleteEntry(path),
      RMD: (path) => this.deleteEntry(path),
      MKD: (path) => this.createDirectory(path),
      RNFR: (path) => this.startRename(path),
      RNTO: (path) => this.completeRename(path),
    };
    return handlers[verb]?.(argument) ?? '502 Command not implemented.';
  }

  async openDataPort() {
    const dataServer = this.server.trackServer(net.createServer());
    this.dataSocket = once(dataServer, 'connection').then(([socket]) => {
      dataServer.close();
      return socket;
    });
    const port = await listenOnLoopback(dataServer);
    // Nothing listens at this address, so a client must use the control connection's host.
    return `227 Entering Passive Mode (127,0,0,64,${port >> 8},${port & 0xff}).`;
  }

  changeDirectory(path) {
    if (!this.computer.isDirectory(path)) return NOT_TAKEN;
    this.workingDirectory = path;
    return COMPLETED;
  }

  getSize(path) {
    return this.computer.readFile(path)?.length ?? 0;
  }

  formatFacts(path) {
    const type = this.computer.isDirectory(path) ? 'dir' : 'file';
    const name = getBaseName(path).slice(0, this.isOldFirmware ? 63 : 127);
    return `type=${type};size=${this.getSize(path)};modify=19800101000000; ${name}\r\n`;
  }

  describeEntry(path) {
    if (this.computer.hasEntry(path)) {
      return `250- Listing ${getBaseName(path)}\r\n${this.formatFacts(path)}250 End`;
    }
    return this.isOldFirmware ? '501 Syntax error in parameters or arguments.' : NOT_TAKEN;
  }

  async sendListing() {
    this.sendReply('150 File status okay; about to open data connection.');
    const files = this.computer.listFiles(this.workingDirectory);
    const listing = files.map(({ path }) => this.formatFacts(path)).join('');
    (await this.dataSocket).end(this.server.listingOverride ?? encodeCp437(listing));
    return CLOSING;
  }

  async sendFile(path) {
    const bytes = this.computer.readFile(path);
    if (!bytes) return NOT_TAKEN;
    this.sendReply(`150 Opening BINARY mode data connection for ${path} (${bytes.length} bytes).`);
    (await this.dataSocket).end(this.truncateIfDropped(bytes));
    return this.getTransferReply();
  }

  async receiveFile(path) {
    const canCreateFile = this.computer.canCreateEntry(path);
    if (this.isOldFirmware && !canCreateFile) return NOT_TAKEN;
    if (canCreateFile) this.computer.writeFile(path, new Uint8Array());
    this.sendReply(`150 Opening BINARY mode data connection for ${path}.`);
    const socket = await this.dataSocket;
    if (!canCreateFile || this.server.isVolumeFull) {
      socket.destroy();
      return '452 Requested action not taken.';
    }
    const bytes = this.truncateIfDropped(await this.readUntilClosed(socket));
    if (this.computer.corruptsUploads && path.startsWith('/USB')) bytes[bytes.length - 1] ^= 0xff;
    // Another session can delete the file while it is being written.
    if (this.computer.hasEntry(path)) this.computer.writeFile(path, bytes);
    return this.getTransferReply();
  }

  async readUntilClosed(socket) {
    const chunks = [];
    socket.on('data', (chunk) => {
      chunks.push(chunk);
      if (this.computer.dropsTransfers) socket.resetAndDestroy();
    });
    if (!socket.closed) await new Promise((resolve) => socket.on('close', resolve));
    return new Uint8Array(Buffer.concat(chunks));
  }

  truncateIfDropped(bytes) {
    return this.computer.dropsTransfers ? bytes.subarray(0, bytes.length / 2) : bytes;
  }

  getTransferReply() {
    return this.computer.dropsTransfers && !this.isOldFirmware ? ABORTED : CLOSING;
  }

  deleteEntry(path) {
    if (!this.computer.canDeleteEntry(path)) return NOT_TAKEN;
    this.computer.deleteEntry(path);
    return COMPLETED;
  }

  createDirectory(path) {
    if (!this.computer.canCreateEntry(path) || this.computer.hasEntry(path)) {
      return '553 Requested action not taken.';
    }
    this.computer.createDirectory(path);
    return `257 "${this.workingDirectory}/${path}" created.`;
  }

  startRename(path) {
    if (!this.computer.hasEntry(path)) return '450 Requested file action not taken.';
    this.renameSourcePath = path;
    return '350 Requested file action pending further information.';
  }

  completeRename(path) {
    if (this.computer.hasEntry(path)) return '450 Requested file action not taken.';
    this.computer.writeFile(path, this.computer.readFile(this.renameSourcePath));
    this.computer.deleteEntry(this.renameSourcePath);
    return COMPLETED;
  }
}
