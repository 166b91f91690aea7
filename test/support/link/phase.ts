import { wrapNumber } from '../../../src/core/common/numbers';

/** The distance between two beats within a bar of 4. */
export function getPhaseErrorMs(firstBeat, secondBeat, bpm) {
  return (Math.abs(wrapNumber(firstBeat - secondBeat + 2, 4) - 2) * 60_000) / bpm;
}

/** The beat of a `SimulatedNetwork` peer at a time of `performance.now()`. */
export function getPeerBeat({ session, host }, trueTimeMs = performance.now()) {
  return session.getBeatAtTime(host.getTimeMs(trueTimeMs));
}
