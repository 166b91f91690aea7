import { CodedError } from '../../core/common/CodedError';

export type RetroErrorCode =
  | 'timeout'
  | 'unreachable'
  | 'connection-lost'
  | 'wrong-password'
  | 'remote-control-off'
  | 'refused'
  | 'invalid-reply'
  | 'corrupted-transfer'
  | 'upload-too-large'
  | 'download-too-large'
  | 'listing-too-large'
  | 'empty-file'
  | 'is-directory'
  | 'is-mounted'
  | 'wrong-file-type'
  | 'invalid-name'
  | 'invalid-password';

export class RetroError extends CodedError<RetroErrorCode> {}

/** The device answered with an error. */
export class RefusalError extends RetroError {
  /** The device's own words, which the user sees. */
  readonly replyText: string;

  constructor(
    statusCode: number,
    replyText: string,
    code: 'refused' | 'wrong-password' = 'refused',
  ) {
    super(code, `device replied ${statusCode} ${replyText}`);
    this.replyText = replyText;
  }
}

type ReplacementPaths = { path: string; backupPath: string };

/** A replacement failed with `cause` and was not rolled back, so the original may be renamed. */
export class ReplacementError extends RetroError {
  readonly path: string;
  readonly backupPath: string;

  constructor(cause: RetroError, { path, backupPath }: ReplacementPaths) {
    super(cause.code, `${path} may be left at ${backupPath}`, { cause });
    this.path = path;
    this.backupPath = backupPath;
  }
}

export function hasErrorCode(error: unknown, ...codes: RetroErrorCode[]): boolean {
  return error instanceof RetroError && codes.includes(error.code);
}
