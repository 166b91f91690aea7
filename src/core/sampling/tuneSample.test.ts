import { buildSample } from '../../../test/support/buildModule';
import { createNoise, createTone, measureFrequency } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { createRange } from '../common/numbers';
import { makeInstrument } from './makeInstrument';
import { getPeakLevel, normalizeFrames } from './quantization';
import { tuneSample } from './tuneSample';

const HARMONICS_BY_TIMBRE = {
  sine: [1],
  sawtooth: createRange(40).map((index) => 1 / (index + 1)),
  'flat spectrum': new Array(12).fill(1),
  'weak fundamental': [0.2, 0.3, 1, 0.3],
  'missing fundamental': [0, 1, 1, 1],
};
const FREQUENCIES_HZ = [80, 97, 123, 185, 247, 329.6, 440, 611, 785, 947, 1000];

function getDistanceFromC(frequencyHz) {
  const octaves = Math.log2(frequencyHz / 261.6256);
  return Math.abs(octaves - Math.round(octaves)) * 1200;
}

function buildToneSample(options, properties = {}) {
  const data = normalizeFrames(createTone({ durationSeconds: 4000 / 16_574, ...options }));
  return buildSample({ data, ...properties });
}

describe('Tune to C', () => {
  test.each(Object.keys(HARMONICS_BY_TIMBRE))(
    'a %s tone from 80 to 1,000 Hz lands within 7 cents',
    (timbre) => {
      const errorsInCents = FREQUENCIES_HZ.map((frequencyHz) => {
        const input = buildToneSample({ frequencyHz, harmonics: HARMONICS_BY_TIMBRE[timbre] });
        const { sample } = completeJob(tuneSample(input));
        return getDistanceFromC((frequencyHz * input.data.length) / sample.data.length);
      });
      expect(Math.max(...errorsInCents)).toBeLessThan(7);
    },
  );

  test('an A is raised by 300 cents to the C above', () => {
    const { sample, correctionCents } = completeJob(
      tuneSample(buildToneSample({ frequencyHz: 440 })),
    );
    expect(correctionCents).toBe(300);
    expect(measureFrequency(sample.data) * 16_574).toBeCloseTo(523.25, 0);
  });

  test('a finetune that detunes a C is reset', () => {
    const input = buildToneSample({ frequencyHz: 261.6256 }, { finetune: 4 });
    expect(completeJob(tuneSample(input)).sample.finetune).toBe(0);
  });

  test('a tuned sample is returned as it is', () => {
    const { sample } = completeJob(tuneSample(buildToneSample({ frequencyHz: 300 })));
    expect(completeJob(tuneSample(sample)).sample).toBe(sample);
  });

  test('the loop is scaled with the data', () => {
    const input = buildToneSample(
      { frequencyHz: 327.032, durationSeconds: 1 },
      { loopStart: 1002, loopLength: 2000 },
    );
    expect(completeJob(tuneSample(input)).sample).toMatchObject({
      loopStart: 1252,
      loopLength: 2500,
    });
  });

  test('a 32-byte cycle, 18 cents flat, keeps its data and gets a finetune', () => {
    const input = buildSample({ loopLength: 32 });
    expect(completeJob(tuneSample(input)).sample).toEqual({ ...input, finetune: 2 });
  });

  test('a full slot is tuned upward, so that it loses no data', () => {
    const input = buildToneSample({ frequencyHz: 280, durationSeconds: 131_070 / 16_574 });
    const { sample } = completeJob(tuneSample(input));
    expect(measureFrequency(sample.data) * 16_574).toBeCloseTo(523.25, 0);
  });

  test.each([
    ['white noise', 0],
    ['low-passed noise', 0.9],
    ['rumble', 0.995],
  ])('%s is left alone', (_, feedback) => {
    let level = 0;
    const frames = createNoise(16_000).map((input) => (level = level * feedback + input));
    expect(completeJob(tuneSample(buildSample({ data: normalizeFrames(frames) })))).toBeNull();
  });

  test('a minor chord is left alone', () => {
    const harmonics = createRange(15).map((index) => Number([10, 12, 15].includes(index + 1)));
    expect(completeJob(tuneSample(buildToneSample({ frequencyHz: 52.325, harmonics })))).toBeNull();
  });

  test('silence is left alone', () => {
    expect(completeJob(tuneSample(buildSample({ data: new Int8Array(4000) })))).toBeNull();
  });
});

describe('Make instrument', () => {
  const sampleRate = 48_000;
  const tone = createTone({ frequencyHz: 220, sampleRate, harmonics: [0.02] });

  /** Puts `sound` between two half seconds, over faint noise with a DC offset. */
  function processRecording(sound) {
    const frames = createNoise(sound.length + sampleRate, 0.0005).map(
      (noise, index) => 0.01 + noise + (sound[index - sampleRate / 2] ?? 0),
    );
    return completeJob(makeInstrument({ sampleRate, channelData: [frames] }, 'Recording'));
  }

  describe('of a quiet, sustained A', () => {
    const { sample } = processRecording(tone);

    test('trims the silence around it', () => {
      const expectedLength = (16_574 * 220) / 261.6256;
      expect(Math.abs(sample.data.length - expectedLength)).toBeLessThan(512);
      expect(getPeakLevel(sample.data.subarray(0, 64))).toBeGreaterThan(100);
    });

    test('normalizes it before quantizing', () => {
      expect(getPeakLevel(sample.data)).toBe(127);
      expect(new Set(sample.data).size).toBeGreaterThan(240);
    });

    test('tunes it to C', () => {
      const frequencyHz = measureFrequency(sample.data.subarray(100, 13_000)) * 16_574;
      expect(getDistanceFromC(frequencyHz)).toBeLessThan(7);
    });

    test('loops it', () => {
      expect(sample.loopLength).toBeGreaterThan(3000);
    });
  });

  test('a decaying tone gets no loop', () => {
    const pluck = tone.map((level, index) => level * Math.exp((-2 * index) / sampleRate));
    expect(processRecording(pluck).sample.loopLength).toBe(0);
  });

  test('a noise burst is not tuned', () => {
    expect(processRecording(createNoise(6000)).isTuned).toBe(false);
  });

  test.each([0, 4800])('%d frames of silence give a sample without data', (frameCount) => {
    const audio = { sampleRate, channelData: [new Float32Array(frameCount)] };
    expect(completeJob(makeInstrument(audio, 'Recording')).sample.data).toHaveLength(0);
  });
});
