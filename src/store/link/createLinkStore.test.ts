import { FAKE_MIDI_SYNTH } from '../../../dev/fakes/FakeMidiPort';
import {
  collectAudio,
  createPcm16Noise,
  hashSamples,
  streamAudio,
} from '../../../test/support/link/audio';
import { getPeerBeat, getPhaseErrorMs } from '../../../test/support/link/phase';
import {
  advanceTime,
  buildSong,
  ROWS_PER_BEAT,
  startSimulatedApp,
} from '../../../test/support/link/SimulatedApp';
import { MAX_SAMPLE_DURATION_SECONDS } from '../../core/sampling/convertPcmToSample';

let app;

function getLargestErrorMs(peer, firstRowIndex = 0) {
  const errorsMs = app.onsetTimesMs.map((_, rowIndex) => app.getRowErrorMs(peer, rowIndex));
  expect(errorsMs.length).toBeGreaterThan(firstRowIndex);
  return Math.max(...errorsMs.slice(firstRowIndex));
}

/** The distance between the audible tick's phase in the bar and the peer's. */
function getAudibleTickErrorMs(peer) {
  const { rowIndex, tick, speed } = app.stores.playback.getState().getAudiblePosition();
  const songBeat = (rowIndex + tick / speed) / ROWS_PER_BEAT;
  return getPhaseErrorMs(getPeerBeat(peer), songBeat, peer.state.bpm);
}

function measureSongBpm() {
  const beatDurationMs = app.onsetTimesMs.at(-1) - app.onsetTimesMs.at(-1 - ROWS_PER_BEAT);
  return Number((60_000 / beatDurationMs).toFixed(1));
}

beforeEach(async () => {
  app = await startSimulatedApp();
});

describe('without peers', () => {
  beforeEach(() => app.enableLink());

  test('Play starts at once', async () => {
    const pressTimeMs = performance.now();
    await app.playSong(200);
    expect(app.onsetTimesMs[0] - pressTimeMs).toBeLessThan(app.audioEngine.outputLatencyMs + 30);
  });

  test('Play starts a joining peer, also after an interrupted song', async () => {
    app.stores.settings.getState().updateSettings({ linkStartStopEnabled: true });
    await app.playSong(200);
    app.audioEngine.interruptOutput();
    const joiningPeer = app.network.startPeer(120);
    await app.playSong(500);
    expect(joiningPeer.transportEvents).toEqual([true]);
  });

  test("a joining peer adopts the open module's tempo", () => {
    app.stores.document.getState().openDocument('slow song', buildSong('F50'));
    expect(app.network.startPeer(120).state.bpm).toBe(80);
  });

  test('a joining peer adopts the phase of the playing song, which does not move', async () => {
    await app.playSong(1300);
    const joiningPeer = app.network.startPeer(120);
    await advanceTime(2000);
    expect(getLargestErrorMs(joiningPeer, 1)).toBeLessThan(0.6);
  });
});

