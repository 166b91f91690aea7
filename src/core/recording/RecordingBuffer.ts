import type { PcmAudio } from '../common/PcmAudio';
import { MAX_SAMPLE_DURATION_SECONDS } from '../sampling/convertPcmToSample';
import { getAudioPeakLevel } from './LevelMeter';

/** -36 dB. */
const TRIGGER_LEVEL = 0.016;
/** Keeps the start of the attack, but not so much silence that a drum sounds late on its row. */
const PRE_ROLL_SECONDS = 0.01;

export const ENVELOPE_LENGTH = 1024;

export type RecordingOptions = {
  /** Discards the input until it reaches `TRIGGER_LEVEL`. */
  startsOnSound: boolean;
  /** Discards this much input first, at any level. */
  startDelaySeconds: number;
};

/** Collects the blocks of a live input, up to the duration that a sample slot holds. */
export class RecordingBuffer {
  hasStarted: boolean;
  /** The peak level of each equal part of the maximum duration; 0 until the part is complete. */
  readonly envelope = new Float32Array(ENVELOPE_LENGTH);
  private readonly storage: PcmAudio;
  private readonly capacity: number;
  private frameCount = 0;
  private envelopeIndex = 0;
  private delayFrameCount: number;

  /** Takes only the sample rate and channel count from `format`. */
  constructor(format: PcmAudio, { startsOnSound, startDelaySeconds }: RecordingOptions) {
    const { sampleRate } = format;
    this.capacity = Math.floor(MAX_SAMPLE_DURATION_SECONDS * sampleRate);
    const channelData = format.channelData.map(() => new Float32Array(this.capacity));
    this.storage = { sampleRate, channelData };
    this.hasStarted = !startsOnSound;
    this.delayFrameCount = Math.round(startDelaySeconds * sampleRate);
  }

  get durationSeconds(): number {
    return this.hasStarted ? this.frameCount / this.storage.sampleRate : 0;
  }

  get isFull(): boolean {
    return this.frameCount === this.capacity;
  }

  hasFormatOf({ sampleRate, channelData }: PcmAudio): boolean {
    const { storage } = this;
    return sampleRate === storage.sampleRate && channelData.length === storage.channelData.length;
  }

  appendBlock({ channelData }: PcmAudio): void {
    const start = Math.min(this.delayFrameCount, channelData[0].length);
    const end = Math.min(channelData[0].length, start + this.capacity - this.frameCount);
    this.storage.channelData.forEach((frames, channelIndex) =>
      frames.set(channelData[channelIndex].subarray(start, end), this.frameCount),
    );
    this.delayFrameCount -= start;
    this.frameCount += end - start;
    if (!this.hasStarted) this.discardLeadingSilence();
    if (this.hasStarted) this.extendEnvelope();
  }

  getRecordedAudio(): PcmAudio {
    return this.getRange(0, this.hasStarted ? this.frameCount : 0);
  }

  private getRange(start: number, end: number): PcmAudio {
    const { sampleRate, channelData } = this.storage;
    return { sampleRate, channelData: channelData.map((frames) => frames.subarray(start, end)) };
  }

  private discardLeadingSilence(): void {
    const { sampleRate, channelData } = this.getRange(0, this.frameCount);
    const triggerIndex = Math.min(...channelData.map(findTriggerIndex));
    const start = Math.max(triggerIndex - Math.round(PRE_ROLL_SECONDS * sampleRate), 0);
    for (const frames of channelData) frames.copyWithin(0, start);
    this.hasStarted = triggerIndex < this.frameCount;
    this.frameCount -= start;
  }

  private extendEnvelope(): void {
    const partLength = this.capacity / ENVELOPE_LENGTH;
    while ((this.envelopeIndex + 1) * partLength <= this.frameCount) {
      const start = this.envelopeIndex * partLength;
      const part = this.getRange(Math.floor(start), Math.floor(start + partLength));
      this.envelope[this.envelopeIndex++] = getAudioPeakLevel(part);
    }
  }
}

/** Returns `frames.length` when no frame reaches `TRIGGER_LEVEL`. */
function findTriggerIndex(frames: Float32Array): number {
  const length = frames.length;
  let index = 0;
  while (index < length && frames[index] < TRIGGER_LEVEL && frames[index] > -TRIGGER_LEVEL) index++;
  return index;
}
