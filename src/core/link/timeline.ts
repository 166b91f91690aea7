import { clampNumber, wrapNumber } from '../common/numbers';

export const MIN_LINK_BPM = 20;
export const MAX_LINK_BPM = 999;

/** Link's quantum: peers agree on the beat modulo this length. */
export const BEATS_PER_BAR = 4;

export const MICROBEATS_PER_BEAT = 1e6;
const MICROSECONDS_PER_MINUTE = 60e6;
const PHASE_TOLERANCE_US = 500;

/** Maps session time to beats. Of two timelines, the greater `originMicrobeats` has priority. */
export type Timeline = Readonly<{
  beatDurationUs: number;
  originMicrobeats: number;
  originTimeUs: number;
}>;

export function createTimeline(bpm: number): Timeline {
  return { beatDurationUs: getBeatDurationUs(bpm), originMicrobeats: 0, originTimeUs: 0 };
}

function getBeatDurationUs(bpm: number): number {
  return Math.round(MICROSECONDS_PER_MINUTE / clampNumber(bpm, MIN_LINK_BPM, MAX_LINK_BPM));
}

export function isValidBeatDuration(beatDurationUs: number): boolean {
  return (
    beatDurationUs >= getBeatDurationUs(MAX_LINK_BPM) &&
    beatDurationUs <= getBeatDurationUs(MIN_LINK_BPM)
  );
}

/** Rounds to two decimals, since whole microseconds turn 140 BPM into 140.00014. */
export function getBpm(timeline: Timeline): number {
  return Math.round((100 * MICROSECONDS_PER_MINUTE) / timeline.beatDurationUs) / 100;
}

export function getBeat(timeline: Timeline, sessionTimeUs: number): number {
  const elapsedBeats = (sessionTimeUs - timeline.originTimeUs) / timeline.beatDurationUs;
  return timeline.originMicrobeats / MICROBEATS_PER_BEAT + elapsedBeats;
}

export function getMicrobeats(timeline: Timeline, sessionTimeUs: number): number {
  return Math.round(getBeat(timeline, sessionTimeUs) * MICROBEATS_PER_BEAT);
}

/** Continues from `sessionTimeUs` at `bpm` with a higher priority, unless the tempo is the same. */
export function changeTempo(timeline: Timeline, bpm: number, sessionTimeUs: number): Timeline {
  const beatDurationUs = getBeatDurationUs(bpm);
  if (beatDurationUs === timeline.beatDurationUs) return timeline;
  const originMicrobeats = Math.max(
    getMicrobeats(timeline, sessionTimeUs),
    timeline.originMicrobeats + 1,
  );
  const elapsedBeats = (originMicrobeats - timeline.originMicrobeats) / MICROBEATS_PER_BEAT;
  const originTimeUs = timeline.originTimeUs + Math.round(elapsedBeats * timeline.beatDurationUs);
  return { beatDurationUs, originMicrobeats, originTimeUs };
}

/**
 * Gives the timeline the bar phase of `beat` at `sessionTimeUs`, unless it has that phase already.
 * The beat only moves forward, which raises the priority.
 */
export function changePhase(timeline: Timeline, beat: number, sessionTimeUs: number): Timeline {
  const shiftBeats = wrapNumber(beat - getBeat(timeline, sessionTimeUs), BEATS_PER_BAR);
  const errorUs = Math.min(shiftBeats, BEATS_PER_BAR - shiftBeats) * timeline.beatDurationUs;
  if (errorUs < PHASE_TOLERANCE_US) return timeline;
  const shiftMicrobeats = Math.round(shiftBeats * MICROBEATS_PER_BEAT);
  return { ...timeline, originMicrobeats: timeline.originMicrobeats + shiftMicrobeats };
}
