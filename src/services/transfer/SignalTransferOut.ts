import type { EncodedItem } from '../../core/volca/encodeItems';
import { SIGNAL_CHANNEL_COUNT } from '../../core/volca/Modulator';
import {
  getSignalTiming,
  renderSignalBlocks,
  SIGNAL_SAMPLE_RATE,
} from '../../core/volca/syroSignal';
import { appendWav, type FileContent, writeTemporaryFile } from '../export/FileContent';
import { type JobOptions, throwIfCancelled } from '../jobs/runSlicedJob';
import type { FileExchange } from '../storage/FileExchange';
import type { TransferJob, TransferOut } from './TransferOut';

/** Plays a WAV file to its end. Rejects with `CancellationError` or `TransferError`. */
type PlayFile = (uri: string, options: Required<JobOptions>) => Promise<void>;

export function createSignalWav(items: readonly EncodedItem[]): FileContent {
  const { frameCount } = getSignalTiming(items);
  const format = { sampleRate: SIGNAL_SAMPLE_RATE, channelCount: SIGNAL_CHANNEL_COUNT, frameCount };
  return (appendBytes) => appendWav(appendBytes, format, renderSignalBlocks(items));
}

/** Renders the whole signal to a file first, so that a busy JavaScript thread cannot break it. */
export class SignalTransferOut implements TransferOut {
  private abortController = new AbortController();

  constructor(
    private readonly fileExchange: FileExchange,
    private readonly playFile: PlayFile,
  ) {}

  async send({ items, onRenderProgress, onSendProgress }: TransferJob): Promise<void> {
    this.cancel();
    const { signal } = this.abortController;
    const file = await writeTemporaryFile(this.fileExchange, 'signal.wav', createSignalWav(items), {
      signal,
      onProgress: onRenderProgress,
    });
    try {
      throwIfCancelled(signal);
      onSendProgress(0);
      await this.playFile(file.uri, { signal, onProgress: onSendProgress });
    } finally {
      file.deleteFile();
    }
  }

  cancel(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }
}
