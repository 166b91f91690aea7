import { encodeStereoSamples } from './audioBuffer';

test.each([
  [1, 32_767],
  [-1, -32_768],
  [-1.5, -32_768],
  [100.6 / 32_768, 101],
  [-100.6 / 32_768, -101],
  [-0.4 / 32_768, 0],
])('the sample %p is sent as %p', (sample, expectedValue) => {
  const bytes = encodeStereoSamples(Float32Array.of(sample), Float32Array.of(0));
  expect(Buffer.from(bytes).readInt16BE(0)).toBe(expectedValue);
});
