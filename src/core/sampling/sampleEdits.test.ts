import fc from 'fast-check';

import { buildSample } from '../../../test/support/buildModule';
import { findSampleViolation } from '../../../test/support/findSampleViolation';
import { createTone } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { EMPTY_SAMPLE } from '../mod-format/Module';
import { findLoop } from './analysis/findLoop';
import { crossfadeLoop } from './crossfadeLoop';
import { roundToEven } from './FrameRange';
import { quantizeFrames } from './quantization';
import {
  amplifyRange,
  deleteRange,
  fadeInRange,
  fadeOutRange,
  normalizeRange,
  replaceRange,
  reverseRange,
  trimToRange,
} from './sampleEdits';
import { getLoop, moveLoopEdge, setLoop } from './sampleLoop';
import { tuneSample } from './tuneSample';

const pasteTwoBytes = (sample, range) => replaceRange(sample, range, Int8Array.of(7, 7)).sample;

describe('data', () => {
  const sample = buildSample({ data: Int8Array.of(1, 2, 30, -60, 12, 9, 3, 4) });

  test.each([
    ['delete', deleteRange, [1, 2, 3, 4]],
    ['paste', pasteTwoBytes, [1, 2, 7, 7, 3, 4]],
    ['trim', trimToRange, [30, -60, 12, 9]],
    ['reverse', reverseRange, [1, 2, 9, 12, -60, 30, 3, 4]],
    ['normalize', normalizeRange, [1, 2, 64, -127, 25, 19, 3, 4]],
    ['fade in', fadeInRange, [1, 2, 0, -20, 8, 9, 3, 4]],
    ['fade out', fadeOutRange, [1, 2, 30, -40, 4, 0, 3, 4]],
    ['gain', (...target) => amplifyRange(...target, 12), [1, 2, 119, -128, 48, 36, 3, 4]],
  ])('%s acts on the range', (_, edit, expectedData) => {
    expect(Array.from(edit(sample, { start: 2, end: 6 }).data)).toEqual(expectedData);
  });

  test('normalizing silence returns the same sample', () => {
    const silentSample = buildSample({ data: new Int8Array(8) });
    expect(normalizeRange(silentSample, { start: 0, end: 8 })).toBe(silentSample);
  });

  test('a paste past 131,070 bytes is truncated and reported', () => {
    const result = replaceRange(sample, { start: 0, end: 0 }, new Int8Array(131_064));
    expect([result.sample.data.length, result.isTruncated]).toEqual([131_070, true]);
  });

  test('a paste into an empty slot is at full volume', () => {
    expect(pasteTwoBytes(EMPTY_SAMPLE, { start: 0, end: 0 }).volume).toBe(64);
  });
});

describe('the loop 10..20 of 32 bytes', () => {
  const sample = buildSample({ loopStart: 10, loopLength: 10 });

  test.each([
    ['moves back after a cut before it', deleteRange, [0, 4], { start: 6, end: 16 }],
    ['stays after a cut behind it', deleteRange, [20, 30], { start: 10, end: 20 }],
    ['shrinks with a cut inside it', deleteRange, [12, 16], { start: 10, end: 16 }],
    ['keeps its rest after a cut over its start', deleteRange, [6, 14], { start: 6, end: 12 }],
    ['keeps its rest after a cut over its end', deleteRange, [16, 24], { start: 10, end: 16 }],
    ['is removed with its data', deleteRange, [8, 22], undefined],
    ['moves on after a paste at its start', pasteTwoBytes, [10, 10], { start: 12, end: 22 }],
    ['grows with a paste inside it', pasteTwoBytes, [14, 14], { start: 10, end: 22 }],
    ['stays after a paste at its end', pasteTwoBytes, [20, 20], { start: 10, end: 20 }],
    ['is moved and clipped by a trim', trimToRange, [4, 18], { start: 6, end: 14 }],
    ['is removed by a trim that excludes it', trimToRange, [22, 32], undefined],
    ['is mirrored with its data', reverseRange, [0, 32], { start: 12, end: 22 }],
    ['stays when a part of it is reversed', reverseRange, [12, 32], { start: 10, end: 20 }],
  ])('%s', (_, edit, [start, end], expectedLoop) => {
    expect(getLoop(edit(sample, { start, end }))).toEqual(expectedLoop);
  });
});

test('no sequence of edits gives an odd length or an invalid loop', () => {
  const toneData = quantizeFrames(createTone({ frequencyHz: 300, durationSeconds: 8 }));
  const editsByName = {
    deleteRange,
    trimToRange,
    reverseRange,
    normalizeRange,
    fadeInRange,
    fadeOutRange,
    crossfadeLoop,
    setLoop,
    amplify: (sample, range) => amplifyRange(sample, range, 6),
    paste: (sample, range, length) =>
      replaceRange(sample, range, toneData.subarray(0, length)).sample,
    moveLoopStart: (sample, _, length) => moveLoopEdge(sample, 'start', length - 10.7),
    moveLoopEnd: (sample, _, length) => moveLoopEdge(sample, 'end', length - 10.7),
    findLoop: (sample, range) =>
      setLoop(sample, completeJob(findLoop(sample.data, range)) ?? undefined),
    tune: (sample) => completeJob(tuneSample(sample))?.sample ?? sample,
  };
  const lengths = fc.constantFrom(0, 2, 4, 6, 16, 56, 110, 500, 1000, 131_070);
  const percentages = fc.integer({ min: 0, max: 100 });
  const steps = fc.tuple(
    fc.constantFrom(...Object.keys(editsByName)),
    percentages,
    percentages,
    lengths,
  );

  const property = fc.property(
    lengths,
    fc.array(steps, { minLength: 8, maxLength: 16 }),
    (initialLength, sequence) => {
      let sample = setLoop(buildSample({ data: toneData.slice(0, initialLength) }), {
        start: 2,
        end: initialLength,
      });
      for (const [name, firstPercentage, secondPercentage, length] of sequence) {
        const [start, end] = [firstPercentage, secondPercentage]
          .map((percentage) => roundToEven((sample.data.length * percentage) / 100))
          .sort((first, second) => first - second);
        sample = editsByName[name](sample, { start, end }, length);
        expect(findSampleViolation(sample)).toBeNull();
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
