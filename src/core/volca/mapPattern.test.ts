import { buildModule, buildSample } from '../../../test/support/buildModule';
import { createRange } from '../common/numbers';
import { formatCellEffect } from '../mod-format/formatCell';
import { createVolcaPatterns } from './createVolcaPatterns';
import { mapPattern } from './mapPattern';
import { PartFlag } from './VolcaPattern';

const [SPEED, START_POINT] = [2, 8];
const [LEVEL_LANE, SPEED_LANE] = [0, 4];

const ONE_SHOTS = createRange(12).map(() => buildSample({ data: new Int8Array(1024) }));

function mapRows(rows, samples = ONE_SHOTS) {
  return mapPattern(buildModule({ patterns: [rows], samples }), 0);
}

function convertRows(rows, samples = ONE_SHOTS) {
  return createVolcaPatterns(mapRows(rows, samples), samples, (sampleNumber) => sampleNumber + 20);
}

function convertFirstPart(rows, samples?) {
  return convertRows(rows, samples)[0].parts[0];
}

test('64 rows become four 16-step patterns', () => {
  const patterns = convertRows({ 0: 'C-3 01', 17: 'C-3 01', 63: 'C-3 01' });
  expect(patterns.map(({ parts }) => parts[0].triggerMask)).toEqual([0x1, 0x2, 0, 0x8000]);
});

test('each pair of channel and sample gets a part, in order of first use', () => {
  const [{ parts }] = convertRows({ 0: 'C-3 02 | C-3 01', 4: 'C-3 01' });
  expect(parts.map(({ slot }) => slot)).toEqual([22, 21, 21]);
});

test('a constant pitch is a knob value', () => {
  const part = convertFirstPart({ 0: 'G-2 01', 8: 'G-2 01' });
  expect([part.parameters[SPEED], part.flags]).toEqual([59, PartFlag.Audible]);
});

test('a melody is a motion sequence that holds each pitch', () => {
  const part = convertFirstPart({ 0: 'C-3 01', 2: 'E-3 01' });
  expect(part.motionLanes[SPEED_LANE].slice(0, 4)).toEqual([64, 64, 68, 68]);
  expect(part.flags).toBe(PartFlag.Audible | PartFlag.Motion);
});

test('Cxx without a note changes the level of the sounding part', () => {
  const part = convertFirstPart({ 0: 'C-3 01', 1: '--- -- C20' });
  expect(part.motionLanes[LEVEL_LANE].slice(0, 2)).toEqual([128 + 127, 128 + 64]);
});

test('9xx sets the start point', () => {
  expect(convertFirstPart({ 0: 'C-3 01 902' }).parameters[START_POINT]).toBe(64);
});

test('a tone portamento changes the pitch without a trigger', () => {
  const part = convertFirstPart({ 0: 'C-3 01', 1: 'D-3 -- 308' });
  expect([part.triggerMask, part.motionLanes[SPEED_LANE][1]]).toEqual([0b1, 66]);
});

test('a pattern break deactivates the later steps and pages', () => {
  const patterns = convertRows({ 0: 'C-3 01', 19: '--- -- D00' });
  expect(patterns.map(({ activeStepMask }) => activeStepMask)).toEqual([0xffff, 0xf]);
});

test('a sample that loops from start to end sets the loop flag', () => {
  const part = convertFirstPart({ 0: 'C-3 01' }, [buildSample({ loopLength: 32 })]);
  expect(part.flags).toBe(PartFlag.Audible | PartFlag.Loop);
});

test('a looping part falls silent when its channel plays another sample', () => {
  const samples = [buildSample({ loopLength: 32 }), buildSample()];
  const part = convertFirstPart({ 0: 'C-3 01', 1: 'C-3 02' }, samples);
  expect(part.motionLanes[LEVEL_LANE][1]).toBe(128);
});

test('a note without a sample number uses the sample of the previous pattern', () => {
  const module = buildModule({ patterns: [{ 60: 'C-3 03' }, { 0: 'E-3' }], samples: ONE_SHOTS });
  expect(mapPattern(module, 1).voices[0].sampleNumber).toBe(3);
});

test('the tempo accounts for the speed and BPM that earlier patterns set', () => {
  const module = buildModule({ patterns: [{ 8: '--- -- F03 | --- -- F64' }, {}] });
  expect(mapPattern(module, 1).bpm).toBe(200);
});

test('above 10 parts, the channels of one sample share a part', () => {
  const rows = createRange(12).map((row) => `${'| '.repeat(row % 4)}C-3 0${1 + (row % 3)}`);
  const { voices, omissions } = mapRows(rows);
  expect([voices.length, omissions.droppedNoteCount]).toEqual([3, 0]);
});

test('a shared part ignores the channel whose note has been cut off', () => {
  const otherRows = createRange(9).map((index) => `| | C-3 ${index + 2}`);
  const part = convertFirstPart(['C-3 01', '| C-3 01', '--- -- C00', ...otherRows]);
  expect(part.motionLanes).toEqual({});
});

describe('omissions', () => {
  test('list the notes of the least used sample beyond the tenth', () => {
    const rows = createRange(21).map((row) => `C-3 ${1 + (row % 11)}`);
    expect(mapRows(rows).omissions).toMatchObject({
      droppedNoteCount: 1,
      droppedSampleNumbers: [11],
    });
  });

  test('list the effects that have no equivalent', () => {
    const { omissions } = mapRows({ 0: 'C-3 01 C20 | --- -- F06', 1: '--- -- 444 | --- -- F03' });
    expect(omissions.effectCells.map(formatCellEffect)).toEqual(['444', 'F03']);
  });

  test('list a loop that covers part of its sample', () => {
    const samples = [buildSample({ loopStart: 8, loopLength: 24 })];
    expect(mapRows({ 0: 'C-3 01' }, samples).omissions.unloopedSampleNumbers).toEqual([1]);
  });

  test('count the notes of an empty slot', () => {
    expect(mapRows({ 0: 'C-3 20' }).omissions.silentNoteCount).toBe(1);
  });
});
