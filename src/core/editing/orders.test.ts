import { buildModule } from '../../../test/support/buildModule';
import { formatPattern } from '../../../test/support/patternText';
import { RESTART_BYTE_OFFSET } from '../mod-format/fileLayout';
import { parseModule } from '../mod-format/parseModule';
import { serializeModule } from '../mod-format/serializeModule';
import { compactPatterns, insertPosition, removePosition, reorderPosition } from './orders';

describe('a Bxx jump', () => {
  const buildSong = (jump) => buildModule({ patterns: [{}, {}, {}, { 63: `--- -- ${jump}` }] });
  const getTargetPattern = ({ orders, patterns }) => orders[patterns[3][63][0].parameter];

  test.each([
    ['an insertion before it', (module) => insertPosition(module, 1, 0)],
    ['an insertion at it', (module) => insertPosition(module, 2, 0)],
    ['an insertion after it', (module) => insertPosition(module, 3, 0)],
    ['a deletion before it', (module) => removePosition(module, 0)],
    ['a move of the target', (module) => reorderPosition(module, 2, 0)],
    ['a move across the target', (module) => reorderPosition(module, 0, 3)],
  ])('keeps its target after %s', (_, editOrders) => {
    expect(getTargetPattern(editOrders(buildSong('B02')))).toBe(2);
  });

  test('goes to the next position when its target is deleted', () => {
    expect(getTargetPattern(removePosition(buildSong('B01'), 1))).toBe(2);
  });

  test('past the end still restarts the song after a position is added', () => {
    expect(getTargetPattern(insertPosition(buildSong('B04'), 4, 1))).toBe(0);
  });
});

test('the restart position of a NoiseTracker module follows an insertion', () => {
  const bytes = serializeModule(buildModule({ patterns: [{}, {}, {}] }));
  bytes[RESTART_BYTE_OFFSET] = 2;
  expect(serializeModule(insertPosition(parseModule(bytes), 1, 0))[RESTART_BYTE_OFFSET]).toBe(3);
});

test('a pattern in no position survives saving', () => {
  const module = removePosition(buildModule({ patterns: [{}, { 5: 'C-3 01' }] }), 1);
  expect(formatPattern(parseModule(serializeModule(module)).patterns[1])).toEqual({ 5: 'C-3 01' });
});

test('removing unused patterns renumbers the order list', () => {
  const module = buildModule({ patterns: [{}, { 0: 'C-1' }, {}, { 0: 'C-3' }], orders: [3, 1, 3] });
  const { orders, patterns } = compactPatterns(module);
  expect(orders).toEqual([1, 0, 1]);
  expect(patterns.map(formatPattern)).toEqual([{ 0: 'C-1' }, { 0: 'C-3' }]);
});
