import { Interval } from '../../core/link/Interval';
import type { LinkId } from '../../core/link/LinkId';
import {
  encodeMeasurementMessage,
  type PingMessage,
  type PongMessage,
} from '../../core/link/measurementProtocol';
import type { Route } from './GatewaySet';
import type { PeerContext } from './PeerContext';

const SAMPLE_COUNT = 40;
const FASTEST_SAMPLE_COUNT = 20;
const PONG_TIMEOUT_MS = 50;
const MAX_CONSECUTIVE_TIMEOUTS = 5;
/** Clocks that differ by 100 ppm drift 0.3 ms apart in this time. */
const REMEASUREMENT_INTERVAL_MS = 3000;

type ClockSample = { offsetUs: number; roundTripUs: number };

type Measurement = {
  route: Route;
  samples: ClockSample[];
  pingTimeMs: number;
  timeoutCount: number;
};

/** Measures the clock of each session, joins the oldest and stays synchronized with it. */
export class SessionElection {
  private readonly measurements = new Map<LinkId, Measurement>();
  /** Maps each younger session to the id that this peer's session had at the comparison. */
  private readonly youngerSessions = new Map<LinkId, LinkId>();
  private readonly remeasurementInterval = new Interval(REMEASUREMENT_INTERVAL_MS);
  private readonly context: PeerContext;
  private readonly onJoin: () => void;

  constructor(context: PeerContext, onJoin: () => void) {
    this.context = context;
    this.onJoin = onJoin;
  }

  /** Measures another session, unless it is known to be younger. */
  considerSession(sessionId: LinkId): void {
    if (this.youngerSessions.get(sessionId) === this.context.node.sessionId) return;
    this.startMeasurement(sessionId);
  }

  handleTick(timeMs: number): void {
    const { node, peers } = this.context;
    for (const [sessionId, measurement] of this.measurements) {
      if (timeMs - measurement.pingTimeMs < PONG_TIMEOUT_MS) continue;
      measurement.timeoutCount++;
      if (measurement.timeoutCount > MAX_CONSECUTIVE_TIMEOUTS) this.measurements.delete(sessionId);
      else this.sendPing(measurement);
    }
    for (const sessionId of this.youngerSessions.keys()) {
      if (peers.countMembers(sessionId) === 0) this.youngerSessions.delete(sessionId);
    }
    const isFounder = node.nodeId === node.sessionId;
    if (this.remeasurementInterval.checkElapsed(timeMs) && !isFounder) {
      this.startMeasurement(node.sessionId);
    }
  }

  handlePing({ pingTimes }: PingMessage, source: Route, receiveTimeMs: number): void {
    const { host, node, gateways } = this.context;
    // The midpoint spreads the wait for the JavaScript thread evenly over both directions.
    const sessionTimeUs = node.getSessionTimeUs((receiveTimeMs + host.getTimeMs()) / 2);
    const pong = { type: 'pong', sessionId: node.sessionId, sessionTimeUs, pingTimes } as const;
    gateways.sendUnicast(encodeMeasurementMessage(pong), source);
  }

  handlePong({ sessionId, sessionTimeUs, pingTimes }: PongMessage, receiveTimeMs: number): void {
    const measurement = this.measurements.get(sessionId);
    const roundTripUs = Math.round(receiveTimeMs * 1000) - pingTimes.hostTimeUs;
    if (!measurement || roundTripUs < 0) return;
    const offsetUs = sessionTimeUs - (pingTimes.hostTimeUs + roundTripUs / 2);
    measurement.samples.push({ offsetUs, roundTripUs });
    measurement.timeoutCount = 0;
    if (measurement.samples.length < SAMPLE_COUNT) {
      this.sendPing(measurement);
    } else {
      this.measurements.delete(sessionId);
      this.applyClockOffset(sessionId, estimateClockOffsetUs(measurement.samples));
    }
  }

  private startMeasurement(sessionId: LinkId): void {
    const members = this.context.peers.getMembers(sessionId);
    if (members.length === 0 || this.measurements.has(sessionId)) return;
    const founder = members.find((peer) => peer.nodeId === sessionId);
    const route = (founder ?? members[0]).measurementRoute;
    const measurement = { route, samples: [], pingTimeMs: 0, timeoutCount: 0 };
    this.measurements.set(sessionId, measurement);
    this.sendPing(measurement);
  }

  private sendPing(measurement: Measurement): void {
    const { host, gateways } = this.context;
    measurement.pingTimeMs = host.getTimeMs();
    const pingTimes = { hostTimeUs: Math.round(measurement.pingTimeMs * 1000) };
    gateways.sendUnicast(encodeMeasurementMessage({ type: 'ping', pingTimes }), measurement.route);
  }

  private applyClockOffset(sessionId: LinkId, clockOffsetUs: number): void {
    const { host, node, peers } = this.context;
    if (sessionId === node.sessionId) {
      node.clockOffsetUs = clockOffsetUs;
    } else if (node.shouldJoinSession(sessionId, clockOffsetUs)) {
      const timelines = peers.getMembers(sessionId).map((peer) => peer.timeline);
      if (timelines.length === 0) return;
      timelines.sort((first, second) => second.originMicrobeats - first.originMicrobeats);
      node.joinSession(sessionId, clockOffsetUs, timelines[0], host.getTimeMs());
      this.onJoin();
    } else {
      this.youngerSessions.set(sessionId, node.sessionId);
    }
  }
}

/** Averages the fastest round trips, which have the least room for asymmetry. */
function estimateClockOffsetUs(samples: readonly ClockSample[]): number {
  const fastestSamples = [...samples]
    .sort((first, second) => first.roundTripUs - second.roundTripUs)
    .slice(0, FASTEST_SAMPLE_COUNT);
  return fastestSamples.reduce((sum, sample) => sum + sample.offsetUs, 0) / fastestSamples.length;
}
