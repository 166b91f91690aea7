import { FakeAudioEngine } from '../../dev/fakes/FakeAudioEngine';
import { getPeakLevel } from '../../src/core/sampling/quantization';
import { getFrameCount } from '../../src/services/audio/audioClock';
import { type AudioStreamName, PROGRESS_INTERVAL_MS } from '../../src/services/audio/AudioEngine';

/** A device without timers, on whose clock rendering takes time. */
export class SimulatedAudioEngine extends FakeAudioEngine {
  /** Adding to it directly is a JavaScript stall: the device plays on and no event is handled. */
  timeMs = 0;
  /** In multiples of real time; the default is a slow tablet playing 8 channels. */
  renderSpeed = 12;
  renderTimeMs = 0;
  /** Gaps between the writes to the song stream. */
  underrunCount = 0;
  private songEndFrameIndex = Infinity;
  private nextProgressTimeMs = 0;

  override getTimeMs(): number {
    return this.timeMs;
  }

  override writeFrames(
    name: AudioStreamName,
    frameIndex: number,
    left: Float32Array,
    right: Float32Array,
  ): boolean {
    const renderTimeMs = (1000 * left.length) / this.sampleRate / this.renderSpeed;
    this.timeMs += renderTimeMs;
    this.renderTimeMs += renderTimeMs;
    const isAccepted = super.writeFrames(name, frameIndex, left, right);
    if (isAccepted && name === 'song') {
      if (frameIndex > this.songEndFrameIndex) this.underrunCount++;
      this.songEndFrameIndex = frameIndex + left.length;
    }
    return isAccepted;
  }

  /** Runs pending microtasks, then lets `durationMs` pass with its progress events. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    await Promise.resolve();
    while (this.nextProgressTimeMs <= endTimeMs) {
      this.timeMs = Math.max(this.timeMs, this.nextProgressTimeMs);
      this.nextProgressTimeMs += PROGRESS_INTERVAL_MS;
      if (this.isRunning) this.emitProgress();
    }
    this.timeMs = Math.max(this.timeMs, endTimeMs);
  }

  /** The peak of the left side during the last `durationMs`. Needs `isCapturing`. */
  getRecentPeakLevel(durationMs = 10): number {
    const [left] = this.getCapturedOutput().channelData;
    return getPeakLevel(left.subarray(-getFrameCount(durationMs, this.sampleRate)));
  }

  protected override startProgressTimer(): () => void {
    return () => {};
  }
}
