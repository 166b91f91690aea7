import { formatFileSize } from '../../core/common/formatting';
import type { SynthModel } from '../../core/logue/createUnitFile';
import { countPlayedFrames, type FitMethod } from '../../core/logue/fitSample';
import { MAX_OSCILLATOR_FRAME_COUNT } from '../../core/logue/OscillatorSample';
import { getSampleRate } from '../../core/mod-format/getSampleRate';
import type { Sample } from '../../core/mod-format/Module';
import { BASE_SAMPLE_RATE } from '../../core/mod-format/notes';
import { SAMPLER_LIMITS, SUBSECTOR_SIZE, type TransferPlan } from '../../core/volca/planTransfer';
import { PART_SAMPLE_SLOT_COUNT, PATTERN_SLOT_COUNT } from '../../core/volca/VolcaPattern';
import type { OutputRoute } from '../../services/audio/AudioEngine';
import type { HardwareState, JobFailure } from '../../store/hardware/HardwareState';
import { listUsedSampleNumbers } from './listUsedSampleNumbers';

export const CABLE_INSTRUCTION = 'Connect audio out to the sync-in jack';

export const OSCILLATOR_CAPACITY = `${(MAX_OSCILLATOR_FRAME_COUNT / BASE_SAMPLE_RATE).toFixed(2)} s`;

export const SYNTH_DESCRIPTIONS: Record<SynthModel, { name: string; minimumFirmware: string }> = {
  'nutekt-digital': { name: 'NTS-1', minimumFirmware: '1.02' },
  'minilogue-xd': { name: 'minilogue xd', minimumFirmware: '2.00' },
  prologue: { name: 'prologue', minimumFirmware: '2.00' },
};

export const FAILURE_MESSAGES: Record<JobFailure, string> = {
  cancelled: 'The transfer was cancelled',
  screenLeft: 'Leaving the screen cancelled the transfer',
  routeChanged: 'The cable was unplugged',
  interrupted: 'A call or another app interrupted the transfer',
  storageFailed: 'There is not enough storage for the signal',
  playbackFailed: 'The signal could not be played',
};

export const ROUTE_REFUSALS: Partial<Record<OutputRoute, string>> = {
  speaker: 'Plug in a cable first. The signal is too loud for the speaker.',
  bluetooth: 'Bluetooth garbles the signal. Disconnect it and plug in a cable.',
  other: 'This audio output cannot carry the signal. Plug in a cable.',
};

/** Gives `9 s` or `2 min 5 s`. */
export function formatSeconds(seconds: number): string {
  const wholeSeconds = Math.ceil(seconds);
  const minutes = Math.floor(wholeSeconds / 60);
  return minutes > 0 ? `${minutes} min ${wholeSeconds % 60} s` : `${wholeSeconds} s`;
}

export function formatMemory(subsectorCount: number): string {
  return formatFileSize(subsectorCount * SUBSECTOR_SIZE);
}

/** Gives `slot 5` or `slots 5 to 7`. */
export function formatRange(noun: string, first: number, count: number): string {
  return count > 1 ? `${noun}s ${first} to ${first + count - 1}` : `${noun} ${first}`;
}

/** The device numbers its sample slots from 0 and its patterns from 1. */
export function describeReplacement({ items }: TransferPlan): string {
  const samples = items.filter((item) => item.kind === 'sample');
  const patterns = items.filter((item) => item.kind === 'pattern');
  const ranges = [
    samples.length > 0 && formatRange('slot', samples[0].slot, samples.length),
    patterns.length > 0 && formatRange('pattern', patterns[0].slot + 1, patterns.length),
  ];
  return `Replaces ${ranges.filter(Boolean).join(', ')}`;
}

export function describeRefusal({ module, plan, samplerModel }: HardwareState): string | undefined {
  const { slotCount, subsectorCount } = SAMPLER_LIMITS[samplerModel];
  switch (plan.refusal) {
    case null:
      return undefined;
    case 'noSamples':
      return module && listUsedSampleNumbers(module).length > 0
        ? 'Select the samples to send.'
        : 'Choose a module with samples.';
    case 'noNotes':
      return 'This pattern has no notes to send.';
    case 'emptySample':
      return 'An empty sample cannot be sent.';
    case 'slotOutOfRange':
      return `The ${samplerModel} ends at slot ${slotCount - 1}. Choose a lower target slot.`;
    case 'partSlotOutOfRange':
      return `A pattern can use slots 0 to ${PART_SAMPLE_SLOT_COUNT - 1}. Choose a lower target slot.`;
    case 'patternSlotOutOfRange':
      return `Patterns end at ${PATTERN_SLOT_COUNT}. Choose a lower target pattern.`;
    case 'memoryExceeded':
      return `These samples need ${formatMemory(plan.subsectorCount - subsectorCount)} more than the ${samplerModel} holds. Select fewer.`;
  }
}

/** For a sample above the oscillator's capacity. */
export function describeFit(sample: Sample, method: FitMethod): string {
  if (method === 'truncate') return `Cut to the first ${OSCILLATOR_CAPACITY}`;
  const sampleRate =
    (getSampleRate(sample) * MAX_OSCILLATOR_FRAME_COUNT) / countPlayedFrames(sample);
  return `Downsampled to ${(sampleRate / 1000).toFixed(1)} kHz`;
}
