import { clampNumber } from '../common/numbers';
import type { PcmAudio } from '../common/PcmAudio';
import { type AudioBuffer, type AudioChunk, decodeSamples, getFrameSize } from './audioBuffer';
import { MICROBEATS_PER_BEAT } from './timeline';

const MAX_PENDING_COUNT = 512;
const MAX_CHUNK_FRAME_COUNT = 563;
/** Bounds the silence for one gap, and ends a block. About 5 s of stereo at 48 kHz. */
const MAX_BLOCK_BYTE_COUNT = 1_000_000;

/** Puts the audio buffers of one channel in order, with silence in place of lost ones. */
export class ReorderBuffer {
  private readonly pendingBuffers: AudioBuffer[] = [];
  /** The buffers that have already waited one `takeAudio` call for a predecessor. */
  private overdueBuffers = new Set<AudioBuffer>();
  private lastChunk: AudioChunk | null = null;

  addBuffer(buffer: AudioBuffer): void {
    if (this.pendingBuffers.length < MAX_PENDING_COUNT) this.pendingBuffers.push(buffer);
  }

  /** Returns the frames that are ready, or null. Call it periodically. */
  takeAudio(): PcmAudio | null {
    const { pendingBuffers } = this;
    pendingBuffers.sort((first, second) => getSequenceNumber(first) - getSequenceNumber(second));
    const format = pendingBuffers[0];
    const segments: { offset: number; bytes: Uint8Array }[] = [];
    let byteCount = 0;
    while (byteCount < MAX_BLOCK_BYTE_COUNT && this.isNextBufferReady(format)) {
      const [buffer] = pendingBuffers.splice(0, 1);
      const isDuplicateOrLate = this.countMissingChunks(buffer) < 0;
      if (isDuplicateOrLate) continue;
      const offset = byteCount + this.countMissingBytes(buffer);
      segments.push({ offset, bytes: buffer.sampleBytes });
      byteCount = offset + buffer.sampleBytes.length;
      this.lastChunk = buffer.chunks[buffer.chunks.length - 1];
    }
    this.overdueBuffers = new Set(pendingBuffers);
    if (byteCount === 0) return null;

    const sampleBytes = new Uint8Array(byteCount);
    for (const { offset, bytes } of segments) sampleBytes.set(bytes, offset);
    return decodeSamples({ ...format, sampleBytes });
  }

  private isNextBufferReady(format: AudioBuffer): boolean {
    if (this.pendingBuffers.length === 0) return false;
    const [buffer] = this.pendingBuffers;
    return (
      buffer.sampleRate === format.sampleRate &&
      buffer.channelCount === format.channelCount &&
      (this.countMissingChunks(buffer) <= 0 || this.overdueBuffers.has(buffer))
    );
  }

  private countMissingChunks(buffer: AudioBuffer): number {
    return this.lastChunk ? getSequenceNumber(buffer) - this.lastChunk.sequenceNumber - 1 : 0;
  }

  /** Chunks vary in length, so the length of a gap comes from the beats on either side. */
  private countMissingBytes(buffer: AudioBuffer): number {
    if (!this.lastChunk) return 0;
    const { microbeats, beatDurationUs, frameCount } = this.lastChunk;
    const elapsedBeats = (buffer.chunks[0].microbeats - microbeats) / MICROBEATS_PER_BEAT;
    const elapsedFrameCount = Math.round((elapsedBeats * beatDurationUs * buffer.sampleRate) / 1e6);
    const maxFrameCount = this.countMissingChunks(buffer) * MAX_CHUNK_FRAME_COUNT;
    const missingFrameCount = clampNumber(elapsedFrameCount - frameCount, 0, maxFrameCount);
    return Math.min(missingFrameCount * getFrameSize(buffer.channelCount), MAX_BLOCK_BYTE_COUNT);
  }
}

function getSequenceNumber(buffer: AudioBuffer): number {
  return buffer.chunks[0].sequenceNumber;
}
