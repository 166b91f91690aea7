import {
  advanceTime,
  ROWS_PER_BEAT,
  startSimulatedApp,
} from '../../../test/support/link/SimulatedApp';

/** bench/suites/linkDrift.report.ts sets this for the full run. */
const { LINK_DRIFT_MINUTES } = process.env;
const MINUTE_COUNT = Number(LINK_DRIFT_MINUTES ?? 1);
const BPM = 125;

test('rows stay within 1.5 ms of three peers despite drift, latency and packet loss', async () => {
  const app = await startSimulatedApp();
  const network = Object.assign(app.network, { lossRate: 0.1, jitterMs: 3, handlerDelayMs: 8 });
  app.audioEngine.clockDriftPpm = -100;
  const peers = [100, -100, 50].map((driftPpm) =>
    network.startPeer(BPM, network.addHost(driftPpm)),
  );
  await app.enableLink();
  await advanceTime(2000);
  await app.playSong(2000);

  // A peer's clock offset changes over time, so each row is compared soon after it sounds.
  const errorsMs = [];
  for (let elapsedMs = 0; elapsedMs < MINUTE_COUNT * 60_000; elapsedMs += 200) {
    await advanceTime(200);
    while (app.onsetTimesMs[errorsMs.length] <= performance.now()) {
      errorsMs.push(Math.max(...peers.map((peer) => app.getRowErrorMs(peer, errorsMs.length))));
    }
  }

  const largestErrorMs = Math.max(...errorsMs);
  if (LINK_DRIFT_MINUTES) {
    process.stdout.write(
      `Largest error of ${errorsMs.length} rows: ${largestErrorMs.toFixed(2)} ms\n`,
    );
  }
  expect(errorsMs.length).toBeGreaterThanOrEqual(MINUTE_COUNT * BPM * ROWS_PER_BEAT);
  expect(largestErrorMs).toBeLessThan(1.5);
});
