import { MIN_LOOP_LENGTH } from '../mod-format/Module';
import {
  assertHeaderField,
  AudioFileError,
  UnsupportedEncodingError,
} from './audio-files/AudioFileError';
import { readId } from './audio-files/chunks';
import { parse8svx } from './audio-files/parse8svx';
import { parseAiff } from './audio-files/parseAiff';
import { parseCaf } from './audio-files/parseCaf';
import { parseWav } from './audio-files/parseWav';
import { skipId3Tag } from './audio-files/skipId3Tag';
import type { FrameRange, LoopedPcmAudio } from './FrameRange';

const MIN_SAMPLE_RATE = 1000;
const MAX_SAMPLE_RATE = 768_000;
const MAX_CHANNEL_COUNT = 64;

const PARSERS_BY_SIGNATURE = new Map([
  ['RIFF WAVE', parseWav],
  ['RF64 WAVE', parseWav],
  ['FORM AIFF', parseAiff],
  ['FORM AIFC', parseAiff],
  ['FORM 8SVX', parse8svx],
  ['caff desc', parseCaf],
]);

/**
 * Decodes the first `maxDurationSeconds` of a WAV, AIFF, IFF 8SVX or uncompressed CAF file, which
 * is recognized by its content. Throws `AudioFileError`.
 */
export function decodeAudioFile(bytes: Uint8Array, maxDurationSeconds = Infinity): LoopedPcmAudio {
  if (bytes.length === 0) throw new AudioFileError('no-audio', 'bytes is empty');
  const file = skipId3Tag(bytes);
  const signature = `${readId(file, 0)} ${readId(file, 8)}`;
  if (signature === 'RIFX WAVE') throw new UnsupportedEncodingError('big-endian WAV');
  const parseAudio = PARSERS_BY_SIGNATURE.get(signature);
  if (!parseAudio) {
    throw new AudioFileError('unknown-format', `signature ${JSON.stringify(signature)} is unknown`);
  }

  const { sampleRate, channelCount, isFloat, loop, decodeFrames } = parseAudio(file);
  assertHeaderField('sampleRate', sampleRate, MIN_SAMPLE_RATE, MAX_SAMPLE_RATE);
  assertHeaderField('channelCount', channelCount, 1, MAX_CHANNEL_COUNT);

  const channelData = decodeFrames(Math.ceil(maxDurationSeconds * sampleRate));
  const frameCount = channelData[0]?.length ?? 0;
  if (frameCount === 0) throw new AudioFileError('no-audio', 'frameCount is 0');
  if (isFloat) limitLevels(channelData);
  return { sampleRate, channelData, loop: loop && clipLoop(loop, frameCount) };
}

/** Float files can exceed full scale, which is scaled down, and hold NaN, which becomes 0. */
function limitLevels(channelData: Float32Array[]): void {
  let peakLevel = 1;
  for (const frames of channelData) {
    const length = frames.length;
    for (let index = 0; index < length; index++) {
      const level = frames[index];
      if (level <= peakLevel && level >= -peakLevel) continue;
      if (Number.isFinite(level)) peakLevel = Math.abs(level);
      else frames[index] = 0;
    }
  }
  if (peakLevel === 1) return;
  for (const frames of channelData) {
    for (let index = 0; index < frames.length; index++) frames[index] /= peakLevel;
  }
}

/** Writers mark "no loop" with a loop of 0 to 2 frames, and often end one a frame too late. */
function clipLoop({ start, end }: FrameRange, frameCount: number): FrameRange | undefined {
  const clippedEnd = Math.min(end, frameCount);
  return clippedEnd - start >= MIN_LOOP_LENGTH ? { start, end: clippedEnd } : undefined;
}
