import { buildModule, buildSample } from '../../../test/support/buildModule';
import { decodeLatin1 } from '../common/latin1';
import { createRange } from '../common/numbers';
import { PATTERNS_OFFSET, TAG_OFFSET } from './fileLayout';
import { createEmptyModule } from './Module';
import { parseModule } from './parseModule';
import { serializeModule } from './serializeModule';

function reloadModule(module) {
  return parseModule(serializeModule(module));
}

test.each([
  [4, 2108],
  [6, 2620],
  [8, 3132],
])('an empty %i-channel module has %i bytes', (channelCount, byteCount) => {
  expect(serializeModule(createEmptyModule(channelCount))).toHaveLength(byteCount);
});

test.each([
  [4, 64, 'M.K.'],
  [4, 65, 'M!K!'],
  [6, 1, '6CHN'],
  [8, 65, '8CHN'],
])('%i channels and %i patterns write the tag %s', (channelCount, patternCount, tag) => {
  const patterns = createRange(patternCount).map(() => ({}));
  const bytes = serializeModule(buildModule({ channelCount, patterns }));
  expect(decodeLatin1(bytes.subarray(TAG_OFFSET, PATTERNS_OFFSET))).toBe(tag);
});

test('keeps trailing bytes after an edit', () => {
  const original = Uint8Array.of(...serializeModule(buildModule()), 1, 2, 3);
  const bytes = serializeModule({ ...parseModule(original), orders: [0, 0] });
  expect(Array.from(bytes.slice(-3))).toEqual([1, 2, 3]);
});

test('keeps the last pattern after its position is deleted', () => {
  const module = reloadModule(buildModule({ patterns: [{}, { 0: 'C-3 01' }] }));
  expect(reloadModule({ ...module, orders: [0] }).patterns).toEqual(module.patterns);
});

describe('with 128 positions and an unused last pattern', () => {
  const orders = new Array(128).fill(0);
  const module = buildModule({ patterns: [{ 0: 'C-1' }, { 0: 'D-1' }], orders });

  test('the positions play the same notes', () => {
    const reloaded = reloadModule(module);
    expect(reloaded.patterns[reloaded.orders[127]]).toEqual(module.patterns[0]);
  });

  test('the unused pattern is kept', () => {
    expect(reloadModule(module).patterns).toContainEqual(module.patterns[1]);
  });
});

test('zeroes the first word of a new one-shot sample', () => {
  const { data } = reloadModule(buildModule({ samples: [buildSample()] })).samples[0];
  expect(Array.from(data.subarray(0, 3))).toEqual([0, 0, 100]);
});

test('keeps a looped 16-byte sample unchanged', () => {
  const sample = buildSample({ data: new Int8Array(16).fill(-7), loopLength: 16, finetune: -3 });
  expect(reloadModule(buildModule({ samples: [sample] })).samples[0]).toMatchObject(sample);
});

test.each([
  ['Café', 'Café'],
  ['Cafe\u0301', 'Café'],
  ['Don’t stop', "Don't stop"],
  ['Hit 🎵', 'Hit ?'],
  ['A name of more than twenty bytes', 'A name of more than'],
])('saves the name %j as %j', (name, expectedName) => {
  expect(reloadModule(buildModule({ name })).name).toBe(expectedName);
});
