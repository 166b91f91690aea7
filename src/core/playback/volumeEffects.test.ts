import { traceVoice } from '../../../test/support/sequencing';

// prettier-ignore
test.each([
  ['Cxx is limited to 64', ['C-2 01 C7F'], [64, 64, 64, 64, 64, 64]],
  ['a note without a sample number keeps the volume', ['C-2 01 C10', 'D-2'], [16, 16, 16, 16, 16, 16]],
  ['a sample number restores the volume', ['C-2 01 C10', '--- 01'], [64, 64, 64, 64, 64, 64]],
  ['a sample number above 31 is ignored', ['C-2 01 C10', '--- 33'], [16, 16, 16, 16, 16, 16]],
  ['A0y slides down to 0', ['C-2 01 A0F'], [64, 49, 34, 19, 4, 0]],
  ['Axy prefers sliding up', ['C-2 01 C00', '--- -- A21'], [0, 2, 4, 6, 8, 10]],
  ['A00 has no memory', ['C-2 01 A01', '--- -- A00'], [59, 59, 59, 59, 59, 59]],
  ['5xy slides the volume', ['C-2 01', '--- -- 502'], [64, 62, 60, 58, 56, 54]],
  ['6xy slides the volume', ['C-2 01 602'], [64, 62, 60, 58, 56, 54]],
  ['7xy follows a sine', ['C-2 01 C20', '--- -- 784'], [32, 32, 43, 47, 43, 32]],
  ['tremolo rests on tick 0', ['C-2 01 C20', '--- -- 784', '--- -- 700'], [32, 21, 17, 21, 32, 43]],
  ['the vibrato phase shapes the tremolo ramp', ['C-2 01 C20', '--- -- E71', '--- -- 481', '--- -- 784'], [32, 47, 43, 39, 35, 17]],
  ['EAx raises the volume once', ['C-2 01 C10', '--- -- EA3'], [19, 19, 19, 19, 19, 19]],
  ['EBx lowers the volume once', ['C-2 01 EB3'], [61, 61, 61, 61, 61, 61]],
  ['ECx cuts at its tick', ['C-2 01 EC2'], [64, 64, 0, 0, 0, 0]],
  ['ECx past the row does nothing', ['C-2 01 EC6', ''], [64, 64, 64, 64, 64, 64]],
  ['EDx loads the volume on tick 0', ['C-2 01 C10', 'C-2 01 ED3'], [64, 64, 64, 64, 64, 64]],
])('%s', (_title, rows, expectedVolumes) => {
  const volumes = traceVoice(rows).map((voice) => voice.volume);
  expect(volumes.slice(-6)).toEqual(expectedVolumes);
});

test.each([
  ['ProTracker ignores 8xx', 4, ['C-2 01 8FF'], -1],
  ['ProTracker ignores E8x', 4, ['C-2 01 E8F'], -1],
  ['8FF pans right', 6, ['C-2 01 8FF'], 1],
  ['880 is the center when higher values occur', 6, ['C-2 01 8C0', '--- -- 880'], 0],
  ['880 is right when no value is higher', 6, ['C-2 01 880'], 1],
  ['8A4 is surround when no other value exceeds 80', 6, ['C-2 01 8A4'], 0],
  ['E8F pans right', 6, ['C-2 01 E8F'], 1],
])('%s', (_title, channelCount, rows, expectedPanning) => {
  expect(traceVoice(rows, { channelCount }).at(-1).panning).toBe(expectedPanning);
});
