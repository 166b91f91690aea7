import { buildPattern } from '../../../test/support/buildModule';
import { getNoteDensities } from './noteDensity';

test('gives the share of rows with a note, per channel and segment', () => {
  const pattern = buildPattern({ 0: 'C-3 | --- -- C40', 1: 'C-3', 63: '| C-3' });
  expect(getNoteDensities(pattern, 2).slice(0, 2)).toEqual([
    [2 / 32, 0],
    [0, 1 / 32],
  ]);
});
