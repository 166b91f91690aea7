import { BYTES_PER_MEGABYTE } from '../../core/common/formatting';
import {
  convertPcmToSample,
  MAX_SOURCE_DURATION_SECONDS,
  type SampleResult,
} from '../../core/sampling/convertPcmToSample';
import { decodeAudioFile } from '../../core/sampling/decodeAudioFile';
import type { AudioShare } from '../audio/AudioShare';
import { type JobOptions, runSlicedJob } from '../jobs/runSlicedJob';
import type { ExternalFile } from '../storage/FileExchange';
import { StorageError } from '../storage/StorageError';
import { detectCompressedFormat } from './detectCompressedFormat';

export const MAX_AUDIO_FILE_SIZE = 64 * BYTES_PER_MEGABYTE;

const AUDIO_FILE_EXTENSION = /\.(wave?|aif[fc]?|8svx|svx|iff|mp3|m4a|mp4|flac|caf)$/i;

/** Refuses a file above `MAX_AUDIO_FILE_SIZE` without reading it. Rejects with `StorageError`. */
export async function readAudioFile(file: ExternalFile): Promise<Uint8Array> {
  if (file.size > MAX_AUDIO_FILE_SIZE) {
    const message = `size must be at most ${MAX_AUDIO_FILE_SIZE}, got ${file.size}`;
    throw new StorageError('file-too-large', message);
  }
  return file.readBytes();
}

/** Decodes as much of a file as a slot holds. Rejects with `AudioFileError` or `AudioShareError`. */
export async function importAudio(
  audioShare: AudioShare,
  { fileName, bytes }: { fileName: string; bytes: Uint8Array },
  options: JobOptions,
): Promise<SampleResult> {
  const format = detectCompressedFormat(bytes);
  const audio = format
    ? await audioShare.decodeCompressedAudio(bytes, format, MAX_SOURCE_DURATION_SECONDS)
    : decodeAudioFile(bytes, MAX_SOURCE_DURATION_SECONDS);
  const name = fileName.replace(AUDIO_FILE_EXTENSION, '');
  return runSlicedJob(convertPcmToSample(audio, name), options);
}
