import { LevelMeter } from './LevelMeter';

function measureLevel(meter, level, durationMs) {
  const channelData = [new Float32Array(durationMs), new Float32Array(durationMs).fill(level)];
  return meter.measureBlock({ sampleRate: 1000, channelData });
}

test('a reading is the largest magnitude on any channel', () => {
  expect(measureLevel(new LevelMeter(), -0.5, 100)).toEqual({ peakLevel: 0.5, isClipping: false });
});

test('a peak between two readings appears in the next one', () => {
  const meter = new LevelMeter();
  measureLevel(meter, 0, 10);
  expect(measureLevel(meter, 0.5, 10)).toBeNull();
  expect(measureLevel(meter, 0, 50).peakLevel).toBe(0.5);
});

test('the clip warning lasts 1.5 s', () => {
  const meter = new LevelMeter();
  measureLevel(meter, 1, 100);
  expect(measureLevel(meter, 0, 1400).isClipping).toBe(true);
  expect(measureLevel(meter, 0, 200).isClipping).toBe(false);
});
