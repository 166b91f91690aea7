import { buildModule } from '../../../test/support/buildModule';
import { ROW_COUNT } from '../mod-format/Module';
import { advanceRow, createSongFlow } from './SongFlow';
import { getSongTiming, MAX_DURATION_SECONDS } from './songTiming';

const ROW_SECONDS = 0.12;

function getDuration(patterns, options) {
  return getSongTiming(buildModule({ patterns, ...options })).durationSeconds;
}

// prettier-ignore
test.each([
  ['each position plays 64 rows', [{}, {}], 128],
  ['Fxx below 20 sets the speed at once', [{ 0: '--- -- F03' }], 32],
  ['the rightmost speed wins', [{ 0: '--- -- F0C | --- -- F03' }], 32],
  ['F00 ends the song after its row', [{ 3: '--- -- F00' }, {}], 4],
  ['Dxy is decimal', [{ 0: '--- -- D16' }, {}], 1 + 48],
  ['Dxy above 63 goes to row 0', [{ 0: '--- -- D64' }, {}], 1 + 64],
  ['two breaks advance one position', [{ 0: '--- -- D00 | --- -- D00' }, {}, {}], 1 + 128],
  ['Dxy combines with a Bxx to its left', [{ 0: '--- -- B02 | --- -- D60' }, {}, {}], 1 + 4],
  ['Bxx discards the row of a Dxy to its left', [{ 0: '--- -- D60 | --- -- B02' }, {}, {}], 1 + 64],
  ['Bxx past the order list goes to position 0', [{ 3: '--- -- B7F' }, {}], 4],
  ['a jump back to a played row ends the song', [{}, { 9: '--- -- B00' }], 64 + 10],
  ['a jump back to a new row does not', [{ 0: '--- -- D00' }, { 0: '--- -- B00 | --- -- D60' }], 2 + 4],
  ['nor does a break from the last position to a new row', [{ 0: '--- -- D60' }], 1 + 4],
  ['E6x repeats from E60', [{ 2: '--- -- E60', 5: '--- -- E62' }], 64 + 2 * 4],
  ['each channel has its own loop', [{ 0: '--- -- E61', 1: '| --- -- E61' }], 2 * 3 + 62],
  ['the E60 mark survives a pattern change', [{ 8: '--- -- E60' }, { 9: '--- -- E61' }], 128 + 2],
  ['EEx repeats its row', [{ 0: '--- -- EE3' }], 64 + 3],
  ['EEx skips the target row of a break', [{ 0: '--- -- EE1 | --- -- D00' }, {}], 2 + 63],
])('%s', (_title, patterns, expectedRowCount) => {
  expect(getDuration(patterns)).toBeCloseTo(expectedRowCount * ROW_SECONDS, 6);
});

test.each([
  { tag: 'FLT4', restartByte: 0 },
  { tag: 'M.K.', restartByte: 120 },
])('a file with tag $tag and restart byte $restartByte ignores F00', (source) => {
  const module = { ...buildModule({ patterns: [{ 0: '--- -- F00' }] }), source };
  expect(getSongTiming(module).durationSeconds).toBeCloseTo(64 * ROW_SECONDS, 6);
});

test('ProTracker changes the BPM one tick late', () => {
  expect(getDuration([{ 0: '--- -- FFA' }])).toBeCloseTo(0.02 + 383 * 0.01, 6);
});

test('FastTracker changes the BPM at once', () => {
  expect(getDuration([{ 0: '--- -- FFA' }], { channelCount: 6 })).toBeCloseTo(384 * 0.01, 6);
});

describe('a song that F20 would stretch beyond 8 minutes', () => {
  const orders = [0, ...new Array(20).fill(1)];

  test('takes F20 as a speed', () => {
    const patterns = [{ 0: '--- -- F20', 1: '--- -- F06' }, {}];
    expect(getDuration(patterns, { orders })).toBeCloseTo(0.64 + (21 * 64 - 1) * ROW_SECONDS, 6);
  });

  test('keeps F20 as a BPM when a row sets both', () => {
    expect(getDuration([{ 0: '--- -- F20 | --- -- F06' }, {}], { orders })).toBeGreaterThan(600);
  });
});

test('nested loops end at the duration limit', () => {
  const rows = ['--- -- E6F', '| --- -- E6F', '|| --- -- E6F', '||| --- -- E6F'];
  expect(getDuration([rows])).toBe(MAX_DURATION_SECONDS);
});

test('a position that is never reached has no start time', () => {
  const module = buildModule({ patterns: [{ 0: '--- -- B02' }, {}, {}] });
  expect(getSongTiming(module).positionStartSeconds).toEqual([
    0,
    null,
    expect.closeTo(ROW_SECONDS),
  ]);
});

test.each([
  [1, 1],
  [127, 0],
])('restart byte %i continues at position %i', (restartByte, expectedPosition) => {
  const module = { ...buildModule({ patterns: [{}, {}] }), source: { restartByte } };
  const flow = { ...createSongFlow(false), position: 1, rowIndex: ROW_COUNT - 1 };
  advanceRow(flow, module);
  expect(flow.position).toBe(expectedPosition);
});
