import { buildModule } from '../../../test/support/buildModule';
import { createCover } from './createCover';

function getTileRows(patterns) {
  return createCover(buildModule({ patterns })).levels.match(/..../g);
}

test('a note lights the tile of its bar and pitch class', () => {
  const tileRows = getTileRows([{ 0: 'C-2 01', 63: 'B-3 01' }]);
  expect(tileRows).toEqual(['0003', '0000', '0000', '0000', '0000', '3000']);
});

test('a pattern without notes is skipped', () => {
  expect(getTileRows([{ 0: 'C-2 01' }, {}, {}]).at(-1)).toBe('3000');
});

test('a module without notes has no lit tile', () => {
  expect(getTileRows([{}])).toEqual(new Array(6).fill('0000'));
});
