import { clampNumber } from '../common/numbers';
import { MAX_BPM, MIN_BPM } from '../mod-format/tempo';

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_TAP_INTERVAL_MS = 2000;
const MAX_TAP_COUNT = 8;

/** Returns the recent taps. A pause longer than a beat at `MIN_BPM` starts a new series. */
export function addTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isSameSeries = timeMs - tapTimesMs[tapTimesMs.length - 1] <= MAX_TAP_INTERVAL_MS;
  return isSameSeries ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs];
}

/** Returns the mean tap rate within `MIN_BPM..MAX_BPM`, or null for fewer than two taps. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;
  const intervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return clampNumber(Math.round(MILLISECONDS_PER_MINUTE / intervalMs), MIN_BPM, MAX_BPM);
}
