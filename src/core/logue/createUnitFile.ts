import { strToU8, zipSync } from 'fflate';

import { assertIntegerInRange, createRange } from '../common/numbers';
import { BASE_NOTE, SEMITONES_PER_OCTAVE } from '../mod-format/notes';
import {
  DESCRIPTOR_LENGTH,
  GUARD_FRAME_COUNT,
  MAX_OSCILLATOR_FRAME_COUNT,
  type OscillatorSample,
} from './OscillatorSample';
import { OSCILLATOR_TEMPLATE } from './oscillatorTemplate';

/** Each model is named by its manifest `platform`; `nutekt-digital` is the NTS-1. */
export const SYNTH_MODELS = ['nutekt-digital', 'minilogue-xd', 'prologue'] as const;
export type SynthModel = (typeof SYNTH_MODELS)[number];

export const UNIT_FORMATS: Record<SynthModel, { extension: string; platformByte: number }> = {
  prologue: { extension: 'prlgunit', platformByte: 1 },
  'minilogue-xd': { extension: 'mnlgxdunit', platformByte: 2 },
  'nutekt-digital': { extension: 'ntkdigunit', platformByte: 3 },
};

const PLATFORM_BYTE_OFFSET = 8;
const OUTPUT_SAMPLE_RATE = 48_000;
const WORD_LENGTH = 4;
const MAX_UNIT_NAME_LENGTH = 13;
const DEFAULT_UNIT_NAME = 'Sample';

/** The synthesizers display printable ASCII only. Accented letters lose their accents. */
function createUnitName(name: string): string {
  const asciiName = name.normalize('NFD').replace(/[^\x20-\x7e]/g, '');
  return asciiName.trim().slice(0, MAX_UNIT_NAME_LENGTH).trimEnd() || DEFAULT_UNIT_NAME;
}

/** Returns the sample frames per output frame in Q0.32, for MIDI notes 0..12. */
function calculateIncrements(sampleRate: number): number[] {
  const rootIncrement = (2 ** 32 * sampleRate) / OUTPUT_SAMPLE_RATE;
  return createRange(SEMITONES_PER_OCTAVE + 1).map((note) =>
    Math.round(rootIncrement * 2 ** ((note - BASE_NOTE) / SEMITONES_PER_OCTAVE)),
  );
}

/** Returns the compiled player followed by its `struct sample_descriptor`. */
function createPayload(sample: OscillatorSample, model: SynthModel): Uint8Array {
  const { frames, loopLength, sampleRate } = sample;
  const framesOffset = OSCILLATOR_TEMPLATE.length + DESCRIPTOR_LENGTH;
  const guardOffset = framesOffset + frames.length;
  const wordCount = Math.ceil((guardOffset + GUARD_FRAME_COUNT) / WORD_LENGTH);
  const payload = new Uint8Array(wordCount * WORD_LENGTH);
  const view = new DataView(payload.buffer);
  payload.set(OSCILLATOR_TEMPLATE);
  payload[PLATFORM_BYTE_OFFSET] = UNIT_FORMATS[model].platformByte;
  [frames.length, loopLength, ...calculateIncrements(sampleRate)].forEach((word, index) =>
    view.setUint32(OSCILLATOR_TEMPLATE.length + index * WORD_LENGTH, word, true),
  );
  payload.set(frames, framesOffset);
  if (loopLength > 0) payload[guardOffset] = frames[frames.length - loopLength];
  return payload;
}

/** Returns a logue SDK user oscillator: a ZIP of one directory with a manifest and a payload. */
export function createUnitFile(
  sample: OscillatorSample,
  name: string,
  model: SynthModel,
): Uint8Array {
  assertIntegerInRange('frames.length', sample.frames.length, 1, MAX_OSCILLATOR_FRAME_COUNT);
  const header = {
    platform: model,
    module: 'osc',
    api: '1.1-0',
    dev_id: 0,
    prg_id: 0,
    version: '1.0-0',
    name: createUnitName(name),
    num_param: 0,
    params: [],
  };
  return zipSync({
    [`osc_${header.name.replace(/\W/g, '_')}`]: {
      'manifest.json': strToU8(JSON.stringify({ header }, null, 2)),
      'payload.bin': createPayload(sample, model),
    },
  });
}
