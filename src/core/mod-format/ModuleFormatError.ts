import { CodedError } from '../common/CodedError';

export type ModuleFormatErrorCode =
  | 'truncated-header'
  | 'truncated-patterns'
  | 'compressed-file'
  | 'apple-double'
  | 'other-tracker-format'
  | 'unsupported-channel-count'
  | 'unsupported-variant'
  | 'compressed-samples'
  | 'unknown-tag'
  | 'invalid-song-length'
  | 'too-many-patterns';

export class ModuleFormatError extends CodedError<ModuleFormatErrorCode> {}
