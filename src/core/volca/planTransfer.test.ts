import { buildModule, buildSample } from '../../../test/support/buildModule';
import { createRange } from '../common/numbers';
import { MAX_SAMPLE_LENGTH } from '../mod-format/Module';
import { mapPattern } from './mapPattern';
import { planTransfer } from './planTransfer';

const module = buildModule({
  patterns: [{ 0: 'C-3 09 | C-3 04' }, {}],
  samples: createRange(16).map(() => buildSample({ data: new Int8Array(MAX_SAMPLE_LENGTH) })),
});

function planSamples(sampleCount, overrides = {}) {
  return planTransfer({
    samples: module.samples,
    model: 'volca sample',
    firstSlot: 0,
    content: { sampleNumbers: createRange(sampleCount).map((index) => index + 1) },
    ...overrides,
  });
}

function planPattern({ firstSlot = 5, patternIndex = 0, ...overrides }) {
  const mapping = mapPattern(module, patternIndex);
  const content = { mapping, firstPatternSlot: 0, includesSamples: true, ...overrides };
  return planTransfer({ samples: module.samples, model: 'volca sample2', firstSlot, content });
}

test('samples go to consecutive slots', () => {
  expect(planSamples(3, { firstSlot: 5 }).items.map(({ slot }) => slot)).toEqual([5, 6, 7]);
});

test('finetune changes the playback rate', () => {
  const { items } = planSamples(1, { samples: [buildSample({ finetune: -8 })] });
  expect(items[0].sampleRate).toBe(15_644);
});

test.each([
  ['volca sample', 98, null],
  ['volca sample', 99, 'slotOutOfRange'],
  ['volca sample2', 198, null],
  ['volca sample2', 199, 'slotOutOfRange'],
])('two samples for the %s from slot %i give the refusal %s', (model, firstSlot, refusal) => {
  expect(planSamples(2, { model, firstSlot }).refusal).toBe(refusal);
});

test.each([
  [15, 'volca sample', null],
  [16, 'volca sample', 'memoryExceeded'],
  [16, 'volca sample2', null],
])('%i maximum-length samples for the %s give the refusal %s', (count, model, refusal) => {
  expect(planSamples(count, { model }).refusal).toBe(refusal);
});

test('an empty sample is refused, since the device would erase the slot', () => {
  expect(planSamples(17).refusal).toBe('emptySample');
});

test('the samples of a pattern precede it', () => {
  const { items } = planPattern({ firstPatternSlot: 6 });
  expect(items.map(({ kind, slot }) => `${kind} ${slot}`).join()).toBe(
    'sample 5,sample 6,pattern 6,pattern 7,pattern 8,pattern 9',
  );
});

test('parts point at the target slots also when the samples are not sent', () => {
  const [firstItem] = planPattern({ includesSamples: false }).items;
  expect(firstItem.pattern.parts.map(({ slot }) => slot)).toEqual([6, 5]);
});

test.each([
  [{ patternIndex: 1 }, 'noNotes'],
  [{ firstSlot: 99 }, 'partSlotOutOfRange'],
  [{ firstPatternSlot: 7 }, 'patternSlotOutOfRange'],
])('a pattern with %o gives the refusal %s', (options, refusal) => {
  expect(planPattern(options).refusal).toBe(refusal);
});
