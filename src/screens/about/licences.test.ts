import { dependencies } from '../../../package.json';
import { LICENCES } from './licences';

test('every runtime dependency has a licence entry', () => {
  const uncoveredPackages = Object.keys(dependencies).filter(
    (name) => !LICENCES.some(({ packagePattern }) => packagePattern.test(name)),
  );
  expect(uncoveredPackages).toEqual([]);
});
