import { completeJob } from '../../core/common/Job';
import { createRange } from '../../core/common/numbers';
import { sortFiles } from './sortFiles';

function sortPaths(paths) {
  const files = paths.map((path) => ({ path, type: path.includes('.') ? 'sid' : 'directory' }));
  return completeJob(sortFiles(files)).map(({ path }) => path);
}

test('directories come first, and letter case is ignored', () => {
  expect(sortPaths(['/B.sid', '/z', '/a.sid'])).toEqual(['/z', '/a.sid', '/B.sid']);
});

test('numbers sort by value', () => {
  expect(sortPaths(['/disk10.d64', '/disk2.d64'])).toEqual(['/disk2.d64', '/disk10.d64']);
});

test('a listing that takes several steps is sorted and keeps equal names', () => {
  const paths = createRange(5000).map((index) => `/${(index * 7919) % 2500}.sid`);
  expect(sortPaths(paths)).toEqual(createRange(5000).map((index) => `/${index >> 1}.sid`));
});
