import type { FrameRange, LoopedPcmAudio } from '../FrameRange';
import { type Chunk, createView, serializeContainer } from './chunks';
import { FORMAT_CHUNK, FormatTag, SAMPLER_CHUNK } from './wavLayout';

const RIFF_SIZE_OFFSET = 4;
const DATA_SIZE_OFFSET = 40;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_768;
const MIDDLE_C_MIDI_NOTE = 60;

export type WavFormat = { sampleRate: number; channelCount: number; frameCount: number };

/** Returns the start of a 16-bit PCM file. `frameCount` interleaved frames must follow it. */
export function encodeWavHeader({ sampleRate, channelCount, frameCount }: WavFormat): Uint8Array {
  const header = serializeContainer('RIFF', 'WAVE', [
    encodeFormatChunk(sampleRate, channelCount),
    ['data', new Uint8Array(0)],
  ]);
  const view = createView(header);
  const dataSize = frameCount * channelCount * BYTES_PER_SAMPLE;
  view.setUint32(RIFF_SIZE_OFFSET, view.getUint32(RIFF_SIZE_OFFSET, true) + dataSize, true);
  view.setUint32(DATA_SIZE_OFFSET, dataSize, true);
  return header;
}

/** Interleaves, rounds and clips one block of frames. Every supported CPU is little-endian. */
export function encodeWavFrames(channelData: readonly Float32Array[]): Uint8Array {
  const channelCount = channelData.length;
  const frameCount = channelData[0].length;
  const output = new Int16Array(frameCount * channelCount);
  for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
    const frames = channelData[channelIndex];
    for (let frame = 0, index = channelIndex; frame < frameCount; frame++, index += channelCount) {
      const level = frames[frame] * FULL_SCALE;
      // The typed array truncates toward zero.
      if (level < 0) output[index] = level > -FULL_SCALE ? level - 0.5 : -FULL_SCALE;
      else output[index] = level >= FULL_SCALE - 1 ? FULL_SCALE - 1 : level + 0.5;
    }
  }
  return new Uint8Array(output.buffer);
}

/** Returns a complete 16-bit PCM file, with a `smpl` chunk when `loop` is set. */
export function encodeWav({ sampleRate, channelData, loop }: LoopedPcmAudio): Uint8Array {
  return serializeContainer('RIFF', 'WAVE', [
    encodeFormatChunk(sampleRate, channelData.length),
    ['data', encodeWavFrames(channelData)],
    ...(loop ? [encodeSamplerChunk(sampleRate, loop)] : []),
  ]);
}

function encodeFormatChunk(sampleRate: number, channelCount: number): Chunk {
  const frameSize = channelCount * BYTES_PER_SAMPLE;
  const body = new Uint8Array(FORMAT_CHUNK.size);
  const view = createView(body);
  view.setUint16(FORMAT_CHUNK.formatTagOffset, FormatTag.pcm, true);
  view.setUint16(FORMAT_CHUNK.channelCountOffset, channelCount, true);
  view.setUint32(FORMAT_CHUNK.sampleRateOffset, sampleRate, true);
  view.setUint32(FORMAT_CHUNK.byteRateOffset, sampleRate * frameSize, true);
  view.setUint16(FORMAT_CHUNK.blockSizeOffset, frameSize, true);
  view.setUint16(FORMAT_CHUNK.bitDepthOffset, BYTES_PER_SAMPLE * 8, true);
  return ['fmt ', body];
}

function encodeSamplerChunk(sampleRate: number, loop: FrameRange): Chunk {
  const body = new Uint8Array(SAMPLER_CHUNK.size);
  const view = createView(body);
  view.setUint32(SAMPLER_CHUNK.frameNanosecondsOffset, Math.round(1e9 / sampleRate), true);
  view.setUint32(SAMPLER_CHUNK.rootNoteOffset, MIDDLE_C_MIDI_NOTE, true);
  view.setUint32(SAMPLER_CHUNK.loopCountOffset, 1, true);
  view.setUint32(SAMPLER_CHUNK.firstFrameOffset, loop.start, true);
  view.setUint32(SAMPLER_CHUNK.lastFrameOffset, loop.end - 1, true);
  return ['smpl', body];
}
