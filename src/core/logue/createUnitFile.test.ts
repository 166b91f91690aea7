import { strFromU8, unzipSync } from 'fflate';

import { createUnitFile } from './createUnitFile';
import { MAX_OSCILLATOR_FRAME_COUNT } from './OscillatorSample';

function unzipUnit({ name = 'Kick', model = 'nutekt-digital', frameCount = 100 } = {}) {
  const sample = { frames: new Int8Array(frameCount), loopLength: 0, sampleRate: 16_574 };
  const entries = unzipSync(createUnitFile(sample, name, model));
  const [, manifest, payload] = Object.values(entries);
  return { paths: Object.keys(entries), header: JSON.parse(strFromU8(manifest)).header, payload };
}

test('a unit has a directory entry, a manifest and a payload', () => {
  expect(unzipUnit().paths).toEqual([
    'osc_Kick/',
    'osc_Kick/manifest.json',
    'osc_Kick/payload.bin',
  ]);
});

test.each([
  ['prologue', 1],
  ['minilogue-xd', 2],
  ['nutekt-digital', 3],
])('the manifest and the payload name the platform %s', (model, platformByte) => {
  const { header, payload } = unzipUnit({ model });
  expect([header.platform, payload[8]]).toEqual([model, platformByte]);
});

test.each([
  ['Flûte à bec ténor', 'Flute a bec t'],
  ['  ', 'Sample'],
  ['say "hi"', 'say "hi"'],
])('the sample name %j is displayed as %j', (name, expected) => {
  expect(unzipUnit({ name }).header.name).toBe(expected);
});

test('a name with path separators stays inside one directory', () => {
  expect(unzipUnit({ name: '../a/b' }).paths[0]).toBe('osc____a_b/');
});

test('a sample at the capacity fills exactly 32 KiB', () => {
  expect(unzipUnit({ frameCount: MAX_OSCILLATOR_FRAME_COUNT }).payload).toHaveLength(32_768);
});

test.each([0, MAX_OSCILLATOR_FRAME_COUNT + 1])('a sample of %i frames is refused', (frameCount) => {
  expect(() => unzipUnit({ frameCount })).toThrow('frames.length must be in');
});