describe('in the session of another peer', () => {
  let peer;

  beforeEach(async () => {
    peer = app.network.startPeer(93.5);
    await app.enableLink({ linkStartStopEnabled: true });
  });

  test("the song plays at the session's tempo, which its BPM effect leaves unchanged", async () => {
    await app.playSong(5000);
    expect([measureSongBpm(), peer.state.bpm]).toEqual([93.5, 93.5]);
  });

  test("opening a module leaves the session's tempo unchanged", async () => {
    app.stores.document.getState().openDocument('slow song', buildSong('F50'));
    await advanceTime(500);
    expect(peer.state.bpm).toBe(93.5);
  });

  test("the BPM control sets the peer's tempo", async () => {
    app.stores.link.getState().setSessionBpm(110);
    await advanceTime(100);
    expect(peer.state.bpm).toBe(110);
  });

  test('Play starts on the next bar', async () => {
    const nextBarBeat = Math.ceil(getPeerBeat(peer) / 4) * 4;
    await app.playSong(3000);
    expect(getPeerBeat(peer, app.onsetTimesMs[0])).toBeCloseTo(nextBarBeat, 3);
  });

  test('the first frame of sound leaves the device on the bar', async () => {
    app.audioEngine.isCapturing = true;
    await app.playSong(3000);
    const [left] = app.audioEngine.getCapturedOutput().channelData;
    const timeMs = app.audioEngine.getFrameTimeMs(left.findIndex((sample) => sample > 0.01));
    expect(getPhaseErrorMs(getPeerBeat(peer, timeMs), 0, 93.5)).toBeLessThan(0.2);
  });

  test.each([60, 180])('the song is in phase within a second of a step to %p BPM', async (bpm) => {
    await app.playSong(4000);
    peer.session.setBpm(bpm);
    await advanceTime(600);
    const firstRowIndex = app.onsetTimesMs.length;
    await advanceTime(400);
    expect(getLargestErrorMs(peer, firstRowIndex)).toBeLessThan(0.1);
  });

  test("a song that loses its peers keeps the session's tempo", async () => {
    await app.playSong(3000);
    peer.session.stop();
    await advanceTime(2000);
    expect(measureSongBpm()).toBe(93.5);
  });

  test("turning Link off restores the module's tempo", async () => {
    await app.playSong(3000);
    app.stores.settings.getState().updateSettings({ linkEnabled: false });
    await advanceTime(2000);
    expect(measureSongBpm()).toBe(150);
  });

  test('Play and Stop reach the peer', async () => {
    await app.playSong(500);
    app.stores.playback.getState().stopPlayback();
    await advanceTime(500);
    expect(peer.transportEvents).toEqual([true, false]);
  });

  test.each([
    ['a call', () => app.audioEngine.interruptOutput()],
    ['a transfer or a microphone recording', () => app.stores.playback.getState().reserveOutput()],
    ['opening a module', () => app.stores.document.getState().openDocument('next', buildSong())],
  ])('%s does not stop the peer', async (_, interruptSong) => {
    await app.playSong(500);
    interruptSong();
    await advanceTime(500);
    expect(peer.transportEvents).toEqual([true]);
  });

  test("the peer's start plays nothing into a transfer or a recording", async () => {
    app.stores.playback.getState().reserveOutput();
    peer.session.setPlaying(true, peer.host.getTimeMs());
    await advanceTime(500);
    expect(app.audioEngine.isRunning).toBe(false);
  });

  test('Play too late for a bar to be audible does not start the peer on that bar', async () => {
    const beatsUntilBar = 4 - (getPeerBeat(peer) % 4);
    jest.advanceTimersByTime((beatsUntilBar * 60_000) / peer.state.bpm - 75);
    await app.playSong(60);
    expect(peer.transportEvents).toEqual([]);
  });

  test('a paused song resumes in phase', async () => {
    const { pausePlayback, resumePlayback } = app.stores.playback.getState();
    await app.playSong(3000);
    pausePlayback();
    await advanceTime(700);
    resumePlayback();
    await advanceTime(3000);
    expect(getAudibleTickErrorMs(peer)).toBeLessThan(50);
  });

  test('a looped pattern that starts on a later row is in phase after its wrap', async () => {
    app.stores.playback.getState().playPattern({ patternIndex: 0, rowIndex: 61 });
    await advanceTime(3500);
    expect(getAudibleTickErrorMs(peer)).toBeLessThan(50);
  });

  test("a module played from the Library has the session's tempo", async () => {
    app.stores.playback.getState().playModule('other', buildSong());
    await advanceTime(4000);
    expect(measureSongBpm()).toBe(93.5);
  });

  test('MIDI out sends its first note on the bar', async () => {
    app.midiPort.plugDevice('output', FAKE_MIDI_SYNTH);
    app.stores.midi.getState().selectDevice('output', FAKE_MIDI_SYNTH);
    await jest.advanceTimersByTimeAsync(0);
    await app.playSong(3000);
    const [{ timeMs }] = app.midiPort.getDeliveredMessages();
    expect(getPhaseErrorMs(getPeerBeat(peer, timeMs), 0, 93.5)).toBeLessThan(0.2);
  });

  test('a remote start that arrives after its bar plays no catch-up notes', async () => {
    peer.session.setPlaying(true, peer.host.getTimeMs() - 1000);
    await advanceTime(4000);
    expect(getLargestErrorMs(peer)).toBeLessThan(0.1);
  });
});

test('a playing song that joins a session moves into its phase', async () => {
  const peer = app.network.startPeer(93.5);
  await app.playSong(700);
  await app.enableLink();
  const firstRowIndex = app.onsetTimesMs.length;
  await advanceTime(3000);
  expect(getLargestErrorMs(peer, firstRowIndex)).toBeLessThan(0.1);
});

describe('with Link audio', () => {
  let peer;

  beforeEach(async () => {
    peer = app.network.startPeer(125);
    peer.session.setAudioEnabled(true);
    await app.enableLink({ linkAudioEnabled: true });
  });

  test('a peer receives the output of the playing song', async () => {
    app.audioEngine.isCapturing = true;
    const collector = collectAudio();
    peer.session.receiveAudio(peer.state.audioChannels[0].id, collector.onAudio);
    await app.playSong(2000);
    const [receivedLeft] = collector.getChannelData();
    const [playedLeft] = app.audioEngine.getCapturedOutput().channelData;
    const isDifferent = (sample, index) => Math.abs(sample - playedLeft[index]) > 2 ** -15;
    expect(receivedLeft.some((sample) => sample > 0.1)).toBe(true);
    expect(receivedLeft.findIndex(isDifferent)).toBe(-1);
  });

  test("a recording holds a peer's audio bit-exactly, up to the length of a slot", async () => {
    const recorder = app.stores.recorder.getState();
    recorder.selectSource({ kind: 'link', ...app.stores.link.getState().audioChannels[0] });
    await jest.advanceTimersByTimeAsync(100);
    recorder.startRecording();
    const channelData = createPcm16Noise(10);
    streamAudio(peer, channelData);
    await jest.advanceTimersByTimeAsync(100);

    const recordedData = app.stores.recorder.getState().recording.audio.channelData;
    const frameCount = Math.floor(MAX_SAMPLE_DURATION_SECONDS * 48_000);
    const expectedData = channelData.map((samples) => samples.subarray(0, frameCount));
    expect(recordedData.map(hashSamples)).toEqual(expectedData.map(hashSamples));
  });

  test.each([
    ['its peer leaves', () => peer.session.stop()],
    [
      'Link is turned off',
      () => app.stores.settings.getState().updateSettings({ linkEnabled: false }),
    ],
  ])('an open channel is lost when %s', async (_, removeChannel) => {
    const { audioChannels, openChannel } = app.stores.link.getState();
    const listener = { onAudio: jest.fn(), onLost: jest.fn() };
    openChannel(audioChannels[0].id, listener);
    removeChannel();
    await advanceTime(500);
    expect(listener.onLost).toHaveBeenCalledTimes(1);
  });
});
