import type { Job } from '../../core/common/Job';
import { encodeWavHeader, type WavFormat } from '../../core/sampling/audio-files/encodeWav';
import { type JobOptions, runSlicedJob } from '../jobs/runSlicedJob';
import type { FileExchange, TemporaryFile } from '../storage/FileExchange';

export const WAV_MIME_TYPE = 'audio/wav';

/** Produces a file piece by piece, so that memory use does not grow with the file's length. */
export type FileContent = (appendBytes: (bytes: Uint8Array) => void) => Job<void>;

/** `blocks` hold interleaved 16-bit frames, `format.frameCount` in total. */
export function* appendWav(
  appendBytes: (bytes: Uint8Array) => void,
  format: WavFormat,
  blocks: Iterable<ArrayBufferView>,
): Job<void> {
  const dataSize = format.frameCount * format.channelCount * Int16Array.BYTES_PER_ELEMENT;
  let writtenSize = 0;
  appendBytes(encodeWavHeader(format));
  for (const { buffer, byteOffset, byteLength } of blocks) {
    appendBytes(new Uint8Array(buffer, byteOffset, byteLength));
    writtenSize += byteLength;
    yield writtenSize / dataSize;
  }
}

/** Writes `content` in slices. A failure or cancellation leaves no partial file. */
export async function writeTemporaryFile(
  fileExchange: FileExchange,
  fileName: string,
  content: FileContent,
  options: JobOptions,
): Promise<TemporaryFile> {
  const file = fileExchange.createTemporaryFile(fileName);
  try {
    await runSlicedJob(
      content((bytes) => file.appendBytes(bytes)),
      options,
    );
    return file;
  } catch (error) {
    file.deleteFile();
    throw error;
  }
}
