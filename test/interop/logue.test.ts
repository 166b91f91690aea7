import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { compileTemplate } from '../../firmware/compileTemplate';
import { completeJob } from '../../src/core/common/Job';
import { createRange } from '../../src/core/common/numbers';
import { exportUnit } from '../../src/core/logue/exportUnits';
import { MAX_OSCILLATOR_FRAME_COUNT } from '../../src/core/logue/OscillatorSample';
import { OSCILLATOR_TEMPLATE } from '../../src/core/logue/oscillatorTemplate';
import { buildSample } from '../support/buildModule';
import { measureFrequency } from '../support/signals';

// Debian's python3-unicorn is visible only to the distribution's interpreter.
const PYTHON_PATH = '/usr/bin/python3';
const OUTPUT_SAMPLE_RATE = 48_000;
const SINE_PERIOD = 64;

function createSine(frameCount) {
  return new Int8Array(frameCount).map((_, index) =>
    Math.round(127 * Math.sin((2 * Math.PI * index) / SINE_PERIOD)),
  );
}

/** Exports `sample`, runs the file under Unicorn and returns the output of each note. */
function playNotes(sample, notes, synthModel = 'nutekt-digital') {
  const output = execFileSync(
    PYTHON_PATH,
    [path.join(__dirname, 'runOscillator.py'), JSON.stringify(notes)],
    {
      input: completeJob(exportUnit(sample, { synthModel, fitMethod: 'downsample' })),
      maxBuffer: Infinity,
    },
  );
  const frames = new Int32Array(new Uint8Array(output).buffer);
  let offset = 0;
  return notes.map(({ frameCount }) => frames.subarray(offset, (offset += frameCount)));
}

function measureWorstCents(sample, pitches, synthModel?) {
  const getExpectedHz = (pitch) =>
    (16_574 / SINE_PERIOD) * 2 ** ((pitch / 256 - 60 + sample.finetune / 8) / 12);
  const notes = pitches.map((pitch) => ({
    pitch,
    // A looped sample starts at its end, so that the measurement covers the loop.
    shape: sample.loopLength > 0 ? 1023 : 0,
    frameCount: Math.max(1024, Math.ceil((8 * OUTPUT_SAMPLE_RATE) / getExpectedHz(pitch))),
  }));
  const errors = playNotes(sample, notes, synthModel).map((frames, index) => {
    const measuredHz = measureFrequency(frames) * OUTPUT_SAMPLE_RATE;
    return Math.abs(1200 * Math.log2(measuredHz / getExpectedHz(pitches[index])));
  });
  return Math.max(...errors);
}

test('the checked-in template is the compiled C source', () => {
  expect(compileTemplate()).toEqual(OSCILLATOR_TEMPLATE);
});

test.each([
  ['a one-shot', 'nutekt-digital', { data: createSine(16_000) }],
  ['a looped', 'minilogue-xd', { data: createSine(256), loopStart: 64, loopLength: 64 }],
  ['a finetuned', 'prologue', { data: createSine(64), loopLength: 64, finetune: 7 }],
  ['a downsampled one-shot', 'nutekt-digital', { data: createSine(80_000) }],
  [
    'a downsampled looped',
    'nutekt-digital',
    { data: createSine(80_000), loopStart: 79_360, loopLength: 640 },
  ],
])('%s sample on the %s is within 1 cent from note 24 to 108', (_, synthModel, properties) => {
  const pitches = createRange(85).map((index) => (24 + index) * 256);
  expect(measureWorstCents(buildSample(properties), pitches, synthModel)).toBeLessThan(1);
});

test('a pitch between two semitones is within 1 cent', () => {
  const sample = buildSample({ data: createSine(64), loopLength: 64 });
  expect(measureWorstCents(sample, [60.25 * 256, 71.75 * 256])).toBeLessThan(1);
});

test.each([
  ['is silent before the first note', { isTriggered: false }, 0],
  ['plays once', {}, 2897],
  ['starts halfway with Shape at its centre', { shape: 512 }, 1449],
])('a one-shot %s', (_, options, expectedFrameCount) => {
  const sample = buildSample({ data: new Int8Array(1000).fill(-128) });
  const [frames] = playNotes(sample, [{ pitch: 60 * 256, frameCount: 4000, ...options }]);
  expect(frames.filter(Boolean)).toHaveLength(expectedFrameCount);
});

test('the highest pitch stays inside a short loop at the end of memory', () => {
  const frameCount = MAX_OSCILLATOR_FRAME_COUNT - 1;
  const data = new Int8Array(frameCount).fill(64, -4);
  const sample = buildSample({ data, loopStart: frameCount - 4, loopLength: 4 });
  const [frames] = playNotes(sample, [{ pitch: 0xffff, frameCount: 2000 }]);
  expect([...new Set(frames.subarray(1000))]).toEqual([64 << 24]);
});
