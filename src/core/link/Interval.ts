/** Ticks jitter, so a period that is this close to its end counts as over. */
const TOLERANCE_MS = 10;

/** Derives a slower period from a fast tick. */
export class Interval {
  private lastTimeMs = -Infinity;
  private readonly periodMs: number;

  constructor(periodMs: number) {
    this.periodMs = periodMs;
  }

  /** Returns true on the first call, then once per period. */
  checkElapsed(timeMs: number): boolean {
    if (timeMs - this.lastTimeMs < this.periodMs - TOLERANCE_MS) return false;
    this.lastTimeMs = timeMs;
    return true;
  }
}
