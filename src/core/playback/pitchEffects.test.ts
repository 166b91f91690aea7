import { buildSample } from '../../../test/support/buildModule';
import { LOOPED_SQUARE, traceVoice } from '../../../test/support/sequencing';
import { applyFinetune } from './periods';

function tracePeriods(rows, options) {
  return traceVoice(rows, options).map((voice) => voice.period);
}

/** The periods of the six ticks of the last row. */
function traceLastRow(rows, options) {
  return tracePeriods(rows, options).slice(-6);
}

describe('ProTracker', () => {
  // prettier-ignore
  test.each([
    ['0xy cycles through three notes', ['C-2 01 047'], [428, 339, 285, 428, 339, 285]],
    ['0xy above B-3 reads period 0, then the next table row', ['B-3 01 012'], [113, 0, 850, 113, 0, 850]],
    ['1xx stops at B-3', ['A-3 01 105'], [127, 122, 117, 113, 113, 113]],
    ['2xx stops at C-1', ['C#1 01 210'], [808, 824, 840, 856, 856, 856]],
    ['100 has no memory', ['C-2 01 102', '--- -- 100'], [418, 418, 418, 418, 418, 418]],
    ['3xx stops at its note', ['C-2 01', 'C#2 -- 30A'], [428, 418, 408, 404, 404, 404]],
    ['300 keeps the rate and the target', ['C-2 01', 'C-3 -- 302', '--- -- 300'], [418, 416, 414, 412, 410, 408]],
    ['a plain note keeps the target', ['C-2 01', 'C-3 -- 301', 'C-1', '--- -- 300'], [856, 855, 854, 853, 852, 851]],
    ['a reached target is cleared', ['C-2 01', 'C-3 -- 3FF', 'C-1', '--- -- 300'], [856, 856, 856, 856, 856, 856]],
    ['5xy continues the portamento', ['C-2 01', 'C-3 -- 302', '--- -- 50F'], [418, 416, 414, 412, 410, 408]],
    ['E31 slides in semitones', ['C-2 01 E31', 'C-3 -- 30A'], [428, 404, 404, 381, 381, 360]],
    ['4xy follows a sine', ['C-2 01 488'], [428, 428, 439, 443, 439, 428]],
    ['vibrato rests on tick 0', ['C-2 01 488', '--- -- 400'], [428, 417, 413, 417, 428, 439]],
    ['each nibble of 4xy has its own memory', ['C-2 01 488', 'C-2 -- 404'], [428, 428, 433, 435, 433, 428]],
    ['6xy continues the vibrato', ['C-2 01 488', '--- -- 601'], [428, 417, 413, 417, 428, 439]],
    ['E41 selects a ramp', ['--- -- E41', 'C-2 01 488'], [428, 428, 432, 436, 440, 413]],
    ['E43 selects a square', ['--- -- E43', 'C-2 01 488'], [428, 443, 443, 443, 443, 413]],
    ['E44 keeps the phase on a note', ['--- -- E44', 'C-2 01 488', 'C-2 -- 400'], [428, 417, 413, 417, 428, 439]],
    ['E1x slides up once', ['C-2 01 E13'], [425, 425, 425, 425, 425, 425]],
    ['E2x slides down once', ['C-2 01 E23'], [431, 431, 431, 431, 431, 431]],
    ['EDx keeps the old pitch until its tick', ['C-2 01', 'C-3 01 ED2'], [428, 428, 214, 214, 214, 214]],
    ['EDx past the row sounds from the next row', ['C-2 01', 'C-3 01 ED6', ''], [214, 214, 214, 214, 214, 214]],
  ])('%s', (_title, rows, expectedPeriods) => {
    expect(traceLastRow(rows)).toEqual(expectedPeriods);
  });

  test('E5x tunes the note in its own cell', () => {
    expect(traceLastRow(['C-2 01 E5F'])[0]).toBe(431);
  });

  test('a sample number replaces the finetune of E5x', () => {
    const samples = [LOOPED_SQUARE, buildSample({ finetune: 7 })];
    expect(traceLastRow(['C-2 01 E5F', 'C-2 02'], { samples })[0]).toBe(407);
  });

  test('a fine slide recurs on each repeat of EEx', () => {
    expect(tracePeriods(['C-2 01 E13 | --- -- EE2'], { tickCount: 18 }).at(-1)).toBe(419);
  });
});

describe('FastTracker', () => {
  test('slides pass B-3', () => {
    expect(traceLastRow(['B-3 01 105'], { channelCount: 6 }).at(-1)).toBe(88);
  });

  test('arpeggio continues into octave 4', () => {
    expect(traceLastRow(['B-3 01 012'], { channelCount: 6 }).slice(0, 3)).toEqual([113, 107, 101]);
  });

  test('a period between two notes plays the nearer one', () => {
    expect(applyFinetune(677, 0, { isProTracker: false })).toBe(678);
  });

  test('finetune applies outside the table', () => {
    expect(applyFinetune(1712, -8, { isProTracker: false })).toBeCloseTo(1813.8, 1);
  });
});
