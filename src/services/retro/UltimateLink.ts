import type { JobOptions } from '../jobs/runSlicedJob';
import { SerialQueue } from '../jobs/SerialQueue';
import { FtpClient } from './FtpClient';
import type { RemoteFile } from './RemoteFile';
import { RestClient } from './RestClient';
import { hasErrorCode, RetroError } from './RetroError';
import {
  type DeviceStatus,
  type Drive,
  type MountedImages,
  RETRO_TIMEOUT_MS,
  type RetroLink,
} from './RetroLink';
import {
  assertDownloadSize,
  assertUploadSize,
  assertValidNewPath,
  assertValidPassword,
  assertValidPath,
  requireFileType,
} from './retroRules';
import type { SocketFactory } from './TcpSocket';
import { uploadFile } from './uploadFile';
import { listRestoredDirectory } from './uploadRollback';

const FIRMWARE_HTTP_PORT = 80;

/** Matches a greeting such as `Ultimate 64 FTP: IP = ...`. */
const PRODUCT_NAME = /^(.{1,32}) FTP:/;

type Options = { createSocket: SocketFactory; httpPort?: number; timeoutMs?: number };
type Clients = { ftp: FtpClient; rest: RestClient };

/** Uses FTP for files, and REST to play, run and mount, which the FTP server cannot do. */
export class UltimateLink implements RetroLink {
  private clients: Clients | null = null;
  /** Overlapping connections can stop every network service of firmware 3.14. */
  private readonly queue = new SerialQueue();
  private timeoutCount = 0;

  constructor(private readonly options: Options) {}

  async connect(host: string, port: number, password: string | null): Promise<DeviceStatus> {
    const clients = this.createClients(host, port, password ?? '');
    return this.queue.runTask(async () => {
      await this.clients?.ftp.closeSession();
      this.clients = clients;
      const greeting = await clients.ftp.openSession();
      // FTP has just answered, so a failure here concerns the REST service alone.
      const mountedImages = await clients.rest.getMountedImages().catch(() => null);
      return { productName: PRODUCT_NAME.exec(greeting)?.[1] ?? null, mountedImages };
    });
  }

  disconnect(): Promise<void> {
    return this.queue.runTask(async () => this.clients?.ftp.closeSession());
  }

  async list(path: string): Promise<RemoteFile[]> {
    assertValidPath(path);
    return this.runFtpOperation((ftp) => listRestoredDirectory(ftp, path));
  }

  async upload(path: string, bytes: Uint8Array, options: JobOptions = {}): Promise<void> {
    assertValidNewPath(path);
    assertUploadSize(bytes.length);
    await this.runFtpOperation((ftp) => uploadFile(ftp, path, bytes, options));
  }

  async download(path: string, options: JobOptions = {}): Promise<Uint8Array> {
    assertValidPath(path);
    return this.runFtpOperation(async (ftp) => {
      const size = await ftp.getFileSize(path);
      assertDownloadSize(size);
      const bytes = new Uint8Array(size);
      await ftp.retrieveFile({ path, size }, (chunk, offset) => bytes.set(chunk, offset), options);
      return bytes;
    });
  }

  async delete(path: string): Promise<void> {
    assertValidPath(path);
    await this.runFtpOperation(async (ftp) => {
      const isDirectory = (await ftp.getEntryKind(path)) === 'directory';
      await (isDirectory ? ftp.deleteDirectory(path) : ftp.deleteFile(path));
    });
  }

  async createDirectory(path: string): Promise<void> {
    assertValidNewPath(path);
    await this.runFtpOperation((ftp) => ftp.createDirectory(path));
  }

  async play(path: string): Promise<void> {
    const type = requireFileType(path, ['mod', 'sid']);
    await this.runRestOperation((rest) => rest.startFile(type, path));
  }

  async playModule(bytes: Uint8Array): Promise<void> {
    assertUploadSize(bytes.length);
    await this.runRestOperation((rest) => rest.playModule(bytes));
  }

  async run(path: string): Promise<void> {
    const type = requireFileType(path, ['prg', 'crt']);
    await this.runRestOperation((rest) => rest.startFile(type, path));
  }

  async mount(drive: Drive, path: string): Promise<void> {
    requireFileType(path, ['disk']);
    await this.runRestOperation((rest) => rest.mountImage(drive, path));
  }

  eject(drive: Drive): Promise<void> {
    return this.runRestOperation((rest) => rest.ejectImage(drive));
  }

  reset(): Promise<void> {
    return this.runRestOperation((rest) => rest.resetMachine());
  }

  getMountedImages(): Promise<MountedImages> {
    return this.runRestOperation((rest) => rest.getMountedImages());
  }

  private createClients(host: string, ftpPort: number, password: string): Clients {
    assertValidPassword(password);
    const {
      createSocket,
      httpPort = FIRMWARE_HTTP_PORT,
      timeoutMs = RETRO_TIMEOUT_MS,
    } = this.options;
    return {
      ftp: new FtpClient({ createSocket, host, port: ftpPort, timeoutMs }, password),
      rest: new RestClient({ createSocket, host, port: httpPort, timeoutMs }, password),
    };
  }

  private runFtpOperation<Result>(operation: (ftp: FtpClient) => Promise<Result>): Promise<Result> {
    return this.runOperation(async ({ ftp }) => {
      await ftp.ensureSession();
      return operation(ftp);
    });
  }

  private runRestOperation<Result>(
    operation: (rest: RestClient) => Promise<Result>,
  ): Promise<Result> {
    return this.runOperation(async ({ ftp, rest }) => {
      try {
        return await operation(rest);
      } catch (cause) {
        if (!hasErrorCode(cause, 'unreachable')) throw cause;
        // This rejects if the whole device is unreachable.
        await ftp.ensureSession();
        throw new RetroError('remote-control-off', 'HTTP port is closed', { cause });
      }
    });
  }

  /** A timeout also fails the waiting operations, which would each add a timeout of their own. */
  private runOperation<Result>(operation: (clients: Clients) => Promise<Result>): Promise<Result> {
    const initialTimeoutCount = this.timeoutCount;
    return this.queue.runTask(async () => {
      if (!this.clients) throw new RetroError('unreachable', 'connect must be called first');
      if (this.timeoutCount > initialTimeoutCount) {
        throw new RetroError('timeout', 'an earlier operation timed out');
      }
      try {
        return await operation(this.clients);
      } catch (error) {
        if (hasErrorCode(error, 'timeout')) this.timeoutCount++;
        throw error;
      }
    });
  }
}
