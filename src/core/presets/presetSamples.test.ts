import { findSampleViolation } from '../../../test/support/findSampleViolation';
import { createEmptyModule } from '../mod-format/Module';
import { BASE_SAMPLE_RATE } from '../mod-format/notes';
import { addPresetSamples, PRESET_SAMPLES } from './presetSamples';

const MIDDLE_C_HZ = 440 * 2 ** (-9 / 12);
const ROOT_HZ_BY_CATEGORY = { Basses: MIDDLE_C_HZ / 2, Pads: MIDDLE_C_HZ, Leads: MIDDLE_C_HZ * 2 };

function measureMagnitude(data, frequencyHz) {
  const phaseStep = (2 * Math.PI * frequencyHz) / BASE_SAMPLE_RATE;
  const correlate = (getWave) =>
    data.reduce((sum, level, index) => sum + level * getWave(index * phaseStep), 0);
  return Math.hypot(correlate(Math.sin), correlate(Math.cos));
}

test('New offers drums first, then basses, a pad and a lead', () => {
  const names = addPresetSamples(createEmptyModule(4)).samples.map(({ name }) => name);
  expect(names.filter(Boolean).join(', ')).toBe(
    'Kick, Snare, Closed hat, Clap, Rubber bass, Saw bass, Choir pad, Pulse lead',
  );
});

test.each(PRESET_SAMPLES)('$name is a valid sample', ({ getSample }) => {
  expect(findSampleViolation(getSample())).toBeFalsy();
});

test.each(PRESET_SAMPLES.filter(({ category }) => category !== 'Drums'))(
  '$name is nearer to C than to 10 cents on either side',
  ({ category, getSample }) => {
    const [flat, inTune, sharp] = [-10, 0, 10].map((cents) =>
      measureMagnitude(getSample().data, ROOT_HZ_BY_CATEGORY[category] * 2 ** (cents / 1200)),
    );
    expect(inTune).toBeGreaterThan(Math.max(flat, sharp));
  },
);

test.each(PRESET_SAMPLES.filter(({ getSample }) => getSample().loopLength > 0))(
  'the seam of $name bends no more than the rest of its loop',
  ({ getSample }) => {
    const loop = Array.from(getSample().data.subarray(getSample().loopStart));
    const [seamCurvature, ...otherCurvatures] = loop.map((level, index) =>
      Math.abs(level - 2 * loop.at(index - 1) + loop.at(index - 2)),
    );
    expect(seamCurvature).toBeLessThanOrEqual(Math.max(...otherCurvatures.slice(1)));
  },
);
