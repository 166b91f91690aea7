// Damages valid files at random. ROWTONE_FUZZ_CASES sets the number of cases per reader.

import fc from 'fast-check';

import { completeJob } from '../../src/core/common/Job';
import { ModuleFormatError } from '../../src/core/mod-format/ModuleFormatError';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { AudioFileError } from '../../src/core/sampling/audio-files/AudioFileError';
import { convertPcmToSample } from '../../src/core/sampling/convertPcmToSample';
import { decodeAudioFile } from '../../src/core/sampling/decodeAudioFile';
import { build8svx, buildAiff, buildCaf, buildChunk, buildWav } from '../support/audioFiles';
import { buildModule, buildSample } from '../support/buildModule';
import { findSampleViolation } from '../support/findSampleViolation';

const CASE_COUNT = Number(process.env.ROWTONE_FUZZ_CASES ?? 1000);

const MODULE_FILES = [4, 6, 8].map((channelCount) =>
  serializeModule(
    buildModule({
      channelCount,
      patterns: [{ 0: 'C-3 01 C40' }, { 63: 'B-3 02 F06' }],
      samples: [buildSample(), buildSample({ loopStart: 8, loopLength: 16 })],
    }),
  ),
);

const data = Array.from({ length: 96 }, (_, index) => index * 5);
const AUDIO_FILES = [
  buildWav({ loop: [8, 63], chunkBeforeData: buildChunk('LE', 'note', '7 bytes') }),
  buildWav({ data, bitDepth: 8, sampleRate: 8000 }),
  buildWav({ data, bitDepth: 24, channelCount: 2 }),
  buildWav({ data, formatTag: 0x02, bitDepth: 4, channelCount: 2, blockSize: 32 }),
  buildWav({ data, formatTag: 0x03, bitDepth: 32 }),
  buildWav({ data, formatTag: 0x07, bitDepth: 8 }),
  buildWav({ data, formatTag: 0x11, bitDepth: 4, blockSize: 32 }),
  buildAiff({ data, loop: [2, 90] }),
  buildAiff({ data, bitDepth: 16, compression: 'sowt' }),
  buildAiff({ data, bitDepth: 64, compression: 'fl64' }),
  build8svx({ data, oneShotLength: 8, repeatLength: 24, octaveCount: 2 }),
  build8svx({ data, compression: 1, channelMask: 6 }),
  buildCaf({ data }),
  buildCaf({ data, flags: 3, bitDepth: 32 }),
];

/** `fieldOffsets` selects the bytes that decide the file's layout, which half of the changes hit. */
function createDamagedFiles(files, fieldOffsets) {
  const byteValues = fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 2, 0x7f, 0x80, 0xfe, 0xff));
  const mutations = fc.record({
    kind: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'overwrite', 'insert', 'truncate'),
    offset: fc.oneof(fieldOffsets, fc.nat(6000)),
    values: fc.array(byteValues, { minLength: 1, maxLength: 4 }),
  });
  return fc
    .tuple(fc.constantFrom(...files), fc.array(mutations, { minLength: 1, maxLength: 4 }))
    .map(([file, sequence]) => sequence.reduce(applyMutation, file));
}

function applyMutation(bytes, { kind, offset, values }) {
  const start = offset % (bytes.length + 1);
  if (kind === 'truncate') return bytes.slice(0, start);
  const rest = bytes.subarray(kind === 'insert' ? start : start + values.length);
  return new Uint8Array(Buffer.concat([bytes.subarray(0, start), Buffer.from(values), rest]));
}

/** Returns how many files `readFile` accepted. Any error but an `errorClass` fails the test. */
function fuzzReader({ files, readFile, errorClass, checkResult }) {
  let acceptedCount = 0;
  const property = fc.property(files, (bytes) => {
    let result;
    try {
      result = readFile(bytes);
    } catch (error) {
      if (error instanceof errorClass) return;
      throw error;
    }
    acceptedCount++;
    checkResult(result, bytes);
  });
  fc.assert(property, { seed: 1, numRuns: CASE_COUNT });
  return acceptedCount;
}

function checkModule(module) {
  const { orders, patterns, samples } = module;
  expect(Math.max(...orders)).toBeLessThan(patterns.length);
  expect(samples.map(findSampleViolation).find(Boolean)).toBeUndefined();
  expect(parseModule(serializeModule(module)).patterns).toHaveLength(patterns.length);
}

function checkAudio(audio, bytes) {
  const { channelData } = audio;
  // No codec packs more than two frames into a byte, so a larger result trusted a size field.
  expect(channelData.length * channelData[0].length).toBeLessThanOrEqual(bytes.length * 2);
  expect(channelData.every((frames) => frames.every((level) => Math.abs(level) <= 1))).toBe(true);
  expect(findSampleViolation(completeJob(convertPcmToSample(audio, '')).sample)).toBeNull();
}

test('parseModule gives a valid module or a ModuleFormatError', () => {
  const acceptedCount = fuzzReader({
    files: createDamagedFiles(
      MODULE_FILES,
      fc.oneof(fc.nat(80), fc.integer({ min: 948, max: 1084 })),
    ),
    readFile: parseModule,
    errorClass: ModuleFormatError,
    checkResult: checkModule,
  });
  expect(acceptedCount).toBeGreaterThan(CASE_COUNT / 10);
});

test('decodeAudioFile gives valid audio or an AudioFileError', () => {
  const acceptedCount = fuzzReader({
    files: createDamagedFiles(AUDIO_FILES, fc.integer({ min: 12, max: 60 })),
    readFile: decodeAudioFile,
    errorClass: AudioFileError,
    checkResult: checkAudio,
  });
  expect(acceptedCount).toBeGreaterThan(CASE_COUNT / 10);
});
