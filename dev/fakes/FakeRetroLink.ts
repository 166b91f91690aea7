import { type JobOptions, throwIfCancelled } from '../../src/services/jobs/runSlicedJob';
import type { RemoteFile } from '../../src/services/retro/RemoteFile';
import { RefusalError, RetroError } from '../../src/services/retro/RetroError';
import {
  DEFAULT_FTP_PORT,
  type DeviceStatus,
  type Drive,
  type MountedImages,
  RETRO_TIMEOUT_MS,
  type RetroLink,
} from '../../src/services/retro/RetroLink';
import {
  assertDownloadSize,
  assertUploadSize,
  assertValidNewPath,
  assertValidPassword,
  assertValidPath,
  requireFileType,
} from '../../src/services/retro/retroRules';
import { FakeUltimate } from './FakeUltimate';

/** The only host that answers. */
export const FAKE_RETRO_HOST = 'c64u.local';
export const FAKE_RETRO_PASSWORD = 'breadbin';

const TRANSFER_STEP_COUNT = 10;

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Opens no socket. Set the flags of `computer` to make it offline or refusing. */
export class FakeRetroLink implements RetroLink {
  readonly computer = new FakeUltimate();
  /** The duration of each call, and of each tenth of a transfer. */
  latencyMs = 0;
  timeoutMs = RETRO_TIMEOUT_MS;
  /** A directory whose listing never arrives. */
  stalledPath: string | null = null;
  /** A directory whose listing is refused. */
  refusedPath: string | null = null;
  isConnected = false;
  private isAddressCorrect = false;
  private password: string | null = null;

  async connect(host: string, port: number, password: string | null): Promise<DeviceStatus> {
    assertValidPassword(password ?? '');
    this.isAddressCorrect = host === FAKE_RETRO_HOST && port === DEFAULT_FTP_PORT;
    this.password = password;
    await this.simulateRequest();
    const mountedImages = this.computer.isRemoteControlOn ? await this.getMountedImages() : null;
    return { productName: 'C64 Ultimate', mountedImages };
  }

  async disconnect(): Promise<void> {
    this.isConnected = false;
  }

  async list(path: string): Promise<RemoteFile[]> {
    assertValidPath(path);
    await this.simulateRequest();
    if (path === this.stalledPath) await new Promise(() => {});
    if (path === this.refusedPath || !this.computer.isDirectory(path)) throw createFtpRefusal(550);
    return this.computer.listFiles(path);
  }

  async upload(path: string, bytes: Uint8Array, options: JobOptions = {}): Promise<void> {
    assertValidNewPath(path);
    assertUploadSize(bytes.length);
    await this.simulateRequest();
    if (this.computer.isDirectory(path)) throw new RetroError('is-directory', `${path} exists`);
    if (!this.computer.canCreateEntry(path)) throw createFtpRefusal(452);
    await this.simulateTransfer(options);
    if (this.computer.corruptsUploads) {
      throw new RetroError('corrupted-transfer', 'corruptsUploads is set');
    }
    this.computer.writeFile(path, bytes);
  }

  async download(path: string, options: JobOptions = {}): Promise<Uint8Array> {
    assertValidPath(path);
    await this.simulateRequest();
    const bytes = this.computer.readFile(path);
    if (!bytes) throw createFtpRefusal(550);
    assertDownloadSize(bytes.length);
    await this.simulateTransfer(options);
    return bytes;
  }

  async delete(path: string): Promise<void> {
    assertValidPath(path);
    await this.simulateRequest();
    if (!this.computer.canDeleteEntry(path)) throw createFtpRefusal(550);
    this.computer.deleteEntry(path);
  }

  async createDirectory(path: string): Promise<void> {
    assertValidNewPath(path);
    await this.simulateRequest();
    const { computer } = this;
    if (!computer.canCreateEntry(path) || computer.hasEntry(path)) throw createFtpRefusal(553);
    computer.createDirectory(path);
  }

  async play(path: string): Promise<void> {
    requireFileType(path, ['mod', 'sid']);
    await this.simulateCommand(path);
    this.computer.runningFile = path;
  }

  async playModule(bytes: Uint8Array): Promise<void> {
    assertUploadSize(bytes.length);
    await this.simulateCommand();
    this.computer.runningFile = bytes;
  }

  async run(path: string): Promise<void> {
    requireFileType(path, ['prg', 'crt']);
    await this.simulateCommand(path);
    this.computer.resetMachine();
    this.computer.runningFile = path;
  }

  async mount(drive: Drive, path: string): Promise<void> {
    requireFileType(path, ['disk']);
    await this.simulateCommand(path);
    this.computer.drives[drive] = { isOn: true, imagePath: path };
  }

  async eject(drive: Drive): Promise<void> {
    await this.simulateCommand();
    this.computer.drives[drive].imagePath = null;
  }

  async reset(): Promise<void> {
    await this.simulateCommand();
    this.computer.resetMachine();
  }

  async getMountedImages(): Promise<MountedImages> {
    await this.simulateRestRequest();
    const { A, B } = this.computer.drives;
    return { A: A.imagePath, B: B.imagePath };
  }

  private async simulateRequest(): Promise<void> {
    if (!this.isAddressCorrect || this.computer.isOffline) {
      await waitForDuration(this.timeoutMs);
      throw new RetroError('timeout', `no answer within ${this.timeoutMs} ms`);
    }
    if (this.latencyMs > 0) await waitForDuration(this.latencyMs);
    if (!this.computer.hasFreeConnection) {
      throw new RefusalError(421, 'Too many FTP connections, try again later.');
    }
    if (this.computer.password && this.computer.password !== this.password) {
      throw new RefusalError(530, 'Not logged in.', 'wrong-password');
    }
    this.isConnected = true;
  }

  private async simulateRestRequest(): Promise<void> {
    await this.simulateRequest();
    if (!this.computer.isRemoteControlOn) {
      throw new RetroError('remote-control-off', 'isRemoteControlOn is false');
    }
  }

  private async simulateCommand(filePath?: string): Promise<void> {
    await this.simulateRestRequest();
    const { computer } = this;
    if (computer.isRefusing) throw new RefusalError(423, 'Could not obtain lock of subsystem');
    if (filePath && !computer.readFile(filePath)) throw new RefusalError(404, 'Cannot open file');
  }

  private async simulateTransfer({ signal, onProgress }: JobOptions): Promise<void> {
    for (let step = 1; step <= TRANSFER_STEP_COUNT; step++) {
      if (this.latencyMs > 0) await waitForDuration(this.latencyMs);
      throwIfCancelled(signal);
      onProgress?.(step / TRANSFER_STEP_COUNT);
      if (this.computer.dropsTransfers) {
        throw new RetroError('connection-lost', 'dropsTransfers is set');
      }
    }
  }
}

function createFtpRefusal(replyCode: number): RefusalError {
  return new RefusalError(replyCode, 'Requested action not taken.');
}
