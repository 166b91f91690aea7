import { BYTES_PER_MEGABYTE } from '../../core/common/formatting';
import type { JobOptions } from '../jobs/runSlicedJob';
import { decodeCp437 } from './cp437';
import { FtpControlConnection } from './FtpControlConnection';
import { type FtpReply, parseEntryKind, parseListing, parsePassivePort } from './ftpParsing';
import type { RemoteFile } from './RemoteFile';
import { ROOT_PATH } from './remotePaths';
import { hasErrorCode, RetroError } from './RetroError';
import { getReplyTimeoutMs, TcpConnection, type WriteOptions } from './TcpConnection';
import type { Endpoint } from './TcpSocket';

/** About 50,000 entries. */
const MAX_LISTING_SIZE = 4 * BYTES_PER_MEGABYTE;

type Transfer = {
  command: string;
  moveData: (dataConnection: TcpConnection) => Promise<void>;
  signal?: AbortSignal;
  replyTimeoutMs?: number;
};

/** A passive-mode FTP client with one control connection. Calls must not overlap. */
export class FtpClient {
  private control: FtpControlConnection | null = null;

  constructor(
    private readonly endpoint: Endpoint,
    private readonly password: string,
  ) {}

  /** Logs in and returns the server's greeting. */
  async openSession(): Promise<string> {
    const control = new FtpControlConnection(await TcpConnection.open(this.endpoint));
    try {
      const greeting = await control.readReply();
      // Some other user names make the firmware list disk images as directories.
      await control.runCommand('USER anonymous');
      // PASS is always required. A device without a password accepts any value.
      await control.runCommand(`PASS ${this.password || 'anonymous'}`);
      await control.runCommand('TYPE I');
      this.control = control;
      return greeting.text;
    } catch (error) {
      control.close();
      throw error;
    }
  }

  /** Logs in again if the session has ended, as it does after 300 s without a command. */
  async ensureSession(): Promise<void> {
    try {
      await this.runCommand('NOOP');
    } catch (error) {
      if (hasErrorCode(error, 'timeout')) throw error;
      this.closeControlConnection();
      await this.openSession();
    }
  }

  /** Never rejects, and does not wait for a device that may be offline. */
  async closeSession(): Promise<void> {
    await Promise.allSettled([this.control?.sendCommand('QUIT')]);
    this.closeControlConnection();
  }

  async listDirectory(path: string): Promise<RemoteFile[]> {
    // `MLSD path` would report a missing directory as an empty one.
    await this.runCommand(`CWD ${path}`);
    const files: RemoteFile[] = [];
    let partialLine = '';
    let byteCount = 0;
    await this.receiveData('MLSD', (chunk) => {
      byteCount += chunk.length;
      if (byteCount > MAX_LISTING_SIZE) {
        const message = `listing of ${path} must be at most ${MAX_LISTING_SIZE} bytes`;
        throw new RetroError('listing-too-large', message);
      }
      // Parsing each chunk on arrival keeps a large listing from stalling playback.
      const text = partialLine + decodeCp437(chunk);
      const completeLength = text.lastIndexOf('\n') + 1;
      files.push(...parseListing(text.slice(0, completeLength), path));
      partialLine = text.slice(completeLength);
    });
    return files;
  }

  /** Returns null when nothing exists at `path`. */
  async getEntryKind(path: string): Promise<'directory' | 'file' | null> {
    try {
      return parseEntryKind((await this.runCommand(`MLST ${path}`)).text);
    } catch (error) {
      if (hasErrorCode(error, 'refused')) return null;
      throw error;
    }
  }

  async getFileSize(path: string): Promise<number> {
    const { text } = await this.runCommand(`SIZE ${path}`);
    if (!/^\d+$/.test(text)) {
      throw new RetroError('invalid-reply', `SIZE reply must be an integer, got ${text}`);
    }
    return Number(text);
  }

  /** Rejects unless exactly `size` bytes arrive. */
  async retrieveFile(
    { path, size }: Pick<RemoteFile, 'path' | 'size'>,
    onChunk: (chunk: Uint8Array, offset: number) => void,
    { signal, onProgress }: JobOptions,
  ): Promise<void> {
    const sizeError = new RetroError('corrupted-transfer', `RETR ${path} must send ${size} bytes`);
    let offset = 0;
    function handleChunk(chunk: Uint8Array): void {
      if (offset + chunk.length > size) throw sizeError;
      onChunk(chunk, offset);
      offset += chunk.length;
      onProgress?.(offset / size);
    }
    await this.receiveData(`RETR ${path}`, handleChunk, signal);
    if (offset < size) throw sizeError;
  }

  /** Success does not prove that the device stored `bytes`; see `uploadFile`. */
  storeFile(path: string, bytes: Uint8Array, options: JobOptions & WriteOptions): Promise<void> {
    return this.runTransfer({
      command: `STOR ${path}`,
      signal: options.signal,
      replyTimeoutMs: getReplyTimeoutMs(this.endpoint, bytes.length),
      async moveData(dataConnection) {
        await dataConnection.writeBytes(bytes, options);
        dataConnection.endOutput();
      },
    });
  }

  /** The device refuses if `newPath` exists. */
  async renameFile(oldPath: string, newPath: string): Promise<void> {
    await this.runCommand(`RNFR ${oldPath}`);
    await this.runCommand(`RNTO ${newPath}`);
  }

  async deleteFile(path: string): Promise<void> {
    await this.runCommand(`DELE ${path}`);
  }

  async createDirectory(path: string): Promise<void> {
    await this.runCommand(`MKD ${path}`);
  }

  async deleteDirectory(path: string): Promise<void> {
    // The last listing may have made `path` the working directory.
    await this.runCommand(`CWD ${ROOT_PATH}`);
    await this.runCommand(`RMD ${path}`);
  }

  private receiveData(
    command: string,
    onChunk: (chunk: Uint8Array) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    async function moveData(dataConnection: TcpConnection): Promise<void> {
      let chunk;
      while ((chunk = await dataConnection.readChunk())) onChunk(chunk);
    }
    return this.runTransfer({ command, moveData, signal });
  }

  private runTransfer({ command, moveData, signal, replyTimeoutMs }: Transfer): Promise<void> {
    return this.runExchange(async (control) => {
      const port = parsePassivePort((await control.runCommand('PASV')).text);
      // Firmware 3.14 truncates the file if STOR arrives without a data connection.
      const dataConnection = await TcpConnection.open({ ...this.endpoint, port }, signal);
      try {
        await control.runCommand(command);
        await moveData(dataConnection).catch(async (error: unknown) => {
          // When the device closes the data connection early, its reply gives the reason.
          if (hasErrorCode(error, 'connection-lost')) await control.readReply();
          throw error;
        });
        await control.readReply(replyTimeoutMs);
      } finally {
        dataConnection.close();
      }
    });
  }

  private runCommand(command: string): Promise<FtpReply> {
    return this.runExchange((control) => control.runCommand(command));
  }

  /** After any failure but a refusal, a reply may be outstanding, so the session is closed. */
  private async runExchange<Result>(
    exchange: (control: FtpControlConnection) => Promise<Result>,
  ): Promise<Result> {
    if (!this.control) throw new RetroError('connection-lost', 'FTP session is closed');
    try {
      return await exchange(this.control);
    } catch (error) {
      if (!hasErrorCode(error, 'refused')) this.closeControlConnection();
      throw error;
    }
  }

  private closeControlConnection(): void {
    this.control?.close();
    this.control = null;
  }
}
