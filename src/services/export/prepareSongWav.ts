import type { PcmAudio } from '../../core/common/PcmAudio';
import type { Module } from '../../core/mod-format/Module';
import { type RenderOptions, renderSongBlocks } from '../../core/playback/renderSong';
import { encodeWavFrames } from '../../core/sampling/audio-files/encodeWav';
import { appendWav, type FileContent } from './FileContent';

/** The format that other music apps expect on the audio clipboard. */
const SAMPLE_RATE = 44_100;
const CHANNEL_COUNT = 2;

type SongWavOptions = Omit<RenderOptions, 'sampleRate'> & { maxDurationSeconds: number };

export type SongWav = {
  content: FileContent;
  /** The audio ends at `maxDurationSeconds`, before the song does. */
  isTruncated: boolean;
};

function* encodeBlocks(blocks: Iterable<PcmAudio>): Generator<Uint8Array> {
  for (const block of blocks) yield encodeWavFrames(block.channelData);
}

/** Measures one pass through the song. The audio is rendered while `content` is written. */
export function prepareSongWav(module: Module, options: SongWavOptions): SongWav {
  const { frameCount, blocks } = renderSongBlocks(module, { ...options, sampleRate: SAMPLE_RATE });
  const format = { sampleRate: SAMPLE_RATE, channelCount: CHANNEL_COUNT, frameCount };
  return {
    content: (appendBytes) => appendWav(appendBytes, format, encodeBlocks(blocks)),
    isTruncated: frameCount >= options.maxDurationSeconds * SAMPLE_RATE,
  };
}
