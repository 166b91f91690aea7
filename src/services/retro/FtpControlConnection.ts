import { decodeCp437, encodeCp437, isPrintableCp437 } from './cp437';
import { type FtpReply, parseReply } from './ftpParsing';
import { RefusalError, RetroError } from './RetroError';
import type { TcpConnection } from './TcpConnection';

const MAX_REPLY_LENGTH = 16 * 1024;
const FIRST_ERROR_CODE = 400;
const NOT_LOGGED_IN_CODE = 530;

/** Sends FTP commands and reads their replies. A 4xx or 5xx reply rejects. */
export class FtpControlConnection {
  private input = '';

  constructor(private readonly connection: TcpConnection) {}

  async runCommand(command: string): Promise<FtpReply> {
    await this.sendCommand(command);
    return this.readReply();
  }

  async sendCommand(command: string): Promise<void> {
    if (!isPrintableCp437(command)) {
      throw new RetroError('invalid-name', 'command must be one line of code page 437 text');
    }
    await this.connection.writeBytes(encodeCp437(`${command}\r\n`));
  }

  async readReply(timeoutMs?: number): Promise<FtpReply> {
    let result = parseReply(this.input);
    while (!result) {
      await this.receiveInput(timeoutMs);
      result = parseReply(this.input);
    }
    this.input = result.remainingInput;
    const { code, text } = result.reply;
    if (code === NOT_LOGGED_IN_CODE) throw new RefusalError(code, text, 'wrong-password');
    if (code >= FIRST_ERROR_CODE) throw new RefusalError(code, text);
    return result.reply;
  }

  close(): void {
    this.connection.close();
  }

  private async receiveInput(timeoutMs?: number): Promise<void> {
    const chunk = await this.connection.readChunk(timeoutMs);
    if (!chunk) throw new RetroError('connection-lost', 'control connection closed before a reply');
    if (this.input.length + chunk.length > MAX_REPLY_LENGTH) {
      throw new RetroError('invalid-reply', `FTP reply must be at most ${MAX_REPLY_LENGTH} bytes`);
    }
    this.input += decodeCp437(chunk);
  }
}
