import fc from 'fast-check';

import { createPlaybackSimulation } from '../../../test/support/playbackSimulation';
import { buildSineSample, buildSong, LOOPED_SQUARE } from '../../../test/support/sequencing';
import { areArraysEqual } from '../../core/common/arrays';
import { updateCell } from '../../core/editing/cells';
import { parseCell } from '../../core/mod-format/parseCell';
import { renderSong } from '../../core/playback/renderSong';
import { getPeakLevel } from '../../core/sampling/quantization';

const BUSY_SONG = buildSong([
  'C-2 01 EFF | G-2 01 F91',
  '--- -- 448 | --- -- E00',
  'E-2 -- 305 | C-3 01 037',
]);

let engine, document, playback, settings;

async function openSong(module) {
  ({ engine, document, playback, settings } = await createPlaybackSimulation(module));
  engine.isCapturing = true;
}

async function playSong(module, durationMs) {
  await openSong(module);
  playback.getState().playSong();
  await engine.advanceTime(durationMs);
}

function getOutput() {
  return engine.getCapturedOutput().channelData[0];
}

function isOutputIdenticalToRender(module) {
  const output = getOutput().subarray(getOutput().findIndex((value) => value !== 0));
  const options = {
    sampleRate: 48_000,
    soundModel: 'a1200',
    maxDurationSeconds: output.length / 48_000,
  };
  return output.length > 1 && areArraysEqual(output, renderSong(module, options).channelData[0]);
}

function recordEvents(eventName) {
  const events = [];
  playback.getState().addPlaybackListener(eventName, (event) => events.push(event));
  return events;
}

function writeCell(rowIndex, cellText) {
  const { module, commitSong } = document.getState();
  const pattern = updateCell(
    module.patterns[0],
    { rowIndex, channelIndex: 0 },
    parseCell(cellText),
  );
  commitSong({ ...module, patterns: [pattern] });
}

