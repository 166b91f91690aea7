import { CodedError } from '../../core/common/CodedError';
import type { EncodedItem } from '../../core/volca/encodeItems';

export type TransferJob = Readonly<{
  items: readonly EncodedItem[];
  /** Receives 0..1 while the signal is rendered, before anything sounds. */
  onRenderProgress(progress: number): void;
  /** Receives 0..1 while the signal plays. */
  onSendProgress(progress: number): void;
}>;

export class TransferError extends CodedError<'playbackFailed'> {
  constructor(message: string) {
    super('playbackFailed', message);
  }
}

/** Plays data to the hardware sampler as an audio signal. */
export interface TransferOut {
  /**
   * Resolves when the whole signal has played; the sampler cannot reply. Rejects with
   * `CancellationError`, `TransferError` or `StorageError`.
   */
  send(job: TransferJob): Promise<void>;
  /** Silences the running job at once. A job cannot be paused. */
  cancel(): void;
}
