import { CodedError } from '../common/CodedError';

export type EditErrorCode =
  | 'pattern-limit'
  | 'position-limit'
  | 'last-position'
  | 'no-free-effect-column'
  | 'vblank-timing'
  | 'invalid-interpolation'
  | 'invalid-sample-number';

/** A refused edit. The module is unchanged. */
export class EditError extends CodedError<EditErrorCode> {}
