import { z } from 'zod';

import { formatHex } from '../../core/common/formatting';
import { parseJson } from '../parseJson';
import { encodeCp437 } from './cp437';
import { getExtension } from './remotePaths';
import { RefusalError, RetroError } from './RetroError';
import type { Drive, MountedImages } from './RetroLink';
import { type HttpRequest, sendHttpRequest } from './sendHttpRequest';
import type { Endpoint } from './TcpSocket';

/** `run_prg` and `run_crt` reset the machine themselves. */
const RUNNER_BY_FILE_TYPE = { mod: 'modplay', sid: 'sidplay', prg: 'run_prg', crt: 'run_crt' };

/** Other 403 replies, such as for a modified disk, are not about the password. */
const WRONG_PASSWORD_TEXT = 'Forbidden.';
const OK_STATUS_CODE = 200;

const ERRORS_SCHEMA = z.object({ errors: z.array(z.string()) });
const DRIVE_SCHEMA = z.object({
  enabled: z.boolean(),
  image_file: z.string().default(''),
  image_path: z.string().default(''),
});
const DRIVES_SCHEMA = z.object({
  drives: z.array(z.object({ a: DRIVE_SCHEMA.optional(), b: DRIVE_SCHEMA.optional() })),
});

type DriveReport = z.infer<typeof DRIVE_SCHEMA>;

/** The device's Web Remote Control Service. */
export class RestClient {
  constructor(
    private readonly endpoint: Endpoint,
    private readonly password: string,
  ) {}

  async startFile(type: keyof typeof RUNNER_BY_FILE_TYPE, path: string): Promise<void> {
    const runner = RUNNER_BY_FILE_TYPE[type];
    await this.sendRequest('PUT', `/v1/runners:${runner}?file=${encodeQueryValue(path)}`);
  }

  async playModule(bytes: Uint8Array): Promise<void> {
    await this.sendRequest('POST', '/v1/runners:modplay', bytes);
  }

  async resetMachine(): Promise<void> {
    await this.sendRequest('PUT', '/v1/machine:reset');
  }

  async mountImage(drive: Drive, path: string): Promise<void> {
    const reports = await this.getDriveReports();
    // Mounting does not switch a drive on, and `on` resets a drive that is on already.
    if (!reports[drive]?.enabled) await this.sendDriveCommand(drive, 'on');
    const query = `image=${encodeQueryValue(path)}&type=${getExtension(path)}`;
    await this.sendDriveCommand(drive, `mount?${query}`);
  }

  async ejectImage(drive: Drive): Promise<void> {
    await this.sendDriveCommand(drive, 'remove');
  }

  async getMountedImages(): Promise<MountedImages> {
    const reports = await this.getDriveReports();
    return { A: getImagePath(reports.A), B: getImagePath(reports.B) };
  }

  private async getDriveReports(): Promise<Record<Drive, DriveReport | undefined>> {
    const drives = parseJson(await this.sendRequest('GET', '/v1/drives'), DRIVES_SCHEMA)?.drives;
    if (!drives) throw new RetroError('invalid-reply', 'GET /v1/drives must return a drive list');
    return { A: drives.find((entry) => entry.a)?.a, B: drives.find((entry) => entry.b)?.b };
  }

  private async sendDriveCommand(drive: Drive, command: string): Promise<void> {
    await this.sendRequest('PUT', `/v1/drives/${drive.toLowerCase()}:${command}`);
  }

  /** Returns the body of a successful response. */
  private async sendRequest(
    method: HttpRequest['method'],
    target: string,
    body: Uint8Array = new Uint8Array(),
  ): Promise<string> {
    const headers: HttpRequest['headers'] = {};
    if (this.password) headers['X-Password'] = this.password;
    if (body.length > 0) headers['Content-Type'] = 'application/octet-stream';
    const response = await sendHttpRequest(this.endpoint, { method, target, headers, body });
    const errorText = parseJson(response.body, ERRORS_SCHEMA)?.errors[0];
    if (errorText === WRONG_PASSWORD_TEXT) {
      throw new RefusalError(response.statusCode, errorText, 'wrong-password');
    }
    if (errorText !== undefined || response.statusCode !== OK_STATUS_CODE) {
      throw new RefusalError(response.statusCode, errorText ?? `HTTP ${response.statusCode}`);
    }
    return response.body;
  }
}

/** `encodeURIComponent` would encode a non-ASCII character as UTF-8. */
function encodeQueryValue(text: string): string {
  return text.replace(/[^\w.~-]/g, (character) => `%${formatHex(encodeCp437(character)[0], 2)}`);
}

/** A mount from the device's menu splits the path over both fields; a REST mount does not. */
function getImagePath(report: DriveReport | undefined): string | null {
  if (!report?.enabled || !report.image_file) return null;
  return `/${report.image_path}/${report.image_file}`.replace(/\/+/g, '/');
}
