import type { NodeState, StartStopState } from './discoveryProtocol';
import { createRandomId, type LinkId } from './LinkId';
import {
  BEATS_PER_BAR,
  changePhase,
  changeTempo,
  createTimeline,
  getBeat,
  getMicrobeats,
  MICROBEATS_PER_BEAT,
  type Timeline,
} from './timeline';

/** Sessions whose ages differ by less than this are ranked by their ids. */
const AGE_TOLERANCE_US = 500_000;

const INITIAL_START_STOP: StartStopState = { isPlaying: false, microbeats: 0, timestampUs: 0 };

/** This peer's identity and its copy of the session's state. Every `timeMs` is host time. */
export class LocalNode {
  nodeId = createRandomId();
  sessionId = this.nodeId;
  /** Session time minus host time. Session time is the age of the session. */
  clockOffsetUs: number;
  timeline: Timeline;
  startStop = INITIAL_START_STOP;

  private joinTimeUs = 0;
  private pendingStartStop: StartStopState | null = null;

  constructor(bpm: number, timeMs: number) {
    this.clockOffsetUs = -timeMs * 1000;
    this.timeline = createTimeline(bpm);
  }

  getSessionTimeUs(timeMs: number): number {
    return Math.round(timeMs * 1000 + this.clockOffsetUs);
  }

  getBeat(timeMs: number): number {
    return getBeat(this.timeline, this.getSessionTimeUs(timeMs));
  }

  getMicrobeats(timeMs: number): number {
    return getMicrobeats(this.timeline, this.getSessionTimeUs(timeMs));
  }

  setBpm(bpm: number, timeMs: number): void {
    this.timeline = changeTempo(this.timeline, bpm, this.getSessionTimeUs(timeMs));
  }

  setPhase(beat: number, timeMs: number): void {
    this.timeline = changePhase(this.timeline, beat, this.getSessionTimeUs(timeMs));
  }

  setPlaying(isPlaying: boolean, applyTimeMs: number, timeMs: number): void {
    if (isPlaying === this.startStop.isPlaying) return;
    const timestampUs = Math.max(this.getSessionTimeUs(timeMs), this.startStop.timestampUs + 1);
    this.startStop = { isPlaying, microbeats: this.getMicrobeats(applyTimeMs), timestampUs };
    this.pendingStartStop = null;
  }

  /** Becomes a new node in a session of age 0, with the same tempo and a continuous beat. */
  foundSession(timeMs: number): void {
    const originMicrobeats = this.getMicrobeats(timeMs);
    const timeline = { ...this.timeline, originMicrobeats, originTimeUs: 0 };
    this.nodeId = createRandomId();
    this.joinSession(this.nodeId, -timeMs * 1000, timeline, timeMs);
  }

  shouldJoinSession(sessionId: LinkId, clockOffsetUs: number): boolean {
    const ageDifferenceUs = clockOffsetUs - this.clockOffsetUs;
    if (Math.abs(ageDifferenceUs) < AGE_TOLERANCE_US) return sessionId < this.sessionId;
    return ageDifferenceUs > 0;
  }

  joinSession(sessionId: LinkId, clockOffsetUs: number, timeline: Timeline, timeMs: number): void {
    this.sessionId = sessionId;
    this.clockOffsetUs = clockOffsetUs;
    this.timeline = timeline;
    this.startStop = INITIAL_START_STOP;
    this.pendingStartStop = null;
    this.joinTimeUs = this.getSessionTimeUs(timeMs);
  }

  /** Adopts the parts of a session member's state that have priority. */
  mergeState({ timeline, startStop }: NodeState): void {
    if (timeline.originMicrobeats > this.timeline.originMicrobeats) this.timeline = timeline;
    if (startStop && startStop.timestampUs > this.startStop.timestampUs) {
      this.startStop = startStop;
      if (startStop.timestampUs > this.joinTimeUs) this.pendingStartStop = startStop;
    }
  }

  /** Returns a peer's start or stop once: a start in the bar before it applies, a stop on time. */
  takeDueStartStop(timeMs: number): StartStopState | null {
    const startStop = this.pendingStartStop;
    if (!startStop) return null;
    const beat = startStop.microbeats / MICROBEATS_PER_BEAT;
    const previousBarBeat = (Math.ceil(beat / BEATS_PER_BAR) - 1) * BEATS_PER_BAR;
    if (this.getBeat(timeMs) <= (startStop.isPlaying ? previousBarBeat : beat)) return null;
    this.pendingStartStop = null;
    return startStop;
  }
}
