// Rowtone's Link peer against Ableton's LinkHut. The tests of one join order share a session.

import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { wrapNumber } from '../../src/core/common/numbers';

const START_TIMEOUT_MS = 40_000;
/** Shorter than the 6 s after which a silent peer expires. */
const STATE_TIMEOUT_MS = 4000;
/** Sessions that are founded within 500 ms of each other are ranked at random. */
const FOUNDER_LEAD_MS = 1200;

const KEYS = { toggleLink: 'a', increaseTempo: 'e', toggleStartStop: 's', togglePlaying: ' ' };

let peersProcess;

function sendCommand(commandName, argument) {
  peersProcess.send([commandName, argument]);
}

async function waitForState(predicate, timeoutMs = STATE_TIMEOUT_MS) {
  let state;
  try {
    for await ([state] of on(peersProcess, 'message', { signal: AbortSignal.timeout(timeoutMs) })) {
      if (predicate(state)) return state;
    }
  } catch (cause) {
    throw new Error(`no match within ${timeoutMs} ms; last: ${JSON.stringify(state)}`, { cause });
  }
}

async function setLinkHutEnabled(isEnabled) {
  sendCommand('pressLinkHutKey', KEYS.toggleLink);
  await waitForState(({ linkHut }) => linkHut.isEnabled === isEnabled);
}

async function setRowtoneEnabled(isEnabled) {
  if (isEnabled) sendCommand('startPeer', 133);
  else sendCommand('stopPeer');
  await waitForState(({ rowtone }) => (rowtone !== null) === isEnabled);
}

function waitForSession() {
  return waitForState(({ linkHut, rowtone }) => linkHut.peerCount > 0 && rowtone.peerCount > 0);
}

/**
 * LinkHut prints its beat to 0.01, which is 0.6 ms at 999 BPM, and a line takes a varying time to
 * arrive. The smallest difference is that of a fast line which was rounded up by half a step.
 */
async function measurePhaseErrorMs() {
  sendCommand('setBpm', 999);
  const differences = [];
  await waitForState(({ linkHut, rowtone }) => {
    if (linkHut.bpm === 999) differences.push(wrapNumber(rowtone.beat - linkHut.beat + 2, 4) - 2);
    return differences.length === 400;
  }, START_TIMEOUT_MS);
  return ((Math.min(...differences) + 0.005) * 60_000) / 999;
}

describe.each([
  ['LinkHut', setLinkHutEnabled, setRowtoneEnabled, 120],
  ['Rowtone', setRowtoneEnabled, setLinkHutEnabled, 133],
])('in a session founded by %s', (founderName, setFounderEnabled, setNewcomerEnabled, bpm) => {
  beforeAll(async () => {
    const command = [process.execPath, '--import', 'tsx', path.join(__dirname, 'link/runPeers.ts')];
    peersProcess = spawn('unshare', ['--map-root-user', '--net', ...command], {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    await waitForState(() => true, START_TIMEOUT_MS);
    await setFounderEnabled(true);
    await delay(FOUNDER_LEAD_MS);
    await setNewcomerEnabled(true);
    sendCommand('pressLinkHutKey', KEYS.toggleStartStop);
    await waitForState(({ linkHut }) => linkHut.isStartStopEnabled);
  });

  beforeEach(waitForSession);

  afterAll(async () => {
    if (peersProcess.kill()) await once(peersProcess, 'exit');
  });

  test('each side counts one peer', async () => {
    const { linkHut, rowtone } = await waitForSession();
    expect([linkHut.peerCount, rowtone.peerCount]).toEqual([1, 1]);
  });

  test("the newcomer adopts the founder's tempo", async () => {
    const { linkHut, rowtone } = await waitForSession();
    expect([linkHut.bpm, rowtone.bpm]).toEqual([bpm, bpm]);
  });

  test("LinkHut's tempo reaches Rowtone", async () => {
    sendCommand('pressLinkHutKey', KEYS.increaseTempo);
    const state = await waitForState(({ rowtone }) => rowtone.bpm !== bpm);
    expect(state.rowtone.bpm).toBe(bpm + 1);
  });

  test("Rowtone's tempo reaches LinkHut", async () => {
    sendCommand('setBpm', 93.75);
    const state = await waitForState(({ linkHut }) => linkHut.bpm < bpm);
    expect(state.linkHut.bpm).toBe(93.75);
  });

  describe.each([
    ['LinkHut', 'rowtone', () => sendCommand('pressLinkHutKey', KEYS.togglePlaying)],
    ['Rowtone', 'linkHut', (isPlaying) => sendCommand('setPlaying', isPlaying)],
  ])('%s', (_, receiverName, setPlaying) => {
    test.each([
      ['starts', true],
      ['stops', false],
    ])('%s the other side', async (_, isPlaying) => {
      setPlaying(isPlaying);
      const state = waitForState((states) => states[receiverName].isPlaying === isPlaying);
      await expect(state).resolves.toBeDefined();
    });
  });

  test('the phase error is under 1 ms', async () => {
    const errorMs = await measurePhaseErrorMs();
    process.stdout.write(`Phase error with ${founderName} as founder: ${errorMs.toFixed(2)} ms\n`);
    expect(Math.abs(errorMs)).toBeLessThan(1);
  });

  test.each([
    ['LinkHut', 'rowtone', setLinkHutEnabled],
    ['Rowtone', 'linkHut', setRowtoneEnabled],
  ])('%s is removed as soon as it leaves', async (_, observerName, setEnabled) => {
    await setEnabled(false);
    const state = await waitForState((states) => states[observerName].peerCount !== 1);
    await setEnabled(true);
    expect(state[observerName].peerCount).toBe(0);
  });
});
