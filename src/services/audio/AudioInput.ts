import { CodedError } from '../../core/common/CodedError';
import type { PcmAudio } from '../../core/common/PcmAudio';

/** Receives a live input. Neither function is called after the input is closed or lost. */
export type AudioInputListener = {
  /** Called with consecutive blocks of about 100 ms or less, also in the background. */
  onAudio(block: PcmAudio): void;
  /** The input ended without being closed, and its resources are already released. */
  onLost(): void;
};

/** Stops an input and releases its resources. Further calls do nothing. */
export type CloseInput = () => void;

export type AudioInputErrorCode =
  /** The microphone permission is denied. Android's playback capture needs it too. */
  | 'permissionDenied'
  /** The user declined Android's capture dialog. */
  | 'captureDeclined'
  | 'inputUnavailable';

export class AudioInputError extends CodedError<AudioInputErrorCode> {}
