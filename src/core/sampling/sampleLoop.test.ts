import { buildSample } from '../../../test/support/buildModule';
import { createNoise, createTone } from '../../../test/support/signals';
import { completeJob } from '../common/Job';
import { findLoop } from './analysis/findLoop';
import { snapToZeroCrossing } from './analysis/zeroCrossings';
import { crossfadeLoop } from './crossfadeLoop';
import { quantizeFrames } from './quantization';
import { getLoop, moveLoopEdge, setLoop } from './sampleLoop';

describe('loop points', () => {
  const sample = buildSample({ data: new Int8Array(1000), loopStart: 200, loopLength: 400 });

  test.each([
    ['snaps to an even offset', 'start', 100.9, { start: 100, end: 600 }],
    ['stops at the end of the data', 'end', 1400, { start: 200, end: 1000 }],
    ['stops at the start of the data', 'start', -50, { start: 0, end: 600 }],
    ['stops 4 bytes before the loop end', 'start', 900, { start: 596, end: 600 }],
    ['stops 4 bytes after the loop start', 'end', 0, { start: 200, end: 204 }],
  ])('a moved edge %s', (_, edge, offset, expectedLoop) => {
    expect(getLoop(moveLoopEdge(sample, edge, offset))).toEqual(expectedLoop);
  });

  test('a 2-byte loop is no loop', () => {
    expect(setLoop(sample, { start: 10, end: 12 })).toMatchObject({ loopStart: 0, loopLength: 0 });
  });
});

describe('zero-crossing snap', () => {
  // Rises through zero at 40 and 80, and falls through it at 20, 60 and 100.
  const data = quantizeFrames(createTone({ frequencyHz: 3, sampleRate: 120 }));

  test('chooses the nearest rising crossing, not a nearer falling one', () => {
    expect(snapToZeroCrossing(data, 63, 30)).toBe(80);
  });

  test('keeps the offset when no crossing is near', () => {
    expect(snapToZeroCrossing(data, 62, 6)).toBe(62);
  });

  test('reaches the end of the data', () => {
    expect(snapToZeroCrossing(data, 114, 30)).toBe(120);
  });
});

describe('crossfade', () => {
  const data = quantizeFrames(createNoise(1000));
  const sample = buildSample({ data, loopStart: 100, loopLength: 800 });

  test('ends the loop with the byte before its start', () => {
    expect(crossfadeLoop(sample).data[899]).toBe(data[99]);
  });

  test('changes no more bytes than precede the loop', () => {
    expect(crossfadeLoop(sample).data.fill(0, 800, 900)).toEqual(data.slice().fill(0, 800, 900));
  });

  test('leaves a loop that starts at 0 unchanged', () => {
    const loopedSample = buildSample({ loopLength: 32 });
    expect(crossfadeLoop(loopedSample)).toBe(loopedSample);
  });
});

describe('Find loop', () => {
  test.each([55, 233.08, 987.77])('the seam of a %d Hz tone is continuous', (frequencyHz) => {
    const data = quantizeFrames(createTone({ frequencyHz, harmonics: [0.3, 0.3, 0.2, 0.1] }));
    const { start, end } = completeJob(findLoop(data));
    const errors = [-8, -2, -1, 0, 1].map(
      (distance) => data[start + distance] - data[end + distance],
    );
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
  });

  test('the silence after the sound stays outside the loop', () => {
    const data = quantizeFrames(createTone({ frequencyHz: 220 }).fill(0, 8000));
    expect(completeJob(findLoop(data)).end).toBeLessThanOrEqual(8000);
  });

  test('the loop lies inside the search range', () => {
    const data = quantizeFrames(createTone({ frequencyHz: 220 }));
    const { start, end } = completeJob(findLoop(data, { start: 1000, end: 2000 }));
    expect(start).toBeGreaterThanOrEqual(1000);
    expect(end).toBeLessThanOrEqual(2000);
  });

  test('silence has no loop', () => {
    expect(completeJob(findLoop(new Int8Array(1000)))).toBeNull();
  });
});
