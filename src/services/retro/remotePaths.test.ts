import fc from 'fast-check';

import { createRemoteName, getExtension, getPathPrefixes, isValidRemoteName } from './remotePaths';

test.each([
  ['side one.D64', 'side one.D64'],
  ['Café Zürich.mod', 'Cafe Zurich.mod'],
  ['../AC/DC?.sid', '.._AC_DC_.sid'],
  ['a\r\nDELE b.prg', 'a_DELE b.prg'],
  ['..', '_'],
  [`${'x'.repeat(100)}.d64`, `${'x'.repeat(59)}.d64`],
])('%j is uploaded as %j', (name, expectedName) => {
  expect(createRemoteName(name)).toBe(expectedName);
});

test('every created name is valid', () => {
  const name = fc.oneof(fc.string({ maxLength: 90, size: 'max' }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(name, (text) => isValidRemoteName(createRemoteName(text))),
    { seed: 1, numRuns: 500 },
  );
});

test("a dot in a directory's name starts no extension", () => {
  expect(getExtension('/USB0/side.d64/readme')).toBe('');
});

test('path prefixes run from the root to the path', () => {
  expect(getPathPrefixes('/SD/demos')).toEqual(['/', '/SD', '/SD/demos']);
});
