import { computePeaks } from './computePeaks';

const data = Int8Array.of(1, -9, 3, 4, 8, 5);

test('each column has the extremes of its frames', () => {
  expect(computePeaks(data, 2)).toEqual({
    minima: Float32Array.of(-9, 4),
    maxima: Float32Array.of(3, 8),
  });
});

test('columns narrower than a frame repeat that frame', () => {
  expect(computePeaks(data, 4, { start: 4, end: 6 }).maxima).toEqual(Float32Array.of(8, 8, 5, 5));
});

test('empty data gives silent columns', () => {
  expect(computePeaks(new Int8Array(0), 2).maxima).toEqual(Float32Array.of(0, 0));
});
