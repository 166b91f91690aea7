import { readFileSync } from 'node:fs';

import { setInitialTempo } from '../../src/core/editing/initialTempo';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { renderSong, renderSongBlocks } from '../../src/core/playback/renderSong';
import { DEMO_SONGS } from '../../src/core/presets/demoSongs';
import { decodeAudioFile } from '../../src/core/sampling/decodeAudioFile';
import { getPeakLevel } from '../../src/core/sampling/quantization';
import { buildModule, buildSample } from '../support/buildModule';
import { readCorpusFile, readManifest } from './corpus';
import {
  compareAudio,
  MAX_DURATION_SECONDS,
  renderWithOpenmpt,
  renderWithXmp,
  SAMPLE_RATE,
  writeTemporaryFile,
} from './referencePlayers';

test.each(readManifest('songs/'))(
  '$file plays to its end, audibly and without clipping',
  ({ file }) => {
    const module = parseModule(readCorpusFile(file));
    const { blocks } = renderSongBlocks(module, {
      sampleRate: 22_050,
      soundModel: 'a1200',
      stereoWidth: 1,
    });

    let peakLevel = 0;
    for (const { channelData } of blocks) {
      // The filters carry a NaN into every later frame.
      peakLevel = Math.max(
        peakLevel,
        ...channelData.flatMap((frames) => [frames[0], getPeakLevel(frames)]),
      );
    }

    expect(peakLevel).toBeGreaterThan(0.05);
    expect(peakLevel).toBeLessThan(1);
  },
);

describe.each([
  { channelCount: 4, speed: 5, bpm: 150 },
  { channelCount: 4, speed: 6, bpm: 90 },
  { channelCount: 6, speed: 3, bpm: 96 },
  { channelCount: 8, speed: 8, bpm: 200 },
])('$channelCount channels at speed $speed and $bpm BPM', ({ channelCount, speed, bpm }) => {
  const lastChannelNote = `${'|'.repeat(channelCount - 1)} C-2 01`;
  const patterns = [{ 8: lastChannelNote, 40: lastChannelNote }];
  const module = setInitialTempo(
    buildModule({ channelCount, patterns, samples: [buildSample()] }),
    { speed, bpm },
  );

  function expectTempo({ sampleRate, channelData: [left, right] }) {
    const audibleFrames = [...left.keys()].filter((frame) => left[frame] + right[frame] > 0.02);
    const secondOnset = audibleFrames.find((frame) => frame > audibleFrames[0] + sampleRate / 10);
    expect((secondOnset - audibleFrames[0]) / sampleRate).toBeCloseTo((32 * speed * 2.5) / bpm, 2);
  }

  test.each([
    ['openmpt123', renderWithOpenmpt],
    ['xmp', renderWithXmp],
  ])('play at that tempo in %s', async (_name, renderFile) => {
    const wavPath = await renderFile(writeTemporaryFile('mod', serializeModule(module)));
    expectTempo(decodeAudioFile(new Uint8Array(readFileSync(wavPath))));
  });

  test('play at that tempo in the app', () => {
    expectTempo(renderSong(module, { sampleRate: SAMPLE_RATE, soundModel: 'linear' }));
  });
});

test.each(DEMO_SONGS)('$name sounds the same in openmpt123', async ({ createModule }) => {
  const module = createModule();
  const expectedPath = await renderWithOpenmpt(writeTemporaryFile('mod', serializeModule(module)));
  const options = {
    sampleRate: SAMPLE_RATE,
    soundModel: 'a1200',
    maxDurationSeconds: MAX_DURATION_SECONDS,
  };

  expect((await compareAudio(expectedPath, renderSong(module, options))).failedChecks).toEqual([]);
});
