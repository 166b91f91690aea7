import { BYTES_PER_MEGABYTE } from '../../core/common/formatting';
import { AudioFileError } from '../../core/sampling/audio-files/AudioFileError';
import {
  convertPcmToSample,
  MAX_SOURCE_DURATION_SECONDS,
  type SampleResult,
} from '../../core/sampling/convertPcmToSample';
import { decodeAudioFile } from '../../core/sampling/decodeAudioFile';
import { type JobOptions, runSlicedJob } from '../jobs/runSlicedJob';
import type { Services } from '../Services';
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
  { audioShare, system }: Pick<Services, 'audioShare' | 'system'>,
  { fileName, bytes }: { fileName: string; bytes: Uint8Array },
  options: JobOptions,
): Promise<SampleResult> {
  const format = detectCompressedFormat(bytes);
  // Android has no CAF decoder; `decodeAudioFile` names the cause.
  const hasPlatformDecoder = format !== null && (format !== 'caf' || system.platform === 'ios');
  const audio = hasPlatformDecoder
    ? await audioShare.decodeCompressedAudio(bytes, format, MAX_SOURCE_DURATION_SECONDS)
    : decodeAudioFile(bytes, MAX_SOURCE_DURATION_SECONDS);
  const name = fileName.replace(AUDIO_FILE_EXTENSION, '');
  const result = await runSlicedJob(convertPcmToSample(audio, name), options);
  if (result.sample.data.every((level) => level === 0)) {
    throw new AudioFileError('silent-audio', 'every level of the converted audio is 0');
  }
  return result;
}