describe('queue', () => {
  test('the output is identical to renderSong however often it rewinds', async () => {
    const delays = fc.array(fc.integer({ min: 30, max: 300 }), { minLength: 6, maxLength: 10 });
    const property = fc.asyncProperty(
      delays,
      fc.constantFrom(96, 960, 4096),
      async (delaysMs, bufferFrameCount) => {
        await openSong(BUSY_SONG);
        engine.bufferFrameCount = bufferFrameCount;
        playback.getState().playSong();
        for (const delayMs of delaysMs) {
          await engine.advanceTime(delayMs);
          playback.getState().toggleMute(3);
        }
        return isOutputIdenticalToRender(BUSY_SONG);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });

  test('a rejected rewind is retried further ahead', async () => {
    await playSong(BUSY_SONG, 200);
    const rewinds = recordEvents('rewind');
    jest.spyOn(engine, 'writeFrames').mockReturnValueOnce(false);
    playback.getState().toggleMute(3);
    await engine.advanceTime(200);
    expect(rewinds).toHaveLength(1);
    expect(isOutputIdenticalToRender(BUSY_SONG)).toBe(true);
  });

  test('a 250 ms stall leaves no trace in the output', async () => {
    await playSong(BUSY_SONG, 215);
    engine.timeMs += 250;
    await engine.advanceTime(500);
    expect(isOutputIdenticalToRender(BUSY_SONG)).toBe(true);
  });

  test('after an underrun the song continues where it ran dry', async () => {
    await playSong(buildSong(['C-2 01']), 200);
    engine.timeMs += 5000;
    await engine.advanceTime(60);
    expect(engine.underrunCount).toBe(1);
    expect(playback.getState().getAudiblePosition().rowIndex).toBe(5);
  });

  test('a note written 50 ms ahead of its row sounds', async () => {
    await playSong(buildSong([]), 4 * 120 - 50);
    writeCell(4, 'C-2 01');
    await engine.advanceTime(100);
    expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
  });

  test('an edit beyond the queue causes no rewind and still sounds', async () => {
    await playSong(buildSong([]), 200);
    const rewinds = recordEvents('rewind');
    writeCell(8, 'C-2 01');
    await engine.advanceTime(900);
    expect(rewinds).toEqual([]);
    expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
  });

  test('continuous changes rewind at most ten times a second', async () => {
    await playSong(BUSY_SONG, 200);
    const rewinds = recordEvents('rewind');
    while (engine.timeMs < 1190) {
      playback.getState().toggleMute(3);
      await engine.advanceTime(5);
    }
    expect(rewinds).toHaveLength(10);
  });
});

describe('clicks', () => {
  const SINE_SONG = buildSong(['C-3 01'], { samples: [buildSineSample(256)] });
  /** The sine peaks at 0.19, and its own steps stay below 0.005. */
  const MAX_STEP = 0.008;

  function getLargestStep() {
    const output = getOutput();
    return getPeakLevel(output.subarray(1).map((value, frame) => value - output[frame]));
  }

  test.each([
    ['stop', () => playback.getState().stopPlayback()],
    ['mute', () => playback.getState().toggleMute(0)],
    ['a jump', () => playback.getState().playSong({ position: 0, rowIndex: 9 })],
    ['a sample edit', () => document.getState().commitSample(1, buildSineSample(300))],
    ['another sound model', () => settings.getState().updateSettings({ soundModel: 'linear' })],
    ['another stereo width', () => settings.getState().updateSettings({ stereoWidth: 0 })],
  ])('%s causes none', async (_name, applyChange) => {
    await playSong(SINE_SONG, 200);
    applyChange();
    await engine.advanceTime(100);
    expect(isOutputIdenticalToRender(SINE_SONG)).toBe(false);
    expect(getLargestStep()).toBeLessThan(MAX_STEP);
  });

  test('starting inside a note causes none', async () => {
    await openSong(SINE_SONG);
    playback.getState().playSong({ position: 0, rowIndex: 1 });
    await engine.advanceTime(100);
    expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
    expect(getLargestStep()).toBeLessThan(MAX_STEP);
  });
});

describe('events', () => {
  async function recordNotes(rows, durationMs, songOptions) {
    await openSong(buildSong(rows, songOptions));
    const notes = recordEvents('note');
    engine.outputLatencyMs = 80;
    playback.getState().playSong();
    await engine.advanceTime(durationMs);
    return notes;
  }

  test('a note carries the time at which it is audible', async () => {
    const notes = await recordNotes(['', '| C-3 01 C20'], 200);
    const timeMs = engine.getFrameTimeMs(getOutput().findIndex((value) => value !== 0));
    expect(notes).toEqual([
      { timeMs: expect.closeTo(timeMs), channelIndex: 1, note: 60, volume: 32 },
    ]);
  });

  test.each([
    ['C00', ['C-3 01', '--- -- C00']],
    ['ECx', ['C-3 01 EC2']],
    ['a slide to volume 0', ['C-3 01 A0F']],
    ['C00 after a note on an empty slot', ['C-3 09', '--- -- C00']],
  ])('%s ends the note', async (_name, rows) => {
    expect((await recordNotes(rows, 0)).map(({ note }) => note)).toEqual([60, null]);
  });

  test.each([-8, 7])('a retrigger repeats the written note at finetune %i', async (finetune) => {
    const samples = [{ ...LOOPED_SQUARE, finetune }];
    const notes = await recordNotes(['C-3 01', '--- -- E96'], 0, { samples });
    expect(notes.map(({ note }) => note)).toEqual([60, 60]);
  });

  test('removing a channel ends its note', async () => {
    const notes = await recordNotes(['||||| C-3 01'], 200, { channelCount: 6 });
    document.getState().commitSong(buildSong([]));
    await engine.advanceTime(0);
    expect(notes.map(({ note }) => note)).toEqual([60, null]);
  });

  test('muting ends the note', async () => {
    const notes = await recordNotes(['C-3 01'], 200);
    playback.getState().toggleMute(0);
    await engine.advanceTime(0);
    expect(notes.map(({ note }) => note)).toEqual([60, null]);
  });

  test('output chunks equal what the device plays, song and preview', async () => {
    await openSong(BUSY_SONG);
    const chunks = recordEvents('output');
    playback.getState().playSong();
    await engine.advanceTime(200);
    playback.getState().startPreview('key', { sample: 1 });
    playback.getState().toggleMute(0);
    await engine.advanceTime(200);

    const tappedFrames = chunks.flatMap(({ left }) => [...left]);
    expect(areArraysEqual(tappedFrames.slice(0, getOutput().length), getOutput())).toBe(true);
  });
});

describe('an external timeline', () => {
  const BEAT_SONG = buildSong({ 0: 'C-3 01', 3: '--- -- D00' });

  function setTimeline(bpm, beatAtTimeZero) {
    const timeline = { getBeatAtTime: (timeMs) => beatAtTimeZero + (timeMs * bpm) / 60_000 };
    playback.getState().setTimeline(timeline);
    return timeline;
  }

  test.each([20, 133.33, 999])(
    'at %f BPM starts on a bar and holds the beat on a drifting clock',
    async (bpm) => {
      await openSong(BEAT_SONG);
      Object.assign(engine, { clockDriftPpm: 100, outputLatencyMs: 80, isCapturing: false });
      const notes = recordEvents('note');
      const beatMs = 60_000 / bpm;
      setTimeline(bpm, 1);
      playback.getState().playSong();
      await engine.advanceTime(10.5 * beatMs);

      const errorsMs = notes.slice(0, 8).map(({ timeMs }, index) => timeMs - (3 + index) * beatMs);
      expect(errorsMs).toHaveLength(8);
      expect(getPeakLevel(errorsMs)).toBeLessThan(0.1);
    },
  );

  test.each([0.1, 1.3, 3.9])(
    'that arrives %f beats ahead is joined without a burst of notes',
    async (beatOffset) => {
      await playSong(BEAT_SONG, 1100);
      const notes = recordEvents('note');
      const timeline = setTimeline(125, beatOffset);
      await engine.advanceTime(4000);

      const [firstBeat, secondBeat] = notes.map(({ timeMs }) => timeline.getBeatAtTime(timeMs));
      expect(firstBeat % 4).toBeCloseTo(3, 3);
      expect(secondBeat - firstBeat).toBeCloseTo(1, 3);
    },
  );

  test('that goes away during the wait for a bar lets the song start', async () => {
    await openSong(BEAT_SONG);
    setTimeline(20, 0.5);
    playback.getState().playSong();
    await engine.advanceTime(200);
    playback.getState().setTimeline(null);
    await engine.advanceTime(200);
    expect(engine.getRecentPeakLevel()).toBeGreaterThan(0.1);
  });
});
