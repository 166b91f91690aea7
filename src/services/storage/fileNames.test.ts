import fastCheck from 'fast-check';

import { createSafeFileName, findUnusedName } from './fileNames';
import { createModuleId } from './storageLayout';

test.each([
  ['../../etc/passwd', 'etc passwd.mod'],
  ['..', 'Untitled.mod'],
  ['a\\b:c\r\nd\0', 'a b c d.mod'],
  ['Cafe\u0301 🎵', 'Café 🎵.mod'],
  ['half an emoji \ud83c', 'half an emoji.mod'],
  ['aux', 'aux_.mod'],
  ['🎵'.repeat(100), `${'🎵'.repeat(16)}.mod`],
])('the text %j becomes the file name %j', (text, expectedName) => {
  expect(createSafeFileName(text, 'mod')).toBe(expectedName);
});

test('an unused name differs in more than case and normalization', () => {
  expect(findUnusedName(['CAFÉ', 'cafe\u0301 2'], (suffix) => `Café${suffix}`)).toBe('Café 3');
});

test('a module id is one short ASCII path segment for any file name', () => {
  const fileNames = fastCheck.string({ unit: 'binary', maxLength: 200, size: 'max' });
  const property = fastCheck.property(fileNames, (fileName) => {
    expect(createModuleId(fileName)).toMatch(/^\w[\w=.!~'()-]{1,220}$/);
  });
  fastCheck.assert(property, { seed: 1 });
});
