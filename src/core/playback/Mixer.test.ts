import { buildSample } from '../../../test/support/buildModule';
import { buildSineSample, buildSong } from '../../../test/support/sequencing';
import { createRange } from '../common/numbers';
import { PAULA_CLOCK_HZ } from '../mod-format/periodTable';
import { getPeakLevel } from '../sampling/quantization';
import { renderSong } from './renderSong';

const SAMPLE_RATE = 48_000;

function renderSides(module, soundModel, stereoWidth = 1) {
  const options = { sampleRate: SAMPLE_RATE, soundModel, stereoWidth, maxDurationSeconds: 0.5 };
  return renderSong(module, options).channelData;
}

/** The amplitude of one frequency, through a Hann window. */
function measureAmplitude(frames, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  frames.forEach((value, frame) => {
    const weightedValue = value * (1 - Math.cos((2 * Math.PI * frame) / frames.length));
    const phase = (2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE;
    real += weightedValue * Math.cos(phase);
    imaginary += weightedValue * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / frames.length;
}

/** The level of a sine at C-3, relative to the A1200 model without the LED filter. */
function measureResponseDb(cycleLength, soundModel, rows = ['C-3 01']) {
  const samples = [buildSineSample(cycleLength)];
  const frequencyHz = PAULA_CLOCK_HZ / 214 / cycleLength;
  const [filtered] = renderSides(buildSong(rows, { samples }), soundModel);
  const [reference] = renderSides(buildSong(['C-3 01'], { samples }), 'a1200');
  const ratio = measureAmplitude(filtered, frequencyHz) / measureAmplitude(reference, frequencyHz);
  return { frequencyHz, responseDb: 20 * Math.log10(ratio) };
}

describe('filters', () => {
  test.each([64, 8, 4])('the A500 has one pole at 4421 Hz (%i-byte sine)', (cycleLength) => {
    const { frequencyHz, responseDb } = measureResponseDb(cycleLength, 'a500');
    expect(responseDb).toBeCloseTo(-10 * Math.log10(1 + (frequencyHz / 4421) ** 2), 1);
  });

  test.each([64, 8, 4])('E00 adds two poles at 3091 Hz, Q 0.66 (%i-byte sine)', (cycleLength) => {
    const { frequencyHz, responseDb } = measureResponseDb(cycleLength, 'a1200', ['C-3 01 E00']);
    const ratio = frequencyHz / 3091;
    expect(responseDb).toBeCloseTo(
      -10 * Math.log10((1 - ratio ** 2) ** 2 + (ratio / 0.66) ** 2),
      0,
    );
  });

  test('E01 switches the LED filter off', () => {
    expect(measureResponseDb(4, 'a1200', ['C-3 01 E00 | --- -- E01']).responseDb).toBe(0);
  });

  test.each([
    ['a500', 5.13],
    ['a1200', 5.32],
    ['linear', 0],
  ])(
    'a constant level decays in the %s model as through a %f Hz high-pass',
    (soundModel, cutoffHz) => {
      const samples = [buildSample({ data: new Int8Array(32).fill(100), loopLength: 32 })];
      const [left] = renderSides(buildSong(['C-3 01'], { samples }), soundModel);
      const decayPerSecond = 10 * Math.log(left[100] / left[100 + SAMPLE_RATE / 10]);
      expect(decayPerSecond / (2 * Math.PI)).toBeCloseTo(cutoffHz, 2);
    },
  );

  test('the audible aliases of a sawtooth at period 143 sum to less than -50 dB', () => {
    const data = Int8Array.from(createRange(32), (index) => index * 8 - 124);
    const module = buildSong(['G-3 01'], { samples: [buildSample({ data, loopLength: 32 })] });
    const frames = renderSides(module, 'a500')[0].subarray(-8192);
    const harmonicsHz = createRange(256).map((index) => ((index + 1) * PAULA_CLOCK_HZ) / 143 / 32);
    const isAudible = (hz) => Math.abs(hz - SAMPLE_RATE * Math.round(hz / SAMPLE_RATE)) < 20_000;
    const aliasesHz = harmonicsHz.filter((hz) => hz > SAMPLE_RATE / 2 && isAudible(hz));

    const aliasAmplitude = Math.hypot(...aliasesHz.map((hz) => measureAmplitude(frames, hz)));
    const aliasingDb = 20 * Math.log10(aliasAmplitude / measureAmplitude(frames, harmonicsHz[0]));
    expect(aliasingDb).toBeLessThan(-50);
  });
});

describe('panning', () => {
  test('channels play left, right, right, left, and so on', () => {
    const audibleSides = createRange(8).map((channelIndex) => {
      const module = buildSong([`${'|'.repeat(channelIndex)}C-2 01`], { channelCount: 8 });
      const [left, right] = renderSides(module, 'a1200').map(getPeakLevel);
      return (left > 0 ? 'L' : '') + (right > 0 ? 'R' : '');
    });
    expect(audibleSides.join(' ')).toBe('L R R L L R R L');
  });

  test.each([
    [0, 1],
    [0.5, 1 / 3],
  ])('stereo width %f puts %f of a left channel on the right', (stereoWidth, expectedRatio) => {
    const [left, right] = renderSides(buildSong(['C-2 01']), 'a1200', stereoWidth).map(
      getPeakLevel,
    );
    expect(right / left).toBeCloseTo(expectedRatio, 5);
  });

  test.each(['a1200', 'linear'])(
    '8xx divides a voice between the sides in the %s model',
    (soundModel) => {
      const module = buildSong(['C-2 01 820'], { channelCount: 6 });
      const [left, right] = renderSides(module, soundModel).map(getPeakLevel);
      expect(right / left).toBeCloseTo(1 / 3, 5);
    },
  );
});

test.each(['a500', 'a1200', 'linear'])(
  '8 full-scale channels in phase do not clip in the %s model',
  (soundModel) => {
    // A slow square wave gives the largest overshoot after the high-pass filter.
    const data = new Int8Array(1024).fill(127).fill(-128, 512);
    const row = new Array(8).fill('C-1 01').join('|');
    const module = buildSong([row], {
      channelCount: 8,
      samples: [buildSample({ data, loopLength: 1024 })],
    });
    const peakLevel = getPeakLevel(renderSides(module, soundModel)[0]);
    expect(peakLevel).toBeGreaterThanOrEqual(0.5);
    expect(peakLevel).toBeLessThanOrEqual(1);
  },
);
