import { BYTES_PER_MEGABYTE } from '../../core/common/formatting';
import { CancellationError, throwIfCancelled } from '../jobs/runSlicedJob';
import { RetroError } from './RetroError';
import type { Endpoint, TcpSocket } from './TcpSocket';

/** On a device each write is converted to base64 on the JavaScript thread. */
const DEFAULT_CHUNK_SIZE = 32 * 1024;

/** Bounds what a peer can send to an idle connection. */
const MAX_UNREAD_SIZE = 16 * BYTES_PER_MEGABYTE;

const MAX_SEND_BUFFER_SIZE = BYTES_PER_MEGABYTE;
const MIN_BYTES_PER_TIMEOUT = 256 * 1024;

export type WriteOptions = {
  chunkSize?: number;
  chunkIntervalMs?: number;
  /** Receives 0..1 after each chunk. */
  onProgress?: (progress: number) => void;
};

/**
 * Returns the timeout for the reply to `byteCount` written bytes. A write completes when the
 * system has buffered it, so a slow device is still receiving while the socket appears idle.
 */
export function getReplyTimeoutMs({ timeoutMs }: Endpoint, byteCount: number): number {
  const bufferedByteCount = Math.min(byteCount, MAX_SEND_BUFFER_SIZE);
  return timeoutMs * Math.max(1, bufferedByteCount / MIN_BYTES_PER_TIMEOUT);
}

/** A socket as promises with a timeout. Only one call may be pending at a time. */
export class TcpConnection {
  private readonly socket: TcpSocket;
  private readonly timeoutMs: number;
  private readonly signal: AbortSignal | undefined;
  private readonly receivedChunks: Uint8Array[] = [];
  private unreadByteCount = 0;
  private isConnected = false;
  private hasEnded = false;
  private failure: Error | null = null;
  private onStateChange: (() => void) | null = null;

  /** Aborting `signal` closes the connection and rejects the pending call. */
  static async open(endpoint: Endpoint, signal?: AbortSignal): Promise<TcpConnection> {
    throwIfCancelled(signal);
    const connection = new TcpConnection(endpoint, signal);
    // On Android the first data, and the end that follows it, can precede the connect event.
    const hasPeerFinished = (): boolean => connection.hasEnded && connection.unreadByteCount > 0;
    await connection.waitUntil(() => connection.isConnected || hasPeerFinished());
    if (!connection.hasEnded) connection.socket.setNoDelay(true);
    return connection;
  }

  private constructor({ createSocket, host, port, timeoutMs }: Endpoint, signal?: AbortSignal) {
    this.timeoutMs = timeoutMs;
    this.signal = signal;
    this.socket = createSocket(host, port, timeoutMs);
    this.socket.on('connect', () => this.markConnected());
    this.socket.on('data', (chunk) => this.queueChunk(chunk));
    this.socket.on('end', () => this.markEnded());
    this.socket.on('close', () => this.markEnded());
    this.socket.on('error', (cause) => this.abortWith(this.createSocketError(cause)));
    signal?.addEventListener('abort', this.handleAbort);
  }

  /** Returns null after the peer has closed the connection. */
  async readChunk(timeoutMs?: number): Promise<Uint8Array | null> {
    if (this.receivedChunks.length === 0) {
      await this.waitUntil(() => this.receivedChunks.length > 0 || this.hasEnded, timeoutMs);
    }
    const chunk = this.receivedChunks.shift() ?? null;
    this.unreadByteCount -= chunk?.length ?? 0;
    return chunk;
  }

  async writeBytes(bytes: Uint8Array, options: WriteOptions = {}): Promise<void> {
    const { chunkSize = DEFAULT_CHUNK_SIZE, chunkIntervalMs, onProgress } = options;
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      await this.writeChunk(bytes.subarray(offset, offset + chunkSize));
      onProgress?.(Math.min(1, (offset + chunkSize) / bytes.length));
      if (chunkIntervalMs) await new Promise((resolve) => setTimeout(resolve, chunkIntervalMs));
    }
  }

  /** Signals the end of the data. On Android this drops writes that have not completed. */
  endOutput(): void {
    this.socket.end();
  }

  close(): void {
    this.signal?.removeEventListener('abort', this.handleAbort);
    this.socket.destroy();
    this.markEnded();
  }

  private async writeChunk(chunk: Uint8Array): Promise<void> {
    // On Android a write to an ended socket throws in native code.
    if (this.hasEnded) throw this.failure ?? this.createSocketError();
    let isWritten = false;
    this.socket.write(chunk, undefined, (cause) => {
      if (cause) return this.abortWith(this.createSocketError(cause));
      isWritten = true;
      this.onStateChange?.();
    });
    await this.waitUntil(() => isWritten);
  }

  private async waitUntil(condition: () => boolean, timeoutMs = this.timeoutMs): Promise<void> {
    const timeout = setTimeout(() => {
      this.abortWith(new RetroError('timeout', `socket was inactive for ${timeoutMs} ms`));
    }, timeoutMs);
    while (!condition() && !this.hasEnded) {
      await new Promise<void>((resolve) => (this.onStateChange = resolve));
    }
    clearTimeout(timeout);
    if (this.failure) throw this.failure;
    if (!condition()) throw this.createSocketError();
  }

  private queueChunk(chunk: Uint8Array): void {
    this.unreadByteCount += chunk.length;
    if (this.unreadByteCount > MAX_UNREAD_SIZE) {
      const message = `unread input must be at most ${MAX_UNREAD_SIZE} bytes`;
      return this.abortWith(new RetroError('invalid-reply', message));
    }
    this.receivedChunks.push(chunk);
    this.onStateChange?.();
  }

  private markConnected(): void {
    this.isConnected = true;
    this.onStateChange?.();
  }

  private markEnded(): void {
    this.hasEnded = true;
    this.onStateChange?.();
  }

  private readonly handleAbort = (): void => this.abortWith(new CancellationError());

  private abortWith(error: Error): void {
    this.failure ??= error;
    this.close();
  }

  private createSocketError(cause?: Error): RetroError {
    return this.isConnected
      ? new RetroError('connection-lost', 'socket closed unexpectedly', { cause })
      : new RetroError('unreachable', 'socket failed to connect', { cause });
  }
}
