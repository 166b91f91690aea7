import { getSampleRate } from '../mod-format/getSampleRate';
import type { Module } from '../mod-format/Module';
import { createVolcaPatterns } from './createVolcaPatterns';
import { countSubsectors, type SyroItem } from './encodeItems';
import { listSampleNumbers, type PatternMapping } from './mapPattern';
import { PART_SAMPLE_SLOT_COUNT, PATTERN_SLOT_COUNT } from './VolcaPattern';

export const SAMPLER_MODELS = ['volca sample', 'volca sample2'] as const;
export type SamplerModel = (typeof SAMPLER_MODELS)[number];

export const SAMPLER_LIMITS: Record<SamplerModel, { slotCount: number; subsectorCount: number }> = {
  'volca sample': { slotCount: 100, subsectorCount: 1016 },
  'volca sample2': { slotCount: 200, subsectorCount: 2032 },
};

export const SUBSECTOR_SIZE = 4096;

type PatternRequest = Readonly<{
  mapping: PatternMapping;
  /** 0..9. */
  firstPatternSlot: number;
  includesSamples: boolean;
}>;

type TransferRequest = Readonly<{
  samples: Module['samples'];
  model: SamplerModel;
  firstSlot: number;
  content: Readonly<{ sampleNumbers: readonly number[] }> | PatternRequest;
}>;

type TransferRefusal =
  | 'noSamples'
  | 'noNotes'
  | 'emptySample'
  | 'slotOutOfRange'
  | 'partSlotOutOfRange'
  | 'patternSlotOutOfRange'
  | 'memoryExceeded';

export type TransferPlan = Readonly<{
  /** Entry n belongs in slot `firstSlot + n`. A pattern may refer to them without sending them. */
  sampleNumbers: readonly number[];
  /** Samples first, then patterns. */
  items: readonly SyroItem[];
  /** The device memory that the samples take. */
  subsectorCount: number;
  /** Why the items must not be sent, if so. */
  refusal: TransferRefusal | null;
}>;

function findPatternRefusal(request: PatternRequest, endSlot: number): TransferRefusal | null {
  const { mapping, firstPatternSlot } = request;
  if (mapping.voices.length === 0) return 'noNotes';
  if (endSlot > PART_SAMPLE_SLOT_COUNT) return 'partSlotOutOfRange';
  return firstPatternSlot + mapping.pageCount > PATTERN_SLOT_COUNT ? 'patternSlotOutOfRange' : null;
}

function planSamples(request: TransferRequest, sampleNumbers: readonly number[]): TransferPlan {
  const limits = SAMPLER_LIMITS[request.model];
  const samples = sampleNumbers.map((sampleNumber) => request.samples[sampleNumber - 1]);
  const subsectorCount = samples.reduce((sum, { data }) => sum + countSubsectors(data.length), 0);
  const items = samples.map((sample, index): SyroItem => ({
    kind: 'sample',
    slot: request.firstSlot + index,
    sampleRate: Math.round(getSampleRate(sample)),
    data: sample.data,
  }));

  function findRefusal(): TransferRefusal | null {
    if (samples.length === 0) return 'noSamples';
    if (samples.some(({ data }) => data.length === 0)) return 'emptySample';
    if (request.firstSlot + samples.length > limits.slotCount) return 'slotOutOfRange';
    return subsectorCount > limits.subsectorCount ? 'memoryExceeded' : null;
  }

  return { sampleNumbers, items, subsectorCount, refusal: findRefusal() };
}

/** The ten samples of a pattern always fit the memory. */
function planPattern(request: TransferRequest, patternRequest: PatternRequest): TransferPlan {
  const { mapping, firstPatternSlot, includesSamples } = patternRequest;
  const sampleNumbers = listSampleNumbers(mapping.voices);
  const samplePlan = planSamples(request, includesSamples ? sampleNumbers : []);
  const getSlot = (sampleNumber: number): number =>
    request.firstSlot + sampleNumbers.indexOf(sampleNumber);
  const patternItems = createVolcaPatterns(mapping, request.samples, getSlot).map(
    (pattern, index): SyroItem => ({ kind: 'pattern', slot: firstPatternSlot + index, pattern }),
  );
  return {
    sampleNumbers,
    items: [...samplePlan.items, ...patternItems],
    subsectorCount: samplePlan.subsectorCount,
    refusal: findPatternRefusal(patternRequest, request.firstSlot + sampleNumbers.length),
  };
}

export function planTransfer(request: TransferRequest): TransferPlan {
  const { content } = request;
  return 'mapping' in content
    ? planPattern(request, content)
    : planSamples(request, content.sampleNumbers);
}
