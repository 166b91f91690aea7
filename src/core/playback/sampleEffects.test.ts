import { buildSample } from '../../../test/support/buildModule';
import { traceVoice } from '../../../test/support/sequencing';

// At C-2, a row plays 994 bytes.
const SAMPLES = [
  buildSample({ data: new Int8Array(1500), loopStart: 100, loopLength: 1400 }),
  buildSample({ data: new Int8Array(600), loopStart: 500, loopLength: 100 }),
  buildSample({ data: new Int8Array(1500) }),
  buildSample({ data: new Int8Array(200) }),
  buildSample({ data: new Int8Array(1500), loopLength: 100 }),
];
const LONG_LOOP = '01';
const SHORT_LOOP = '02';
const LONG_ONE_SHOT = '03';
const SHORT_ONE_SHOT = '04';
const LOOP_AT_START = '05';
const EMPTY_SLOT = '06';

/** The voice on tick 0 of the last row. */
function getLastVoice(rows, channelCount = 4) {
  return traceVoice(rows, { samples: SAMPLES, channelCount }).at(-6);
}

function getTriggerTicks(rows, options) {
  return traceVoice(rows, options).flatMap(({ isTriggered }, tick) => (isTriggered ? [tick] : []));
}

describe('sample swap', () => {
  test('waits for the end of the current pass', () => {
    expect(getLastVoice([`C-2 ${LONG_LOOP}`, `--- ${SHORT_LOOP}`]).sampleIndex).toBe(1);
  });

  test.each([`--- ${SHORT_LOOP}`, `D-2 ${SHORT_LOOP} 301`])(
    '%s continues in the new loop',
    (cell) => {
      const voice = getLastVoice([`C-2 ${LONG_LOOP}`, cell, '']);
      expect(voice.sampleIndex).toBe(2);
      expect(voice.position).toBeGreaterThanOrEqual(500);
    },
  );

  test('starts the new loop at once after a one-shot has ended', () => {
    const voice = getLastVoice([`C-2 ${SHORT_ONE_SHOT}`, `--- ${SHORT_LOOP}`]);
    expect(voice).toMatchObject({ isActive: true, sampleIndex: 2, position: 500 });
  });

  test('plays a one-shot after a looped sample', () => {
    const voice = getLastVoice([`C-2 ${SHORT_LOOP}`, `--- ${LONG_ONE_SHOT}`, '']);
    expect(voice).toMatchObject({ isActive: true, sampleIndex: 3 });
  });

  test('does not play a delayed one-shot early', () => {
    const voice = getLastVoice([`C-2 ${SHORT_LOOP}`, `C-2 ${LONG_ONE_SHOT} ED7`, '']);
    expect(voice.isActive).toBe(false);
  });

  test('is silent between two one-shots', () => {
    expect(getLastVoice([`C-2 ${SHORT_ONE_SHOT}`, `--- ${LONG_ONE_SHOT}`]).isActive).toBe(false);
  });

  test('to an empty slot ends the loop', () => {
    expect(getLastVoice([`C-2 ${SHORT_LOOP}`, `--- ${EMPTY_SLOT}`, '']).isActive).toBe(false);
  });

  test('needs an earlier note', () => {
    expect(getLastVoice([`--- ${SHORT_LOOP}`]).isActive).toBe(false);
  });

  test('is completed by E9x', () => {
    const voice = getLastVoice([`C-2 ${LONG_LOOP}`, `--- ${SHORT_LOOP} E93`]);
    expect(voice).toMatchObject({ sampleIndex: 2, position: 0 });
  });

  test('does not exist in FastTracker', () => {
    expect(getLastVoice([`C-2 ${LONG_LOOP}`, `--- ${SHORT_LOOP}`, ''], 6).sampleIndex).toBe(1);
  });
});

describe('a loop that starts at byte 0', () => {
  test('follows the whole sample in ProTracker', () => {
    expect(getLastVoice([`C-2 ${LOOP_AT_START}`, '']).position).toBeCloseTo(994, 0);
  });

  test('repeats at once in FastTracker', () => {
    expect(getLastVoice([`C-2 ${LOOP_AT_START}`, ''], 6).position).toBeCloseTo(94, 0);
  });
});

test.each([
  ['9xx starts at xx * 256', 4, ['C-2 01 902'], 512],
  ['900 repeats the last offset', 4, ['C-2 01 902', 'C-2 01 900'], 512],
  ['a later note starts at twice the offset', 4, ['C-2 01 902', 'C-2'], 1024],
  ['9xx without a note counts once', 4, ['C-2 01', '--- -- 902', 'C-2'], 512],
  ['a sample number clears the offset', 4, ['C-2 01 902', 'C-2 01'], 0],
  ['an offset past the end starts the loop', 4, ['C-2 01 9FF'], 100],
  ['FastTracker applies the offset to one note', 6, ['C-2 01 902', 'C-2'], 0],
])('%s', (_title, channelCount, rows, expectedPosition) => {
  expect(getLastVoice(rows, channelCount).position).toBe(expectedPosition);
});

test.each([
  ['E9x restarts every x ticks', ['C-2 01 E92'], [0, 2, 4]],
  ['E9x without a note restarts on tick 0 too', ['C-2 01', '--- -- E94'], [0, 6, 10]],
  ['E90 does nothing', ['C-2 01', '--- -- E90'], [0]],
  ['EDx starts the note on tick x', ['C-2 01 ED3'], [3]],
  ['EDx past the row never starts the note', ['C-2 01 ED6', ''], []],
  ['3xx does not restart the sample', ['C-2 01', 'D-2 01 301'], [0]],
])('%s', (_title, rows, expectedTicks) => {
  expect(getTriggerTicks(rows)).toEqual(expectedTicks);
});

test('EEx does not repeat a plain note', () => {
  expect(getTriggerTicks(['C-2 01 EE1'], { tickCount: 12 })).toEqual([0]);
});

test('EEx repeats a delayed note', () => {
  expect(getTriggerTicks(['C-2 01 ED2 | --- -- EE1'], { tickCount: 12 })).toEqual([2, 8]);
});

test('EFx inverts successive bytes of the loop', () => {
  const samples = [buildSample({ data: new Int8Array(8), loopStart: 2, loopLength: 6 })];
  const { data } = traceVoice(['C-2 01 EFF'], { samples, tickCount: 3 }).at(-1);
  expect([...data]).toEqual([0, 0, 0, -1, -1, -1, 0, 0]);
});
