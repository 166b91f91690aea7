import { buildModule } from '../../../test/support/buildModule';
import { getInitialTempo } from './tempo';

test('defaults to speed 6 and 125 BPM', () => {
  expect(getInitialTempo(buildModule())).toEqual({ speed: 6, bpm: 125 });
});

test('reads the rightmost Fxx effects in row 0 of the first position', () => {
  const patterns = [{}, { 0: '--- -- F03 | --- -- F8C | --- -- F04' }];
  expect(getInitialTempo(buildModule({ patterns, orders: [1, 0] }))).toEqual({
    speed: 4,
    bpm: 140,
  });
});
