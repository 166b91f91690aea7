import { buildModule } from '../../../test/support/buildModule';
import { createPlaybackSimulation, OPEN_MODULE_ID } from '../../../test/support/playbackSimulation';
import { buildSong, LOOPED_SQUARE } from '../../../test/support/sequencing';
import { setInitialTempo } from '../../core/editing/initialTempo';
import { IDLE_TIMEOUT_MS } from '../../services/audio/PlaybackScheduler';

const ROW_MS = 120;
const SONG = buildModule({
  patterns: [{ 0: 'C-2 01', 3: '--- -- D00' }, { 3: '--- -- D00' }, { 1: '--- -- D00' }],
  orders: [0, 1],
  samples: [LOOPED_SQUARE],
});

let engine, document, playback, settings, toast;

beforeEach(async () => {
  ({ engine, document, playback, settings, toast } = await createPlaybackSimulation(SONG));
  engine.isCapturing = true;
});

/** Plays into the middle of the row after `rowCount` rows. */
async function playRows(rowCount) {
  playback.getState().playSong();
  await engine.advanceTime((rowCount + 0.5) * ROW_MS);
}

function getPosition(timeMs) {
  return playback.getState().getAudiblePosition(timeMs);
}

describe('position', () => {
  test('follows the order list', async () => {
    await playRows(5);
    expect(getPosition()).toMatchObject({
      position: 1,
      patternIndex: 1,
      rowIndex: 1,
      speed: 6,
      bpm: 125,
    });
  });

  test('goes back, with the elapsed time, when the song loops', async () => {
    await playRows(9);
    expect(getPosition()).toMatchObject({ position: 0, elapsedSeconds: expect.closeTo(0.16, 1) });
  });

  test('allows for output latency', async () => {
    engine.outputLatencyMs = 2 * ROW_MS;
    await playRows(3);
    expect(getPosition().rowIndex).toBe(1);
  });

  test('is known for an earlier timestamp', async () => {
    await playRows(3);
    expect(getPosition(engine.timeMs - ROW_MS).rowIndex).toBe(2);
  });

  test('is the start point before the first block', () => {
    playback.getState().playSong({ position: 1, rowIndex: 2 });
    expect(getPosition()).toMatchObject({ position: 1, rowIndex: 2, tick: 0 });
  });

  test('stays in a looped pattern that is in no position', async () => {
    playback.getState().playPattern({ patternIndex: 2 });
    await engine.advanceTime(5.5 * ROW_MS);
    expect(getPosition()).toMatchObject({ patternIndex: 2, rowIndex: 1 });
  });

  test('is held by a pause and continues on resume', async () => {
    await playRows(1);
    playback.getState().pausePlayback();
    await engine.advanceTime(2 * IDLE_TIMEOUT_MS);
    expect(getPosition().rowIndex).toBe(1);

    playback.getState().resumePlayback();
    await engine.advanceTime(ROW_MS);
    expect(getPosition().rowIndex).toBe(2);
  });
});

describe('document changes', () => {
  test('a tempo edit applies without waiting for the first row', async () => {
    await playRows(4);
    document.getState().commitSong(setInitialTempo(SONG, { speed: 6, bpm: 150 }));
    await engine.advanceTime(ROW_MS);
    expect(getPosition()).toMatchObject({ position: 1, bpm: 150 });
  });

  test('deleting the playing position and pattern continues in the last position', async () => {
    await playRows(4);
    document.getState().commitSong({ ...SONG, orders: [0], patterns: [SONG.patterns[0]] });
    expect(getPosition()).toMatchObject({ position: 0, patternIndex: 0 });
    await engine.advanceTime(ROW_MS);
    expect(getPosition()).toMatchObject({ position: 0, rowIndex: 1 });
  });

  test('added channels play', async () => {
    await playRows(0);
    document.getState().commitSong(buildSong(['', '||||||| C-2 01'], { channelCount: 8 }));
    await engine.advanceTime(ROW_MS);
    expect(playback.getState().getScopePoints(16)[7]).toHaveLength(16);
  });

  test('opening another module stops and unmutes', async () => {
    playback.getState().toggleMute(0);
    await playRows(0);
    document.getState().openDocument('other', SONG);
    expect(playback.getState().status).toBe('stopped');
    expect(playback.getState().mutedChannels).not.toContain(true);
  });

  test('opening the module that is playing keeps its position', async () => {
    playback.getState().playModule('other', SONG);
    await engine.advanceTime(1.5 * ROW_MS);
    document.getState().openDocument('other', structuredClone(SONG));
    await engine.advanceTime(ROW_MS);
    expect(getPosition().rowIndex).toBe(2);
  });

  test('closing the document leaves another module playing', () => {
    playback.getState().playModule('other', SONG);
    document.getState().closeDocument();
    expect(playback.getState().status).toBe('playing');
  });
});

