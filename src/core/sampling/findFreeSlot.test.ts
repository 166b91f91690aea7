import { buildModule, buildSample } from '../../../test/support/buildModule';
import { EMPTY_SAMPLE } from '../mod-format/Module';
import { findFreeSlot } from './findFreeSlot';

test('a free slot has no data, no name and no cell that uses it', () => {
  const samples = [buildSample(), { ...EMPTY_SAMPLE, name: 'Greetings to all' }];
  expect(findFreeSlot(buildModule({ samples, patterns: [{ 0: 'C-3 03' }] }))).toBe(4);
});

test('a module with 31 samples has no free slot', () => {
  expect(findFreeSlot(buildModule({ samples: new Array(31).fill(buildSample()) }))).toBeUndefined();
});
