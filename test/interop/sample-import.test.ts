import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { completeJob } from '../../src/core/common/Job';
import { encodeWav } from '../../src/core/sampling/audio-files/encodeWav';
import {
  convertPcmToSample,
  MAX_SOURCE_DURATION_SECONDS,
} from '../../src/core/sampling/convertPcmToSample';
import { decodeAudioFile } from '../../src/core/sampling/decodeAudioFile';
import { dequantizeFrames } from '../../src/core/sampling/quantization';
import { createTone } from '../support/signals';
import { readCorpusFile, readManifest } from './corpus';

const FIBONACCI_FILE = 'audio/fibonacci-delta.8svx';
const RESAMPLE_EFFECTS = ['remix', '-', 'rate', '-v', '16574'];
/** The two resamplers roll off differently above 6.5 kHz. */
const PASSBAND_EFFECTS = ['sinc', '-6500'];
const FILES = readManifest('audio/')
  .map(({ file }) => file)
  .filter((file) => file !== FIBONACCI_FILE);

const directory = mkdtempSync(path.join(tmpdir(), 'rowtone-sox-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** Returns the interleaved frames that sox reads from `bytes`, after `effects`. */
function decodeWithSox(bytes, extension, effects = []) {
  const inputPath = path.join(directory, `input${extension}`);
  writeFileSync(inputPath, bytes);
  const output = execFileSync('sox', ['-V1', inputPath, '-t', 'f32', '-', ...effects], {
    maxBuffer: Infinity,
  });
  return new Float32Array(new Uint8Array(output).buffer);
}

function decodeCorpusFileWithSox(file, effects) {
  const bytes = readCorpusFile(file);
  // sox refuses 12 valid bits in a 16-bit container. Declaring all 16 valid changes no frame.
  if (file === 'audio/extensible-stereo.wav') bytes[Buffer.from(bytes).indexOf('fmt ') + 26] = 16;
  return decodeWithSox(bytes, path.extname(file), effects);
}

function importCorpusFile(file) {
  const audio = decodeAudioFile(readCorpusFile(file), MAX_SOURCE_DURATION_SECONDS);
  return completeJob(convertPcmToSample(audio, ''));
}

function expectSameFrames({ channelData }, expected, tolerance) {
  const channelCount = channelData.length;
  const errors = expected.map((level, index) =>
    Math.abs(level - channelData[index % channelCount][Math.floor(index / channelCount)]),
  );
  expect(channelData[0].length * channelCount).toBe(expected.length);
  expect(errors.reduce((maximum, error) => Math.max(maximum, error))).toBeLessThan(tolerance);
}

/** Returns the RMS difference in 8-bit steps. Rounding to 8 bits alone gives 0.29. */
function measureRmsError(actual, expected) {
  const length = Math.min(actual.length, expected.length);
  const errors = expected.subarray(0, length).map((level, index) => (level - actual[index]) * 128);
  return Math.sqrt(errors.reduce((sum, error) => sum + error * error, 0) / length);
}

describe.each(FILES)('%s', (file) => {
  test('decodes to the frames that sox reads', () => {
    // ADPCM decoders round each step differently.
    const tolerance = file.includes('adpcm') ? 0.01 : 1e-6;
    expectSameFrames(
      decodeAudioFile(readCorpusFile(file)),
      decodeCorpusFileWithSox(file),
      tolerance,
    );
  });

  test('imports with the length that sox resamples it to', () => {
    const { length } = decodeCorpusFileWithSox(file, RESAMPLE_EFFECTS);
    const { sample, isTruncated } = importCorpusFile(file);
    expect(sample.data.length).toBe(Math.min(length + (length % 2), 131_070));
    expect(isTruncated).toBe(length > 131_070);
  });

  test('imports with the passband waveform that sox resamples it to', () => {
    const expected = decodeCorpusFileWithSox(file, [...RESAMPLE_EFFECTS, ...PASSBAND_EFFECTS]);
    const channelData = [dequantizeFrames(importCorpusFile(file).sample.data)];
    const importedFile = encodeWav({ sampleRate: 16_574, channelData });
    const actual = decodeWithSox(importedFile, '.wav', PASSBAND_EFFECTS);
    expect(measureRmsError(actual, expected)).toBeLessThan(1);
  });
});

test('the Fibonacci-delta file, which sox cannot read, resembles its uncompressed source', () => {
  const [actual] = decodeAudioFile(readCorpusFile(FIBONACCI_FILE)).channelData;
  const expected = decodeCorpusFileWithSox('audio/pcm8.8svx');
  expect(actual).toHaveLength(expected.length);
  // The codec cannot follow steep slopes. The source's own RMS level is 82.
  expect(measureRmsError(actual, expected)).toBeLessThan(27);
});

test('the loop at frames 4,000-8,000 of an 8 kHz file is kept', () => {
  const { sample } = importCorpusFile('audio/pcm16-smpl-loop.wav');
  expect(sample).toMatchObject({ loopStart: 8286, loopLength: 8290 });
});

test.each([
  ['.wav', '-e float -b 64'],
  ['.wav', '-e a-law'],
  ['.wav', '-e u-law'],
  ['.wav', '-e ms-adpcm -c 2'],
  ['.wav', '-b 24 -c 6'],
  ['.aiff', '-b 24 -c 2'],
  ['.aiff', '-b 32'],
  ['.aifc', '-e float -b 32'],
  ['.8svx', '-c 2'],
  ['.caf', '-b 8'],
  ['.caf', '-b 24 -c 2'],
  ['.caf', '-b 32'],
])(
  'a %s file that sox writes with %s decodes to the frames that sox reads',
  (extension, options) => {
    const filePath = path.join(directory, `tone${extension}`);
    const effects = 'synth 0.2 sine 300 sine 500 vol 0.5'.split(' ');
    execFileSync('sox', ['-V1', '-n', '-r', '22050', ...options.split(' '), filePath, ...effects]);
    const bytes = new Uint8Array(readFileSync(filePath));
    expectSameFrames(decodeAudioFile(bytes), decodeWithSox(bytes, extension), 1e-6);
  },
);

test('sox reads the WAV file that the app writes', () => {
  const channelData = [300, 500].map((frequencyHz) => createTone({ frequencyHz }));
  const audio = { sampleRate: 16_574, channelData, loop: { start: 10, end: 100 } };
  expectSameFrames(audio, decodeWithSox(encodeWav(audio), '.wav'), 1 / 32_768);
});
