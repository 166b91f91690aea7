import { SIGNAL_CHANNEL_COUNT } from '../../src/core/volca/Modulator';
import { SIGNAL_SAMPLE_RATE } from '../../src/core/volca/syroSignal';
import { type JobOptions, throwIfCancelled } from '../../src/services/jobs/runSlicedJob';
import { SignalTransferOut } from '../../src/services/transfer/SignalTransferOut';
import {
  TransferError,
  type TransferJob,
  type TransferOut,
} from '../../src/services/transfer/TransferOut';
import { FakeFileExchange } from './FakeFileExchange';

const TICK_INTERVAL_MS = 200;
const BYTES_PER_SECOND = SIGNAL_SAMPLE_RATE * SIGNAL_CHANNEL_COUNT * Int16Array.BYTES_PER_ELEMENT;
const BYTES_PER_TICK = (BYTES_PER_SECOND * TICK_INTERVAL_MS) / 1000;

/** Renders the real signal, records it instead of playing it, and ticks progress in real time. */
export class FakeTransferOut implements TransferOut {
  /** The WAV file of each signal that started to play. */
  readonly sentSignals: Uint8Array[] = [];
  /** Holds the rendered signal. Set its `isDiskFull` to make rendering fail. */
  readonly fileExchange = new FakeFileExchange();
  isPlaying = false;
  isRefusing = false;
  onPlaybackStart?: () => void;
  private readonly transferOut = new SignalTransferOut(this.fileExchange, (uri, options) =>
    this.playFile(uri, options),
  );

  send(job: TransferJob): Promise<void> {
    return this.transferOut.send(job);
  }

  cancel(): void {
    this.isPlaying = false;
    this.transferOut.cancel();
  }

  private async playFile(uri: string, { signal, onProgress }: Required<JobOptions>): Promise<void> {
    if (this.isRefusing) throw new TransferError('isRefusing is set');
    const { bytes } = this.fileExchange.getFile(uri);
    this.sentSignals.push(bytes);
    this.isPlaying = true;
    this.onPlaybackStart?.();
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_TICK) {
      onProgress(offset / bytes.length);
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
      throwIfCancelled(signal);
    }
    this.isPlaying = false;
  }
}