describe('channels', () => {
  function getMutedIndices() {
    return playback.getState().mutedChannels.flatMap((isMuted, index) => (isMuted ? [index] : []));
  }

  test('a muted channel is silent', async () => {
    playback.getState().toggleMute(0);
    await playRows(1);
    expect(engine.getRecentPeakLevel()).toBe(0);
  });

  test("solo mutes the module's other channels", () => {
    playback.getState().toggleSolo(1);
    expect(getMutedIndices()).toEqual([0, 2, 3]);
  });

  test('leaving solo restores the mutes from before the first solo', () => {
    playback.getState().toggleMute(3);
    for (const channelIndex of [1, 2, 2]) playback.getState().toggleSolo(channelIndex);
    expect(getMutedIndices()).toEqual([3]);
  });

  test('solo on the only channel left unmuted unmutes the others', () => {
    for (const channelIndex of [0, 2, 3]) playback.getState().toggleMute(channelIndex);
    playback.getState().toggleSolo(1);
    expect(getMutedIndices()).toEqual([]);
  });

  test('mutes and edits of the document leave another playing module alone', async () => {
    playback.getState().playModule('other', SONG);
    playback.getState().toggleMute(0);
    document.getState().commitSong(buildSong([]));
    await engine.advanceTime(ROW_MS);
    expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
  });

  test('playing the open module by id plays its unsaved version', async () => {
    playback.getState().playModule(OPEN_MODULE_ID, buildSong([]));
    await engine.advanceTime(ROW_MS);
    expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
  });

  test('only a sounding channel has scope points', async () => {
    await playRows(1);
    const [points, ...otherChannels] = playback.getState().getScopePoints(16);
    expect(new Set(points)).toEqual(new Set([100 / 128, -100 / 128]));
    expect(otherChannels).toEqual([[], [], []]);
  });

  test('the metronome clicks on every fourth row', async () => {
    document.getState().commitSong(buildSong([]));
    playback.getState().setMetronomeEnabled(true);
    playback.getState().playSong();
    const clickedRows = [];
    for (let rowIndex = 0; rowIndex < 9; rowIndex++) {
      await engine.advanceTime(rowIndex * ROW_MS + 80 - engine.timeMs);
      if (engine.getRecentPeakLevel(80) > 0.1) clickedRows.push(rowIndex);
    }
    expect(clickedRows).toEqual([0, 4, 8]);
  });
});

describe('engine', () => {
  test('F00 stops the transport when it becomes audible', async () => {
    document.getState().commitSong(buildSong(['C-2 01', '--- -- F00']));
    await playRows(1);
    expect(playback.getState().status).toBe('playing');
    await engine.advanceTime(ROW_MS);
    expect(playback.getState()).toMatchObject({ status: 'stopped', moduleId: null });
  });

  test('a refusal shows an error and leaves the transport stopped', async () => {
    engine.isRefusing = true;
    await playRows(0);
    expect(playback.getState().status).toBe('stopped');
    expect(toast.getState().currentToast.message).toBe('Sound is not available');
  });

  test('an interruption stops the transport, and Play starts again', async () => {
    await playRows(1);
    engine.interruptOutput();
    expect(playback.getState().status).toBe('stopped');
    await playRows(1);
    expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
  });

  test('stops after a while of silence', async () => {
    await playRows(1);
    playback.getState().stopPlayback();
    await engine.advanceTime(IDLE_TIMEOUT_MS + 1000);
    expect(engine.isRunning).toBe(false);
  });

  test('background playback is enabled only while a song plays', async () => {
    await playRows(0);
    expect(engine.isBackgroundPlaybackEnabled).toBe(true);
    playback.getState().pausePlayback();
    expect(engine.isBackgroundPlaybackEnabled).toBe(false);
  });

  test.each(['linkEnabled', 'interAppEnabled'])('%s mixes with other apps', (settingName) => {
    settings.getState().updateSettings({ [settingName]: true });
    expect(engine.sessionMode).toBe('mixed');
  });

  test('reserved output is exclusive and refuses to play', async () => {
    await playRows(0);
    playback.getState().reserveOutput();
    await playRows(0);
    expect(engine).toMatchObject({ isRunning: false, sessionMode: 'exclusive' });
    expect(playback.getState().status).toBe('stopped');
  });

  test('released output plays again', async () => {
    const releaseOutput = playback.getState().reserveOutput();
    releaseOutput();
    await playRows(0);
    expect(engine).toMatchObject({ isRunning: true, sessionMode: 'standard' });
  });
});
