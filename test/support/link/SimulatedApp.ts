import { createFakeServices } from '../../../dev/createFakeServices';
import { createRange } from '../../../src/core/common/numbers';
import { LinkPeer } from '../../../src/services/link/LinkPeer';
import { createStores } from '../../../src/store/createStores';
import { buildModule, buildSample } from '../buildModule';
import { getPeerBeat, getPhaseErrorMs } from './phase';
import { SimulatedNetwork } from './SimulatedNetwork';

export const ROWS_PER_BEAT = 4;

/** A note on every row, by default at 150 BPM. */
export function buildSong(firstRowEffect = 'F96') {
  const rows = createRange(64).map((index) => `C-3 01 ${index === 0 ? firstRowEffect : ''}`);
  return buildModule({ patterns: [rows], samples: [buildSample()] });
}

/** Much faster than `advanceTimersByTimeAsync`, which takes a macrotask per timer. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
    await Promise.resolve();
    jest.advanceTimersByTime(20);
  }
}

/** Starts the real stores, scheduler and peer on a simulated network and audio device. */
export async function startSimulatedApp() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const app = new SimulatedApp();
  await jest.advanceTimersByTimeAsync(0);
  app.stores.document.getState().openDocument('song', buildSong());
  return app;
}

class SimulatedApp {
  network = new SimulatedNetwork();
  /** The audible time of each row so far, queued rows included. */
  onsetTimesMs = [];

  constructor() {
    const host = Object.assign(this.network.addHost(), { clockOffsetMs: 0 });
    const services = { ...createFakeServices(), linkSession: new LinkPeer(host) };
    this.audioEngine = Object.assign(services.audioEngine, { outputLatencyMs: 80 });
    this.midiPort = services.midiPort;
    this.stores = createStores(services);

    const { addPlaybackListener } = this.stores.playback.getState();
    addPlaybackListener('note', ({ note, timeMs }) => {
      if (note !== null) this.onsetTimesMs.push(timeMs);
    });
    addPlaybackListener('rewind', (rewindTimeMs) => {
      this.onsetTimesMs = this.onsetTimesMs.filter((timeMs) => timeMs < rewindTimeMs);
    });
  }

  async enableLink(otherSettings = {}) {
    this.stores.settings.getState().updateSettings({ linkEnabled: true, ...otherSettings });
    await advanceTime(2000);
  }

  async playSong(durationMs) {
    this.stores.playback.getState().playSong();
    await advanceTime(durationMs);
  }

  getRowErrorMs(peer, rowIndex) {
    const beat = getPeerBeat(peer, this.onsetTimesMs[rowIndex]);
    return getPhaseErrorMs(beat, rowIndex / ROWS_PER_BEAT, peer.state.bpm);
  }
}
