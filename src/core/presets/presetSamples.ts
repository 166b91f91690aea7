import type { Module, Sample } from '../mod-format/Module';
import {
  synthesizeClap,
  synthesizeCymbal,
  synthesizeKick,
  synthesizeSnare,
  synthesizeTom,
} from './drumSounds';
import type { SynthesizedSound } from './synthesis';
import {
  synthesizeChoirPad,
  synthesizeGlassBell,
  synthesizePluck,
  synthesizePulseLead,
  synthesizeRubberBass,
  synthesizeSawBass,
  synthesizeSawLead,
  synthesizeStringChord,
  synthesizeSubBass,
} from './tonalSounds';

export const PRESET_CATEGORIES = ['Drums', 'Basses', 'Leads', 'Pads'] as const;
type PresetCategory = (typeof PRESET_CATEGORIES)[number];

export type PresetSample = Readonly<{
  name: string;
  category: PresetCategory;
  /** Synthesizes the sample on the first call. A pitched sample plays a C at C-3. */
  getSample(): Sample;
}>;

const DEFAULT_PRESET_COUNT = 8;

function definePreset(
  name: string,
  category: PresetCategory,
  volume: number,
  synthesizeSound: () => SynthesizedSound,
): PresetSample {
  let sample: Sample | undefined;
  return {
    name,
    category,
    getSample: () => (sample ??= { name, volume, finetune: 0, ...synthesizeSound() }),
  };
}

export const PRESETS = {
  kick: definePreset('Kick', 'Drums', 64, synthesizeKick),
  snare: definePreset('Snare', 'Drums', 56, synthesizeSnare),
  closedHat: definePreset('Closed hat', 'Drums', 32, () => synthesizeCymbal(0.08, 2800)),
  clap: definePreset('Clap', 'Drums', 52, synthesizeClap),
  rubberBass: definePreset('Rubber bass', 'Basses', 52, synthesizeRubberBass),
  sawBass: definePreset('Saw bass', 'Basses', 48, synthesizeSawBass),
  choirPad: definePreset('Choir pad', 'Pads', 44, synthesizeChoirPad),
  pulseLead: definePreset('Pulse lead', 'Leads', 40, synthesizePulseLead),
  openHat: definePreset('Open hat', 'Drums', 28, () => synthesizeCymbal(0.36, 2800)),
  crash: definePreset('Crash', 'Drums', 40, () => synthesizeCymbal(1.2, 1800)),
  tom: definePreset('Tom', 'Drums', 52, synthesizeTom),
  subBass: definePreset('Sub bass', 'Basses', 40, synthesizeSubBass),
  sawLead: definePreset('Saw lead', 'Leads', 52, synthesizeSawLead),
  pluck: definePreset('Pluck', 'Leads', 36, synthesizePluck),
  glassBell: definePreset('Glass bell', 'Leads', 36, synthesizeGlassBell),
  minorStrings: definePreset('Minor strings', 'Pads', 44, () => synthesizeStringChord(3)),
  majorStrings: definePreset('Major strings', 'Pads', 44, () => synthesizeStringChord(4)),
};

export const PRESET_SAMPLES: readonly PresetSample[] = Object.values(PRESETS);

/** Returns `module` with `presets` from slot 1 on. The default is the eight that New offers. */
export function addPresetSamples(
  module: Module,
  presets: readonly PresetSample[] = PRESET_SAMPLES.slice(0, DEFAULT_PRESET_COUNT),
): Module {
  return {
    ...module,
    samples: module.samples.map((sample, index) => presets[index]?.getSample() ?? sample),
  };
}
