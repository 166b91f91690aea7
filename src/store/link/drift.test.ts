import {
  advanceTime,
  ROWS_PER_BEAT,
  startSimulatedApp,
} from '../../../test/support/link/SimulatedApp';

/** bench/suites/linkDrift.report.ts sets this for the full run. */
const { LINK_DRIFT_MINUTES } = process.env;
const MINUTE_COUNT = Number(LINK_DRIFT_MINUTES ?? 1);
const INITIAL_BPM = 120;
const TEMPO_STEPS = [140, 125, 174.5];
const SETTLING_TIME_MS = 1000;

/** A peer's clock offset changes over time, so each row is compared soon after it sounds. */
async function measureRowErrorsMs(app, peers, durationMs) {
  const errorsMs = [];
  let rowIndex = app.onsetTimesMs.filter((timeMs) => timeMs <= performance.now()).length;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) {
    await advanceTime(200);
    for (; app.onsetTimesMs[rowIndex] <= performance.now(); rowIndex++) {
      errorsMs.push(Math.max(...peers.map((peer) => app.getRowErrorMs(peer, rowIndex))));
    }
  }
  return errorsMs;
}

test('rows stay within 1.5 ms of three peers despite drift, latency and packet loss', async () => {
  const app = await startSimulatedApp();
  const network = Object.assign(app.network, { lossRate: 0.1, jitterMs: 3, handlerDelayMs: 8 });
  app.audioEngine.clockDriftPpm = -100;
  const peers = [100, -100, 50].map((driftPpm) =>
    network.startPeer(INITIAL_BPM, network.addHost(driftPpm)),
  );
  await app.enableLink();
  await app.playSong(4000);

  const errorsMs = [];
  for (let minute = 0; minute < MINUTE_COUNT; minute++) {
    peers[minute % peers.length].session.setBpm(TEMPO_STEPS[minute % TEMPO_STEPS.length]);
    await advanceTime(SETTLING_TIME_MS);
    errorsMs.push(...(await measureRowErrorsMs(app, peers, 60_000 - SETTLING_TIME_MS)));
  }

  const largestErrorMs = Math.max(...errorsMs);
  if (LINK_DRIFT_MINUTES) {
    process.stdout.write(
      `Largest error of ${errorsMs.length} rows: ${largestErrorMs.toFixed(2)} ms\n`,
    );
  }
  expect(errorsMs.length).toBeGreaterThanOrEqual(MINUTE_COUNT * INITIAL_BPM * ROWS_PER_BEAT);
  expect(largestErrorMs).toBeLessThan(1.5);
});
