import type { PcmAudio } from '../common/PcmAudio';
import { getPeakLevel } from '../sampling/quantization';

const READING_INTERVAL_SECONDS = 0.05;
const CLIP_LEVEL = 0.99;
const CLIP_HOLD_SECONDS = 1.5;

export type MeterReading = Readonly<{
  /** The largest magnitude since the previous reading; 1 is full scale. */
  peakLevel: number;
  /** The input reached full scale within the last `CLIP_HOLD_SECONDS`. */
  isClipping: boolean;
}>;

export const SILENT_READING: MeterReading = { peakLevel: 0, isClipping: false };

export function getAudioPeakLevel({ channelData }: PcmAudio): number {
  return Math.max(...channelData.map(getPeakLevel));
}

export function isClippedLevel(level: number): boolean {
  return level >= CLIP_LEVEL;
}

/** Measures a live input at a limited rate, whatever the size of its blocks. */
export class LevelMeter {
  private peakLevel = 0;
  private timeSeconds = 0;
  private nextReadingTimeSeconds = 0;
  private clipHoldEndSeconds = 0;

  /** Returns null until the next reading is due. */
  measureBlock(block: PcmAudio): MeterReading | null {
    this.timeSeconds += block.channelData[0].length / block.sampleRate;
    this.peakLevel = Math.max(this.peakLevel, getAudioPeakLevel(block));
    const { peakLevel, timeSeconds } = this;
    if (timeSeconds < this.nextReadingTimeSeconds) return null;

    if (isClippedLevel(peakLevel)) this.clipHoldEndSeconds = timeSeconds + CLIP_HOLD_SECONDS;
    this.nextReadingTimeSeconds = timeSeconds + READING_INTERVAL_SECONDS;
    this.peakLevel = 0;
    return { peakLevel, isClipping: timeSeconds < this.clipHoldEndSeconds };
  }
}
