import { CodedError } from '../../core/common/CodedError';

export type StorageErrorCode =
  | 'read-failed'
  | 'write-failed'
  | 'file-too-large'
  | 'picker-failed'
  | 'share-failed'
  | 'cloud-unavailable'
  | 'cloud-refused'
  | 'cloud-changed'
  | 'verification-failed';

export class StorageError extends CodedError<StorageErrorCode> {}
