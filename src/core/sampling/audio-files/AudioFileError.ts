import { CodedError } from '../../common/CodedError';

export type AudioFileErrorCode =
  | 'unknown-format'
  | 'unsupported-encoding'
  | 'truncated-file'
  | 'invalid-header'
  | 'no-audio'
  | 'silent-audio';

export class AudioFileError extends CodedError<AudioFileErrorCode> {}

export class UnsupportedEncodingError extends AudioFileError {
  /** The name that other audio programs show, such as `GSM 6.10`. */
  readonly encodingName: string;

  constructor(encodingName: string) {
    super('unsupported-encoding', `encoding "${encodingName}" is not supported`);
    this.encodingName = encodingName;
  }
}

export function assertHeaderField(
  name: string,
  value: number,
  minimum: number,
  maximum: number,
): void {
  if (value >= minimum && value <= maximum) return;
  const message = `${name} must be in ${minimum}..${maximum}, got ${value}`;
  throw new AudioFileError('invalid-header', message);
}
