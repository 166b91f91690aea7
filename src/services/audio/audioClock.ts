import type { AudioClock } from './AudioEngine';

export function getFrameTimeMs(clock: AudioClock, sampleRate: number, frameIndex: number): number {
  return clock.anchorTimeMs + ((frameIndex - clock.anchorFrameIndex) * 1000) / sampleRate;
}

export function getFrameIndexAt(clock: AudioClock, sampleRate: number, timeMs: number): number {
  return clock.anchorFrameIndex + getFrameCount(timeMs - clock.anchorTimeMs, sampleRate);
}

export function getFrameCount(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function getFirstWritableFrameIndex(clock: AudioClock): number {
  return clock.readFrameIndex + clock.bufferFrameCount;
}
