import { addTap, getTappedBpm } from './tapTempo';

const getBpmOfTaps = (...timesMs) => getTappedBpm(timesMs.reduce(addTap, []));

test('one tap gives no tempo', () => {
  expect(getBpmOfTaps(1000)).toBeNull();
});

test('uneven taps give their mean rate', () => {
  expect(getBpmOfTaps(0, 520, 990, 1500)).toBe(120);
});

test('a pause starts a new series', () => {
  expect(getBpmOfTaps(0, 500, 5000, 5600)).toBe(100);
});

test('the result is limited to the BPM range of the format', () => {
  expect(getBpmOfTaps(0, 100)).toBe(255);
});
