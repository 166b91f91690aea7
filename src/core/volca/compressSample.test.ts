import { generateWaveform } from '../../../test/support/syroWaveforms';
import { completeJob } from '../common/Job';
import { compressSample } from './compressSample';

test('a smooth sample shrinks to less than half', () => {
  const { bytes } = completeJob(compressSample(generateWaveform('triangle', 4096)));
  expect(bytes.length).toBeLessThan(2048);
});

test('a sample with an incompressible chunk is sent at 16 bits', () => {
  const { bitDepth } = completeJob(compressSample(generateWaveform('alternating', 4096)));
  expect(bitDepth).toBe(16);
});

test('progress never decreases, also across the second attempt at 16 bits', () => {
  const progressValues = [...compressSample(generateWaveform('alternating', 4096))];
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
});
