// Runs LinkHut and Rowtone's peer inside a new network namespace. The parent sends
// [commandName, argument] and receives the state of both peers after each status line.

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import readline from 'node:readline';

import { LinkPeer } from '../../../src/services/link/LinkPeer';
import { loopbackHost } from './loopbackHost';

const JACK_SERVER_NAME = 'rowtone-link-test';
const STATUS_PATTERN =
  /^(yes|no) *\| (\d+) *\| \d+ *\| (yes|no) +\[(\w+)\] *\| ([\d.]+) *\| (-?[\d.]+) /;

function enableLoopback() {
  // Link multicasts on every interface, and could change the tempo of a real session.
  const interfaceNames = Object.keys(os.networkInterfaces());
  if (interfaceNames.length > 0) {
    throw new Error(`expected a new network namespace, found interfaces ${interfaceNames}`);
  }
  execFileSync('ip', ['link', 'set', 'lo', 'up']);
}

/** LinkHut aborts without a JACK server. */
function startJack() {
  Object.assign(process.env, {
    JACK_DEFAULT_SERVER: JACK_SERVER_NAME,
    JACK_NO_START_SERVER: '1',
    JACK_NO_AUDIO_RESERVATION: '1',
  });
  const jackArguments = ['-n', JACK_SERVER_NAME, '--no-realtime', '-d', 'dummy'];
  const jack = spawn('jackd', jackArguments, { stdio: 'ignore' });
  process.on('exit', () => jack.kill());
  execFileSync('jack_wait', ['--wait', '--timeout', '20'], { stdio: 'ignore' });
  return jack;
}

function parseStatus(line) {
  const match = STATUS_PATTERN.exec(line);
  if (!match) return null;
  const [, enabled, peerCount, startStopSync, transport, bpm, beat] = match;
  return {
    isEnabled: enabled === 'yes',
    peerCount: Number(peerCount),
    isStartStopEnabled: startStopSync === 'yes',
    isPlaying: transport === 'playing',
    bpm: Number(bpm),
    beat: Number(beat),
  };
}

enableLoopback();
const jack = startJack();
const linkHut = spawn('LinkHut', { stdio: ['pipe', 'pipe', 'ignore'] });
process.on('exit', () => linkHut.kill());

const peer = new LinkPeer(loopbackHost);
let peerState = null;
peer.addListener('state', (state) => (peerState = { ...peerState, ...state }));
peer.addListener('transport', (isPlaying) => (peerState = { ...peerState, isPlaying }));

const commands = {
  pressLinkHutKey: (key) => linkHut.stdin.write(key),
  startPeer: (bpm) => peer.start(bpm),
  setBpm: (bpm) => peer.setBpm(bpm),
  setPlaying: (isPlaying) => peer.setPlaying(isPlaying, performance.now()),
  stopPeer() {
    peer.stop();
    peerState = null;
  },
};
process.on('message', ([commandName, argument]) => commands[commandName](argument));

readline.createInterface({ input: linkHut.stdout }).on('line', (line) => {
  const rowtone = peerState && { ...peerState, beat: peer.getBeatAtTime(performance.now()) };
  const status = parseStatus(line);
  if (status && process.connected) process.send({ linkHut: status, rowtone });
});

process.on('SIGTERM', async () => {
  commands.pressLinkHutKey('q');
  await once(linkHut, 'exit');
  jack.kill();
  await once(jack, 'exit');
  process.exit();
});
