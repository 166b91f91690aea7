import { buildModule, buildSample } from '../../../test/support/buildModule';
import { encodeLatin1 } from '../common/latin1';
import { createRange } from '../common/numbers';
import { ORDER_TABLE_OFFSET, PATTERNS_OFFSET, SONG_LENGTH_OFFSET, TAG_OFFSET } from './fileLayout';
import { formatCell } from './formatCell';
import { parseModule } from './parseModule';
import { serializeModule } from './serializeModule';

const FINETUNE_OFFSET = 44;
const VOLUME_OFFSET = 45;
const LOOP_OFFSET = 46;
const SAMPLE_DATA_OFFSET = 2108;

/** Returns a file with one 32-byte sample, with `patch` written at `offset`. */
function createFile(offset = 0, patch = [], options = {}) {
  const bytes = serializeModule(buildModule({ samples: [buildSample()], ...options }));
  bytes.set(typeof patch === 'string' ? encodeLatin1(patch) : patch, offset);
  return bytes;
}

function expectErrorCode(bytes, code) {
  expect(() => parseModule(bytes)).toThrow(expect.objectContaining({ code }));
}

test('decodes the four bytes of a cell', () => {
  const module = parseModule(createFile(PATTERNS_OFFSET, [0x10, 0xd6, 0xfc, 0x40]));
  expect(formatCell(module.patterns[0][0][0])).toBe('C-3 31 C40');
});

test.each([
  ['FLT4', 4],
  ['N.T.', 4],
  ['CD61', 6],
  ['OCTA', 8],
])('tag %s gives %i channels', (tag, channelCount) => {
  const module = parseModule(createFile(TAG_OFFSET, tag, { channelCount }));
  expect(module.channelCount).toBe(channelCount);
});

test('a title that starts like another format does not prevent loading', () => {
  expect(parseModule(createFile(0, 'PP20 blues')).name).toBe('PP20 blues');
});

test('zero-fills truncated sample data', () => {
  const { data } = parseModule(createFile().slice(0, -2)).samples[0];
  expect(Array.from(data.subarray(29))).toEqual([-100, 0, 0]);
});

test('counts a pattern that only an unused order entry names', () => {
  const module = parseModule(createFile(0, [], { patterns: [{}, {}], orders: [0] }));
  expect(module.patterns).toHaveLength(2);
});

describe.each([
  ['a volume above 64', VOLUME_OFFSET, [200], { volume: 64 }],
  ['finetune high bits', FINETUNE_OFFSET, [0xf9], { finetune: -7 }],
  ['loop length 0', LOOP_OFFSET, [0, 0, 0, 0], { loopLength: 0 }],
  ['a 1-word loop with a start', LOOP_OFFSET, [0, 3, 0, 1], { loopStart: 0, loopLength: 0 }],
  ['a loop past the end', LOOP_OFFSET, [0, 4, 0, 13], { loopStart: 8, loopLength: 24 }],
  ['a loop start in bytes', LOOP_OFFSET, [0, 16, 0, 8], { loopStart: 16, loopLength: 16 }],
  ['a small loop start in bytes', LOOP_OFFSET, [0, 4, 0, 14], { loopStart: 4, loopLength: 28 }],
  ['a loop start past the end', LOOP_OFFSET, [0, 99, 0, 8], { loopLength: 0 }],
  ['text after a NUL', 20, 'Bass\0old', { name: 'Bass' }],
  ['garbage order entries', ORDER_TABLE_OFFSET + 5, [77, 255], { name: 'Square' }],
])('a file with %s', (_, offset, patch, expectedSample) => {
  test('gives a valid sample', () => {
    expect(parseModule(createFile(offset, patch)).samples[0]).toMatchObject(expectedSample);
  });

  test('saves byte-identically', () => {
    const bytes = createFile(offset, patch);
    expect(serializeModule(parseModule(bytes))).toEqual(bytes);
  });
});

describe('rejects', () => {
  test.each([
    ['FLT8', 'unsupported-variant'],
    ['12CH', 'unsupported-channel-count'],
    ['2CHN', 'unsupported-channel-count'],
    ['ABCD', 'unknown-tag'],
  ])('tag %s as %s', (tag, code) => {
    expectErrorCode(createFile(TAG_OFFSET, tag), code);
  });

  test.each([
    ['', 'truncated-header'],
    ['PK\x03\x04', 'compressed-file'],
    ['\x00\x05\x16\x07', 'apple-double'],
    ['Extended Module: song', 'other-tracker-format'],
  ])('the content %j as %s', (content, code) => {
    expectErrorCode(encodeLatin1(content), code);
  });

  test('a file that ends inside the patterns', () => {
    expectErrorCode(createFile().slice(0, 2000), 'truncated-patterns');
  });

  test('song length 0', () => {
    expectErrorCode(createFile(SONG_LENGTH_OFFSET, [0]), 'invalid-song-length');
  });

  test('101 patterns', () => {
    const patterns = createRange(101).map(() => ({}));
    expectErrorCode(createFile(0, [], { patterns }), 'too-many-patterns');
  });

  test('ADPCM samples', () => {
    expectErrorCode(createFile(SAMPLE_DATA_OFFSET, 'ADPCM'), 'compressed-samples');
  });

  test("a Mod's Grave file", () => {
    const bytes = createFile(TAG_OFFSET, 'M.K.', { channelCount: 8 });
    bytes[SONG_LENGTH_OFFSET + 1] = 0;
    expectErrorCode(bytes, 'unsupported-variant');
  });
});
