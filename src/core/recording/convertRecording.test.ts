import { createTone } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { getPeakLevel } from '../sampling/quantization';
import { convertRecording } from './convertRecording';

function convertTone(frequencyHz, amplitude) {
  const sampleRate = 48_000;
  const frames = createTone({
    frequencyHz,
    sampleRate,
    durationSeconds: 0.2,
    harmonics: [amplitude],
  });
  return completeJob(convertRecording({ sampleRate, channelData: [frames] }, amplitude, 'Tone'));
}

test('a quiet recording uses all 8 bits', () => {
  expect(getPeakLevel(convertTone(440, 0.05).data)).toBe(127);
});

test('the gain is limited to 30 dB', () => {
  expect(getPeakLevel(convertTone(440, 1 / 256).data)).toBe(16);
});

test('a tone above the Nyquist frequency leaves no alias', () => {
  expect(getPeakLevel(convertTone(10_000, 0.5).data.subarray(100, -100))).toBe(0);
});

test('a recording below -60 dB is silent', () => {
  expect(convertTone(440, 0.0005)).toBeNull();
});
